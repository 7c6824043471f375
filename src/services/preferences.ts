import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { DEFAULT_PREFERENCES, storedPreferences } from '../kv/preferences';
import type { Preferences } from '../kv/preferences';
import type { KeyValueStore } from '../types/device';
import { createSerialQueue } from '../utils/serialQueue';

export interface PreferencesState extends Preferences {
  load: () => Promise<void>;
  update: (changes: Partial<Preferences>) => Promise<void>;
}

export function createPreferences(storage: KeyValueStore): StoreApi<PreferencesState> {
  const stored = storedPreferences(storage);
  const inTurn = createSerialQueue();
  const read = async (): Promise<Preferences> => (await stored.read()) ?? DEFAULT_PREFERENCES;

  return createStore((set) => ({
    ...DEFAULT_PREFERENCES,
    load: () => inTurn(async () => set(await read())),
    update: (changes) =>
      inTurn(async () => {
        const next = { ...(await read()), ...changes };
        await stored.write(next);
        set(next);
      }),
  }));
}
