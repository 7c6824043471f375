import type { LocalDate } from '@leeway/protocol/dates';
import * as z from 'zod/mini';
import type { Change, MarkStatus, Semester } from '../../types/records';
import type { Moment, Timetable } from '../../types/timetable';
import { StudentError } from '../../utils/errors';
import { patch, put, remove } from '../records/changes';
import { MANUAL } from '../records/defaults';
import { derivedId, slotSessionId } from '../records/ids';
import { isWithin, semesterRange } from '../schedule/ranges';
import { atSameTime } from './matching';
import { isUnmarked, registerBetween } from './register';
import type { ClassDetails, RegisterEntry } from './register';

export interface Mark {
  status: MarkStatus;
  /** If left out, a note that is already there stays. */
  note?: string | null;
  overridesPortal?: boolean;
}

export type MarkWithoutSlot = Mark &
  Pick<ClassDetails, 'subjectId' | 'date'> &
  Partial<ClassDetails>;

const FUTURE_DATE = 'Future dates cannot be marked.';
const MAX_NOTE_LENGTH = 200;

export const noteRule = z.pipe(
  z
    .string()
    .check(z.trim(), z.maxLength(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`)),
  z.transform((note) => note || null),
);

/** Why no class can be marked on this date, if there is a reason. */
export function markDateProblem(
  semester: Semester,
  date: LocalDate,
  today: LocalDate,
): string | null {
  if (date > today) return FUTURE_DATE;
  return isWithin(date, semesterRange(semester)) ? null : `That date is outside ${semester.name}.`;
}

export function putOwnMark(
  identity: { id: string; slotId: string | null },
  { subjectId, date, status, ...details }: MarkWithoutSlot,
): Change {
  const { start = null, end = null, kind = 'lecture', units = 1, note = null } = details;
  return put('session', {
    ...identity,
    ...MANUAL,
    subjectId,
    date,
    start,
    end,
    kind,
    units,
    status,
    note,
    portalWord: null,
    share: null,
    overridesPortal: details.overridesPortal ?? false,
  });
}

/** Marks a class, or changes the student's mark for it. A portal's mark is never touched. */
export function planMark(entry: RegisterEntry, mark: Mark, today: LocalDate): Change[] {
  if (entry.date > today) throw new StudentError(FUTURE_DATE);
  const { own, scheduled } = entry;
  if (own) {
    const { status, note = own.note, overridesPortal = own.overridesPortal } = mark;
    return [patch('session', own.id, { status, note, overridesPortal })];
  }
  const identity = scheduled
    ? { id: slotSessionId(scheduled.slotId, entry.date), slotId: scheduled.slotId }
    : { id: derivedId('session', entry.key), slotId: null };
  return [putOwnMark(identity, { ...entry, ...mark })];
}

export function planClear({ own, repeats }: RegisterEntry): Change[] {
  return own ? [own, ...repeats].map(({ id }) => remove('session', id)) : [];
}

/** Marks those classes of a day that have started and have no mark. */
export function planMarkDay(
  timetable: Timetable,
  date: LocalDate,
  mark: Mark,
  now: Moment,
): Change[] {
  return registerBetween(timetable, date, date)
    .filter((entry) => isUnmarked(entry, now))
    .flatMap((entry) => planMark(entry, mark, now.date));
}

/** Marks a class that the timetable lacks. Doing so again changes that mark and adds none. */
export function planMarkWithoutSlot(
  timetable: Timetable,
  mark: MarkWithoutSlot,
  today: LocalDate,
): Change[] {
  const { subjectId, date, start = null, end = null } = mark;
  const problem = markDateProblem(timetable.semester, date, today);
  if (problem) throw new StudentError(problem);

  const earlier = registerBetween(timetable, date, date).find(
    (entry) =>
      entry.subjectId === subjectId &&
      (start === null ? entry.scheduled === null : atSameTime(entry, { start, end })),
  );
  if (earlier) return planMark(earlier, mark, today);
  return [
    putOwnMark({ id: derivedId('session', subjectId, date, start ?? ''), slotId: null }, mark),
  ];
}

/** Settles which mark counts for a class that both the portal and the student marked. */
export function planWhoseMarkCounts({ own }: RegisterEntry, whose: 'own' | 'portal'): Change[] {
  return own ? [patch('session', own.id, { overridesPortal: whose === 'own' })] : [];
}
