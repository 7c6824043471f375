import { registerOf } from '@leeway/protocol/portal';
import type { PortalSession } from '@leeway/protocol/portal';
import type { ImportJob } from '../../types/imports';
import type { Session, Slot } from '../../types/records';
import { importedId, indexByRef, provenanceOf, recordsFrom } from './ownership';
import type { Imported } from './ownership';
import type { Placed } from './ticked';

/** The records for `incoming`, with the student's notes and the units of their slots. */
export function importMarks(
  { imported, timetable }: ImportJob,
  incoming: readonly Placed<PortalSession>[],
  slots: readonly Imported<Slot>[],
): Session[] {
  const stored = indexByRef(recordsFrom(imported, timetable.sessions));
  const slotByRef = indexByRef(slots);
  return incoming.map(({ subjectRef, slotRef, ...mark }) => {
    const slot = slotByRef.get(slotRef);
    return {
      ...mark,
      ...provenanceOf(imported, mark.portalRef),
      id: importedId('session', mark.subjectId, imported, mark.portalRef),
      slotId: slot?.id ?? null,
      units: (slot ?? mark).units,
      note: stored.get(mark.portalRef)?.note ?? null,
      overridesPortal: false,
    };
  });
}

function classOf({ subjectId, date, start }: Session): string {
  return [subjectId, date, start].join();
}

/**
 * Those `stored` marks whose register could not be read this time, as when a teacher hides it. They
 * stay, unless another register now reports the same class.
 */
export function marksOfUnreadRegisters(
  { imported }: ImportJob,
  stored: readonly Imported<Session>[],
  incoming: readonly Session[],
): Session[] {
  const read = new Set(imported.subjects.flatMap(({ registers = [] }) => registers));
  const reported = new Set(incoming.map(classOf));
  return stored.filter(
    (mark) => !read.has(registerOf(mark.portalRef)) && !reported.has(classOf(mark)),
  );
}
