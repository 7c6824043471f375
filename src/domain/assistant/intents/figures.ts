import type { Clause } from '../clauses/clause';
import { forSubject, soleName, takeSubjects } from '../clauses/subjects';
import type { Proposal } from '../proposals';
import { is } from '../recognisers/facts';
import { refuse } from './refusals';

export function readTarget(clause: Clause): Proposal[] {
  // "From 75 to 80" gives the old figure first.
  clause.use(
    clause.left('number', 'percent').filter((fact) => is(clause.beside(fact, -1), 'from')),
  );
  const pct = clause.take('percent', 'number')?.value;
  const subjects = takeSubjects(clause);

  const isClear = clause.isSpent(
    'target',
    'need',
    'set',
    'add',
    'drop',
    'move',
    'atLeast',
    'attendance',
    'overall',
    'all',
    'subjectWord',
    'campus',
    'now',
  );
  if (pct === undefined || !isClear) {
    return clause.has('target') && !clause.has('gpa')
      ? [{ intent: 'editor', editor: 'target', subject: soleName(subjects[0]) }]
      : [{ intent: 'unknown' }];
  }
  if (!Number.isInteger(pct) || pct < 1 || pct > 100) {
    return refuse('outOfRange', 'A target is a whole number from 1 to 100.');
  }
  if (subjects.length === 0) return [{ intent: 'target', pct }];
  return subjects.flatMap((fact) =>
    forSubject(fact, (subject) => [{ intent: 'target', pct, subject }]),
  );
}

/** "18 maths classes out of 22". */
function takeSplitCount(clause: Clause): { part: number; of: number } | undefined {
  const [part, whole] = [clause.take('number'), clause.take('outOf')];
  return part && whole && Number.isInteger(part.value)
    ? { part: Math.abs(part.value), of: whole.value }
    : undefined;
}

export function readOpeningCount(clause: Clause): Proposal[] {
  const count = clause.take('count') ?? takeSplitCount(clause);
  const fact = clause.take('subject');
  const status = clause.take('attended', 'missed');
  clause.use(clause.left('semester').filter(({ offset }) => offset === 0));

  if (
    !count ||
    !fact ||
    !clause.isSpent('soFar', 'withToday', 'attendance', 'overall', 'set', 'now')
  ) {
    const isAboutAttendance =
      status ?? (clause.has('soFar', 'attendance') || (fact && !clause.has('got', 'doubt')));
    return isAboutAttendance
      ? [{ intent: 'editor', editor: 'openingCount', subject: soleName(fact) }]
      : [{ intent: 'unknown' }];
  }
  if (count.part < 0 || count.part > count.of)
    return refuse('outOfRange', 'That is more classes than were held.');

  const attended = is(status, 'missed') ? count.of - count.part : count.part;
  const includesToday = clause.has('withToday') || undefined;
  return forSubject(fact, (subject) => [
    { intent: 'openingCount', subject, attended, held: count.of, includesToday },
  ]);
}
