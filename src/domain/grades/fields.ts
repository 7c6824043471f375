import * as z from 'zod/mini';
import { parseTypedNumber } from '../../utils/typedNumber';

/** A text field that holds a number. Text that is no number gets the same message. */
export function numberField(
  accepts: (value: number) => boolean,
  message: string,
): z.ZodMiniType<number, string> {
  return z.pipe(
    z.pipe(z.string(), z.transform(parseTypedNumber)),
    z.number(message).check(z.refine(accepts, message)),
  );
}

export function creditsField(limit: number): z.ZodMiniType<number, string> {
  return numberField(
    (credits) => credits > 0 && credits <= limit,
    `Credits must be a number above 0, up to ${limit}.`,
  );
}

/** The credits of whole semesters, up to a degree counted in the largest units in use. */
export function totalCreditsField(): z.ZodMiniType<number, string> {
  return creditsField(2000);
}

export function averageField(top: number): z.ZodMiniType<number, string> {
  return numberField((value) => value >= 0 && value <= top, `Enter a number from 0 to ${top}.`);
}
