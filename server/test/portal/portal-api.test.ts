import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { portalsConfigSchema } from '../../src/portal/portal.config.js';
import { aCourse, MOODLE_COOKIE, startFakeMoodle } from '../support/fake-moodle.js';
import { aRow } from '../support/moodle-pages.js';
import { serverForFile } from '../support/server.js';

const moodle = await startFakeMoodle();
const server = serverForFile({
  PORTALS: JSON.stringify([{ ...moodle.portal, url: `${moodle.url}/learn/` }]),
});
afterAll(moodle.stop);

const rows = [aRow('Mon 4 Jan 2027 9AM - 10AM', 'Late', '1 / 2')];
const courses = [aCourse({ activities: [{ id: '41', rows }] })];
beforeEach(() => moodle.serve({ courses }));

const runImport = (cookie = MOODLE_COOKIE, portalId = 'campus') =>
  server.post('/portal/import', { portalId }, { 'X-Portal-Session': cookie });

test('lists the portals, with where to sign in', async () => {
  expect((await server.get('/portal')).body).toEqual([
    {
      ...moodle.portal,
      url: `${moodle.url}/learn`,
      signInUrl: `${moodle.url}/learn/user/preferences.php`,
      cookiePrefix: 'MoodleSession',
    },
  ]);
});

test('imports without an account, from three pages under the configured address', async () => {
  const { status, headers, body } = await runImport();

  expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
  expect(body).toMatchObject({
    subjects: [{ portalRef: '1', code: 'MA201' }],
    slots: [{ subjectRef: '1', start: '09:00' }],
    sessions: [{ date: '2027-01-04', portalWord: 'Late', share: { earned: 1, of: 2 } }],
  });
  expect(new Set(moodle.requests.map(({ path }) => path))).toEqual(
    new Set([
      '/learn/user/preferences.php',
      '/learn/lib/ajax/service.php',
      '/learn/mod/attendance/view.php',
    ]),
  );
});

test.each([
  [401, 'portal_expired', { cookie: 'MoodleSession=newer' }],
  [502, 'portal_unreadable', { intercept: () => ({ body: 'Welcome' }) }],
  [503, 'portal_maintenance', { intercept: () => ({ status: 503 }) }],
  [504, 'portal_down', { intercept: () => ({ status: 500 }) }],
])('answers %i %s', async (status, code, site) => {
  moodle.serve(site);
  expect(await runImport()).toMatchObject({ status, body: { code } });
});

test.each([
  [404, MOODLE_COOKIE, 'unlisted'],
  [400, '', 'campus'],
  [400, 'no-value', 'campus'],
  [400, 'a=1; b=2', 'campus'],
])('answers %i to cookie "%s" for "%s", and calls no portal', async (status, cookie, portalId) => {
  expect((await runImport(cookie, portalId)).status).toBe(status);
  expect(moodle.requests).toEqual([]);
});

test('logs neither the cookie nor the result', async () => {
  await runImport();
  moodle.serve({ intercept: ({ cookie }) => ({ body: `MA201 ${cookie}` }) });
  await runImport();

  expect(server.logs.join()).toContain('portal_unreadable');
  expect(server.logs.join()).not.toMatch(/MoodleSession|0123456789abcdef|MA201/);
});

test('turns away a thirteenth import of a portal while twelve are running', async () => {
  const imports = [];
  moodle.serve({ intercept: () => Promise.race(imports).then(() => null) });
  imports.push(...Array.from({ length: 13 }, () => runImport()));

  const codes = (await Promise.all(imports)).flatMap(({ body }) => body.code ?? []);
  expect(codes).toEqual(['portal_busy']);
});

describe('on a fresh server', () => {
  const fresh = serverForFile();

  test('one address gets sixty imports a minute', async () => {
    const replies = await Promise.all(
      Array.from({ length: 61 }, () => fresh.post('/portal/import', {})),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

test.each([
  ['plain http', [{ url: 'http://moodle.example.edu' }]],
  ['no scheme', [{ url: 'moodle.example.edu' }]],
  ['a query', [{ url: 'https://moodle.example.edu/?redirect=0' }]],
  ['an unknown kind', [{ kind: 'canvas' }]],
  ['one id twice', [{}, {}]],
])('refuses a list of portals with %s', (_, portals) => {
  const result = portalsConfigSchema.safeParse(
    portals.map((fields) => ({ ...moodle.portal, ...fields })),
  );
  expect(result.success).toBe(false);
});
