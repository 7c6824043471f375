import { selectTimetable } from '../../db/live';
import { writeCalendar } from '../../domain/calendar/write';
import type { Semester } from '../../types/records';
import { StudentError } from '../../utils/errors';
import type { Core } from '../core';

export async function shareCalendar({ device, ledger }: Core, semester: Semester): Promise<void> {
  const timetable = await ledger.read((db) => selectTimetable(db, semester));
  if (timetable.slots.length === 0) {
    throw new StudentError(`${semester.name} has no classes to export yet. Add a slot first.`);
  }
  const text = writeCalendar(timetable, {
    zone: device.region().timeZone,
    now: device.clock.now(),
  });
  await device.files.shareText({ name: 'leeway-timetable.ics', mimeType: 'text/calendar', text });
}
