import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { preparePunch, sendPunch, sendWaitingPunches } from '@/lib/punch/send';
import { queryClient } from '@/lib/query-client';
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
  await see(/It will be sent when you are back online/);
  return punch;
}

test('the app opens offline as it was, with its waiting punch, which goes on reconnect', async () => {
  await punchOffline();
  await cleanupAsync();
  queryClient.clear();
  openApp();
  for (const text of ['Hello, Ana', 'In', 'Makati', 'Clock Out']) await see(text);
  await press(/1 punch waiting/);
  await see(/It counts if it arrives by/);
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
