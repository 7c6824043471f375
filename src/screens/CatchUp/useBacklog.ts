import { useState } from 'react';
import { isUnmarked, registerBetween } from '../../domain/attendance/register';
import type { RegisterEntry } from '../../domain/attendance/register';
import { useNow } from '../../state/clock';
import { useTimetable } from '../../state/records';

interface Backlog {
  unmarked: RegisterEntry[];
  /** With those marked since the screen opened, so that no card slides under a thumb. */
  listed: RegisterEntry[];
}

/** The unmarked classes, oldest first, of one subject or of all. */
export function useBacklog(subjectId: string | undefined): Backlog {
  const timetable = useTimetable();
  const now = useNow();
  const entries = registerBetween(timetable, timetable.semester.startDate, now.date).filter(
    (entry) => !subjectId || entry.subjectId === subjectId,
  );
  const unmarked = entries.filter((entry) => isUnmarked(entry, now));
  const [keysAtOpening] = useState(() => new Set(unmarked.map(({ key }) => key)));

  const isListed = (entry: RegisterEntry): boolean =>
    entry.mark ? keysAtOpening.has(entry.key) : isUnmarked(entry, now);
  return { unmarked, listed: entries.filter(isListed) };
}
