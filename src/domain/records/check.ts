import * as z from 'zod/mini';
import type { Entity, RecordFields, Stored, TaggedRecord } from '../../types/records';
import { StudentError } from '../../utils/errors';
import { ENTITY_NOUNS, tag } from './entities';
import { RECORD_SCHEMAS } from './schemas';

export class InvalidRecordError extends StudentError {}

/** Stamps are compared as text, and a tool that reformats JSON may write them with an offset. */
const instant = z.iso
  .datetime({ offset: true, abort: true })
  .check(z.overwrite((text) => (/\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString())));
const stampSchema = z.object({
  updatedAt: instant,
  deleted: z.boolean(),
  deletedWith: z.nullable(z.object({ id: z.uuid(), at: instant })),
});

function parse<T>(entity: Entity, schema: z.ZodMiniType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  const fault = field ? `has a missing or invalid “${field}”` : 'cannot be read';
  throw new InvalidRecordError(`A ${ENTITY_NOUNS[entity]} ${fault}.`);
}

/** Gives the record's own fields and no others, or throws an `InvalidRecordError`. */
export function checkFields<E extends Entity>(entity: E, value: unknown): RecordFields[E] {
  return parse(entity, RECORD_SCHEMAS[entity], value);
}

/** A record as it travels in a backup or a sync blob. */
export function toPortable({ unknownFields, ...known }: Stored<Entity>): Record<string, unknown> {
  return { ...unknownFields, ...known };
}

/** Checks a record from a backup or a sync blob, and keeps the fields that a newer app added. */
export function fromPortable(entity: Entity, portable: unknown): TaggedRecord {
  const record: Stored<Entity> = Object.assign(
    checkFields(entity, portable),
    parse(entity, stampSchema, portable),
    { unknownFields: null },
  );
  const given = portable as Record<string, unknown>;
  const unknownKeys = Object.keys(given).filter((key) => !(key in record));
  if (unknownKeys.length > 0) {
    record.unknownFields = Object.fromEntries(unknownKeys.map((key) => [key, given[key]]));
  }
  return tag(entity, record);
}
