import { implied, is, STATUSES } from '../recognisers/facts';
import type { Fact } from '../recognisers/facts';
import { hasAny, MAX_CLAUSE_FACTS, roleOf, rolesIn, stretchOf } from './roles';

type Facts = readonly Fact[];

/** What a clause takes from its neighbour, which comes before it unless `isLater`. */
type Loan = (clause: Facts, neighbour: Facts, isLater: boolean) => Fact[];

const isMark = (facts: Facts): boolean => hasAny(facts, ...STATUSES, 'no');
const hasVerb = (facts: Facts): boolean => rolesIn(facts).includes('verb');
const hasTimeRange = (facts: Facts): boolean => facts.some((fact) => is(fact, 'time') && fact.end);

function looksAhead(facts: Facts): boolean {
  return facts.some(
    (fact) =>
      is(fact, 'future', 'present') ||
      (is(fact, 'day') && fact.day.form === 'relative' && fact.day.days > 0),
  );
}

const lendVerb: Loan = (clause, neighbour, isLater) => {
  if (hasVerb(clause) || hasAny(clause, 'grade')) return [];
  const fits = hasTimeRange(clause)
    ? hasAny(neighbour, 'extra') || (isMark(neighbour) && hasTimeRange(neighbour))
    : isMark(neighbour) || hasAny(neighbour, 'target', 'drop', 'move', 'newSubject', 'newSubjects');
  if (!fits || (isLater && rolesIn(neighbour)[0] === 'verb')) return [];
  // Whatever casts doubt on the verb goes with it.
  const doubts = hasAny(neighbour, 'subject') && isMark(neighbour) ? (['word'] as const) : [];
  return neighbour.filter(
    (fact) =>
      roleOf(fact) === 'verb' || is(fact, 'doubt', 'not', 'past', 'present', 'future', ...doubts),
  );
};

const lendDays: Loan = (clause, neighbour, isLater) => {
  if (hasAny(clause, 'day', 'count') || isMark(clause) !== isMark(neighbour)) return [];
  const daysLead = rolesIn(neighbour)[0] === 'day';
  if (!isMark(clause)) {
    const isSameKind = hasAny(clause, 'time') && hasVerb(clause) === hasVerb(neighbour);
    return (isSameKind || (daysLead && !hasVerb(clause) && !hasAny(clause, 'grade'))) &&
      !(isLater && daysLead)
      ? stretchOf(neighbour, 'day')
      : [];
  }
  const isNewSentence = is((isLater ? neighbour : clause)[0], 'stop');
  const isOtherTense =
    looksAhead(neighbour) &&
    hasAny(clause, 'attended', 'missed') &&
    !hasAny(neighbour, 'attended', 'missed');
  const reaches = daysLead ? !isLater : !isNewSentence;
  return reaches && !isOtherTense ? stretchOf(neighbour, 'day') : [];
};

const lendSubject: Loan = (clause, neighbour, isLater) => {
  if (
    rolesIn(clause).includes('subject') ||
    hasAny(clause, 'all', 'campus', 'no', 'classes', 'free', 'holiday')
  )
    return [];
  const fits = isMark(clause)
    ? isMark(neighbour)
    : hasAny(clause, 'time') && hasAny(neighbour, 'time');
  if (!fits || (isLater && rolesIn(neighbour)[0] === 'subject')) return [];
  const kind = rolesIn(clause).includes('kind') ? [] : stretchOf(neighbour, 'kind');
  // A room that is named before any day or time goes with the subject.
  const [first] = neighbour.filter((fact) => is(fact, 'room', 'day', 'time'));
  return [
    ...stretchOf(neighbour, 'subject'),
    ...kind,
    ...(is(first, 'room') && !hasAny(clause, 'room', 'code') ? [first] : []),
    ...neighbour.filter((fact) => is(fact, 'doubt')),
  ];
};

/** "Attended everything but missed maths". */
const lendException: Loan = (clause, neighbour, isLater) => {
  const isWholeDay = isMark(clause) && hasAny(clause, 'all') && !hasAny(clause, 'subject');
  const isExcepted =
    isLater && is(neighbour[0], 'but') && isMark(neighbour) && hasAny(neighbour, 'subject');
  const isSameDay = stretchOf(clause, 'day')[0] === stretchOf(neighbour, 'day')[0];
  const isWholeSubject = !hasAny(neighbour, 'time', 'lecture', 'lab', 'tutorial');
  return isWholeDay && isExcepted && isSameDay && isWholeSubject
    ? [implied({ type: 'except' }), ...stretchOf(neighbour, 'subject')]
    : [];
};

const lendSemester: Loan = (clause, neighbour, isLater) => {
  const isAheadOfIt = isLater && rolesIn(neighbour)[0] === 'semester';
  return hasAny(clause, 'grade') && !hasAny(clause, 'semester') && !isAheadOfIt
    ? stretchOf(neighbour, 'semester')
    : [];
};

/** A stop keeps borrowed facts from being read as one name with the clause's last words. */
export function withBorrowed(clause: Facts, borrowed: Facts): Facts {
  return borrowed.length > 0 ? [...clause, implied({ type: 'stop' }), ...borrowed] : clause;
}

/** Fills in what clauses leave unsaid: the second half of "maths mon 9-10, wed 2-3" is maths too. */
export function shareFacts(clauses: readonly Facts[]): Facts[] {
  const shared = [...clauses];
  const borrow = (loan: Loan, index: number, from: number): void => {
    const [clause, neighbour] = [shared[index], shared[from]];
    if (!clause || !neighbour || neighbour.length > MAX_CLAUSE_FACTS) return;
    shared[index] = withBorrowed(clause, loan(clause, neighbour, from > index));
  };
  for (const loan of [lendVerb, lendDays, lendSubject, lendException, lendSemester]) {
    for (let index = 1; index < shared.length; index += 1) borrow(loan, index, index - 1);
    for (let index = shared.length - 2; index >= 0; index -= 1) borrow(loan, index, index + 1);
  }
  return shared;
}
