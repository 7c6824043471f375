import type { LocalTime } from '@leeway/protocol/dates';
import type * as z from 'zod/mini';
import type { Change } from '../../../types/records';
import type { Moment, Timetable } from '../../../types/timetable';
import type { Transcript } from '../../../types/transcript';
import type { Forecast } from '../../attendance/forecast';
import type { Proposal } from '../proposals';

/** The records that a card is planned against, with the cards before it already applied. */
export interface World {
  timetable: Timetable;
  transcript: Transcript;
  now: Moment;
  /** The absences that the questions before it ask about. */
  supposed?: readonly Change[];
  newId: () => string;
  formatTime: (time: LocalTime) => string;
}

/** A figure or a class in a card: "Maths, 90% → 81.8%, Can miss 1". */
export interface CardRow {
  label: string;
  detail?: string;
  before?: string;
  value: string;
  status?: Forecast['status'];
}

export interface Problem {
  message: string;
  /** The proposal's field that is at fault, if it is one field. */
  field?: string;
}

export interface CardChoice {
  question: string;
  options: { label: string; proposals: Proposal[] }[];
}

export interface CardContent {
  title: string;
  detail?: string;
  note?: string;
  rows?: CardRow[];
  /** What Confirm saves for this card. */
  changes?: Change[];
  /** Marks that are never saved, and that later questions of skipping take as given. */
  supposes?: Change[];
  /** Either of these holds up Confirm until the student settles it or removes the card. */
  problem?: Problem;
  choice?: CardChoice;
}

export interface PreviewCard extends CardContent {
  /** Stays the same while the student types elsewhere in the text. */
  key: string;
  proposal: Proposal;
  quote: string;
}

export function problemIn(error: z.core.$ZodError | undefined): Problem | undefined {
  const issue = error?.issues[0];
  return issue && { message: issue.message, field: issue.path[0]?.toString() };
}

export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
