import { QUESTION_OPENERS, STATUSES } from '../recognisers/facts';
import type { Fact, FactType } from '../recognisers/facts';

/** A clause has each role once, so a role that comes again starts the next clause. */
const TYPES_BY_ROLE = {
  verb: [
    ...STATUSES,
    ...QUESTION_OPENERS,
    'no',
    'extra',
    'move',
    'drop',
    'holiday',
    'off',
    'got',
    'newSubject',
    'newSubjects',
    'target',
  ],
  subject: ['subject', 'word'],
  kind: ['lecture', 'lab', 'tutorial'],
  day: ['day'],
  time: ['time'],
  grade: ['grade'],
  credits: ['credits'],
  semester: ['semester'],
  figure: ['number', 'percent', 'count'],
} satisfies Record<string, FactType[]>;

export type Role = keyof typeof TYPES_BY_ROLE;

const ROLES = new Map<FactType, Role>(
  Object.entries(TYPES_BY_ROLE).flatMap(([role, types]) =>
    types.map((type) => [type, role as Role] as const),
  ),
);

export function roleOf(fact: Fact | undefined): Role | undefined {
  return fact && ROLES.get(fact.type);
}

/** In the order in which they first appear. */
export function rolesIn(facts: readonly Fact[]): Role[] {
  return [...new Set(facts.map(roleOf))].filter((role) => role !== undefined);
}

/** From the first fact in a role to the last, with whatever stands between them. */
export function stretchOf(facts: readonly Fact[], role: Role): Fact[] {
  const roles = facts.map(roleOf);
  return roles.includes(role) ? facts.slice(roles.indexOf(role), roles.lastIndexOf(role) + 1) : [];
}

export function hasAny(facts: readonly Fact[], ...types: FactType[]): boolean {
  return facts.some(({ type }) => types.includes(type));
}

/** No sentence that makes sense is longer. The limit keeps the work for any one clause bounded. */
export const MAX_CLAUSE_FACTS = 60;
