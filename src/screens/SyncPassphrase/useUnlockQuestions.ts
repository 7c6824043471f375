import { useEffect, useState } from 'react';
import type { UnlockQuestions } from '../../services/sync/passphrase';
import { useSyncActions } from '../../state/sync';
import { messageFor } from '../../utils/errors';

interface Answer {
  questions?: UnlockQuestions;
  problem?: string;
}

/** Has neither `questions` nor `problem` until the server has answered. */
export function useUnlockQuestions(): Answer & { askAgain: () => void } {
  const { unlockQuestions } = useSyncActions();
  const [answer, setAnswer] = useState<Answer | null>(null);

  useEffect(() => {
    if (answer) return;
    unlockQuestions().then(
      (questions) => setAnswer({ questions }),
      (error: unknown) => setAnswer({ problem: messageFor(error, 'Try again in a moment.') }),
    );
  }, [answer, unlockQuestions]);

  return { ...answer, askAgain: () => setAnswer(null) };
}
