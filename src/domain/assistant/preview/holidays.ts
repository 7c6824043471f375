import { plural } from '../../../utils/format';
import { planClear } from '../../attendance/marking';
import { markedClassesUnder } from '../../attendance/overtaken';
import { put } from '../../records/changes';
import { newSpecialDay } from '../../schedule/builders';
import { classesBetween } from '../../schedule/classes';
import { specialDayRules } from '../../schedule/rules';
import type { ProposalOf } from '../proposals';
import { problemIn } from './card';
import type { CardContent, World } from './card';
import { daysText } from './wording';
import { effectRows, worldAfter } from './world';

export function holidayCard(
  { from, until, label = '' }: ProposalOf<'holiday'>,
  world: World,
): CardContent {
  const { semester, specialDays } = world.timetable;
  const name = label.trim().replace(/^./, (first) => first.toUpperCase());
  const heading = { title: name || 'No classes', detail: daysText(from, until, world) };
  const problem = problemIn(specialDayRules(semester).safeParse({ from, until, label }).error);
  if (problem) return { ...heading, problem };
  if (
    specialDays.some(
      (day) => day.from === from && day.until === until && day.followsWeekday === null,
    )
  ) {
    return { ...heading, note: 'Already a holiday.' };
  }

  const day = newSpecialDay({
    id: world.newId(),
    semesterId: semester.id,
    from,
    until,
    label: name,
  });
  const marked = markedClassesUnder(world.timetable, day);
  const changes = [put('specialDay', day), ...marked.flatMap(planClear)];
  const countIn = ({ timetable }: World): number => classesBetween(timetable, from, until).length;
  const freed = countIn(world) - countIn(worldAfter(world, changes));
  const cleared = marked.length > 0 ? `, and clears ${plural(marked.length, 'mark')}` : '';
  return {
    ...heading,
    note: freed > 0 ? `Takes ${plural(freed, 'class')} off the timetable${cleared}.` : undefined,
    rows: effectRows(
      world,
      changes,
      marked.map(({ subjectId }) => subjectId),
    ),
    changes,
  };
}
