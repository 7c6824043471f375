import fc from 'fast-check';
import { MAX_PENDING, planReminders } from '../../../src/domain/reminders/plan';
import { classesBetween } from '../../../src/domain/schedule/classes';
import { momentOf } from '../../../src/utils/moment';
import { aSemester, aSession, aSlot, aSpecialDay, aSubject } from '../../support/records';

const physics = aSubject({ opening: { attended: 9, held: 10, asOf: '2027-01-11' } });
const tuesdays = aSlot({ subjectId: physics.id });

const timetableWith = (records = {}) => ({
  semester: aSemester(),
  subjects: [physics],
  slots: [tuesdays],
  sessions: [],
  specialDays: [],
  ...records,
});

function plan(records = {}, options = {}) {
  return planReminders(timetableWith(records), {
    now: new Date('2027-01-12T08:00'),
    remindBefore: true,
    askAfter: true,
    leadMinutes: 15,
    defaultTargetPct: 75,
    uses24HourClock: true,
    ...options,
  }).map((reminder) => ({ ...reminder, ...momentOf(new Date(reminder.at)) }));
}

test('a class at 10:00 in B12 has a reminder at 09:45 and a question at its end', () => {
  expect(plan().slice(0, 2)).toMatchObject([
    {
      date: '2027-01-12',
      time: '09:45',
      kind: 'notice',
      title: 'Physics lecture at 10:00',
      body: 'B12 · You can miss it: without it you have 81.8%.',
    },
    {
      date: '2027-01-12',
      time: '11:00',
      kind: 'question',
      title: 'Did you attend?',
      body: 'Physics lecture, Tue 12 Jan at 10:00',
    },
  ]);
});

test('the advice answers for that class, and names what it assumes', () => {
  const [first, second] = plan(
    { slots: [{ ...tuesdays, room: '', units: 3 }] },
    { askAfter: false },
  );
  expect(first.body).toBe('Room not set · Don’t miss it: without it you have 69.2%.');
  expect(second.body).toBe(
    'Room not set · You can miss it: without it you have 75%, if you attended the last one.',
  );
});

test('a holiday, a dropped class and a marked class have none', () => {
  const [first] = plan({
    sessions: [aSession({ subjectId: physics.id, slotId: tuesdays.id, status: 'cancelled' })],
    slots: [{ ...tuesdays, skipDates: ['2027-01-19'] }],
    specialDays: [aSpecialDay()],
  });
  expect(first.date).toBe('2027-02-02');
});

test('a class under way still has its question', () => {
  expect(plan({}, { now: new Date('2027-01-12T10:30') })[0]).toMatchObject({
    date: '2027-01-12',
    kind: 'question',
  });
});

test('a lead time that crosses midnight reminds on the evening before', () => {
  const slots = [{ ...tuesdays, weekday: 3, start: '00:05', end: '01:00' }];
  expect(plan({ slots })[0]).toMatchObject({ date: '2027-01-12', time: '23:50' });
});

test('any week gives the earliest reminders, at most 64, and says when they run out', () => {
  const slot = fc
    .record({ weekday: fc.integer({ min: 1, max: 7 }), hour: fc.integer({ min: 10, max: 20 }) })
    .map(({ weekday, hour }) =>
      aSlot({ subjectId: physics.id, weekday, start: `${hour}:00`, end: `${hour}:50` }),
    );
  const instant = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2027-05-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(
      fc.array(slot, { maxLength: 12 }),
      instant,
      fc.nat(120),
      (slots, now, leadMinutes) => {
        const due = classesBetween(timetableWith({ slots }), '2027-01-12', '2027-12-31')
          .flatMap(({ date, start, end }) => [
            Date.parse(`${date}T${start}`) - leadMinutes * 60_000,
            Date.parse(`${date}T${end}`),
          ])
          .filter((at) => at > now.getTime())
          .sort((a, b) => a - b);
        const reminders = plan({ slots }, { now, leadMinutes });

        expect(reminders.map(({ at }) => at)).toEqual(due.slice(0, MAX_PENDING));
        expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
        expect(reminders.at(-1)?.title === 'Class reminders are paused').toBe(due.length > 64);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
