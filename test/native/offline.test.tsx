import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { preparePunch, sendPunch, sendWaitingPunches } from '@/lib/punch/send';
import { queryClient, refreshAll } from '@/lib/query-client';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { requestApi } from '@/shared/api/requests';
import { clockAt, dateAt } from '@/shared/company-time';
import { openApp, openAsAna, press, see, server, type } from './phone';
import { punchMade } from './punches';

async function punchOffline(options = {}) {
  await openAsAna();
  await see('Clock In');
  await see('Hello, Ana');
  server.setMode('unreachable');
  const punch = await act(() => sendPunch(preparePunch(...punchMade('in', options))));
  await see(/Open Tapat with a signal by Tue, 2 Jun, 9:0\d AM/);
  return punch;
}

test('the app opens offline as it was, with its waiting punch, which goes on reconnect', async () => {
  await punchOffline();
  await cleanupAsync();
  queryClient.clear();
  openApp();
  for (const text of ['Hello, Ana', 'In', 'Makati', 'Clock Out']) await see(text);
  await press(/1 punch waiting/);
  await see(/it is not sent yet/);
  await act(sendWaitingPunches);

  server.setMode('normal');
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  for (const isConnected of [false, true]) await act(async () => report({ isConnected }));
  await see('Nothing is waiting');
  expect(server.records.ana.punches).toMatchObject([{ status: 'accepted' }]);
});

async function comeToForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  for (const state of ['background', 'active']) await act(async () => listeners.forEach((listener) => listener(state)));
}

test('a queued punch that is rejected leads to a filled missed-punch request, whose text outlasts a network error', async () => {
  const { at } = await punchOffline({ metres: 300 });
  server.setMode('normal');
  await comeToForeground();
  await see(/Your clock-in of .* was not counted/);
  await see(/Outside zone/);
  await press('File missed punch');
  await type('Reason', 'No signal at the gate');
  server.setMode('unreachable');
  await press('Submit request');
  await see(/Can’t reach the server/);
  server.setMode('normal');
  await press('Submit request');
  const input = { type: 'missed_punch', dateFrom: dateAt(at), timeFrom: clockAt(at), reason: 'No signal at the gate' };
  await waitFor(() => expect(server.callsTo(requestApi.file)).toMatchObject([{ input }]));
});

async function queueRejectedPunch() {
  const punch = await punchOffline({ metres: 300 });
  server.setMode('normal');
  await comeToForeground();
  await see(/was not counted/);
  return punch;
}

test('a queued punch that is rejected can be sent to HR from Home, which then stops warning of it', async () => {
  const { id } = await queueRejectedPunch();
  await press('Send to HR');
  await waitFor(() => expect(screen.queryAllByText(/not counted/)).toHaveLength(0));
  expect(server.callsTo(punchReviewApi.appeal)).toMatchObject([{ input: { id } }]);
});

test('Home stops warning of a rejected punch once HR has accepted it unasked', async () => {
  await queueRejectedPunch();
  server.records.ana.punches[0].status = 'accepted';
  await act(refreshAll);
  await see('In');
  await waitFor(() => expect(screen.queryAllByText(/not counted/)).toHaveLength(0));
});

test('More opens offline, and asks before signing out with a punch waiting', async () => {
  await punchOffline();
  queryClient.clear();
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'More' })));
  await see('Waiting punches');
  // `press` would wait for the answer to the question.
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await see('Sign out with 1 punch waiting?');
  await press('Sign out anyway');
  await see('1 punch not sent yet');
});

/** Those that are set now, as `date time title`. */
function remindersSet() {
  const cleared = jest.mocked(Notifications.cancelAllScheduledNotificationsAsync).mock.invocationCallOrder.at(-1);
  const { calls, invocationCallOrder } = jest.mocked(Notifications.scheduleNotificationAsync).mock;
  return calls
    .filter(([{ trigger }], index) => trigger?.date && invocationCallOrder[index] > cleared)
    .map(([{ trigger, content }]) => `${dateAt(trigger.date)} ${clockAt(trigger.date).slice(0, 2)}h ${content.title}`);
}
const BEFORE_THE_DEADLINE = ['2026-06-01 21h', '2026-06-02 08h'].map(
  (time) => `${time} Your clock-in has not been sent`,
);

test('a punch that waits has reminders before its deadline, which go once it is sent', async () => {
  await punchOffline();
  await waitFor(() => expect(remindersSet()).toEqual(BEFORE_THE_DEADLINE));
  server.setMode('normal');
  await comeToForeground();
  await waitFor(() => expect([server.records.ana.punches.length, remindersSet()]).toEqual([1, []]));
});

test('a phone that HR released shows the time of its waiting punch, and still reminds of it', async () => {
  await punchOffline();
  server.records.sessions.clear();
  server.setMode('normal');
  await comeToForeground();
  await see(/^Clock In: Mon, 1 Jun, 9:0\d AM$/);
  await see(/file these times there as missed punches/);
  await waitFor(() => expect(remindersSet()).toEqual(BEFORE_THE_DEADLINE));
});

test('Home’s warning calms down once a missed punch is filed, and goes when it is approved', async () => {
  await queueRejectedPunch();
  server.on(punchApi.standing, () => ({ standing: 'filed' }));
  await act(refreshAll);
  await see(/Your request for that time is waiting for approval/);
  expect(screen.queryByRole('button', { name: 'File missed punch' })).toBeNull();
  server.on(punchApi.standing, () => ({ standing: 'settled' }));
  await act(refreshAll);
  await waitFor(() => expect(screen.queryAllByText(/not counted/)).toHaveLength(0));
});

test('a queued punch that the server refuses stays, with its reason, and can be sent again', async () => {
  await punchOffline();
  server.setMode(409, punchApi.submit);
  await comeToForeground();
  await see('This can’t be done now.');
  await see('Out');
  server.setMode('normal');
  await press('Send again');
  await waitFor(() => expect(server.records.ana.punches).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText(/waiting|not counted/)).toBeNull());
  await see('In');
});
