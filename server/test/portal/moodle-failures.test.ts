import { describe, expect, test } from 'vitest';
import { VISIT_LIMITS } from '../../src/portal/portal-visit.js';
import { aCourse, ajaxData, ajaxError, redirectTo } from '../support/fake-moodle.js';
import { connectorForFile } from '../support/moodle-import.js';
import { aRow, registerPage } from '../support/moodle-pages.js';

const { moodle, importSite, importActivity } = connectorForFile();

const rows = [aRow('Mon 4 Jan 2027 9AM - 10AM', 'Present', '2 / 2')];
const someCourses = (length) =>
  Array.from({ length }, (_, id) => aCourse({ id, activities: [{ id: `4${id}`, rows }] }));
const failsAs = (importing, code) =>
  expect(importing).rejects.toMatchObject({ response: { code } });

test.each([
  ['portal_expired', redirectTo('https://moodle.example.edu/login/index.php')],
  ['portal_expired', redirectTo('/admin/tool/policy/index.php')],
  ['portal_maintenance', { status: 503 }],
  ['portal_down', { status: 500 }],
  ['portal_unreadable', { status: 404 }],
])('a page gives %s for %j', (code, reply) => failsAs(importActivity({ reply }), code));

describe.each(['get_enrolled_courses', 'get_state', 'monthly_view'])('a call to %s', (name) => {
  test.each([
    ['portal_expired', ajaxError('servicerequireslogin')],
    ['portal_expired', ajaxError('invalidsesskey')],
    ['portal_maintenance', ajaxError('requireloginerror')],
    ['portal_maintenance', { status: 503 }],
    ['portal_unreadable', ajaxError('servicenotavailable')],
    ['portal_unreadable', ajaxData({ renamed: [] })],
    ['portal_unreadable', { body: '<html>' }],
  ])('gives %s for %j', (code, reply) => {
    const intercept = ({ call }) => (call?.methodname.includes(name) ? reply : null);
    return failsAs(importSite({ courses: someCourses(1), intercept }), code);
  });
});

test.each([
  ['no table', () => '<p>Attendance has moved</p>'],
  ['another class on the table', (page) => page.replace('attwidth', 'wide')],
  ['another class on a column', (page) => page.replaceAll('pointscol', 'score')],
  ['another date format', (page) => page.replace('Mon 4 Jan 2027', '2027-01-04')],
  ['another points format', (page) => page.replace('2 / 2', '100%')],
  ['more points than the maximum', (page) => page.replace('2 / 2', '3 / 2')],
  ['no rows', (page) => page.replace(/<tbody>.*<\/tbody>/, '')],
  ['its end cut off', (page) => page.slice(0, page.indexOf('</tbody>'))],
])('a page with %s is refused, not read as empty', (_, change) =>
  failsAs(importActivity({ page: change(registerPage(rows)) }), 'portal_unreadable'),
);

describe('an import', () => {
  test('follows no redirect', async () => {
    await failsAs(
      importActivity({ reply: redirectTo(`${moodle.url}/elsewhere`) }),
      'portal_unreadable',
    );
    expect(moodle.requests.map(({ path }) => path)).not.toContain('/elsewhere');
  });

  test('gives up on a portal that does not answer in time', () => {
    const intercept = () => new Promise(() => {});
    return failsAs(importSite({ intercept }, { ...VISIT_LIMITS, milliseconds: 20 }), 'portal_down');
  });

  test.each([{ bytes: 1000 }, { requests: 5 }])('stops past a limit of %j', (limit) =>
    failsAs(
      importSite({ courses: someCourses(8) }, { ...VISIT_LIMITS, ...limit }),
      'portal_unreadable',
    ),
  );
});
