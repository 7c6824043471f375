import type { ClassKind } from '@leeway/protocol/classes';
import type { LocalDate, LocalTime, Weekday } from '@leeway/protocol/dates';

export type RecordSource = 'manual' | 'portal' | 'calendar';

/** Where a record came from. An import touches only the records with its own `sourceId`. */
export interface Provenance {
  source: RecordSource;
  /** Which portal or calendar. */
  sourceId: string | null;
  /** What that portal or calendar calls this record, the same in every import. */
  portalRef: string | null;
}

export type ExcusedPolicy = 'attended' | 'missed' | 'ignored';

export interface Semester {
  id: string;
  name: string;
  startDate: LocalDate;
  endDate: LocalDate;
  order: number;
  /** Sync can leave none or several flagged: `currentSemester` settles it. */
  isCurrent: boolean;
  /** Null until the student is asked; excused classes are then ignored. */
  excusedPolicy: ExcusedPolicy | null;
  /** Stands in for the semester's grade rows, until they make up its credits. */
  summary: { sgpa: number; credits: number } | null;
}

/** The count up to and including `asOf`. "Start counting from today" is 0 of 0 as of yesterday. */
export interface OpeningCount {
  attended: number;
  held: number;
  asOf: LocalDate;
}

export interface Subject extends Provenance {
  id: string;
  semesterId: string;
  name: string;
  code: string | null;
  color: string;
  credits: number | null;
  targetPct: number | null;
  opening: OpeningCount | null;
}

export interface Slot extends Provenance {
  id: string;
  subjectId: string;
  weekday: Weekday;
  start: LocalTime;
  end: LocalTime;
  room: string;
  kind: ClassKind;
  /** Null follows the semester's dates. A one-off class has `from` equal to `until`. */
  from: LocalDate | null;
  until: LocalDate | null;
  everyWeeks: number;
  skipDates: LocalDate[];
  /** Those of `skipDates` that the last import gave. The rest are the student's, and are kept. */
  importedSkipDates: LocalDate[];
  units: number;
}

export type MarkStatus = 'attended' | 'missed' | 'cancelled' | 'excused';

/** A mark. It has its own times, kind and units, so it stays true when its slot changes or goes. */
export interface Session extends Provenance {
  id: string;
  subjectId: string;
  slotId: string | null;
  date: LocalDate;
  start: LocalTime | null;
  end: LocalTime | null;
  kind: ClassKind;
  units: number;
  status: MarkStatus;
  note: string | null;
  /** The portal's own word for the mark, such as "Late". */
  portalWord: string | null;
  /** The part of the class that the portal credits, in whole numbers: Late is 1 of 2. */
  share: { earned: number; of: number } | null;
  /** On the student's own mark: it counts in place of the portal's mark for the same class. */
  overridesPortal: boolean;
}

/** A holiday or break or, with `followsWeekday`, days that run another weekday's timetable. */
export interface SpecialDay extends Provenance {
  id: string;
  semesterId: string;
  from: LocalDate;
  until: LocalDate;
  label: string;
  followsWeekday: Weekday | null;
}

export interface GradeEntry {
  id: string;
  semesterId: string;
  order: number;
  title: string;
  credits: number;
  grade: string;
  points: number;
  countsInGpa: boolean;
  earnsCredit: boolean;
  /** The earlier attempt at this course. */
  retakeOf: string | null;
}

export interface GradeLetter {
  letter: string;
  /** Null for a grade outside the GPA, such as a pass or a withdrawal. */
  points: number | null;
  earnsCredit: boolean;
}

export type ScaleId = '10' | '4' | '10-sab' | '4-plus-minus' | '4.33' | '5' | '7' | 'custom';
export type Rounding = 'half-up' | 'truncate';

export interface RetakeRule {
  counts: 'latest' | 'best' | 'all';
  changesOldSgpa: boolean;
}

/** The settings that figures depend on. They are synced and exported, as one record. */
export interface Settings {
  id: string;
  defaultTargetPct: number;
  scale: ScaleId;
  /** The student's own table, used when `scale` is "custom". */
  customLetters: GradeLetter[];
  decimals: number;
  rounding: Rounding;
  /** Null until the student links a first retake. */
  retakeRule: RetakeRule | null;
  /** The percentage is CGPA × multiplier + offset. */
  percentage: { multiplier: number; offset: number } | null;
}

export interface RecordFields {
  settings: Settings;
  semester: Semester;
  subject: Subject;
  slot: Slot;
  session: Session;
  specialDay: SpecialDay;
  gradeEntry: GradeEntry;
}

export type Entity = keyof RecordFields;

/** What the write path adds to every record. */
export interface Stamp {
  /** UTC, with milliseconds. */
  updatedAt: string;
  deleted: boolean;
  /** On a cascade's tombstone: the parent that it went with, and that parent's stamp then. */
  deletedWith: { id: string; at: string } | null;
  /** Fields written by a newer version of the app, kept through edits. */
  unknownFields: Record<string, unknown> | null;
}

export type Stored<E extends Entity> = RecordFields[E] & Stamp;

/** A stored record that says which entity it is. */
export type TaggedRecord<E extends Entity = Entity> = {
  [K in E]: { entity: K; record: Stored<K> };
}[E];

export type RecordSet = { [E in Entity]: Stored<E>[] };

/** One step of a write. Pure planners return these; the write path applies them, all or none. */
export type Change<E extends Entity = Entity> = {
  [K in E]:
    | { action: 'put'; entity: K; id: string; fields: RecordFields[K] }
    | { action: 'patch'; entity: K; id: string; fields: Partial<RecordFields[K]> }
    | { action: 'remove'; entity: K; id: string };
}[E];
