import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { selectLive, selectSettings, selectTimetable } from '../db/live';
import type { Db } from '../db/open';
import { currentSemester } from '../domain/records/semesters';
import { planReminders } from '../domain/reminders/plan';
import { askedClass, awaitsAnswer, planAnswer } from '../domain/reminders/question';
import type { AskedClass } from '../domain/reminders/question';
import type { Answer, Reminder } from '../types/notifications';
import type { Timetable } from '../types/timetable';
import type { Core, Feature } from './core';
import { createRetrier } from './retrier';

type ReminderSwitch = 'remindBefore' | 'askAfter';

export interface Reminders extends Feature {
  /** Blocked: the student wants reminders, but the phone does not allow them. */
  status: StoreApi<{ isBlocked: boolean }>;
  /** Turning one on asks for permission, and leaves it off if that is refused. */
  turn: (which: ReminderSwitch, on: boolean) => Promise<void>;
}

/** Null if the subject has been deleted since the question was asked. */
async function timetableAround(db: Db, { subjectId }: AskedClass): Promise<Timetable | null> {
  const subject = (await selectLive(db, 'subject')).find(({ id }) => id === subjectId);
  const [semester] = subject ? await selectLive(db, 'semester', subject.semesterId) : [];
  return semester ? selectTimetable(db, semester) : null;
}

export function createReminders({ device, ledger, preferences }: Core): Reminders {
  const { notifications } = device;
  const status = createStore(() => ({ isBlocked: false }));

  async function planned(db: Db): Promise<Reminder[]> {
    const semester = currentSemester(await selectLive(db, 'semester'));
    if (!semester) return [];
    return planReminders(await selectTimetable(db, semester), {
      ...preferences.getState(),
      defaultTargetPct: (await selectSettings(db)).defaultTargetPct,
      uses24HourClock: device.region().uses24HourClock,
      now: device.clock.now(),
    });
  }

  async function dismissSettledQuestions(): Promise<void> {
    for (const id of await notifications.showing()) {
      const asked = askedClass(id);
      if (!asked) continue;
      const timetable = await ledger.read((db) => timetableAround(db, asked));
      if (!timetable || !awaitsAnswer(timetable, asked)) await notifications.dismiss(id);
    }
  }

  const replan = createRetrier(async () => {
    const { remindBefore, askAfter } = preferences.getState();
    const isWanted = remindBefore || askAfter;
    const isAllowed = await notifications.isAllowed();
    status.setState(({ isBlocked }) => ({ isBlocked: !isAllowed && (isWanted || isBlocked) }));
    await notifications.setPending(isWanted && isAllowed ? await ledger.read(planned) : []);
    await dismissSettledQuestions();
  });

  async function saveAnswer(id: string, answer: Answer): Promise<void> {
    const asked = askedClass(id);
    if (!asked) return;
    await ledger.transact(async (transaction) => {
      const timetable = await timetableAround(transaction.db, asked);
      if (timetable) await transaction.apply(planAnswer(timetable, asked, answer));
    });
    // An answer can wake the app with no screen, so nothing else may have loaded these.
    await preferences.getState().load();
    await replan.now();
  }

  notifications.onAnswer(saveAnswer);

  return {
    status,
    async turn(which, on) {
      const isBlocked = on && !(await notifications.requestPermission());
      status.setState({ isBlocked });
      if (isBlocked) return;
      await preferences.getState().update({ [which]: on });
      await replan.now();
    },
    start() {
      replan.soon();
      const stops = [
        ledger.subscribe(() => void replan.now()),
        preferences.subscribe(() => void replan.now()),
        device.lifecycle.onResume(replan.soon),
        replan.stop,
      ];
      return () => stops.forEach((stop) => stop());
    },
    async forget() {
      await preferences.getState().update({ remindBefore: false, askAfter: false });
      status.setState({ isBlocked: false });
      await replan.now();
      await Promise.all((await notifications.showing()).map(notifications.dismiss));
    },
  };
}
