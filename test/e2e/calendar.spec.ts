import { anEvent, calendarOf, weekly } from '../support/calendars';
import { aSlot, aSpecialDay, aSubject } from '../support/records';
import { audit } from './support/audit';
import { APP_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const timetableIn = (room) =>
  calendarOf(
    [
      anEvent('PHY210 Optics - Lecture', '20270112T110000', weekly(10), `LOCATION:${room}`),
      anEvent('PHY210 Optics - Lab', '20270114T140000', weekly(10), 'LOCATION:Lab 2'),
      anEvent('CANCELLED: Logic', '20270113T090000'),
      anEvent('Bank holiday', '20270215'),
    ],
    ['X-WR-CALNAME:My timetable'],
  );
const FILE = { name: 'timetable.ics', text: timetableIn('B12') };
const CHOOSE_FILE = /^Choose an .ics file/;

async function openImport(phone) {
  await phone.openTab('Settings');
  await phone.tap(/^Import a calendar/);
}

test('a new student starts from a calendar file', async ({ phone }) => {
  await phone.launch();
  await phone.tap(/^Import a calendar/);
  await phone.chooseFile(CHOOSE_FILE, { name: 'notes.txt', text: 'Optics on Tuesdays' });
  await expect(phone.text(/This is not a calendar/)).toBeVisible();
  await audit(phone, 'calendar-import');

  await phone.chooseFile(CHOOSE_FILE, FILE);
  await expect(phone.text('Which semester?')).toBeVisible();
  await audit(phone, 'calendar-semester');
  await phone.tap(/^12 Jan – 18 Mar 2027/);
  await phone.type('Semester name', 'Spring');
  await phone.tap('Get started');
  await expect(phone.text('Cancelled')).toBeVisible();
  await audit(phone, 'calendar-preview');

  await phone.tap('Confirm');
  await expect(phone.text('Imported 20 classes in 1 subject')).toBeVisible();
  await phone.openTab('Today');
  await expect(phone.text(/starts in 30 min/)).toBeVisible();
});

test('a link is refreshed, and a failure keeps the timetable', async ({ phone }) => {
  const link = `${APP_URL.replace('http', 'https')}/feed.ics`;
  let answer = { status: 200, body: timetableIn('B12') };
  await phone.page.route(link, (route) =>
    route.fulfill({ ...answer, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.launchWith();
  await openImport(phone);
  await phone.type('Timetable link', link.replace('https', 'webcal'));
  await phone.tap('Get timetable');
  await phone.tap('Confirm');
  await expect(phone.text(/^Imported 20 classes/)).toBeVisible();

  await phone.restart();
  await openImport(phone);
  answer = { status: 503, body: '' };
  await phone.tap('Refresh My timetable');
  await expect(phone.text(/is not answering/)).toBeVisible();
  await audit(phone, 'calendar-linked');

  answer = { status: 200, body: timetableIn('Great Hall') };
  await phone.setTime('2027-01-19T10:30');
  await expect(phone.text('Refreshed 19 Jan, 10:30')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('Today');
  await expect(phone.text(/Great Hall/)).toHaveCount(1);
});

test('a classmate who imports the export has the same classes', async ({ phone, newPhone }) => {
  const physics = aSubject();
  await phone.launchWith({
    subject: [physics],
    slot: [aSlot({ subjectId: physics.id, kind: 'lab', everyWeeks: 2, skipDates: ['2027-02-09'] })],
    specialDay: [aSpecialDay()],
  });
  await phone.openTab('Settings');
  const file = await phone.receiveFile(/^Export the timetable/);

  const classmate = await newPhone();
  await classmate.launchWith();
  for (const isAgain of [false, true]) {
    await openImport(classmate);
    await classmate.chooseFile(CHOOSE_FILE, file);
    await expect(classmate.text('Replace the earlier import')).toBeVisible({ visible: isAgain });
    await classmate.tap('Confirm');
    await expect(classmate.text('Imported 6 classes in 1 subject')).toBeVisible();
  }
  await classmate.openTab('Settings');
  const theirs = await classmate.receiveFile(/^Export the timetable/);

  const eventLines = ({ text }) => text.match(/^(SUMMARY|LOCATION|DTSTART|DTEND|RRULE|EXDATE).*/gm);
  expect(eventLines(theirs)).toEqual(eventLines(file));
});
