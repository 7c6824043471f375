import { addDays } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import * as z from 'zod/mini';
import type { Change, Semester } from '../../types/records';
import { patch } from '../records/changes';
import type { Standing } from './standing';

const MAX_COUNT = 9999;
const NOT_A_COUNT = `Enter a whole number from 0 to ${MAX_COUNT}.`;

export const countRule = z
  .int(NOT_A_COUNT)
  .check(z.gte(0, NOT_A_COUNT), z.lte(MAX_COUNT, NOT_A_COUNT));

export const openingCountRules = z.object({ attended: countRule, held: countRule }).check(
  z.refine(({ attended, held }) => attended <= held, {
    path: ['attended'],
    error: 'Attended cannot be more than held.',
  }),
);

function firstMarkDate({ entries }: Standing): LocalDate | undefined {
  return entries.find(({ mark }) => mark !== null)?.date;
}

/** The subject was under way before its first mark. A forgotten first class or two is not that. */
export function startedLate(standing: Standing, semester: Semester, today: LocalDate): boolean {
  const { subject, entries } = standing;
  if (subject.opening || today > semester.endDate) return false;
  if (entries.some(({ portal }) => portal !== null)) return false;

  const firstClass = entries.find(({ scheduled }) => scheduled)?.date;
  const firstMark = firstMarkDate(standing);
  if (firstMark) return firstClass !== undefined && addDays(firstClass, 7) < firstMark;
  return (firstClass ?? semester.startDate) < today;
}

/** Leaves out every class before today or, where a subject has earlier marks, before its first. */
export function planFreshStart(standings: readonly Standing[], today: LocalDate): Change[] {
  return standings.map((standing) => {
    const asOf = addDays(firstMarkDate(standing) ?? today, -1);
    return patch('subject', standing.subject.id, { opening: { attended: 0, held: 0, asOf } });
  });
}
