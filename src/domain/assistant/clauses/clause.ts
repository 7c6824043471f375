import type { LocalDate } from '@leeway/protocol/dates';
import type { ParseContext } from '../proposals';
import { is } from '../recognisers/facts';
import type { Fact, FactOf, FactType } from '../recognisers/facts';
import { hasAny } from './roles';

/** Grammar, which any sentence may have left over. */
const GRAMMAR: FactType[] = [
  'filler',
  'because',
  'link',
  'at',
  'on',
  'to',
  'from',
  'between',
  'dash',
  'and',
  'comma',
  'but',
  'stop',
  'past',
  'present',
  'class',
  'classes',
];

/**
 * The facts of one clause. An intent takes those that it understands, and may make a complete
 * proposal only if none that matters is left.
 */
export class Clause {
  readonly facts: readonly Fact[];
  readonly context: ParseContext;
  readonly today: LocalDate;
  private readonly taken = new Set<Fact>();

  constructor(facts: readonly Fact[], context: ParseContext) {
    this.facts = facts;
    this.context = context;
    this.today = context.now.slice(0, 10);
  }

  has(...types: FactType[]): boolean {
    return hasAny(this.facts, ...types);
  }

  /** Those of these types that are not yet taken. */
  left<T extends FactType>(...types: readonly T[]): FactOf<T>[] {
    return this.facts.filter(
      (fact): fact is FactOf<T> => is(fact, ...types) && !this.taken.has(fact),
    );
  }

  take<T extends FactType>(...types: readonly T[]): FactOf<T> | undefined {
    const [fact] = this.left(...types);
    if (fact) this.taken.add(fact);
    return fact;
  }

  use(facts: readonly Fact[]): void {
    for (const fact of facts) this.taken.add(fact);
  }

  beside(fact: Fact, offset: number): Fact | undefined {
    return this.facts[this.facts.indexOf(fact) + offset];
  }

  /** Whether nothing is left but grammar and the types that are `harmless` to this intent. */
  isSpent(...harmless: FactType[]): boolean {
    return this.facts.every(
      (fact) => this.taken.has(fact) || GRAMMAR.includes(fact.type) || harmless.includes(fact.type),
    );
  }
}
