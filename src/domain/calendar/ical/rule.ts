import ICAL from 'ical.js';
import { icalTimeOf } from './clocks';
import type { CalendarEvent } from './event';
import { MAX_CLASSES_PER_RULE, repeatsTooOftenError } from '../limits';
import { DAY, MS_PER_MINUTE } from '../zones';
import type { Minutes } from '../zones';

export interface Span {
  first: Minutes;
  last: Minutes;
}

const FIXED_PERIODS: Partial<Record<string, Minutes>> = { DAILY: DAY, WEEKLY: 7 * DAY };
/** A daily rule that keeps to one weekday tries seven dates for each class. */
const MAX_TRIES = 7 * MAX_CLASSES_PER_RULE;

function wallOf({ year, month, day, hour, minute }: ICAL.Time): Minutes {
  return Date.UTC(year, month - 1, day, hour, minute) / MS_PER_MINUTE;
}

/** ical.js searches for ever for a date that never comes, such as 30 February. This one stops. */
class BoundedIterator extends ICAL.RecurIterator {
  tries = 0;
  horizon: Minutes = Infinity;

  override check_contracting_rules(): boolean {
    this.tries += 1;
    const givesUp = this.tries > MAX_TRIES || wallOf(this.last) > this.horizon;
    return givesUp || super.check_contracting_rules();
  }
}

/** Skips whole periods, so that a rule begun years ago costs no more than a new one. */
function latestStart(rule: ICAL.Recur, start: Minutes, first: Minutes): Minutes {
  const period = (FIXED_PERIODS[rule.freq] ?? 0) * rule.interval;
  if (period === 0 || rule.count || first <= start) return start;
  return first - ((first - start) % period);
}

/** The times within `span` that a rule gives, on the event's own clock. UNTIL is the caller's. */
export function ruleTimes(rule: ICAL.Recur, event: CalendarEvent, span: Span): Minutes[] {
  if (rule.interval > (rule.freq === 'MONTHLY' ? 12 : 366)) {
    throw new RangeError('No class repeats this rarely.');
  }
  const bounded = rule.clone();
  bounded.until = icalTimeOf(span.last);
  const dtstart = icalTimeOf(latestStart(rule, event.start.wall, span.first));
  const iterator = new BoundedIterator({ rule: bounded, dtstart });
  iterator.horizon = span.last;

  const times: Minutes[] = [];
  for (let time = iterator.next(); !iterator.completed; time = iterator.next()) {
    times.push(wallOf(time));
    if (times.length > MAX_CLASSES_PER_RULE || iterator.tries > MAX_TRIES) {
      throw repeatsTooOftenError(event.text.title);
    }
  }
  return times.filter((time) => time >= span.first);
}
