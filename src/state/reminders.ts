import { useStore } from 'zustand';
import type { Reminders } from '../services/reminders';
import { useServices } from './servicesContext';

export function useReminders(): Pick<Reminders, 'turn'> & { isBlocked: boolean } {
  const { status, turn } = useServices().reminders;
  return { isBlocked: useStore(status, (state) => state.isBlocked), turn };
}
