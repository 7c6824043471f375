import { fromPortable, toPortable } from '../domain/records/check';
import { DEFAULT_SETTINGS } from '../domain/records/defaults';
import type { KeyValueStore } from '../types/device';
import type { Stored } from '../types/records';

const KEY = 'settings';

/** Dated 1970, so that defaults never beat the student's own settings in a sync or a merge. */
export const UNTOUCHED_SETTINGS: Stored<'settings'> = {
  ...DEFAULT_SETTINGS,
  updatedAt: new Date(0).toISOString(),
  deleted: false,
  deletedWith: null,
  unknownFields: null,
};

export async function readSettings(storage: KeyValueStore): Promise<Stored<'settings'>> {
  const saved = await storage.getItem(KEY);
  if (saved === null) return UNTOUCHED_SETTINGS;
  return fromPortable('settings', JSON.parse(saved)).record as Stored<'settings'>;
}

export function writeSettings(storage: KeyValueStore, settings: Stored<'settings'>): Promise<void> {
  return storage.setItem(KEY, JSON.stringify(toPortable(settings)));
}
