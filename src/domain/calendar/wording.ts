import type { LeftOut, LeftOutReason } from '../../types/calendar';

const REASONS: Record<LeftOutReason, string> = {
  cancelled: 'Cancelled',
  outsideDates: 'Before or after this semester',
  superseded: 'Copies or older versions of an event',
  deadline: 'Deadlines at 23:59',
  unreadable: 'Events with a damaged date or repeat rule',
  allDayWithClasses: 'All-day events on days with classes',
};

export function describeLeftOut(leftOut: readonly LeftOut[]): { reason: string; count: number }[] {
  return leftOut.map(({ reason, count }) => ({ reason: REASONS[reason], count }));
}

/** "New York" for America/New_York. */
export function cityOf(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
