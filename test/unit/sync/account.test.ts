import { randomUUID } from 'node:crypto';
import { patch, remove } from '../../../src/domain/records/changes';
import { SETTINGS_ID } from '../../../src/domain/records/ids';
import { stageOf } from '../../../src/services/sync/status';
import { memorySyncServer, noReply } from '../../support/memorySyncApi';
import { aSemester, aSubject, putAll } from '../../support/records';
import { CREDENTIALS, holdTimers, phoneOn, typed } from './phone';

const FRIEND = { email: 'friend@example.edu', password: 'another password' };
const subjectNames = async (phone) => (await phone.live()).subject.map(({ name }) => name).sort();
const stage = (phone) => stageOf(phone.status().account);

let server, first, second;

async function addSemester(phone, ...names) {
  const semester = aSemester({ id: randomUUID() });
  const subject = names.map((name) => aSubject({ name, semesterId: semester.id }));
  await phone.ledger.commit(putAll({ semester: [semester], subject }));
  return semester;
}

/** Everything that a phone keeps, and the cloud copy. */
async function snapshot({ device, everything }) {
  const { storage, keystore } = device;
  return [await everything(), [...storage.items], [...keystore.items], server.backUp()];
}

holdTimers();
beforeEach(async () => {
  server = memorySyncServer({ pageRows: 2 });
  [first, second] = [phoneOn(server), phoneOn(server)];
  await addSemester(first, 'Maths', 'Physics');
  await first.ledger.commit([patch('settings', SETTINGS_ID, { defaultTargetPct: 80 })]);
  await first.register();
});

describe('restoring', () => {
  test('a new phone gets every record and sends none', async () => {
    await second.restore();
    expect(await second.everything()).toEqual(await first.everything());
    expect(second.line.calls).not.toContain('push');
  });

  test.each([
    ['merge', ['Art', 'Maths', 'Physics']],
    ['replace', ['Maths', 'Physics']],
  ])('a phone with data of its own is asked, and can %s', async (choice, names) => {
    await addSemester(second, 'Art');
    await second.sync.signIn(CREDENTIALS);
    expect((await second.sync.unlockQuestions()).needsMergeChoice).toBe(true);
    await second.restore(CREDENTIALS, typed({ choice }));
    await first.sync.syncNow();
    expect([await subjectNames(first), await subjectNames(second)]).toEqual([names, names]);
    expect((await second.live()).settings[0].defaultTargetPct).toBe(80);
  });

  describe('writes nothing', () => {
    let before;
    const replace = (request) =>
      second.sync.enterPassphrase(typed({ choice: 'replace', ...request }));

    beforeEach(async () => {
      await addSemester(second, 'Art');
      await second.sync.signIn(CREDENTIALS);
      before = await snapshot(second);
    });
    afterEach(async () => expect(await snapshot(second)).toEqual(before));

    test('with a wrong passphrase', async () => {
      await expect(replace({ passphrase: 'not the one' })).rejects.toThrow('Cannot decrypt');
    });

    test.each(['key', 'records'])('if cancelled at the %s', async (cancelAt) => {
      const cancel = new AbortController();
      const onProgress = ({ step }) => step === cancelAt && cancel.abort();
      await expect(replace({ signal: cancel.signal, onProgress })).rejects.toBeDefined();
    });

    test('if the connection drops half way', async () => {
      let pulls = 0;
      second.line.interfere = (call, deliver) =>
        call === 'pull' && ++pulls === 2 ? Promise.reject(noReply()) : deliver();
      await expect(replace({})).rejects.toThrow('cannot be reached');
    });
  });
});

describe('the passphrase', () => {
  const changed = () => typed({ passphrase: 'a different passphrase' });

  test('cannot be set twice', async () => {
    await second.sync.signIn(CREDENTIALS);
    await expect(second.sync.setPassphrase(changed())).rejects.toThrow('Another phone');
    expect(stage(second)).toBe('locked');
  });

  test('changes without a record being sent again', async () => {
    const rows = JSON.stringify(server.accounts[0].rows);
    await first.sync.changePassphrase(changed());
    await expect(second.restore()).rejects.toThrow('Cannot decrypt');
    await second.restore(CREDENTIALS, changed());
    expect(await subjectNames(second)).toEqual(['Maths', 'Physics']);
    expect(JSON.stringify(server.accounts[0].rows)).toBe(rows);
  });

  test('stays changed after the server is restored, thanks to any phone', async () => {
    await second.restore();
    const backup = server.backUp();
    await first.sync.changePassphrase(changed());
    await first.sync.syncNow();
    second = phoneOn(server, second.device);
    await second.sync.syncNow();
    server.restore(backup);
    await second.sync.syncNow();
    await expect(phoneOn(server).restore(CREDENTIALS, changed())).resolves.toBeUndefined();
  });

  describe('when the server is restored to before it was set', () => {
    beforeEach(() =>
      server.restore(JSON.stringify([{ ...server.accounts[0], key: null, rows: [] }])),
    );

    test('the key and the records are put back', async () => {
      await first.sync.syncNow();
      await second.restore();
      expect(await subjectNames(second)).toEqual(['Maths', 'Physics']);
    });

    test('a key that another phone made meanwhile is asked for, and nothing is lost', async () => {
      await second.sync.signIn(CREDENTIALS);
      await second.sync.setPassphrase(changed());
      await first.sync.syncNow();
      expect(stage(first)).toBe('locked');
      await first.restore(CREDENTIALS, changed());
      await second.sync.syncNow();
      expect(await subjectNames(second)).toEqual(['Maths', 'Physics']);
      expect(second.status().damaged).toBe(0);
    });
  });

  test('can be told from the password, which the server has seen', () => {
    expect([CREDENTIALS.password, 'other'].map(first.sync.isPassword)).toEqual([true, false]);
  });
});

describe('after signing out', () => {
  beforeEach(() => first.sync.signOut());

  test('the phone keeps its records but no secret, and later changes catch up', async () => {
    expect(first.device.keystore.items.size).toBe(0);
    await addSemester(first, 'Art');
    await first.sync.signIn(CREDENTIALS);
    expect((await first.sync.unlockQuestions()).needsMergeChoice).toBe(false);
    await first.restore();
    await second.restore();
    expect(await subjectNames(second)).toEqual(['Art', 'Maths', 'Physics']);
  });

  test('another account, even a new one, is asked before it gets the records', async () => {
    await first.sync.register(FRIEND);
    expect(await first.sync.unlockQuestions()).toEqual({
      hasPassphrase: false,
      needsMergeChoice: true,
    });
    await first.sync.setPassphrase(typed({ choice: 'replace' }));
    await first.sync.syncNow();
    expect(server.accounts.map(({ rows }) => rows.length)).toEqual([4, 0]);
  });

  test('another account gets no tombstones from a phone that looks empty', async () => {
    await first.ledger.commit(
      (await first.live()).semester.map(({ id }) => remove('semester', id)),
    );
    await first.register(FRIEND);
    expect(server.accounts[1].rows).toEqual([]);
  });
});

test('deleting the account needs the password, and leaves the phone its records', async () => {
  await expect(first.sync.deleteAccount({ password: 'guess' })).rejects.toThrow(
    'not your password',
  );
  expect(stage(first)).toBe('on');
  await first.sync.deleteAccount(CREDENTIALS);
  expect([stage(first), server.accounts]).toEqual(['signedOut', []]);
  expect(await subjectNames(first)).toEqual(['Maths', 'Physics']);
});

test('signing in to another account after a 401 locks sync', async () => {
  await second.register(FRIEND);
  server.accounts[0].tokens = [];
  await addSemester(first, 'Art');
  await first.sync.syncNow();
  await first.sync.signIn(FRIEND);
  await first.sync.syncNow();
  expect([stage(first), server.accounts[1].rows]).toEqual(['locked', []]);
});
