import * as z from 'zod/mini';
import type { GradeLetter, ScaleId } from '../../types/records';
import { parseTypedNumber } from '../../utils/typedNumber';
import type { FigureFormat } from './average';
import { PRESET_IDS } from './presets';
import { letterKey, type Scale } from './scales';

const MAX_LETTER_LENGTH = 20;
const MAX_POINTS = 100;

/** Enough for a grade at every tenth from 0 to 10, and a few outside the GPA. */
export const MAX_LETTERS = 120;

/** A line of the student's own table as it is typed. Empty points put it outside the GPA. */
export interface LetterDraft {
  letter: string;
  points: string;
  earnsCredit: boolean;
}

/** The settings that a change of scale covers. */
export type Grading = Scale & FigureFormat;

export interface GradingDraft extends FigureFormat {
  scale: ScaleId;
  customLetters: LetterDraft[];
}

export function letterDraftOf({ letter, points, earnsCredit }: GradeLetter): LetterDraft {
  return { letter, points: points === null ? '' : String(points), earnsCredit };
}

function letterSchema(): z.ZodMiniType<GradeLetter, LetterDraft> {
  const range = `Enter 0 to ${MAX_POINTS}.`;
  return z.object({
    letter: z
      .string()
      .check(
        z.trim(),
        z.minLength(1, 'Enter a grade.'),
        z.maxLength(MAX_LETTER_LENGTH, `Use at most ${MAX_LETTER_LENGTH} characters.`),
      ),
    points: z.pipe(
      z.pipe(
        z.string(),
        z.transform((text) => (text.trim() === '' ? null : parseTypedNumber(text))),
      ),
      z.nullable(z.number(range).check(z.gte(0, range), z.lte(MAX_POINTS, range))),
    ),
    earnsCredit: z.boolean(),
  });
}

function customLettersSchema(): z.ZodMiniType<GradeLetter[], LetterDraft[]> {
  return z.array(letterSchema()).check(
    z.refine(
      (letters) => letters.some(({ points }) => points !== null && points > 0),
      'Give at least one grade points above 0.',
    ),
    z.superRefine((letters, context) => {
      const keys = letters.map(({ letter }) => letterKey(letter));
      keys.forEach((key, index) => {
        if (keys.indexOf(key) === index) return;
        context.addIssue({
          code: 'custom',
          path: [index, 'letter'],
          message: 'Already in the scale.',
        });
      });
    }),
  );
}

/** Choosing a preset keeps the student's `saved` table, in case they go back to it. */
export function gradingSchema(saved: Scale): z.ZodMiniType<Grading, GradingDraft> {
  const format = { decimals: z.int(), rounding: z.enum(['half-up', 'truncate']) };
  const savedLetters = z.pipe(
    z.custom<LetterDraft[]>(),
    z.transform(() => saved.customLetters),
  );
  return z.discriminatedUnion('scale', [
    z.object({ ...format, scale: z.literal('custom'), customLetters: customLettersSchema() }),
    z.object({ ...format, scale: z.enum(PRESET_IDS), customLetters: savedLetters }),
  ]);
}
