import type { Proposal, RefusalReason } from '../proposals';

export function refuse(reason: RefusalReason, message: string): Proposal[] {
  return [{ intent: 'refuse', reason, message }];
}

export const ENDS_BEFORE_START = refuse(
  'endBeforeStart',
  'The end time must be after the start time.',
);
