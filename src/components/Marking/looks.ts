import type { Tone } from '../../constants/theme';
import type { Verdict } from '../../domain/attendance/leave';
import type { MarkStatus } from '../../types/records';
import type { IconName } from '../UI/Icon';

/** Each has an icon of its own, so that colour never carries the meaning alone. */
export interface Look {
  tone: Tone;
  icon: IconName;
}

export const MARK_LOOKS: Record<MarkStatus, Look> = {
  attended: { tone: 'green', icon: 'checkmark' },
  missed: { tone: 'red', icon: 'close' },
  cancelled: { tone: 'grey', icon: 'ban-outline' },
  excused: { tone: 'secondary', icon: 'document-text-outline' },
};

export const VERDICT_LOOKS: Record<Verdict['kind'], Look> = {
  safe: { tone: 'green', icon: 'checkmark' },
  recovers: { tone: 'amber', icon: 'trending-down' },
  'cannot-recover': { tone: 'red', icon: 'close' },
};

export const UNMARKED_LOOK: Look = { tone: 'amber', icon: 'help' };
