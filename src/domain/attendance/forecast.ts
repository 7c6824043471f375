import { meetsTarget } from './tally';
import type { Tally } from './tally';

/** The most urgent first. */
export const STATUSES = ['red', 'amber', 'green', 'grey'] as const;
export type AttendanceStatus = (typeof STATUSES)[number];

export interface Forecast {
  status: AttendanceStatus;
  /** Units that can be missed in a row while staying on target. 0 when under it. */
  canMiss: number;
  /** Units to attend in a row to get back on target. 0 when on it, or when it is unreachable. */
  mustAttend: number;
  /** The target is 100% and something has been missed. */
  unreachable: boolean;
}

const AMBER_POINTS = 5;

export function forecast(tally: Tally, targetPct: number): Forecast {
  const { attended, held, parts = 1 } = tally;
  if (held === 0) return { status: 'grey', canMiss: 0, mustAttend: 0, unreachable: false };

  const surplus = attended * 100 - targetPct * held;
  if (surplus >= 0) {
    const canMiss = Math.floor(surplus / (targetPct * parts));
    return { status: canMiss > 0 ? 'green' : 'amber', canMiss, mustAttend: 0, unreachable: false };
  }

  const unreachable = targetPct === 100;
  return {
    status: meetsTarget(tally, targetPct - AMBER_POINTS) ? 'amber' : 'red',
    canMiss: 0,
    mustAttend: unreachable ? 0 : Math.ceil(-surplus / ((100 - targetPct) * parts)),
    unreachable,
  };
}
