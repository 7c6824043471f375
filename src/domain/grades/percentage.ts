import * as z from 'zod/mini';
import type { Settings } from '../../types/records';
import { NO_FIGURE } from './average';
import { decimalOf, ONE, plus, quotientText, times } from './decimal';
import { numberField } from './fields';

type Formula = NonNullable<Settings['percentage']>;

export function formulaSchema(): z.ZodMiniType<Formula, Record<keyof Formula, string>> {
  return z.object({
    multiplier: numberField(
      (value) => value > 0 && value <= 100,
      'Enter a number above 0, up to 100.',
    ),
    offset: z.pipe(
      z.string().check(z.overwrite((text) => text.trim() || '0')),
      numberField((value) => Math.abs(value) <= 100, 'Enter a number from -100 to 100.'),
    ),
  });
}

/** Universities convert the CGPA as the transcript prints it, so this starts from the text. */
export function percentageOf(cgpa: string, formula: Formula | null): string | null {
  if (formula === null || cgpa === NO_FIGURE) return null;
  const scaled = times(decimalOf(Number(cgpa)), decimalOf(formula.multiplier));
  const exact = plus(scaled, decimalOf(formula.offset));
  return `${Number(quotientText(exact, ONE, { decimals: 2, rounding: 'half-up' }))}%`;
}
