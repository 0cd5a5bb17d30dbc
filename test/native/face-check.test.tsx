import { render, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import * as Location from 'expo-location';
import { useEffect, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { createApp } from '@/app/create-app';
import { fakePushChannel } from '@/dev/app/fake-push';
import { deviceLocator } from '@/lib/device/location';
import { brightenScreen } from '@/lib/device/screen-light';
import { sendWaitingPunches } from '@/lib/punch/send';
import { storedMessages } from '@/lib/push/stored-messages';
import { beginSession } from '@/lib/session';
import { punchApi } from '@/shared/api/punches';
import { OFFICE } from '@/test/fake-server/records';
import { press, see, server } from './phone';
import { punchMade } from './punches';

jest.mock('@/lib/device/photos', () => ({ shrinkPhoto: async (uri) => uri }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  watchPositionAsync: jest.fn(),
}));

function Viewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => punchMade()[1].selfieUrl }));
  useEffect(() => void onReady());
  return null;
}

function openAtOffice({ mocked }) {
  jest.mocked(Location.watchPositionAsync).mockImplementation(async (_options, report) => {
    report({ coords: { latitude: OFFICE.lat, longitude: OFFICE.lng, accuracy: 12 }, mocked, timestamp: Date.now() });
    return { remove() {} };
  });
  const camera = { requestPermission: jest.fn(async () => true), Viewfinder };
  beginSession(server.records.startSession(server.records.ana));
  const App = createApp({
    serverUrl: server.url,
    camera,
    locator: deviceLocator,
    push: fakePushChannel(storedMessages),
  });
  render(<App />);
  return camera;
}

test('the screen is turned up to light a face, and then put back', async () => {
  brightenScreen()();
  const isAndroid = Platform.OS === 'android';
  await waitFor(() => {
    expect(jest.mocked(Brightness.setBrightnessAsync).mock.calls.flat()).toEqual(isAndroid ? [1] : [1, 0.3]);
    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});

test('a location that the phone reports as mocked is refused before the camera opens', async () => {
  const camera = openAtOffice({ mocked: true });
  await press('Clock In');
  await see('Mock location');
  expect(camera.requestPermission).not.toHaveBeenCalled();
});

test('offline, each punch answers its own head turn', async () => {
  const headTurns = ['right', 'left'].map((side, index) => ({
    side,
    id: `00000000-0000-4000-8000-00000000000${index}`,
  }));
  server.on(punchApi.timeClock, () => ({
    faceEnrolled: true,
    offices: [{ ...OFFICE, headTurn: true }],
    days: [],
    punches: [],
    headTurns,
  }));
  openAtOffice({ mocked: false });
  await see('Clock In');
  server.setMode('unreachable');
  for (const [index, label] of ['Clock In', 'Clock Out'].entries()) {
    for (const button of [label, 'Take selfie']) await press(button);
    await see(`Now turn your head to your ${headTurns[index].side}`);
    for (const button of ['Take photo', 'Submit', 'Done']) await press(button);
  }

  server.setMode('normal');
  await waitFor(async () => {
    await sendWaitingPunches();
    expect(server.records.ana.punches).toHaveLength(2);
  });
  const sent = Object.fromEntries(server.callsTo(punchApi.submit).map(({ input }) => [input.type, input]));
  expect([sent.in, sent.out]).toMatchObject(
    headTurns.map(({ id }) => ({ headTurnId: id, headTurnUrl: expect.any(String) })),
  );
});
