import type { ClassKind } from '@leeway/protocol/classes';
import type { LocalDate, LocalTime, Weekday } from '@leeway/protocol/dates';

export interface SlotPrefill {
  subjectId?: string;
  newSubjectName?: string;
  weekdays?: Weekday[];
  /** Makes it a one-off class on this date. */
  date?: LocalDate;
  start?: LocalTime;
  end?: LocalTime;
  room?: string;
  kind?: ClassKind;
}

export type TimetableRoutes = {
  /** `date` is that of the class, or of the empty cell, that was tapped. */
  SlotEditor: { slotId?: string; date?: LocalDate; prefill?: SlotPrefill } | undefined;
  SubjectEditor:
    | { subjectId?: string; prefill?: { name?: string; code?: string; credits?: number } }
    | undefined;
  SpecialDays: undefined;
  SpecialDayEditor:
    | {
        specialDayId?: string;
        prefill?: { from?: LocalDate; until?: LocalDate; label?: string };
        isSwap?: boolean;
      }
    | undefined;
  CatchUp: { subjectId?: string } | undefined;
};
