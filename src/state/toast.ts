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
  footerHeight: number;
  /** Keeps toasts off a screen's footer, until the function that it gives is called. */
  keepAbove: (footerHeight: number) => () => void;
}

export const useToastStore = defineStore<ToastState>(() => (set) => ({
  toast: null,
  show: (toast) => set({ toast }),
  dismiss: () => set({ toast: null }),
  footerHeight: 0,
  keepAbove(footerHeight) {
    set({ footerHeight });
    return () => set({ footerHeight: 0 });
  },
}));

export function useShowToast(): ToastState['show'] {
  return useToastStore((state) => state.show);
}
