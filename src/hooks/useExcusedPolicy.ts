import { useMemo } from 'react';
import { patch } from '../domain/records/changes';
import { useDialogs } from '../state/dialog';
import type { Choice } from '../state/dialog';
import { useSemester } from '../state/records';
import type { Change, ExcusedPolicy, MarkStatus } from '../types/records';

export const EXCUSED_QUESTION = {
  title: 'How do excused classes count?',
  message: 'Colleges treat duty and medical leave differently. This holds for the whole semester.',
  options: [
    { value: 'attended', label: 'As attended', detail: 'They raise your percentage.' },
    { value: 'missed', label: 'As missed', detail: 'They lower your percentage.' },
    { value: 'ignored', label: 'Not at all', detail: 'They are left out, like cancelled classes.' },
  ],
} as const satisfies Choice<ExcusedPolicy>;

interface ExcusedPolicyTools {
  policy: ExcusedPolicy | null;
  planPolicy: (policy: ExcusedPolicy) => Change[];
  /** Gives the answer to save, or null if the student backs out. */
  ask: () => Promise<Change[] | null>;
  /** Asks only before the semester's first excused mark. Save what it gives with that mark. */
  askOnFirstUse: (status: MarkStatus) => Promise<Change[] | null>;
}

/** How excused classes count in the semester in view. */
export function useExcusedPolicy(): ExcusedPolicyTools {
  const { id, excusedPolicy: policy } = useSemester();
  const { choose } = useDialogs();

  return useMemo(() => {
    const planPolicy = (excusedPolicy: ExcusedPolicy): Change[] => [
      patch('semester', id, { excusedPolicy }),
    ];
    async function ask(): Promise<Change[] | null> {
      const answer = await choose<ExcusedPolicy>({
        ...EXCUSED_QUESTION,
        selected: policy ?? undefined,
      });
      return answer ? planPolicy(answer) : null;
    }
    return {
      policy,
      planPolicy,
      ask,
      askOnFirstUse: async (status) => (status === 'excused' && policy === null ? ask() : []),
    };
  }, [id, policy, choose]);
}
