import { addDays } from '@leeway/protocol/dates';
import { plural } from '../../../utils/format';
import {
  markDateProblem,
  planMark,
  planMarkDay,
  planMarkWithoutSlot,
} from '../../attendance/marking';
import { openingCountRules } from '../../attendance/opening';
import { isUnmarked, registerBetween } from '../../attendance/register';
import type { RegisterEntry } from '../../attendance/register';
import { MARK_LABELS } from '../../attendance/wording';
import { patch } from '../../records/changes';
import type { ProposalOf } from '../proposals';
import { joinDetails, problemIn } from './card';
import type { CardContent, Problem, World } from './card';
import { classesMeant, classesOfDay, whichClass, withOptionForAll } from './whichClass';
import { dayText, timesText } from './wording';
import { effectRows, subjectNamed } from './world';

function dateProblem(
  { date }: ProposalOf<'mark' | 'markDay'>,
  { timetable, now }: World,
): Problem | undefined {
  const message = markDateProblem(timetable.semester, date, now.date);
  return message ? { message, field: 'date' } : undefined;
}

function noteOn({ portal, own, mark, inOpeningCount }: RegisterEntry): string | undefined {
  if (inOpeningCount) return 'Your opening count covers this day, so the figure stays.';
  if (portal && mark === portal) return 'The portal has marked this class, and its mark counts.';
  return own ? `Was: ${MARK_LABELS[own.status]}` : undefined;
}

export function markCard(proposal: ProposalOf<'mark'>, world: World): CardContent {
  const { date, status, start, kind } = proposal;
  const { id: subjectId } = subjectNamed(world, proposal.subject);
  const heading = { title: proposal.subject, detail: dayText(date, world) };
  const classes = classesOfDay(proposal, world);
  const meant = classesMeant(classes, proposal);
  if (proposal.inRange && meant?.length === 0) return { ...heading, note: 'No class that day.' };
  const problem = dateProblem(proposal, world);
  if (problem) return { ...heading, problem };

  if (!meant) {
    const { question, options } = withOptionForAll(whichClass(proposal, classes, world));
    const another = { label: 'Another class', proposals: [{ ...proposal, classKey: null }] };
    return {
      ...heading,
      choice: { question, options: (start ?? kind) ? [...options, another] : options },
    };
  }

  const [entry] = meant;
  const changes = entry
    ? meant.flatMap((each) => planMark(each, { status }, world.now.date))
    : planMarkWithoutSlot(
        world.timetable,
        { subjectId, date, status, start, kind },
        world.now.date,
      );
  const times = (entry ? meant : [proposal]).map((each) => timesText(each, world));
  return {
    title: heading.title,
    detail: joinDetails(heading.detail, ...times),
    note: entry
      ? noteOn(entry)
      : 'Not in that day’s timetable, so it is saved as a class of its own.',
    rows: effectRows(world, changes, [subjectId]),
    changes,
  };
}

export function markDayCard(proposal: ProposalOf<'markDay'>, world: World): CardContent {
  const { date, status, except = [] } = proposal;
  const excepted = except.map((name) => subjectNamed(world, name));
  const timetable = {
    ...world.timetable,
    subjects: world.timetable.subjects.filter((subject) => !excepted.includes(subject)),
  };
  const classes = registerBetween(timetable, date, date);
  const open = classes.filter((entry) => isUnmarked(entry, world.now));

  const title = except.length > 0 ? `Every class except ${except.join(', ')}` : 'Every class';
  const problem = proposal.inRange ? undefined : dateProblem(proposal, world);
  if (problem) return { title, detail: dayText(date, world), problem };
  if (classes.length === 0)
    return { title, detail: dayText(date, world), note: 'No classes that day.' };

  const changes = planMarkDay(timetable, date, { status }, world.now);
  const passedOver = classes.length - open.length;
  return {
    title,
    detail: joinDetails(dayText(date, world), plural(open.length, 'class')),
    note: joinDetails(
      except.length > 0 && `Does not mark ${except.join(', ')}.`,
      passedOver > 0 &&
        `Leaves out ${plural(passedOver, 'class')} already counted or not yet started.`,
    ),
    rows: effectRows(
      world,
      changes,
      open.map(({ subjectId }) => subjectId),
    ),
    changes,
  };
}

export function openingCountCard(
  { subject: title, attended, held, includesToday }: ProposalOf<'openingCount'>,
  world: World,
): CardContent {
  const subject = subjectNamed(world, title);
  const detail = `${attended} of ${held} attended, up to ${includesToday ? 'and including today' : 'yesterday'}`;
  const problem = problemIn(openingCountRules.safeParse({ attended, held }).error);
  if (problem) return { title, detail, problem };

  const asOf = addDays(world.now.date, includesToday ? 0 : -1);
  const changes = [patch('subject', subject.id, { opening: { attended, held, asOf } })];
  const hasMarks = world.timetable.sessions.some(
    ({ subjectId, date }) => subjectId === subject.id && date <= asOf,
  );
  const note = hasMarks
    ? 'Earlier marks stay in the history, and are not added to this count.'
    : undefined;
  return { title, detail, note, rows: effectRows(world, changes, [subject.id]), changes };
}
