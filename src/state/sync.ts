import { useStore } from 'zustand';
import type { Feature } from '../services/core';
import type { Sync } from '../services/sync';
import { stageOf } from '../services/sync/status';
import type { SyncStatus } from '../services/sync/status';
import { useServices } from './servicesContext';

export function useSyncStatus<Slice>(select: (status: SyncStatus) => Slice): Slice {
  return useStore(useServices().sync.status, select);
}

export function useSyncActions(): Omit<Sync, keyof Feature> {
  return useServices().sync;
}

/** The screen that the student must go through before sync can run, if any. */
export function nextSetupStep({
  account,
  recoveryCode,
}: SyncStatus): 'SignIn' | 'RecoveryCode' | 'SyncPassphrase' | null {
  const stage = stageOf(account);
  if (stage === 'signedOut' || stage === 'expired') return 'SignIn';
  if (recoveryCode) return 'RecoveryCode';
  return stage === 'locked' ? 'SyncPassphrase' : null;
}

/** How many records were refused on the way up, or could not be read on the way down. */
export function problemCount({ failed, damaged, newerApp }: SyncStatus): number {
  return failed + damaged + newerApp;
}
