import fc from 'fast-check';
import { classesBetween } from '../../../src/domain/schedule/classes';
import { findOverlap } from '../../../src/domain/schedule/overlap';
import { anyDate, anyTimetable } from './support';

const DAY = 86_400_000;
const daysSinceAMonday = (date) => (Date.parse(date) - Date.parse('2026-12-07')) / DAY;
const weekdayOf = (date) => (daysSinceAMonday(date) % 7) + 1;
const weekOf = (date) => Math.floor(daysSinceAMonday(date) / 7);
const dayAfter = (date) => new Date(Date.parse(date) + DAY).toISOString().slice(0, 10);
const lengthOf = ({ from, until }) => Date.parse(until) - Date.parse(from);

/** What a student with a wall calendar would say. It shares no code with the schedule. */
function runsOn({ semester, specialDays }, slot, date) {
  const from = slot.from ?? semester.startDate;
  if (date < from || date > (slot.until ?? date) || slot.skipDates.includes(date)) return false;
  if (slot.from === date && slot.until === date && weekdayOf(date) === slot.weekday) return true;

  const [special] = specialDays
    .filter((day) => day.from <= date && date <= day.until)
    .sort((a, b) => lengthOf(a) - lengthOf(b));
  if ((special ? special.followsWeekday : weekdayOf(date)) !== slot.weekday) return false;

  let first = from;
  while (weekdayOf(first) !== slot.weekday) first = dayAfter(first);
  return (weekOf(date) - weekOf(first)) % slot.everyWeeks === 0;
}

function walk(timetable) {
  const { startDate, endDate } = timetable.semester;
  const classes = [];
  for (let date = startDate; date <= endDate; date = dayAfter(date)) {
    for (const slot of timetable.slots) {
      if (runsOn(timetable, slot, date)) classes.push({ ...slot, slotId: slot.id, date });
    }
  }
  return classes;
}

const line = ({ date, start, slotId }) => `${date} ${start} ${slotId}`;

test('any window of a random semester agrees with a day-by-day walk', () => {
  fc.assert(
    fc.property(anyTimetable, anyDate, anyDate, (timetable, ...ends) => {
      const [from, until] = ends.sort();
      const walked = walk(timetable).filter(({ date }) => from <= date && date <= until);
      expect(classesBetween(timetable, from, until).map(line)).toEqual(walked.map(line).sort());
    }),
    { seed: 2027, numRuns: 500 },
  );
});

test('an overlap is found exactly when the walk meets two classes at once', () => {
  fc.assert(
    fc.property(anyTimetable, (timetable) => {
      const walked = walk(timetable);
      const clash = (a, b) => a !== b && a.date === b.date && a.start < b.end && b.start < a.end;
      for (const slot of timetable.slots) {
        const met = walked.some((a) => a.slotId === slot.id && walked.some((b) => clash(a, b)));
        expect(findOverlap(timetable, slot) !== null).toBe(met);
      }
    }),
    { seed: 2027, numRuns: 300 },
  );
});
