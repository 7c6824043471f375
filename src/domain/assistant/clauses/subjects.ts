import type { Proposal } from '../proposals';
import { is } from '../recognisers/facts';
import type { Fact, FactOf, FactType } from '../recognisers/facts';
import { isCapitalised, textOf } from '../text/tokens';
import { COURSE_WORDS, NAME_LINKS } from '../vocabulary/courses';
import type { Clause } from './clause';

export type SubjectFact = FactOf<'subject'>;

const MAX_NAME_WORDS = 7;
const MAX_UNFAMILIAR_WORDS = 2;

/** Builds the proposals for a subject or, where several match, a pick among them. */
export function forSubject(
  { names }: SubjectFact,
  build: (subject: string) => Proposal[],
): Proposal[] {
  const outcomes = names.map(build);
  return names.length > 1 ? [{ intent: 'pick', candidates: names, outcomes }] : outcomes.flat();
}

/** The name to fill an editor with, if there is no doubt about it. */
export function soleName(fact: SubjectFact | undefined): string | undefined {
  return fact?.names.length === 1 ? fact.names[0] : undefined;
}

/** The first list of subjects: "maths, physics and English". */
export function takeSubjects(clause: Clause): SubjectFact[] {
  const [first] = clause.left('subject');
  if (!first) return [];
  const rest = clause.facts.slice(clause.facts.indexOf(first));
  const end = rest.findIndex(
    (fact, index) =>
      !is(fact, 'subject', 'word', 'and', 'comma', 'filler', 'class') &&
      !(is(fact, 'at', 'to', 'link') && is(rest[index - 1], 'and', 'comma')),
  );
  const subjects = (end < 0 ? rest : rest.slice(0, end)).filter((fact) => is(fact, 'subject'));
  clause.use(subjects);
  return [...new Map(subjects.map((fact) => [fact.names.join('\n'), fact])).values()];
}

/** The words from `first` on that read as one name. `tail` lists what else may end it. */
export function nameRun(clause: Clause, first: Fact, tail: readonly FactType[] = []): Fact[] {
  const rest = clause.facts.slice(clause.facts.indexOf(first));
  let length = 1;
  for (const [index, fact] of rest.entries()) {
    if (index === 0) continue;
    if (fact.gap.includes('\t')) break;
    const isAttached = fact.gap === '' && /^[-+#/.]$/.test(fact.word);
    const isNumeral = fact.text === 'I' || (is(fact, 'number') && /^(\d|\d{3,4})$/.test(fact.word));
    const followsName = index === length || is(rest[index - 1], 'dash');
    const isTail =
      followsName &&
      (isNumeral || tail.includes(fact.type) || (isAttached && /[+#]/.test(fact.word)));
    if (isTail || is(fact, 'word', 'subject')) length = index + 1;
    else if (!isAttached && !NAME_LINKS.has(fact.word)) break;
  }
  return rest.slice(0, length);
}

/** "Quantum Physics" is a course of its own, but "physics sharma" is Physics and a stray word. */
function readsAsNewName(run: readonly Fact[]): boolean {
  const words = run.filter((fact) => is(fact, 'word'));
  const unfamiliar = words.filter(({ word }) => !COURSE_WORDS.has(word));
  const subjects = run.filter((fact) => is(fact, 'subject'));
  if (words.length + subjects.length > MAX_NAME_WORDS || textOf(run).length < 2) return false;
  if (subjects.length === 0)
    return unfamiliar.length <= MAX_UNFAMILIAR_WORDS || unfamiliar.every(isCapitalised);

  const hasWhole = subjects.some(({ isWhole }) => isWhole);
  if (run.some((fact) => is(fact, 'and')) && (hasWhole || words.length === 0)) return false;
  if (words.length === 0) return subjects.length === 1 && is(run.at(-1), 'lab');
  if (unfamiliar.length === 0) return true;
  const last = run.at(-1);
  const endsInSubject = is(last, 'subject');
  const isTitle = [...words, ...subjects].every(isCapitalised);
  const isCommonWord = !hasWhole && subjects.every(({ word }) => COURSE_WORDS.has(word));
  return (isTitle && (endsInSubject || isCommonWord)) || (endsInSubject && isCommonWord);
}

/** The name of a course that is not among the student's subjects, if the clause has one. */
export function takeNewName(clause: Clause, tail: readonly FactType[] = []): string | undefined {
  const [first] = clause.left('word', 'subject');
  const run = first ? nameRun(clause, first, tail) : [];
  if (!readsAsNewName(run) || clause.left('subject').some((fact) => !run.includes(fact)))
    return undefined;
  clause.use(run);
  return textOf(run);
}

/** A code such as "CS402", as against a room such as "B12". */
export function isCourseCode({ word }: Fact): boolean {
  return /[a-z]{2}-?\d{3}/.test(word);
}
