import type { Entity, RecordFields, RecordSet, Stored, TaggedRecord } from '../../types/records';

/** Parents come before their children. */
export const ENTITIES = [
  'settings',
  'semester',
  'subject',
  'slot',
  'session',
  'specialDay',
  'gradeEntry',
] as const satisfies Entity[];

/** What a student calls each kind of record. */
export const ENTITY_NOUNS: Record<Entity, string> = {
  settings: 'setting',
  semester: 'semester',
  subject: 'subject',
  slot: 'slot',
  session: 'mark',
  specialDay: 'holiday',
  gradeEntry: 'grade',
};

export type ParentEntity = 'semester' | 'subject';

export function isEntity(name: string): name is Entity {
  return Object.hasOwn(ENTITY_NOUNS, name);
}

export function isParent(tagged: TaggedRecord): tagged is TaggedRecord<ParentEntity> {
  return tagged.entity === 'semester' || tagged.entity === 'subject';
}

export function parentOf(
  record: RecordFields[Entity],
): { entity: ParentEntity; id: string } | null {
  if ('subjectId' in record) return { entity: 'subject', id: record.subjectId };
  if ('semesterId' in record) return { entity: 'semester', id: record.semesterId };
  return null;
}

export function tag<E extends Entity>(entity: E, record: Stored<E>): TaggedRecord {
  return { entity, record } as TaggedRecord;
}

export function tagAll(records: RecordSet): TaggedRecord[] {
  return ENTITIES.flatMap((entity) => records[entity].map((record) => tag(entity, record)));
}

export function fieldsOf(record: Stored<Entity>): RecordFields[Entity] {
  const { updatedAt, deleted, deletedWith, unknownFields, ...fields } = record;
  return fields;
}
