import type { GradeLetter } from '../../types/records';
import { decimalOf, quotientText, times } from './decimal';
import type { Grading } from './grading';
import { findLetter, gradeChoices, topPoints } from './scales';
import type { Scale } from './scales';

/** A 4.33 scale is a 4-point one with a bonus grade, so scales compare by their whole part. */
export function span(scale: Scale): number {
  return Math.max(1, Math.floor(topPoints(scale)));
}

/** In proportion, but never past a better or a worse grade that keeps its letter. */
function pointsWanted(points: number, from: Scale, to: Scale): number {
  return gradeChoices(from).reduce(
    (wanted, other) => {
      const kept = findLetter(gradeChoices(to), other.letter)?.points ?? null;
      if (other.points === null || kept === null) return wanted;
      return other.points < points ? Math.max(wanted, kept) : Math.min(wanted, kept);
    },
    (points * span(to)) / span(from),
  );
}

/** The same letter or else the nearest, of the grades that pass or fail and count as it does. */
export function suggestGrade(grade: GradeLetter, from: Scale, to: Scale): GradeLetter {
  const peers = gradeChoices(to).filter(
    ({ points }) => (points === null) === (grade.points === null),
  );
  const alike = peers.filter(({ earnsCredit }) => earnsCredit === grade.earnsCredit);
  const wanted = pointsWanted(grade.points ?? 0, from, to);
  const distance = ({ points }: GradeLetter): number => Math.abs((points ?? 0) - wanted);
  return (
    findLetter(peers, grade.letter) ??
    (alike.length > 0 ? alike : peers).reduce((a, b) => (distance(b) < distance(a) ? b : a))
  );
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
