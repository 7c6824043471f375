import { addDays } from '@leeway/protocol/dates';
import type { Clause } from '../clauses/clause';
import { takeRanges } from '../clauses/days';
import { nameRun } from '../clauses/subjects';
import type { Proposal } from '../proposals';
import { is } from '../recognisers/facts';
import { isCapitalised, textOf } from '../text/tokens';
import { COURSE_WORDS } from '../vocabulary/courses';
import { refuse } from './refusals';

const MAX_LABEL_FACTS = 4;

/** The occasion: "Diwali break", "holiday for Pongal", "holiday tomorrow (strike)". */
function takeLabel(clause: Clause): string | undefined {
  const [first] = clause.left('word');
  if (!first) return undefined;
  const run = nameRun(clause, first, ['holiday']);
  const before = clause.beside(first, -1);
  const isSetApart =
    is(before, 'link', 'comma', 'dash', 'because') ||
    before?.word === ':' ||
    first.gap.includes('(');
  const isLabel =
    isSetApart ||
    is(run.at(-1), 'holiday') ||
    run.at(-1)?.word === 'day' ||
    run.every(isCapitalised);
  const isPlain = run.every(
    (fact) => !is(fact, 'number', 'subject') && !COURSE_WORDS.has(fact.word),
  );
  if (!isLabel || !isPlain || run.length > MAX_LABEL_FACTS) return undefined;
  clause.use(run);
  return textOf(run);
}

export function readHoliday(clause: Clause): Proposal[] {
  const named = takeRanges(clause, clause.has('past') ? 'back' : 'ahead') ?? [];
  const [first] = named;
  const days =
    named.length === 1 && first?.from === first?.until ? clause.take('dayCount') : undefined;
  const ranges =
    first && days ? [{ from: first.from, until: addDays(first.from, days.value - 1) }] : named;
  const label = takeLabel(clause);

  if (ranges.some(({ from, until }) => until < from)) {
    return refuse('endBeforeStart', 'The last day cannot be before the first.');
  }
  clause.use(
    clause.left('no').filter((no) => is(clause.beside(no, 1), 'class', 'classes', 'campus', 'all')),
  );
  if (
    ranges.length === 0 ||
    !clause.isSpent('holiday', 'off', 'campus', 'all', 'future', 'add', 'set', 'cancelled') ||
    (clause.has('cancelled') && !clause.has('classes', 'all', 'campus'))
  ) {
    return clause.has('holiday', 'day', 'classes')
      ? [{ intent: 'editor', editor: 'holiday', ...ranges[0] }]
      : [{ intent: 'unknown' }];
  }
  return ranges.map((range) => ({ intent: 'holiday', ...range, label }));
}
