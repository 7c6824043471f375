import { SYNC_LIMITS } from '@leeway/protocol/sync';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ROW_OVERHEAD_BYTES } from '../src/sync/rows.sql.js';
import { aBlob, pullAll, register, someBlobs } from './support/client.js';
import { serverForFile, startTestServer } from './support/server.js';

const server = serverForFile();
const cipherOf = (length) => 'A'.repeat(length);

describe('a push', () => {
  test('with invalid rows stores nothing and names each of them', async () => {
    const student = await register(server.url);
    const invalid = [
      null,
      {},
      aBlob({ recordId: 'not-a-uuid' }),
      aBlob({ cipher: 'not base64!' }),
      aBlob({ cipher: 'AAAAA' }),
      aBlob({ cipher: cipherOf(SYNC_LIMITS.cipherLength + 4) }),
      aBlob({ nonce: 12 }),
      aBlob({ deleted: 'no' }),
      ...['', 'a\0b', '\ud83d', 'x'.repeat(65)].map((entity) => aBlob({ entity })),
      ...[
        '2027-02-30T00:00:00Z',
        '2027-01-04T09:00:00',
        '0000-01-01T00:00:00Z',
        '9999-12-31T23:00:00-05:00',
      ].map((updatedAt) => aBlob({ updatedAt })),
    ];
    const largest = aBlob({ cipher: cipherOf(SYNC_LIMITS.cipherLength) });

    expect(await student.put('/sync', [largest, ...invalid, aBlob()])).toMatchObject({
      status: 422,
      body: { code: 'invalid_rows', indexes: invalid.map((_, index) => index + 1) },
    });
    expect(await pullAll(student)).toEqual([]);
  });

  test.each([
    ['too many rows', 413, 'too_large', () => someBlobs(SYNC_LIMITS.batchRows + 1)],
    ['something other than an array', 400, 'invalid_request', () => aBlob()],
  ])('of %s is refused', async (_, status, code, body) => {
    const student = await register(server.url);
    expect(await student.put('/sync', body())).toMatchObject({ status, body: { code } });
  });

  test('may be as large as the body limit, and no larger', async () => {
    const student = await register(server.url);
    const push = (length) =>
      server.app.inject({
        method: 'PUT',
        url: '/sync',
        headers: { authorization: `Bearer ${student.token}`, 'content-type': 'application/json' },
        payload: '[]'.padEnd(length),
      });

    expect((await push(SYNC_LIMITS.bodyBytes)).statusCode).toBe(200);
    expect((await push(SYNC_LIMITS.bodyBytes + 1)).json().code).toBe('too_large');
  });
});

describe("an account's size", () => {
  test('follows its rows as they are added, replaced and ignored', async () => {
    const student = await register(server.url);
    const [first, second] = someBlobs(2, { cipher: cipherOf(400) });
    await student.put('/sync', [first, second]);
    await student.put('/sync', [
      { ...first, cipher: cipherOf(40), updatedAt: '2028-01-01T00:00:00.000Z' },
      { ...second, cipher: cipherOf(4000) },
    ]);

    expect(
      await server.sql('SELECT stored_bytes FROM users WHERE id = $1', [student.userId]),
    ).toEqual([{ stored_bytes: 440 + 2 * ROW_OVERHEAD_BYTES }]);
  });

  test('once at the limit, stops new rows and still allows an edit', async () => {
    const student = await register(server.url);
    const blob = aBlob();
    const edited = aBlob({ recordId: blob.recordId, updatedAt: '2028-01-01T00:00:00.000Z' });
    await student.put('/sync', [blob]);
    await server.sql('UPDATE users SET stored_bytes = $1 WHERE id = $2', [
      SYNC_LIMITS.accountBytes,
      student.userId,
    ]);

    expect(await student.put('/sync', [edited, aBlob()])).toMatchObject({
      status: 413,
      body: { code: 'account_full' },
    });
    expect(await pullAll(student)).toMatchObject([blob]);
    expect((await student.put('/sync', [edited])).body).toEqual({ stored: 1 });
  });
});

describe('the limit per address', () => {
  async function limitedServer(settings = {}) {
    const limited = await startTestServer({ SIGN_INS_PER_MINUTE: '1', ...settings });
    onTestFinished(limited.stop);
    const signInFrom = (address) => limited.post('/auth/login', {}, { 'x-forwarded-for': address });
    return { url: limited.url, signInFrom };
  }

  test('covers signing in, whatever address is claimed, and never sync', async () => {
    const { url, signInFrom } = await limitedServer();
    const student = await register(url);
    await signInFrom('192.0.2.1');
    const refused = await signInFrom('192.0.2.2');

    expect(refused).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    for (let pull = 0; pull < 3; pull++) expect((await student.get('/sync')).status).toBe(200);
  });

  test('tells apart the addresses that a trusted proxy reports', async () => {
    const { signInFrom } = await limitedServer({ TRUSTED_PROXIES: '127.0.0.1' });
    await signInFrom('192.0.2.1');

    expect((await signInFrom('192.0.2.2')).status).toBe(400);
    expect((await signInFrom('192.0.2.1')).status).toBe(429);
  });
});
