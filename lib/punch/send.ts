import { randomUUID } from 'expo-crypto';
import { call, uploadPhoto } from '@/lib/api';
import { punchApi, type PunchType } from '@/shared/api/punches';
import type { Fix } from '@/shared/geofence';
import { useClockSync } from './clock-sync';

export interface Selfie {
  uri: string;
  capturedAt: string;
}

/** Fixes the punch's id and clock readings, so that it is the same punch however often it is sent. */
export const preparePunch = (type: PunchType, fix: Fix, selfie: Selfie) => ({
  id: randomUUID(),
  type,
  fix,
  selfie,
  clock: { ...useClockSync.getState(), queuedAt: new Date().toISOString() },
});
export type PreparedPunch = ReturnType<typeof preparePunch>;

export async function sendPunch({ id, type, fix, selfie, clock }: PreparedPunch) {
  const selfieUrl = await uploadPhoto(selfie.uri, 'selfie');
  return call(punchApi.submit, {
    id,
    type,
    ...fix,
    selfieUrl,
    capturedAt: selfie.capturedAt,
    clock: { ...clock, sentAt: new Date().toISOString() },
  });
}
