import { CLASS_KINDS } from '@leeway/protocol/classes';
import type { ClassKind } from '@leeway/protocol/classes';
import type { Clause } from '../clauses/clause';
import { takeDates, takeWeekdays } from '../clauses/days';
import { isBareWeekday } from '../clauses/spokenRanges';
import { forSubject, isCourseCode, soleName, takeNewName } from '../clauses/subjects';
import { endsBeforeStart, takeTimes } from '../clauses/times';
import type { ClassFields, Proposal } from '../proposals';
import { is } from '../recognisers/facts';
import { ACTIVITIES } from '../vocabulary/courses';
import { ENDS_BEFORE_START } from './refusals';

export function takeKind(clause: Clause): ClassKind | undefined {
  const kind = clause.take(...CLASS_KINDS)?.type;
  if (kind) clause.use(clause.left(kind));
  return kind;
}

export function takeRoom(clause: Clause): string | undefined {
  const named = clause.take('room', 'code');
  if (named) {
    clause.take('roomLabel');
    return is(named, 'room') ? named.room : named.text;
  }
  const number = clause.left('number').find(({ word }) => word.length >= 3 && /^\d/.test(word));
  if (number) clause.use([number]);
  return number?.text;
}

/** With no subject beside it, "Library" or "Seminar" is what the period is called. */
function takeActivity(clause: Clause): string | undefined {
  if (clause.has('subject', 'word', 'at', 'roomLabel')) return undefined;
  const fact = clause
    .left('room', 'tutorial')
    .find(({ text }) => ACTIVITIES.has(text.toLowerCase()));
  if (fact) clause.use([fact]);
  return fact?.text;
}

function takeNewSubject(clause: Clause): Pick<ClassFields, 'newSubject' | 'code'> {
  const codes = clause.left('code').filter(isCourseCode);
  const newSubject = takeNewName(clause) ?? takeActivity(clause);
  const code = newSubject
    ? codes.find((fact) =>
        [-1, 1].some((offset) => is(clause.beside(fact, offset), 'word', 'subject')),
      )
    : codes.find((fact) => !clause.has('subject') && clause.facts[0] === fact);
  if (code) clause.use([code]);
  return { newSubject: newSubject ?? code?.text, code: code?.text };
}

/** A weekly slot or, on a date or with a word such as "extra", a single class. */
export function readClass(clause: Clause): Proposal[] {
  const isExtra =
    clause.has('extra') ||
    (clause.has('day') && !clause.left('day').some(({ day }) => isBareWeekday(day)));
  const dates = isExtra
    ? (takeDates(clause, clause.has('past') ? 'back' : 'ahead') ?? []).map(({ date }) => date)
    : [];
  const weekdays = takeWeekdays(clause);
  const { start, end } = takeTimes(clause, ['at', 'day', 'from']);
  const fresh = takeNewSubject(clause);
  const known = clause.take('subject');
  const kind =
    takeKind(clause) ??
    (/\blab/i.test(soleName(known)?.split(' ').at(-1) ?? '') ? 'lab' : undefined);
  const room = takeRoom(clause);

  const hasDay = dates.length + weekdays.length > 0;
  const isClear = clause.isSpent(
    'add',
    'extra',
    'schedule',
    'future',
    'subjectWord',
    isExtra ? 'extra' : 'weekly',
  );
  const isAboutClass = Boolean(known ?? kind ?? room) || clause.has('class', 'extra');
  const details = [
    known,
    kind,
    room,
    start,
    hasDay,
    clause.has('class'),
    clause.has('add', 'extra'),
  ].filter(Boolean);
  if (isAboutClass ? details.length < 2 : !end) return [{ intent: 'unknown' }];
  if (endsBeforeStart({ start, end })) return ENDS_BEFORE_START;

  const build = (subject: Pick<ClassFields, 'subject' | 'newSubject' | 'code'>): Proposal[] => {
    // "Football tomorrow 4-5" is more likely a plan than a class of a new subject.
    const isNamed = subject.subject ?? (subject.newSubject && (!isExtra || isAboutClass));
    if (!isClear || !isNamed || !hasDay || !start || !end) {
      return [
        {
          intent: 'editor',
          editor: 'slot',
          ...subject,
          weekday: weekdays[0],
          weekdays,
          date: dates[0],
          start,
          end,
          room,
          kind,
        },
      ];
    }
    const fields = { ...subject, start, end, room: room ?? '', kind: kind ?? 'lecture' };
    return [
      ...dates.map((date): Proposal => ({ intent: 'extraClass', date, ...fields })),
      ...weekdays.map((weekday): Proposal => ({ intent: 'slot', weekday, ...fields })),
    ];
  };
  if (!known) return build(fresh);
  return isClear
    ? forSubject(known, (subject) => build({ subject }))
    : build({ subject: soleName(known) });
}
