import { getCrashlytics } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { startCrashReports } from '@/lib/device/crash-reports';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const usualHandler = ErrorUtils.getGlobalHandler();
afterEach(() => {
  ErrorUtils.setGlobalHandler(usualHandler);
  jest.mocked(getCrashlytics).mockReset();
});

test('a build without Firebase never starts it', () => {
  Constants.expoConfig.extra.crashReports = false;
  startCrashReports();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('the app runs when Crashlytics fails to start', () => {
  Constants.expoConfig.extra.crashReports = true;
  jest.mocked(getCrashlytics).mockImplementation(() => {
    throw new Error('No Firebase App has been created');
  });
  startCrashReports();
  expect(ErrorUtils.getGlobalHandler()).toBe(usualHandler);
});

test('a report holds the error’s kind and place, and none of its words', () => {
  const report = jest.fn();
  Constants.expoConfig.extra.crashReports = true;
  jest.mocked(getCrashlytics).mockImplementation(() => ErrorUtils.setGlobalHandler(report));
  startCrashReports();
  ErrorUtils.getGlobalHandler()(new TypeError('Ana Cruz was\n  at Makati 08:12'), true);
  ErrorUtils.getGlobalHandler()('Ana Cruz', false);
  expect(report.mock.calls.map(([{ message }, fatal]) => [message, fatal])).toEqual([
    ['TypeError', true],
    ['Error', false],
  ]);
  expect(report.mock.calls[0][0].stack).toContain('crash-reports.test');
  for (const [{ stack }] of report.mock.calls) expect(stack).not.toMatch(/Ana Cruz|Makati/);
});
