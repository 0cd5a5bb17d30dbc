import { randomUUID } from 'node:crypto';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '@/app/create-app';
import { queryClient } from '@/lib/query-client';
import { useSession } from '@/lib/session';
import { authApi, DEVICE_LIMIT_MESSAGE } from '@/shared/api/auth';
import { punchApi } from '@/shared/api/punches';
import { ApiError, conflict } from '@/shared/contract/api-error';
import { placeNorthOf } from '@/shared/geofence';
import { startFakeServer } from '@/test/fake-server/server';

const office = { id: randomUUID(), name: 'Makati', lat: 14.5547, lng: 121.0244, radiusM: 100, allowsBrowser: false };
const camera = { requestPermission: jest.fn(async () => true), Viewfinder: () => null };
let server;

beforeEach(async () => {
  server = await startFakeServer();
  server.on(authApi.requestCode, () => ({}));
  server.on(authApi.checkCode, () => ({ opensAdminArea: false }));
  server.on(authApi.verify, () => ({
    token: 'a'.repeat(64),
    scope: 'mobile',
    expiresAt: '2030-01-01T00:00:00Z',
    employeeId: randomUUID(),
    name: 'Ana Cruz',
  }));
  server.on(punchApi.timeClock, () => ({
    serverTime: new Date().toISOString(),
    faceEnrolled: true,
    offices: [office],
    days: [],
    punches: [],
  }));
});

afterEach(() => {
  cleanup();
  useSession.setState({ sessions: {} });
  queryClient.clear();
  server.close();
});

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function signIn(fix = { ...placeNorthOf(office, 300), accuracyM: 15 }) {
  const App = createApp({
    serverUrl: server.url,
    camera,
    locator: { isAllowed: async () => true, locate: async () => fix },
  });
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'ana@example.test');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('One-time code'), '123456');
  await press('Sign in');
}

test('outside the zone, a punch is refused before the camera is asked for', async () => {
  await signIn();
  await press('Clock In');
  expect(await screen.findByText('Outside zone')).toBeOnTheScreen();
  expect(camera.requestPermission).not.toHaveBeenCalled();
});

test('denied location explains itself and offers Settings', async () => {
  await signIn('denied');
  await press('Clock In');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('409 shows the device limit message', async () => {
  server.on(authApi.verify, () => Promise.reject(conflict('device_limit', DEVICE_LIMIT_MESSAGE)));
  await signIn();
  expect(await screen.findByText('Device limit reached, ask HR to release a device')).toBeOnTheScreen();
});

test('401 leads back to sign-in', async () => {
  server.on(punchApi.timeClock, () => Promise.reject(new ApiError(401, 'signed_out', 'Sign in again.')));
  await signIn();
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
