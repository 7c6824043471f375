import { defineStore } from './defineStore';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Question {
  title: string;
  message?: string;
  cancelLabel?: string;
}

export interface Confirmation extends Question {
  confirmLabel: string;
  destructive?: boolean;
}

export interface Choice<Value> extends Question {
  options: readonly Option<Value>[];
  selected?: Value;
}

/** `answer` takes the index of the chosen option, 0 to confirm, or null to cancel. */
export type OpenQuestion = (Confirmation | Choice<unknown>) & {
  answer: (index: number | null) => void;
};

export interface Dialogs {
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  /** Undefined if the student cancels. */
  choose: <Value>(choice: Choice<Value>) => Promise<Value | undefined>;
}

interface DialogState {
  question: OpenQuestion | null;
  dialogs: Dialogs;
}

export const useDialogStore = defineStore<DialogState>(() => (set, get) => {
  function ask(question: Confirmation | Choice<unknown>): Promise<number | null> {
    get().question?.answer(null);
    return new Promise((resolve) => {
      const answer = (index: number | null): void => {
        resolve(index);
        // A question that follows takes over the open dialog: iOS cannot open one as another closes.
        setTimeout(() => {
          if (get().question?.answer === answer) set({ question: null });
        });
      };
      set({ question: { ...question, answer } });
    });
  }

  return {
    question: null,
    dialogs: {
      confirm: async (confirmation) => (await ask(confirmation)) !== null,
      async choose(choice) {
        const index = await ask(choice);
        return index === null ? undefined : choice.options[index]?.value;
      },
    },
  };
});

export function useDialogs(): Dialogs {
  return useDialogStore((state) => state.dialogs);
}
