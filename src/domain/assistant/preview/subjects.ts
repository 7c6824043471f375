import type { Change, Subject } from '../../../types/records';
import { plural } from '../../../utils/format';
import { patch, put } from '../../records/changes';
import { targetRule } from '../../records/editorRules';
import { newSubject } from '../../schedule/builders';
import { subjectRules } from '../../schedule/rules';
import { namesakeOf } from '../../schedule/subjectMerge';
import type { ProposalOf } from '../proposals';
import { joinDetails, problemIn } from './card';
import type { CardContent, Problem, World } from './card';
import { asTitle } from './wording';
import { subjectNamed } from './world';

export interface SubjectPlan {
  subject: Subject;
  /** Empty for a subject that is there already. */
  changes: Change[];
  problem?: Problem;
}

/** Finds the subject if it exists or an earlier card makes it, so that a paste makes each once. */
export function planSubject(
  { name, code, credits }: Omit<ProposalOf<'subject'>, 'intent'>,
  world: World,
): SubjectPlan {
  const { semester, subjects } = world.timetable;
  const existing = namesakeOf(subjects, { name });
  if (existing) return { subject: existing, changes: [] };

  const subject = newSubject(
    {
      id: world.newId(),
      semesterId: semester.id,
      name: asTitle(name),
      code: code?.trim() || null,
      credits: credits ?? null,
    },
    subjects,
  );
  return {
    subject,
    changes: [put('subject', subject)],
    problem: problemIn(subjectRules.safeParse(subject).error),
  };
}

export function subjectCard(proposal: ProposalOf<'subject'>, world: World): CardContent {
  const { subject, changes, problem } = planSubject(proposal, world);
  return {
    title: subject.name,
    detail: joinDetails(
      subject.code,
      subject.credits !== null && plural(subject.credits, 'credit'),
    ),
    note: changes.length === 0 ? 'You already have this subject.' : undefined,
    changes,
    problem,
  };
}

export function targetCard(
  { subject: name, pct }: ProposalOf<'target'>,
  world: World,
): CardContent {
  const { settings } = world.transcript;
  const subject = name === undefined ? undefined : subjectNamed(world, name);
  const title = name ?? 'Default target';
  const problem = problemIn(targetRule.safeParse(String(pct)).error);
  if (problem) return { title, problem: { ...problem, field: 'pct' } };

  return {
    title,
    detail: subject ? undefined : 'For every subject without one of its own',
    rows: [
      {
        label: 'Target',
        before: `${subject?.targetPct ?? settings.defaultTargetPct}%`,
        value: `${pct}%`,
      },
    ],
    changes: [
      subject
        ? patch('subject', subject.id, { targetPct: pct })
        : patch('settings', settings.id, { defaultTargetPct: pct }),
    ],
  };
}
