import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { useSession } from '@/lib/session';
import { authApi } from '@/shared/api/auth';
import { enrolmentApi } from '@/shared/api/enrolment';
import { punchApi } from '@/shared/api/punches';
import { startFakeServer } from '@/test/fake-server/server';
import { openApp, openAsAna, press, see, server, signIn, standingAt, type } from './phone';

test('outside the zone, a punch is refused before the camera is asked for', async () => {
  const { camera } = openApp({ fix: standingAt(300) });
  await signIn();
  await press('Clock In');
  await see('Outside zone');
  expect(camera.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['Precise location is not allowed', { fix: 'denied' }],
  ['The camera is not allowed', { cameraAllowed: false }],
])('%s: the screen says so, opens Settings and offers no way round', async (title, options) => {
  await openAsAna(options);
  await press('Clock In');
  await see(title);
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Back',
    'Open Settings',
    'Try again',
  ]);
});

test.each([
  ['Your face isn’t enrolled yet', { punchExempt: false, offered: null }],
  ['Your photo is with HR', { punchExempt: false, offered: {} }],
  ['You don’t need to clock in', { punchExempt: true, offered: null }],
])('with no face enrolled, Home has no clock button and says: %s', async (notice, { punchExempt, offered }) => {
  server.on(punchApi.timeClock, () => ({ faceEnrolled: false, punchExempt }));
  server.on(enrolmentApi.mine, () => ({ offered }));
  await openAsAna();
  await see(notice);
  expect(screen.queryByRole('button', { name: /^Clock/ })).toBeNull();
});

test('409 shows the device limit message', async () => {
  server.records.ana.devices.push({ id: 'first', deviceId: 'another-phone' });
  openApp();
  await signIn();
  await see('Device limit reached, ask HR to release a device');
});

test('401 leads back to sign-in', async () => {
  server.setMode(401, punchApi.timeClock);
  openApp();
  await signIn();
  await see('Send code');
});

test('403 is shown in the server’s words, and signs nobody out', async () => {
  server.setMode(403, punchApi.timeClock);
  await openAsAna();
  await see('You may not do this.');
  server.setMode('normal');
  await press('Retry');
  await see('Clock In');
});

test('with no connection, what was typed stays for the retry', async () => {
  server.setMode('unreachable');
  openApp();
  await type('E-mail', 'ana@example.test');
  await press('Send code');
  await see(/Can’t reach the server/);
  server.setMode('normal');
  await press('Send code');
  await see('Enter your code');
  expect(server.callsTo(authApi.requestCode)).toMatchObject([{ input: { email: 'ana@example.test' } }]);
});

test('the keyboard’s Go key, pressed twice, asks for one code', async () => {
  openApp();
  await type('E-mail', 'ana@example.test');
  const { onSubmitEditing } = screen.getByLabelText('E-mail').props;
  await act(() => Promise.all([onSubmitEditing(), onSubmitEditing()]));
  expect(server.callsTo(authApi.requestCode)).toHaveLength(1);
});

test('a mistyped e-mail is still there to correct', async () => {
  openApp();
  await type('E-mail', 'ana@example.tset');
  await press('Send code');
  await press('Change e-mail');
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('ana@example.tset');
});

test('the sign-in screen points the app at another server, once one answers there', async () => {
  const other = await startFakeServer();
  try {
    openApp();
    await press(/^Server:/);
    await type('Server address', other.url.replace('http', 'ftp'));
    await press('Use this server');
    await see('The address must start with https://.');
    other.setMode('portal');
    await type('Server address', ` ${other.url}/me/time `);
    await press('Use this server');
    await see(/No Tapat server answers there/);
    other.setMode('normal');
    await press('Use this server');
    await see(`Server: ${other.url}`);
    // It outlasts a reinstall wherever the token does.
    expect(await SecureStore.getItemAsync('tapat.server')).toContain(other.url);
    await signIn();
    await see('Hello, Ana');
    expect([other.records.sessions.size, server.records.sessions.size]).toEqual([1, 0]);
  } finally {
    other.close();
  }
});

test('a keychain that fails at start offers another try, and the session is still there', async () => {
  const session = server.records.startSession(server.records.ana);
  await SecureStore.setItemAsync(
    'tapat.session',
    JSON.stringify({ version: 0, state: { sessions: { mobile: session } } }),
  );
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValueOnce(new Error('Locked'))
    .mockRejectedValueOnce(new Error('Locked'));
  await useSession.persist.rehydrate();
  openApp();
  await see('Your sign-in can’t be read yet');
  await press('Try again');
  await see('Hello, Ana');
});

test('a screen that opens in an app that was last in the background starts its timers', async () => {
  focusManager.setFocused(false);
  await openAsAna();
  expect(focusManager.isFocused()).toBe(true);
});

test('someone who has left sees only payslips, and can sign out', async () => {
  server.records.ana.profile.hasLeft = true;
  await openAsAna();
  await screen.findByRole('heading', { name: 'Payslips' });
  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(screen.queryByRole('button', { name: /Messages|Clock In/ })).toBeNull();
  await press('Sign out');
  await see('Send code');
});
