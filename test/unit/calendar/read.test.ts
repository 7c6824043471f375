import { buildSlots } from '@leeway/protocol/slotBuilder';
import { anEvent, weekly } from '../../support/calendars';
import { daysOf, MONDAY_AT_9, read, starts } from './support';

describe('repeat rules', () => {
  test.each([
    ['FREQ=WEEKLY', '10-12 10-19 10-26 11-02 11-09'],
    ['FREQ=WEEKLY;INTERVAL=2', '10-12 10-26 11-09'],
    ['FREQ=WEEKLY;COUNT=3;BYDAY=MO,TH', '10-12 10-15 10-19'],
    ['FREQ=WEEKLY;COUNT=2;BYDAY=WE', '10-14 10-21'],
    ['FREQ=WEEKLY;UNTIL=20261026T080000Z', '10-12 10-19 10-26'],
    ['FREQ=WEEKLY;UNTIL=20261026T075959Z', '10-12 10-19'],
    ['FREQ=WEEKLY;UNTIL=20261026T090000', '10-12 10-19 10-26'],
    ['FREQ=WEEKLY;UNTIL=20261026', '10-12 10-19 10-26'],
    ['FREQ=WEEKLY;COU \r\n NT=2 ', '10-12 10-19'],
    ['FREQ=DAILY;COUNT=2;', '10-12 10-13'],
    ['FREQ=MONTHLY;BYDAY=2MO', '10-12 11-09'],
  ])('%s', (rule, days) => {
    expect(daysOf(`RRULE:${rule}`)).toBe(days);
  });

  test('a rule begun years ago keeps its rhythm', () => {
    const old = anEvent('Optics', '19961014T090000', 'RRULE:FREQ=WEEKLY;INTERVAL=2');
    expect(starts([old])).toEqual(['10-19 09:00', '11-02 09:00']);
    expect(starts([anEvent('Run', '19961014T070000', 'RRULE:FREQ=DAILY')])).toHaveLength(35);
  });

  test.each([
    'EXDATE;TZID=Europe/Berlin:20261026T090000',
    'EXDATE:20261026T080000Z',
    'EXDATE:20261026T090000',
    'EXDATE;VALUE=DATE:20261026',
    'EXDATE:20261026',
    'EXDATE:20261026T090000,',
    'EXDATE:20261023T090000,20261024T090000,20261026T090000',
  ])('%s', (line) => {
    expect(daysOf(weekly(4), line)).toBe('10-12 10-19 11-02');
  });

  test('RDATE adds classes, once each', () => {
    expect(daysOf(weekly(2), 'RDATE:20261019T070000Z,20261021T070000Z')).toBe('10-12 10-19 10-21');
    const period = anEvent('Optics', MONDAY_AT_9, 'RDATE;VALUE=PERIOD:20261014T120000Z/PT3H');
    expect(read([period]).classes).toMatchObject([
      { end: '10:00' },
      { start: '14:00', end: '17:00' },
    ]);
  });

  test('RECURRENCE-ID moves or cancels one class, wherever it stands in the file', () => {
    const { classes, leftOut } = read([
      anEvent(
        'Optics',
        '20261020T140000',
        'UID:1',
        'RECURRENCE-ID:20261019T070000Z',
        'LOCATION:Hall',
      ),
      anEvent('Optics', MONDAY_AT_9, 'UID:1', weekly(3), 'LOCATION:B12'),
      anEvent(
        'Optics',
        '20261026T080000Z',
        'UID:1',
        'RECURRENCE-ID:20261026T080000Z',
        'STATUS:CANCELLED',
      ),
    ]);
    expect(classes).toMatchObject([
      { title: 'Optics', date: '2026-10-12', start: '09:00', room: 'B12' },
      { title: 'Optics', date: '2026-10-20', start: '14:00', room: 'Hall' },
    ]);
    expect(leftOut).toEqual([{ reason: 'cancelled', count: 1 }]);
  });

  test('a change to this and future classes carries on', () => {
    expect(
      starts([
        anEvent('Optics', MONDAY_AT_9, 'UID:1', weekly(3)),
        anEvent(
          'Optics',
          '20261020T110000',
          'UID:1',
          'RECURRENCE-ID;RANGE=THISANDFUTURE:20261019T070000Z',
        ),
      ]),
    ).toEqual(['10-12 09:00', '10-20 11:00', '10-27 11:00']);
  });
});

describe('times', () => {
  test('UTC events on both sides of a clock change are one slot, Monday 09:00', () => {
    const { classes } = read([
      anEvent('Optics', '20261019T070000Z'),
      anEvent('Optics', '20261026T080000Z'),
    ]);
    const slots = buildSlots(
      classes.map((one) => ({ ...one, subjectRef: one.title, kind: 'lecture' })),
    );
    expect(slots).toMatchObject([
      { weekday: 1, start: '09:00', from: '2026-10-19', until: '2026-10-26' },
    ]);
  });

  test.each([
    'TZID=America/New_York',
    'TZID=/example.org/2005/America/New_York',
    'TZID=US/Eastern',
    'TZID=Eastern Standard Time',
    'TZID="Eastern Standard Time"',
  ])('%s needs no VTIMEZONE', (zone) => {
    const event = anEvent('Optics', `${zone}:20261019T090000`, weekly(3));
    expect(starts([event])).toEqual(['10-19 15:00', '10-26 14:00', '11-02 15:00']);
  });

  test('a zone of the file’s own follows its VTIMEZONE', () => {
    const zone = [
      'BEGIN:VTIMEZONE',
      'TZID:(UTC+05:30) Campus',
      'BEGIN:STANDARD',
      'DTSTART:19700101T000000',
      'TZOFFSETFROM:+0530',
      'TZOFFSETTO:+0530',
      'END:STANDARD',
      'END:VTIMEZONE',
    ];
    expect(starts([anEvent('Optics', 'TZID="(UTC+05:30) Campus":20261019T123000')], zone)).toEqual([
      '10-19 09:00',
    ]);
  });

  test.each(['20261019T090000', '20261019T0900', 'TZID=Campus:20261019T090000'])(
    '%s is the student’s own time',
    (start) => {
      expect(starts([anEvent('Optics', start, weekly(2))])).toEqual(['10-19 09:00', '10-26 09:00']);
    },
  );

  test.each([
    ['DTEND:20261012T103000', '10:30'],
    ['DURATION:PT2H15M', '11:15'],
    ['DTEND:20261013T010000', '23:59'],
    ['DTEND:20261012T090000', '10:00'],
    ['LOCATION:B12', '10:00'],
  ])('with %s a class ends at %s', (line, end) => {
    expect(read([anEvent('Optics', MONDAY_AT_9, line)]).classes).toMatchObject([{ end }]);
  });

  test('all-day events are not classes', () => {
    const { classes, allDay } = read([
      anEvent('Break', 'VALUE=DATE:20261019', 'DTEND;VALUE=DATE:20261024'),
      anEvent('Founders’ Day', '20261102'),
      anEvent('Open day', '20261105T000000', 'DTEND:20261106T000000'),
    ]);
    expect(classes).toEqual([]);
    expect(allDay.map(({ from, until }) => `${from} ${until}`)).toEqual([
      '2026-10-19 2026-10-23',
      '2026-11-02 2026-11-02',
      '2026-11-05 2026-11-05',
    ]);
  });
});

describe('what is left out', () => {
  test.each([
    'CANCELLED: Optics',
    'CANCELED Optics',
    '[Cancelled] Optics',
    'Optique - annulé',
    'Entfällt: Optik',
    'Оптика (отменено)',
    '【停课】光学',
  ])('%s is cancelled', (title) => {
    expect(read([anEvent(title, MONDAY_AT_9)])).toMatchObject({
      classes: [],
      leftOut: [{ reason: 'cancelled', count: 1 }],
    });
  });

  test.each(['Cancelled Futures', 'Noise Cancellation', 'Stromausfall', 'भौतिकी', 'فيزياء'])(
    '%s is a class',
    (title) => {
      expect(read([anEvent(title, MONDAY_AT_9)]).classes).toMatchObject([{ title }]);
    },
  );

  test('each reason is counted, and a damaged event costs only itself', () => {
    const { classes, leftOut } = read([
      anEvent('Optics', MONDAY_AT_9, weekly(7)),
      anEvent('Essay', '20261013T235900'),
      anEvent('Logic', '20261014T090000', 'UID:2', 'SEQUENCE:1'),
      anEvent('Logic', '20261013T090000', 'UID:2'),
      anEvent('No such day', '20261131T090000'),
      anEvent('No such rule', MONDAY_AT_9, 'RRULE:FREQ=SOMETIMES'),
      anEvent('No frequency', MONDAY_AT_9, 'RRULE:COUNT=3'),
      ['SUMMARY:No start'],
    ]);
    expect(classes.filter(({ title }) => title !== 'Optics')).toMatchObject([
      { date: '2026-10-14' },
    ]);
    expect(leftOut).toEqual([
      { reason: 'outsideDates', count: 2 },
      { reason: 'deadline', count: 1 },
      { reason: 'superseded', count: 1 },
      { reason: 'unreadable', count: 4 },
    ]);
  });

  test.each([[[]], [['UID:same']], [['UID:same', 'SEQUENCE:first']]])(
    'events with %j are each a class',
    (lines) => {
      const events = ['20261012T090000', '20261013T090000'].map((start) =>
        anEvent('Optics', start, ...lines),
      );
      expect(starts(events)).toHaveLength(2);
    },
  );
});
