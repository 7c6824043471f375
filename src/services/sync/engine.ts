import { savePosition, selectPosition, selectSetAside } from '../../db/syncDownloads';
import { queueEverything } from '../../db/syncQueue';
import type { SignedInContext, UnlockedContext } from './context';
import { fetchPage, openRows, saveRows } from './download';
import type { AccountKey } from './encryption/keyWrap';
import { pushQueue } from './upload';
import { LockedError } from './vault';

/** It ends on a pull, which is how a phone learns of a tie that it lost or of a new epoch. */
export async function exchangeRecords(context: UnlockedContext): Promise<void> {
  do await pullChanges(context);
  while (await pushQueue(context));
}

async function pullChanges(context: UnlockedContext): Promise<void> {
  const { ledger, userId } = context;
  for (;;) {
    const position = await ledger.read(selectPosition);
    const { rows, epoch, cursor, isLast } = await fetchPage(context, position?.cursor ?? null);
    if (epoch !== position?.epoch) {
      await startEpoch(context, epoch);
      continue;
    }
    if (rows.length === 0) return;
    const opened = await openRows(context, rows);
    await ledger.transact(async (transaction) => {
      await saveRows(transaction, opened);
      await savePosition(transaction.db, { userId, epoch, cursor });
    });
    if (isLast) return;
  }
}

/** The server was restored from a backup, so it may have lost anything that it was ever sent. */
async function startEpoch(context: SignedInContext, epoch: string): Promise<void> {
  await reconcileKey(context);
  await context.ledger.transact(async ({ db }) => {
    await queueEverything(db);
    await savePosition(db, { userId: context.userId, epoch, cursor: null });
  });
}

/** Leaves the phone and the server both with the later of their two wrappings of the data key. */
export async function reconcileKey(context: SignedInContext): Promise<AccountKey> {
  const { api, caller, userId, vault } = context;
  const own = await vault.readKey(userId);
  const wrapped = await api.getKey(caller);
  if (wrapped && wrapped.keyId !== own.wrapped.keyId) throw new LockedError();
  if (!wrapped || wrapped.version < own.wrapped.version) {
    await api.putKey(own.wrapped, caller);
    return own;
  }
  const latest = { ...own, wrapped };
  if (wrapped.version > own.wrapped.version) await vault.saveKey(userId, latest);
  return latest;
}

/** An updated app may be able to read what the last version could not. */
export async function reopenSetAside(context: UnlockedContext): Promise<void> {
  const opened = await openRows(context, await context.ledger.read(selectSetAside));
  if (opened.size === 0) return;
  await context.ledger.transact((transaction) => saveRows(transaction, opened));
}
