import { refusedAs } from '../../../src/api/apiError';
import { put } from '../../../src/domain/records/changes';
import { clockOffset } from '../../../src/services/sync/download';
import { memorySyncServer, noReply } from '../../support/memorySyncApi';
import { aSemester, aSubject } from '../../support/records';
import { holdTimers, phoneOn } from './phone';

const HOUR = 3_600_000;
const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

let server, phone;
const addSubject = () => phone.ledger.commit([put('subject', aSubject())]);
const failWith = (error) => (phone.line.interfere = () => Promise.reject(error));

holdTimers();
beforeEach(async () => {
  server = memorySyncServer();
  phone = phoneOn(server);
  await phone.ledger.commit([put('semester', aSemester())]);
  phone.sync.start();
});

async function callsDuringUse() {
  phone.line.calls.length = 0;
  await addSubject();
  phone.device.resume();
  phone.device.reconnect();
  await pass(HOUR);
  return phone.line.calls;
}

test('nothing is sent before sync is turned on', async () => {
  expect(await callsDuringUse()).toEqual([]);
});

test('secrets that an earlier install left in the keystore start nothing', async () => {
  await phone.register();
  const { keystore } = phone.device;
  phone = phoneOn(server, { ...phoneOn(server).device, keystore });
  await phone.ledger.commit([put('semester', aSemester())]);
  phone.sync.start();
  expect(await callsDuringUse()).toEqual([]);
});

describe('with sync on', () => {
  beforeEach(async () => {
    await phone.register();
    phone.line.calls.length = 0;
  });

  test('turning it off sends nothing, and turning it on catches up', async () => {
    await phone.sync.setEnabled(false);
    expect(await callsDuringUse()).toEqual([]);
    await phone.sync.setEnabled(true);
    await pass(0);
    expect(server.accounts[0].rows).toHaveLength(2);
  });

  test('a burst of changes is pending, then goes in one call', async () => {
    await addSubject();
    await addSubject();
    await pass(0);
    expect(phone.status().pending).toBe(2);
    phone.device.setTime('2027-01-12T12:00Z');
    await pass(1000);
    expect(phone.line.calls).toEqual(['pull', 'push', 'pull']);
    expect(phone.status()).toMatchObject({
      pending: 0,
      account: { lastSyncAt: '2027-01-12T12:00:00.000Z' },
    });
  });

  test.each(['resume', 'reconnect'])('it runs at once on %s', async (event) => {
    phone.device[event]();
    await pass(0);
    expect(phone.line.calls).toEqual(['pull']);
  });

  test('a call that hangs holds up no save', async () => {
    phone.line.interfere = () => new Promise(() => {});
    phone.device.resume();
    await pass(0);
    await addSubject();
    expect(phone.status().isSyncing).toBe(true);
    expect((await phone.live()).subject).toHaveLength(1);
  });

  test.each([
    ['no reply', noReply()],
    ['a 5xx', refusedAs('server_error')],
  ])('after %s it keeps the queue and retries with backoff', async (_, error) => {
    const tries = [];
    phone.line.interfere = () => {
      tries.push(Date.now());
      throw error;
    };
    await addSubject();
    await pass(HOUR);
    expect(phone.status()).toMatchObject({ pending: 1, obstacle: error.message });
    const waits = tries.slice(1).map((time, index) => time - tries[index]);
    waits.forEach((wait, index) => {
      const longest = Math.min(4000 * 2 ** index, 300_000);
      expect(wait).toBeGreaterThanOrEqual(longest / 2);
      expect(wait).toBeLessThanOrEqual(longest);
    });
    expect(new Set(waits.slice(-5)).size).toBeGreaterThan(1);

    phone.line.interfere = null;
    await pass(300_000);
    expect(phone.status()).toMatchObject({ pending: 0, obstacle: null });
  });

  test('nothing is sent until Retry-After has passed', async () => {
    failWith(refusedAs('too_many_requests', { retryAfterMs: 2 * HOUR }));
    await phone.sync.syncNow();
    phone.line.interfere = null;
    expect(await callsDuringUse()).toEqual([]);
    await pass(HOUR + 4000);
    expect(phone.status().pending).toBe(0);
  });

  test('"Delete all data" drops a run under way, signs out and leaves the cloud copy', async () => {
    phone.line.interfere = (call, deliver) => (call === 'pull' ? new Promise(() => {}) : deliver());
    phone.device.resume();
    await pass(0);
    await phone.sync.forget();
    await phone.ledger.transact((transaction) => transaction.wipe());
    await pass(HOUR);
    expect(phone.line.calls).toEqual(['pull', 'logout']);
    expect(phone.device.keystore.items.size).toBe(0);
    expect(server.accounts[0]).toMatchObject({ tokens: [], rows: [{ deleted: false }] });
  });
});

test.each([
  ['right', 10_000, 10_600, 10_900, 0],
  ['right, on a slow connection', 10_000, 9000, 22_000, 0],
  ['a minute slow', 70_000, 10_000, 10_100, 59_900],
  ['a minute fast', 10_000, 70_000, 70_100, -59_000],
])('the offset of a clock that is %s', (_, serverTime, sentAt, receivedAt, offset) => {
  expect(clockOffset(serverTime, sentAt, receivedAt)).toBe(offset);
});
