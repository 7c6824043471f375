import type { ReactNode } from 'react';
import { NewPassphraseForm } from '../../components/Sync/NewPassphraseForm';
import { useContinueSetup } from '../../hooks/useContinueSetup';
import { usePassphraseTask } from '../../hooks/usePassphraseTask';
import { useSyncActions } from '../../state/sync';
import { useShowToast } from '../../state/toast';
import { AccountCheck } from './components/AccountCheck';
import { KnownPassphraseForm } from './components/KnownPassphraseForm';
import { useMergeChoice } from './useMergeChoice';
import { useUnlockQuestions } from './useUnlockQuestions';
import { wasRefusedAs } from '../../api/apiError';

export function SyncPassphraseScreen(): ReactNode {
  const { setPassphrase, enterPassphrase } = useSyncActions();
  const { questions, problem, askAgain } = useUnlockQuestions();
  const task = usePassphraseTask();
  const askMergeChoice = useMergeChoice();
  const continueSetup = useContinueSetup();
  const showToast = useShowToast();
  if (!questions) return <AccountCheck problem={problem} onRetry={askAgain} />;

  const { hasPassphrase, needsMergeChoice } = questions;

  async function send({ passphrase }: { passphrase: string }): Promise<boolean> {
    const choice = needsMergeChoice ? await askMergeChoice() : 'merge';
    if (!choice) return false;
    const unlock = hasPassphrase ? enterPassphrase : setPassphrase;
    try {
      return await task.run((controls) => unlock({ ...controls, passphrase, choice }));
    } catch (error) {
      const hasAccountChanged = wasRefusedAs(error, 'stale_key', 'no_key', 'signed_out');
      if (hasAccountChanged) askAgain();
      throw error;
    }
  }

  function finish(isFinished: boolean): void {
    if (!isFinished) return;
    showToast({ message: 'Cloud sync is on' });
    continueSetup();
  }

  if (hasPassphrase) return <KnownPassphraseForm task={task} send={send} onDone={finish} />;
  return (
    <NewPassphraseForm
      title="Choose a passphrase"
      introduction="It encrypts your data and never leaves this phone. You type it once on each phone."
      submitLabel="Turn on sync"
      task={task}
      send={send}
      onDone={finish}
    />
  );
}
