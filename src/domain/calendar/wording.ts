import type { LeftOutReason } from '../../types/calendar';

export const LEFT_OUT_REASONS: Record<LeftOutReason, string> = {
  cancelled: 'Cancelled',
  outsideDates: 'Before or after this semester',
  superseded: 'Copies or older versions of an event',
  deadline: 'Deadlines at 23:59',
  unreadable: 'Events with a damaged date or repeat rule',
  allDayWithClasses: 'All-day events on days with classes',
};
