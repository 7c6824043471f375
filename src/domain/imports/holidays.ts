import type { ImportChoices, ImportJob } from '../../types/imports';
import type { SpecialDay } from '../../types/records';
import { indexById } from '../../utils/collections';
import { newSpecialDay } from '../schedule/builders';
import { sharedRange } from '../schedule/ranges';
import { importedId, provenanceOf } from './ownership';

export function importHolidays(
  { imported, timetable }: ImportJob,
  { holidayRefs, dates }: ImportChoices,
): SpecialDay[] {
  const chosen = new Set(holidayRefs);
  const stored = indexById(timetable.specialDays);
  const semesterId = timetable.semester.id;
  return imported.holidays
    .filter(({ portalRef }) => chosen.has(portalRef))
    .map(({ portalRef, label, followsWeekday, from, until }) => {
      const id = importedId('specialDay', semesterId, imported, portalRef);
      const days = sharedRange({ from, until }, dates);
      return (
        stored.get(id) ??
        newSpecialDay({
          ...provenanceOf(imported, portalRef),
          ...days,
          id,
          semesterId,
          label,
          followsWeekday,
        })
      );
    })
    .filter(({ from, until }) => from <= until);
}
