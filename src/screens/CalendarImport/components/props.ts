import type { CalendarDraft } from '../../../types/calendar';

export interface DraftSourceProps {
  onDraft: (draft: CalendarDraft) => void;
}
