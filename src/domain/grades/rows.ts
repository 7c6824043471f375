import * as z from 'zod/mini';
import type { GradeEntry, GradeLetter } from '../../types/records';
import { creditsField } from './fields';
import { findLetter, gradeChoices, isLeftOut, outcomeOf, type Scale } from './scales';

const MAX_TITLE_LENGTH = 120;
export const MAX_ROW_CREDITS = 120;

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
        z.minLength(1, 'Enter the name of the course.'),
        z.maxLength(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
      ),
    credits: creditsField(MAX_ROW_CREDITS),
    grade: z.pipe(
      z.pipe(
        z.string(),
        z.transform((text) => findLetter(choices, text)),
      ),
      z.custom<GradeLetter>((grade: unknown) => grade !== undefined, 'Choose a grade.'),
    ),
  });
}

/** What a row can say besides its course and grade. */
export interface RowOptions {
  leftOut: boolean;
  retakeOf: string | null;
}

export type RowDraft = GradeDraft & RowOptions;
export type CheckedRow = CheckedGrade & RowOptions;

export function rowSchema(scale: Scale): z.ZodMiniType<CheckedRow, RowDraft> {
  const options = z.object({ leftOut: z.boolean(), retakeOf: z.nullable(z.string()) });
  return z.intersection(gradeRowSchema(scale), options);
}

export function newRowDraft(
  known: { title?: string; credits?: number | null; grade?: string } = {},
): RowDraft {
  const { title = '', credits, grade = '' } = known;
  return { title, credits: String(credits ?? ''), grade, leftOut: false, retakeOf: null };
}

export function rowDraftOf(entry: GradeEntry, scale: Scale): RowDraft {
  return { ...newRowDraft(entry), leftOut: isLeftOut(entry, scale), retakeOf: entry.retakeOf };
}

type Placement = Pick<GradeEntry, 'id' | 'semesterId' | 'order'>;

export function buildGradeEntry(
  row: CheckedGrade & Partial<RowOptions>,
  { id, semesterId, order }: Placement,
): GradeEntry {
  const { title, credits, grade, leftOut, retakeOf = null } = row;
  return { id, semesterId, order, title, credits, retakeOf, ...outcomeOf(grade, leftOut) };
}

/** The `order` that puts a new row after all of these. */
export function nextGradeOrder(entries: readonly GradeEntry[]): number {
  return entries.reduce((next, { order }) => Math.max(next, order + 1), 0);
}
