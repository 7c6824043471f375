import { MARK_LABELS } from '../../src/domain/attendance/wording';
import { ANSWERS } from '../../src/domain/reminders/question';
import type { Notifications, Reminder } from '../../src/types/notifications';

const PERMISSION_KEY = 'notificationsAllowed';
const BANNER_STYLE =
  'position:fixed;inset:8px 8px auto;z-index:9999;padding:12px;border-radius:16px;' +
  'background:#303036;color:#fff;font:14px/1.5 sans-serif;white-space:pre-line';

/** Shows each reminder as a banner over the page, for as long as the page is open. */
export function createBrowserNotifications(): Notifications {
  const banners = new Map<string, HTMLElement>();
  let pending: readonly Reminder[] = [];

  function dismiss(id: string): Promise<void> {
    banners.get(id)?.remove();
    banners.delete(id);
    return Promise.resolve();
  }

  function button(textContent: string, onclick: () => unknown): HTMLElement {
    const style = 'margin:8px 8px 0 0;padding:8px';
    return Object.assign(document.createElement('button'), { textContent, onclick, style });
  }

  function show({ id, title, body }: Reminder, answers: HTMLElement[]): void {
    const look = { ariaLabel: 'Notification', style: BANNER_STYLE };
    const banner = Object.assign(document.createElement('aside'), look);
    banner.append(
      `${title}\n${body}\n`,
      ...answers,
      button('Dismiss', () => dismiss(id)),
    );
    banners.set(id, document.body.appendChild(banner));
  }

  const isAllowed = (): Promise<boolean> =>
    Promise.resolve(localStorage.getItem(PERMISSION_KEY) !== null);

  return {
    isAllowed,
    async requestPermission() {
      if (!(await isAllowed()) && confirm('Allow Leeway to send you notifications?')) {
        localStorage.setItem(PERMISSION_KEY, 'yes');
      }
      return isAllowed();
    },
    openSettings() {
      alert('On a phone, this opens the settings for Leeway.');
      return Promise.resolve();
    },
    setPending(reminders) {
      pending = reminders;
      return Promise.resolve();
    },
    showing: () => Promise.resolve([...banners.keys()]),
    dismiss,
    onAnswer(listener) {
      setInterval(() => {
        const now = Date.now();
        for (const reminder of pending.filter(({ at }) => at <= now)) {
          const answers = reminder.kind === 'question' ? ANSWERS : [];
          show(
            reminder,
            answers.map((one) => button(MARK_LABELS[one], () => listener(reminder.id, one))),
          );
        }
        pending = pending.filter(({ at }) => at > now);
      }, 250);
    },
  };
}
