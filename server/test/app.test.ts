import { EPOCH_HEADER } from '@leeway/protocol/sync';
import { DataSource } from 'typeorm';
import { expect, onTestFinished, test } from 'vitest';
import { serverForFile, startTestServer } from './support/server.js';

const server = serverForFile();

test('the migrations build the schema that the entities describe', async () => {
  const { upQueries } = await server.app.get(DataSource).driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test('health follows the database', async () => {
  const own = await startTestServer();
  onTestFinished(own.stop);

  expect(await own.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  await own.database.drop();
  expect((await own.get('/health')).status).toBe(503);
});

test('a page on another origin may send and read the headers that the app needs', async () => {
  const origin = 'http://localhost:8081';
  const preflight = await server.call('OPTIONS', '/sync', undefined, {
    origin,
    'access-control-request-method': 'PUT',
  });
  const refusal = await server.get('/sync', { origin });

  expect(Object.fromEntries(preflight.headers)).toMatchObject({
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': expect.stringMatching(/authorization.*x-portal-session/i),
  });
  expect(Object.fromEntries(refusal.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': `date, retry-after, ${EPOCH_HEADER}`,
    'x-content-type-options': 'nosniff',
    date: expect.any(String),
  });
});

test("the framework's own refusals have the same shape as ours", async () => {
  const malformed = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });

  expect(await malformed.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('JSON'),
  });
  expect(await server.get('/nowhere')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('OpenAPI describes what the calls take and give', async () => {
  const { paths } = (await server.get('/openapi.json')).body;
  const schemaOf = ({ content }) => content['application/json'].schema;

  expect(schemaOf(paths['/auth/login'].post.requestBody).required).toEqual(['email', 'password']);
  expect(schemaOf(paths['/auth/login'].post.responses.default).required).toEqual([
    'code',
    'message',
  ]);
  expect(schemaOf(paths['/sync'].put.requestBody).items.required).toContain('cipher');
  expect(schemaOf(paths['/sync'].get.responses[200]).items.required).toContain('receivedAt');
  expect(paths['/sync'].get.parameters).toMatchObject([{ name: 'since', required: false }]);
});
