import { MARK_LOOKS, UNMARKED_LOOK } from '../../../components/Marking/looks';
import type { DayLook } from '../../../components/MonthCalendar/DayCell';
import type { RegisterEntry } from '../../../domain/attendance/register';
import { MARK_OPTIONS, markLabel } from '../../../domain/attendance/wording';

const TO_COME: DayLook = { label: 'To come', tone: 'primary', icon: 'time-outline' };

export const DAY_LEGEND: DayLook[] = [
  ...MARK_OPTIONS.map(({ value, label }) => ({ label, ...MARK_LOOKS[value] })),
  { label: 'Unmarked', ...UNMARKED_LOOK },
  TO_COME,
];

const MOST_PRESSING_FIRST = ['missed', undefined, 'excused', 'attended', 'cancelled'];

export function lookOfClass(entry: RegisterEntry): DayLook {
  return {
    label: markLabel(entry),
    ...(entry.mark ? MARK_LOOKS[entry.mark.status] : UNMARKED_LOOK),
  };
}

/** A day with several classes looks like the one that most needs attention, and names them all. */
export function lookOfDay(past: RegisterEntry[], hasClassToCome: boolean): DayLook | undefined {
  const rank = ({ mark }: RegisterEntry): number => MOST_PRESSING_FIRST.indexOf(mark?.status);
  const [lead] = [...past].sort((a, b) => rank(a) - rank(b));
  if (!lead) return hasClassToCome ? TO_COME : undefined;
  return { ...lookOfClass(lead), label: past.map(markLabel).join(', ') };
}
