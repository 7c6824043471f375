import type { LocalDate } from '@leeway/protocol/dates';
import { tallyOfEntry } from './counting';
import type { RegisterEntry } from './register';
import type { Standing } from './standing';
import { addTallies, NOTHING_HELD, percentOf } from './tally';
import type { Tally } from './tally';

export interface TrendPoint {
  date: LocalDate;
  percent: number;
}

export interface Trend {
  soFar: TrendPoint[];
  /** The paths ahead if every class is attended, and if none is. Both leave from today's figure. */
  best: TrendPoint[];
  worst: TrendPoint[];
}

interface Step {
  date: LocalDate;
  adds: Tally;
}

/** The percentage at the end of each day on which something was held. */
function walk(start: Tally, steps: Step[]): TrendPoint[] {
  const percentOn = new Map<LocalDate, number>();
  let tally = start;
  for (const { date, adds } of steps.filter((step) => step.adds.held > 0)) {
    tally = addTallies(tally, adds);
    percentOn.set(date, percentOf(tally));
  }
  return [...percentOn].map(([date, percent]) => ({ date, percent }));
}

export function trendOf(standing: Standing, today: LocalDate): Trend {
  const { subject, entries, upcoming, excusedPolicy, tally } = standing;
  const soFar = walk(NOTHING_HELD, [
    ...(subject.opening ? [{ date: subject.opening.asOf, adds: subject.opening }] : []),
    ...entries.map((entry) => ({ date: entry.date, adds: tallyOfEntry(entry, excusedPolicy) })),
  ]);
  if (upcoming.length === 0) return { soFar, best: [], worst: [] };

  const latest = soFar.at(-1);
  if (latest && latest.date < today) soFar.push({ ...latest, date: today });

  const ahead = (attendedOf: (entry: RegisterEntry) => number): TrendPoint[] => {
    const steps = upcoming.map((entry) => ({
      date: entry.date,
      adds: { attended: attendedOf(entry), held: entry.units },
    }));
    return [...soFar.slice(-1), ...walk(tally, steps)];
  };
  return { soFar, best: ahead(({ units }) => units), worst: ahead(() => 0) };
}
