import type { SyncBlob } from '@leeway/protocol/sync';
import { refusalOf, type Refusal } from '../../api/apiError';
import { dequeue, markFailed, selectQueued } from '../../db/syncQueue';
import type { TaggedRecord } from '../../types/records';
import { chunk } from '../../utils/collections';
import type { UnlockedContext } from './context';
import { forEachInSlices } from './slices';

/** About 170 kB, which a weak connection can send before the call times out. */
const BATCH_ROWS = 200;

/** The statuses that object to what was sent. Any other failure is worth another try as it is. */
const REJECTIONS = [400, 413, 422];

/** Empties the queue, and says whether there was anything in it. */
export async function pushQueue(context: UnlockedContext): Promise<boolean> {
  for (let sentAny = false; ; sentAny = true) {
    const batch = await context.ledger.read((db) => selectQueued(db, BATCH_ROWS));
    if (batch.length === 0) return sentAny;
    await pushBatch(context, batch);
  }
}

async function pushBatch(context: UnlockedContext, batch: TaggedRecord[]): Promise<void> {
  const { api, caller, cipher, ledger } = context;
  const blobs: SyncBlob[] = [];
  await forEachInSlices(batch, caller.signal, (record) => blobs.push(cipher.seal(record)));
  try {
    await api.push(blobs, caller);
    await ledger.transact(({ db }) => dequeue(db, batch));
  } catch (error) {
    const refusal = refusalOf(error);
    if (!refusal || !REJECTIONS.includes(refusal.status)) throw error;
    await handleRejection(context, batch, refusal);
  }
}

/** The server stored none of the batch. Records that are not to blame stay queued for the next. */
async function handleRejection(
  context: UnlockedContext,
  batch: TaggedRecord[],
  { code, indexes }: Refusal,
): Promise<void> {
  const isFull = code === 'account_full';
  const blamed =
    isFull || batch.length === 1 ? batch : (indexes ?? []).flatMap((index) => batch[index] ?? []);
  if (blamed.length > 0) {
    const failure = isFull ? 'Your cloud storage is full.' : 'The server would not accept it.';
    await context.ledger.transact(({ db }) => markFailed(db, blamed, failure));
  } else {
    for (const half of chunk(batch, Math.ceil(batch.length / 2))) await pushBatch(context, half);
  }
}
