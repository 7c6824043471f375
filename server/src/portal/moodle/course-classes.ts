import { kindIn } from '@leeway/protocol/kindWords';
import { weekdayOf } from '@leeway/protocol/dates';
import { markRef } from '@leeway/protocol/portal';
import type { CourseClass } from '../connector.js';
import type { CourseEvent } from './calendar.js';
import type { ClassTime } from './class-time.js';
import type { DatedRow } from './overview-page.js';
import type { Register } from './registers.js';
import { roomIn } from './rooms.js';

function startOf({ date, start }: ClassTime): string {
  return `${date}T${start}`;
}

function placeInWeek({ date, start }: ClassTime): string {
  return `${weekdayOf(date)} ${start}`;
}

/** The class's own room beats that of a repeating event, unless the event spells it out in full. */
function roomOf(row: DatedRow, location = ''): string {
  const described = roomIn(row.description);
  return row.room || (location.includes(described) ? location : described);
}

/** Rows have no id and no set order, and two can share a start. This order gives each its place. */
function inStableOrder(rows: DatedRow[]): DatedRow[] {
  const keyOf = (row: DatedRow): string => startOf(row) + row.end + row.description;
  return rows.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b), 'en'));
}

function classesOfRegister(
  { activity, rows }: Register,
  eventAt: Map<string, CourseEvent>,
): CourseClass[] {
  const ordered = inStableOrder(rows);
  const scored = ordered.filter(({ maxPoints }) => maxPoints !== null);
  const scoredAt = new Map(scored.map((row) => [placeInWeek(row), row]));
  const rowsAt = new Map<string, number>();

  return ordered.map((row) => {
    const { date, start, end, description, mark } = row;
    const event = eventAt.get(startOf(row));
    const place = (rowsAt.get(startOf(row)) ?? 0) + 1;
    rowsAt.set(startOf(row), place);
    const ref = markRef(activity.id, place === 1 ? startOf(row) : `${startOf(row)}#${place}`);
    return {
      date,
      start,
      end,
      room: roomOf(row, event?.location),
      kind: kindIn(description) ?? kindIn(activity.name) ?? kindIn(event?.name ?? '') ?? 'lecture',
      // A row that shows a notice is worth what the same class is in other weeks.
      maxPoints: row.maxPoints ?? (scoredAt.get(placeInWeek(row)) ?? scored[0])?.maxPoints ?? null,
      mark: mark && { ...mark, ref },
    };
  });
}

/** A course's classes are the rows of its registers or, where it has none, its calendar events. */
export function classesOfCourse(registers: Register[], events: CourseEvent[]): CourseClass[] {
  const withRoomLast = events.toSorted((a, b) => a.location.length - b.location.length);
  const eventAt = new Map(withRoomLast.map((event) => [startOf(event), event]));
  const classes = registers.flatMap((register) => classesOfRegister(register, eventAt));
  if (classes.length > 0) return classes;

  return Array.from(eventAt.values(), ({ courseId, name, location, ...time }) => ({
    ...time,
    room: location,
    kind: kindIn(name) ?? 'lecture',
    maxPoints: null,
    mark: null,
  }));
}
