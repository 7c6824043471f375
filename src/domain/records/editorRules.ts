import { dayNumber } from '@leeway/protocol/dates';
import * as z from 'zod/mini';
import { parseTypedNumber } from '../../utils/typedNumber';
import { MAX_SEMESTER_DAYS } from './schemas';

function typedWholeNumber(min: number, max: number): z.ZodMiniType<number, string> {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return z.pipe(
    z.pipe(
      z.string(),
      z.transform((text) => parseTypedNumber(text.replace('%', ''))),
    ),
    z.int(error).check(z.gte(min, error), z.lte(max, error)),
  );
}

export const targetRule = typedWholeNumber(1, 100);
export const leadMinutesRule = typedWholeNumber(0, 180);

export const semesterRules = z
  .object({
    name: z
      .string()
      .check(
        z.trim(),
        z.minLength(1, 'Enter the semester’s name.'),
        z.maxLength(60, 'Use at most 60 characters.'),
      ),
    startDate: z.iso.date('Choose the first day.'),
    endDate: z.iso.date('Choose the last day.'),
  })
  .check(
    z.refine(({ startDate, endDate }) => startDate < endDate, {
      path: ['endDate'],
      error: 'The end date must be after the start date.',
    }),
    z.refine(
      ({ startDate, endDate }) =>
        !startDate || dayNumber(endDate) - dayNumber(startDate) <= MAX_SEMESTER_DAYS,
      {
        path: ['endDate'],
        error: 'A semester can last at most two years.',
      },
    ),
  );

export const firstSemesterRules = z.safeExtend(semesterRules, {
  defaultTargetPct: targetRule,
  scale: z.enum(['10', '4']),
});
