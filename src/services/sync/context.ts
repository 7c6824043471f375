import type { StoreApi } from 'zustand/vanilla';
import { refusalOf } from '../../api/apiError';
import type { Caller, SyncApi } from '../../api/syncApi';
import type { Core } from '../core';
import type { AccountKey } from './encryption/keyWrap';
import { createRecordCipher, type RecordCipher } from './encryption/recordCipher';
import type { SyncStatus } from './status';
import { LockedError, type Vault } from './vault';

export interface SyncContext extends Core {
  api: SyncApi;
  vault: Vault;
  status: StoreApi<SyncStatus>;
}

export interface SignedInContext extends SyncContext {
  userId: string;
  caller: Required<Caller>;
}

export interface UnlockedContext extends SignedInContext {
  cipher: RecordCipher;
}

/** If the token or the key turns out to be no good, the student is asked and the queue is kept. */
export async function whileSignedIn<T>(
  context: SyncContext,
  signal: AbortSignal,
  work: (context: SignedInContext) => Promise<T>,
): Promise<T> {
  try {
    const { userId, token } = await context.vault.readToken();
    return await work({ ...context, userId, caller: { token, signal } });
  } catch (error) {
    if (refusalOf(error)?.status === 401) await context.vault.update({ isExpired: true });
    if (error instanceof LockedError) await context.vault.update({ isUnlocked: false });
    throw error;
  }
}

export function unlockedWith(context: SignedInContext, { dataKey }: AccountKey): UnlockedContext {
  return { ...context, cipher: createRecordCipher(dataKey, context.userId, context.device.random) };
}
