import { addDays, dayNumber } from '@leeway/protocol/dates';
import type { Semester } from '../../types/records';

export type SemesterDetails = Pick<Semester, 'name' | 'startDate' | 'endDate'>;

const HALF_YEAR_DAYS = 26 * 7;

/** A starting point for the semester after (1) or before (-1) this one: "Sem 2" after "Sem 1". */
export function suggestSemester(
  { name, startDate, endDate }: SemesterDetails,
  step: 1 | -1,
): SemesterDetails {
  const halfYears = Math.ceil((dayNumber(endDate) - dayNumber(startDate) + 1) / HALF_YEAR_DAYS);
  const shift = step * halfYears * HALF_YEAR_DAYS;
  // Only a small number counts semesters: "Fall 26" is not followed by "Fall 27".
  const [, stem = '', ordinal] = /^(\D*)(1?\d)$/.exec(name) ?? [];
  const next = Number(ordinal) + step;
  return {
    name: next > 0 ? `${stem}${next}` : '',
    startDate: addDays(startDate, shift),
    endDate: addDays(endDate, shift),
  };
}
