import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { clockDaysOf } from '@/server/rules/attendance/clock-days';
import { enrolmentApi } from '@/shared/api/enrolment';
import { punchApi } from '@/shared/api/punches';
import { dateAt } from '@/shared/company-time';
import { approved, factsOf, shiftOf } from '@/test/support/attendance';
import { openApp, openAsAna, press, see, server, signIn, standingAt } from './phone';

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
  ['Your photos are with HR', { punchExempt: false, offered: {} }],
  ['You don’t need to clock in', { punchExempt: true, offered: null }],
])('with no face enrolled, Home has no clock button and says: %s', async (notice, { punchExempt, offered }) => {
  server.on(punchApi.timeClock, () => ({ faceEnrolled: false, punchExempt }));
  server.on(enrolmentApi.mine, () => ({ offered }));
  await openAsAna();
  await see(notice);
  expect(screen.queryByRole('button', { name: /^Clock/ })).toBeNull();
});

test.each([
  [/Start between 7:00 AM and 10:00 AM\s+Ends 9 h later/, []],
  [/9:30 AM – 6:30 PM/, [approved('missed_punch', 1, { timeFrom: '09:30' })]],
])('a flexible shift gets its hours from the first clock-in: %s', async (hours, requests) => {
  const facts = factsOf([], { shift: shiftOf('07:00', '16:00', { latestStart: '10:00' }), requests });
  const serverTime = '2026-06-01T09:45:00+08:00';
  const days = clockDaysOf(facts, [], { start: dateAt(serverTime), end: dateAt(serverTime) }, 0);
  server.on(punchApi.timeClock, () => ({ serverTime, days, faceEnrolled: true, punches: [] }));
  await openAsAna();
  await see(hours);
});

test('403 is shown in the server’s words, and signs nobody out', async () => {
  server.setMode(403, punchApi.timeClock);
  await openAsAna();
  await see('You may not do this.');
  server.setMode('normal');
  await press('Retry');
  await see('Clock In');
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
