import * as z from 'zod/mini';
import type { GradeEntry, RetakeRule, Subject } from '../../types/records';
import type { Transcript } from '../../types/transcript';
import { rowsBySemester, ungradedSubjects } from './courses';
import { buildGradeEntry, newRowDraft, nextGradeOrder, rowDraftOf, rowSchema } from './rows';
import type { CheckedRow, RowDraft } from './rows';
import type { Scale } from './scales';

/** One of several courses that are graded together. `entryId` is the id of the row that it makes. */
export type SheetLine = RowDraft & { entryId: string };
export type CheckedLine = CheckedRow & { entryId: string };

export interface Sheet {
  lines: SheetLine[];
}

/** A course with no grade yet is null: it is left for later, whatever else it lacks. */
export interface CheckedSheet {
  lines: (CheckedLine | null)[];
}

/** A trial saves nothing, so it does not ask for the rule of a student who has given none. */
const TRIAL_RETAKE_RULE: RetakeRule = { counts: 'latest', changesOldSgpa: false };

function lineSchema(scale: Scale): z.ZodMiniType<CheckedLine | null, SheetLine> {
  return z.pipe(
    z.transform((line: SheetLine) => (line.grade === '' ? null : line)),
    z.nullable(z.intersection(rowSchema(scale), z.object({ entryId: z.string() }))),
  );
}

export function sheetSchema(scale: Scale): z.ZodMiniType<CheckedSheet, Sheet> {
  return z.object({ lines: z.array(lineSchema(scale)) });
}

export function subjectLine(
  { name, credits }: Pick<Subject, 'name' | 'credits'>,
  entryId: string,
): SheetLine {
  return { ...newRowDraft({ title: name, credits }), entryId };
}

/** The rows that a sheet adds to a semester, after the `existing` ones. */
export function sheetEntries(
  { lines }: CheckedSheet,
  semesterId: string,
  existing: readonly GradeEntry[],
): GradeEntry[] {
  const first = nextGradeOrder(existing);
  return lines.flatMap((line, index) =>
    line ? buildGradeEntry(line, { id: line.entryId, semesterId, order: first + index }) : [],
  );
}

/** A semester's saved rows, then its subjects that have none. */
export function trialSheet(
  transcript: Transcript,
  semesterId: string,
  subjects: readonly Subject[],
): Sheet {
  const entries =
    rowsBySemester(transcript).find(({ semester }) => semester.id === semesterId)?.entries ?? [];
  return {
    lines: [
      ...entries.map((entry) => ({ ...rowDraftOf(entry, transcript.settings), entryId: entry.id })),
      ...ungradedSubjects(subjects, entries).map((subject) => subjectLine(subject, subject.id)),
    ],
  };
}

/** The transcript with a semester's grades swapped for the sheet's finished lines. */
export function withTrial(transcript: Transcript, semesterId: string, sheet: Sheet): Transcript {
  const { semesters, entries, settings } = transcript;
  const schema = lineSchema(settings);
  const lines = sheet.lines.map((line) => schema.safeParse(line).data ?? null);
  const others = entries.filter((entry) => entry.semesterId !== semesterId);
  return {
    settings: { ...settings, retakeRule: settings.retakeRule ?? TRIAL_RETAKE_RULE },
    semesters: semesters.map((semester) =>
      semester.id === semesterId ? { ...semester, summary: null } : semester,
    ),
    entries: [...others, ...sheetEntries({ lines }, semesterId, others)],
  };
}
