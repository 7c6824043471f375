import type { ClassKind } from '@leeway/protocol/classes';
import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import type { Slot } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { compareText } from '../../utils/collections';
import { timesCross } from './ranges';
import { slotDatesIn } from './slotDates';

/** The part of a timetable that says when classes are. Marks play no part in it. */
export type Schedule = Pick<Timetable, 'semester' | 'slots' | 'specialDays'>;

/** One class on one date. */
export interface ScheduledClass {
  /** Unique among classes, and the same on every call. */
  key: string;
  /** The slot that gives its details: the student's own, where an import has the class too. */
  slotId: string;
  /** Every slot that stands for this class, `slotId` first. */
  slotIds: string[];
  subjectId: string;
  date: LocalDate;
  start: LocalTime;
  end: LocalTime;
  room: string;
  kind: ClassKind;
  units: number;
}

/** Whether two slots that share a date are two sources' accounts of one class. */
export function describeSameClass(a: Slot, b: Slot): boolean {
  const sameSource = a.source === b.source && a.sourceId === b.sourceId;
  return a.subjectId === b.subjectId && !sameSource && timesCross(a, b);
}

type SlotsOfClass = [lead: Slot, ...others: Slot[]];

function ownSlotsFirst(a: Slot, b: Slot): number {
  return (
    Number(b.source === 'manual') - Number(a.source === 'manual') ||
    compareText(a.start, b.start) ||
    compareText(a.id, b.id)
  );
}

function addToDay(day: SlotsOfClass[], slot: Slot): void {
  const sameClass = day.find(([lead]) => describeSameClass(lead, slot));
  if (sameClass) sameClass.push(slot);
  else day.push([slot]);
}

function classOf(slots: SlotsOfClass, date: LocalDate): ScheduledClass {
  const { id, subjectId, start, end, kind, units } = slots[0];
  const room = slots.find((slot) => slot.room !== '')?.room ?? '';
  const slotIds = slots.map((slot) => slot.id);
  const key = `${id}/${date}`;
  return { key, slotId: id, slotIds, subjectId, date, start, end, room, kind, units };
}

function earliestFirst(a: ScheduledClass, b: ScheduledClass): number {
  return compareText(a.start, b.start) || compareText(a.end, b.end) || compareText(a.key, b.key);
}

/** The classes from `from` to `until`, both included, in time order. */
export function classesBetween(
  timetable: Schedule,
  from: LocalDate,
  until: LocalDate,
): ScheduledClass[] {
  const datesOf = slotDatesIn(timetable, { from, until });
  const days = new Map<LocalDate, SlotsOfClass[]>();
  for (const slot of [...timetable.slots].sort(ownSlotsFirst)) {
    for (const date of datesOf(slot)) {
      const day = days.get(date);
      if (day) addToDay(day, slot);
      else days.set(date, [[slot]]);
    }
  }
  return [...days]
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([date, day]) => day.map((slots) => classOf(slots, date)).sort(earliestFirst));
}
