import { wordsOf } from '@leeway/protocol/kindWords';
import type { CalendarClass } from '../../../types/calendar';
import { compareText, groupBy, sumBy } from '../../../utils/collections';
import { cluesIn, keyOf } from './clues';
import type { Clues } from './clues';
import { linesOf } from './fields';
import { basesOf } from './title';
import { saysExam } from './vocabulary';

/** The classes that share a text, so that each text is read once. */
export interface Wording extends Clues {
  firstLine: string;
  classes: CalendarClass[];
}

export function wordingsOf(classes: readonly CalendarClass[]): Wording[] {
  // A long number in a description is the event's id, which would make every text different.
  const alike = groupBy(classes, ({ title, description, categories }) =>
    [title, description.replace(/\b\d{6,}\b/g, ''), categories].join('\n'),
  );
  return [...alike.values()].flatMap((same) =>
    same.slice(0, 1).map((text) => ({
      ...cluesIn(text),
      firstLine: linesOf(text.description)[0] ?? '',
      classes: same,
    })),
  );
}

export function sizeOf(wordings: readonly Wording[]): number {
  return sumBy(wordings, ({ classes }) => classes.length);
}

/** The value that the most classes have, and the share of them that have it. */
export function commonest(
  wordings: readonly Wording[],
  valueOf: (wording: Wording) => string,
): { value: string; share: number } {
  const total = sizeOf(wordings);
  const [top = { value: '', share: 0 }] = [...groupBy(wordings, valueOf)]
    .filter(([value]) => value)
    .map(([value, those]) => ({ value, share: sizeOf(those) / total }))
    .sort((a, b) => b.share - a.share || compareText(a.value, b.value));
  return top;
}

/** The wordings that a code makes one subject. Beside unrelated names, it is a cohort's code. */
function courseAmong(wordings: Wording[]): Wording[] {
  if (wordings.some(({ name, notes }) => !name && !saysExam(notes))) return wordings;
  const main = commonest(wordings, ({ stem }) => stem).value;
  const related = wordings.filter(
    ({ stem, notes }) => saysExam(notes) || stem.includes(main) || main.includes(stem),
  );
  return sizeOf(related) * 2 > sizeOf(wordings) ? related : wordings.filter(({ name }) => !name);
}

/** By code where there is one, and otherwise by name. The keys are the same in a later download. */
export function groupBySubject(wordings: readonly Wording[]): Map<string, Wording[]> {
  const byCode = groupBy(
    wordings.filter(({ code }) => code),
    ({ code }) => wordsOf(code).join(''),
  );
  const codeOf = new Map(
    [...byCode].flatMap(([code, those]) => courseAmong(those).map((one) => [one, code] as const)),
  );
  const uncoded = wordings.filter((one) => !codeOf.has(one)).map((one) => ({ ...one, code: '' }));
  const refOfStem = new Map([
    ...uncoded.map(({ stem }) => [stem, stem] as const),
    ...[...codeOf].map(([{ stem }, code]) => [stem, code] as const),
  ]);

  function refByName({ name, stem }: Wording): string {
    const base = basesOf(name)
      .map(keyOf)
      .find((key) => key && key !== keyOf(name) && refOfStem.has(key));
    return refOfStem.get(base ?? stem) ?? stem;
  }
  return groupBy([...codeOf.keys(), ...uncoded], (one) => codeOf.get(one) ?? refByName(one));
}
