import type { StoreApi } from 'zustand/vanilla';
import type { Device, Unsubscribe } from '../types/device';
import { createLedger } from './ledger';
import type { Ledger } from './ledger';
import { createPreferences } from './preferences';
import type { PreferencesState } from './preferences';

/** What every feature's service is built on. */
export interface Core {
  device: Device;
  ledger: Ledger;
  preferences: StoreApi<PreferencesState>;
}

/** A service that works in the background and keeps something of its own on the phone. */
export interface Feature {
  /** Called once the database is open. It must not hold up the launch. */
  start: () => Unsubscribe;
  /** Its part of "Delete all data": drops work under way, and clears its secrets and state. */
  forget: () => Promise<void>;
}

export function createCore(device: Device): Core {
  return { device, ledger: createLedger(device), preferences: createPreferences(device.storage) };
}
