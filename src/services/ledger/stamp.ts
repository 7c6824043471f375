import { dequal } from 'dequal';
import { patch, put, remove } from '../../domain/records/changes';
import { checkFields } from '../../domain/records/check';
import { ENTITY_NOUNS, fieldsOf, tag } from '../../domain/records/entities';
import type { Change, Entity, Stored, TaggedRecord } from '../../types/records';
import { StudentError } from '../../utils/errors';

type AnyRecord = Stored<Entity>;

/** An edit always moves forward, even on a phone whose clock is behind. */
export function stampAfter(previous: AnyRecord | undefined, nowMs = 0): string {
  const earliest = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, earliest)).toISOString();
}

export function goneError(entity: Entity): StudentError {
  return new StudentError(`That ${ENTITY_NOUNS[entity]} has been deleted, so nothing was saved.`);
}

/** The record after the change, or null if the change makes no difference. */
function changed(change: Change, previous: AnyRecord | undefined, nowMs: number): AnyRecord | null {
  const live = previous?.deleted ? undefined : previous;
  const stamp = { updatedAt: stampAfter(previous, nowMs), deletedWith: null };
  if (change.action === 'remove') return live ? { ...live, ...stamp, deleted: true } : null;
  if (change.action === 'patch' && !live) throw goneError(change.entity);

  const fields = checkFields(change.entity, { ...live, ...change.fields });
  if (live && dequal(fields, fieldsOf(live))) return null;
  return { ...fields, ...stamp, deleted: false, unknownFields: previous?.unknownFields ?? null };
}

function inverse(change: Change, previous: AnyRecord | undefined): Change {
  if (!previous || previous.deleted) return remove(change.entity, change.id);
  if (change.action !== 'patch') return put(change.entity, fieldsOf(previous));
  const overwritten = Object.entries(previous).filter(([field]) => field in change.fields);
  return patch(change.entity, change.id, Object.fromEntries(overwritten));
}

/** Turns changes into checked, stamped records, and into the changes that would undo them. */
export function stampChanges(
  changes: readonly Change[],
  stored: ReadonlyMap<string, TaggedRecord>,
  nowMs: number,
): { records: TaggedRecord[]; undo: Change[] } {
  const records = new Map<string, TaggedRecord>();
  const undo: Change[] = [];
  for (const change of changes) {
    const previous = (records.get(change.id) ?? stored.get(change.id))?.record;
    const next = changed(change, previous, nowMs);
    if (!next) continue;
    records.set(change.id, tag(change.entity, next));
    undo.push(inverse(change, previous));
  }
  return { records: [...records.values()], undo: undo.reverse() };
}
