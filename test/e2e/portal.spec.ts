import {
  aCourse,
  MOODLE_COOKIE,
  seconds,
  startFakeMoodle,
} from '../../server/test/support/fake-moodle';
import { aRow } from '../../server/test/support/moodle-pages';
import { aSession, aSlot, aSubject } from '../support/records';
import { audit } from './support/audit';
import { PORTS, SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';

// The tests take turns at the one portal that the server knows.
test.describe.configure({ mode: 'default' });

let moodle;
test.beforeAll(async () => {
  moodle = await startFakeMoodle(PORTS.portal);
});
test.afterAll(() => moodle.stop());

const STATUSES = { P: ['Present', '2 / 2'], L: ['Late', '1 / 2'], A: ['Absent', '0 / 2'], '?': [] };

/** Mondays and Thursdays from 11 January, a letter for each class. */
const rowsOf = (marks, times) =>
  [...marks].map((letter, index) => {
    const day = new Date(Date.UTC(2027, 0, 11 + Math.floor(index * 3.5)));
    return aRow(`${day.toUTCString().slice(0, 16).replace(',', '')} ${times}`, ...STATUSES[letter]);
  });

function serveCourses(mathsMarks, site = {}) {
  const maths = aCourse({ activities: [{ id: '41', rows: rowsOf(mathsMarks, '9AM - 10AM') }] });
  const physics = aCourse({
    id: 2,
    fullname: 'Applied Physics',
    shortname: 'PH202',
    activities: [{ id: '42', name: 'Labs', rows: rowsOf('PA', '2PM - 4PM') }],
  });
  const writing = aCourse({
    id: 3,
    fullname: 'Writing &amp; Speaking',
    shortname: 'EN205',
    events: [{ timestart: seconds('2027-01-15T11:00Z'), location: 'C-12' }],
  });
  moodle.serve({ courses: [maths, physics, writing], ...site });
}

async function signIn(phone, cookie = MOODLE_COOKIE) {
  await phone.type('Login cookie', cookie);
  await phone.tap('Sign in');
}

async function openPreview(phone) {
  await phone.openTab('Settings');
  await phone.tap(/^Connect portal/);
  await phone.tap(/^Test University/);
  await phone.tap('Agree and sign in');
  await signIn(phone);
}

async function importNow(phone) {
  await phone.openTab('Settings');
  await Promise.all([phone.page.waitForResponse('**/portal/import'), phone.tap(/^Import now/)]);
  await expect(phone.text(/^Last import/)).toBeVisible();
}

async function exportedRecords(phone) {
  const { records } = JSON.parse((await phone.receiveFile(/^Export a backup/)).text);
  return Object.values(records).flat();
}

test('onboarding: connect, set up the semester, preview and confirm', async ({ phone }) => {
  serveCourses('PPPPPPPPPPPPPPLAAA??');
  const calls = [];
  phone.page.on(
    'request',
    (request) => request.url().startsWith(SERVER_URL) && calls.push(request),
  );
  await phone.launch('2027-03-15T08:00');
  expect(calls).toEqual([]);

  await phone.tap(/^Connect portal/);
  await expect(phone.text('Test University')).toBeVisible();
  await audit(phone, 'portal-list');
  await phone.tap(/^Test University/);
  await expect(phone.text(/passes through Leeway’s server/)).toBeVisible();
  await audit(phone, 'portal-consent');
  await phone.tap('Agree and sign in');
  await signIn(phone);
  await phone.tap('Set up your semester');
  await phone.type('Semester name', 'Sem 3');
  await phone.tap('Get started');

  await expect(phone.page.getByLabel('To import: 3 subjects, 23 classes, 20 marks')).toBeVisible();
  await phone.tap('2 slots of Engineering Mathematics');
  await audit(phone, 'portal-preview');
  await phone.tap('Confirm');
  await phone.openTab('Attendance');
  await expect(phone.text('80.6%')).toBeVisible();
  await expect(phone.text(/14\.5\/18/)).toBeVisible();

  await phone.setTime('2027-03-15T08:40');
  await expect(phone.text('From Test University, 40 minutes ago')).toBeVisible();
});

test('manual records and a repeated import leave everything as it was', async ({ phone }) => {
  serveCourses('PL');
  const subject = aSubject();
  const subjectId = subject.id;
  await phone.launchWith(
    { subject: [subject], slot: [aSlot({ subjectId })], session: [aSession({ subjectId })] },
    '2027-01-20T12:00',
  );
  await phone.openTab('Settings');
  const manual = await exportedRecords(phone);

  await openPreview(phone);
  await phone.tap(/^Writing & Speaking/);
  await phone.tap(/Match or merge Applied Physics/);
  await phone.tap(/^Physics/);
  await phone.tap('Rename Engineering Mathematics');
  await phone.type('Name', 'Maths');
  await phone.tap('Save');
  await phone.tap('Confirm');
  await expect(phone.text('Linked')).toBeVisible();

  const imported = await exportedRecords(phone);
  expect(imported).toEqual(expect.arrayContaining(manual));
  expect(
    imported
      .filter(({ color }) => color)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Maths', 'Physics']);
  expect(
    imported.filter((record) => record.portalWord && record.subjectId === subjectId),
  ).toHaveLength(2);

  await phone.setTime('2027-01-20T12:10');
  await importNow(phone);
  expect(await exportedRecords(phone)).toEqual(imported);
});

test('expiry asks for a sign-in, and a changed format is an error; both keep the data', async ({
  phone,
}) => {
  serveCourses('PL');
  await phone.launchWith({}, '2027-01-20T12:00');
  await openPreview(phone);
  await phone.tap('Confirm');
  const imported = await exportedRecords(phone);

  serveCourses('PL', { cookie: 'MoodleSession=next' });
  await phone.setTime('2027-01-21T12:00');
  await expect(phone.text('Expired')).toBeVisible();
  await phone.text('Disconnect').scrollIntoViewIfNeeded();
  await audit(phone, 'portal-expired');
  await phone.tap('Sign in again');
  await signIn(phone, 'MoodleSession=next');
  await expect(phone.text('Last import just now')).toBeVisible();

  moodle.serve({
    cookie: 'MoodleSession=next',
    courses: [aCourse({ activities: [{ id: '41', page: '<main>New look</main>' }] })],
  });
  await importNow(phone);
  await expect(phone.text('Error')).toBeVisible();
  expect(await exportedRecords(phone)).toEqual(imported);

  await phone.tap('Disconnect');
  await phone.tap(/^Keep the imported data/);
  await expect(phone.text('Connect portal')).toBeVisible();
  expect(await exportedRecords(phone)).toEqual(imported);
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'MoodleSession',
  );
});

test('offline, an import waits for the connection', async ({ phone }) => {
  serveCourses('P');
  await phone.launchWith({}, '2027-01-20T12:00');
  await openPreview(phone);
  await phone.tap('Confirm');

  serveCourses('PPA');
  await phone.page.context().setOffline(true);
  await phone.tap(/^Import now/);
  await expect(phone.text(/Leeway will try again/)).toBeVisible();
  await phone.page.context().setOffline(false);
  await phone.openTab('Attendance');
  await expect(phone.text('66.7%')).toBeVisible();
});
