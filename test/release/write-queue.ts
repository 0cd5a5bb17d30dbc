import { readFileSync, writeFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { ownerOf } from '@/lib/owner';
import { useClockSync } from '@/lib/punch/clock-sync';
import { enqueue } from '@/lib/punch/outbox';
import { preparePunch } from '@/lib/punch/send';

const folder = process.env.FIXTURE_FOLDER;

// The app's own code writes the queue, and it runs only under jest.
test('a phone queues three punches', async () => {
  const { now, office, session } = JSON.parse(readFileSync(`${folder}/release.json`, 'utf8'));
  const selfie = new File(Paths.cache, 'selfie.jpg');
  selfie.create();
  useClockSync.setState({ syncedAt: now, skewMs: 0 });
  for (const [hours, type] of [
    [0.05, 'in'],
    [4, 'out'],
    [5, 'in'],
  ]) {
    jest.useFakeTimers({ now: Date.parse(now) + hours * 3_600_000, advanceTimers: true });
    await enqueue(
      preparePunch({ type, capturedAt: new Date().toISOString(), ...office, accuracyM: 15 }, { selfieUrl: selfie.uri }),
      ownerOf(session),
    );
  }
  const storage = await AsyncStorage.multiGet(
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes('outbox')),
  );
  const files = new Directory(Paths.document, 'outbox').list().map(({ name }) => `outbox/${name}`);
  expect([storage.length, files.length]).toEqual([3, 3]);
  writeFileSync(`${folder}/queue.json`, JSON.stringify({ storage, files }));
});
