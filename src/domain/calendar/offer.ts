import type { DateRange } from '@leeway/protocol/dates';
import { buildSlots } from '@leeway/protocol/slotBuilder';
import { dequal } from 'dequal';
import type { CalendarContents, LeftOut } from '../../types/calendar';
import type { ImportedSlot, ImportedTimetable } from '../../types/imports';
import { groupBy } from '../../utils/collections';
import { offerHolidays } from './holidays';
import { subjectsOf } from './naming/subjects';
import type { NamedClass, NamedSubject } from './naming/subjects';
import { readCalendar } from './read';
import { parseShared } from './shared';
import { writeShared } from './write';

/** What the preview shows of a calendar. */
export interface CalendarOffer extends Pick<ImportedTimetable, 'subjects' | 'slots' | 'holidays'> {
  leftOut: LeftOut[];
}

const EXAMS = 'Exams and tests';
const CLASSES_IN_A_TERM = 50;

type Scope = DateRange & { zone: string };

/** A stored slot keeps only its own ref, so that says whose it is. */
function slotRef(subjectRef: string, own: string): string {
  return `${subjectRef}\n${own}`;
}

export function subjectRefIn(ref: string): string {
  return ref.slice(0, ref.indexOf('\n'));
}

/** A class that is listed once for each of its rooms is still one class to attend. */
function firstListings(classes: readonly NamedClass[]): Set<NamedClass> {
  const listings = groupBy(classes, ({ title, date, start, end }) =>
    [title, date, start, end].join(),
  );
  return new Set([...listings.values()].flatMap((same) => same.slice(0, 1)));
}

/** A personal timetable names the student's one group, and there is nothing to choose. */
function hasParallelGroups(classes: readonly NamedClass[]): boolean {
  const byKind = groupBy(
    classes.filter(({ group }) => group),
    ({ kind }) => kind,
  );
  return [...byKind.values()].some((alike) => new Set(alike.map(({ group }) => group)).size > 1);
}

/** Among courses that run for weeks, a lone event with no code is a talk or a notice. */
function isCourse({ code, classes }: NamedSubject, classesInCalendar: number): boolean {
  const isLone = classes.length === 1 && code === null && classesInCalendar >= CLASSES_IN_A_TERM;
  return !isLone && classes.some(({ isExam }) => !isExam);
}

function slotsOf({ ref, classes }: NamedSubject): ImportedSlot[] {
  const groups = groupBy(classes, ({ isExam, group }) => (isExam ? EXAMS : group));
  const isChoice = hasParallelGroups(classes);
  return [...groups].flatMap(([group, inGroup]) => {
    const first = firstListings(inGroup);
    const dated = inGroup.map((one) => ({
      ...one,
      subjectRef: ref,
      isWanted: first.has(one) && !one.isExam,
    }));
    return buildSlots(dated).map(({ key, classes: held, ...slot }) => {
      const [{ subtitle }] = held;
      const ownTitle = held.every((one) => one.subtitle === subtitle) ? subtitle : '';
      const heading = group === EXAMS || (group && isChoice) ? group : ownTitle;
      return {
        ...slot,
        ...(heading && { group: heading }),
        portalRef: slotRef(ref, group + key),
        units: 1,
        suggested: held.some(({ isWanted }) => isWanted),
      };
    });
  });
}

/** Leeway's own export gives its slots as they were, unless its events were edited since. */
function classmatesOffer(contents: CalendarContents, scope: Scope): CalendarOffer | null {
  const shared = parseShared(contents.extras);
  if (!shared || contents.classes.length === 0) return null;
  const asExported = readCalendar(
    writeShared(shared, { zone: scope.zone, now: new Date(0) }),
    scope,
  );
  if (!dequal(asExported.classes, contents.classes)) return null;
  return {
    subjects: shared.subjects,
    slots: shared.slots,
    holidays: shared.holidays.map((holiday) => ({ ...holiday, suggested: true })),
    leftOut: [],
  };
}

function universitysOffer(contents: CalendarContents, range: DateRange): CalendarOffer {
  const subjects = subjectsOf(contents.classes).sort((a, b) => a.name.localeCompare(b.name));
  const { holidays, withClasses } = offerHolidays(contents, range);
  const notOffered: LeftOut[] =
    withClasses > 0 ? [{ reason: 'allDayWithClasses', count: withClasses }] : [];
  return {
    subjects: subjects.map((subject) => ({
      portalRef: subject.ref,
      name: subject.name,
      code: subject.code,
      suggested: isCourse(subject, contents.classes.length),
    })),
    slots: subjects.flatMap(slotsOf),
    holidays,
    leftOut: [...contents.leftOut, ...notOffered],
  };
}

/** Turns what was read within `scope` into subjects, slots and holidays. */
export function offerOf(contents: CalendarContents, scope: Scope): CalendarOffer {
  return classmatesOffer(contents, scope) ?? universitysOffer(contents, scope);
}
