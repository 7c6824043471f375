import type { Captured } from '../text/patterns';
import type { Meaning, PhraseRow } from './facts';

const CREDITS = 'credits|credit|creds|cred|cr|crs|ects|units|unit|cp';
const SEMESTER = 'sem|semester|term|trimester';
const CLASSES = 'classes|class|lectures|sessions';
const ATTENDED = 'attended|present';
const MISSED = 'missed|absent|bunked|skipped';
const HELD = 'held|total|conducted';

function rows(patterns: string[], read: (got: Captured) => Meaning): PhraseRow[] {
  return patterns.map((pattern) => [pattern, (got) => [read(got)]]);
}

/** Two labelled figures, as in "18 attended, 22 held" and "attended 18, held 22". */
function labelled(first: string, second: string): string[] {
  return [
    `{whole} ${CLASSES}? ${first} ,|and? {whole2} ${second}`,
    `${first} :|=? {whole} ${CLASSES}? ,|and? ${second} :|=? {whole2}`,
  ];
}

/** "30 classes so far and I missed 3". */
function ofClasses(verb: string): string {
  return `{whole} ${CLASSES} ${HELD}? so? far? ,|and? i|ive? ${verb} {whole2}`;
}

const first = (got: Captured): number => Number(got('whole'));
const second = (got: Captured): number => Number(got('whole2'));

export const AMOUNT_ROWS: PhraseRow[] = [
  ...rows(['{number}'], (got) => ({ type: 'number', value: Number(got('number')) })),
  ...rows(['{number} %|percent|pct|pc', '{number} per cent'], (got) => ({
    type: 'percent',
    value: Number(got('number')),
  })),
  ...rows(
    [`{number} ~-? ${CREDITS} hours|hrs|points?`, `${CREDITS} :|=? {number} !${CREDITS}`],
    (got) => ({
      type: 'credits',
      value: Number(got('number')),
    }),
  ),
  ...rows([`{whole} ~, ~5 ${CREDITS}`], (got) => ({ type: 'credits', value: first(got) + 0.5 })),
  ...rows(['{whole} -? day|days'], (got) => ({ type: 'dayCount', value: first(got) })),
  ...rows(['{whole} -? week|weeks', 'a week'], (got) => ({
    type: 'dayCount',
    value: 7 * (first(got) || 1),
  })),

  ...rows(
    [
      `{whole} ${CLASSES}? ${ATTENDED}? out? of|outta|outof the? {whole2} ${HELD}?`,
      ...labelled(ATTENDED, HELD),
    ],
    (got) => ({ type: 'count', part: first(got), of: second(got) }),
  ),
  ...rows([`out of the? {whole} ${HELD}?`], (got) => ({ type: 'outOf', value: first(got) })),
  ...rows([...labelled(HELD, MISSED), ofClasses(MISSED)], (got) => ({
    type: 'count',
    part: first(got) - second(got),
    of: first(got),
  })),
  ...rows([...labelled(HELD, ATTENDED), ofClasses(ATTENDED)], (got) => ({
    type: 'count',
    part: second(got),
    of: first(got),
  })),
  ...rows(labelled(ATTENDED, MISSED), (got) => ({
    type: 'count',
    part: first(got),
    of: first(got) + second(got),
  })),
  ...rows(labelled(MISSED, ATTENDED), (got) => ({
    type: 'count',
    part: second(got),
    of: first(got) + second(got),
  })),

  ...rows(
    [`${SEMESTER} -|:|#? {rank}`, `{rank} ~st|nd|rd|th ${SEMESTER}`, `{ordinal} ${SEMESTER}`],
    (got) => ({ type: 'semester', rank: Number(got('rank') || got('ordinal')) }),
  ),
  ...rows([`this|current ${SEMESTER}`], () => ({ type: 'semester', offset: 0 })),
  ...rows([`last|previous|prev ${SEMESTER}`], () => ({ type: 'semester', offset: -1 })),
];
