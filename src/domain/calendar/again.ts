import type { LocalDate } from '@leeway/protocol/dates';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import { rhythmOf } from '@leeway/protocol/slotBuilder';
import type { ImportedTimetable } from '../../types/imports';
import type { Provenance } from '../../types/records';
import type { Timetable } from '../../types/timetable';
import { indexByRef, recordsFrom } from '../imports/ownership';
import { derivedId } from '../records/ids';
import { recurrenceOf } from '../schedule/slotDates';
import { subjectRefIn } from './offer';
import type { CalendarOffer } from './offer';

export interface EarlierImport {
  sourceId: string;
  /** With only subjects in common, this may as well be their labs or exams in a second file. */
  sharesSlots: boolean;
}

/** A file has no id, so a newer download is known by what it shares with an earlier import. */
export function earlierImportOf(offer: CalendarOffer, timetable: Timetable): EarlierImport | null {
  const refs = indexByRef([...offer.subjects, ...offer.slots]);
  const sourceAmong = (records: readonly Provenance[]): string | null | undefined =>
    records.find(({ source, portalRef }) => source === 'calendar' && refs.has(portalRef ?? ''))
      ?.sourceId;
  const bySlot = sourceAmong(timetable.slots);
  const sourceId = bySlot ?? sourceAmong(timetable.subjects);
  return sourceId ? { sourceId, sharesSlots: Boolean(bySlot) } : null;
}

/** The same on two phones that import the same file, so that sync doubles nothing. */
export function newSourceId({ slots }: CalendarOffer): string {
  return derivedId(
    'calendar',
    slots
      .map(({ portalRef }) => portalRef)
      .sort()
      .join(),
  );
}

/** Many calendars begin a week or so before today. The classes before that still took place. */
function withEarlierWeeks(
  imported: ImportedTimetable,
  timetable: Timetable,
  today: LocalDate,
): ImportedTimetable {
  const begins = imported.slots.reduce((first, { from }) => (from < first ? from : first), today);
  const subjects = indexByRef(imported.subjects);
  const slots = indexByRef(imported.slots);

  for (const stored of recordsFrom(imported, timetable.slots)) {
    const { portalRef, start, end, room, kind, importedSkipDates } = stored;
    const rule = { ...recurrenceOf(stored, timetable.semester), skipDates: importedSkipDates };
    const [first, ...others] = recurrenceDates(rule).filter((date) => date < begins);
    const subjectRef = subjectRefIn(portalRef);
    if (!first || !subjects.has(subjectRef)) continue;

    const listed = slots.get(portalRef);
    const slot = listed ?? { portalRef, subjectRef, start, end, room, kind, units: 1 };
    slots.set(portalRef, {
      ...slot,
      ...rhythmOf([first, ...others, ...(listed ? recurrenceDates(listed) : [])]),
    });
  }
  return { ...imported, slots: [...slots.values()] };
}

export function importOf(
  { subjects, slots, holidays }: CalendarOffer,
  sourceId: string,
  timetable: Timetable,
  today: LocalDate,
): ImportedTimetable {
  return withEarlierWeeks(
    { source: 'calendar', sourceId, subjects, slots, holidays, sessions: [] },
    timetable,
    today,
  );
}
