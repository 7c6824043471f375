import { addDays } from '@leeway/protocol/dates';
import type { DateRange, LocalDate } from '@leeway/protocol/dates';

function firstOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function monthOf(date: LocalDate): DateRange {
  const from = firstOfMonth(date);
  return { from, until: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

export function nearestWithin(date: LocalDate, { from, until }: DateRange): LocalDate {
  if (date < from) return from;
  return date > until ? until : date;
}
