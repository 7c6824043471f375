import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  registerTaskAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { NotificationResponse, NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { MARK_LABELS } from '../domain/attendance/wording';
import { ANSWERS } from '../domain/reminders/question';
import type { Notifications, Reminder } from '../types/notifications';

const ANSWER_TASK = 'saveReminderAnswer';
const QUESTION_CATEGORY = 'attendanceQuestion';

/** Android lets the student silence each on its own. */
const CHANNELS: Record<Reminder['kind'], string> = {
  notice: 'Before a class',
  question: 'After a class',
};

async function register(): Promise<void> {
  // iOS may suspend a closed app before its code has run, so there an answer opens the app.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  await setNotificationCategoryAsync(
    QUESTION_CATEGORY,
    ANSWERS.map((identifier) => ({ identifier, buttonTitle: MARK_LABELS[identifier], options })),
  );
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(CHANNELS)) {
    await setNotificationChannelAsync(id, { name, importance: AndroidImportance.HIGH });
  }
  await registerTaskAsync(ANSWER_TASK);
}

/** iOS does not give a trigger's date back, so each request carries what it was made from. */
function fingerprintOf({ id, at, title, body }: Reminder): string {
  return JSON.stringify([id, at, title, body]);
}

async function schedule(reminder: Reminder): Promise<void> {
  const { id, at, title, body, kind } = reminder;
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { fingerprint: fingerprintOf(reminder) },
      ...(kind === 'question' && { categoryIdentifier: QUESTION_CATEGORY }),
    },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: kind },
  });
}

/** A force-stop clears Android's alarms but not the library's list, so each launch sets all anew. */
let isListTrue = false;

export const notifications: Notifications = {
  isAllowed: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    // Android shows its prompt only once the app has a channel.
    await register();
    const request = { ios: { allowAlert: true, allowSound: true } };
    return (await requestPermissionsAsync(request)).granted;
  },

  openSettings: () => Linking.openSettings(),

  async setPending(reminders) {
    const missing = new Map<unknown, Reminder>(reminders.map((one) => [fingerprintOf(one), one]));
    for (const { identifier, content } of await getAllScheduledNotificationsAsync()) {
      const isStillWanted = isListTrue && missing.delete(content.data?.fingerprint);
      if (!isStillWanted) await cancelScheduledNotificationAsync(identifier);
    }
    if (missing.size > 0) await register();
    await Promise.all([...missing.values()].map(schedule));
    isListTrue = true;
  },

  showing: async () =>
    (await getPresentedNotificationsAsync()).map(({ request }) => request.identifier),

  dismiss: (id) => dismissNotificationAsync(id),

  onAnswer(listener) {
    async function deliver({
      actionIdentifier,
      notification,
    }: NotificationResponse): Promise<void> {
      const answer = ANSWERS.find((each) => each === actionIdentifier);
      if (answer) await listener(notification.request.identifier, answer);
      clearLastNotificationResponse();
    }

    const whileOpen = { shouldShowBanner: true, shouldShowList: true };
    setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({ ...whileOpen, shouldPlaySound: false, shouldSetBadge: false }),
    });
    // An answer comes by one or more of three ways: Android's task when the app is not open, the
    // listener while it runs, and the response that launched it.
    defineTask<NotificationTaskPayload>(ANSWER_TASK, async ({ data }) => {
      if ('actionIdentifier' in data) await deliver(data);
    });
    addNotificationResponseReceivedListener((response) => void deliver(response));
    const atLaunch = getLastNotificationResponse();
    if (atLaunch) void deliver(atLaunch);
  },
};
