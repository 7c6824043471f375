import type { LocalDate } from '@leeway/protocol/dates';
import type { MarkStatus, Session } from '../../types/records';
import { groupBy } from '../../utils/collections';
import type { Forecast } from './forecast';
import type { Absence, Verdict } from './leave';
import type { RegisterEntry } from './register';
import type { Figure, Standing } from './standing';
import { meetsTarget } from './tally';
import type { Tally } from './tally';

type FormatDate = (date: LocalDate) => string;

export const MARK_LABELS: Record<MarkStatus, string> = {
  attended: 'Attended',
  missed: 'Missed',
  cancelled: 'Cancelled',
  excused: 'Excused',
};

export const MARK_OPTIONS = Object.entries(MARK_LABELS).map(([value, label]) => ({
  value: value as MarkStatus,
  label,
}));

export function portalWordOf({ portalWord, status }: Session): string {
  return portalWord ?? MARK_LABELS[status];
}

/** What there is to say of a class besides its mark: the portal's word, a note, and the like. */
export function remarksOn({ portal, own, mark, inOpeningCount }: RegisterEntry): string[] {
  return [
    portal && `Portal: ${portalWordOf(portal)}`,
    portal && own && mark === own && 'Your mark counts',
    inOpeningCount && 'Before counting began',
    own?.note ?? portal?.note,
  ].filter((remark) => typeof remark === 'string');
}

/** At most one decimal, and never rounded up onto the target: 74.96 reads 74.9%. */
export function percentText({ tally, targetPct }: Pick<Figure, 'tally' | 'targetPct'>): string {
  if (tally.held === 0) return '—';
  const tenths = Math.floor((tally.attended * 2000 + tally.held) / (tally.held * 2));
  const shown = meetsTarget(tally, targetPct) ? tenths : Math.min(tenths, targetPct * 10 - 1);
  return `${shown / 10}%`;
}

/** A count of a tally's parts, in classes: "14.5". */
export function classesText(count: number, { parts = 1 }: Tally): string {
  return String(Math.round((count * 100) / parts) / 100);
}

/** "9/10", or with " of " as the separator, "9 of 10". */
export function tallyText(tally: Tally, separator = '/'): string {
  return [tally.attended, tally.held].map((count) => classesText(count, tally)).join(separator);
}

export function forecastText({ status, canMiss, mustAttend, unreachable }: Forecast): string {
  if (status === 'grey') return 'Nothing counted yet';
  if (unreachable) return 'Target unreachable';
  return mustAttend > 0 ? `Attend next ${mustAttend}` : `Can miss ${canMiss}`;
}

/** The status in words, so that it never rests on colour alone. */
export function statusText({ tally, targetPct, forecast }: Figure): string {
  const amber = meetsTarget(tally, targetPct) ? 'On the edge' : 'Just under target';
  return { green: 'Safe', amber, red: 'Under target', grey: 'Not started' }[forecast.status];
}

/** Such as "a lab counts as 3", for each kind of class that counts as more than one. */
export function unitNotes({ upcoming, entries }: Standing): string[] {
  const byKind = groupBy(upcoming.length > 0 ? upcoming : entries, ({ kind }) => kind);
  return [...byKind].flatMap(([kind, classes]) => {
    const weights = new Set(classes.map(({ units }) => units));
    const most = Math.max(...weights);
    return most > 1 ? `a ${kind} counts as ${weights.size > 1 ? 'up to ' : ''}${most}` : [];
  });
}

/** "Can miss 2", "Attend next 10" or "Can miss 2; a lab counts as 3". */
export function forecastLine(standing: Standing): string {
  const { forecast } = standing;
  const hasNumber = forecast.canMiss + forecast.mustAttend > 0;
  return [forecastText(forecast), ...(hasNumber ? unitNotes(standing) : [])].join('; ');
}

export function verdictText(verdict: Verdict, formatDate: FormatDate): string {
  if (verdict.kind === 'recovers') return `Dips, and recovers by ${formatDate(verdict.by)}`;
  return verdict.kind === 'safe' ? 'Safe' : 'Cannot recover';
}

/** What skipping one class does, in a line for its card. */
export function skipText({ after, earlier, verdict }: Absence, formatDate: FormatDate): string {
  const result = `${earlier.length > 0 ? 'Skip only this' : 'Skip it'}: ${percentText(after)}`;
  if (verdict.kind === 'recovers') return `${result}, under target until ${formatDate(verdict.by)}`;
  return `${result}, ${verdict.kind === 'safe' ? 'still on target' : 'and you cannot recover'}`;
}

/** Null unless attending every class left would still end under the target. */
export function outOfReachText({ term, targetPct }: Standing): string | null {
  if (!term?.outOfReach) return null;
  if (term.unitsLeft === 0) return 'Out of reach: no classes are left';
  return `Out of reach this semester: ${percentText({ tally: term.best, targetPct })} at best`;
}
