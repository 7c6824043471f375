import type { PortalSource } from '../api/portalSource';
import type { SyncApi } from '../api/syncApi';
import { scrubFile } from '../db/wipe';
import type { Device, Unsubscribe } from '../types/device';
import { createCalendars } from './calendars';
import type { Calendars } from './calendars';
import { createCore } from './core';
import type { Core, Feature } from './core';
import { createPortal } from './portal';
import type { PortalService } from './portal';
import { createReminders } from './reminders';
import type { Reminders } from './reminders';
import { createSync } from './sync';
import type { Sync } from './sync';

/** What an entry point hands in: the phone, and the ways out of it. */
export interface Platform {
  device: Device;
  syncApi: SyncApi;
  portalSource: PortalSource;
}

export interface Services extends Core {
  sync: Sync;
  portal: PortalService;
  calendars: Calendars;
  reminders: Reminders;
  /** Starts the background work of every feature. */
  start: () => Unsubscribe;
  deleteAllData: () => Promise<void>;
}

export function createServices(platform: Platform): Services {
  const core = createCore(platform.device);
  const features = {
    sync: createSync(core, platform.syncApi),
    portal: createPortal(core, platform.portalSource),
    calendars: createCalendars(core),
    reminders: createReminders(core),
  };
  const everyFeature = Object.values<Feature>(features);

  return {
    ...core,
    ...features,
    start() {
      const stops = everyFeature.map((feature) => feature.start());
      return () => stops.forEach((stop) => stop());
    },
    async deleteAllData() {
      // Features go first, so that no sync or import under way writes after the wipe.
      await Promise.all(everyFeature.map((feature) => feature.forget()));
      await core.device.files.clearCache();
      await core.ledger.transact((transaction) => transaction.wipe());
      await core.device.storage.clear();
      await core.preferences.getState().load();
      await core.ledger.read(scrubFile);
    },
  };
}
