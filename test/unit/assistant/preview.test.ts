import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { parseSentence } from '../../../src/domain/assistant/parse';
import { previewOf, withKeys } from '../../../src/domain/assistant/preview/preview';
import { contextOf, worldAfter } from '../../../src/domain/assistant/preview/world';
import { DEFAULT_SETTINGS } from '../../../src/domain/records/defaults';
import { aGradeEntry, aSemester, aSlot, aSubject, putAll } from '../../support/records';
import { testServices } from '../../support/services';
import { anySentence } from './sentences';

const semester = aSemester();
const maths = aSubject({ name: 'Maths', opening: { attended: 9, held: 10, asOf: '2027-01-17' } });
const biology = aSubject({ name: 'Biology' });
const slots = [
  aSlot({ subjectId: maths.id }),
  aSlot({ subjectId: maths.id, weekday: 3 }),
  aSlot({ subjectId: biology.id, start: '08:00', end: '09:00' }),
  aSlot({ subjectId: biology.id, start: '14:00', end: '16:00', kind: 'lab' }),
];

/** Tuesday 19 January, at noon. */
const WORLD = {
  timetable: { semester, subjects: [maths, biology], slots, sessions: [], specialDays: [] },
  transcript: { semesters: [semester], entries: [aGradeEntry()], settings: DEFAULT_SETTINGS },
  now: { date: '2027-01-19', time: '12:00' },
  newId: () => randomUUID(),
  formatTime: (time) => time,
};

const preview = (text, world = WORLD, amendments = []) =>
  previewOf(withKeys(parseSentence(text, contextOf(world, 'en-GB'))), new Map(amendments), world);
const after = (text, world = WORLD) => worldAfter(world, preview(text, world).changes);

test('a mark shows the figure before and after', () => {
  expect(preview('missed maths').cards).toMatchObject([
    { rows: [{ before: '90%', value: '81.8%' }] },
  ]);
});

test('a subject that meets twice that day waits for the student to pick', () => {
  const { blocking, changes } = preview('missed bio');
  expect(blocking[0].choice.options).toHaveLength(3);
  expect(changes).toEqual([]);
  expect(after('missed bio lab').timetable.sessions).toMatchObject([{ start: '14:00' }]);
});

test('a mark for a day with no such slot makes one session, and saying it again changes that', () => {
  const { timetable } = after('attended maths yesterday', after('missed maths yesterday'));
  expect(timetable.sessions).toMatchObject([
    { slotId: null, date: '2027-01-18', status: 'attended' },
  ]);
});

test('an overlap, with the timetable or with another card, holds up every card', () => {
  for (const text of ['art mon 9-10\nart tue 10:30-11:30', 'art mon 9-10\nmaths mon 9:30-11']) {
    const { blocking, changes } = preview(text);
    expect(blocking).toMatchObject([{ problem: { message: expect.stringMatching(/overlaps/i) } }]);
    expect(changes).toEqual([]);
  }
});

test('a new subject on several lines is added once, and pasting again adds nothing', () => {
  const text = 'Art & Design mon 9-10\nart and design fri 9-10';
  expect(after(text).timetable.subjects.map(({ name }) => name)).toEqual([
    'Maths',
    'Biology',
    'Art & Design',
  ]);
  expect(preview(text, after(text)).changes).toEqual([]);
});

test.each([
  ['can i skip maths tomorrow', 'Safe to miss'],
  ['how is my attendance in maths', '90% in Maths'],
  ['what is next', 'Next: Biology lab'],
  ['what do i have tomorrow', '1 class'],
  ['what is my cgpa', '8.00'],
])('"%s" is answered and saves nothing', (question, answer) => {
  expect(preview(question)).toMatchObject({
    cards: [{ title: expect.stringContaining(answer) }],
    changes: [],
  });
});

test('two days off are judged together', () => {
  const { cards, changes } = preview('can i skip maths on 27 jan and 20 jan');
  expect(cards.map(({ rows }) => rows[0].value)).toEqual(['81.8%', '76.9%']);
  expect(changes).toEqual([]);
});

test.each(['holiday today', 'drop maths today'])(
  '"%s" clears the mark of the class that it takes',
  (text) => {
    expect(after(text, after('missed maths')).timetable.sessions).toEqual([]);
  },
);

describe('after a week of marking', () => {
  const underWay = after('attended bio lab on 12 jan');

  test('a new slot has no past', () => {
    expect(preview('Library mon 9-10').cards[0].detail).toBe('Mondays · 09:00–10:00');
    expect(preview('mon 9-10 Library', underWay).cards[0].detail).toBe(
      'Mondays from 20 Jan · 09:00–10:00',
    );
    expect(preview('maths tue 10-11', underWay).changes).toEqual([]);
  });

  test('it can replace the slot that it overlaps', () => {
    const [{ key, choice }] = preview('bio wed 10-11', underWay).blocking;
    const { changes } = preview('bio wed 10-11', underWay, [[key, choice.options[0].proposals]]);
    expect(
      worldAfter(underWay, changes).timetable.slots.filter(({ weekday }) => weekday === 3),
    ).toMatchObject([
      { subjectId: maths.id, until: '2027-01-19' },
      { subjectId: biology.id, from: '2027-01-20' },
    ]);
  });
});

test('whatever it offers to confirm, the write path accepts', async () => {
  const { ledger } = testServices();
  await ledger.commit(putAll({ semester: [semester], subject: [maths, biology], slot: slots }));
  let saved = 0;
  await fc.assert(
    fc.asyncProperty(anySentence, async (text) => {
      const { changes } = preview(text);
      if (changes.length === 0) return;
      await ledger.commit(await ledger.commit(changes));
      saved++;
    }),
    { seed: 1, numRuns: 5000 },
  );
  expect(saved).toBeGreaterThan(20);
});
