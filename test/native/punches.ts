import { File, Paths } from 'expo-file-system';
import { placeNorthOf } from '@/shared/geofence';
import { OFFICE } from '@/test/fake-server/records';

/** What the punch screen hands to `preparePunch`. */
export function punchMade(type = 'in', { metres = 60, minutesAgo = 0 } = {}) {
  const selfie = new File(Paths.cache, 'selfie.jpg');
  selfie.create({ overwrite: true });
  selfie.write('a face');
  const capturedAt = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  return [{ type, capturedAt, ...placeNorthOf(OFFICE, metres), accuracyM: 15 }, { selfieUrl: selfie.uri }] as const;
}
