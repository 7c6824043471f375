import { addDays, dayNumber, mondayOf } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import { markRef } from '@leeway/protocol/portal';
import type { Portal, PortalImport, PortalSession, PortalSlot } from '@leeway/protocol/portal';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import type { PortalSource } from '../../src/api/portalSource';
import { momentOf } from '../../src/utils/moment';

export const SAMPLE_PORTAL: Portal = {
  id: 'sample',
  name: 'Sample University',
  kind: 'sample',
  url: 'https://portal.example',
  signInUrl: 'https://portal.example/login',
  cookiePrefix: 'SampleSession',
};

const SUBJECTS = {
  MA201: 'Engineering Mathematics',
  PH202: 'Applied Physics',
  CS204: 'Data Structures',
};

const WEEK = [
  ['MA201', 1, '09:00', '10:00', 'lecture', 'LH-101'],
  ['CS204', 1, '11:00', '12:00', 'lecture', 'C-12'],
  ['PH202', 2, '10:00', '11:00', 'lecture', 'LH-204'],
  ['MA201', 3, '15:30', '16:30', 'tutorial', 'T-4'],
  ['PH202', 4, '14:00', '16:00', 'lab', 'B12'],
  ['CS204', 5, '08:30', '09:30', 'lecture', 'C-12'],
] as const;

function markOn(date: LocalDate): Pick<PortalSession, 'status' | 'portalWord' | 'share'> {
  const day = dayNumber(date);
  if (day % 5 === 0) return { status: 'missed', portalWord: 'Absent', share: { earned: 0, of: 1 } };
  if (day % 11 === 0)
    return { status: 'attended', portalWord: 'Late', share: { earned: 1, of: 2 } };
  return { status: 'attended', portalWord: 'Present', share: { earned: 1, of: 1 } };
}

/** A student in week seven of fourteen, whenever it is asked for. */
function sampleImport(today: LocalDate): PortalImport {
  const from = addDays(mondayOf(today), -6 * 7);
  const weekly = { from, until: addDays(from, 14 * 7 - 1), everyWeeks: 1, skipDates: [], units: 1 };
  const slots = WEEK.map(([subjectRef, weekday, start, end, kind, room]): PortalSlot => {
    return {
      ...weekly,
      portalRef: `${subjectRef}-${weekday}`,
      subjectRef,
      weekday,
      start,
      end,
      kind,
      room,
    };
  });
  const sessions = slots.flatMap((slot) => {
    const { portalRef: slotRef, subjectRef, start, end, kind, units } = slot;
    const ofSlot = { slotRef, subjectRef, start, end, kind, units };
    return recurrenceDates(slot, { from, until: addDays(today, -1) }).map((date) => {
      return { ...ofSlot, ...markOn(date), portalRef: markRef(subjectRef, date), date };
    });
  });
  const subjects = Object.entries(SUBJECTS).map(([code, name]) => {
    return { portalRef: code, name, code, registers: [code] };
  });
  return { subjects, slots, sessions };
}

/** Lists the sample portal beside the server's own. */
export function withSamplePortal(server: PortalSource): PortalSource {
  return {
    list: async () => [...(await server.list()), SAMPLE_PORTAL],
    read: async (portalId, cookie) =>
      portalId === SAMPLE_PORTAL.id
        ? sampleImport(momentOf(new Date()).date)
        : server.read(portalId, cookie),
  };
}
