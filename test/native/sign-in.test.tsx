import { act, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { beginSession, useSession } from '@/lib/session';
import { authApi } from '@/shared/api/auth';
import { profileApi } from '@/shared/api/profile';
import { punchApi } from '@/shared/api/punches';
import { startFakeServer } from '@/test/fake-server/server';
import { openApp, press, see, server, signIn, type } from './phone';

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

test.each([
  ['1042', /only if HR has an address for you/],
  ['ana@example.tset', /only if HR has ana@example.tset on file/],
])('asking again as %s promises no code that the server may not have sent', async (login, advice) => {
  openApp();
  await type('E-mail', login);
  await press('Send code');
  await press('Send a new code');
  await see(advice);
  expect(screen.queryByText('A new code is on its way')).toBeNull();
});

test('the code for a new address can be asked for again from its dialog', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('tapat://me/profile/contact');
  beginSession(server.records.startSession(server.records.ana));
  Object.assign(server.records.ana.profile, { phone: null });
  openApp();
  await type('E-mail', 'new@example.test');
  await press('Save');
  await press('Send a new code');
  await see('A new code is on its way');
  expect(server.callsTo(profileApi.update).map(({ input }) => input.email)).toEqual(Array(2).fill('new@example.test'));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});
