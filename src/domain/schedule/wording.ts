import type { LocalTime, Weekday } from '@leeway/protocol/dates';
import { KIND_LABELS } from '../../constants/classKinds';
import type { Slot, SpecialDay } from '../../types/records';
import { WEEKDAY_NAMES } from '../../utils/format';
import { minutesToGo } from './highlight';
import type { TimeSpan } from './ranges';

const LONGEST_IN_MINUTES = 120;

export function shortWeekday(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

export function kindText({ kind, units }: Pick<Slot, 'kind' | 'units'>): string {
  return units > 1 ? `${KIND_LABELS[kind]}, counts as ${units}` : KIND_LABELS[kind];
}

export function roomText(room: string): string {
  return room || 'Room not set';
}

function durationText(minutes: number): string {
  if (minutes <= LONGEST_IN_MINUTES) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** For a class that has not ended yet. */
export function countdownText(span: TimeSpan, time: LocalTime): string {
  const duration = durationText(minutesToGo(span, time));
  return span.start <= time ? `current · ${duration} left` : `starts in ${duration}`;
}

function specialDayEffect({ followsWeekday }: SpecialDay): string {
  return followsWeekday ? `Follows ${WEEKDAY_NAMES[followsWeekday]}’s timetable` : 'Holiday';
}

/** "Holiday: Republic Day", or "Follows Tuesday’s timetable". */
export function specialDayText(day: SpecialDay): string {
  const effect = specialDayEffect(day);
  return day.label === '' || day.label === effect ? effect : `${effect}: ${day.label}`;
}
