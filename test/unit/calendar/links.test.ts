import { createServer } from 'node:http';
import { downloadCalendar } from '../../../src/api/calendarFeed';
import { selectTimetable } from '../../../src/db/live';
import { earlierImportOf, importOf, newSourceId } from '../../../src/domain/calendar/again';
import { calendarLinkRule } from '../../../src/domain/calendar/link';
import { suggestChoices } from '../../../src/domain/imports/choices';
import { classesBetween } from '../../../src/domain/schedule/classes';
import { createCalendars } from '../../../src/services/calendars';
import { readForSemester } from '../../../src/services/calendars/reading';
import { isDueForRefresh } from '../../../src/services/calendars/refresh';
import { createCore } from '../../../src/services/core';
import { anEvent, calendarOf, weekly } from '../../support/calendars';
import { testDevice } from '../../support/device';
import { aSemester, aSession, putAll } from '../../support/records';

const LINK = 'https://timetable.example/feed?key=secret';
const semester = aSemester();
const SCOPE = { zone: 'Europe/London', from: semester.startDate, until: semester.endDate };
const optics = (room = 'B12', start = '20270111T090000Z', count = 4) =>
  anEvent('Optics', start, weekly(count), `LOCATION:${room}`);
const logic = anEvent('Logic', '20270112T090000Z', weekly(4));

/** A phone that imported the link, renamed Optics to Light and unticked Logic. */
async function linkedPhone() {
  const device = testDevice();
  const core = createCore(device);
  const feed = jest.fn(async () => calendarOf([optics(), logic]));
  const calendars = createCalendars(core, feed);
  const timetable = () => core.ledger.read((db) => selectTimetable(db, semester));
  await core.ledger.commit(putAll({ semester: [semester] }));

  const draft = await calendars.fromLink(LINK);
  const { offer } = await readForSemester(draft.text, SCOPE);
  const sourceId = newSourceId(offer);
  const imported = importOf(offer, sourceId, await timetable(), '2027-01-12');
  const choices = suggestChoices({
    imported,
    timetable: await timetable(),
    semesters: [semester],
    memory: null,
    now: { date: '2027-01-12', time: '10:30' },
  });
  choices.subjects[0].included = false;
  choices.subjects[1].name = 'Light';
  await calendars.save(draft, { imported, choices, semesterId: semester.id, memory: null });

  const classes = async () =>
    classesBetween(await timetable(), SCOPE.from, SCOPE.until).map(
      ({ date, start, room }) => `${date.slice(5)} ${start} ${room}`,
    );
  return { device, core, feed, calendars, sourceId, timetable, classes };
}

test.each([
  [' webcal://uni.example/a.ics ', 'https://uni.example/a.ics'],
  ['HTTPS://uni.example/a?b=C', 'https://uni.example/a?b=C'],
  ['uni.example/a.ics', 'https://uni.example/a.ics'],
  ['http://uni.example/a.ics', undefined],
  ['file:///a.ics', undefined],
  ['my timetable', undefined],
])('the link %j is called as %s', (typed, link) => {
  expect(calendarLinkRule.safeParse(typed).data).toBe(link);
});

test('the link is kept in the keystore alone, until all data is deleted', async () => {
  const { device, calendars, timetable } = await linkedPhone();
  expect([...device.keystore.items.values()].join()).toContain(LINK);
  expect(JSON.stringify([[...device.storage.items], await timetable()])).not.toContain('secret');
  await calendars.forget();
  expect(device.keystore.items.size).toBe(0);
});

test('a refresh takes changes, and keeps renames, unticks and marks', async () => {
  const { core, feed, calendars, sourceId, timetable } = await linkedPhone();
  expect(await calendars.refresh(sourceId)).toMatchObject({ changed: false });

  const [{ id: slotId, subjectId }] = (await timetable()).slots;
  await core.ledger.commit(
    putAll({ session: [aSession({ subjectId, slotId, date: '2027-01-11' })] }),
  );
  feed.mockResolvedValue(calendarOf([optics('Hall'), logic]));
  await calendars.refresh(sourceId);
  expect(await timetable()).toMatchObject({
    subjects: [{ name: 'Light' }],
    slots: [{ room: 'Hall' }],
    sessions: [{ subjectId }],
  });
});

test('a feed that drops past weeks, read abroad, moves and loses no class', async () => {
  const { device, feed, calendars, sourceId, classes } = await linkedPhone();
  device.setTime('2027-01-24T12:00');
  device.region = () => ({ locale: 'en-GB', timeZone: 'Asia/Tokyo', uses24HourClock: true });
  feed.mockResolvedValue(calendarOf([optics('Hall', '20270125T090000Z', 2)]));
  await calendars.refresh(sourceId);
  expect(await classes()).toEqual([
    '01-11 09:00 B12',
    '01-18 09:00 B12',
    '01-25 09:00 Hall',
    '02-01 09:00 Hall',
  ]);
  expect(await calendars.refresh(sourceId)).toMatchObject({ changed: false });
});

test.each([
  ['<html>Sign in</html>', 'not a calendar'],
  [calendarOf([]), 'lists no classes'],
  [calendarOf([logic, optics()]).slice(0, -60), 'cut short'],
])('a bad answer changes nothing, and says why (%#)', async (text, problem) => {
  const { feed, calendars, sourceId, classes } = await linkedPhone();
  feed.mockResolvedValue(text);
  expect(await calendars.refresh(sourceId)).toBeNull();
  expect(calendars.state.getState().problems[sourceId]).toContain(problem);
  expect(await classes()).toHaveLength(4);
});

test('a calendar that is removed during its refresh stays removed', async () => {
  const { device, feed, calendars, sourceId, classes } = await linkedPhone();
  feed.mockImplementation(async () => {
    await calendars.remove(sourceId, { withClasses: true });
    return calendarOf([optics()]);
  });
  await calendars.refresh(sourceId);
  expect([await classes(), device.keystore.items.size]).toEqual([[], 0]);
});

test.each([
  ['2027-01-12T20:00', false],
  ['2027-01-13T08:00', true],
  ['2027-04-26T08:00', false],
])('at %s a refresh is due: %s', async (time, isDue) => {
  const { device, core, calendars } = await linkedPhone();
  device.setTime(time);
  expect(await isDueForRefresh(core, calendars.state.getState().calendars[0])).toBe(isDue);
});

test('a newer download is known by its slots, and another timetable is not', async () => {
  const { sourceId, timetable } = await linkedPhone();
  const earlier = async (event) =>
    earlierImportOf((await readForSemester(calendarOf([event]), SCOPE)).offer, await timetable());
  expect(await earlier(optics('B12', '20270118T090000Z', 9))).toEqual({
    sourceId,
    sharesSlots: true,
  });
  expect(await earlier(anEvent('Optics Lab', '20270113T140000'))).toEqual({
    sourceId,
    sharesSlots: false,
  });
  expect(await earlier(anEvent('Choir', '20270113T180000'))).toBeNull();
});

describe('downloading', () => {
  const server = createServer((request, response) => {
    response.statusCode = Number(request.url.slice(1)) || 200;
    response.end(
      request.url === '/large' ? ' '.repeat(11 * 2 ** 20) : Object.keys(request.headers).join(),
    );
  });
  const download = (path) => downloadCalendar(`http://127.0.0.1:${server.address().port}${path}`);
  beforeAll(() => new Promise((listening) => server.listen(0, '127.0.0.1', listening)));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });

  test('sends no token or cookie', async () => {
    const headers = await download('/');
    expect(headers).toContain('accept');
    expect(headers).not.toMatch(/authorization|cookie/);
  });

  test.each([
    ['/401', 'needs a sign-in'],
    ['/503', 'not answering'],
    ['/large', 'larger than 10 MB'],
  ])('%s is explained', async (path, message) => {
    await expect(download(path)).rejects.toThrow(message);
  });
});
