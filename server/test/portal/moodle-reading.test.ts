import { describe, expect, test } from 'vitest';
import { aCourse, redirectTo, seconds } from '../support/fake-moodle.js';
import { connectorForFile } from '../support/moodle-import.js';
import { aRow, overviewPage, registerPage } from '../support/moodle-pages.js';

const { moodle, importSite, importActivity } = connectorForFile();

const monday = (day, times = '9AM - 10AM') => `Mon ${day} Jan 2027 ${times}`;
const marksOf = ({ sessions }) =>
  sessions
    .map(
      ({ date, status, portalWord, share, units }) =>
        `${date} ${status} ${portalWord} ${share.earned}/${share.of} x${units}`,
    )
    .sort();

describe('marks', () => {
  test('carry the word and the share earned, whatever the order of the rows', async () => {
    const rows = [
      aRow(monday(18), 'Absent', '0 / 2'),
      aRow(monday(25)),
      aRow(monday(4), 'Present', '2 / 2'),
      aRow(monday(11), 'Late', '1 / 2'),
    ];
    const result = await importActivity({ rows });

    expect(marksOf(result)).toEqual([
      '2027-01-04 attended Present 1/1 x1',
      '2027-01-11 attended Late 1/2 x1',
      '2027-01-18 missed Absent 0/1 x1',
    ]);
    expect(result.sessions[0].portalRef).toBe('41/2027-01-04T09:00');
    expect(result.slots).toMatchObject([{ weekday: 1, from: '2027-01-04', until: '2027-01-25' }]);
    expect(await importActivity({ rows: rows.toReversed() })).toEqual(result);
  });

  test('weigh as much as their maximum points', async () => {
    const result = await importActivity({
      rows: [
        aRow(monday(4), 'Late', '1 / 2'),
        aRow(monday(11), 'Present', '4 / 4'),
        aRow(monday(18), 'Seen', '0 / 0'),
      ],
    });
    expect(marksOf(result)).toEqual([
      '2027-01-04 attended Late 1/2 x1',
      '2027-01-11 attended Present 1/1 x2',
    ]);
  });

  test('stay apart when two classes share a start', async () => {
    const { sessions, classes } = await importActivity({
      rows: [aRow(monday(4), 'Present', '2 / 2'), aRow(monday(4), 'Absent', '0 / 2')],
    });
    expect(new Set(sessions.map(({ portalRef }) => portalRef)).size).toBe(2);
    expect(classes).toHaveLength(2);
  });

  test('are not read from a notice, a link or a withdrawn status', async () => {
    const result = await importActivity({
      rows: [
        { ...aRow(monday(4)), notice: 'User enrolment starts 10.01.2027' },
        aRow(monday(11), '', ' / '),
        aRow(monday(18), 'Present<br><a href="attendance.php">Update attendance</a>', '2 / 2'),
        { ...aRow(monday(25)), notice: '<a href="attendance.php">Submit attendance</a>' },
      ],
    });
    expect(marksOf(result)).toEqual(['2027-01-18 attended Present 1/1 x1']);
    expect(result.slots).toMatchObject([
      { from: '2027-01-04', until: '2027-01-25', skipDates: [] },
    ]);
  });
});

describe('a forced language', () => {
  test('is read as it stands when its dates are clear', async () => {
    const result = await importActivity({
      language: 'fr',
      rows: [aRow('5.01.27 (mar.) 10:00 - 11:30', 'Retard', '1,5 / 2')],
    });
    expect(marksOf(result)).toEqual(['2027-01-05 attended Retard 3/4 x1']);
    expect(result.classes).toEqual(['2027-01-05 10:00-11:30 lecture']);
  });

  test("otherwise takes its dates, but not its points, from another course's overview", async () => {
    const japanese = [
      aRow('2027年 01月 11日(月) 09:00', '遅刻', '1 / 3'),
      aRow('2027年 01月 4日(月) 09:00', '?', '? / 3'),
    ];
    const result = await importSite({
      courses: [
        aCourse({ activities: [{ id: '41', language: 'ja', rows: japanese }] }),
        aCourse({ id: 2, activities: [{ id: '42', rows: [aRow(monday(25))] }] }),
      ],
      overview: overviewPage('41', [
        aRow('Mon 28 Dec 2026 9AM', '遅刻', '1 / 2'),
        aRow(monday(4)),
        aRow(monday(11), '遅刻', '1 / 2'),
      ]),
    });
    expect(marksOf(result)).toEqual(['2027-01-11 attended 遅刻 1/3 x1']);
    expect(moodle.requests.at(-1).query).toMatchObject({ id: '42', mode: '2' });
  });
});

describe('rooms and kinds', () => {
  test('come from a room column, the description or the event with the same start', async () => {
    const rows = [
      { ...aRow(monday(4)), custom: 'Annexe 2', description: 'Room B1' },
      { ...aRow(monday(11)), description: '<p>Lab</p><p>Moved to room LH-204.</p>' },
      aRow(monday(18)),
      aRow(monday(25)),
    ];
    const events = ['04', '11', '18'].map((day) => ({
      name: 'MA201 Tutorial',
      location: 'Arts &amp; Law 3',
      timestart: seconds(`2027-01-${day}T09:00Z`),
    }));
    const { classes } = await importActivity({ page: registerPage(rows, 'Room') }, { events });
    expect(classes).toEqual([
      '2027-01-04 09:00-10:00 tutorial Annexe 2',
      '2027-01-11 09:00-10:00 lab LH-204',
      '2027-01-18 09:00-10:00 tutorial Arts & Law 3',
      '2027-01-25 09:00-10:00 lecture',
    ]);
  });

  test.each([
    ['Venue: Main Hall', 'Main Hall'],
    ['Room: B 12. Bring a calculator', 'B 12'],
    ['Salle 2.14', '2.14'],
    ['Room no. 7', '7'],
    ['Room to be announced', ''],
    ['Usual room at 9', ''],
  ])('the description "%s" gives the room "%s"', async (description, room) => {
    const { slots } = await importActivity({ rows: [{ ...aRow(monday(4)), description }] });
    expect(slots[0].room).toBe(room);
  });
});

describe('a course without attendance', () => {
  test("has its course and group events as classes, on the profile's clock", async () => {
    const at = (instant, more = {}) => ({ timestart: seconds(instant), location: 'C-12', ...more });
    const events = [
      at('2027-03-22T08:00Z'),
      at('2027-03-29T07:00Z', { eventtype: 'group' }),
      at('2027-03-30T07:00Z', { eventtype: 'due' }),
      at('2027-03-30T21:59Z', { timeduration: 0 }),
      at('2027-03-30T22:00Z', { timeduration: 86_400 }),
    ];
    const course = aCourse({ fullname: 'Économie &amp; Société', events });
    const { subjects, slots } = await importSite({ timeZone: 'Europe/Berlin', courses: [course] });

    expect(subjects).toEqual([
      { portalRef: '1', name: 'Économie & Société', code: 'MA201', registers: [] },
    ]);
    expect(slots).toMatchObject([
      { start: '09:00', end: '10:00', room: 'C-12', from: '2027-03-22', until: '2027-03-29' },
    ]);
  });

  test('reads a zone that is a bare offset', async () => {
    const events = [{ timestart: seconds('2027-01-04T22:00Z') }];
    const { classes } = await importSite({ timeZone: 'UTC+5', courses: [aCourse({ events })] });
    expect(classes).toEqual(['2027-01-05 03:00-04:00 lecture']);
  });

  test.each([
    ['empty', { rows: [] }, ['41']],
    ['hidden', { reply: redirectTo('/course/view.php?id=1') }, []],
    ['restricted', { uservisible: false }, []],
    ['a page about attendance', { module: 'page' }, []],
  ])('is also one whose activity is %s', async (_, activity, registers) => {
    const { subjects, classes } = await importActivity(activity, {
      events: [{ timestart: seconds('2027-01-04T09:00Z') }],
    });
    expect(subjects).toMatchObject([{ registers }]);
    expect(classes).toEqual(['2027-01-04 09:00-10:00 lecture']);
  });
});
