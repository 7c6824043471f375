import { mondayOf, weekdayOnOrAfter } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import { Clause } from '../clauses/clause';
import { dateOf } from '../clauses/days';
import { isBareWeekday } from '../clauses/spokenRanges';
import { forSubject, soleName } from '../clauses/subjects';
import { endsBeforeStart, takeTimes } from '../clauses/times';
import type { Proposal } from '../proposals';
import { implied, is } from '../recognisers/facts';
import type { Fact, SpokenDay } from '../recognisers/facts';
import { ENDS_BEFORE_START } from './refusals';
import { takeKind, takeRoom } from './slot';

/** With no other "to", the range in "move maths from 9 to 11" is the old time and the new. */
function withDestination(facts: readonly Fact[]): readonly Fact[] {
  if (facts.some((fact) => is(fact, 'to'))) return facts;
  return facts.flatMap((fact) => {
    if (is(fact, 'dash') && !fact.text) return [implied({ type: 'to' })];
    if (is(fact, 'link') && fact.word === 'for') return [implied({ type: 'to' })];
    if (!is(fact, 'time') || !fact.end || !fact.word.includes('to')) return [fact];
    return [
      implied({ type: 'time', start: fact.start }),
      implied({ type: 'to' }),
      implied({ type: 'time', start: fact.end }),
    ];
  });
}

/** "To Saturday from tomorrow" says the same as "from tomorrow to Saturday". */
function withOriginFirst(facts: readonly Fact[]): readonly Fact[] {
  const to = facts.findIndex((fact) => is(fact, 'to'));
  const from = facts.findIndex(
    (fact, at) => at > to && is(fact, 'from') && is(facts[at + 1], 'day'),
  );
  if (to < 0 || from < 0) return facts;
  return [...facts.slice(0, to), ...facts.slice(from), ...facts.slice(to, from)];
}

/** A weekday lies in the class's own week, if that day is still to come. */
function destinationDate(day: SpokenDay, from: LocalDate, clause: Clause): LocalDate | undefined {
  if (!isBareWeekday(day)) return dateOf(day, clause, 'ahead');
  const inSameWeek = weekdayOnOrAfter(mondayOf(from), day.weekday);
  return inSameWeek > clause.today
    ? inSameWeek
    : dateOf(day, clause, 'ahead', from > clause.today ? from : clause.today);
}

export function readMove(clause: Clause): Proposal[] {
  const facts = withOriginFirst(withDestination(clause.facts));
  const divide = facts.findIndex((fact) => is(fact, 'to'));
  const source = new Clause(divide < 0 ? facts : facts.slice(0, divide), clause.context);
  const destination = new Clause(divide < 0 ? [] : facts.slice(divide), clause.context);

  const subject = source.take('subject');
  const [fromDay, toDay] = [source.take('day'), destination.take('day')];
  const date = fromDay
    ? dateOf(fromDay.day, clause, clause.has('past') ? 'nearest' : 'ahead')
    : clause.today;
  const toDate = toDay && date ? destinationDate(toDay.day, date, clause) : date;
  const fromStart = takeTimes(source, ['at', 'from', 'day']).start;
  const times = takeTimes(destination, ['at', 'to', 'day']);
  const details = { ...times, kind: takeKind(source), room: takeRoom(destination) };

  if (!subject && !clause.has('class') && !details.kind) return [{ intent: 'unknown' }];
  if (endsBeforeStart(times)) return ENDS_BEFORE_START;
  const isClear =
    source.isSpent('move', 'set', 'future', 'morning', 'evening') && destination.isSpent();
  if (!subject || !date || !toDate || !isClear || !(toDay ?? times.start ?? details.room)) {
    return [
      {
        intent: 'editor',
        editor: 'slot',
        subject: soleName(subject),
        date: toDay && toDate,
        ...details,
      },
    ];
  }
  return forSubject(subject, (name) => [
    { intent: 'moveClass', subject: name, date, fromStart, toDate, ...details },
  ]);
}
