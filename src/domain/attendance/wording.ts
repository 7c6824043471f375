import { addDays } from '@leeway/protocol/dates';
import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import { KIND_LABELS } from '../../constants/classKinds';
import type { ExcusedPolicy, MarkStatus, OpeningCount, Session } from '../../types/records';
import { groupBy } from '../../utils/collections';
import { formatDate } from '../../utils/format';
import type { AttendanceStatus, Forecast } from './forecast';
import type { Absence, Verdict } from './leave';
import type { RegisterEntry } from './register';
import type { Figure, Standing } from './standing';
import { meetsTarget } from './tally';
import type { Tally } from './tally';

function shortDate(date: LocalDate): string {
  return formatDate(date, 'short');
}

export const MARK_LABELS: Record<MarkStatus, string> = {
  attended: 'Attended',
  missed: 'Missed',
  cancelled: 'Cancelled',
  excused: 'Excused',
};

export const POLICY_TEXT: Record<ExcusedPolicy, string> = {
  attended: 'Excused classes count as attended',
  missed: 'Excused classes count as missed',
  ignored: 'Excused classes are not counted',
};

export const MARK_OPTIONS = Object.entries(MARK_LABELS).map(([value, label]) => ({
  value: value as MarkStatus,
  label,
}));

export function markLabel({ mark }: RegisterEntry): string {
  return mark ? MARK_LABELS[mark.status] : 'Unmarked';
}

/** "Tue 12 Jan, 10:00". */
export function whenText(
  { date, start }: RegisterEntry,
  formatTime: (time: LocalTime) => string,
): string {
  const day = formatDate(date, 'withWeekday');
  return start ? `${day}, ${formatTime(start)}` : day;
}

export function openingText(opening: OpeningCount): string {
  if (opening.held === 0) return `Counted from ${formatDate(addDays(opening.asOf, 1))}`;
  return `${tallyText(opening, ' of ')} attended up to ${formatDate(opening.asOf)}`;
}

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
export const STATUS_LABELS: Record<AttendanceStatus, string> = {
  red: 'At risk',
  amber: 'Borderline',
  green: 'Safe',
  grey: 'Not started',
};

export function statusText({ forecast }: Figure): string {
  return STATUS_LABELS[forecast.status];
}

/** A figure as a screen reader says it. */
export function figureSentence(figure: Figure): string {
  const { tally, targetPct } = figure;
  if (tally.held === 0) return `Target ${targetPct}%`;
  return `${statusText(figure)}: ${percentText(figure)}, ${tallyText(tally, ' of ')} attended, target ${targetPct}%`;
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
  const hasNumber = forecast.status !== 'grey' && !forecast.unreachable;
  return [forecastText(forecast), ...(hasNumber ? unitNotes(standing) : [])].join('; ');
}

export function verdictText(verdict: Verdict): string {
  if (verdict.kind === 'recovers') return `Dips, and recovers by ${shortDate(verdict.by)}`;
  return verdict.kind === 'safe' ? 'Safe' : 'Cannot recover';
}

/** What skipping one class does, in a line for its card. */
export function skipText({ after, earlier, verdict }: Absence, hasStarted = false): string {
  const plan = earlier.length > 0 ? 'Skip only this' : 'Skip it';
  const result = `${hasStarted ? 'If missed' : plan}: ${percentText(after)}`;
  if (verdict.kind === 'recovers') return `${result}, under target until ${shortDate(verdict.by)}`;
  return `${result}, ${verdict.kind === 'safe' ? 'still on target' : 'and you cannot recover'}`;
}

/** Null unless attending every class left would still end under the target. */
export function outOfReachText({ term, targetPct }: Standing): string | null {
  if (!term?.outOfReach) return null;
  if (term.unitsLeft === 0) return 'Target out of reach: no classes are left';
  return `Target out of reach: ${percentText({ tally: term.best, targetPct })} at best`;
}

/** The rest of the semester in a line. Null if nothing is left, or the target is out of reach. */
export function termLine({ term }: Standing): string | null {
  if (!term || term.unitsLeft === 0 || term.outOfReach) return null;
  if (term.backOnTarget) return `Back on target by ${formatDate(term.backOnTarget, 'withWeekday')}`;
  return `Over the term: can miss ${term.allowance} of ${term.unitsLeft} left`;
}

/** Some colleges judge lectures, labs and tutorials each alone. */
export function kindWarnings({ byKind }: Standing): string[] {
  if (byKind.length < 2) return [];
  return byKind
    .filter((figure) => !meetsTarget(figure.tally, figure.targetPct))
    .map((figure) => `${KIND_LABELS[figure.kind]}s alone are under target: ${percentText(figure)}`);
}
