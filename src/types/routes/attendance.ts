import type { LocalDate, LocalTime } from '@leeway/protocol/dates';
import type { MarkStatus } from '../records';

export type AttendanceRoutes = {
  SubjectDetail: { subjectId: string };
  PastClassEditor:
    { subjectId?: string; date?: LocalDate; start?: LocalTime; status?: MarkStatus } | undefined;
  OpeningCount: { subjectId?: string } | undefined;
  LeavePlanner: { from?: LocalDate; until?: LocalDate } | undefined;
};
