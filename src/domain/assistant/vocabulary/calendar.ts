/** Numbers each row's spellings from 1. */
function numbered(rows: string[]): Map<string, number> {
  return new Map(rows.flatMap((row, index) => row.split(' ').map((word) => [word, index + 1])));
}

export const WEEKDAY_WORDS = numbered([
  'monday mondays mon mons mond',
  'tuesday tuesdays tue tues teus',
  'wednesday wednesdays wed weds wedn wensday wendsday',
  'thursday thursdays thu thur thurs thrs thr',
  'friday fridays fri fris frid',
  'saturday saturdays sat sats',
  'sunday sundays sun',
]);

/** The pieces of "MWF" and "TuTh". They are read as days only beside a time. */
export const WEEKDAY_CODES = numbered(['m mo', 't tu', 'w we', 'r th', 'f fr', 'sa', 'su']);

export const MONTH_WORDS = numbered([
  'january jan',
  'february feb',
  'march mar',
  'april apr',
  'may',
  'june jun',
  'july jul',
  'august aug',
  'september sep sept',
  'october oct',
  'november nov',
  'december dec',
]);

export const NUMBER_WORDS = numbered(
  'one two three four five six seven eight nine ten eleven twelve'.split(' '),
);

export const ORDINAL_WORDS = numbered(
  'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' '),
);

export const ROMAN_NUMERALS = numbered('i ii iii iv v vi vii viii ix x'.split(' '));
