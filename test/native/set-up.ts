import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// Each test starts on a Monday morning in Manila. Only `Date` is faked, and it keeps running.
const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`]);
const frames = ['AnimationFrame', 'IdleCallback'].flatMap((kind) => [`request${kind}`, `cancel${kind}`]);
const doNotFake = [...timers, ...frames, 'hrtime', 'nextTick', 'performance', 'queueMicrotask'];
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-06-01T09:00:00+08:00'), advanceTimers: true, doNotFake }));
afterEach(() => jest.useRealTimers());

// The storage and the keychain are made once, so that they outlast a restart of the app's modules.
const mockStorage = jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock');
const keychain = new Map();
const mockKeychain = {
  getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
  setItemAsync: async (key, value) => keychain.set(key, value),
  deleteItemAsync: async (key) => keychain.delete(key),
};
beforeEach(async () => {
  // Replies come over a real socket, at moments that no `act` can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  keychain.clear();
  await mockStorage.clear();
});

jest.mock('@react-native-async-storage/async-storage', () => mockStorage);
jest.mock('expo-secure-store', () => mockKeychain);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-application', () => ({ getAndroidId: () => 'android-id', applicationId: 'ph.tapat.app' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Circle: 'Circle', Marker: 'Marker' }));
// A list with no size would render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
