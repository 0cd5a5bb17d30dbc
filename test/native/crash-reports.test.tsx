import { getCrashlytics } from '@react-native-firebase/crashlytics';
import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { FaultBoundary } from '@/app/faults';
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

function startReporting() {
  const report = jest.fn();
  Constants.expoConfig.extra.crashReports = true;
  jest.mocked(getCrashlytics).mockImplementation(() => ErrorUtils.setGlobalHandler(report));
  startCrashReports();
  return report;
}

test('a screen that throws is reported without its words, and offers a reload', () => {
  const report = startReporting();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function Payslip() {
    throw new RangeError('₱25,000.00');
  }
  render(<Payslip />, { wrapper: FaultBoundary });
  expect(report.mock.calls.map(([{ message }, fatal]) => [message, fatal])).toEqual([['RangeError', false]]);
  expect(screen.getAllByRole('button', { name: 'Reload' })).toHaveLength(1);
});

test('a report holds the error’s kind and place, and none of its words', () => {
  const report = startReporting();
  ErrorUtils.getGlobalHandler()(new TypeError('Ana Cruz was\n  at Makati 08:12'), true);
  ErrorUtils.getGlobalHandler()('Ana Cruz', false);
  expect(report.mock.calls.map(([{ message }, fatal]) => [message, fatal])).toEqual([
    ['TypeError', true],
    ['Error', false],
  ]);
  expect(report.mock.calls[0][0].stack).toContain('crash-reports.test');
  for (const [{ stack }] of report.mock.calls) expect(stack).not.toMatch(/Ana Cruz|Makati/);
});
