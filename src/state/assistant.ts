import type { Amendments } from '../domain/assistant/preview/preview';
import type { Proposal } from '../domain/assistant/proposals';
import type { TabName } from '../types/navigation';
import { defineStore } from './defineStore';

interface AssistantState {
  /** The tab that the sheet is open over. Closing it keeps the text. */
  openOver: TabName | null;
  text: string;
  amendments: Amendments;
  open: (tab: TabName) => void;
  close: () => void;
  type: (text: string) => void;
  amend: (key: string, proposals: readonly Proposal[]) => void;
  /** Forgets what was done to cards that the text no longer gives. */
  keepAmendmentsOf: (keys: readonly string[]) => void;
}

export const useAssistantStore = defineStore<AssistantState>(({ ledger }) => (set, get, store) => {
  ledger.subscribe(({ wiped }) => {
    if (wiped) set(store.getInitialState());
  });

  return {
    openOver: null,
    text: '',
    amendments: new Map(),
    open: (openOver) => set({ openOver }),
    close: () => set({ openOver: null }),
    type: (text) => set({ text }),
    amend: (key, proposals) => set({ amendments: new Map(get().amendments).set(key, proposals) }),
    keepAmendmentsOf(keys) {
      const { amendments } = get();
      const kept = [...amendments].filter(([amended]) =>
        keys.some((key) => amended.startsWith(key)),
      );
      if (kept.length < amendments.size) set({ amendments: new Map(kept) });
    },
  };
});
