import type * as z from 'zod/mini';
import type { KeyValueStore } from '../types/device';

export interface StoredValue<T> {
  /** Null when nothing is stored. */
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
  clear: () => Promise<void>;
}

/** One typed JSON value in async-storage or the keystore. */
export function storedValue<T>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodMiniType<T>,
): StoredValue<T> {
  return {
    async read() {
      const saved = await store.getItem(key);
      return saved === null ? null : schema.parse(JSON.parse(saved));
    },
    write: (value) => store.setItem(key, JSON.stringify(value)),
    clear: () => store.removeItem(key),
  };
}
