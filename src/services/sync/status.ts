import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Db } from '../../db/open';
import { countSetAside, type SetAsideReason } from '../../db/syncDownloads';
import { countQueue } from '../../db/syncQueue';
import type { SyncAccount } from '../../kv/syncAccount';

/** How many records wait to go up, were refused, or came down and could not be read. */
export type Backlog = Record<'pending' | 'failed' | SetAsideReason, number>;

export interface SyncStatus extends Backlog {
  account: SyncAccount | null;
  /** A new code, kept in memory until the student says that they have saved it. */
  recoveryCode: string | null;
  isSyncing: boolean;
  /** Why the last try failed, in the student's words. */
  obstacle: string | null;
}

export type SyncStage = 'signedOut' | 'expired' | 'locked' | 'off' | 'on';

export function stageOf(account: SyncAccount | null): SyncStage {
  if (!account) return 'signedOut';
  if (account.isExpired) return 'expired';
  if (!account.isUnlocked) return 'locked';
  return account.syncEnabled ? 'on' : 'off';
}

export function createSyncStatus(): StoreApi<SyncStatus> {
  return createStore<SyncStatus>(() => ({
    account: null,
    recoveryCode: null,
    isSyncing: false,
    obstacle: null,
    pending: 0,
    failed: 0,
    damaged: 0,
    newerApp: 0,
  }));
}

export async function countBacklog(db: Db): Promise<Backlog> {
  return { ...(await countQueue(db)), ...(await countSetAside(db)) };
}
