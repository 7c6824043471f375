import { addDays } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import { recurrenceDates } from '@leeway/protocol/recurrence';
import type { ImportedSlot, ImportJob } from '../../types/imports';
import type { Slot } from '../../types/records';
import { groupBy } from '../../utils/collections';
import { recurrenceOf } from '../schedule/slotDates';
import { memoryOf } from './memory';
import { importedId, indexByRef, provenanceOf, recordsFrom } from './ownership';
import type { Imported } from './ownership';
import type { Placed } from './ticked';

/** A slot's place in the week. It outlasts the `portalRef`, which a new room can change. */
export function placeOf({
  subjectId,
  weekday,
  start,
}: Pick<Slot, 'subjectId' | 'weekday'> & { start: string | null }): string {
  return [subjectId, weekday, start].join();
}

function droppedByStudent({ skipDates, importedSkipDates }: Slot): LocalDate[] {
  const imported = new Set(importedSkipDates);
  return skipDates.filter((date) => !imported.has(date));
}

/** The records for `incoming`, with the units and dropped dates that the student gave before. */
export function importSlots(
  job: ImportJob,
  incoming: readonly Placed<ImportedSlot>[],
): Imported<Slot>[] {
  const stored = recordsFrom(job.imported, job.timetable.slots);
  const storedByRef = indexByRef(stored);
  const storedByPlace = groupBy(stored, placeOf);
  const remembered = indexByRef(memoryOf(job)?.slots);
  const datesOf = new Map(incoming.map((slot) => [slot.portalRef, new Set(recurrenceDates(slot))]));
  const runsOn = (ref: string, date: LocalDate): boolean => datesOf.get(ref)?.has(date) ?? false;

  return incoming.map(({ subjectRef, group, suggested, ...slot }) => {
    const same = storedByRef.get(slot.portalRef);
    const inSamePlace = storedByPlace.get(placeOf(slot)) ?? [];
    const inherited = inSamePlace.flatMap((old) =>
      droppedByStudent(old).filter(
        (date) => runsOn(slot.portalRef, date) && !runsOn(old.portalRef, date),
      ),
    );
    const dropped = new Set([...(same ? droppedByStudent(same) : []), ...inherited]);

    const previous = same ?? inSamePlace.find(({ kind }) => kind === slot.kind);
    const hasOwnUnits =
      previous && previous.units !== (remembered.get(previous.portalRef) ?? slot).units;
    return {
      ...slot,
      ...provenanceOf(job.imported, slot.portalRef),
      id: importedId('slot', slot.subjectId, job.imported, slot.portalRef),
      skipDates: [...new Set([...slot.skipDates, ...dropped])].sort(),
      importedSkipDates: slot.skipDates.filter((date) => !dropped.has(date)),
      units: hasOwnUnits ? previous.units : slot.units,
    };
  });
}

/**
 * What stays of a slot whose subject the source no longer lists. A portal lists only the courses in
 * progress, so absence says nothing of their classes. A calendar lists every class still to come.
 */
export function afterSubjectVanished(
  { imported, timetable, today }: ImportJob,
  slot: Slot,
): Slot[] {
  const rule = recurrenceOf(slot, timetable.semester);
  if (imported.source === 'portal' || rule.until < today) return [slot];
  return rule.from < today ? [{ ...slot, until: addDays(today, -1) }] : [];
}
