import type { ErrorCode } from '@leeway/protocol/errors';
import { SYNC_LIMITS, syncBlobSchema } from '@leeway/protocol/sync';
import type { StoredBlob, SyncBlob, WrappedKey } from '@leeway/protocol/sync';
import { dequal } from 'dequal';
import { randomUUID } from 'node:crypto';
import { ApiError, refusedAs } from '../../src/api/apiError';
import type { SyncApi } from '../../src/api/syncApi';

interface Account {
  userId: string;
  email: string;
  password: string;
  recoveryCode: string;
  tokens: string[];
  key: WrappedKey | null;
  /** In the order received. */
  rows: StoredBlob[];
}

/** Stands between a phone and the server. It can delay a call, fail it, or lose its reply. */
export type Interference = (call: keyof SyncApi, deliver: () => Promise<unknown>) => unknown;

export const noReply = () => new ApiError(null);

export function memorySyncServer({ pageRows = SYNC_LIMITS.pageRows as number } = {}) {
  const server = {
    accounts: [] as Account[],
    epoch: randomUUID(),
    /** Its clock, as the `Date` header gives it. Null sends no header. */
    time: null as number | null,
    rejects: (blob: SyncBlob) => !syncBlobSchema.safeParse(blob).success,
    backUp: () => JSON.stringify(server.accounts),
    restore(backup: string) {
      server.accounts = JSON.parse(backup);
      server.epoch = randomUUID();
    },
    connect,
  };

  function find(matches: (account: Account) => boolean, otherwise: ErrorCode) {
    const account = server.accounts.find(matches);
    if (!account) throw refusedAs(otherwise);
    return account;
  }

  function accountOf({ token }, password?: string) {
    const account = find(({ tokens }) => tokens.includes(token), 'signed_out');
    if (password !== undefined && password !== account.password) throw refusedAs('wrong_password');
    return account;
  }

  function signIn({ userId, tokens }: Account) {
    const token = randomUUID();
    tokens.push(token);
    return { userId, token };
  }

  const handlers: SyncApi = {
    async register({ email, password }) {
      if (server.accounts.some((account) => account.email === email))
        throw refusedAs('email_taken');
      const ids = { userId: randomUUID(), recoveryCode: randomUUID() };
      const account = { ...ids, email, password, tokens: [], key: null, rows: [] };
      server.accounts.push(account);
      return { ...signIn(account), recoveryCode: account.recoveryCode };
    },
    login: async ({ email, password }) =>
      signIn(find((it) => it.email === email && it.password === password, 'wrong_credentials')),
    async recover({ email, recoveryCode, newPassword }) {
      const matches = (it) => it.email === email && it.recoveryCode === recoveryCode;
      const reset = { password: newPassword, recoveryCode: randomUUID(), tokens: [] };
      const account = Object.assign(find(matches, 'wrong_credentials'), reset);
      return { ...signIn(account), recoveryCode: account.recoveryCode };
    },
    async logout(caller) {
      const account = accountOf(caller);
      account.tokens = account.tokens.filter((token) => token !== caller.token);
    },
    async changePassword({ password, newPassword }, caller) {
      Object.assign(accountOf(caller, password), { password: newPassword, tokens: [caller.token] });
    },
    async deleteAccount({ password }, caller) {
      server.accounts.splice(server.accounts.indexOf(accountOf(caller, password)), 1);
    },
    getKey: async (caller) => accountOf(caller).key,
    async putKey(key, caller) {
      const account = accountOf(caller);
      const held = account.key;
      const isNewer = !held || (held.keyId === key.keyId && key.version > held.version);
      if (!isNewer && !dequal(held, key)) throw refusedAs('stale_key');
      account.key = key;
    },
    async push(blobs, caller) {
      const { rows, userId } = accountOf(caller);
      const indexes = blobs.flatMap((blob, index) => (server.rejects(blob) ? [index] : []));
      if (indexes.length > 0) throw refusedAs('invalid_rows', { indexes });
      for (const blob of blobs) {
        const index = rows.findIndex(({ recordId }) => recordId === blob.recordId);
        if (index >= 0 && blob.updatedAt <= rows[index].updatedAt) continue;
        const last = rows.length > 0 ? Date.parse(rows.at(-1).receivedAt) : 0;
        if (index >= 0) rows.splice(index, 1);
        rows.push({ ...blob, userId, receivedAt: new Date(last + 1).toISOString() });
      }
    },
    async pull(since, caller) {
      const later = accountOf(caller).rows.filter(({ receivedAt }) => receivedAt > (since ?? ''));
      return {
        rows: later.slice(0, pageRows),
        isLast: later.length < pageRows,
        epoch: server.epoch,
        serverTime: server.time && server.time - (server.time % 1000),
      };
    },
  };

  /** One phone's line to the server. */
  function connect() {
    const line = { calls: [] as (keyof SyncApi)[], interfere: null as Interference | null };
    for (const call of Object.keys(handlers) as (keyof SyncApi)[]) {
      line[call] = (...args) =>
        new Promise((resolve, reject) => {
          const { signal } = args.at(-1);
          signal?.throwIfAborted();
          if (signal) signal.onabort = reject;
          line.calls.push(call);
          const deliver = () => handlers[call](...args);
          Promise.resolve(line.interfere ? line.interfere(call, deliver) : deliver()).then(
            resolve,
            reject,
          );
        });
    }
    return line as typeof line & SyncApi;
  }

  return server;
}
