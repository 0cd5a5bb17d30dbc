import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '@/app/create-app';
import { fakePushChannel } from '@/dev/app/fake-push';
import { useLanguageChoice } from '@/lib/language/choice';
import { forgetLastSeen } from '@/lib/last-seen';
import { clearNotice } from '@/lib/notices';
import { storedMessages } from '@/lib/push/stored-messages';
import { queryClient } from '@/lib/query-client';
import { useChosenServer } from '@/lib/server-address';
import { beginSession, useSession } from '@/lib/session';
import { placeNorthOf } from '@/shared/geofence';
import { CODE, OFFICE } from '@/test/fake-server/records';
import { startFakeServer } from '@/test/fake-server/server';

/** A new one for each test. */
export const server = {} as Awaited<ReturnType<typeof startFakeServer>>;

beforeEach(async () => {
  Object.assign(server, await startFakeServer());
  jest.clearAllMocks();
});

afterEach(async () => {
  await cleanupAsync();
  useSession.setState({ area: 'mobile', sessions: {} });
  useChosenServer.setState({}, true);
  useLanguageChoice.setState({}, true);
  forgetLastSeen();
  clearNotice();
  // A finished action would otherwise keep a timer, and with it the test run, alive for minutes.
  for (const mutation of queryClient.getMutationCache().getAll()) mutation.destroy();
  queryClient.clear();
  server.close();
});

export const standingAt = (metres) => ({ ...placeNorthOf(OFFICE, metres), accuracyM: 15 });

export function openApp({ fix = standingAt(60), cameraAllowed = true } = {}) {
  const camera = { requestPermission: jest.fn(async () => cameraAllowed), Viewfinder: () => null };
  const locator = { isAllowed: async () => true, locate: async () => fix };
  const push = fakePushChannel(storedMessages);
  const App = createApp({ serverUrl: server.url, camera, locator, push });
  render(<App />);
  return { camera, push };
}

export async function openAsAna(options = {}) {
  beginSession(server.records.startSession(server.records.ana));
  const parts = openApp(options);
  await screen.findByText('Ana Cruz');
  return parts;
}

export async function press(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const see = (text) => screen.findAllByText(text);

export async function signIn({ email } = server.records.ana) {
  await type('E-mail', email);
  await press('Send code');
  await type('One-time code', CODE);
  await press('Sign in');
}
