import { minutesOfDay, timeOfMinutes } from '@leeway/protocol/dates';
import type { LocalDate } from '@leeway/protocol/dates';
import type { Slot } from '../../../types/records';
import { formatDate, WEEKDAY_NAMES } from '../../../utils/format';
import { planClear } from '../../attendance/marking';
import { newSlot, onlyOn } from '../../schedule/builders';
import { put } from '../../records/changes';
import { describeOverlap, findOverlap } from '../../schedule/overlap';
import type { Overlap } from '../../schedule/overlap';
import { classDateRule, slotRules } from '../../schedule/rules';
import { planMove } from '../../schedule/slotEdits';
import { planDrop } from '../../schedule/slotRemoval';
import type { ProposalOf } from '../proposals';
import { joinDetails, problemIn } from './card';
import type { CardContent, Problem, World } from './card';
import { firstDayOf, planMakingWay, replacementOffer } from './slotStart';
import { planSubject } from './subjects';
import type { SubjectPlan } from './subjects';
import { classesMeant, classesOfDay, whichClass, withOptionForAll } from './whichClass';
import { dayText, timesText } from './wording';
import { subjectNamed, worldAfter } from './world';

const SAME_SLOT = ['subjectId', 'weekday', 'start', 'end', 'kind', 'until', 'everyWeeks'] as const;
const NO_CLASS: Problem = { message: 'It has no class that day.', field: 'date' };

function dateProblem(date: LocalDate, field: string, { timetable }: World): Problem | undefined {
  const problem = problemIn(classDateRule(timetable.semester).safeParse(date).error);
  return problem && { ...problem, field };
}

function slotProblem(slot: Slot, overlap: Overlap | null, world: World): Problem | undefined {
  const broken = problemIn(slotRules(world.timetable.semester).safeParse(slot).error);
  return broken ?? (overlap ? { message: describeOverlap(overlap, world.formatTime) } : undefined);
}

function subjectOfClass(
  { subject, newSubject = '', code }: ProposalOf<'slot' | 'extraClass'>,
  world: World,
): SubjectPlan {
  if (subject !== undefined) return { subject: subjectNamed(world, subject), changes: [] };
  const plan = planSubject({ name: newSubject, code }, world);
  return { ...plan, problem: plan.problem && { ...plan.problem, field: 'newSubject' } };
}

export function classCard(proposal: ProposalOf<'slot' | 'extraClass'>, world: World): CardContent {
  const { start, end, kind } = proposal;
  const room = proposal.room.trim();
  const owner = subjectOfClass(proposal, world);
  const isWeekly = proposal.intent === 'slot';
  const rhythm = isWeekly
    ? { weekday: proposal.weekday, from: firstDayOf(proposal, world) }
    : onlyOn(proposal.date);
  const slot = newSlot({
    id: world.newId(),
    subjectId: owner.subject.id,
    start,
    end,
    room,
    kind,
    ...rhythm,
  });

  const since = slot.from ? ` from ${formatDate(slot.from, 'short')}` : '';
  const when = isWeekly
    ? `${WEEKDAY_NAMES[proposal.weekday]}s${since}`
    : dayText(proposal.date, world);
  const heading = {
    title: owner.subject.name,
    detail: joinDetails(when, timesText(slot, world), room),
  };
  const isRepeat = (other: Slot): boolean =>
    SAME_SLOT.every((field) => other[field] === slot[field]) && (!room || other.room === room);
  if (world.timetable.slots.some(isRepeat))
    return { ...heading, note: 'Already in your timetable.' };

  const makingWay = isWeekly && proposal.replaces ? planMakingWay(slot, world) : [];
  const overlap = findOverlap(worldAfter(world, makingWay).timetable, slot);
  return {
    ...heading,
    note: joinDetails(
      owner.changes.length > 0 && 'Adds it as a new subject.',
      makingWay.length > 0 && 'Ends the slot that was there.',
    ),
    choice: isWeekly && overlap ? replacementOffer(proposal, slot, world) : undefined,
    problem:
      owner.problem ??
      (isWeekly ? undefined : dateProblem(proposal.date, 'date', world)) ??
      slotProblem(slot, overlap, world),
    changes: [...owner.changes, ...makingWay, put('slot', slot)],
  };
}

export function dropCard(proposal: ProposalOf<'dropClass'>, world: World): CardContent {
  const heading = { title: proposal.subject, detail: dayText(proposal.date, world) };
  const classes = classesOfDay(proposal, world).filter(({ scheduled }) => scheduled);
  const meant = classesMeant(classes, proposal);
  if (!meant) return { ...heading, choice: withOptionForAll(whichClass(proposal, classes, world)) };
  if (meant.length === 0)
    return proposal.inRange
      ? { ...heading, note: NO_CLASS.message }
      : { ...heading, problem: NO_CLASS };

  return {
    title: heading.title,
    detail: joinDetails(heading.detail, ...meant.map((each) => timesText(each, world))),
    note: meant.some(({ own }) => own) ? 'Clears its mark too.' : 'Other weeks stay as they are.',
    changes: [
      ...planDrop(
        world.timetable,
        meant.flatMap(({ scheduled }) => scheduled ?? []),
      ),
      ...meant.flatMap(planClear),
    ],
  };
}

export function moveCard(proposal: ProposalOf<'moveClass'>, world: World): CardContent {
  const title = proposal.subject;
  const from = dayText(proposal.date, world);
  const classes = classesOfDay(proposal, world).filter(({ scheduled }) => scheduled);
  const meant = classesMeant(classes, { ...proposal, start: proposal.fromStart });
  if (!meant) return { title, detail: from, choice: whichClass(proposal, classes, world) };
  const moving = meant[0]?.scheduled;
  if (!moving) return { title, detail: from, problem: NO_CLASS };

  const { toDate: date, start = moving.start } = proposal;
  const length = minutesOfDay(moving.end) - minutesOfDay(moving.start);
  const end = proposal.end ?? timeOfMinutes(minutesOfDay(start) + length);
  const newRoom = proposal.room?.trim() ?? '';
  const { slot, overlap, changes } = planMove(
    world.timetable,
    moving,
    { date, start, end, room: newRoom || moving.room },
    { today: world.now.date, newId: world.newId },
  );
  return {
    title,
    detail: joinDetails(dayText(date, world), timesText(slot, world), slot.room),
    note: `Was: ${joinDetails(from, timesText(moving, world))}`,
    // The room that it keeps may be an imported one, which is longer than a typed one can be.
    problem:
      dateProblem(date, 'toDate', world) ?? slotProblem({ ...slot, room: newRoom }, overlap, world),
    changes,
  };
}
