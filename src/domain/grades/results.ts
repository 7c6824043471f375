import type { GradeEntry, RetakeRule } from '../../types/records';
import type { Transcript } from '../../types/transcript';
import { groupBy } from '../../utils/collections';
import { addSums, NO_SUMS, averageText, subtractSums, type Sums, sumsOf } from './average';
import { rowsBySemester, type SemesterRows } from './courses';
import { type Decimal, exactSum, minus, numberOf, plus, ZERO } from './decimal';
import { type SupersededAttempt, supersededAttempts } from './retakes';
import { type Summary, summaryInUse } from './summary';

export interface Credits {
  creditsCounted: number;
  creditsEarned: number;
}

export interface SemesterResult extends SemesterRows, Credits {
  sgpa: string;
  /** The CGPA at the end of this semester. */
  cgpa: string;
  /** Set when the figures come from the semester's summary rather than its rows. */
  summary: Summary | null;
}

export interface Results extends Credits {
  cgpa: string;
  sums: Sums;
  semesters: SemesterResult[];
  /** The rows that another attempt has pushed out of the CGPA. */
  replacedIds: ReadonlySet<string>;
}

interface Totals {
  counted: Sums;
  earned: Decimal;
}

/** Nothing leaves the CGPA until the student has said that it should. */
const UNTIL_ASKED: RetakeRule = { counts: 'all', changesOldSgpa: false };

function totalsOf(entries: readonly GradeEntry[]): Totals {
  return {
    counted: sumsOf(entries.filter(({ countsInGpa }) => countsInGpa)),
    earned: exactSum(entries.map(({ earnsCredit, credits }) => (earnsCredit ? credits : 0))),
  };
}

/** The credits of a summary that no row accounts for are taken as passed. */
function summarised(rows: Totals, { sgpa, credits }: Summary): Totals {
  const counted = sumsOf([{ credits, points: sgpa }]);
  return { counted, earned: plus(rows.earned, minus(counted.credits, rows.counted.credits)) };
}

function combined(a: Totals, b: Totals): Totals {
  return { counted: addSums(a.counted, b.counted), earned: plus(a.earned, b.earned) };
}

function without(
  totals: Totals,
  attempts: SupersededAttempt[] | undefined,
  rule: RetakeRule,
): Totals {
  if (!attempts) return totals;
  const lost = totalsOf(attempts.map(({ entry }) => entry));
  return {
    counted: rule.counts === 'all' ? totals.counted : subtractSums(totals.counted, lost.counted),
    earned: minus(totals.earned, lost.earned),
  };
}

function creditsOf({ counted, earned }: Totals): Credits {
  return { creditsCounted: numberOf(counted.credits), creditsEarned: numberOf(earned) };
}

/** Every figure that the Grades tab shows. */
export function resultsOf(transcript: Transcript): Results {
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

  let total: Totals = { counted: NO_SUMS, earned: ZERO };
  const semesters = rows.map(({ semester, entries }) => {
    const ofRows = totalsOf(entries);
    const summary = summaryInUse(semester, ofRows.counted);
    const whole = summary ? summarised(ofRows, summary) : ofRows;
    const net = without(whole, leavingIn.get(semester.id), rule);
    const own = rewritesPast ? net : whole;
    total = combined(total, net);
    const sgpa = averageText(own.counted, settings);
    const cgpa = averageText(total.counted, settings);
    return { semester, entries, summary, sgpa, cgpa, ...creditsOf(own) };
  });

  return {
    cgpa: averageText(total.counted, settings),
    sums: total.counted,
    semesters,
    replacedIds: new Set(replaces ? superseded.map(({ entry }) => entry.id) : []),
    ...creditsOf(total),
  };
}
