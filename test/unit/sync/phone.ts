import { selectAllLive } from '../../../src/db/live';
import { selectRecords } from '../../../src/db/records';
import { ENTITIES } from '../../../src/domain/records/entities';
import { createCore } from '../../../src/services/core';
import { createSync } from '../../../src/services/sync';
import { testDevice } from '../../support/device';
import type { memorySyncServer } from '../../support/memorySyncApi';

// The real cost is tested in encryption.test.ts. Here it would be paid for every phone.
jest.mock('@noble/hashes/scrypt.js', () => {
  const { scryptAsync } = jest.requireActual('@noble/hashes/scrypt.js');
  return {
    scryptAsync: (text, salt, options) => scryptAsync(text, salt, { ...options, N: 2, r: 1, p: 1 }),
  };
});

export const CREDENTIALS = { email: 'student@example.edu', password: 'account password' };
const PASSPHRASE = 'four random common words';

/** Retries happen only when a test moves the timers on. */
export function holdTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'performance'] }));
  afterEach(() => jest.clearAllTimers());
}

export function typed(overrides = {}) {
  const { signal } = new AbortController();
  return {
    passphrase: PASSPHRASE,
    choice: 'merge' as const,
    signal,
    onProgress() {},
    ...overrides,
  };
}

/** The real database, write path and sync engine. Passing the same device again is a restart. */
export function phoneOn(server: ReturnType<typeof memorySyncServer>, device = testDevice()) {
  const core = createCore(device);
  const line = server.connect();
  const sync = createSync(core, line);
  const { ledger } = core;

  return {
    device,
    ledger,
    line,
    sync,
    status: sync.status.getState,
    live: () => ledger.read(selectAllLive),
    /** Every record by id, tombstones too. */
    async everything() {
      const tables = await ledger.read((db) =>
        Promise.all(ENTITIES.map((entity) => selectRecords(db, entity))),
      );
      return Object.fromEntries(tables.flat().map((record) => [record.id, record]));
    },
    async register(credentials = CREDENTIALS, request = typed()) {
      await sync.register(credentials);
      await sync.setPassphrase(request);
      await sync.syncNow();
    },
    async restore(credentials = CREDENTIALS, request = typed()) {
      await sync.signIn(credentials);
      await sync.enterPassphrase(request);
      await sync.syncNow();
    },
  };
}
