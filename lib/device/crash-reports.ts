import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

const STACK_FRAME = /^\s+at .*:\d+\)?$/;

/** An error's message can quote a name, an amount or a reply, so only its kind and its place in the code are kept. */
function withoutContent(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

/** For an error in rendering, which React would otherwise take past the handler, with its message, as a native crash. */
export const reportCrash = (error: Error) => ErrorUtils.getGlobalHandler()(error, false);

/** Does nothing in a build without Firebase, or if Crashlytics fails to start. */
export function startCrashReports() {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load it where its native code is missing.
    const { getCrashlytics }: typeof Crashlytics = require('@react-native-firebase/crashlytics');
    // Starting it makes it the handler of unhandled errors.
    getCrashlytics();
  } catch {
    return;
  }
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => report(withoutContent(error), fatal));
}
