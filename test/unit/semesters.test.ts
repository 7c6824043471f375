import fc from 'fast-check';
import { semesterRules, targetRule } from '../../src/domain/records/editorRules';
import { currentSemester } from '../../src/domain/records/semesters';
import { suggestSemester } from '../../src/domain/records/suggestSemester';
import { aSemester } from '../support/records';

it('reads one semester as current, whatever the flags and their order', () => {
  const anySemester = fc
    .record({ id: fc.uuid(), isCurrent: fc.boolean(), order: fc.nat(2) })
    .map((fields) => aSemester(fields));
  const property = fc.property(
    fc.uniqueArray(anySemester, { minLength: 1, selector: ({ id }) => id }),
    (semesters) => {
      const current = currentSemester(semesters);
      expect(currentSemester([...semesters].reverse())).toBe(current);
      expect(current.isCurrent).toBe(semesters.some(({ isCurrent }) => isCurrent));
    },
  );
  fc.assert(property, { seed: 7 });
});

it.each([
  ['Sem 1', 1, 'Sem 2', '2027-07-12'],
  ['S5', -1, 'S4', '2026-07-13'],
  ['Sem 1', -1, '', '2026-07-13'],
  ['Spring 2027', 1, '', '2027-07-12'],
])('suggests the neighbour of %s in direction %d', (from, step, name, startDate) => {
  expect(suggestSemester(aSemester({ name: from }), step)).toMatchObject({ name, startDate });
});

it.each([
  [{ name: '  ' }, 'Enter the semester’s name.'],
  [{ startDate: '' }, 'Choose the first day.'],
  [{ endDate: '2027-01-10' }, 'The end date must be after the start date.'],
  [{ endDate: '2072-04-25' }, 'A semester can last at most two years.'],
])('refuses a semester with %j', (fields, message) => {
  expect(semesterRules.safeParse(aSemester(fields)).error.issues).toMatchObject([{ message }]);
});

it.each([
  [' 80 % ', 80],
  ['1', 1],
  ['100', 100],
  ['0', undefined],
  ['101', undefined],
  ['7.5', undefined],
  ['', undefined],
])('reads the target %j as %s', (typed, target) => {
  expect(targetRule.safeParse(typed).data).toBe(target);
});
