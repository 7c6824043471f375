import { minutesOfDay } from '@leeway/protocol/dates';
import type { LocalTime } from '@leeway/protocol/dates';
import type { Moment } from '../../types/timetable';
import type { ScheduledClass } from './classes';
import type { TimeSpan } from './ranges';

export interface Highlight {
  phase: 'current' | 'upcoming';
  /** Until it ends if it is current, and until it starts if it is upcoming. */
  minutes: number;
}

export function hasStarted(
  { date, start }: Pick<ScheduledClass, 'date' | 'start'>,
  now: Moment,
): boolean {
  return date < now.date || (date === now.date && start <= now.time);
}

/** Of one day's classes in time order: those under way, the next, and any within the lead time. */
export function highlightsOf<T extends TimeSpan>(
  classes: readonly T[],
  time: LocalTime,
  leadMinutes: number,
): Map<T, Highlight> {
  const minutesTo = (later: LocalTime): number => minutesOfDay(later) - minutesOfDay(time);
  const nextStart = classes.find(({ start }) => start > time)?.start;

  const highlights = new Map<T, Highlight>();
  for (const each of classes.filter(({ end }) => end > time)) {
    if (each.start <= time) {
      highlights.set(each, { phase: 'current', minutes: minutesTo(each.end) });
    } else if (each.start === nextStart || minutesTo(each.start) <= leadMinutes) {
      highlights.set(each, { phase: 'upcoming', minutes: minutesTo(each.start) });
    }
  }
  return highlights;
}
