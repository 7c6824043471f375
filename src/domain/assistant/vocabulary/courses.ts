/** Small words inside a course's name, which students leave out as they please. */
export const NAME_LINKS = new Set('and & of to in for the with on de la et und'.split(' '));

/** Words with a meaning of their own that also open names: "Set Theory", "General Chemistry". */
export const NAME_OPENERS = new Set(
  'general college university special set first second current total global early study'.split(' '),
);

/** Rooms and kinds of class that are also the names of periods. */
export const ACTIVITIES = new Set(['library', 'seminar', 'studio']);

/** Short forms that are no prefix of the word that they stand for. */
export const SHORT_FORMS = new Map([
  ['db', 'database'],
  ['orgo', 'organic'],
  ['mgmt', 'management'],
  ['mgt', 'management'],
  ['engg', 'engineering'],
  ['mktg', 'marketing'],
  ['acct', 'account'],
  ['intl', 'international'],
  ['govt', 'government'],
]);

export const FULL_FORMS = new Map([
  ['math', 'mathematics'],
  ['maths', 'mathematics'],
  ['stats', 'statistics'],
  ['chem', 'chemistry'],
  ['bio', 'biology'],
  ['phy', 'physics'],
  ['eco', 'economics'],
  ['econ', 'economics'],
  ['psych', 'psychology'],
  ['calc', 'calculus'],
  ['intro', 'introduction'],
  ['engg', 'engineering'],
]);

/**
 * Words that are common in the names of courses. One of these is never a typo of another word, so
 * "Macroeconomics" is not taken for "Microeconomics", and it makes "applied physics" a new subject.
 */
export const COURSE_WORDS = new Set(
  `accounting advanced algebra algorithms analysis analytical anatomy ancient anthropology applied
  arabic archaeology architecture art astronomy astrophysics basic biochemistry biology biophysics
  biotechnology botany business calculus chemical chemistry chinese circuits civil classical
  clinical communication compiler compilers composition computation computational computer
  computing control data design digital discrete distributed drawing dynamics ecology econometrics
  economics electrical electronics embedded engineering english environmental ethics finance
  financial french genetics geography geology geometry german grammar graphics hindi history ii iii
  industrial information inorganic intro introduction iv japanese java language law learning linear
  linguistics literature logic macroeconomics management marketing math mathematical mathematics
  maths mechanical mechanics media medical methods microbiology microeconomics mining modern
  molecular music networks neurology nephrology nuclear numerical optics organic pathology
  pharmacology philology philosophy physical physics physiology political politics practice
  probability processing programming psychiatry psychology python quantum robotics science security
  signal signals skills social sociology software spanish statics statistics structural structures
  studies systems technical theology theoretical theory thermodynamics workshop writing zoology`.split(
    /\s+/,
  ),
);
