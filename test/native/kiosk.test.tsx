import { randomBytes, randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { createApp } from '@/app/create-app';
import { fakePushChannel } from '@/dev/app/fake-push';
import { syncInBackground } from '@/lib/background-sync';
import { forgetKiosk, kioskOutbox } from '@/lib/kiosk/outbox';
import { ownLanguage } from '@/lib/language/choice';
import { storedMessages } from '@/lib/push/stored-messages';
import { beginSession, useSession } from '@/lib/session';
import { kioskDeviceApi } from '@/shared/api/kiosk-device';
import { myKioskApi } from '@/shared/api/kiosks';
import { openPin, publicKeyOf } from '@/shared/sealed-pin';
import { OFFICE } from '@/test/fake-server/records';
import { holdWaitsFrom, PUNCH_PATIENCE_MS } from '@/test/support/app-timers';
import { press, see, server, standingAt, type } from './phone';
import { punchMade } from './punches';

jest.mock('@/lib/device/photos', () => ({ shrinkPhoto: async (uri) => uri }));

const PIN_KEY = new Uint8Array(randomBytes(32));
const BEN = { name: 'Ben Reyes', employeeNo: '7', next: 'in', onBreak: false, mayStartBreak: false, justPunched: null };

beforeAll(() => holdWaitsFrom(PUNCH_PATIENCE_MS));
afterEach(forgetKiosk);

function Viewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => punchMade()[1].selfieUrl }));
  useEffect(() => void onReady());
  return null;
}

async function pressEach(...names) {
  for (const name of names) await press(name);
}

/** Ana pairs her own phone, from More. */
async function pairPhone({ carried }) {
  const here = { fix: standingAt(60) };
  const status = () => ({
    settings: { name: 'Crew', carried, revoked: false, office: OFFICE },
    serverTime: new Date().toISOString(),
  });
  server.records.sessions.set('kiosk', { scope: 'kiosk' });
  server.on(myKioskApi.get, () => ({ pinState: 'unneeded', mayPair: true }));
  server.on(kioskDeviceApi.pair, () => ({ ...status(), token: 'kiosk', pinKey: publicKeyOf(PIN_KEY) }));
  server.on(kioskDeviceApi.checkIn, status);
  server.on(kioskDeviceApi.upload, () => ({ id: randomUUID() }));
  server.on(kioskDeviceApi.identify, () => ({ ...status(), person: BEN, problem: null }));
  beginSession(server.records.startSession(server.records.ana));
  const App = createApp({
    serverUrl: server.url,
    camera: { requestPermission: async () => true, Viewfinder },
    locator: { isAllowed: async () => true, locate: async () => here.fix },
    push: fakePushChannel(storedMessages),
  });
  render(<App />);
  await see('Ana Cruz');
  fireEvent.press(screen.getByRole('tab', { name: /More/ }));
  await press(/Clock a crew/);
  await type('Pairing code', '1234 5678 9012');
  await press('Pair');
  return here;
}

test('a foreman clocks a crew only inside the zone, and the crew can’t open the foreman’s account', async () => {
  const here = await pairPhone({ carried: true });
  server.on(kioskDeviceApi.punch, () => ({ outcome: 'counted', problem: null, turnAsked: null, notices: [] }));
  await type('Exit PIN of 4 digits', '2580');
  await pressEach('Open the kiosk', 'Clock in or out', 'Clock In');
  await see(/You clocked in/);
  here.fix = standingAt(400);
  await press('Clock in or out');
  await see('This kiosk is outside the site’s zone.');
  expect(server.callsTo(kioskDeviceApi.punch)).toMatchObject([{ input: { fix: standingAt(60), attended: true } }]);

  await pressEach('Try again', 'Leave the kiosk', ...'1111');
  await see('The last PIN was wrong. Try again.');
  expect(screen.queryByText('Ana Cruz')).toBeNull();
  await pressEach(...'2580');
  await see('Ana Cruz');
  await see('Clock the crew');
});

test('a fixed kiosk signs its user out, and offline it keeps a PIN only sealed, until the system wakes it', async () => {
  await pairPhone({ carried: false });
  await waitFor(() => expect(server.callsTo(kioskDeviceApi.checkIn)).not.toEqual([]));
  expect(useSession.getState().sessions).toEqual({});
  server.setMode('unreachable');
  await pressEach('I use a PIN', '7', 'Next', ...'481602', 'Clock Out');
  await see(/Your clock-out at .* is saved/);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(/\b481602\b/);

  server.setMode('normal');
  await syncInBackground();
  const [{ input }] = server.callsTo(kioskDeviceApi.punch);
  expect(input).toMatchObject({ employeeNo: '7', type: 'out', attended: false });
  expect(openPin(input.sealedPin, input.id, PIN_KEY)).toBe('481602');
  expect(await kioskOutbox.load()).toEqual([]);
});

test('after a wrong PIN, trying again asks for the number and not for a selfie', async () => {
  await pairPhone({ carried: false });
  server.on(kioskDeviceApi.identify, () => ({
    serverTime: new Date().toISOString(),
    person: null,
    problem: 'wrong_pin',
  }));
  await pressEach('I use a PIN', '7', 'Next', ...'481602', 'Try again');
  await see('Give your employee number, and then your PIN.');
});

test('a refusal that its person walks away from goes to HR', async () => {
  await pairPhone({ carried: false });
  server.on(kioskDeviceApi.punch, ({ attended }) => ({
    outcome: attended ? 'refused' : 'with_hr',
    problem: 'too_dark',
    turnAsked: null,
  }));
  await pressEach('Clock in or out', 'Clock In');
  await see('The photo is too dark.');
  await pressEach('Close', /1 punch did not count/);
  await see('Number 7');
  expect(screen.queryByText(BEN.name)).toBeNull();
});

test('a kiosk speaks a recognised worker’s language until they leave, and otherwise that of its own switch', async () => {
  await pairPhone({ carried: false });
  const serverTime = new Date().toISOString();
  server.on(kioskDeviceApi.identify, () => ({ serverTime, person: { ...BEN, language: 'fil' }, problem: null }));
  await press('Clock in or out');
  await see('Ikaw ba ito?');
  await press('Hindi ako iyan');
  await see('What is your number?');
  await press('Close');
  fireEvent.press(screen.getByRole('radio', { name: 'Filipino' }));
  await see('PIN ang gamit ko');
  expect(ownLanguage()).toBe('en');
});
