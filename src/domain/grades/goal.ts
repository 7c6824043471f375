import * as z from 'zod/mini';
import type { GradeEntry, Settings, Subject } from '../../types/records';
import { addSums, averageText, type Sums, sumsOf } from './average';
import { ungradedSubjects } from './courses';
import {
  decimalOf,
  exactSum,
  isPositive,
  minus,
  numberOf,
  plus,
  quotientText,
  times,
} from './decimal';
import { averageField, totalCreditsField } from './fields';
import { type Scale, topPoints } from './scales';

export interface Goal {
  cgpa: number;
  creditsToCome: number;
}

export type GoalAnswer =
  | { kind: 'needs'; sgpa: string }
  | { kind: 'secured'; worstCgpa: string }
  | { kind: 'out-of-reach'; bestCgpa: string };

export function goalSchema(scale: Scale): z.ZodMiniType<Goal, Record<keyof Goal, string>> {
  return z.object({ cgpa: averageField(topPoints(scale)), creditsToCome: totalCreditsField() });
}

/** The credits of the subjects that still await a grade. */
export function ungradedCredits(
  subjects: readonly Subject[],
  entries: readonly GradeEntry[],
): number {
  return numberOf(exactSum(ungradedSubjects(subjects, entries).map(({ credits }) => credits ?? 0)));
}

/** The SGPA that the credits to come must average. It is rounded up, so that it is enough. */
export function answerGoal(soFar: Sums, goal: Goal, settings: Settings): GoalAnswer {
  const allAt = (points: number): Sums => sumsOf([{ credits: goal.creditsToCome, points }]);
  const best = allAt(topPoints(settings));
  const wanted = times(decimalOf(goal.cgpa), plus(soFar.credits, best.credits));
  const missing = minus(wanted, soFar.points);
  if (!isPositive(missing)) {
    return { kind: 'secured', worstCgpa: averageText(addSums(soFar, allAt(0)), settings) };
  }
  if (!isPositive(minus(missing, best.points))) {
    const format = { decimals: settings.decimals, rounding: 'up' } as const;
    return { kind: 'needs', sgpa: quotientText(missing, best.credits, format) };
  }
  // Top grades that fall just short may still round onto the goal.
  const bestCgpa = averageText(addSums(soFar, best), settings);
  return Number(bestCgpa) >= goal.cgpa
    ? { kind: 'needs', sgpa: averageText(best, settings) }
    : { kind: 'out-of-reach', bestCgpa };
}
