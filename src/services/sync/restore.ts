import { selectLive } from '../../db/live';
import type { Db } from '../../db/open';
import { forgetDownloads, savePosition, selectPosition } from '../../db/syncDownloads';
import { dequeue, queueEverything } from '../../db/syncQueue';
import type { UnlockedContext } from './context';
import { fetchPage, openRows, recordsIn, saveRows, type OpenedRows } from './download';
import { stopIfCancelled } from './slices';

export type MergeChoice = 'merge' | 'replace';

/** Whose records are on this phone. */
export type Holdings = 'nothing' | 'neverSynced' | 'thisAccount' | 'otherAccount';

export async function holdingsOf(db: Db, userId: string): Promise<Holdings> {
  const owner = (await selectPosition(db))?.userId;
  if (owner === userId) return 'thisAccount';
  if ((await selectLive(db, 'semester')).length === 0) return 'nothing';
  return owner ? 'otherAccount' : 'neverSynced';
}

/**
 * Downloads the whole cloud copy and only then writes, in one transaction. A restore that fails or
 * is cancelled leaves the phone as it was.
 */
export async function restore(
  context: UnlockedContext,
  choice: MergeChoice,
  onCount: (records: number) => void,
): Promise<void> {
  const opened: OpenedRows = new Map();
  onCount(0);
  let page = await fetchPage(context, null);
  // Should the epoch change between pages, the first sync notices and reads everything again.
  const { epoch } = page;
  while (!page.isLast) {
    [page] = await Promise.all([
      fetchPage(context, page.cursor),
      openRows(context, page.rows, opened),
    ]);
    onCount(opened.size);
  }
  await openRows(context, page.rows, opened);
  onCount(opened.size);

  await context.ledger.transact(async (transaction) => {
    const { db } = transaction;
    if (choice === 'replace') await transaction.wipe();
    else await queueWhatCloudLacks(db, opened);
    await saveRows(transaction, opened);
    await savePosition(db, { userId: context.userId, epoch, cursor: page.cursor });
    stopIfCancelled(context.caller.signal);
  });
}

async function queueWhatCloudLacks(db: Db, cloud: OpenedRows): Promise<void> {
  await forgetDownloads(db);
  await queueEverything(db);
  await dequeue(db, recordsIn(cloud));
}
