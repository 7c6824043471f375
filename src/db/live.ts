import { and, eq, inArray } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { ENTITIES } from '../domain/records/entities';
import { UNTOUCHED_SETTINGS } from '../kv/settings';
import type { Entity, RecordSet, Semester, Stored } from '../types/records';
import type { Timetable } from '../types/timetable';
import type { Db } from './open';
import { selectRecords, TABLES } from './records';

/** A record is live when neither it nor any record above it is deleted or has yet to arrive. */
function isLive(db: Db, entity: Entity, semesterId?: string): SQL | undefined {
  const table = TABLES[entity];
  const liveIds = (parent: Entity): SQLWrapper =>
    db.orm
      .select({ id: TABLES[parent].id })
      .from(TABLES[parent])
      .where(isLive(db, parent, semesterId));

  return and(
    eq(table.deleted, false),
    'subjectId' in table ? inArray(table.subjectId, liveIds('subject')) : undefined,
    'semesterId' in table ? inArray(table.semesterId, liveIds('semester')) : undefined,
    entity === 'semester' && semesterId ? eq(table.id, semesterId) : undefined,
  );
}

/** The records that a student can see: of one semester, or of all. */
export function selectLive<E extends Entity>(
  db: Db,
  entity: E,
  semesterId?: string,
): Promise<Stored<E>[]> {
  return selectRecords(db, entity, isLive(db, entity, semesterId));
}

export async function selectSettings(db: Db): Promise<Stored<'settings'>> {
  const [settings = UNTOUCHED_SETTINGS] = await selectRecords(db, 'settings');
  return settings;
}

export async function selectTimetable(db: Db, semester: Semester): Promise<Timetable> {
  const [subjects, slots, sessions, specialDays] = await Promise.all([
    selectLive(db, 'subject', semester.id),
    selectLive(db, 'slot', semester.id),
    selectLive(db, 'session', semester.id),
    selectLive(db, 'specialDay', semester.id),
  ]);
  return { semester, subjects, slots, sessions, specialDays };
}

export async function selectAllLive(db: Db): Promise<RecordSet> {
  const entries = ENTITIES.map(async (entity) => [entity, await selectLive(db, entity)]);
  return Object.fromEntries(await Promise.all(entries)) as RecordSet;
}
