import { is, QUESTION_OPENERS, SEPARATORS, STATUSES } from '../recognisers/facts';
import type { Fact } from '../recognisers/facts';
import { hasAny, MAX_CLAUSE_FACTS, roleOf, rolesIn } from './roles';
import type { Role } from './roles';

const LOOK_AROUND = 6;

const isListed = (role: Role | undefined): boolean => role === 'subject' || role === 'day';
const strengthOf = (fact: Fact | undefined): number =>
  SEPARATORS.findIndex((type) => type === fact?.type);

/** The roles from `start` up to the next separator. */
function rolesAhead(facts: readonly Fact[], start: number): Role[] {
  const ahead = facts.slice(start, start + LOOK_AROUND);
  const end = ahead.findIndex((fact) => is(fact, ...SEPARATORS));
  return rolesIn(end < 0 ? ahead : ahead.slice(0, end));
}

/** Where to cut between a role's two appearances: at a separator, unless that only joins a list. */
function cutBetween(facts: readonly Fact[], earlier: number, again: number): number {
  let best = { at: again, score: -1 };
  let before = roleOf(facts[earlier]);
  for (let at = earlier + 1; at < again; at += 1) {
    before = roleOf(facts[at]) ?? before;
    const strength = strengthOf(facts[at]);
    if (strength < 0 || !before) continue;

    const joinsList =
      isListed(before) && is(facts[at], 'and', 'comma') && rolesAhead(facts, at + 1)[0] === before;
    if (joinsList && rolesAhead(facts, again).includes(before)) continue;
    const score = joinsList ? strength : SEPARATORS.length + Math.max(strength, 1);
    if (score >= best.score) best = { at: is(facts[at], 'questionMark') ? at + 1 : at, score };
  }
  return best.at;
}

function cutAtRepeats(facts: readonly Fact[]): Fact[][] {
  const pieces: Fact[][] = [];
  const lastSeen = new Map<Role, number>();
  const daysLead = rolesIn(facts)[0] === 'day';
  let start = 0;
  let previous: Role | undefined;

  facts.forEach((fact, index) => {
    const role = roleOf(fact);
    if (!role) return;
    // In "mon maths 9-10 physics 10-11 tue …", Tuesday opens a class though physics has no day.
    const rival = role === 'day' && daysLead ? (lastSeen.get('time') ?? -1) : -1;
    const earlier = Math.max(lastSeen.get(role) ?? -1, rival);
    if (earlier >= start && !(role === previous && isListed(role))) {
      const cut = cutBetween(facts, earlier, index);
      pieces.push(facts.slice(start, cut));
      start = cut;
    }
    lastSeen.set(role, index);
    previous = role;
  });
  return [...pieces, facts.slice(start)];
}

function standsAlone(piece: readonly Fact[]): boolean {
  const roles = rolesIn(piece);
  if (hasAny(piece, ...QUESTION_OPENERS) && is(piece[0], ...SEPARATORS)) return true;
  if (hasAny(piece, 'subject', 'time')) return roles.length > 1 || is(piece[0], ...SEPARATORS);
  if (hasAny(piece, 'word') && hasAny(piece, 'grade', 'credits', 'count')) return true;
  return (
    roles.includes('verb') &&
    (roles.includes('kind') ||
      hasAny(piece, 'word', 'day', 'all', 'number', 'percent', 'gpa', 'next', 'attendance'))
  );
}

/** Questions, moves and exceptions repeat roles within one clause. */
function continues(clause: readonly Fact[], piece: readonly Fact[]): boolean {
  if (!standsAlone(clause) || !standsAlone(piece)) return true;
  // "If I skip maths, what happens?" is one question.
  if (clause[0]?.word === 'ifi') return true;
  if (is(piece[0], 'stop') || is(clause.at(-1), 'questionMark')) return false;
  if (hasAny(clause, ...QUESTION_OPENERS)) {
    return !(hasAny(piece, ...QUESTION_OPENERS) && is(piece[0], ...SEPARATORS));
  }
  const hasVerb = rolesIn(piece).includes('verb');
  // In "Sam missed maths", the unknown word is no class of its own, and must not be let go.
  const lacksClass = hasAny(clause, ...STATUSES) && !hasAny(clause, 'subject', 'time', 'all');
  // Nor is the unknown word of "maths Thursday nites 6-8".
  const lacksTime = !hasAny(clause, 'time') && hasAny(piece, 'time') && !hasAny(piece, 'subject');
  if ((lacksClass || lacksTime) && !hasVerb && !is(piece[0], ...SEPARATORS)) return true;
  if (hasAny(clause, 'drop', 'move') && is(piece[0], 'target')) return true;
  if (hasAny(clause, 'move')) return !hasVerb && !hasAny(piece, 'subject');
  if (hasAny(clause, 'newSubject'))
    return !is(piece[0], ...SEPARATORS) || !rolesIn(piece).includes('subject');
  return hasAny([...clause, ...piece], 'except') && !hasVerb;
}

/** Divides a line's facts into clauses that each say one thing. */
export function splitClauses(facts: readonly Fact[]): Fact[][] {
  const clauses: Fact[][] = [];
  for (const piece of cutAtRepeats(facts)) {
    const clause = clauses.at(-1);
    if (clause && (clause.length > MAX_CLAUSE_FACTS || continues(clause, piece))) {
      for (const fact of piece) clause.push(fact);
    } else clauses.push(piece);
  }
  return clauses;
}
