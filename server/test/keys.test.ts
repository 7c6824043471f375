import { expect, test } from 'vitest';
import { aKey, register } from './support/client.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

test('there is no key until one is stored, and storing it again is harmless', async () => {
  const student = await register(server.url);
  const key = aKey();

  expect(await student.get('/sync/key')).toMatchObject({ status: 404, body: { code: 'no_key' } });
  expect((await student.put('/sync/key', key)).status).toBe(204);
  expect((await student.put('/sync/key', key)).status).toBe(204);
  expect((await student.get('/sync/key')).body).toEqual(key);
});

test('of several phones that set a first passphrase at once, one wins', async () => {
  const student = await register(server.url);
  const keys = [aKey(), aKey(), aKey()];
  const replies = await Promise.all(keys.map((key) => student.put('/sync/key', key)));
  const statuses = replies.map(({ status }) => status);

  expect(statuses.toSorted()).toEqual([204, 409, 409]);
  expect((await student.get('/sync/key')).body).toEqual(keys[statuses.indexOf(204)]);
});

test('only a higher version of the same data key replaces it', async () => {
  const student = await register(server.url);
  const stored = aKey({ version: 9 });
  const { keyId } = stored;
  await student.put('/sync/key', stored);

  for (const stale of [{ keyId, version: 8 }, { keyId, version: 9 }, { version: 10 }]) {
    const reply = await student.put('/sync/key', aKey(stale));
    expect(reply).toMatchObject({ status: 409, body: { code: 'stale_key' } });
  }

  const rewrapped = aKey({ keyId, version: 11 });
  await student.put('/sync/key', rewrapped);
  expect((await student.get('/sync/key')).body).toEqual(rewrapped);
});
