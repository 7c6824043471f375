import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sessionDateReader } from '../../src/portal/moodle/session-dates.js';

test.each([
  ['en', 'Mon 5 Oct 2026 9AM - 10AM', '2026-10-05 09:00 10:00'],
  ['en', 'Mon 5 Oct 2026 12PM - 12:50PM', '2026-10-05 12:00 12:50'],
  ['en', 'Tue 1 Sept 2026 11PM - 12AM', '2026-09-01 23:00 23:59'],
  ['en', 'Mon 1 June 2026 12AM - 1:30AM', '2026-06-01 00:00 01:30'],
  ['en', 'Wed 01 July 2026 03:30PM', '2026-07-01 15:30 16:30'],
  ['en-us', 'Wed 1 Jul 2026 11:30PM', '2026-07-01 23:30 23:59'],
  ['fr', '6.10.26 (mar.) 10:00', '2026-10-06 10:00 11:00'],
  ['fr', 'mar. 7 juil. 2026 14h - 15h30', '2026-07-07 14:00 15:30'],
  ['de', 'Di, 06.10.2026 10:00 - 11:00', '2026-10-06 10:00 11:00'],
  ['es', 'jue 10 dic 2026 9AM - 10AM', '2026-12-10 09:00 10:00'],
])('reads %s "%s"', (language, cell, expected) => {
  expect(Object.values(sessionDateReader(language)(cell)).join(' ')).toBe(expected);
});

test.each([
  ['the month first', '10.06.26 (Tue) 10:00'],
  ['no weekday to check it by', '10.06.26 10:00'],
  ['a day that does not exist', 'Mon 30 Feb 2026 9AM'],
  ['an unknown end', 'Mon 5 Oct 2026 9AM - noon'],
  ['no time', 'Mon 5 Oct 2026'],
  ['nothing', ''],
])('refuses a cell with %s', (_, cell) => {
  expect(sessionDateReader('en')(cell)).toBeNull();
});

test('reads back any date and start that Moodle writes in English', () => {
  const read = sessionDateReader('en');
  const days = new Intl.DateTimeFormat('en-AU', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const property = fc.property(fc.nat(3650), fc.nat(23), fc.nat(58), (day, hour, minute) => {
    const instant = new Date(Date.UTC(2024, 0, day, hour, minute));
    const [date, start] = instant.toISOString().slice(0, 16).split('T');
    const time = `${hour % 12 || 12}${minute ? start.slice(2) : ''}${hour < 12 ? 'AM' : 'PM'}`;
    expect(read(`${days.format(instant).replace(',', '')} ${time}`)).toMatchObject({ date, start });
  });
  fc.assert(property, { seed: 6 });
});
