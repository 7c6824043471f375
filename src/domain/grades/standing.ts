import type { GradeEntry, RetakeRule } from '../../types/records';
import type { Transcript } from '../../types/transcript';
import { groupBy } from '../../utils/collections';
import { addTally, EMPTY_TALLY, figureOf, subtractTally, type Tally, tallyOf } from './average';
import { rowsBySemester, type SemesterRows } from './courses';
import { type Decimal, decimalOf, minus, numberOf, plus, ZERO } from './decimal';
import { type SupersededAttempt, supersededAttempts } from './retakes';
import { type Summary, summaryInUse } from './summary';

export interface Credits {
  creditsCounted: number;
  creditsEarned: number;
}

export interface SemesterStanding extends SemesterRows, Credits {
  sgpa: string;
  /** The CGPA at the end of this semester. */
  cgpa: string;
  /** Set when the figures come from the semester's summary rather than its rows. */
  summary: Summary | null;
}

export interface Standing extends Credits {
  cgpa: string;
  tally: Tally;
  semesters: SemesterStanding[];
  /** The rows that another attempt has pushed out of the CGPA. */
  replacedIds: ReadonlySet<string>;
}

interface Totals {
  counted: Tally;
  earned: Decimal;
}

/** Nothing leaves the CGPA until the student has said that it should. */
const UNTIL_ASKED: RetakeRule = { counts: 'all', changesOldSgpa: false };

function totalsOf(entries: readonly GradeEntry[]): Totals {
  return {
    counted: tallyOf(entries.filter(({ countsInGpa }) => countsInGpa)),
    earned: entries.reduce(
      (sum, row) => (row.earnsCredit ? plus(sum, decimalOf(row.credits)) : sum),
      ZERO,
    ),
  };
}

/** The credits of a summary that no row accounts for are taken as passed. */
function summarised(rows: Totals, { sgpa, credits }: Summary): Totals {
  const counted = tallyOf([{ credits, points: sgpa }]);
  return { counted, earned: plus(rows.earned, minus(counted.credits, rows.counted.credits)) };
}

function combined(a: Totals, b: Totals): Totals {
  return { counted: addTally(a.counted, b.counted), earned: plus(a.earned, b.earned) };
}

function without(
  totals: Totals,
  attempts: SupersededAttempt[] | undefined,
  rule: RetakeRule,
): Totals {
  if (!attempts) return totals;
  const lost = totalsOf(attempts.map(({ entry }) => entry));
  return {
    counted: rule.counts === 'all' ? totals.counted : subtractTally(totals.counted, lost.counted),
    earned: minus(totals.earned, lost.earned),
  };
}

function creditsOf({ counted, earned }: Totals): Credits {
  return { creditsCounted: numberOf(counted.credits), creditsEarned: numberOf(earned) };
}

/** Every figure that the Grades tab shows. */
export function standingOf(transcript: Transcript): Standing {
  const { settings } = transcript;
  const rule = settings.retakeRule ?? UNTIL_ASKED;
  const replaces = rule.counts !== 'all';
  const rewritesPast = replaces && rule.changesOldSgpa;
  const rows = rowsBySemester(transcript);
  const superseded = supersededAttempts(
    rows.flatMap(({ entries }) => entries),
    rule.counts,
  );
  const leavingIn = groupBy(superseded, ({ entry, inSemesterId }) =>
    rewritesPast ? entry.semesterId : inSemesterId,
  );

  let total: Totals = { counted: EMPTY_TALLY, earned: ZERO };
  const semesters = rows.map(({ semester, entries }) => {
    const ofRows = totalsOf(entries);
    const summary = summaryInUse(semester, ofRows.counted);
    const whole = summary ? summarised(ofRows, summary) : ofRows;
    const net = without(whole, leavingIn.get(semester.id), rule);
    const own = rewritesPast ? net : whole;
    total = combined(total, net);
    const sgpa = figureOf(own.counted, settings);
    const cgpa = figureOf(total.counted, settings);
    return { semester, entries, summary, sgpa, cgpa, ...creditsOf(own) };
  });

  return {
    cgpa: figureOf(total.counted, settings),
    tally: total.counted,
    semesters,
    replacedIds: new Set(replaces ? superseded.map(({ entry }) => entry.id) : []),
    ...creditsOf(total),
  };
}
