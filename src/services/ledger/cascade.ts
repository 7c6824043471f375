import { selectDeletedWith, selectDescendants } from '../../db/family';
import type { Db } from '../../db/open';
import { findRecords } from '../../db/records';
import { isParent, tag } from '../../domain/records/entities';
import type { Stamp, TaggedRecord } from '../../types/records';
import { stampAfter } from './stamp';

/**
 * The student did not touch this child, so its stamp moves by the least step. Whatever they did do
 * to it on another phone then wins, and is there if the parent comes back.
 */
function following(
  { entity, record }: TaggedRecord,
  deletedWith: Stamp['deletedWith'],
): TaggedRecord {
  const stamp = { updatedAt: stampAfter(record), deleted: deletedWith !== null, deletedWith };
  return tag(entity, { ...record, ...stamp });
}

/** Tombstones for everything under the deleted parents among `written`. */
export async function cascadeTombstones(db: Db, written: TaggedRecord[]): Promise<TaggedRecord[]> {
  const byParent = written
    .filter(isParent)
    .filter(({ record }) => record.deleted)
    .map(async (parent) => {
      const deletedWith = { id: parent.record.id, at: parent.record.updatedAt };
      return (await selectDescendants(db, parent)).map((child) => following(child, deletedWith));
    });
  return (await Promise.all(byParent)).flat();
}

/** The children whose parent has come back. Sync can deliver either of the two first. */
export async function revivedChildren(db: Db, written: TaggedRecord[]): Promise<TaggedRecord[]> {
  const ids = new Set<string>();
  for (const tagged of written) {
    if (tagged.record.deletedWith) ids.add(tagged.record.deletedWith.id);
    else if (isParent(tagged)) ids.add(tagged.record.id);
  }
  if (ids.size === 0) return [];

  const keys = [...ids].flatMap((id) => [
    { entity: 'semester' as const, id },
    { entity: 'subject' as const, id },
  ]);
  const parents = await findRecords(db, keys);
  const isBack = ({ id, at }: NonNullable<Stamp['deletedWith']>): boolean => {
    const parent = parents.get(id)?.record;
    return parent?.deleted === false && parent.updatedAt >= at;
  };
  return (await selectDeletedWith(db, [...ids]))
    .filter(({ record }) => record.deletedWith && isBack(record.deletedWith))
    .map((child) => following(child, null));
}
