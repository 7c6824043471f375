import { messageFor } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serialQueue';
import { createRetrier } from '../retrier';
import { unlockedWith, whileSignedIn, type SignedInContext, type SyncContext } from './context';
import { exchangeRecords, reconcileKey, reopenSetAside } from './engine';
import { countBacklog, stageOf } from './status';

/** Decides when sync runs. A run and a change to the account never overlap. */
export interface Runner {
  /** Resolves when the try has ended. How it went is in the status. */
  syncNow: () => Promise<void>;
  noteChange: () => void;
  /** Cancels the work under way, runs `task` alone, and then syncs if sync is on. */
  interrupt: <T>(task: (signal: AbortSignal) => Promise<T>) => Promise<T>;
  stop: () => void;
}

export function createRunner(context: SyncContext): Runner {
  const { device, ledger, status, vault } = context;
  const queue = createSerialQueue();
  const retrier = createRetrier(() => inTurn(attempt));
  let cancellation = new AbortController();
  let isLoaded = false;
  let isFirstRun = true;

  const isOn = (): boolean => stageOf(status.getState().account) === 'on';

  function inTurn<T>(task: (signal: AbortSignal) => Promise<T>): Promise<T> {
    const { signal } = cancellation;
    return queue(async () => {
      if (!isLoaded) await vault.load();
      isLoaded = true;
      return task(signal);
    });
  }

  async function recount(): Promise<void> {
    if (status.getState().account?.syncEnabled) status.setState(await ledger.read(countBacklog));
  }

  async function sync(signedIn: SignedInContext): Promise<void> {
    const unlocked = unlockedWith(signedIn, await vault.readKey(signedIn.userId));
    if (isFirstRun) {
      await reopenSetAside(unlocked);
      await reconcileKey(unlocked);
      isFirstRun = false;
    }
    await exchangeRecords(unlocked);
    await vault.update({ lastSyncAt: device.clock.now().toISOString() });
  }

  async function attempt(signal: AbortSignal): Promise<void> {
    await recount();
    if (!isOn()) return;
    status.setState({ isSyncing: true });
    let obstacle: string | null = null;
    try {
      await whileSignedIn(context, signal, sync).finally(recount);
    } catch (error) {
      // Neither a cancelled run nor one that now needs the student is helped by a retry.
      if (signal.aborted || !isOn()) return;
      obstacle = messageFor(error, 'Sync did not finish.');
      throw error;
    } finally {
      status.setState({ isSyncing: false, obstacle });
    }
  }

  function cancel(): void {
    cancellation.abort();
    cancellation = new AbortController();
  }

  return {
    syncNow: retrier.now,
    noteChange() {
      recount().catch(console.error);
      if (isOn()) retrier.soon();
    },
    interrupt(task) {
      cancel();
      isFirstRun = true;
      return inTurn(task).finally(() => void retrier.now());
    },
    stop() {
      cancel();
      retrier.stop();
    },
  };
}
