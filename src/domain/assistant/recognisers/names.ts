import { groupBy } from '../../../utils/collections';
import type { Match } from '../text/patterns';
import { tokenise } from '../text/tokens';
import type { Token } from '../text/tokens';

/** "CS-201", "cs 201" and "CS201" are one name, but "C" and "C++" are two. */
function keyOf({ shape, word }: Token): string {
  if (word === '&') return 'and';
  return shape === 'sign' && !'+#'.includes(word) ? '' : word;
}

/** Finds the student's own names, typed in full, whatever their case, accents and spacing. */
export class NameIndex {
  private readonly entries: Map<string, { name: string }[]>;
  private readonly beginnings = new Set<string>();

  constructor(entries: readonly { spelling: string; name: string }[]) {
    this.entries = groupBy(entries, ({ spelling }) => tokenise(spelling).map(keyOf).join(''));
    for (const key of this.entries.keys()) {
      for (let end = 1; end <= key.length; end += 1) this.beginnings.add(key.slice(0, end));
    }
  }

  /** `mayEndAt` turns down a name whose last token is better read with what follows it. */
  matchAt(
    tokens: readonly Token[],
    start: number,
    mayEndAt: (at: number) => boolean,
  ): Match<string[]> | null {
    let match: Match<string[]> | null = null;
    let key = '';
    for (let at = start, token = tokens[at]; token; at += 1, token = tokens[at]) {
      const piece = keyOf(token);
      key += piece;
      if (!this.beginnings.has(key)) break;
      const found = piece && mayEndAt(at) && this.entries.get(key);
      if (found)
        match = { length: at - start + 1, value: [...new Set(found.map(({ name }) => name))] };
    }
    return match;
  }
}
