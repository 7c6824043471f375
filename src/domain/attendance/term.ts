import type { LocalDate } from '@leeway/protocol/dates';
import { unitsOf } from './counting';
import type { RegisterEntry } from './register';
import { meetsTarget, whatIf } from './tally';
import type { Tally } from './tally';

export interface TermForecast {
  unitsLeft: number;
  /** How many of the units left can be missed, ending on target. Negative when out of reach. */
  allowance: number;
  outOfReach: boolean;
  /** The final figure if every class left is attended, and if none is. */
  best: Tally;
  worst: Tally;
  /** Null when on target now, or out of reach. */
  backOnTarget: LocalDate | null;
}

/** The date on which attending these classes, one after another, first meets the target. */
export function recoveryDate(
  tally: Tally,
  classes: readonly RegisterEntry[],
  targetPct: number,
): LocalDate | null {
  let attend = 0;
  for (const { units, date } of classes) {
    attend += units;
    if (meetsTarget(whatIf(tally, { attend }), targetPct)) return date;
  }
  return null;
}

export function termForecast(
  tally: Tally,
  upcoming: readonly RegisterEntry[],
  targetPct: number,
): TermForecast {
  const unitsLeft = unitsOf(upcoming);
  const best = whatIf(tally, { attend: unitsLeft });
  const { attended, held, parts = 1 } = best;
  const spare = Math.floor((attended * 100 - targetPct * held) / (100 * parts));
  return {
    unitsLeft,
    allowance: Math.min(unitsLeft, spare),
    outOfReach: spare < 0,
    best,
    worst: whatIf(tally, { miss: unitsLeft }),
    backOnTarget: meetsTarget(tally, targetPct) ? null : recoveryDate(tally, upcoming, targetPct),
  };
}
