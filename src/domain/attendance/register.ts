import type { LocalDate } from '@leeway/protocol/dates';
import type { Session, Subject } from '../../types/records';
import type { Moment, Timetable } from '../../types/timetable';
import { compareText, groupBy, indexById } from '../../utils/collections';
import { classesBetween } from '../schedule/classes';
import type { ScheduledClass } from '../schedule/classes';
import { hasStarted } from '../schedule/highlight';
import { isWithin } from '../schedule/ranges';
import { matchDay } from './matching';
import type { Match } from './matching';

export type ClassDetails = Pick<Session, 'subjectId' | 'date' | 'start' | 'end' | 'kind' | 'units'>;

/** One class with its marks. Once it is marked, its details are those that the mark recorded. */
export interface RegisterEntry extends ClassDetails, Omit<Match, 'basis'> {
  /** Unique in the register. A scheduled class keeps its key when it is marked. */
  key: string;
  /** The one that counts: the portal's, unless the student chose their own. */
  mark: Session | null;
  /** The subject's opening count covers this class, so it is neither added nor unmarked. */
  inOpeningCount: boolean;
}

function entryOf(
  { basis, scheduled, portal, own, repeats }: Match,
  subject: Subject,
): RegisterEntry {
  const recorded = portal ?? own ?? basis;
  const { start, end } = recorded.start === null ? basis : recorded;
  return {
    key: 'key' in basis ? basis.key : basis.id,
    subjectId: subject.id,
    date: basis.date,
    start,
    end,
    kind: recorded.kind,
    units: recorded.units,
    scheduled,
    portal,
    own,
    repeats,
    mark: own?.overridesPortal ? own : (portal ?? own),
    inOpeningCount: subject.opening !== null && basis.date <= subject.opening.asOf,
  };
}

function earliestFirst(a: RegisterEntry, b: RegisterEntry): number {
  return (
    compareText(a.date, b.date) ||
    compareText((a.scheduled ?? a).start ?? '', (b.scheduled ?? b).start ?? '') ||
    compareText(a.key, b.key)
  );
}

function buildRegister(
  subjects: readonly Subject[],
  classes: readonly ScheduledClass[],
  marks: readonly Session[],
): RegisterEntry[] {
  const subjectDay = ({ subjectId, date }: ClassDetails): string => `${subjectId}/${date}`;
  const classesOf = groupBy(classes, subjectDay);
  const marksOf = groupBy(marks, subjectDay);
  const subjectsById = indexById(subjects);

  return [...new Set([...classesOf.keys(), ...marksOf.keys()])]
    .flatMap((day) => matchDay(classesOf.get(day) ?? [], marksOf.get(day) ?? []))
    .flatMap((match) => {
      const subject = subjectsById.get(match.basis.subjectId);
      return subject ? entryOf(match, subject) : [];
    })
    .sort(earliestFirst);
}

/** Every class between two dates, scheduled or only marked, in time order. */
export function registerBetween(
  timetable: Timetable,
  from: LocalDate,
  until: LocalDate,
): RegisterEntry[] {
  const range = { from, until };
  const marks = timetable.sessions.filter(({ date }) => isWithin(date, range));
  return buildRegister(timetable.subjects, classesBetween(timetable, from, until), marks);
}

/** The whole semester. A mark stays in it even if the semester's dates have since left it out. */
export function wholeRegister(timetable: Timetable): RegisterEntry[] {
  const { startDate, endDate } = timetable.semester;
  const classes = classesBetween(timetable, startDate, endDate);
  return buildRegister(timetable.subjects, classes, timetable.sessions);
}

/** Nothing counts for this class yet, whether it is past or still to come. */
export function isOpen({ mark, inOpeningCount }: RegisterEntry): boolean {
  return mark === null && !inOpeningCount;
}

export function isUnmarked(entry: RegisterEntry, now: Moment): boolean {
  return isOpen(entry) && entry.scheduled !== null && hasStarted(entry.scheduled, now);
}

export function isUpcoming(entry: RegisterEntry, now: Moment): boolean {
  return isOpen(entry) && !isUnmarked(entry, now);
}

/** The portal credits some of the class but not all, as for Late. */
export function isPartCredit({ share }: Session): boolean {
  return share !== null && share.earned > 0 && share.earned < share.of;
}

export type DisputedEntry = RegisterEntry & { portal: Session; own: Session };

/** The portal and the student marked this class differently. */
export function isDisputed(entry: RegisterEntry): entry is DisputedEntry {
  const { portal, own } = entry;
  return portal !== null && own !== null && (own.status !== portal.status || isPartCredit(portal));
}
