/** Attended and held, in whole numbers, so that no figure suffers from floating point. */
export interface Tally {
  attended: number;
  held: number;
  /**
   * Where a portal credits part of a class, both counts are in parts, and this many make one
   * class: 14.5 of 18 is 29 of 36 with 2 parts. It is 1 if left out.
   */
  parts?: number;
}

export const NOTHING_HELD: Tally = { attended: 0, held: 0 };

function greatestCommonDivisor(a: number, b: number): number {
  return b > 0 ? greatestCommonDivisor(b, a % b) : a;
}

export function addTallies(a: Tally, b: Tally): Tally {
  const { parts: partsOfA = 1 } = a;
  const { parts: partsOfB = 1 } = b;
  const common = greatestCommonDivisor(partsOfA, partsOfB);
  const scaleA = partsOfB / common;
  const scaleB = partsOfA / common;
  return {
    attended: a.attended * scaleA + b.attended * scaleB,
    held: a.held * scaleA + b.held * scaleB,
    parts: partsOfA * scaleA,
  };
}

/** The tally after attending and missing so many more units. */
export function whatIf(tally: Tally, { attend = 0, miss = 0 }): Tally {
  return addTallies(tally, { attended: attend, held: attend + miss });
}

/** Nothing held falls short of no target. */
export function meetsTarget({ attended, held }: Tally, targetPct: number): boolean {
  return attended * 100 >= targetPct * held;
}

/** For drawing bars and charts. Rules and text use the whole numbers. */
export function percentOf({ attended, held }: Tally): number {
  return held === 0 ? 0 : (attended * 100) / held;
}
