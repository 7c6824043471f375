import type { TabName } from '../../types/navigation';
import type { ParseContext } from './proposals';

/** Sentences to try, which fit the tab and use the student's own subjects and grades. */
export function examplesFor(tab: TabName, { subjects, grades }: ParseContext): string[] {
  const shortestFirst = [...subjects].sort((a, b) => a.name.length - b.name.length);
  const [first = 'Maths', second = subjects.length > 0 ? first : 'Physics'] = shortestFirst.map(
    ({ name }) => name,
  );

  const slots = [`${second} lab Tue 2-4pm room B12`, `${first} Mon, Wed and Fri 9-10`];
  const grade = `Got ${grades[1] ?? grades[0] ?? 'A'} in ${first}, ${shortestFirst[0]?.credits ?? 4} credits`;
  const subject = 'New subject Economics EC101 3 credits';
  if (tab === 'Grades') return [grade, 'What’s my CGPA?'];
  if (tab === 'Settings') return ['Set my target to 80%', subject, 'No classes next week'];
  if (subjects.length === 0) return [...slots, subject];

  return {
    Today: [
      `Missed ${first} today`,
      'Attended everything yesterday',
      'Can I skip tomorrow?',
      'Where is my next class?',
    ],
    Timetable: [...slots, `Extra ${first} class tomorrow 4-5pm`, 'Holiday on Friday'],
    Attendance: [
      `Attended 18 of 22 in ${first} so far`,
      `Can I skip ${second}?`,
      `${first} target 80%`,
      'How is my attendance?',
    ],
  }[tab];
}
