import { plural } from '../../../utils/format';
import { titleKey } from '../../grades/courses';
import { resultsOf } from '../../grades/results';
import { buildGradeEntry, gradeRowSchema, nextGradeOrder } from '../../grades/rows';
import { isLeftOut } from '../../grades/scales';
import { put } from '../../records/changes';
import type { ProposalOf } from '../proposals';
import { joinDetails, problemIn } from './card';
import type { CardContent, World } from './card';
import { asTitle } from './wording';
import { semesterNamed, worldAfter } from './world';

export function gradeCard(proposal: ProposalOf<'grade'>, world: World): CardContent {
  const { settings, entries } = world.transcript;
  const semester = semesterNamed(world, proposal.semester);
  const rows = entries.filter(({ semesterId }) => semesterId === semester.id);
  const earlier = rows.find((row) => titleKey(row.title) === titleKey(proposal.title));
  const title = earlier?.title ?? asTitle(proposal.title);
  const detail = joinDetails(
    `Grade ${proposal.grade}`,
    plural(proposal.credits, 'credit'),
    semester.name,
  );

  const checked = gradeRowSchema(settings).safeParse({
    title,
    credits: String(proposal.credits),
    grade: proposal.grade,
  });
  if (!checked.success) return { title, detail, problem: problemIn(checked.error) };

  const entry = earlier
    ? buildGradeEntry(
        { ...checked.data, retakeOf: earlier.retakeOf, leftOut: isLeftOut(earlier, settings) },
        earlier,
      )
    : buildGradeEntry(checked.data, {
        id: world.newId(),
        semesterId: semester.id,
        order: nextGradeOrder(rows),
      });
  const changes = [put('gradeEntry', entry)];
  const cgpaIn = ({ transcript }: World): string => resultsOf(transcript).cgpa;
  return {
    title,
    detail,
    note: earlier && `Replaces grade ${earlier.grade}, ${plural(earlier.credits, 'credit')}.`,
    rows: [{ label: 'CGPA', before: cgpaIn(world), value: cgpaIn(worldAfter(world, changes)) }],
    changes,
  };
}

export function cgpaAnswer(semesterName: string | undefined, world: World): CardContent {
  const { cgpa, creditsCounted, semesters } = resultsOf(world.transcript);
  if (creditsCounted === 0)
    return { title: 'No grades yet', detail: 'Add a course grade, and your CGPA will show here.' };

  const asked = semesterName === undefined ? undefined : semesterNamed(world, semesterName);
  return {
    title: `Your CGPA is ${cgpa}`,
    detail: `Over ${plural(creditsCounted, 'credit')}`,
    rows: semesters
      .filter((result) => (asked ? result.semester.id === asked.id : result.creditsCounted > 0))
      .map((result) => ({
        label: result.semester.name,
        detail: plural(result.creditsCounted, 'credit'),
        value: `SGPA ${result.sgpa}`,
      })),
  };
}
