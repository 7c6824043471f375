import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { EPOCH_HEADER } from '@leeway/protocol/sync';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { runSql, throwawayDatabase } from '../../dev/server/postgres.js';
import { buildServer, SERVER_FOLDER, startServer } from '../../dev/server/process.js';
import { MAX_ATTEMPTS } from '../src/auth/passwords.service.js';
import { aBlob, clientOf, pullAll, register, someBlobs } from './support/client.js';

const PATIENTLY = { timeout: 60_000 };
const running = [];
let database, first, second;

async function start() {
  const server = await startServer({ DATABASE_URL: database.url });
  running.push(server);
  return server;
}

beforeAll(async () => {
  database = await throwawayDatabase();
  await buildServer();
  [first, second] = await Promise.all([start(), start()]);
});

afterAll(async () => {
  await Promise.all(running.map((server) => server.stop()));
  await database?.drop();
});

const idsOf = (rows) => rows.map(({ recordId }) => recordId).sort();

/** Starts a push and holds it inside PostgreSQL, with all but its last row written. */
async function pushHalfway(client, userId) {
  const last = aBlob({ recordId: 'ffffffff-ffff-4fff-bfff-ffffffffffff' });
  await client.put('/sync', [last]);

  const blocker = new Client(database.url);
  await blocker.connect();
  onTestFinished(() => blocker.end());
  await blocker.query('BEGIN');
  await blocker.query('SELECT FROM sync_rows WHERE user_id = $1 FOR UPDATE', [userId]);

  const batch = [...someBlobs(99), { ...last, updatedAt: '2028-01-01T00:00:00.000Z' }];
  const outcome = client.put('/sync', batch).then(
    ({ status }) => status,
    () => 'no reply',
  );
  const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(() => runSql(database.url, waiting), PATIENTLY).toHaveLength(1);

  return { last, batch, outcome, release: () => blocker.query('ROLLBACK') };
}

test('two processes that start together on an empty database migrate it once', async () => {
  const repeats = 'SELECT name FROM migrations GROUP BY name HAVING count(*) > 1';
  expect(await runSql(database.url, repeats)).toEqual([]);
  for (const { url } of [first, second])
    expect((await clientOf(url).get('/health')).status).toBe(200);
});

test('with two processes and eight writers, a paging reader misses no row', async () => {
  const { token } = await register(first.url);
  const via = (turn) => clientOf([first, second][turn % 2].url, token);
  const [sent, seen] = [[], []];
  let writing = true;

  async function write(writer) {
    for (let round = 0; round < 12; round++) {
      // Small batches would overtake large ones, if they could.
      const batch = someBlobs((writer + round) % 4 === 0 ? 150 : 2);
      expect((await via(writer).put('/sync', batch)).status).toBe(200);
      sent.push(...batch);
    }
  }
  async function read() {
    const catchUp = async (turn) =>
      seen.push(...(await pullAll(via(turn), seen.at(-1)?.receivedAt)));
    for (let turn = 0; writing; turn++) await catchUp(turn);
    await catchUp(0);
  }

  const writers = Promise.all(Array.from({ length: 8 }, (_, writer) => write(writer)));
  await Promise.all([read(), writers.finally(() => (writing = false))]);

  expect(idsOf(seen)).toEqual(idsOf(sent));
});

test('a process killed in mid-push loses nothing acknowledged, and stores no half batch', async () => {
  const doomed = await start();
  const student = await register(doomed.url);
  const survivor = clientOf(second.url, student.token);
  const acknowledged = someBlobs(300);
  expect((await student.put('/sync', acknowledged)).status).toBe(200);

  const push = await pushHalfway(student, student.userId);
  await doomed.stop('SIGKILL');
  await push.release();

  expect(await push.outcome).toBe('no reply');
  const kept = await pullAll(survivor);
  expect(kept).toMatchObject([...acknowledged, push.last]);

  expect((await survivor.put('/sync', push.batch)).body).toEqual({ stored: 100 });
  expect(await pullAll(survivor, kept.at(-1).receivedAt)).toMatchObject(push.batch);
});

test('a process asked to stop finishes the push that it has begun', async () => {
  const leaving = await start();
  const student = await register(leaving.url);
  const push = await pushHalfway(student, student.userId);

  const stopped = leaving.stop('SIGTERM');
  const isServing = () =>
    student.get('/health').then(
      ({ status }) => status === 200,
      () => false,
    );
  await expect.poll(isServing, PATIENTLY).toBe(false);
  await push.release();
  await stopped;

  expect(await push.outcome).toBe(200);
  expect(await pullAll(clientOf(second.url, student.token))).toMatchObject(push.batch);
});

test('wrong passwords are counted across processes', async () => {
  const { email } = await register(first.url);
  const guessAt = ({ url }) => clientOf(url).post('/auth/login', { email, password: 'wrong' });

  for (let guess = 0; guess < MAX_ATTEMPTS; guess++)
    expect((await guessAt(first)).status).toBe(401);
  expect((await guessAt(second)).status).toBe(429);
});

test('the epoch command takes effect in every running process', async () => {
  const { token } = await register(first.url);
  const epochAt = async ({ url }) =>
    (await clientOf(url, token).get('/sync')).headers.get(EPOCH_HEADER);
  const before = await epochAt(first);

  const { stdout } = await promisify(exec)('npm run rotate-epoch', {
    cwd: SERVER_FOLDER,
    env: { ...process.env, DATABASE_URL: database.url },
  });
  const after = await epochAt(first);

  expect(after).not.toBe(before);
  expect(await epochAt(second)).toBe(after);
  expect(stdout).toContain(after);
});
