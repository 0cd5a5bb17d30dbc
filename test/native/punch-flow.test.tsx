import { render, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import * as Location from 'expo-location';
import { scheduleNotificationAsync } from 'expo-notifications';
import { useEffect, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { createApp } from '@/app/create-app';
import { fakePushChannel } from '@/dev/app/fake-push';
import { deviceLocator } from '@/lib/device/location';
import { brightenScreen } from '@/lib/device/screen-light';
import { loadOutbox } from '@/lib/punch/outbox';
import { sendWaitingPunches } from '@/lib/punch/send';
import { storedMessages } from '@/lib/push/stored-messages';
import { beginSession } from '@/lib/session';
import { mediaApi } from '@/shared/api/media';
import { punchApi } from '@/shared/api/punches';
import { OFFICE } from '@/test/fake-server/records';
import { holdWaitsFrom, PUNCH_PATIENCE_MS } from '@/test/support/app-timers';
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
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(),
}));

beforeAll(() => holdWaitsFrom(PUNCH_PATIENCE_MS));

function Viewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => punchMade()[1].selfieUrl }));
  useEffect(() => void onReady());
  return null;
}

function standAtOffice(mocked = false) {
  jest.mocked(Location.watchPositionAsync).mockImplementation(async (_options, report) => {
    report({ coords: { latitude: OFFICE.lat, longitude: OFFICE.lng, accuracy: 12 }, mocked, timestamp: Date.now() });
    return { remove() {} };
  });
}

function openAtOffice({ mocked = false } = {}) {
  standAtOffice(mocked);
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

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'permission for only an approximate location, %j, counts as none',
  async (details) => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true, ...details });
    expect(await deviceLocator.locate()).toBe('denied');
  },
);

test('Android’s location dialog may show only while location is off, so that GPS alone is enough', async () => {
  standAtOffice();
  await deviceLocator.locate();
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  await deviceLocator.locate();
  const asked = jest
    .mocked(Location.watchPositionAsync)
    .mock.calls.map(([options]) => options.mayShowUserSettingsDialog);
  expect(asked).toEqual([false, true]);
});

describe('a selfie that doesn’t match', () => {
  beforeEach(async () => {
    server.on(punchApi.submit, ({ id }) => ({
      id,
      status: 'rejected',
      rejectReason: 'face_mismatch',
      turnAsked: null,
    }));
    openAtOffice();
    for (const button of ['Clock In', 'Take selfie']) await press(button);
  });

  test('is told on the screen', async () => {
    await press('Submit');
    await see('Rejected');
    await see('Face mismatch');
  });

  test('is told in a notification and on Home, to someone who went back before the answer', async () => {
    server.setMode('slow', punchApi.submit);
    for (const button of ['Submit', 'Back']) await press(button);
    server.setMode('normal');
    await see(/Your clock-in of .* was not counted/);
    const shownAtOnce = () =>
      jest.mocked(scheduleNotificationAsync).mock.calls.filter(([{ trigger }]) => !trigger?.date);
    await waitFor(() => expect(shownAtOnce()).toHaveLength(1));
    expect(await loadOutbox()).toMatchObject([{ refusal: { why: 'Face mismatch.' } }]);
  });
});

describe('a head turn that the server asks for', () => {
  const sent = () => server.callsTo(punchApi.submit).map(({ input }) => input);

  beforeEach(async () => {
    server.on(punchApi.submit, ({ id, type, capturedAt, headTurnUrl }) => {
      const result = headTurnUrl ? { status: 'accepted' } : { status: 'rejected', rejectReason: 'head_turn_needed' };
      server.records.ana.punches[0] = { id, type, at: capturedAt.toISOString(), ...result };
      return { ...server.records.ana.punches[0], turnAsked: headTurnUrl ? null : 'left' };
    });
    openAtOffice();
    for (const button of ['Clock In', 'Take selfie', 'Submit']) await press(button);
    await see('Now turn your head to your left');
  });

  test('completes the same punch, and sends its selfie only once', async () => {
    await press('Take photo');
    await see('Accepted');
    const [{ id, capturedAt, selfieUrl }] = sent();
    expect(sent()).toMatchObject([{ attended: true }, { id, capturedAt, selfieUrl, headTurnUrl: expect.any(String) }]);
    expect(server.callsTo(mediaApi.upload)).toHaveLength(2);
    expect(await loadOutbox()).toEqual([]);
  });

  test('waits in the outbox if the signal has gone, and the person is In meanwhile', async () => {
    server.setMode('unreachable');
    for (const button of ['Take photo', 'Done']) await press(button);
    await see('Clock Out');
    server.setMode('normal');
    await waitFor(async () => {
      await sendWaitingPunches();
      expect(await loadOutbox()).toEqual([]);
    });
    expect(sent().at(-1)).toMatchObject({ attended: false, headTurnUrl: expect.any(String) });
  });

  test('leaves a reminder on Home for someone who walks away from it', async () => {
    await press('Back');
    await see(/Your clock-in of .* was not counted/);
  });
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
  openAtOffice();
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

test('with no shift, the result of a punch and then Home say that it won’t count', async () => {
  openAtOffice();
  for (const button of ['Clock In', 'Take selfie', 'Submit']) await press(button);
  await see('Accepted');
  await see('Your clock-in won’t count yet');
  await press('Done');
  await see('Clock Out');
  await see(/^You have no shift/);
});

test('an office and an exemption that HR gave after Home opened hold for the very next punch', async () => {
  const timeClock = { faceEnrolled: true, anywhere: [], days: [], punches: [] };
  server.on(punchApi.timeClock, () => ({ ...timeClock, offices: [{ ...OFFICE, name: 'Cebu', lat: 10.3 }] }));
  openAtOffice();
  await see('Cebu');
  server.on(punchApi.timeClock, () => ({ ...timeClock, offices: [OFFICE], faceExempt: true }));
  await press('Clock In');
  await see('No selfie needed');
});

test('the preview says which time counts, and warns once a clock-out’s minute has passed', async () => {
  openAtOffice();
  for (const button of ['Clock out instead', 'Take selfie']) await press(button);
  await see(/^Your clock-out counts at 9:0\d AM$/);
  jest.setSystemTime(Date.parse('2026-06-01T09:30:00+08:00'));
  await see(/Retake it to clock out at 9:3\d AM/);
});
