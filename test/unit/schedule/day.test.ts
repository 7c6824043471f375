import fc from 'fast-check';
import { highlightsOf } from '../../../src/domain/schedule/highlight';
import { assignLanes } from '../../../src/domain/schedule/lanes';
import { countdownText } from '../../../src/domain/schedule/wording';

const day = [
  { key: 'a', start: '14:00', end: '15:00' },
  { key: 'b', start: '15:00', end: '15:10' },
  { key: 'c', start: '15:10', end: '16:00' },
];

test.each([
  ['08:00', { a: 'upcoming' }],
  ['14:00', { a: 'current', b: 'upcoming' }],
  ['14:54', { a: 'current', b: 'upcoming' }],
  ['14:55', { a: 'current', b: 'upcoming', c: 'upcoming' }],
  ['15:00', { b: 'current', c: 'upcoming' }],
  ['16:00', {}],
])('at %s, with a lead of 15 minutes, the highlights are %j', (time, expected) => {
  expect(Object.fromEntries(highlightsOf(day, time, 15))).toEqual(expected);
});

test.each([
  ['08:00', 'starts in 6 h'],
  ['10:40', 'starts in 3 h 20 min'],
  ['12:30', 'starts in 90 min'],
  ['13:50', 'starts in 10 min'],
  ['14:00', 'current · 60 min left'],
  ['14:59', 'current · 1 min left'],
])('at %s, a class from 14:00 to 15:00 reads "%s"', (time, text) => {
  expect(countdownText(day[0], time)).toBe(text);
});

test('classes share a column exactly when they overlap, and never share a lane then', () => {
  const anyClass = fc
    .tuple(fc.integer({ min: 10, max: 19 }), fc.integer({ min: 1, max: 3 }))
    .map(([hour, length]) => ({ start: `${hour}:00`, end: `${hour + length}:00` }));

  fc.assert(
    fc.property(fc.array(anyClass), (classes) => {
      const placed = assignLanes(classes.sort((a, b) => a.start.localeCompare(b.start)));
      expect(placed).toHaveLength(classes.length);
      for (const a of placed) {
        const crossing = placed.filter(
          (b) => a !== b && a.item.start < b.item.end && b.item.start < a.item.end,
        );
        expect(a.lanes > 1).toBe(crossing.length > 0);
        expect(a.lane).toBeLessThan(a.lanes);
        expect(crossing.map(({ lane }) => lane)).not.toContain(a.lane);
      }
    }),
    { seed: 2027 },
  );
});
