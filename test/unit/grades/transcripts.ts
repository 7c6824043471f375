import { gradingSchema } from '../../../src/domain/grades/grading';
import { buildGradeEntry, gradeRowSchema } from '../../../src/domain/grades/rows';
import { DEFAULT_SETTINGS } from '../../../src/domain/records/defaults';
import type { Semester, Settings } from '../../../src/types/records';
import type { Transcript } from '../../../src/types/transcript';
import { aSemester } from '../../support/records';

export const SEEDED = { seed: 7, numRuns: 200 };

/** A student's own scale from "A=4 B=3 W=", through the editor's rules. */
export function ownScale(table: string) {
  const customLetters = table.split(' ').map((pair) => {
    const [letter, points] = pair.split('=');
    return { letter, points, earnsCredit: Number(points) > 0 };
  });
  return gradingSchema(DEFAULT_SETTINGS).parse({
    ...DEFAULT_SETTINGS,
    scale: 'custom',
    customLetters,
  });
}

type Term = string | { rows?: string; summary: Semester['summary'] };

/**
 * A transcript from one text per semester, such as "4 F, 3 A". The rows' ids are a, b, c and so on,
 * and "4 B+ a" is a retake of row a.
 */
export function transcriptOf(terms: Term[], overrides: Partial<Settings> = {}): Transcript {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  const semesters = terms.map((term, index) =>
    aSemester({ id: `sem${index + 1}`, summary: typeof term === 'string' ? null : term.summary }),
  );
  const schema = gradeRowSchema(settings);
  const entries = terms
    .flatMap((term, index) =>
      (typeof term === 'string' ? term : (term.rows ?? ''))
        .split(', ')
        .filter(Boolean)
        .map((row) => ({ row, semesterId: `sem${index + 1}` })),
    )
    .map(({ row, semesterId }, order) => {
      const [credits, grade, retakeOf] = row.split(' ');
      const id = String.fromCharCode(97 + order);
      const checked = schema.parse({ title: `Course ${retakeOf ?? id}`, credits, grade });
      return buildGradeEntry({ ...checked, retakeOf }, { id, semesterId, order });
    });
  return { semesters, entries, settings };
}
