import { patch, put, remove } from '../../../src/domain/records/changes';
import { SETTINGS_ID } from '../../../src/domain/records/ids';
import { createRecordCipher } from '../../../src/services/sync/encryption/recordCipher';
import { stageOf } from '../../../src/services/sync/status';
import { ApiError, refusedAs } from '../../../src/api/apiError';
import { memorySyncServer, noReply } from '../../support/memorySyncApi';
import { aGradeEntry, aSemester, aSession, aSubject, putAll } from '../../support/records';
import { CREDENTIALS, holdTimers, phoneOn } from './phone';

const physics = aSubject();
const rename = (name) => [patch('subject', physics.id, { name })];
const subjectNames = async (phone) => (await phone.live()).subject.map(({ name }) => name).sort();

let server, phone, other;

holdTimers();
beforeEach(async () => {
  server = memorySyncServer();
  [phone, other] = [phoneOn(server), phoneOn(server)];
  await phone.ledger.commit(putAll({ semester: [aSemester()], subject: [physics] }));
  await phone.register();
  await other.restore();
});

async function syncBoth() {
  await phone.sync.syncNow();
  await other.sync.syncNow();
  await phone.sync.syncNow();
}

describe('converging', () => {
  test('one mark is one row, whatever the history', async () => {
    const marks = Array.from({ length: 450 }, () => aSession({ subjectId: physics.id }));
    await phone.ledger.commit(putAll({ session: marks }));
    await phone.sync.syncNow();
    const push = jest.spyOn(phone.line, 'push');
    await phone.ledger.commit([patch('session', marks[0].id, { status: 'missed' })]);
    await phone.sync.syncNow();
    expect(push.mock.calls.map(([blobs]) => blobs.length)).toEqual([1]);
  });

  test('an edit made while its record is being sent is sent too', async () => {
    await phone.ledger.commit(rename('Optics'));
    phone.line.interfere = async (call, deliver) => {
      if (call === 'push') await phone.ledger.commit(rename('Mechanics'));
      return deliver();
    };
    await syncBoth();
    expect(await subjectNames(other)).toEqual(['Mechanics']);
  });

  test('a tie goes to the copy that reached the server first', async () => {
    await phone.ledger.commit(rename('First'));
    await other.ledger.commit(rename('Second'));
    await syncBoth();
    expect([await subjectNames(phone), await subjectNames(other)]).toEqual([['First'], ['First']]);
  });

  test('the later edit wins although the other phone is a day fast, also after a restart', async () => {
    server.time = Date.parse('2027-01-13T09:00Z');
    phone.device.setTime('2027-01-14T09:00Z');
    await phone.sync.syncNow();
    phone = phoneOn(server, phone.device);
    phone.line.interfere = () => Promise.reject(noReply());
    await phone.sync.syncNow();
    await phone.ledger.commit(rename('Earlier'));
    other.device.setTime('2027-01-13T09:01Z');
    await other.ledger.commit(rename('Later'));
    phone.line.interfere = null;
    await syncBoth();
    expect(await subjectNames(phone)).toEqual(['Later']);
  });

  test('untouched settings are never sent, and changed ones are', async () => {
    expect(server.accounts[0].rows.map(({ entity }) => entity)).not.toContain('settings');
    await phone.ledger.commit([patch('settings', SETTINGS_ID, { defaultTargetPct: 80 })]);
    await syncBoth();
    expect((await other.live()).settings[0].defaultTargetPct).toBe(80);
  });

  test('a deleted subject goes from the other phone, with its marks', async () => {
    await other.ledger.commit([put('session', aSession({ subjectId: physics.id }))]);
    await phone.ledger.commit([remove('subject', physics.id)]);
    await syncBoth();
    expect(await other.live()).toMatchObject({ subject: [], session: [] });
  });
});

describe('refusals', () => {
  const grade = aGradeEntry();
  beforeEach(() => phone.ledger.commit([...rename('Optics'), put('gradeEntry', grade)]));

  test('a 401 asks for a sign-in, keeps the queue and needs no passphrase', async () => {
    server.accounts[0].tokens.shift();
    await phone.sync.syncNow();
    expect(stageOf(phone.status().account)).toBe('expired');
    expect(phone.status().pending).toBe(2);
    expect(jest.getTimerCount()).toBe(0);

    await phone.sync.signIn(CREDENTIALS);
    await syncBoth();
    expect(await subjectNames(other)).toEqual(['Optics']);
  });

  test('a rejected record is marked failed, the others go, and it can be retried', async () => {
    server.rejects = ({ entity }) => entity === 'gradeEntry';
    await syncBoth();
    expect(await subjectNames(other)).toEqual(['Optics']);
    expect(phone.status()).toMatchObject({ pending: 0, failed: 1, obstacle: null });
    expect(await phone.sync.listFailed(10)).toMatchObject([{ record: { id: grade.id } }]);

    server.rejects = () => false;
    await phone.sync.retryFailed();
    await other.sync.syncNow();
    expect(phone.status().failed).toBe(0);
    expect((await other.live()).gradeEntry).toHaveLength(1);
  });

  test('a rejection that names no record is narrowed down to it', async () => {
    const { push } = phone.line;
    phone.line.push = async (blobs, caller) => {
      if (blobs.some(({ entity }) => entity === 'gradeEntry')) throw new ApiError({ status: 413 });
      await push(blobs, caller);
    };
    await syncBoth();
    expect(await subjectNames(other)).toEqual(['Optics']);
    expect(await phone.sync.listFailed(10)).toMatchObject([{ record: { id: grade.id } }]);
  });

  test('a full account says so', async () => {
    phone.line.push = () => Promise.reject(refusedAs('account_full'));
    await phone.sync.syncNow();
    const failure = 'Your cloud storage is full.';
    expect(await phone.sync.listFailed(10)).toMatchObject([{ failure }, { failure }]);
  });
});

describe('rows that cannot be read', () => {
  /** Sends a record as a later version of the app would. */
  async function sendFromNewerApp(entity, fields) {
    const secret = (name) => JSON.parse(phone.device.keystore.items.get(name));
    const { userId, dataKey } = secret('sync.key');
    const key = new Uint8Array(Buffer.from(dataKey, 'base64'));
    const stamp = { updatedAt: '2027-02-01T00:00:00.000Z', deleted: false, deletedWith: null };
    const cipher = createRecordCipher(key, userId, phone.device.random);
    const blob = cipher.seal({ entity, record: { ...fields, ...stamp } });
    await phone.line.push([blob], secret('sync.token'));
  }

  test('a row that the server marked deleted is set aside until a good copy comes', async () => {
    await phone.ledger.commit([...rename('Optics'), put('gradeEntry', aGradeEntry())]);
    await phone.sync.syncNow();
    server.accounts[0].rows.find(({ entity }) => entity === 'subject').deleted = true;
    await other.sync.syncNow();
    expect(other.status()).toMatchObject({ damaged: 1, obstacle: null });
    expect(await other.live()).toMatchObject({ subject: [{ name: 'Physics' }], gradeEntry: [{}] });

    await phone.ledger.commit(rename('Mechanics'));
    await syncBoth();
    expect(other.status().damaged).toBe(0);
    expect(await subjectNames(other)).toEqual(['Mechanics']);
  });

  test('an unknown entity and an unknown value are kept for later', async () => {
    await sendFromNewerApp('exam', { id: aSubject().id });
    await sendFromNewerApp('session', aSession({ subjectId: physics.id, status: 'remote' }));
    await other.sync.syncNow();
    other = phoneOn(server, other.device);
    await other.sync.syncNow();
    expect(other.status()).toMatchObject({ newerApp: 2, damaged: 0, obstacle: null });
  });

  test('a row that was set aside is adopted by a later launch that can read it', async () => {
    await phone.ledger.commit(rename('Optics'));
    await phone.sync.syncNow();
    const row = server.accounts[0].rows.pop();
    const database = await other.device.openDatabase();
    const values = [row.recordId, 'newerApp', JSON.stringify(row)];
    await database.query('insert into set_aside_rows values (?, ?, ?)', values);
    other = phoneOn(server, other.device);
    await other.sync.syncNow();
    expect(await subjectNames(other)).toEqual(['Optics']);
    expect(other.status().newerApp).toBe(0);
  });

  test('unknown fields survive an edit by this version', async () => {
    await sendFromNewerApp('subject', { ...physics, lecturer: 'Dr Rao' });
    await phone.sync.syncNow();
    await phone.ledger.commit(rename('Optics'));
    await syncBoth();
    expect((await other.live()).subject).toMatchObject([
      { name: 'Optics', unknownFields: { lecturer: 'Dr Rao' } },
    ]);
  });
});
