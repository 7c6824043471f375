import * as z from 'zod/mini';
import type { Semester } from '../../types/records';
import type { Sums } from './average';
import { numberOf } from './decimal';
import { averageField, totalCreditsField } from './fields';
import { type Scale, topPoints } from './scales';

export type Summary = NonNullable<Semester['summary']>;
export type SummaryDraft = Record<keyof Summary, string>;

export function summarySchema(scale: Scale): z.ZodMiniType<Summary, SummaryDraft> {
  return z.object({ sgpa: averageField(topPoints(scale)), credits: totalCreditsField() });
}

/**
 * A summary stands for its semester until the rows make up its credits, so that typing in one old
 * course, to link a retake say, does not throw the rest of the semester out of the CGPA.
 */
export function summaryInUse({ summary }: Semester, rows: Sums): Summary | null {
  return summary && numberOf(rows.credits) < summary.credits ? summary : null;
}
