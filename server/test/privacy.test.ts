import { expect, onTestFinished, test } from 'vitest';
import { aBlob, aKey, PASSWORD, pullAll, register } from './support/client.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

async function studentWithData() {
  const student = { ...(await register(server.url)), blob: aBlob(), key: aKey() };
  await student.put('/sync', [student.blob]);
  await student.put('/sync/key', student.key);
  return student;
}

async function dump() {
  const tables = await server.sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const reads = tables.map(({ tablename }) => `SELECT each::text FROM ${tablename} AS each`);
  return JSON.stringify(await server.sql(reads.join(' UNION ALL ')));
}

test("one user cannot read another's rows or key by naming them", async () => {
  const [owner, other] = [await studentWithData(), await register(server.url)];

  expect((await other.get(`/sync?userId=${owner.userId}`)).body).toEqual([]);
  expect((await other.get(`/sync/key?userId=${owner.userId}`)).status).toBe(404);
});

test("a write that names another user and their record lands in the writer's account", async () => {
  const [owner, other] = [await studentWithData(), await register(server.url)];
  const { userId } = owner;
  const { recordId } = owner.blob;
  await other.put('/sync', [
    aBlob({ userId, recordId, deleted: true, updatedAt: '2099-01-01T00:00:00.000Z' }),
  ]);
  await other.put('/sync/key', aKey({ userId, keyId: owner.key.keyId, version: 2 }));

  expect(await pullAll(owner)).toMatchObject([owner.blob]);
  expect((await owner.get('/sync/key')).body).toEqual(owner.key);
  expect(await pullAll(other)).toMatchObject([{ userId: other.userId, recordId }]);
});

test('the database holds no password, token or recovery code', async () => {
  const { token, recoveryCode } = await studentWithData();
  const text = await dump();

  expect(text).toContain('$argon2id$');
  for (const secret of [PASSWORD, token, recoveryCode, recoveryCode.replaceAll('-', '')]) {
    expect(text).not.toContain(secret);
    expect(text).not.toContain(Buffer.from(secret).toString('hex'));
  }
});

test('deleting an account leaves nothing of it, and touches no other', async () => {
  const [leaver, other] = [await studentWithData(), await studentWithData()];
  expect((await leaver.post('/auth/delete-account', { password: PASSWORD })).status).toBe(204);
  const text = await dump();

  for (const trace of [leaver.userId, leaver.email, leaver.blob.cipher, leaver.key.wrappedKey]) {
    expect(text).not.toContain(trace);
  }
  expect(text).toContain(other.blob.cipher);
  expect((await leaver.get('/sync')).status).toBe(401);
});

test('a failed query is logged and answered without what was sent', async () => {
  const student = await register(server.url);
  const blob = aBlob({ entity: 'unstorable' });
  await server.sql(`ALTER TABLE sync_rows ADD CONSTRAINT broken CHECK (entity <> 'unstorable')`);
  onTestFinished(() => server.sql('ALTER TABLE sync_rows DROP CONSTRAINT broken'));

  const reply = await student.put('/sync', [blob]);
  await server.post('/auth/login', { email: student.email, password: `${PASSWORD}!` });
  await server.post('/portal/import', {}, { 'x-portal-session': 'MoodleSession=private' });
  const logs = server.logs.join('\n');

  expect(reply).toMatchObject({ status: 500, body: { code: 'server_error' } });
  expect(reply.body.message).not.toContain('constraint');
  expect(logs).toContain('violates check constraint');
  for (const secret of [blob.cipher, student.token, student.email, PASSWORD, 'MoodleSession']) {
    expect(logs).not.toContain(secret);
  }
});
