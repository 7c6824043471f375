import type { StoreApi } from 'zustand/vanilla';
import type { SyncApi } from '../../api/syncApi';
import { requeueFailed, selectFailed, type FailedRecord } from '../../db/syncQueue';
import type { Core, Feature } from '../core';
import { accountActions, type AccountActions } from './account';
import { passphraseActions, type PassphraseActions } from './passphrase';
import { createRunner } from './runner';
import { createSyncStatus, type SyncStatus } from './status';
import { createVault } from './vault';

export interface Sync extends Feature, AccountActions, PassphraseActions {
  status: StoreApi<SyncStatus>;
  /** Resolves when the try has ended. How it went is in the status. */
  syncNow: () => Promise<void>;
  setEnabled: (syncEnabled: boolean) => Promise<void>;
  listFailed: (limit: number) => Promise<FailedRecord[]>;
  retryFailed: () => Promise<void>;
}

export function createSync(core: Core, api: SyncApi): Sync {
  const { device, ledger } = core;
  const status = createSyncStatus();
  const vault = createVault(core, status);
  const context = { ...core, api, status, vault };
  const runner = createRunner(context);
  const account = accountActions(context, runner);

  return {
    ...account,
    ...passphraseActions(context, runner),
    status,
    syncNow: runner.syncNow,
    setEnabled: (syncEnabled) => runner.interrupt(() => vault.update({ syncEnabled })),
    listFailed: (limit) => ledger.read((db) => selectFailed(db, limit)),
    async retryFailed() {
      await ledger.transact(({ db }) => requeueFailed(db));
      await runner.syncNow();
    },

    start() {
      const syncNow = (): void => void runner.syncNow();
      const stops = [
        ledger.subscribe(({ queued }) => {
          if (queued) runner.noteChange();
        }),
        device.lifecycle.onResume(syncNow),
        device.lifecycle.onReconnect(syncNow),
        runner.stop,
      ];
      syncNow();
      return () => stops.forEach((stop) => stop());
    },
    forget: account.signOut,
  };
}
