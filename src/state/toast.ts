import { defineStore } from './defineStore';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; run: () => unknown };
}

interface ToastState {
  toast: Toast | null;
  show: (toast: Toast) => void;
  dismiss: () => void;
}

export const useToastStore = defineStore<ToastState>(() => (set) => ({
  toast: null,
  show: (toast) => set({ toast }),
  dismiss: () => set({ toast: null }),
}));

export function useShowToast(): ToastState['show'] {
  return useToastStore((state) => state.show);
}
