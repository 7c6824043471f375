import type { SignedIn } from '@leeway/protocol/auth';
import { fromByteArray, toByteArray } from 'base64-js';
import { dequal } from 'dequal';
import type { StoreApi } from 'zustand/vanilla';
import { refusedAs } from '../../api/apiError';
import { storedSyncAccount, type SyncAccount } from '../../kv/syncAccount';
import { StudentError } from '../../utils/errors';
import type { Core } from '../core';
import type { AccountKey } from './encryption/keyWrap';
import type { SyncStatus } from './status';

/** This phone does not hold the key that the account's records are encrypted with. */
export class LockedError extends StudentError {
  constructor() {
    super('Enter your sync passphrase again.');
  }
}

/** What this phone keeps of the account: its details in storage, its secrets in the keystore. */
export interface Vault {
  load: () => Promise<void>;
  signIn: (signedIn: SignedIn, email: string) => Promise<void>;
  update: (changes: Partial<SyncAccount>) => Promise<void>;
  readToken: () => Promise<SignedIn>;
  readKey: (userId: string) => Promise<AccountKey>;
  saveKey: (userId: string, key: AccountKey) => Promise<void>;
  clear: () => Promise<void>;
}

const NEW_ACCOUNT = { isUnlocked: false, syncEnabled: false, lastSyncAt: null, clockOffsetMs: 0 };

export function createVault({ device, ledger }: Core, status: StoreApi<SyncStatus>): Vault {
  const stored = storedSyncAccount(device);

  function publish(account: SyncAccount | null): void {
    ledger.setClockOffset(account?.clockOffsetMs ?? 0);
    status.setState({ account });
  }

  async function save(account: SyncAccount): Promise<void> {
    if (dequal(account, status.getState().account)) return;
    await stored.account.write(account);
    publish(account);
  }

  return {
    load: async () => publish(await stored.account.read()),

    async signIn({ userId, token }, email) {
      const { account } = status.getState();
      const isReturning = account?.userId === userId;
      if (!isReturning) await stored.key.clear();
      await stored.token.write({ userId, token });
      await save({ ...(isReturning ? account : NEW_ACCOUNT), userId, email, isExpired: false });
    },

    async update(changes) {
      const { account } = status.getState();
      if (account) await save({ ...account, ...changes });
    },

    async readToken() {
      const held = await stored.token.read();
      if (held && held.userId === status.getState().account?.userId) return held;
      throw refusedAs('signed_out');
    },

    async readKey(userId) {
      const held = await stored.key.read();
      if (held?.userId !== userId) throw new LockedError();
      return { dataKey: toByteArray(held.dataKey), wrapped: held.wrapped };
    },

    saveKey: (userId, { dataKey, wrapped }) =>
      stored.key.write({ userId, dataKey: fromByteArray(dataKey), wrapped }),

    async clear() {
      await stored.key.clear();
      await stored.token.clear();
      await stored.account.clear();
      ledger.setClockOffset(0);
      status.setState(status.getInitialState());
    },
  };
}
