import { minutesOfDay } from '@leeway/protocol/dates';
import type { LocalTime } from '@leeway/protocol/dates';
import type { Moment } from '../../types/timetable';
import type { ScheduledClass } from './classes';
import type { TimeSpan } from './ranges';

export type Highlight = 'current' | 'upcoming';

export function hasStarted(
  { date, start }: Pick<ScheduledClass, 'date' | 'start'>,
  now: Moment,
): boolean {
  return date < now.date || (date === now.date && start <= now.time);
}

/** Until the class starts or, once it has, until it ends. */
export function minutesToGo({ start, end }: TimeSpan, time: LocalTime): number {
  return minutesOfDay(start <= time ? end : start) - minutesOfDay(time);
}

/**
 * Of one day's classes in time order, by key: those under way are current, and the next and any
 * within the lead time are upcoming.
 */
export function highlightsOf(
  classes: readonly Pick<ScheduledClass, 'key' | 'start' | 'end'>[],
  time: LocalTime,
  leadMinutes: number,
): Map<string, Highlight> {
  const nextStart = classes.find(({ start }) => start > time)?.start;
  const highlights = new Map<string, Highlight>();
  for (const each of classes.filter(({ end }) => end > time)) {
    if (each.start <= time) highlights.set(each.key, 'current');
    else if (each.start === nextStart || minutesToGo(each, time) <= leadMinutes) {
      highlights.set(each.key, 'upcoming');
    }
  }
  return highlights;
}
