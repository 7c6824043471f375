import type { Weekday } from '@leeway/protocol/dates';
import type { Captured } from '../text/patterns';
import type { Meaning, PhraseRow, SpokenDay } from './facts';

const TH = '~st|nd|rd|th';
const TO = '-|to|till|until|through|thru';
const NO_TIME = '!am|pm|h';
const YESTERDAY = 'yesterday|yesterdays|yday|ydays|yest|ystd|ystrdy|ysterday|ytd|yestday';
const TOMORROW =
  'tomorrow|tomorrows|tmrw|tmrws|tmr|tmw|tmrow|tomo|tomoz|tmoro|tomm|tom|tomoro|tomorow|tommorow|tommorrow';

const on = (day: SpokenDay): Meaning[] => [{ type: 'day', day }];
const relative = (days: number): Meaning[] => on({ form: 'relative', days });
const range = (from: Meaning[], until: Meaning[]): Meaning[] => [
  ...from,
  { type: 'dash' },
  ...until,
];
const optional = (digits: string): number | undefined => (digits ? Number(digits) : undefined);
const weekdayIn = (got: Captured): Weekday => Number(got('weekday')) as Weekday;
const every = (weekday: Weekday): Meaning[] => on({ form: 'weekday', weekday });
const inWeek = (weekday: Weekday, weeks: number): Meaning[] =>
  on({ form: 'inWeek', weekday, weeks });

function written(got: Captured, day = 'day'): Meaning[] {
  return on({
    form: 'written',
    day: Number(got(day)),
    month: optional(got('month')),
    year: optional(got('year')),
    weekday: got('weekday') ? weekdayIn(got) : undefined,
  });
}

function pair(first = '', second = '', year = ''): Meaning[] {
  const fullYear = optional(year.length === 2 ? `20${year}` : year);
  return [{ type: 'pair', first: Number(first), second: Number(second), year: fullYear }];
}

const WRITTEN_DATES = [
  `{day} ${TH}? of? {month} {year}?`,
  `{day} ${TH}? {month} , {year}`,
  '{day} ~- ~{month}',
  '{day} ~-|/ ~{month} ~-|/ ~{year}',
  `{month} the? {day} ${TH}? ${NO_TIME} {year}?`,
  `{month} {day} ${TH}? , {year}`,
  `{day} ${TH} !period|hour|class|lecture|floor|year|week|lab`,
];

const WEEKS = [
  ['last|previous|prev', -1],
  ['this|all', 0],
  ['next|nxt', 1],
] as const;

export const DATE_ROWS: PhraseRow[] = [
  ['today|todays|tdy|tday|tod', () => relative(0)],
  ['tonight', () => [...relative(0), { type: 'evening' }]],
  ['earlier today', () => relative(0)],
  ['this morning', () => [...relative(0), { type: 'morning' }]],
  ['this afternoon|evening|arvo', () => [...relative(0), { type: 'evening' }]],
  ['{day} ~day', (got) => (got('day') === '2' ? relative(0) : null)],
  ['{day} ~moro|morrow|mrw', (got) => (got('day') === '2' ? relative(1) : null)],
  [YESTERDAY, () => relative(-1)],
  ['last night', () => [...relative(-1), { type: 'evening' }]],
  [TOMORROW, () => relative(1)],
  ...['day', 'the day'].flatMap((day): PhraseRow[] => [
    [`${day} before ${YESTERDAY}`, () => relative(-2)],
    [`${day} after ${TOMORROW}`, () => relative(2)],
  ]),
  ['{whole} day|days|d ago|back', (got) => relative(-Number(got('whole')))],
  ['{whole} week|weeks ago|back', (got) => relative(-7 * Number(got('whole')))],
  ['a day ago|back', () => relative(-1)],
  ['a week ago|back', () => relative(-7)],
  ['in {whole} day|days', (got) => relative(Number(got('whole')))],
  ['{whole} days from now|today', (got) => relative(Number(got('whole')))],
  ['next {whole} days', (got) => range(relative(1), relative(Number(got('whole'))))],
  ['last|past {whole} days', (got) => range(relative(-Number(got('whole'))), relative(-1))],
  ['in a week', () => relative(7)],

  ['{weekday}', (got) => every(weekdayIn(got))],
  ['weekdays|weekday|daily|everyday', () => range(every(1), every(5))],
  ['every day', () => range(every(1), every(5))],
  ['weekends|weekend', () => range(every(6), every(7))],
  ...(
    [
      ['last|previous|prev|past|lst', 'last'],
      ['this past', 'last'],
      ['this', 'this'],
      ['next|nxt|coming|upcoming', 'next'],
      ['this coming', 'next'],
    ] as const
  ).map(([words, which]): PhraseRow => [
    `${words} {weekday}`,
    (got) => on({ form: 'weekday', weekday: weekdayIn(got), which }),
  ]),
  ...WEEKS.flatMap(([words, weeks]): PhraseRow[] => [
    [`${words} week|wk`, () => range(inWeek(1, weeks), inWeek(7, weeks))],
    [`${words} week|weeks|wk on? {weekday}`, (got) => inWeek(weekdayIn(got), weeks)],
    [`{weekday} of? ${words} week|wk`, (got) => inWeek(weekdayIn(got), weeks)],
  ]),

  ...WRITTEN_DATES.flatMap((date): PhraseRow[] => [
    [date, written],
    [`{weekday} ,? the? ${date}`, written],
  ]),
  ...[
    `{day} ${TH}? ${TO} the? {day2} ${TH}? of? {month} !{day} {year}?`,
    `{month} {day} ${TH}? ${TO} {day2} ${TH}? ${NO_TIME} !{month} {year}?`,
  ].map((dates): PhraseRow => [dates, (got) => range(written(got), written(got, 'day2'))]),
  [
    '{year} ~-|/ ~{whole} ~-|/ ~{day}',
    (got) =>
      on({
        form: 'written',
        year: Number(got('year')),
        month: Number(got('whole')),
        day: Number(got('day')),
      }),
  ],
  ['{whole} / {whole2}', (got) => pair(got('whole'), got('whole2'))],
  ['{day} ~/ ~{day2} ~/ ~{whole}', (got) => pair(got('day'), got('day2'), got('whole'))],
  ['{day} ~- ~{day2} ~- ~{whole}', (got) => pair(got('day'), got('day2'), got('whole'))],
  ['{dotted}', (got) => pair(...got('dotted').split('.'))],
];
