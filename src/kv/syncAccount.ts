import { wrappedKeySchema } from '@leeway/protocol/sync';
import * as z from 'zod/mini';
import type { Device } from '../types/device';
import { storedValue, type StoredValue } from './storedValue';

const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** The server no longer accepts the token. */
  isExpired: z.boolean(),
  /** The passphrase has been given on this phone. */
  isUnlocked: z.boolean(),
  syncEnabled: z.boolean(),
  lastSyncAt: z.nullable(z.string()),
  clockOffsetMs: z.number(),
});
export type SyncAccount = z.infer<typeof accountSchema>;

// Secrets name their owner, because the iOS keychain outlives the app that wrote to it.
const tokenSchema = z.object({ userId: z.string(), token: z.string() });
const keySchema = z.object({ userId: z.string(), dataKey: z.string(), wrapped: wrappedKeySchema });

interface StoredSyncAccount {
  account: StoredValue<SyncAccount>;
  token: StoredValue<z.infer<typeof tokenSchema>>;
  key: StoredValue<z.infer<typeof keySchema>>;
}

export function storedSyncAccount({ storage, keystore }: Device): StoredSyncAccount {
  return {
    account: storedValue(storage, 'sync.account', accountSchema),
    token: storedValue(keystore, 'sync.token', tokenSchema),
    key: storedValue(keystore, 'sync.key', keySchema),
  };
}
