import { readdirSync, readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { http } from '@/lib/api';
import { loadOutbox } from '@/lib/punch/outbox';
import { sendWaitingPunches } from '@/lib/punch/send';
import { beginSession } from '@/lib/session';
import { startFakeServer } from '@/test/fake-server/server';

test.each(readdirSync('test/fixtures/releases'))('punches that release %s queued are sent whole', async (version) => {
  const { storage, files } = JSON.parse(readFileSync(`test/fixtures/releases/${version}/queue.json`, 'utf8'));
  const server = await startFakeServer();
  // A queue belongs to one address, and the fake server's is new each time.
  for (const [key, stored] of storage)
    await AsyncStorage.setItem(key, stored.replace('"server":""', `"server":"${server.url}"`));
  for (const name of files) new File(Paths.document, name).create({ intermediates: true });
  const queued = storage.map(([, stored]) => JSON.parse(stored));

  const ana = Object.assign(server.records.ana, { id: queued[0].owner.employeeId });
  http.defaults.baseURL = server.url;
  beginSession(server.records.startSession(ana));
  await sendWaitingPunches().finally(server.close);

  expect(ana.punches).toMatchObject(
    queued.map(({ id, facts }) => ({ id, type: facts.type, at: facts.capturedAt, status: 'accepted' })),
  );
  expect(await loadOutbox()).toEqual([]);
});
