import type { DateRange, LocalDate } from '@leeway/protocol/dates';
import type { Subject } from '../../types/records';
import { compareText, groupBy } from '../../utils/collections';
import { isWithin } from '../schedule/ranges';
import { unitsOf } from './counting';
import { isOpen } from './register';
import type { RegisterEntry } from './register';
import { figureOf } from './standing';
import type { Figure, Standing } from './standing';
import { meetsTarget, whatIf } from './tally';
import type { Tally } from './tally';
import { recoveryDate } from './term';

export type Verdict =
  { kind: 'safe' } | { kind: 'recovers'; by: LocalDate } | { kind: 'cannot-recover' };

/** What missing some classes does to their subject. */
export interface Absence {
  subject: Subject;
  /** The classes between now and then, which `before` takes as attended. */
  earlier: RegisterEntry[];
  missed: RegisterEntry[];
  before: Figure;
  after: Figure;
  verdict: Verdict;
  /** The target is out of reach even without this absence. */
  wasOutOfReach: boolean;
}

export interface LeavePlan {
  /** The worst of the subjects' verdicts. */
  verdict: Verdict;
  /** The subjects that have a class during the leave, the worst hit first. */
  absences: Absence[];
}

const SEVERITY: Record<Verdict['kind'], number> = { safe: 0, recovers: 1, 'cannot-recover': 2 };

function worstFirst({ verdict: a }: Absence, { verdict: b }: Absence): number {
  if (a.kind === 'recovers' && b.kind === 'recovers') return compareText(b.by, a.by);
  return SEVERITY[b.kind] - SEVERITY[a.kind];
}

function verdictOn(after: Tally, later: readonly RegisterEntry[], targetPct: number): Verdict {
  if (meetsTarget(after, targetPct)) return { kind: 'safe' };
  const by = recoveryDate(after, later, targetPct);
  return by === null ? { kind: 'cannot-recover' } : { kind: 'recovers', by };
}

function absenceFrom(
  { subject, tally, targetPct, term }: Standing,
  { earlier, missed, later }: Record<'earlier' | 'missed' | 'later', RegisterEntry[]>,
): Absence {
  const before = whatIf(tally, { attend: unitsOf(earlier) });
  const after = whatIf(before, { miss: unitsOf(missed) });
  return {
    subject,
    earlier,
    missed,
    before: figureOf(before, targetPct),
    after: figureOf(after, targetPct),
    verdict: verdictOn(after, later, targetPct),
    wasOutOfReach: term?.outOfReach ?? false,
  };
}

/**
 * What skipping one class does, if the subject's classes until then are attended.
 * Null when something already counts for it.
 */
export function skipEffect(standing: Standing, entry: RegisterEntry): Absence | null {
  if (!isOpen(entry)) return null;
  const { upcoming } = standing;
  // A class that has started is not among them: all of them are then later.
  const position = upcoming.findIndex(({ key }) => key === entry.key);
  return absenceFrom(standing, {
    earlier: upcoming.slice(0, Math.max(position, 0)),
    missed: [entry],
    later: upcoming.slice(position + 1),
  });
}

/** What missing every class still to come in `leave` does, if all other classes are attended. */
export function leavePlan(standings: readonly Standing[], leave: DateRange): LeavePlan {
  const absences = standings
    .flatMap((standing) => {
      const { upcoming } = standing;
      const missed = upcoming.filter(({ date }) => isWithin(date, leave));
      if (missed.length === 0) return [];
      const earlier = upcoming.filter(({ date }) => date < leave.from);
      const later = upcoming.filter(({ date }) => date > leave.until);
      return absenceFrom(standing, { earlier, missed, later });
    })
    .sort(worstFirst);
  return { verdict: absences[0]?.verdict ?? { kind: 'safe' }, absences };
}

/** For each coming day that has classes, the verdict on taking that day alone off. */
export function dayOffVerdicts(standings: readonly Standing[]): Map<LocalDate, Verdict['kind']> {
  const verdicts = new Map<LocalDate, Verdict['kind']>();
  for (const { tally, targetPct, upcoming, term } of standings) {
    let attend = 0;
    for (const [date, classes] of groupBy(upcoming, (entry) => entry.date)) {
      const miss = unitsOf(classes);
      const ifUnder = term && miss <= term.allowance ? 'recovers' : 'cannot-recover';
      const kind = meetsTarget(whatIf(tally, { attend, miss }), targetPct) ? 'safe' : ifUnder;
      if (SEVERITY[kind] >= SEVERITY[verdicts.get(date) ?? 'safe']) verdicts.set(date, kind);
      attend += miss;
    }
  }
  return verdicts;
}
