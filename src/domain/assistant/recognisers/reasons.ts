import { is, reread, SEPARATORS } from './facts';
import type { Fact } from './facts';

const MAX_REASON_FACTS = 10;
const ABOUT_CLASSES = ['subject', 'day', 'time', 'all', 'cancelled', 'excused', 'holiday'] as const;

/** The places of the reason that runs from `start`, one way. None if it speaks of classes too. */
function reasonFrom(facts: readonly Fact[], start: number, step: 1 | -1): number[] {
  const places: number[] = [];
  for (
    let at = start, fact = facts[at];
    fact && !is(fact, ...SEPARATORS);
    fact = facts[(at += step)]
  ) {
    if (places.length === MAX_REASON_FACTS || is(fact, ...ABOUT_CLASSES)) return [];
    places.push(at);
  }
  return places;
}

/** Lets go of why a class was missed: "because of the bus", "the bus was late so I". */
export function withoutReasons(facts: readonly Fact[]): Fact[] {
  const reasons = new Set(
    facts.flatMap((fact, at) => {
      if (is(fact, 'because')) return [at, ...reasonFrom(facts, at + 1, 1)];
      const leadsToMark =
        fact.word === 'so' && facts.slice(at, at + 4).some((next) => is(next, 'missed'));
      return leadsToMark ? reasonFrom(facts, at - 1, -1) : [];
    }),
  );
  return facts.map((fact, at) => (reasons.has(at) ? reread(fact, { type: 'filler' }) : fact));
}
