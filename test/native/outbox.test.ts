import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as FileSystem from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import * as zod from 'zod';
import { mediaApi } from '@/shared/api/media';
import { punchApi } from '@/shared/api/punches';
import { invalid } from '@/shared/contract/api-error';
import { startFakeServer } from '@/test/fake-server/server';
import { punchMade } from './punches';

let server, ana;

/** A new run of the app with no screen, which knows only what the last one stored. */
function launch() {
  jest.resetModules();
  jest.doMock('expo-file-system', () => FileSystem);
  jest.doMock('zod', () => zod);
  const modules = [
    'api',
    'session',
    'restore',
    'last-seen',
    'device/background',
    'punch/send',
    'punch/outbox',
    'punch/clock-sync',
    'punch/time-clock',
  ];
  const app = Object.assign({}, ...modules.map((name) => jest.requireActual(`@/lib/${name}`)));
  app.http.defaults.baseURL = server.url;
  return {
    ...app,
    notified: jest.requireMock('expo-notifications').scheduleNotificationAsync,
    runBackgroundTask: jest.requireMock('expo-task-manager').defineTask.mock.calls[0][1],
    signIn: (person) => app.beginSession(server.records.startSession(person)),
    punch: (...made) => app.sendPunch(app.preparePunch(...punchMade(...made))),
  };
}

function signedIn() {
  const app = launch();
  app.signIn(ana);
  return app;
}

async function withThreeQueued() {
  const app = signedIn();
  server.setMode('unreachable');
  const ids = [];
  for (const [index, type] of ['in', 'out', 'in'].entries())
    ids.push((await app.punch(type, { minutesAgo: 9 - 3 * index })).id);
  server.setMode('normal');
  return { app, ids };
}

const idsOf = (punches) => punches.map(({ id }) => id);
const photoFolder = () => new FileSystem.Directory(FileSystem.Paths.document, 'outbox');

beforeEach(async () => {
  server = await startFakeServer();
  ({ ana } = server.records);
  if (photoFolder().exists) photoFolder().delete();
});
afterEach(() => server.close());

test('foreground and background send one punch at once, the reply is lost, and it is sent again: one punch, one answer', async () => {
  const foreground = signedIn();
  server.setMode('unreachable');
  const { id } = await foreground.punch();
  server.setMode('reply_lost', punchApi.submit);
  await Promise.all([foreground.sendWaitingPunches(), launch().runBackgroundTask()]);
  expect(idsOf(await foreground.loadOutbox())).toEqual([id]);

  const uploads = server.callsTo(mediaApi.upload).length;
  server.setMode('normal');
  await foreground.sendWaitingPunches();
  expect(server.callsTo(punchApi.submit).map(({ input, reply }) => [input.id, reply.status])).toEqual(
    Array(3).fill([id, 'accepted']),
  );
  expect(server.callsTo(mediaApi.upload)).toHaveLength(uploads);
  expect(idsOf(ana.punches)).toEqual([id]);
  expect(await foreground.loadOutbox()).toEqual([]);
  expect(photoFolder().list()).toEqual([]);
});

test('the app is killed with three punches queued: the background task sends all three, in order', async () => {
  const { ids } = await withThreeQueued();
  expect(await launch().runBackgroundTask()).toBe(1);
  expect(idsOf(ana.punches)).toEqual(ids);
});

test('iOS starts the screen along with the background task: the task sends, and the screen has its session', async () => {
  const { ids } = await withThreeQueued();
  const app = launch();
  // The keychain answers after the other storage has.
  const keychain = jest.mocked(SecureStore.getItemAsync);
  const read = keychain.getMockImplementation();
  await keychain.withImplementation(
    (key) => new Promise((answer) => setTimeout(() => answer(read(key)))),
    async () => expect(await Promise.all([app.runBackgroundTask(), app.restoreState()])).toEqual([1, true]),
  );
  expect(idsOf(ana.punches)).toEqual(ids);
});

test('the token expires with three punches queued: they wait out another employee, and arrive under their own', async () => {
  const { app, ids } = await withThreeQueued();
  server.records.sessions.clear();
  await app.sendWaitingPunches();
  expect(app.useSession.getState().sessions.mobile).toBeUndefined();
  app.signIn(server.records.ben);
  await app.sendWaitingPunches();
  expect(server.callsTo(mediaApi.upload)).toEqual([]);
  app.signOut();
  app.signIn(ana);
  await app.sendWaitingPunches();
  expect([idsOf(ana.punches), server.records.ben.punches]).toEqual([ids, []]);
});

test('punches are not sent to another server, even for the same employee', async () => {
  const { app } = await withThreeQueued();
  app.http.defaults.baseURL = `${server.url}/`;
  await app.sendWaitingPunches();
  expect(ana.punches).toEqual([]);
  expect(await app.loadOutbox()).toHaveLength(3);
});

test('on a weak signal the punch is handed back as waiting, and an upload that ends after a sign-out goes no further', async () => {
  const app = signedIn();
  server.setMode('slow');
  expect(await app.punch()).toMatchObject({ type: 'in', status: 'pending_sync' });
  app.signIn(server.records.ben);
  server.setMode('normal');
  await waitFor(async () => expect(await app.loadOutbox()).toMatchObject([{ holdUp: 'signed_out' }]));
  expect(server.callsTo(punchApi.submit)).toEqual([]);
});

test.each([
  [429, 'busy'],
  [503, 'busy'],
  ['portal', 'offline'],
])('an answer of %s leaves the punch waiting as %s', async (mode, holdUp) => {
  const app = signedIn();
  server.setMode(mode, punchApi.submit);
  expect((await app.punch()).status).toBe('pending_sync');
  await app.sendWaitingPunches();
  expect(await app.loadOutbox()).toMatchObject([{ holdUp }]);
  server.setMode('normal');
  await app.sendWaitingPunches();
  expect(ana.punches).toHaveLength(1);
});

test('a punch whose selfie is gone is told and kept, and holds up no other', async () => {
  const { app, ids } = await withThreeQueued();
  new FileSystem.File(photoFolder(), `${ids[0]}.selfieUrl.jpg`).delete();
  await app.sendWaitingPunches();
  expect(idsOf(ana.punches)).toEqual(ids.slice(1));
  expect(await app.loadOutbox()).toMatchObject([
    { id: ids[0], refusal: { why: 'Its selfie is no longer on this device.' } },
  ]);
  expect(app.notified.mock.calls.map(([{ content }]) => content.title)).toEqual(['Your clock-in was not counted']);
});

test('a selfie that the server no longer has is uploaded again', async () => {
  const app = signedIn();
  server.setMode(503, punchApi.submit);
  await app.punch();
  await app.sendWaitingPunches();
  const lost = server.callsTo(mediaApi.upload)[0].reply.url;
  server.on(punchApi.submit, ({ id, selfieUrl }) =>
    lost.endsWith(selfieUrl)
      ? Promise.reject(invalid({ selfieUrl: 'Upload the photo again.' }))
      : { id, status: 'accepted' },
  );
  server.setMode('normal');
  await app.sendWaitingPunches();
  expect(await app.loadOutbox()).toEqual([]);
});

test('a punch in the first stored format is sent', async () => {
  const [id, at] = ['0b9d5a52-6c0e-4f0a-9d55-0d3f6f3c1a11', '2026-06-01T00:00:00.000Z'];
  photoFolder().create();
  new FileSystem.File(photoFolder(), 'kept.jpg').create();
  await AsyncStorage.setItem(
    `tapat.outbox.v1.${id}`,
    JSON.stringify({
      id,
      owner: { server: server.url, employeeId: ana.id },
      facts: { type: 'in', capturedAt: at, lat: 14.5547, lng: 121.0244, accuracyM: 15 },
      clock: { skewMs: 60_000, syncedAt: at, queuedAt: at },
      photos: { selfieUrl: { name: 'kept.jpg' } },
    }),
  );
  await signedIn().sendWaitingPunches();
  expect(ana.punches).toMatchObject([{ id, at: '2026-05-31T23:59:00.000Z' }]);
});

test('a keychain that can’t be read signs nobody out', async () => {
  await withThreeQueued();
  const app = launch();
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await app.runBackgroundTask();
  expect(ana.punches).toEqual([]);
  await app.runBackgroundTask();
  expect(ana.punches).toHaveLength(3);
});

test('the clock’s skew outlasts a restart and a reply that was slept through, and follows a corrected clock', async () => {
  const [noon, hour] = [Date.parse('2026-06-01T04:00:00Z'), 3_600_000];
  const sync = (app, askedAt, answeredAt) => {
    app.recordSync(new Date(noon).toISOString(), askedAt, answeredAt);
    return app.useClockSync.getState().skewMs;
  };
  expect(sync(launch(), noon + hour - 100, noon + hour + 100)).toBe(hour - 100);
  const app = launch();
  await app.restoreState();
  expect(sync(app, noon + hour - 15_000, noon + 3 * hour)).toBe(hour - 100);
  expect(sync(app, noon - 100, noon + 100)).toBe(100);
});
