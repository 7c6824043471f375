import { is, reread } from './facts';
import type { Fact } from './facts';

const OPPOSITE = { attended: 'missed', missed: 'attended' } as const;
const REACH = 3;

/**
 * Folds each negation into the status that it turns round: "didn't go", "attended nothing",
 * "attended maths but not physics". One that it cannot place stays, and so lowers the sentence.
 */
export function withNegations(original: readonly Fact[]): Fact[] {
  const facts = [...original];
  let statusAt = -1;
  let negatedAt: number | undefined;

  facts.forEach((fact, index) => {
    if (is(fact, 'attended', 'missed')) statusAt = index;
    // "Didn't attend maths or physics" is about both.
    if (statusAt === negatedAt && /^n?or$/.test(fact.word))
      facts[index] = reread(fact, { type: 'and' });
    const status = facts[statusAt];
    if (fact.word === 'neither' && index - statusAt <= 2 && is(status, 'attended', 'missed')) {
      facts[statusAt] = reread(status, { type: OPPOSITE[status.type] });
      facts[index] = reread(fact, { type: 'filler' });
      negatedAt = statusAt;
    }
    if (!is(fact, 'not', 'nothing', 'no')) return;

    const ahead = facts.slice(index + 1, index + 1 + REACH);
    const nextAt = index + 1 + ahead.findIndex((other) => !is(other, 'filler', 'to'));
    const next = facts[nextAt];

    if (is(fact, 'not') && is(next, 'attended', 'missed')) {
      facts[index] = reread(fact, { type: 'filler' });
      facts[nextAt] = reread(next, { type: OPPOSITE[next.type] });
      negatedAt = nextAt;
    } else if (!is(status, 'attended', 'missed')) {
      return;
    } else if (is(fact, 'not') && is(next, 'subject')) {
      facts[index] = reread(fact, { type: OPPOSITE[status.type] });
    } else if (
      index - statusAt <= 2 &&
      (is(fact, 'nothing') ||
        (is(fact, 'no') && is(next, 'class', 'classes') && !is(facts[index - 1], 'subject')))
    ) {
      facts[statusAt] = reread(status, { type: OPPOSITE[status.type] });
      facts[index] = reread(fact, { type: 'all' });
    }
  });
  return facts;
}
