import { CLASS_KINDS } from '@leeway/protocol/classes';
import { addDays, WEEKDAYS } from '@leeway/protocol/dates';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { importOf } from '../../../src/domain/calendar/again';
import { offerOf } from '../../../src/domain/calendar/offer';
import { readCalendar } from '../../../src/domain/calendar/read';
import { writeCalendar } from '../../../src/domain/calendar/write';
import { suggestChoices } from '../../../src/domain/imports/choices';
import { planImport } from '../../../src/domain/imports/plan';
import { onlyOn } from '../../../src/domain/schedule/builders';
import { classesBetween } from '../../../src/domain/schedule/classes';
import { aSemester, aSession, aSlot, aSpecialDay, aSubject } from '../../support/records';

const semester = aSemester();
const TERM = { from: semester.startDate, until: semester.endDate };
const EMPTY = { semester, subjects: [], slots: [], sessions: [], specialDays: [] };
const physics = aSubject();

const exported = (records, zone = 'America/New_York') =>
  writeCalendar(
    { ...EMPTY, subjects: [physics], ...records },
    { zone, now: new Date('2027-01-12T10:30Z') },
  );

/** The timetable of a classmate who imports `text` and changes nothing in the preview. */
function importedFrom(text, zone = 'America/New_York') {
  const scope = { ...TERM, zone };
  const imported = importOf(offerOf(readCalendar(text, scope), scope), 'file', EMPTY, TERM.from);
  const job = {
    imported,
    timetable: EMPTY,
    semesters: [semester],
    memory: null,
    now: { date: TERM.from, time: '09:00' },
  };
  const changes = planImport(job, suggestChoices(job));
  const saved = (entity) =>
    changes.filter((change) => change.entity === entity).map(({ fields }) => fields);
  return {
    ...EMPTY,
    subjects: saved('subject'),
    slots: saved('slot'),
    specialDays: saved('specialDay'),
  };
}

const classesOf = (timetable) =>
  classesBetween(timetable, TERM.from, TERM.until)
    .map(({ subjectId, date, start, end, room, kind, units }) => {
      const { name } = timetable.subjects.find(({ id }) => id === subjectId);
      return [date, start, end, name, room, kind, units].join('|');
    })
    .sort();

test('Monday 10:00 in New York is 15:00Z on 8 March 2027 and 14:00Z on 15 March', () => {
  const text = exported({
    slots: [aSlot({ subjectId: physics.id, weekday: 1, from: '2027-03-01', until: '2027-03-29' })],
    specialDays: [aSpecialDay({ from: '2027-03-22', until: '2027-03-26', label: 'Spring break' })],
  });
  const [lecture, holiday] = ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));
  const times = lecture.iterator();
  const instants = Array.from({ length: 5 }, () =>
    times.next()?.toJSDate().toISOString().slice(5, 16),
  );

  expect(instants).toEqual(['03-01T15:00', '03-08T15:00', '03-15T14:00', '03-29T14:00', undefined]);
  expect([holiday.summary, holiday.startDate, holiday.endDate].join()).toBe(
    'Spring break,2027-03-22,2027-03-27',
  );
});

test('a classmate gets the same subjects, slots and special days', () => {
  const subject = { name: 'Optics Lab (cancelled)', code: 'ph-2', color: '#34d399', credits: 1.5 };
  const slot = {
    weekday: 1,
    kind: 'tutorial',
    units: 3,
    everyWeeks: 2,
    from: '2027-01-18',
    until: '2027-04-01',
    skipDates: ['2027-02-01'],
  };
  const swap = { from: '2027-01-23', until: '2027-01-23', label: 'Make-up day', followsWeekday: 1 };
  const text = exported({
    subjects: [{ ...physics, ...subject }],
    slots: [aSlot({ subjectId: physics.id, ...slot })],
    specialDays: [aSpecialDay(swap)],
  });
  expect(importedFrom(text)).toMatchObject({
    subjects: [subject],
    slots: [slot],
    specialDays: [swap],
  });
});

test('an export that was edited elsewhere is read from its events', () => {
  const text = exported({ slots: [aSlot({ subjectId: physics.id, kind: 'lab' })] });
  expect(importedFrom(text.replace('LOCATION:B12', 'LOCATION:Hall'))).toMatchObject({
    subjects: [{ name: 'Physics' }],
    slots: [{ room: 'Hall', kind: 'lab' }],
  });
});

test('marks, targets and opening counts leave no trace in it', () => {
  const slots = [aSlot({ subjectId: physics.id })];
  const personal = {
    subjects: [
      { ...physics, targetPct: 90, opening: { attended: 3, held: 7, asOf: '2027-01-20' } },
    ],
    sessions: [
      aSession({ subjectId: physics.id, slotId: slots[0].id, status: 'cancelled', note: 'Ill' }),
    ],
  };
  expect(exported({ slots, ...personal })).toBe(exported({ slots }));
});

test('names stay text', () => {
  const name = 'A;B,C\\n\r\nEND:VEVENT\rBEGIN:VEVENT';
  const text = exported({
    semester: { ...semester, name },
    subjects: [{ ...physics, name }],
    slots: [aSlot({ subjectId: physics.id, room: name })],
  });
  expect(text.match(/^BEGIN:VEVENT/gm)).toHaveLength(1);
  expect(importedFrom(text)).toMatchObject({ subjects: [{ name }], slots: [{ room: name }] });
});

test('export then import gives the same classes, with or without Leeway’s own property', () => {
  const date = fc.integer({ min: -7, max: 110 }).map((days) => addDays(TERM.from, days));
  const words = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
    .map((text) => `${text}x`.trim());
  const subjectIds = [physics.id, aSubject().id];
  const rhythm = fc.record({
    weekday: fc.constantFrom(...WEEKDAYS),
    from: fc.option(date, { freq: 2 }),
    until: fc.option(date, { freq: 2 }),
    everyWeeks: fc.integer({ min: 1, max: 6 }),
    skipDates: fc.uniqueArray(date),
  });
  const details = fc.record({
    subjectId: fc.constantFrom(...subjectIds),
    start: fc.constantFrom('00:00', '01:30', '02:30', '09:00'),
    end: fc.constantFrom('10:00', '23:59'),
    room: fc.oneof(fc.constant(''), words),
    kind: fc.constantFrom(...CLASS_KINDS),
    units: fc.integer({ min: 1, max: 3 }),
    source: fc.constantFrom('manual', 'portal'),
  });
  const numbered = (build) => (list) =>
    list.map((fields, index) => build({ ...fields, id: `id-${index}` }));
  const records = fc.record({
    subjects: fc
      .tuple(words, words)
      .map((names) => names.map((name, index) => aSubject({ id: subjectIds[index], name }))),
    slots: fc
      .array(
        fc.tuple(details, fc.oneof(rhythm, date.map(onlyOn))).map(([a, b]) => ({ ...a, ...b })),
      )
      .map(numbered(aSlot)),
    specialDays: fc
      .array(
        fc
          .tuple(date, fc.nat(9), fc.option(fc.constantFrom(...WEEKDAYS), { freq: 2 }))
          .map(([from, days, followsWeekday]) => ({
            from,
            until: addDays(from, days),
            followsWeekday,
          })),
        { maxLength: 4 },
      )
      .map(numbered(aSpecialDay)),
  });
  const zones = fc.constantFrom(
    'America/New_York',
    'Europe/London',
    'Asia/Kolkata',
    'Australia/Lord_Howe',
    'UTC',
  );
  const timesOf = (classes) =>
    classes.map(({ date, start, end }) => [date, start, end].join()).sort();

  fc.assert(
    fc.property(records, zones, (own, zone) => {
      const text = exported(own, zone);
      expect(classesOf(importedFrom(text, zone))).toEqual(classesOf({ ...EMPTY, ...own }));

      const { classes } = readCalendar(text.replace('X-LEEWAY', 'X-OTHER'), { ...TERM, zone });
      expect(timesOf(classes)).toEqual(
        timesOf(classesBetween({ semester, ...own }, TERM.from, TERM.until)),
      );
    }),
    { seed: 8, numRuns: 40 },
  );
});
