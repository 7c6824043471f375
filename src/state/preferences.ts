import { useStore } from 'zustand';
import type { PreferencesState } from '../services/preferences';
import { useServices } from './servicesContext';

export function usePreferences<Slice>(select: (state: PreferencesState) => Slice): Slice {
  return useStore(useServices().preferences, select);
}
