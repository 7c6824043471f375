import { Clause } from '../clauses/clause';
import { MAX_CLAUSE_FACTS, rolesIn } from '../clauses/roles';
import { dateOf } from '../clauses/days';
import { isBareWeekday } from '../clauses/spokenRanges';
import type { ParseContext, Proposal } from '../proposals';
import { is, QUESTION_OPENERS, STATUSES } from '../recognisers/facts';
import type { Fact } from '../recognisers/facts';
import { readGrade, readSubject } from './courses';
import { readOpeningCount, readTarget } from './figures';
import { readHoliday } from './holiday';
import { readMarks } from './mark';
import { readMove } from './move';
import { readQuestion } from './question';
import { readClass } from './slot';

type Intent = [fits: (clause: Clause) => boolean, read: (clause: Clause) => Proposal[]];

/** "Physics attendance" and "tomorrow's classes" ask without a question word. */
function isBareQuestion(clause: Clause): boolean {
  const saysMore = rolesIn(clause.facts).some((role) =>
    ['verb', 'time', 'figure', 'grade'].includes(role),
  );
  const namesDay = clause.has('classes', 'all') && clause.has('day') && !clause.has('subject');
  return (
    !saysMore &&
    !clause.has('add', 'set') &&
    clause.facts[0]?.word !== 'put' &&
    (namesDay || clause.has('gpa', 'attendance', 'next', 'schedule'))
  );
}

function isHoliday(clause: Clause): boolean {
  if (clause.has('subject', 'take', 'attended', 'missed', 'excused')) return false;
  const isAllAhead =
    clause.has('all', 'classes', 'campus') &&
    clause.left('day').some(({ day }) => {
      const outlook = clause.has('past')
        ? 'back'
        : clause.has('present', 'future')
          ? 'ahead'
          : 'nearest';
      return (dateOf(day, clause, outlook) ?? '') > clause.today;
    });
  const hasNoClasses = clause
    .left('no')
    .some((no) => is(clause.beside(no, 1), 'class', 'classes', 'campus', 'all'));
  return clause.has('holiday', 'off') || hasNoClasses || (clause.has('cancelled') && isAllAhead);
}

/** A lunch hour or a free period in a pasted timetable. There is nothing to save for it. */
function isBreak(clause: Clause): boolean {
  const isNamed =
    clause.has('free') ||
    (clause.has('time') &&
      clause.has('holiday', 'off', 'no') &&
      !clause.facts.some(({ word }) => word.startsWith('hol')));
  return isNamed && clause.isSpent('free', 'holiday', 'off', 'no', 'time', 'day', 'minutes');
}

function isNewSubject(clause: Clause): boolean {
  const hasGrade =
    clause.has('got', 'gradeWord') ||
    clause.left('grade').some((grade) => !is(clause.beside(grade, 1), 'word'));
  if (hasGrade || clause.has('time', 'day')) return false;
  const isAdded =
    clause.has('add', 'subjectWord', 'code') && clause.has('credits') && !clause.has('grade');
  return (
    isAdded ||
    clause.has('newSubject', 'newSubjects') ||
    (is(clause.facts[0], 'subjectWord') && clause.facts[1]?.word === ':')
  );
}

/** "Change" moves a class only if it is dated. With a bare weekday it may mean the weekly slot. */
function isMove(clause: Clause): boolean {
  const [first] = clause.left('day', 'to');
  const isDated = is(first, 'day') && !isBareWeekday(first.day);
  return (
    clause.has('move') ||
    (isDated && clause.has('to') && clause.facts[0]?.word === 'change' && !clause.has(...STATUSES))
  );
}

/** The first that fits reads the clause. */
const INTENTS: Intent[] = [
  [
    (clause) => clause.has(...QUESTION_OPENERS, 'questionMark') || isBareQuestion(clause),
    readQuestion,
  ],
  [isBreak, () => []],
  [isNewSubject, readSubject],
  [(clause) => clause.has('count', 'outOf'), readOpeningCount],
  [
    (clause) => clause.has('target') || (clause.has('need', 'set') && clause.has('percent')),
    readTarget,
  ],
  [isMove, readMove],
  [isHoliday, readHoliday],
  [(clause) => clause.has(...STATUSES, 'no', 'off', 'drop'), readMarks],
  [
    (clause) => clause.has('grade', 'got', 'gradeWord', 'credits') && !clause.has('time'),
    readGrade,
  ],
];

export function readClause(facts: readonly Fact[], context: ParseContext): Proposal[] {
  if (facts.length > MAX_CLAUSE_FACTS) return [{ intent: 'unknown' }];
  const clause = new Clause(facts, context);
  const read = INTENTS.find(([fits]) => fits(clause))?.[1] ?? readClass;
  return read(clause);
}
