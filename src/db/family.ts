import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isParent, tag } from '../domain/records/entities';
import type { ParentEntity } from '../domain/records/entities';
import type { TaggedRecord } from '../types/records';
import { isAnyOf } from './bulk';
import type { Db } from './open';
import { selectRecords, TABLES } from './records';

const CHILDREN = {
  semester: ['subject', 'specialDay', 'gradeEntry'],
  subject: ['slot', 'session'],
} as const;

/** The undeleted children of a semester or subject, and theirs. */
export async function selectDescendants(
  db: Db,
  parent: TaggedRecord<ParentEntity>,
): Promise<TaggedRecord[]> {
  const generations: TaggedRecord[][] = [];
  for (const entity of CHILDREN[parent.entity]) {
    const table = TABLES[entity];
    const parentId = 'subjectId' in table ? table.subjectId : table.semesterId;
    const where = and(eq(parentId, parent.record.id), eq(table.deleted, false));
    const children = (await selectRecords(db, entity, where)).map((child) => tag(entity, child));
    generations.push(children);
    for (const child of children.filter(isParent)) {
      generations.push(await selectDescendants(db, child));
    }
  }
  return generations.flat();
}

/** The tombstones that deleting these parents left. */
export async function selectDeletedWith(db: Db, parentIds: string[]): Promise<TaggedRecord[]> {
  const byEntity = Object.values(CHILDREN)
    .flat()
    .map(async (entity) => {
      const { deletedWith } = TABLES[entity];
      const where = and(isNotNull(deletedWith), isAnyOf(sql`${deletedWith} ->> 'id'`, parentIds));
      return (await selectRecords(db, entity, where)).map((record) => tag(entity, record));
    });
  return (await Promise.all(byEntity)).flat();
}
