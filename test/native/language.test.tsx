import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { signOut } from '@/lib/api';
import { chooseOwnLanguage } from '@/lib/language/choice';
import { sendLanguageChoice } from '@/lib/language/send';
import { scheduleReminders } from '@/lib/punch/reminders';
import { sendPunch, preparePunch } from '@/lib/punch/send';
import { refreshAll } from '@/lib/query-client';
import { beginSession } from '@/lib/session';
import { profileApi } from '@/shared/api/profile';
import { loadLanguage, t } from '@/shared/translate';
import { openAsAna, see, server } from './phone';
import { punchMade } from './punches';

test('a language that is chosen with no signal shows at once, and the server hears of it later', async () => {
  const { profile } = server.records.ana;
  profile.language = 'en';
  await openAsAna();
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  server.setMode('unreachable', profileApi.setLanguage);
  fireEvent.press(await screen.findByRole('radio', { name: 'Filipino' }));
  await see('Mag-sign out');
  await see(/AI model ang nag-translate/);
  await act(refreshAll);
  expect(screen.getByRole('tab', { name: 'Iba pa', selected: true })).toBeTruthy();
  expect(profile.language).toBe('en');

  server.setMode('normal');
  await act(sendLanguageChoice);
  expect(profile.language).toBe('fil');
  await see('Mag-sign out');
});

test('on a shared phone, each person gets their own language', async () => {
  const { records } = server;
  records.ana.profile.language = 'fil';
  records.ben.profile.language = null;
  await openAsAna();
  await screen.findByRole('tab', { name: 'Iba pa' });
  await act(async () => signOut());
  await act(async () => beginSession(records.startSession(records.ben)));
  await screen.findByRole('tab', { name: 'More' });
});

test('a manager’s reminders are in their own language while the admin area shows', async () => {
  const session = server.records.startSession(server.records.ana);
  beginSession(session);
  server.setMode('unreachable');
  await sendPunch(preparePunch(...punchMade()));
  await loadLanguage('fil');
  chooseOwnLanguage('fil');
  expect(t('Sign out')).toBe('Mag-sign out');
  beginSession({ ...session, scope: 'admin' });
  expect(t('Sign out')).toBe('Sign out');
  await scheduleReminders(undefined);
  await waitFor(() =>
    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall[0].content).toMatchObject({
      title: 'Hindi pa na-send ang clock-in mo',
      body: expect.stringContaining('Mar, 2 Hun'),
    }),
  );
});
