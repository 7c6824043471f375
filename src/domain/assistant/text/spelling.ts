/** Whether at most `slips` added, dropped, changed or swapped letters turn one word into the other. */
function isWithinSlips(a: string, b: string, slips: number): boolean {
  if (a === b) return true;
  if (slips === 0 || Math.abs(a.length - b.length) > slips) return false;

  let at = 0;
  while (a[at] === b[at]) at += 1;
  const restMatches = (skipA: number, skipB: number): boolean =>
    isWithinSlips(a.slice(at + skipA), b.slice(at + skipB), slips - 1);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return (
    restMatches(1, 1) || restMatches(1, 0) || restMatches(0, 1) || (isSwap && restMatches(2, 2))
  );
}

/** People rarely get the first letter wrong, and short words are too alike to correct. */
export function isTypoOf(typed: string, word: string, slips = 1): boolean {
  return (
    typed.length >= 4 &&
    word.length >= 5 &&
    typed[0] === word[0] &&
    isWithinSlips(typed, word, slips)
  );
}
