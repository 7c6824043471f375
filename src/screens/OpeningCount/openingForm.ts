import { addDays } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';
import { openingCountRules } from '../../domain/attendance/opening';
import { patch } from '../../domain/records/changes';
import type { Change, Subject } from '../../types/records';
import { parseTypedNumber } from '../../utils/typedNumber';

/** A subject with both fields empty is left as it is. */
export const countRowRules = z.pipe(
  z.pipe(
    z.object({ attended: z.string(), held: z.string() }),
    z.transform(({ attended, held }) =>
      (attended + held).trim() === ''
        ? null
        : { attended: parseTypedNumber(attended), held: parseTypedNumber(held) },
    ),
  ),
  z.nullable(openingCountRules),
);

export const openingFormRules = z
  .object({ asOf: z.iso.date(), counts: z.array(countRowRules) })
  .check(
    z.refine(({ counts }) => counts.some((count) => count !== null), {
      path: ['counts', 0, 'attended'],
      error: 'Enter the classes that you attended.',
    }),
  );

type Typed = z.input<typeof openingFormRules>;
type Checked = z.output<typeof openingFormRules>;
export type OpeningControl = Control<Typed, unknown, Checked>;

export function emptyOpeningForm(subjects: readonly Subject[], today: LocalDate): Typed {
  return { asOf: addDays(today, -1), counts: subjects.map(() => ({ attended: '', held: '' })) };
}

export function planOpeningCounts(
  subjects: readonly Subject[],
  { asOf, counts }: Checked,
): Change[] {
  return subjects.flatMap(({ id }, index) => {
    const count = counts[index];
    return count ? patch('subject', id, { opening: { ...count, asOf } }) : [];
  });
}
