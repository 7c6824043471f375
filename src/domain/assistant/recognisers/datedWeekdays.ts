import { is } from './facts';
import type { Fact, SpokenDay } from './facts';

function together(a: SpokenDay, b: SpokenDay): SpokenDay | null {
  const [named, dated] = a.form === 'weekday' ? [a, b] : [b, a];
  const isDate = dated.form === 'written' || dated.form === 'relative';
  return named.form === 'weekday' && isDate && !dated.weekday
    ? { ...dated, weekday: named.weekday }
    : null;
}

/** "Mon 13/3", "26 Jan (Tue)" and "tomorrow Friday" each name one day, not two. */
export function withDatedWeekdays(facts: readonly Fact[]): Fact[] {
  const result: Fact[] = [];
  for (const fact of facts) {
    const isDate = is(fact, 'day') && fact.day.form === 'written';
    const reach = isDate && is(result.at(-1), 'comma') ? 2 : 1;
    const previous = result.at(-reach);
    const day = is(previous, 'day') && is(fact, 'day') && together(previous.day, fact.day);
    if (day)
      result.splice(-reach, reach, {
        ...previous,
        day,
        text: previous.text + fact.gap + fact.text,
      });
    else result.push(fact);
  }
  return result;
}
