import { dequal } from 'dequal';
import type { ImportJob, ImportOrigin } from '../../types/imports';
import type { Change, Entity, Provenance, RecordFields } from '../../types/records';
import { indexById } from '../../utils/collections';
import { put, remove } from '../records/changes';
import { derivedId } from '../records/ids';

export type Imported<T> = T & { portalRef: string };

export function isFrom<T extends Provenance>(
  origin: ImportOrigin,
  record: T,
): record is Imported<T> {
  return record.source === origin.source && record.sourceId === origin.sourceId;
}

export function recordsFrom<T extends Provenance>(
  origin: ImportOrigin,
  records: readonly T[],
): Imported<T>[] {
  return records.filter((record) => isFrom(origin, record));
}

export function provenanceOf(
  { source, sourceId }: ImportOrigin,
  portalRef: string,
): Imported<ImportOrigin> {
  return { source, sourceId, portalRef };
}

export function indexByRef<T extends { portalRef: string }>(
  items: readonly T[] = [],
): Map<string, T> {
  return new Map(items.map((item) => [item.portalRef, item]));
}

/**
 * The same on every phone and in every import. It includes the parent, so a course that runs on
 * into the next semester is a new subject there.
 */
export function importedId(
  entity: Entity,
  parentId: string,
  origin: ImportOrigin,
  portalRef: string,
): string {
  return derivedId(entity, parentId, origin.source, origin.sourceId, portalRef);
}

/** The id that an imported subject has when it is not part of another. */
export function ownSubjectId({ imported, timetable }: ImportJob, portalRef: string): string {
  return importedId('subject', timetable.semester.id, imported, portalRef);
}

/** The fewest changes that turn `stored` into `wanted`. */
export function reconcile<E extends Entity>(
  entity: E,
  stored: readonly RecordFields[E][],
  wanted: readonly RecordFields[E][],
): Change[] {
  const storedById = indexById(stored);
  const wantedById = indexById(wanted);
  const differs = (fields: RecordFields[E]): boolean => {
    const record = storedById.get(fields.id);
    return !dequal(record, { ...record, ...fields });
  };
  return [
    ...wanted.filter(differs).map((fields) => put(entity, fields)),
    ...stored.filter(({ id }) => !wantedById.has(id)).map(({ id }) => remove(entity, id)),
  ];
}
