import { CLASS_KINDS } from '@leeway/protocol/classes';
import type { ClassKind } from '@leeway/protocol/classes';
import type { ExcusedPolicy, Subject } from '../../types/records';
import type { Moment, Timetable } from '../../types/timetable';
import { groupBy } from '../../utils/collections';
import { tallyOfEntries } from './counting';
import { forecast, STATUSES } from './forecast';
import type { Forecast } from './forecast';
import { isUnmarked, isUpcoming, wholeRegister } from './register';
import type { RegisterEntry } from './register';
import { addTallies, NOTHING_HELD } from './tally';
import type { Tally } from './tally';
import { termForecast } from './term';
import type { TermForecast } from './term';

/** A tally, judged against a target. */
export interface Figure {
  tally: Tally;
  targetPct: number;
  forecast: Forecast;
}

export interface KindFigure extends Figure {
  kind: ClassKind;
}

/** Where one subject stands. */
export interface Standing extends Figure {
  subject: Subject;
  excusedPolicy: ExcusedPolicy | null;
  /** Every class of the semester, in time order. */
  entries: RegisterEntry[];
  /** The classes that are marked, or should be by now. */
  history: RegisterEntry[];
  unmarked: RegisterEntry[];
  upcoming: RegisterEntry[];
  /** Each kind that has been held. An opening count has no kind, so it is in none of these. */
  byKind: KindFigure[];
  /** Null for a subject with no timetable, since nothing is known of its classes to come. */
  term: TermForecast | null;
}

export interface StandingOptions {
  defaultTargetPct: number;
  now: Moment;
}

export function figureOf(tally: Tally, targetPct: number): Figure {
  return { tally, targetPct, forecast: forecast(tally, targetPct) };
}

/** Gives a function that cuts the timetable down to one subject, after one pass over it. */
export function subjectTimetables(timetable: Timetable): (subject: Subject) => Timetable {
  const slotsOf = groupBy(timetable.slots, ({ subjectId }) => subjectId);
  const sessionsOf = groupBy(timetable.sessions, ({ subjectId }) => subjectId);
  return (subject) => ({
    semester: timetable.semester,
    specialDays: timetable.specialDays,
    subjects: [subject],
    slots: slotsOf.get(subject.id) ?? [],
    sessions: sessionsOf.get(subject.id) ?? [],
  });
}

export function standingOf(
  timetable: Timetable,
  subject: Subject,
  { defaultTargetPct, now }: StandingOptions,
): Standing {
  const { excusedPolicy } = timetable.semester;
  const targetPct = subject.targetPct ?? defaultTargetPct;
  const entries = wholeRegister(subjectTimetables(timetable)(subject));
  const history = entries.filter((entry) => entry.mark !== null || isUnmarked(entry, now));
  const upcoming = entries.filter((entry) => isUpcoming(entry, now));

  const byKind = CLASS_KINDS.map((kind) => {
    const marked = entries.filter((entry) => entry.mark !== null && entry.kind === kind);
    return { kind, ...figureOf(tallyOfEntries(marked, excusedPolicy), targetPct) };
  }).filter((figure) => figure.tally.held > 0);
  const tally = addTallies(subject.opening ?? NOTHING_HELD, overallOf(byKind, targetPct).tally);

  const isScheduled = entries.some(({ scheduled }) => scheduled !== null);
  return {
    ...figureOf(tally, targetPct),
    subject,
    excusedPolicy,
    entries,
    history,
    unmarked: history.filter(({ mark }) => mark === null),
    upcoming,
    byKind,
    term: isScheduled ? termForecast(tally, upcoming, targetPct) : null,
  };
}

export function standingsOf(timetable: Timetable, options: StandingOptions): Standing[] {
  const timetableOf = subjectTimetables(timetable);
  return timetable.subjects.map((subject) => standingOf(timetableOf(subject), subject, options));
}

/** Total attended over total held. */
export function overallOf(figures: readonly Figure[], targetPct: number): Figure {
  return figureOf(figures.map(({ tally }) => tally).reduce(addTallies, NOTHING_HELD), targetPct);
}

/** Orders subjects by how much they need the student's attention. */
export function troubleFirst(a: Standing, b: Standing): number {
  const leeway = ({ forecast }: Standing): number => forecast.canMiss - forecast.mustAttend;
  return (
    STATUSES.indexOf(a.forecast.status) - STATUSES.indexOf(b.forecast.status) ||
    leeway(a) - leeway(b) ||
    a.subject.name.localeCompare(b.subject.name)
  );
}
