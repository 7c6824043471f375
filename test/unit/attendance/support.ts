import { addDays } from '@leeway/protocol/dates';
import { standingsOf } from '../../../src/domain/attendance/standing';
import { aSession } from '../../support/records';
import { physics, PORTAL, timetableOf } from '../schedule/support';

export const at = (date, time = '08:00') => ({ defaultTargetPct: 75, now: { date, time } });

/** Physics, on the morning of that date unless a time is given. */
export const standingOn = (timetable, date, time?) =>
  standingsOf(timetable, at(date, time)).find(({ subject }) => subject.id === physics.id);

export function withOpening(attended, held, asOf, records = {}) {
  return timetableOf({ subjects: [{ ...physics, opening: { attended, held, asOf } }], ...records });
}

export function dates(first, count, everyDays = 7) {
  return Array.from({ length: count }, (_, index) => addDays(first, index * everyDays));
}

export const ownMark = (fields = {}) => aSession({ subjectId: physics.id, ...fields });

export function portalMark(date, earned, of, fields = {}) {
  const status = earned > 0 ? 'attended' : 'missed';
  const times = { start: '10:00', end: '11:00' };
  return ownMark({ ...PORTAL, ...times, date, status, share: { earned, of }, ...fields });
}
