import type { ClassKind } from '@leeway/protocol/classes';
import type { LocalDate, LocalTime, Weekday } from '@leeway/protocol/dates';
import type { MarkStatus } from '../../types/records';

/** All that the parser knows of the student. Subjects and semesters go by name. */
export interface ParseContext {
  /** Local time, as `YYYY-MM-DDTHH:mm`. */
  now: string;
  locale: string;
  /** The letters of the grading scale. */
  grades: readonly string[];
  semesters: readonly {
    name: string;
    startDate: LocalDate;
    endDate: LocalDate;
    isCurrent?: boolean;
  }[];
  subjects: readonly { name: string; code?: string | null; credits?: number | null }[];
}

/** A class has either a `subject` that exists or a `newSubject`, which may come with a `code`. */
export interface ClassFields {
  subject?: string;
  newSubject?: string;
  code?: string;
  start: LocalTime;
  end: LocalTime;
  room: string;
  kind: ClassKind;
}

/** Which of a subject's classes on a date is meant. */
export interface ClassReference {
  subject: string;
  date: LocalDate;
  start?: LocalTime;
  kind?: ClassKind;
  /** "Both maths classes". */
  everyClass?: boolean;
  /** The date is one of a range, so the subject may well have no class on it. */
  inRange?: boolean;
  /** The class that the student picked in the preview, or null for one that the timetable lacks. */
  classKey?: string | null;
}

export type EditorName =
  'slot' | 'mark' | 'grade' | 'subject' | 'target' | 'openingCount' | 'holiday';

export interface EditorFields extends Partial<ClassFields> {
  /** The first of `weekdays`. */
  weekday?: Weekday;
  weekdays?: Weekday[];
  date?: LocalDate;
  status?: MarkStatus;
  title?: string;
  grade?: string;
  credits?: number;
  semester?: string;
  name?: string;
  from?: LocalDate;
  until?: LocalDate;
}

export type Question =
  /** With `upcoming`, no day was named: it asks about the next class from `date` on. */
  | {
      question: 'skip';
      date: LocalDate;
      until?: LocalDate;
      subject?: string;
      upcoming?: boolean;
      start?: LocalTime;
      kind?: ClassKind;
    }
  | { question: 'day'; date: LocalDate; subject?: string }
  | { question: 'attendance'; subject?: string }
  | { question: 'nextClass'; subject?: string; kind?: ClassKind }
  | { question: 'cgpa'; semester?: string };

export type RefusalReason = 'endBeforeStart' | 'futureDate' | 'outOfRange' | 'tooLong';

export type Proposal =
  /** The student sets `from` and `replaces` in the preview. */
  | ({ intent: 'slot'; weekday: Weekday; from?: LocalDate; replaces?: boolean } & ClassFields)
  | ({ intent: 'extraClass'; date: LocalDate } & ClassFields)
  | ({ intent: 'mark'; status: MarkStatus } & ClassReference)
  | ({ intent: 'dropClass' } & ClassReference)
  | { intent: 'markDay'; date: LocalDate; status: MarkStatus; except?: string[]; inRange?: boolean }
  | {
      intent: 'moveClass';
      subject: string;
      date: LocalDate;
      fromStart?: LocalTime;
      classKey?: string | null;
      kind?: ClassKind;
      toDate: LocalDate;
      start?: LocalTime;
      end?: LocalTime;
      room?: string;
    }
  | { intent: 'grade'; title: string; grade: string; credits: number; semester?: string }
  | { intent: 'subject'; name: string; code?: string; credits?: number }
  | { intent: 'target'; pct: number; subject?: string }
  | {
      intent: 'openingCount';
      subject: string;
      attended: number;
      held: number;
      includesToday?: boolean;
    }
  | { intent: 'holiday'; from: LocalDate; until: LocalDate; label?: string }
  | ({ intent: 'ask' } & Question)
  /** `outcomes` holds what each of the `candidates` would give. */
  | { intent: 'pick'; candidates: string[]; outcomes: Proposal[][] }
  | ({ intent: 'editor'; editor: EditorName } & EditorFields)
  | { intent: 'refuse'; reason: RefusalReason; message: string }
  | { intent: 'unknown' };

export type ProposalOf<I extends Proposal['intent']> = Extract<Proposal, { intent: I }>;

/** A proposal with the words that it was read from. */
export type QuotedProposal = Proposal & { quote: string };
