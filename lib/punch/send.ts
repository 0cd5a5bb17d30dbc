import { randomUUID } from 'expo-crypto';
import { call, uploadPhoto } from '@/lib/api';
import { type Punch, punchApi } from '@/shared/api/punches';
import type { Sent } from '@/shared/contract/route';
import { useClockSync } from './clock-sync';

type Submission = Sent<typeof punchApi.submit>;
type PhotoField = Extract<keyof Submission, `${string}Url`>;
/** Each photo's local address, under the field that will hold its URL. */
type Photos = Pick<Submission, PhotoField>;

/** Fixes the punch's id and clock readings, so that it is the same punch however often it is sent. */
export const preparePunch = (facts: Omit<Submission, 'id' | 'clock' | PhotoField>, photos: Photos) => ({
  id: randomUUID(),
  facts,
  photos,
  clock: { ...useClockSync.getState(), queuedAt: new Date().toISOString() },
});
export type PreparedPunch = ReturnType<typeof preparePunch>;

export async function sendPunch({ id, facts, photos, clock }: PreparedPunch): Promise<Punch> {
  const urls = { ...photos };
  for (const [field, uri] of Object.entries(photos))
    if (uri) urls[field as PhotoField] = await uploadPhoto(uri, 'selfie');
  return call(punchApi.submit, { id, ...facts, ...urls, clock: { ...clock, sentAt: new Date().toISOString() } });
}
