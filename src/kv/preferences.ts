import * as z from 'zod/mini';
import type { KeyValueStore } from '../types/device';
import { storedValue } from './storedValue';
import type { StoredValue } from './storedValue';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  leadMinutes: z.int(),
  remindBefore: z.boolean(),
  askAfter: z.boolean(),
});

/** The settings that belong to this phone, and are neither synced nor exported. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  leadMinutes: 15,
  remindBefore: false,
  askAfter: false,
};

export function storedPreferences(storage: KeyValueStore): StoredValue<Preferences> {
  return storedValue(storage, 'preferences', preferencesSchema);
}
