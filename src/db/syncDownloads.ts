import type { SyncBlob } from '@leeway/protocol/sync';
import { count } from 'drizzle-orm';
import { isAnyOf, upsertRows } from './bulk';
import type { Db } from './open';
import { setAsideRows, syncPosition } from './schema/sync';

export type Position = typeof syncPosition.$inferSelect;
export type SetAsideRow = typeof setAsideRows.$inferSelect;
export type SetAsideReason = SetAsideRow['reason'];

export async function selectPosition({ orm }: Db): Promise<Position | undefined> {
  const [position] = await orm.select().from(syncPosition);
  return position;
}

export function savePosition(db: Db, position: Position): Promise<void> {
  return upsertRows(db, syncPosition, [position]);
}

/** Afterwards the phone's records belong to no account. */
export async function forgetDownloads({ orm }: Db): Promise<void> {
  await orm.delete(syncPosition);
  await orm.delete(setAsideRows);
}

export async function selectSetAside({ orm }: Db): Promise<SyncBlob[]> {
  return (await orm.select().from(setAsideRows)).map(({ blob }) => blob);
}

/** Of the rows just tried, keeps only those that could not be read. */
export async function updateSetAside(
  db: Db,
  triedIds: readonly string[],
  unreadable: readonly SetAsideRow[],
): Promise<void> {
  await db.orm.delete(setAsideRows).where(isAnyOf(setAsideRows.recordId, triedIds));
  await upsertRows(db, setAsideRows, unreadable);
}

export async function countSetAside({ orm }: Db): Promise<Record<SetAsideReason, number>> {
  const counts = { damaged: 0, newerApp: 0 };
  const groups = await orm
    .select({ reason: setAsideRows.reason, rows: count() })
    .from(setAsideRows)
    .groupBy(setAsideRows.reason);
  for (const { reason, rows } of groups) counts[reason] = rows;
  return counts;
}
