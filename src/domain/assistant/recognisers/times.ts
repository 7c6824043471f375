import type { Captured } from '../text/patterns';
import type { Meaning, PhraseRow, SpokenTime } from './facts';

const NOON: SpokenTime = { hour: 12, minute: 0, half: 'pm' };

/** Reads "9", "9:30", "9.30" and "0930". */
export function spokenTime(digits: string): SpokenTime | null {
  const [, hour, minute = '0'] = /^([01]?\d|2[0-4])(?:[:.]?([0-5]\d)(?::00)?)?$/.exec(digits) ?? [];
  if (!hour) return null;
  // Timetables write two in the afternoon as "02:00" too, but "06:00" means what it says.
  return { hour: Number(hour), minute: Number(minute), leansEarly: hour === '06' };
}

function timeIn(got: Captured, suffix = ''): SpokenTime {
  const part = (name: string): string => got(name + suffix);
  const time = spokenTime(part('clock') || part('hour') || part('exact')) ?? NOON;
  const half = part('half') || part('letter');
  return {
    ...time,
    minute: time.minute + Number(part('minute')),
    half: half === 'am' || half === 'pm' ? half : undefined,
  };
}

const single = (got: Captured): Meaning[] => [{ type: 'time', start: timeIn(got) }];
const span = (got: Captured): Meaning[] => [
  { type: 'time', start: timeIn(got), end: timeIn(got, '2') },
];
const lasting = (minutes: number): Meaning[] => [{ type: 'minutes', value: Math.round(minutes) }];

/** These are times wherever they stand. A bare number is one only in a range or after "at". */
const CLEAR_TIMES = [
  '{clock} {half}',
  '{clock} ~{letter} !{whole}',
  '{clock} oclock {half}?',
  '{exact} hrs?',
  '{exact} h !{whole}',
  'noon|midday',
];
const RANGE_ENDS = [...CLEAR_TIMES, '{clock} hrs?', '{clock} ~h ~{minute}?'];
const asEnd = (pattern: string): string => pattern.replaceAll('}', '2}');

const HOURS = 'h|hr|hrs|hour|hours';
const MINUTES = 'm|min|mins|minute|minutes';

export const TIME_ROWS: PhraseRow[] = [
  ...CLEAR_TIMES.filter((time) => !time.includes('letter')).map((time): PhraseRow => [
    time,
    single,
  ]),
  ['{hour} ~{letter}', single],
  ['half past {hour} {half}?', (got) => [{ type: 'time', start: { ...timeIn(got), minute: 30 } }]],
  [
    'quarter past {hour} {half}?',
    (got) => [{ type: 'time', start: { ...timeIn(got), minute: 15 } }],
  ],
  ['{clock} hrs|h', (got) => (/^\d{4}$/.test(got('clock')) ? single(got) : null)],
  ...RANGE_ENDS.flatMap((start) =>
    RANGE_ENDS.map((end): PhraseRow => [
      `${start} -|to|till|til|until|> ~-|>? ${asEnd(end)}`,
      span,
    ]),
  ),
  ['between {clock} {half}? and|&|-|to {clock2} {half2}? !{month}', span],
  [
    'start|starts|starting|begins at? {clock} {half}? and|,? end|ends|ending|finishes at? {clock2} {half2}?',
    span,
  ],
  ['{exact} {half}? ,|;? {exact2} {half2}? !-|to', span],
  ['{clock} {half} {clock2} {half2} !-|to', span],

  [`{number} -? ${MINUTES}`, (got) => lasting(Number(got('number')))],
  [`{number} -? ${HOURS}`, (got) => lasting(Number(got('number')) * 60)],
  ...[`{whole} ${HOURS} and? {whole2} ${MINUTES}`, `{whole} ~${HOURS} ~{whole2}`].map(
    (pattern): PhraseRow => [
      pattern,
      (got) => lasting(Number(got('whole')) * 60 + Number(got('whole2'))),
    ],
  ),
  [`{whole} and a? half ${HOURS}`, (got) => lasting(Number(got('whole')) * 60 + 30)],
  ['an|a|one hour|hr and a? half', () => lasting(90)],
  ['an|a hour|hr', () => lasting(60)],
  ['half an? hour|hr', () => lasting(30)],
];
