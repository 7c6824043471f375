import { selectLive, selectTimetable } from '../../db/live';
import { importOf } from '../../domain/calendar/again';
import { semesterRange } from '../../domain/schedule/ranges';
import type { SavedCalendar } from '../../kv/calendars';
import type { Semester } from '../../types/records';
import { StudentError } from '../../utils/errors';
import { momentOf } from '../../utils/moment';
import type { Core } from '../core';
import type { ImportRequest } from '../imports';
import { readForSemester } from './reading';

const REFRESH_AFTER_MS = 12 * 3_600_000;

async function semesterOf(
  { ledger }: Core,
  { memory }: SavedCalendar,
): Promise<Semester | undefined> {
  const semesters = await ledger.read((db) => selectLive(db, 'semester'));
  return semesters.find(({ id }) => id === memory.semesterId);
}

export async function isDueForRefresh(core: Core, calendar: SavedCalendar): Promise<boolean> {
  const now = core.device.clock.now();
  if (!calendar.isLinked || now.getTime() - Date.parse(calendar.importedAt) < REFRESH_AFTER_MS)
    return false;
  const semester = await semesterOf(core, calendar);
  return semester !== undefined && momentOf(now).date <= semester.endDate;
}

/** Repeats a calendar's last import with its new text. One that comes back empty changes nothing. */
export async function refreshRequest(
  core: Core,
  calendar: SavedCalendar,
  text: string,
): Promise<ImportRequest> {
  const { sourceId, zone, memory } = calendar;
  const semester = await semesterOf(core, calendar);
  if (!semester)
    throw new StudentError('Its semester was deleted. Choose Review to import it into another.');

  const { offer } = await readForSemester(text, { ...semesterRange(semester), zone });
  if (offer.slots.length === 0)
    throw new StudentError(`It lists no classes for ${semester.name} now, so nothing changed.`);

  const timetable = await core.ledger.read((db) => selectTimetable(db, semester));
  const today = momentOf(core.device.clock.now()).date;
  return { imported: importOf(offer, sourceId, timetable, today), semesterId: semester.id, memory };
}
