import { EPOCH_HEADER, SYNC_LIMITS } from '@leeway/protocol/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aBlob, pullAll, register, someBlobs } from './support/client.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();
const at = (milliseconds) => new Date(milliseconds).toISOString();

test('rows come back as they were sent, in order, with their owner and cursor', async () => {
  const student = await register(server.url);
  const blobs = [
    aBlob({ entity: 'settings', updatedAt: '1970-01-01T00:00:00.000Z' }),
    aBlob({ entity: `परीक्षा 📚 "it's" \\ new`, updatedAt: '9999-12-31T23:59:59.999Z' }),
    aBlob({ cipher: '', deleted: true, updatedAt: '0001-01-01T00:00:00.000Z' }),
  ];

  expect(await student.put('/sync', blobs)).toMatchObject({ status: 200, body: { stored: 3 } });
  const reply = await student.get('/sync');

  expect(reply.headers.get('content-type')).toContain('application/json');
  expect(reply.body).toEqual(
    blobs.map((blob) => ({ ...blob, userId: student.userId, receivedAt: expect.any(String) })),
  );
});

test.each([
  ['2027-01-04T09:00:00Z', '2027-01-04T09:00:00.000Z'],
  ['2027-01-04T14:30:00+05:30', '2027-01-04T09:00:00.000Z'],
  ['2027-01-05T08:00:00+23:00', '2027-01-04T09:00:00.000Z'],
  ['9999-12-31T23:59:59.999999Z', '9999-12-31T23:59:59.999Z'],
])('%s is kept as %s', async (sent, kept) => {
  const student = await register(server.url);
  await student.put('/sync', [aBlob({ updatedAt: sent })]);
  expect(await pullAll(student)).toMatchObject([{ updatedAt: kept }]);
});

describe('conflicts', () => {
  test('an older row or a tie changes nothing, not even the cursor', async () => {
    const student = await register(server.url);
    const blob = aBlob({ updatedAt: at(2) });
    await student.put('/sync', [blob]);
    const before = await pullAll(student);

    for (const updatedAt of [at(1), at(2)]) {
      const reply = await student.put('/sync', [aBlob({ recordId: blob.recordId, updatedAt })]);
      expect(reply.body).toEqual({ stored: 0 });
    }
    expect(await pullAll(student)).toEqual(before);
  });

  test('one id in two letter cases is one record', async () => {
    const student = await register(server.url);
    const newer = aBlob({ updatedAt: at(2) });
    const older = aBlob({ recordId: newer.recordId.toUpperCase(), updatedAt: at(1) });
    await student.put('/sync', [newer, older]);
    expect(await pullAll(student)).toMatchObject([newer]);
  });

  test('a reader that follows the cursor ends with the first copy of each newest edit', async () => {
    const student = await register(server.url);
    const edit = fc.record({ record: fc.nat(3), time: fc.nat(5), deleted: fc.boolean() });
    let cursor;

    const converges = fc.asyncProperty(
      fc.array(fc.array(edit), { maxLength: 5 }),
      async (batches) => {
        const records = someBlobs(4);
        const [expected, seen] = [{}, {}];
        for (const batch of batches) {
          const blobs = batch.map(({ record, time, deleted }) =>
            aBlob({ recordId: records[record].recordId, updatedAt: at(time), deleted }),
          );
          for (const blob of blobs) {
            if (blob.updatedAt > (expected[blob.recordId]?.updatedAt ?? ''))
              expected[blob.recordId] = blob;
          }
          await student.put('/sync', blobs);
          for (const { userId, receivedAt, ...blob } of await pullAll(student, cursor)) {
            seen[blob.recordId] = blob;
            cursor = receivedAt;
          }
        }
        expect(seen).toEqual(expected);
      },
    );
    await fc.assert(converges, { seed: 5, numRuns: 30 });
  });
});

describe('the cursor', () => {
  test('pages through rows that all share one updatedAt', async () => {
    const student = await register(server.url);
    const batches = [someBlobs(SYNC_LIMITS.batchRows), someBlobs(200)];
    for (const batch of batches) await student.put('/sync', batch);
    const ids = (rows) => rows.map(({ recordId }) => recordId);

    expect((await student.get('/sync')).body).toHaveLength(SYNC_LIMITS.pageRows);
    expect(ids(await pullAll(student))).toEqual(ids(batches.flat()));
  });

  test("keeps rising when the server's clock goes back", async () => {
    const student = await register(server.url);
    const cursor = '2999-01-01T00:00:00.000Z';
    await server.sql('UPDATE users SET last_received_at = $1 WHERE id = $2', [
      cursor,
      student.userId,
    ]);
    await student.put('/sync', [aBlob()]);

    expect(await pullAll(student, cursor)).toMatchObject([
      { receivedAt: '2999-01-01T00:00:00.001Z' },
    ]);
  });

  test.each(['yesterday', '1700000000', '2027-02-30T00:00:00Z'])('cannot be %s', async (since) => {
    const student = await register(server.url);
    expect(await student.get(`/sync?since=${since}`)).toMatchObject({
      status: 400,
      body: {
        code: 'invalid_request',
        message: expect.stringContaining('since: Invalid ISO datetime'),
      },
    });
  });
});

test('pulls, pushes and their refusals carry the epoch', async () => {
  const student = await register(server.url);
  const [{ epoch }] = await server.sql('SELECT epoch FROM sync_epoch');
  const replies = [
    await student.get('/sync'),
    await student.put('/sync', []),
    await student.put('/sync', [{}]),
    await student.get('/sync/key'),
  ];

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 422, 404]);
  expect(replies.map(({ headers }) => headers.get(EPOCH_HEADER))).toEqual(Array(4).fill(epoch));
});
