import type { LocalDate } from '@leeway/protocol/dates';
import { compareText } from '../../../utils/collections';
import { plural } from '../../../utils/format';
import { leavePlan, skipEffect } from '../../attendance/leave';
import type { Absence, Verdict } from '../../attendance/leave';
import { planMark } from '../../attendance/marking';
import { overallOf } from '../../attendance/standing';
import type { Standing } from '../../attendance/standing';
import {
  outOfReachText,
  percentText,
  statusText,
  tallyText,
  verdictText,
} from '../../attendance/wording';
import { classesBetween } from '../../schedule/classes';
import type { ScheduledClass } from '../../schedule/classes';
import { hasStarted } from '../../schedule/highlight';
import { specialDayOn } from '../../schedule/specialDays';
import { roomText } from '../../schedule/wording';
import type { Question } from '../proposals';
import { joinDetails } from './card';
import type { CardContent, CardRow, World } from './card';
import { cgpaAnswer } from './grades';
import { daysText, dayText, timesText } from './wording';
import { standingIn, standingRow, subjectNamed, worldAfter } from './world';

type Asked<Q extends Question['question']> = Extract<Question, { question: Q }>;

const VERDICT_TITLES: Record<Verdict['kind'], string> = {
  safe: 'Safe to miss',
  recovers: 'You would be under target for a while',
  'cannot-recover': 'You could not get back on target',
};

function standingsAsked(subject: string | undefined, world: World): Standing[] {
  const subjects =
    subject === undefined ? world.timetable.subjects : [subjectNamed(world, subject)];
  return subjects.map((each) => standingIn(world, each));
}

function absenceRow({ subject, missed, before, after, verdict }: Absence): CardRow {
  return {
    label: subject.name,
    detail: joinDetails(plural(missed.length, 'class'), verdictText(verdict)),
    before: percentText(before),
    value: percentText(after),
    status: after.forecast.status,
  };
}

function absencesAsked(
  { subject, date, until = date, upcoming, start, kind }: Asked<'skip'>,
  world: World,
): Absence[] {
  const standings = standingsAsked(subject, world);
  if (!upcoming && !start && !kind) return leavePlan(standings, { from: date, until }).absences;

  const [next] = standings
    .flatMap((standing) => standing.upcoming.map((entry) => ({ standing, entry })))
    .filter(({ entry }) => entry.date >= date && (upcoming === true || entry.date <= until))
    .filter(({ entry }) => (!start || entry.start === start) && (!kind || entry.kind === kind))
    .sort(
      (a, b) =>
        compareText(a.entry.date, b.entry.date) ||
        compareText(a.entry.start ?? '', b.entry.start ?? ''),
    );
  const absence = next && skipEffect(next.standing, next.entry);
  return absence ? [absence] : [];
}

function skipAnswer(asked: Asked<'skip'>, world: World): CardContent {
  const { supposed = [] } = world;
  const absences = absencesAsked(asked, worldAfter(world, supposed));
  const [worst] = absences;
  const date = (asked.upcoming ? worst?.missed[0]?.date : undefined) ?? asked.date;
  const when = daysText(date, asked.until ?? date, world);
  if (!worst)
    return {
      title: 'No class left to miss',
      detail: joinDetails(asked.subject, !asked.upcoming && when),
    };

  const missed = absences.flatMap((absence) => absence.missed);
  const assumption =
    supposed.length > 0
      ? 'If you also miss the above, and nothing else.'
      : 'If you attend every class until then.';
  const assumes = supposed.length > 0 || absences.some(({ earlier }) => earlier.length > 0);
  return {
    title: VERDICT_TITLES[worst.verdict.kind],
    detail: when,
    note: assumes ? assumption : undefined,
    rows: absences.map(absenceRow),
    supposes: [
      ...supposed,
      ...missed.flatMap((entry) => planMark(entry, { status: 'missed' }, entry.date)),
    ],
  };
}

function attendanceAnswer({ subject }: Asked<'attendance'>, world: World): CardContent {
  const standings = standingsAsked(subject, world);
  const [first] = standings;
  if (!first)
    return { title: 'No subjects yet', detail: 'Add your timetable, then mark your classes.' };

  const figure = subject ? first : overallOf(standings, world.transcript.settings.defaultTargetPct);
  const rows = standings.map((standing) => {
    const row = standingRow(standing);
    const unmarked = standing.unmarked.length > 0 && `${standing.unmarked.length} unmarked`;
    return { ...row, detail: joinDetails(row.detail, unmarked, outOfReachText(standing)) };
  });
  if (figure.tally.held === 0) return { title: 'Nothing counted yet', rows };
  return {
    title: `${percentText(figure)} ${subject ? `in ${subject}` : 'overall'}`,
    detail: joinDetails(
      `${tallyText(figure.tally, ' of ')} attended`,
      `Target ${figure.targetPct}%`,
      statusText(figure),
    ),
    rows,
  };
}

function classesAsked(
  subject: string | undefined,
  from: LocalDate,
  until: LocalDate,
  world: World,
): ScheduledClass[] {
  const id = subject === undefined ? undefined : subjectNamed(world, subject).id;
  return classesBetween(world.timetable, from, until).filter(
    ({ subjectId }) => !id || subjectId === id,
  );
}

function nameOf({ subjectId, kind }: ScheduledClass, { timetable }: World): string {
  return `${timetable.subjects.find(({ id }) => id === subjectId)?.name ?? ''} ${kind}`;
}

function nextClassAnswer({ subject, kind }: Asked<'nextClass'>, world: World): CardContent {
  const { now, timetable } = world;
  const classes = classesAsked(subject, now.date, timetable.semester.endDate, world).filter(
    (each) => !kind || each.kind === kind,
  );
  const current = classes.find((each) => hasStarted(each, now) && now.time < each.end);
  const next = classes.find((each) => !hasStarted(each, now));
  const note =
    current &&
    `Now: ${joinDetails(nameOf(current, world), timesText(current, world), roomText(current.room))}`;
  if (!next) return { title: 'No more classes this semester', detail: subject, note };
  return {
    title: `Next: ${nameOf(next, world)}`,
    detail: joinDetails(dayText(next.date, world), timesText(next, world), roomText(next.room)),
    note,
  };
}

function dayAnswer({ subject, date }: Asked<'day'>, world: World): CardContent {
  const classes = classesAsked(subject, date, date, world);
  const special = specialDayOn(world.timetable.specialDays, date);
  const holiday = special?.followsWeekday === null && (special.label || 'Holiday');
  return {
    title: classes.length > 0 ? plural(classes.length, 'class') : 'No classes',
    detail: joinDetails(subject, dayText(date, world), holiday),
    rows: classes.map((each) => ({
      label: nameOf(each, world),
      detail: joinDetails(`Until ${world.formatTime(each.end)}`, roomText(each.room)),
      value: world.formatTime(each.start),
    })),
  };
}

export function answerCard(asked: Question, world: World): CardContent {
  switch (asked.question) {
    case 'skip':
      return skipAnswer(asked, world);
    case 'attendance':
      return attendanceAnswer(asked, world);
    case 'nextClass':
      return nextClassAnswer(asked, world);
    case 'day':
      return dayAnswer(asked, world);
    case 'cgpa':
      return cgpaAnswer(asked.semester, world);
  }
}
