import type { MarkStatus } from '../../../types/records';
import type { Clause } from '../clauses/clause';
import { takeDates } from '../clauses/days';
import type { NamedDate, Outlook } from '../clauses/days';
import { forSubject, soleName, takeSubjects } from '../clauses/subjects';
import type { SubjectFact } from '../clauses/subjects';
import { takeTimes } from '../clauses/times';
import type { Proposal } from '../proposals';
import { is, STATUSES } from '../recognisers/facts';
import type { Fact } from '../recognisers/facts';
import { COURSE_WORDS } from '../vocabulary/courses';
import { refuse } from './refusals';
import { takeKind } from './slot';

const MAX_UNSURE_EXCEPTIONS = 2;

/** Undefined where the clause gives two that disagree. An absence with a leave is excused. */
function takeStatus(clause: Clause): MarkStatus | undefined {
  const facts = clause.left(...STATUSES, 'no', 'off', 'drop');
  clause.use(facts);
  const isOwnDayOff = clause.has('off') && clause.take('take') !== undefined;
  const statuses = new Set(
    facts.map((fact) => (is(fact, ...STATUSES) ? fact.type : isOwnDayOff ? 'missed' : 'cancelled')),
  );
  if (statuses.has('excused')) statuses.delete('missed');
  return statuses.size === 1 ? [...statuses][0] : undefined;
}

/** A mark looks back. A cancellation may be news of either kind, so its tense decides. */
function outlookOf(clause: Clause, status: MarkStatus | undefined): Outlook {
  if (clause.has('future')) return 'ahead';
  if (clause.has('past')) return 'back';
  const verbs = clause.facts.filter((fact) => is(fact, ...STATUSES)).map(({ word }) => word);
  if (status !== 'cancelled') return verbs.some((verb) => verb.endsWith('ing')) ? 'ahead' : 'back';
  if (verbs.some((verb) => /did|was/.test(verb))) return 'back';
  return clause.has('present', 'no', 'off', 'drop') || verbs.includes('cancel')
    ? 'ahead'
    : 'nearest';
}

/** Courses in a list that the student does not have, such as the last of "maths and biology". */
function takeStrangers(clause: Clause): Fact[] {
  const strangers = clause.left('word').filter((fact) => {
    const sides = [clause.beside(fact, -1), clause.beside(fact, 1)];
    const isListed =
      sides.some((side) => is(side, 'and', 'comma')) &&
      !sides.some((side) => is(side, 'subject', 'word'));
    return (
      isListed &&
      COURSE_WORDS.has(fact.word) &&
      clause.facts.every((other) => !is(other, 'subject') || other.names.length === 1)
    );
  });
  clause.use(strangers);
  return strangers;
}

function withExceptions(
  [next, ...others]: readonly SubjectFact[],
  build: (except: string[]) => Proposal[],
): Proposal[] {
  if (!next) return build([]);
  return forSubject(next, (name) => withExceptions(others, (except) => build([name, ...except])));
}

function markDays(
  clause: Clause,
  dates: NamedDate[],
  status: MarkStatus,
  exceptions: SubjectFact[],
): Proposal[] | null {
  const isAhead = dates.some(({ date }) => date > clause.today);
  const unsure = exceptions.filter(({ names }) => names.length > 1);
  if (
    (isAhead && exceptions.length > 0) ||
    unsure.length > MAX_UNSURE_EXCEPTIONS ||
    clause.has('drop')
  )
    return null;
  return withExceptions(exceptions, (except) =>
    dates.map(({ date, inRange }) =>
      date > clause.today
        ? { intent: 'holiday', from: date, until: date }
        : {
            intent: 'markDay',
            date,
            status,
            inRange,
            except: except.length > 0 ? except : undefined,
          },
    ),
  );
}

/** Marks for some classes or for whole days. A cancellation that lies ahead drops the class. */
export function readMarks(clause: Clause): Proposal[] {
  const status = takeStatus(clause);
  const named = takeDates(clause, outlookOf(clause, status));
  const isAhead = ({ date }: NamedDate): boolean => date > clause.today;
  // "This week" runs past today, and means the part of it that has been.
  const hasBegun = status !== 'cancelled' && named?.some((day) => day.inRange && !isAhead(day));
  const dates = named?.length
    ? named.filter((day) => !(hasBegun && day.inRange && isAhead(day)))
    : [{ date: clause.today }];
  const except = clause.take('except');
  const subjects = takeSubjects(clause);
  const strangers = subjects.length > 0 && !except ? takeStrangers(clause) : [];
  const { start } = takeTimes(clause);
  const kind = takeKind(clause);

  const offer = (subject?: string): Proposal => ({
    intent: 'editor',
    editor: 'mark',
    subject,
    date: named ? dates[0]?.date : undefined,
    status: clause.has('doubt', 'not') ? undefined : status,
    start,
  });
  const isAboutClass =
    subjects.length > 0 || clause.has('day', 'class', 'classes', 'all') || kind !== undefined;
  const isPlainVerb = clause.facts.some(
    (fact) => is(fact, ...STATUSES) && /ed$|ent$|leave/.test(fact.word) && fact.word !== 'went',
  );
  if ((!isAboutClass && !isPlainVerb) || (clause.has('drop') && !clause.has('day')))
    return [{ intent: 'unknown' }];
  if (status && status !== 'cancelled' && dates.some(isAhead)) {
    return refuse('futureDate', 'A class cannot be marked before its day.');
  }

  const isPresentTense = clause.facts.some(
    ({ type, word }) =>
      (type === 'missed' && /^(miss|dontgo)$/.test(word)) || (type === 'attended' && word === 'go'),
  );
  const isUndatedPlan =
    (clause.has('future') && status !== 'cancelled') ||
    (isPresentTense && !clause.has('day', 'past'));
  const lowered = [
    offer(
      except || (clause.has('word') && !subjects[0]?.isWhole) ? undefined : soleName(subjects[0]),
    ),
  ];
  if (!status || !named || isUndatedPlan) return lowered;

  if (except || subjects.length === 0) {
    const isWholeDay =
      clause.has('all', 'campus', 'take') ||
      dates.some(({ inRange }) => inRange) ||
      (clause.has('classes') && (status === 'cancelled' || except !== undefined));
    const exceptsSubjects =
      !except || (subjects[0] && clause.facts.indexOf(subjects[0]) > clause.facts.indexOf(except));
    const isClear =
      isWholeDay &&
      exceptsSubjects &&
      !start &&
      !kind &&
      clause.isSpent('all', 'campus', 'subjectWord', 'future', 'set');
    return (isClear ? markDays(clause, dates, status, subjects) : null) ?? lowered;
  }

  // "Remove maths on Monday" may mean that class or the weekly slot.
  const mayMeanSlot =
    clause.facts.some(({ type, word }) => type === 'drop' && !word.startsWith('drop')) &&
    clause.facts.some((fact) => is(fact, 'day') && fact.day.form === 'weekday' && !fact.day.which);
  const isOpenEnded =
    clause.has('all') && !clause.has('day') && !clause.facts.some(({ word }) => word === 'both');
  if (mayMeanSlot) return [{ intent: 'unknown' }];
  if (isOpenEnded || !clause.isSpent('all', 'morning', 'evening', 'future', 'now', 'set', 'room'))
    return lowered;

  const which = {
    start,
    kind,
    everyClass: (clause.has('all') && subjects.length === 1) || undefined,
  };
  const isDropped = (day: NamedDate): boolean =>
    isAhead(day) || (clause.has('drop') && day.date === clause.today);
  const marks = subjects.flatMap((fact) =>
    forSubject(fact, (subject) =>
      dates.map((day): Proposal => {
        const reference = { subject, ...day, ...(isNearest(clause, subjects, fact) ? which : {}) };
        return isDropped(day)
          ? { intent: 'dropClass', ...reference }
          : { intent: 'mark', status, ...reference };
      }),
    ),
  );
  return [...marks, ...strangers.map(() => offer())];
}

/** In "maths and physics lab", only physics is a lab. */
function isNearest(clause: Clause, subjects: SubjectFact[], subject: SubjectFact): boolean {
  const detailAt = clause.facts.findIndex((fact) =>
    is(fact, 'time', 'number', 'lecture', 'lab', 'tutorial'),
  );
  return subject === (detailAt < clause.facts.indexOf(subject) ? subjects[0] : subjects.at(-1));
}
