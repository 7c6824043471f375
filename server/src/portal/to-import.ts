import type { PortalImport, PortalSession, PortalSlot } from '@leeway/protocol/portal';
import { buildSlots } from '@leeway/protocol/slotBuilder';
import type { Course, CourseClass } from './connector.js';

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}

/**
 * A portal divides all points earned by all points possible, so a class weighs as much as its
 * maximum. Units are the smallest whole numbers in that proportion: 1 where all are alike.
 */
function slotsOf({ ref, classes }: Course): { slot: PortalSlot; classes: CourseClass[] }[] {
  const maxima = [...new Set(classes.map(({ maxPoints }) => maxPoints))];
  const pointsPerUnit = maxima.map((maximum) => maximum ?? 0).reduce(greatestCommonDivisor, 0);

  return maxima.flatMap((maximum) => {
    const alike = classes
      .filter(({ maxPoints }) => maxPoints === maximum)
      .map((dated) => ({ ...dated, subjectRef: ref }));
    const units = maximum ? maximum / pointsPerUnit : 1;
    return buildSlots(alike).map(({ key, classes, ...slot }) => ({
      slot: { ...slot, portalRef: `${key}/${maximum ?? 0}`, units },
      classes,
    }));
  });
}

function sessionsOf(slot: PortalSlot, classes: CourseClass[]): PortalSession[] {
  const { portalRef: slotRef, subjectRef, start, end, kind, units } = slot;
  return classes.flatMap(({ date, maxPoints, mark }) => {
    // A class that is worth no points has no part in the portal's figure.
    if (!mark || !maxPoints) return [];
    const divisor = greatestCommonDivisor(mark.points, maxPoints);
    return {
      portalRef: mark.ref,
      subjectRef,
      slotRef,
      date,
      start,
      end,
      kind,
      units,
      status: mark.points > 0 ? 'attended' : 'missed',
      portalWord: mark.word,
      share: { earned: mark.points / divisor, of: maxPoints / divisor },
    };
  });
}

export function toImport(courses: Course[]): PortalImport {
  const built = courses.flatMap(slotsOf);
  return {
    subjects: courses.map(({ ref, name, code, registers }) => ({
      portalRef: ref,
      name,
      code,
      registers,
    })),
    slots: built.map(({ slot }) => slot),
    sessions: built.flatMap(({ slot, classes }) => sessionsOf(slot, classes)),
  };
}
