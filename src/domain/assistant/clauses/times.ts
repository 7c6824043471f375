import { timeOfMinutes } from '@leeway/protocol/dates';
import type { LocalTime } from '@leeway/protocol/dates';
import { is } from '../recognisers/facts';
import type { FactType, SpokenTime } from '../recognisers/facts';
import { spokenTime } from '../recognisers/times';
import type { Clause } from './clause';

/** An hour without am or pm lies in the twelve hours from this one on. */
const FIRST_TEACHING_HOUR = 7;
const HALF_DAY = 12 * 60;
const LONGEST_EVENING_CLASS = 6 * 60;

export interface Times {
  start?: LocalTime;
  end?: LocalTime;
}

function minutesOf({ hour, minute, half, leansEarly }: SpokenTime): number {
  if (hour === 0 || hour > 12) return hour * 60 + minute;
  // No class is held at midnight, so "12am" is a slip for noon.
  const isAfternoon =
    hour === 12 || (half ? half === 'pm' : hour < FIRST_TEACHING_HOUR && !leansEarly);
  return (hour % 12) * 60 + minute + (isAfternoon ? HALF_DAY : 0);
}

/** "7-9pm" starts in the evening, but "11-1pm" in the morning. */
function startOf(start: SpokenTime, end: SpokenTime | undefined): number {
  if (!end?.half || start.half) return minutesOf(start);
  const inSameHalf = minutesOf({ ...start, half: end.half });
  return inSameHalf < minutesOf(end) ? inSameHalf : minutesOf(start);
}

/** "6-8" ends in the evening, but "10-9" and "15:00-09:00" end before they start. */
function endOf(end: SpokenTime, start: number, is24Hour: boolean): number {
  const minutes = minutesOf(end);
  const isOpen = end.hour === 12 ? end.half !== 'pm' : !end.half && !is24Hour;
  return isOpen && minutes <= start && minutes + HALF_DAY - start <= LONGEST_EVENING_CLASS
    ? minutes + HALF_DAY
    : minutes;
}

/** A bare number that follows one of these types, or comes before a duration, is a time. */
function takeBareTime(clause: Clause, after: FactType[]): SpokenTime | null {
  const fact = clause.left('number').find((number) => {
    const previous = clause.beside(number, -1);
    const isPlaced = is(previous, ...after) && previous.word !== 'in';
    return isPlaced || clause.has('minutes') || /\.\d\d$/.test(number.word);
  });
  const time = fact ? spokenTime(/^\d/.test(fact.word) ? fact.word : String(fact.value)) : null;
  if (fact && time) clause.use([fact]);
  return time;
}

export function takeTimes(clause: Clause, bareAfter: FactType[] = ['at']): Times {
  const fact = clause.take('time');
  const spoken = fact?.start ?? takeBareTime(clause, bareAfter);
  if (!spoken) return {};

  const partOfDay = clause.take('morning', 'evening');
  const half = spoken.half ?? (partOfDay && (partOfDay.type === 'morning' ? 'am' : 'pm'));
  const start = startOf({ ...spoken, half }, fact?.end);
  const length = fact?.end
    ? endOf(fact.end, start, spoken.hour > 12) - start
    : clause.take('minutes')?.value;
  return {
    start: timeOfMinutes(start),
    end: length === undefined ? undefined : timeOfMinutes(start + length),
  };
}

export function endsBeforeStart({ start, end }: Times): boolean {
  return start !== undefined && end !== undefined && end <= start;
}
