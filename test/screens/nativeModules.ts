// What stands in for the phone itself, beneath the app's real adapters.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  deleteItemAsync: jest.fn(),
}));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = await jest.requireActual('../support/device').memoryDatabase();
    const prepareAsync = async (sql) => ({
      executeForRawResultAsync: async (params) => ({
        getAllAsync: () => database.query(sql, params),
      }),
      finalizeAsync: async () => {},
    });
    return { prepareAsync };
  },
}));

jest.mock('expo-notifications', () => {
  const pending = new Map();
  const permission = async () => ({ granted: true });
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: permission,
    requestPermissionsAsync: jest.fn(permission),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    registerTaskAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(async (request) => pending.set(request.identifier, request)),
    cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    getPresentedNotificationsAsync: async () => [],
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
  };
});
