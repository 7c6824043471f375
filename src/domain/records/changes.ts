import type { Change, Entity, RecordFields } from '../../types/records';

/** Creates a record, replaces it, or brings it back from deletion. */
export function put<E extends Entity>(entity: E, fields: RecordFields[E]): Change {
  return { action: 'put', entity, id: fields.id, fields } as Change;
}

/** Changes some fields of a record that exists. */
export function patch<E extends Entity>(
  entity: E,
  id: string,
  fields: Partial<RecordFields[E]>,
): Change {
  return { action: 'patch', entity, id, fields };
}

/** Deletes a record. A semester or a subject takes its children with it. */
export function remove(entity: Entity, id: string): Change {
  return { action: 'remove', entity, id };
}
