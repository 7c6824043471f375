import { openDb } from '../../db/open';
import type { Db } from '../../db/open';
import { moveStagedSettings } from '../../db/records';
import type { Device, Unsubscribe } from '../../types/device';
import type { Change } from '../../types/records';
import { createSerialQueue } from '../../utils/serialQueue';
import { Transaction } from './transaction';
import type { Written } from './transaction';

type Listener = (written: Written) => unknown;

/**
 * The one way to the student's records. Calls take turns, because SQLite transactions on one
 * connection cannot overlap: inside `read` or `transact`, use what is handed in, not the ledger.
 */
export interface Ledger {
  read: <T>(work: (db: Db) => Promise<T>) => Promise<T>;
  /** Saves all of the changes or none, and gives the changes that undo them. */
  commit: (changes: readonly Change[]) => Promise<Change[]>;
  transact: <T>(work: (transaction: Transaction) => Promise<T>) => Promise<T>;
  /** A write resolves only after its listeners have, so screens are up to date by then. */
  subscribe: (listener: Listener) => Unsubscribe;
  /** Corrects the stamps of later edits by how far the server's clock is ahead of the phone's. */
  setClockOffset: (milliseconds: number) => void;
}

export function createLedger(device: Pick<Device, 'openDatabase' | 'storage' | 'clock'>): Ledger {
  const inTurn = createSerialQueue();
  const listeners = new Set<Listener>();
  let openedDb: Db | undefined;
  let clockOffset = 0;

  const read: Ledger['read'] = (work) =>
    inTurn(async () => work((openedDb ??= await openDb(device))));

  const transact: Ledger['transact'] = async (work) => {
    const { result, reactions } = await read(async (db) => {
      const transaction = new Transaction(db, device.clock.now().getTime() + clockOffset);
      const result = await db.orm.transaction(() => work(transaction));
      const { written } = transaction;
      if (written.records.some(({ entity }) => entity === 'settings')) {
        // The write is safe by now: if the move fails, reads go on using the staged copy.
        await moveStagedSettings(db).catch(console.error);
      }
      const audience = written.records.length > 0 ? [...listeners] : [];
      return { result, reactions: audience.map((listener) => notify(listener, written)) };
    });
    await Promise.all(reactions);
    return result;
  };

  return {
    read,
    transact,
    commit: (changes) => transact((transaction) => transaction.apply(changes)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setClockOffset(milliseconds) {
      clockOffset = milliseconds;
    },
  };
}

/** A listener's failure must not make a saved write look failed. */
async function notify(listener: Listener, written: Written): Promise<void> {
  try {
    await listener(written);
  } catch (error) {
    console.error(error);
  }
}
