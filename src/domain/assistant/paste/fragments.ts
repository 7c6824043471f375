import { hasAny, rolesIn } from '../clauses/roles';
import type { Fact } from '../recognisers/facts';
import type { Lexicon } from '../recognisers/scan';
import { recognise } from '../recognisers/settle';

const BULLET = /^\s*(?:[-*•>#]+|\d{1,2}[.)])\s+/;
/** What a chat app puts before each message that is copied: a date, a time and the sender. */
const CHAT_PREFIX =
  /^(?:\[[\d/.:, \u202fapm]{9,28}\]|[\d/.]{6,10}, [\d: \u202fapm]{4,11} -) [^:]{1,40}: /i;

export interface Row {
  line: string;
  facts: readonly Fact[];
}

/** Whether the second line holds just what the first lacks to be a class. */
function completes({ facts: first }: Row, { facts: second }: Row): boolean {
  const parts = [first, second].map((facts) =>
    rolesIn(facts)
      .filter((role) => role !== 'kind')
      .join(),
  );
  const isRoom = parts[1] === '' && hasAny(second, 'room', 'code');
  if (isRoom) return hasAny(first, 'time') && !hasAny(first, 'room', 'code');
  return (
    parts.includes('time') &&
    (parts.includes('subject') || (parts[1] === '' && hasAny(second, 'free')))
  );
}

/** Lines and their facts. A class whose time, name and room each have a line becomes one. */
export function rowsOf(lines: readonly string[], lexicon: Lexicon): Row[] {
  const rowOf = (line: string): Row => ({ line, facts: recognise(line, lexicon) });
  const rows: Row[] = [];
  let joined = 0;
  for (const line of lines.filter((each) => /[^\s\-=_*|:,;`]/.test(each))) {
    const row = rowOf(line.replace(CHAT_PREFIX, '').replace(BULLET, ''));
    const last = rows.at(-1);
    joined =
      last && joined < 2 && !hasAny(last.facts, 'free') && completes(last, row) ? joined + 1 : 0;
    if (last && joined > 0) rows.splice(-1, 1, rowOf(`${last.line}\t${row.line}`));
    else rows.push(row);
  }
  return rows;
}
