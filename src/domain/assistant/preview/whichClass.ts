import { registerBetween } from '../../attendance/register';
import type { RegisterEntry } from '../../attendance/register';
import type { ClassReference, ProposalOf } from '../proposals';
import type { CardChoice, World } from './card';
import { timesText } from './wording';
import { subjectNamed } from './world';

export function classesOfDay({ subject, date }: ClassReference, world: World): RegisterEntry[] {
  const { id } = subjectNamed(world, subject);
  return registerBetween(world.timetable, date, date).filter(({ subjectId }) => subjectId === id);
}

/** Those of a day's classes that the student means, or null if they have to be asked. */
export function classesMeant(
  classes: readonly RegisterEntry[],
  reference: ClassReference,
): RegisterEntry[] | null {
  const { classKey, start, kind, everyClass, inRange } = reference;
  const picked = classes.filter(({ key }) => key === classKey);
  if (classKey === null || picked.length > 0 || classes.length === 0) return picked;

  const fitting = classes.filter((entry) => {
    const isUnderWay =
      start && entry.start && entry.end && entry.start < start && start < entry.end;
    return (!start || entry.start === start || isUnderWay) && (!kind || entry.kind === kind);
  });
  if (inRange || fitting.length === 1) return fitting;
  return everyClass && fitting.length > 0 ? fitting : null;
}

export function whichClass(
  proposal: ProposalOf<'mark' | 'dropClass' | 'moveClass'>,
  classes: readonly RegisterEntry[],
  world: World,
): CardChoice {
  return {
    question: 'Which class?',
    options: classes.map((entry) => ({
      label: `${timesText(entry, world) || 'Extra'} ${entry.kind}`,
      proposals: [{ ...proposal, classKey: entry.key }],
    })),
  };
}

export function withOptionForAll({ question, options }: CardChoice): CardChoice {
  const all = {
    label: options.length === 2 ? 'Both' : 'All of them',
    proposals: options.flatMap(({ proposals }) => proposals),
  };
  return { question, options: options.length > 1 ? [...options, all] : options };
}
