import type { Answer, Reminder } from '../../src/types/notifications';

/** A phone's notification centre in memory. */
export function memoryNotifications() {
  const centre = {
    grants: true,
    allowed: false,
    timesAsked: 0,
    pending: [] as readonly Reminder[],
    shown: [] as Reminder[],
    answer: async (_id: string, _answer: Answer) => {},
    deliverUntil(time: Date) {
      centre.shown.push(...centre.pending.filter(({ at }) => at <= time.getTime()));
      centre.pending = centre.pending.filter(({ at }) => at > time.getTime());
    },

    isAllowed: async () => centre.allowed,
    async requestPermission() {
      centre.timesAsked++;
      return (centre.allowed = centre.grants);
    },
    openSettings: async () => {},
    setPending: async (reminders) => void (centre.pending = reminders),
    showing: async () => centre.shown.map(({ id }) => id),
    dismiss: async (gone) => void (centre.shown = centre.shown.filter(({ id }) => id !== gone)),
    onAnswer: (listener) => void (centre.answer = listener),
  };
  return centre;
}
