import type { LocalDate } from '@leeway/protocol/dates';
import { useState } from 'react';
import type { OpenedClass } from '../../domain/schedule/editScope';
import { slotDatesIn } from '../../domain/schedule/slotDates';
import { useToday } from '../../state/clock';
import { useTimetable } from '../../state/records';

/** With no date, a slot opens on its next class. It stays on screen if it is deleted meanwhile. */
export function useOpenedClass(slotId?: string, date?: LocalDate): OpenedClass | undefined {
  const timetable = useTimetable();
  const today = useToday();
  const slot = timetable.slots.find(({ id }) => id === slotId);

  const [opened] = useState(() => {
    if (!slot) return undefined;
    const dates = slotDatesIn(timetable)(slot);
    return { slot, date: date ?? dates.find((day) => day >= today) ?? dates.at(-1) ?? today };
  });
  return opened && { slot: slot ?? opened.slot, date: opened.date };
}
