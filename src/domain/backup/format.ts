import * as z from 'zod/mini';
import type { Entity, RecordSet, TaggedRecord } from '../../types/records';
import { StudentError } from '../../utils/errors';
import { fromPortable, InvalidRecordError, toPortable } from '../records/check';
import { ENTITIES, ENTITY_NOUNS, parentOf } from '../records/entities';

const FORMAT = 'leeway-backup';
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  format: z.literal(FORMAT),
  formatVersion: z.int().check(z.positive()),
  records: z.optional(z.unknown()),
});
const listsSchema = z.record(z.enum(ENTITIES), z.array(z.unknown()));

export function writeBackup(live: RecordSet, exportedAt: Date): string {
  const records = Object.fromEntries(
    ENTITIES.map((entity) => [entity, live[entity].map(toPortable)]),
  );
  return JSON.stringify({ format: FORMAT, formatVersion: FORMAT_VERSION, exportedAt, records });
}

/** Gives every record in a backup, parents first, or throws with the reason that it cannot. */
export function readBackup(text: string): TaggedRecord[] {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) throw new StudentError('This file is not a Leeway backup.');
  if (envelope.data.formatVersion > FORMAT_VERSION) {
    throw new StudentError(
      'This backup is from a newer version of Leeway. Update the app to restore it.',
    );
  }
  const lists = listsSchema.safeParse(envelope.data.records);
  if (!lists.success) throw damaged('Its lists of records are incomplete.');

  const records = ENTITIES.flatMap((entity) => readList(entity, lists.data[entity]));
  checkLinks(records);
  return records;
}

function damaged(cause: string): StudentError {
  return new StudentError(`This backup is damaged. ${cause}`);
}

function parseJson(text: string): unknown {
  try {
    // Trimming drops a byte-order mark too.
    return JSON.parse(text.trim());
  } catch {
    throw new StudentError(
      'This file is not valid JSON. It is either cut short or not a Leeway backup.',
    );
  }
}

function readList(entity: Entity, list: unknown[]): TaggedRecord[] {
  try {
    return list.map((portable) => fromPortable(entity, portable));
  } catch (error) {
    throw error instanceof InvalidRecordError ? damaged(error.message) : error;
  }
}

function checkLinks(parentsFirst: TaggedRecord[]): void {
  const seen = new Map<string, Entity>();
  for (const { entity, record } of parentsFirst) {
    const noun = ENTITY_NOUNS[entity];
    const parent = parentOf(record);
    if (seen.has(record.id)) throw damaged(`A ${noun} is in it twice.`);
    if (parent && seen.get(parent.id) !== parent.entity) {
      throw damaged(`A ${noun} belongs to a ${parent.entity} that is not in it.`);
    }
    seen.set(record.id, entity);
  }
}
