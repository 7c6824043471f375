import type { LocalTime } from '@leeway/protocol/dates';
import type { Reminder } from '../../types/notifications';
import type { Timetable } from '../../types/timetable';
import { formatDate, formatTime } from '../../utils/format';
import { instantOf, momentOf } from '../../utils/moment';
import { skipEffect } from '../attendance/leave';
import type { RegisterEntry } from '../attendance/register';
import { standingsOf } from '../attendance/standing';
import type { Standing } from '../attendance/standing';
import { percentText } from '../attendance/wording';
import type { ScheduledClass } from '../schedule/classes';
import { roomText } from '../schedule/wording';
import { questionId } from './question';

/** iOS keeps no more for one app. */
export const MAX_PENDING = 64;

const MINUTE_MS = 60_000;

export interface ReminderOptions {
  now: Date;
  remindBefore: boolean;
  askAfter: boolean;
  leadMinutes: number;
  defaultTargetPct: number;
  uses24HourClock: boolean;
}

interface Occasion extends Pick<Reminder, 'kind' | 'at'> {
  standing: Standing;
  entry: RegisterEntry;
  scheduled: ScheduledClass;
}

function occasionsOf(standing: Standing, options: ReminderOptions): Occasion[] {
  // A class under way is among the unmarked, and its question is still to come.
  const { date: today } = momentOf(options.now);
  const underWay = standing.unmarked.filter(({ date }) => date === today);

  return [...underWay, ...standing.upcoming].flatMap((entry) => {
    const { scheduled, date } = entry;
    if (!scheduled) return [];
    const on = (kind: Reminder['kind'], time: LocalTime, minutesBefore: number): Occasion => {
      const at = instantOf({ date, time }).getTime() - minutesBefore * MINUTE_MS;
      return { kind, at, standing, entry, scheduled };
    };
    return [
      ...(options.remindBefore ? [on('notice', scheduled.start, options.leadMinutes)] : []),
      ...(options.askAfter ? [on('question', scheduled.end, 0)] : []),
    ];
  });
}

/** The text is written days ahead, so it says what it takes for granted. */
function adviceOn({ standing, entry }: Occasion): string {
  const absence = skipEffect(standing, entry);
  if (!absence) return '';
  const { verdict, after, earlier } = absence;
  const advice = verdict.kind === 'safe' ? 'You can miss it' : 'Don’t miss it';
  const count = earlier.length;
  const assuming = count > 0 ? `, if you attended the last ${count === 1 ? 'one' : count}` : '';
  return `${advice}: without it you have ${percentText(after)}${assuming}.`;
}

function reminderOf(occasion: Occasion, uses24HourClock: boolean): Reminder {
  const { kind, at, standing, scheduled } = occasion;
  const name = `${standing.subject.name} ${scheduled.kind}`;
  const start = formatTime(scheduled.start, uses24HourClock);
  const words =
    kind === 'question'
      ? {
          id: questionId(scheduled),
          title: 'Did you attend?',
          body: `${name}, ${formatDate(scheduled.date, 'withWeekday')} at ${start}`,
        }
      : {
          id: `notice_${scheduled.slotId}_${scheduled.date}`,
          title: `${name} at ${start}`,
          body: `${roomText(scheduled.room)} · ${adviceOn(occasion)}`,
        };
  return { kind, at, ...words };
}

/** A closed app cannot plan further, so the last place says that reminders have run out. */
function runOutNotice({ at }: Occasion): Reminder {
  const body = 'Open Leeway once, and they go on.';
  return { id: 'runOut', kind: 'notice', at, title: 'Class reminders are paused', body };
}

/** The next reminders in time order, for the classes that nothing counts for yet. */
export function planReminders(timetable: Timetable, options: ReminderOptions): Reminder[] {
  const { now, defaultTargetPct, uses24HourClock } = options;
  const occasions = standingsOf(timetable, { defaultTargetPct, now: momentOf(now) })
    .flatMap((standing) => occasionsOf(standing, options))
    .filter(({ at }) => at > now.getTime())
    .sort((a, b) => a.at - b.at);
  const runsOutAt = occasions.length > MAX_PENDING ? MAX_PENDING - 1 : null;

  return occasions
    .slice(0, MAX_PENDING)
    .map((occasion, place) =>
      place === runsOutAt ? runOutNotice(occasion) : reminderOf(occasion, uses24HourClock),
    );
}
