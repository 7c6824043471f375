import type { Unsubscribe } from '../types/device';
import { useClockStore } from './clock';
import { defineStore } from './defineStore';
import { useRecordsStore } from './records';

interface LaunchState {
  status: 'opening' | 'ready' | 'failed';
  error: unknown;
  open: () => Promise<void>;
  runInBackground: () => Unsubscribe;
}

export const useLaunchStore = defineStore<LaunchState>((services) => (set) => ({
  status: 'opening',
  error: null,

  async open() {
    try {
      await Promise.all([
        services.preferences.getState().load(),
        useRecordsStore.of(services).getState().load(),
      ]);
      set({ status: 'ready', error: null });
    } catch (error) {
      set({ status: 'failed', error });
    }
  },

  runInBackground() {
    const stops = [useClockStore.of(services).getState().run(), services.start()];
    return () => stops.forEach((stop) => stop());
  },
}));
