import type { Calendars } from '../services/calendars';
import type { ShelfState } from '../services/calendars/shelf';
import type { Feature } from '../services/core';
import type { CalendarDraft } from '../types/calendar';
import { defineStore } from './defineStore';

interface CalendarState extends ShelfState, Omit<Calendars, 'state' | keyof Feature> {
  draft: CalendarDraft | null;
  setDraft: (draft: CalendarDraft | null) => void;
}

export const useCalendarStore = defineStore<CalendarState>(({ calendars }) => (set) => {
  const { state, start, forget, ...actions } = calendars;
  state.subscribe((shelf) => set(shelf));
  return { ...state.getState(), ...actions, draft: null, setDraft: (draft) => set({ draft }) };
});
