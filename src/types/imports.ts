import type { DateRange, LocalDate, Weekday } from '@leeway/protocol/dates';
import type { PortalSession, PortalSlot } from '@leeway/protocol/portal';
import type { RecordSource, Semester } from './records';
import type { Timetable } from './timetable';

export interface ImportOrigin {
  source: Exclude<RecordSource, 'manual'>;
  sourceId: string;
}

export interface ImportedSubject {
  portalRef: string;
  name: string;
  code: string | null;
  /** False leaves it unticked until the student says otherwise, as for an exam. */
  suggested?: boolean;
  /** Starting values for a new subject. A later import leaves the student's alone. */
  color?: string;
  credits?: number | null;
  /** The attendance registers that were read. Marks from any other are kept as they are. */
  registers?: readonly string[];
}

export interface ImportedSlot extends PortalSlot {
  /** Slots of one subject that are ticked together, such as "Group 10" or "Exams". */
  group?: string;
  /** False leaves it unticked until the student says otherwise. */
  suggested?: boolean;
}

export interface ImportedHoliday extends DateRange {
  portalRef: string;
  label: string;
  followsWeekday: Weekday | null;
  /** Whether it is ticked until the student says otherwise. */
  suggested: boolean;
}

/** What a portal or a calendar holds. Each `portalRef` is unique within its list. */
export interface ImportedTimetable extends ImportOrigin {
  subjects: readonly ImportedSubject[];
  slots: readonly ImportedSlot[];
  sessions: readonly PortalSession[];
  holidays: readonly ImportedHoliday[];
}

export interface SubjectChoice {
  portalRef: string;
  included: boolean;
  /** The name of its own subject. Unused while it is part of another. */
  name: string;
  /** Where its classes go: its own subject, another imported one, or one of the student's. */
  subjectId: string;
}

/** What the student decides in the preview. */
export interface ImportChoices {
  subjects: SubjectChoice[];
  /** Slots of ticked subjects that the student does not take, such as another group's lab. */
  leftOutSlotRefs: string[];
  holidayRefs: string[];
  /** The semester's dates after the import. */
  dates: DateRange;
}

/** What the next import must know of this one, and cannot tell from the records. Plain JSON. */
export interface ImportMemory {
  semesterId: string;
  /** Name and code are the source's own, so a difference in the record is the student's edit. */
  subjects: (SubjectChoice & { code: string | null })[];
  /** The source's own units, for the same reason. */
  slots: Pick<PortalSlot, 'portalRef' | 'units'>[];
  leftOutSlotRefs: string[];
  offeredHolidayRefs: string[];
}

/** An import, and the semester that it goes into. */
export interface ImportJob {
  imported: ImportedTimetable;
  timetable: Timetable;
  /** All of the student's semesters. */
  semesters: readonly Semester[];
  /** From this source's last import. Ignored if that went into another semester. */
  memory: ImportMemory | null;
  today: LocalDate;
}
