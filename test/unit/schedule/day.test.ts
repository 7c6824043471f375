import fc from 'fast-check';
import { highlightsOf } from '../../../src/domain/schedule/highlight';
import { assignLanes } from '../../../src/domain/schedule/lanes';

const day = [
  { start: '14:00', end: '15:00' },
  { start: '15:00', end: '15:10' },
  { start: '15:10', end: '16:00' },
];

test.each([
  ['08:00', ['upcoming 360', null, null]],
  ['13:50', ['upcoming 10', null, null]],
  ['14:00', ['current 60', 'upcoming 60', null]],
  ['14:54', ['current 6', 'upcoming 6', null]],
  ['14:55', ['current 5', 'upcoming 5', 'upcoming 15']],
  ['15:00', [null, 'current 10', 'upcoming 10']],
  ['16:00', [null, null, null]],
])('at %s, with a lead of 15 minutes, the highlights are %j', (time, expected) => {
  const highlights = highlightsOf(day, time, 15);
  expect(
    day
      .map((each) => highlights.get(each))
      .map((found) => (found ? `${found.phase} ${found.minutes}` : null)),
  ).toEqual(expected);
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
