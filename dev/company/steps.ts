import { randomUUID } from 'node:crypto';
import { enrolmentApi } from '@/shared/api/enrolment';
import { mediaApi, type MediaPurpose } from '@/shared/api/media';
import { payrollApi } from '@/shared/api/payroll';
import { punchApi } from '@/shared/api/punches';
import { type CalendarDate, isWithin } from '@/shared/calendar';
import type { Call } from '@/shared/contract/client';
import { followJob } from '@/shared/contract/follow-job';
import type { Sent } from '@/shared/contract/route';
import { type Place, placeNorthOf } from '@/shared/geofence';

export const uploadJpeg = async (call: Call, jpeg: Uint8Array, purpose: MediaPurpose) =>
  (await call(mediaApi.upload, { purpose }, new Blob([new Uint8Array(jpeg)]))).url;

export const enrol = async (hr: Call, employeeId: string, jpeg: Uint8Array) =>
  hr(enrolmentApi.add, { id: employeeId, photoUrl: await uploadJpeg(hr, jpeg, 'reference'), consent: true });

export type Submission = Sent<typeof punchApi.submit>;

/** What a phone with a true clock, 60 m from the office, would send for a clock-in now, at once or later. */
export function honestSubmission(office: Place, now: Date, selfieUrl?: string, sent = now): Submission {
  const at = now.toISOString();
  return {
    id: randomUUID(),
    type: 'in',
    capturedAt: at,
    ...placeNorthOf(office, 60),
    accuracyM: 15,
    selfieUrl,
    clock: { queuedAt: at, sentAt: sent.toISOString(), syncedAt: at, skewMs: 0 },
  };
}

export async function findPeriodId(hr: Call, payGroupId: string, date: CalendarDate): Promise<string> {
  const period = (await hr(payrollApi.periods, { payGroupId, limit: 500 })).rows.find((each) => isWithin(date, each));
  if (!period) throw new Error(`No pay period holds ${date}.`);
  return period.id;
}

export const computeDraft = async (hr: Call, periodId: string) =>
  followJob(hr, await hr(payrollApi.compute, { id: periodId }));

/** Computes and posts the period that holds the date, and gives its id. */
export async function runPayroll(hr: Call, payGroupId: string, date: CalendarDate): Promise<string> {
  const id = await findPeriodId(hr, payGroupId, date);
  await computeDraft(hr, id);
  await hr(payrollApi.post, { id });
  return id;
}
