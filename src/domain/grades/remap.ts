import type { Change, GradeEntry, GradeLetter, Semester } from '../../types/records';
import type { Transcript } from '../../types/transcript';
import { patch } from '../records/changes';
import { span, suggestGrade, suggestSgpa } from './equivalents';
import { averageField } from './fields';
import type { Grading } from './grading';
import { findLetter, gradeChoices, isLeftOut, outcomeOf, topPoints } from './scales';
import type { Scale } from './scales';

/** A grade that some rows have, and what it becomes. */
export interface GradeMove {
  key: string;
  from: GradeLetter;
  to: GradeLetter;
  rowCount: number;
}

/** The SGPA of a summary, and what it becomes: `text` as typed, and `to` if that is valid. */
interface SummaryMove {
  semester: Semester;
  from: number;
  text: string;
  to?: number;
  error?: string;
}

/** Where the student overrules a suggestion: a letter by move key, or an SGPA by semester id. */
type Answers = Readonly<Record<string, string>>;

interface RemapPreview {
  /** Best first. */
  grades: GradeMove[];
  summaries: SummaryMove[];
  after: Transcript;
}

function storedLetter(entry: GradeEntry, scale: Scale): GradeLetter {
  const hasPoints = entry.countsInGpa || isLeftOut(entry, scale);
  return {
    letter: entry.grade,
    points: hasPoints ? entry.points : null,
    earnsCredit: entry.earnsCredit,
  };
}

/** Sync can bring an A worth 8 and an A worth 4 together, so the letter alone is no key. */
function moveKey({ letter, points }: GradeLetter): string {
  return `${letter}:${points ?? ''}`;
}

function gradeMoves(
  { entries, settings }: Transcript,
  to: Scale,
  answers: Answers,
): Map<string, GradeMove> {
  const choices = gradeChoices(to);
  const moves = new Map<string, GradeMove>();
  for (const entry of entries) {
    const from = storedLetter(entry, settings);
    const key = moveKey(from);
    const move = moves.get(key) ?? {
      key,
      from,
      to: findLetter(choices, answers[key] ?? '') ?? suggestGrade(from, settings, to),
      rowCount: 0,
    };
    moves.set(key, { ...move, rowCount: move.rowCount + 1 });
  }
  return moves;
}

function summaryMoves(
  { semesters, settings }: Transcript,
  to: Grading,
  answers: Answers,
): SummaryMove[] {
  const rule = averageField(topPoints(to));
  return semesters.flatMap((semester) => {
    if (!semester.summary) return [];
    const from = semester.summary.sgpa;
    const text = answers[semester.id] ?? String(suggestSgpa(from, settings, to));
    const { data, error } = rule.safeParse(text);
    return { semester, from, text, to: data, error: error?.issues[0]?.message };
  });
}

function withSgpa(semester: Semester, sgpa: number | undefined): Semester {
  const { summary } = semester;
  return summary && sgpa !== undefined ? { ...semester, summary: { ...summary, sgpa } } : semester;
}

/** What a change of scale would do to the transcript. */
export function previewRemap(
  transcript: Transcript,
  to: Grading,
  answers: Answers = {},
): RemapPreview {
  const { semesters, entries, settings } = transcript;
  const moves = gradeMoves(transcript, to, answers);
  const summaries = summaryMoves(transcript, to, answers);
  const sgpas = new Map(summaries.map((move) => [move.semester, move.to]));
  // A formula made for figures out of 10 would turn a 3.8 out of 4 into 38%.
  const percentage = span(settings) === span(to) ? settings.percentage : null;
  return {
    grades: [...moves.values()].sort((a, b) => (b.from.points ?? -1) - (a.from.points ?? -1)),
    summaries,
    after: {
      settings: { ...settings, ...to, percentage },
      semesters: semesters.map((semester) => withSgpa(semester, sgpas.get(semester))),
      entries: entries.map((entry) => {
        const move = moves.get(moveKey(storedLetter(entry, settings)));
        return move ? { ...entry, ...outcomeOf(move.to, isLeftOut(entry, settings)) } : entry;
      }),
    },
  };
}

/** Saves the very transcript that was previewed, scale and rows together. */
export function planRemap({ settings, semesters, entries }: Transcript): Change[] {
  const { scale, customLetters, decimals, rounding, percentage } = settings;
  return [
    patch('settings', settings.id, { scale, customLetters, decimals, rounding, percentage }),
    ...semesters.map(({ id, summary }) => patch('semester', id, { summary })),
    ...entries.map(({ id, grade, points, countsInGpa, earnsCredit }) =>
      patch('gradeEntry', id, { grade, points, countsInGpa, earnsCredit }),
    ),
  ];
}

/** Counts rows from another scale, as when one phone adds a grade while another changes scale. */
export function countOffScale({ entries, settings }: Transcript): number {
  const pointsOf = new Map(gradeChoices(settings).map(({ letter, points }) => [letter, points]));
  return entries.filter((row) => row.countsInGpa && pointsOf.get(row.grade) !== row.points).length;
}
