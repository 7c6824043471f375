/** The buttons of "Did you attend?". */
export type Answer = 'attended' | 'missed' | 'cancelled';

export interface Reminder {
  /** The same for the same class in every plan. */
  id: string;
  /** In milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  /** A question carries the three answers as buttons. */
  kind: 'notice' | 'question';
}

/** The phone's local notifications. */
export interface Notifications {
  isAllowed: () => Promise<boolean>;
  /** Asks the student, where the phone still lets the app ask. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Makes these the pending ones, and no others. */
  setPending: (reminders: readonly Reminder[]) => Promise<void>;
  /** The ids of those that have arrived and still show. */
  showing: () => Promise<string[]>;
  dismiss: (id: string) => Promise<void>;
  /** Called once, as the app's code loads. The same answer can be delivered more than once. */
  onAnswer: (listener: (id: string, answer: Answer) => Promise<void>) => void;
}
