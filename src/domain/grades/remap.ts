import type { Change, GradeEntry, GradeLetter, Semester } from '../../types/records';
import type { Transcript } from '../../types/transcript';
import { groupBy } from '../../utils/collections';
import { put } from '../records/changes';
import type { FigureFormat } from './average';
import { decimalOf, quotientText, times } from './decimal';
import { findLetter, gradeChoices, isLeftOut, outcomeOf, type Scale, topPoints } from './scales';

export type Grading = Scale & FigureFormat;

/** A grade that some rows have, and what it most likely becomes. */
export interface GradeMove {
  key: string;
  from: GradeLetter;
  rowCount: number;
  suggested: GradeLetter;
}

/** The student's answers: a new grade by `GradeMove.key`, and a summary's SGPA by semester id. */
export interface Remapping {
  grades: Readonly<Record<string, GradeLetter>>;
  sgpas: Readonly<Record<string, number>>;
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

/** A 4.33 scale is a 4-point one with a bonus grade, so scales compare by their whole part. */
function span(scale: Scale): number {
  return Math.max(1, Math.floor(topPoints(scale)));
}

/** The same letter or else the nearest, of the grades that pass or fail and count as it does. */
function suggestGrade(grade: GradeLetter, from: Scale, to: Scale): GradeLetter {
  const peers = gradeChoices(to).filter(
    ({ points }) => (points === null) === (grade.points === null),
  );
  const alike = peers.filter(({ earnsCredit }) => earnsCredit === grade.earnsCredit);
  const wanted = ((grade.points ?? 0) * span(to)) / span(from);
  const distance = ({ points }: GradeLetter): number => Math.abs((points ?? 0) - wanted);
  return (
    findLetter(peers, grade.letter) ??
    (alike.length > 0 ? alike : peers).reduce((a, b) => (distance(b) < distance(a) ? b : a))
  );
}

/** The grades in use, best first. */
export function gradeMoves({ entries, settings }: Transcript, to: Scale): GradeMove[] {
  const groups = groupBy(
    entries.map((entry) => storedLetter(entry, settings)),
    moveKey,
  );
  return [...groups]
    .flatMap(([key, [from, ...others]]) =>
      from
        ? { key, from, rowCount: others.length + 1, suggested: suggestGrade(from, settings, to) }
        : [],
    )
    .sort((a, b) => (b.from.points ?? -1) - (a.from.points ?? -1));
}

/** A summary's SGPA in proportion on the new scale. */
export function suggestSgpa(sgpa: number, from: Scale, to: Grading): number {
  const scaled =
    span(from) === span(to)
      ? sgpa
      : Number(
          quotientText(times(decimalOf(sgpa), decimalOf(span(to))), decimalOf(span(from)), to),
        );
  return Math.min(scaled, topPoints(to));
}

/** Counts rows from another scale, as when one phone adds a grade while another changes scale. */
export function countOffScale({ entries, settings }: Transcript): number {
  const pointsOf = new Map(gradeChoices(settings).map(({ letter, points }) => [letter, points]));
  return entries.filter((row) => row.countsInGpa && pointsOf.get(row.grade) !== row.points).length;
}

function withSgpa(semester: Semester, sgpa: number | undefined): Semester {
  const { summary } = semester;
  return summary && sgpa !== undefined ? { ...semester, summary: { ...summary, sgpa } } : semester;
}

/** The transcript as it would read on the new scale. */
export function remapped(transcript: Transcript, to: Grading, remapping: Remapping): Transcript {
  const { semesters, entries, settings } = transcript;
  return {
    settings: { ...settings, ...to },
    semesters: semesters.map((semester) => withSgpa(semester, remapping.sgpas[semester.id])),
    entries: entries.map((entry) => {
      const grade = remapping.grades[moveKey(storedLetter(entry, settings))];
      return grade ? { ...entry, ...outcomeOf(grade, isLeftOut(entry, settings)) } : entry;
    }),
  };
}

/** Saves the very transcript that was previewed, scale and rows together. */
export function planRemap({ settings, semesters, entries }: Transcript): Change[] {
  return [
    put('settings', settings),
    ...semesters.filter(({ summary }) => summary).map((semester) => put('semester', semester)),
    ...entries.map((entry) => put('gradeEntry', entry)),
  ];
}
