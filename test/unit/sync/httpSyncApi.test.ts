import { EPOCH_HEADER } from '@leeway/protocol/sync';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpSyncApi } from '../../../src/api/httpSyncApi';
import { createServerClient, releaseServerUrl } from '../../../src/api/serverClient';

const DATE = 'Tue, 12 Jan 2027 10:30:00 GMT';
const caller = { token: 'secret' };

let client, api, requests, reply;
const server = createServer((request, response) => {
  requests.push({ url: request.url, authorization: request.headers.authorization });
  if (reply) response.writeHead(reply.status, reply.headers).end(JSON.stringify(reply.body));
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
  client = createServerClient(`http://127.0.0.1:${server.address().port}`);
  api = createHttpSyncApi(client);
  requests = [];
  reply = null;
});

test('a pull carries the token and cursor, and reads the epoch and the time', async () => {
  const rows = [{ recordId: 'a', receivedAt: '2027-01-12T10:29:00.000Z', cipher: 'not base64!' }];
  reply = { status: 200, headers: { [EPOCH_HEADER]: 'first', date: DATE }, body: rows };
  await api.pull(null, caller);
  const page = await api.pull('2027-01-12T10:00:00.000Z', caller);
  expect(page).toEqual({ rows, epoch: 'first', isLast: true, serverTime: Date.parse(DATE) });
  expect(requests).toEqual([
    { url: '/sync', authorization: 'Bearer secret' },
    { url: '/sync?since=2027-01-12T10:00:00.000Z', authorization: 'Bearer secret' },
  ]);
});

test('other calls on the same client carry no token', async () => {
  reply = { status: 200, body: { stored: 0 } };
  await api.push([], caller);
  await client.post('/portal/import');
  expect(requests[1]).toEqual({ url: '/portal/import', authorization: undefined });
});

test('a full address cannot take a call away from our server', () => {
  const address = new URL(client.getUri({ url: 'https://elsewhere.invalid/sync' }));
  expect(address.origin).toBe(client.defaults.baseURL);
});

test('a call gives up after 15 seconds, as one that had no reply', async () => {
  expect(client.defaults.timeout).toBe(15_000);
  client.defaults.timeout = 20;
  await expect(api.push([], caller)).rejects.toMatchObject({ refusal: null });
});

test('a refusal keeps its status, code and indexes', async () => {
  reply = { status: 422, body: { code: 'invalid_rows', message: 'No', indexes: [2] } };
  const refusal = { status: 422, code: 'invalid_rows', indexes: [2] };
  await expect(api.push([], caller)).rejects.toMatchObject({ refusal });
});

test.each([
  ['120', 120_000],
  ['Tue, 12 Jan 2027 10:35:00 GMT', 300_000],
  ['soon', undefined],
])('Retry-After: %s', async (header, retryAfterMs) => {
  reply = { status: 503, headers: { 'retry-after': header, date: DATE }, body: 'Unavailable' };
  const refusal = { status: 503, retryAfterMs };
  await expect(api.pull(null, caller)).rejects.toMatchObject({ refusal });
});

test('a Wi-Fi login page does not pass for a stored batch or an empty account', async () => {
  reply = { status: 200, body: '<html>Sign in to campus Wi-Fi</html>' };
  await expect(api.push([], caller)).rejects.toBeDefined();
  await expect(api.pull(null, caller)).rejects.toBeDefined();
});

test('only our own 404 means that the account has no key', async () => {
  reply = { status: 404, body: { code: 'no_key', message: 'None' } };
  expect(await api.getKey(caller)).toBeNull();
  reply = { status: 404, body: 'Not found' };
  await expect(api.getKey(caller)).rejects.toMatchObject({ refusal: { status: 404 } });
});

test('a release has an https server or none', async () => {
  expect(releaseServerUrl('https://sync.example.edu')).toBe('https://sync.example.edu');
  expect(() => releaseServerUrl('http://sync.example.edu')).toThrow('https://');
  const serverless = createHttpSyncApi(createServerClient(releaseServerUrl(undefined)));
  await expect(serverless.pull(null, caller)).rejects.toThrow('built without a server');
});
