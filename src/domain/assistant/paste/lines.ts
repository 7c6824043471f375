import { hasAny, MAX_CLAUSE_FACTS, roleOf, rolesIn, stretchOf } from '../clauses/roles';
import type { Role } from '../clauses/roles';
import { shareFacts, withBorrowed } from '../clauses/share';
import { splitClauses } from '../clauses/split';
import { isBareWeekday } from '../clauses/spokenRanges';
import { readClause } from '../intents/readClause';
import type { ParseContext, QuotedProposal } from '../proposals';
import { is, SEPARATORS, STATUSES } from '../recognisers/facts';
import type { Fact } from '../recognisers/facts';
import type { Lexicon } from '../recognisers/scan';
import { textOf } from '../text/tokens';
import { rowsOf } from './fragments';

type Facts = readonly Fact[];

/** What a heading can be, and which clauses below it take it up. */
const HEADINGS: Partial<Record<Role, (clause: Facts) => boolean>> = {
  day: (clause) =>
    hasAny(clause, ...STATUSES, 'extra')
      ? !hasAny(clause, 'count')
      : !rolesIn(clause).includes('verb') &&
        hasAny(clause, 'time', 'subject', 'minutes') &&
        !hasAny(clause, 'grade', 'count'),
  semester: (clause) => hasAny(clause, 'grade'),
  subject: (clause) => hasAny(clause, 'time') && hasAny(clause, 'day') && !hasAny(clause, 'free'),
};

/** The role of a line that only heads those below it, such as "Monday:". */
function headingRole(facts: Facts): Role | undefined {
  const [role, other] = rolesIn(facts);
  const isBare = facts.every(
    (fact) =>
      roleOf(fact) ??
      is(fact, 'filler', 'dash', 'to', 'on', 'link', 'and', 'comma', 'weekly', 'gradeWord'),
  );
  return role && !other && isBare && role in HEADINGS && facts.length <= MAX_CLAUSE_FACTS
    ? role
    : undefined;
}

function underHeadings(clause: Facts, headings: ReadonlyMap<Role, Facts>): Facts {
  const roles = rolesIn(clause);
  return [...headings].reduce(
    (facts, [role, heading]) =>
      !roles.includes(role) && HEADINGS[role]?.(clause) ? withBorrowed(facts, heading) : facts,
    clause,
  );
}

/** Among a timetable's days, "Sat: off" is said of every week and not of one date. */
function isFreeWeekday([first, ...rest]: Facts): boolean {
  const opens = is(first, 'day') ? isBareWeekday(first.day) : is(first, 'no', 'off', 'holiday');
  return (
    opens &&
    rest.every((fact) => is(fact, 'no', 'off', 'holiday', 'class', 'classes', 'dash', 'filler'))
  );
}

/** Reads sentences, one or more to a line, under any headings among them. */
export function readLines(
  lines: readonly string[],
  lexicon: Lexicon,
  context: ParseContext,
): QuotedProposal[] {
  const headings = new Map<Role, Facts>();
  const rows = rowsOf(lines, lexicon);
  const isTimetable = rows.some(({ facts }) => hasAny(facts, 'time'));

  return rows.flatMap(({ line, facts }, row) => {
    const role = headingRole(facts);
    const below = rows[row + 1]?.facts ?? [];
    const headsNext =
      role !== 'subject' || (HEADINGS.subject?.(below) && !rolesIn(below).includes('subject'));
    if (role && headsNext) {
      headings.set(role, stretchOf(facts, role));
      return [];
    }
    if (isTimetable && headings.has('day') && isFreeWeekday(facts)) return [];
    if (rolesIn(facts).includes('subject')) headings.delete('subject');
    // An unreadable heading may be a day, so the lines below it are not the last day's.
    if (role && !hasAny(facts, 'subject') && facts.filter(roleOf).length === 1)
      headings.delete('day');

    const clauses = splitClauses(facts);
    return shareFacts(clauses).flatMap((clause, index) => {
      const own = clauses[index] ?? [];
      const words =
        clauses.length > 1 ? textOf(own.slice(is(own[0], ...SEPARATORS) ? 1 : 0)) : line.trim();
      const whole = underHeadings(clause, headings);
      const quote = hasAny(own, 'day')
        ? words
        : `${textOf(stretchOf(whole, 'day'))} ${words}`.trim();
      const proposals = readClause(whole, context);
      const opensDay =
        rolesIn(own)[0] === 'day' &&
        !rolesIn(own).includes('verb') &&
        own.length <= MAX_CLAUSE_FACTS;
      if (opensDay) headings.set('day', stretchOf(own, 'day'));
      return proposals.map((proposal) => ({ ...proposal, quote }));
    });
  });
}
