import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import { dayNumber } from '@leeway/protocol/dates';
import { formatDate } from '../../../utils/format';
import { NAME_LINKS } from '../vocabulary/courses';
import type { World } from './card';

const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];
const LONGEST_ACRONYM = 4;

/** "Today, Thu 7 Jan". The month is always spelt, so that a misread "3/4" shows. */
export function dayText(date: LocalDate, { now }: World): string {
  const near = NEAR_DAYS[dayNumber(date) - dayNumber(now.date) + 1];
  const year = date.slice(0, 4);
  const spelt = formatDate(date, 'withWeekday') + (now.date.startsWith(year) ? '' : ` ${year}`);
  return near ? `${near}, ${spelt}` : spelt;
}

export function daysText(from: LocalDate, until: LocalDate, world: World): string {
  return from === until
    ? dayText(from, world)
    : `${dayText(from, world)} – ${dayText(until, world)}`;
}

export function timesText(
  { start, end }: { start?: LocalTime | null; end?: LocalTime | null },
  { formatTime }: World,
): string {
  return [start, end].flatMap((time) => (time ? formatTime(time) : [])).join('–');
}

/** Capitalises a name that was typed all in lower case: "theory of computation", "dbms". */
export function asTitle(name: string): string {
  if (name !== name.toLowerCase()) return name.trim();
  return name.trim().replace(/\S+/g, (word, at: number) => {
    if (at > 0 && NAME_LINKS.has(word)) return word;
    const isAcronym =
      word.length <= 2 ||
      /^i+$/.test(word) ||
      (word.length <= LONGEST_ACRONYM && /^[b-df-hj-np-tv-xz]+$/.test(word));
    return isAcronym ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1);
  });
}
