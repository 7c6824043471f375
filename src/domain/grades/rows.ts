import * as z from 'zod/mini';
import type { GradeEntry, GradeLetter } from '../../types/records';
import { creditsField } from './fields';
import { findLetter, gradeChoices, outcomeOf, type Scale } from './scales';

const MAX_TITLE_LENGTH = 120;
const MAX_ROW_CREDITS = 120;

/** A row as it is typed. */
export interface GradeDraft {
  title: string;
  credits: string;
  grade: string;
}

export interface CheckedGrade {
  title: string;
  credits: number;
  grade: GradeLetter;
}

/** The rules for a row that the student types, in an editor or to the assistant. */
export function gradeRowSchema(scale: Scale): z.ZodMiniType<CheckedGrade, GradeDraft> {
  const choices = gradeChoices(scale);
  return z.object({
    title: z
      .string()
      .check(
        z.trim(),
        z.minLength(1, 'Enter the name of the course'),
        z.maxLength(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters`),
      ),
    credits: creditsField(MAX_ROW_CREDITS),
    grade: z.pipe(
      z.pipe(
        z.string(),
        z.transform((text) => findLetter(choices, text)),
      ),
      z.custom<GradeLetter>((grade) => grade !== undefined, 'Choose a grade'),
    ),
  });
}

type Placement = Pick<GradeEntry, 'id' | 'semesterId' | 'order'>;

export function buildGradeEntry(
  row: CheckedGrade & { leftOut?: boolean; retakeOf?: string | null },
  { id, semesterId, order }: Placement,
): GradeEntry {
  const { title, credits, grade, leftOut, retakeOf = null } = row;
  return { id, semesterId, order, title, credits, retakeOf, ...outcomeOf(grade, leftOut) };
}

/** The `order` that puts a new row after all of these. */
export function nextGradeOrder(entries: readonly GradeEntry[]): number {
  return entries.reduce((next, { order }) => Math.max(next, order + 1), 0);
}
