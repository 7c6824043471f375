import './nativeModules';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { deleteItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import '../../index';

const isAndroid = Platform.OS === 'android';
const pending = Notifications.getAllScheduledNotificationsAsync;
const tap = async (text) => fireEvent.press((await screen.findAllByText(text)).at(-1));
const tapLabelled = async (label) => fireEvent.press(await screen.findByLabelText(label));

async function pickDate(label, date) {
  await tapLabelled(new RegExp(`^${label}: `));
  const picker = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => picker.onValueChange({}, new Date(`${date}T12:00`)));
  if (!isAndroid) await tap('Done');
}

/** By the way that each platform uses while the app is not in front. */
function answer(request, actionIdentifier) {
  const response = { actionIdentifier, notification: { request } };
  const [, task] = defineTask.mock.lastCall;
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return act(async () => (isAndroid ? task({ data: response }) : listener(response)));
}

test('the production entry works through the phone’s real adapters', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T10:30'), advanceTimers: true });
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  await tap('Manual');
  fireEvent.changeText(await screen.findByLabelText('Semester name'), 'Sem 1');
  await pickDate('Start date', '2027-01-11');
  await pickDate('End date', '2027-01-24');
  await tap('Get started');

  await tapLabelled('Assistant');
  fireEvent.changeText(await screen.findByLabelText('Sentence or timetable'), 'Physics tue 10-11');
  await tap('Confirm');
  await screen.findByText('Saved 1 slot, 1 subject');
  expect(selectionAsync).toHaveBeenCalled();
  fireEvent(screen.getByLabelText('Sentence or timetable'), 'accessibilityEscape');

  await tapLabelled('Settings');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await tap('After a class');
  await waitFor(async () => expect(await pending()).toHaveLength(2));
  const [question] = await pending();
  const [category, actions] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  expect(question).toMatchObject({
    content: { title: 'Did you attend?', categoryIdentifier: category },
    trigger: { type: 'date', date: Date.parse('2027-01-12T11:00') },
  });
  expect(actions[0]).toMatchObject({
    buttonTitle: 'Attended',
    options: { opensAppToForeground: !isAndroid },
  });
  expect(Notifications.registerTaskAsync.mock.lastCall?.[0]).toBe(
    isAndroid ? defineTask.mock.lastCall[0] : undefined,
  );

  await answer(question, actions[0].identifier);
  await waitFor(async () => expect(await pending()).toHaveLength(1));
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);

  await tap('Export a backup');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const backup = new File(shareAsync.mock.lastCall[0]);
  expect(JSON.parse(await backup.text()).records.session).toMatchObject([
    { date: '2027-01-12', status: 'attended' },
  ]);

  await tap('Delete all data');
  await tap('Delete everything');
  await screen.findByText('Manual');
  expect(await pending()).toEqual([]);
  expect(backup.exists).toBe(false);
  expect(deleteItemAsync).toHaveBeenCalled();
});
