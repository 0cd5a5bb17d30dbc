import { randomUUID } from 'node:crypto';
import { enrolmentApi } from '@/shared/api/enrolment';
import type { TurnSide } from '@/shared/api/face-check';
import type { PayMethod } from '@/shared/api/file-settings';
import { mediaApi, type MediaPurpose } from '@/shared/api/media';
import { payoutApi } from '@/shared/api/payouts';
import { payrollApi } from '@/shared/api/payroll';
import { punchApi } from '@/shared/api/punches';
import { reportApi, type ReportChoice } from '@/shared/api/reports';
import { type CalendarDate, isWithin } from '@/shared/calendar';
import { hasCode } from '@/shared/contract/api-error';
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

/** Sends a punch, and then any head turn that the server asks for, as the app does. */
export async function punchAndTurn(call: Call, punch: Submission, shootTurn: (side: TurnSide) => Promise<Uint8Array>) {
  const answer = await call(punchApi.submit, punch);
  if (!answer.turnAsked) return answer;
  const headTurnUrl = await uploadJpeg(call, await shootTurn(answer.turnAsked), 'selfie');
  return call(punchApi.submit, { ...punch, headTurnUrl });
}

export async function findPeriodId(hr: Call, payGroupId: string, date: CalendarDate): Promise<string> {
  const period = (await hr(payrollApi.periods, { payGroupId, limit: 500 })).rows.find((each) => isWithin(date, each));
  if (!period) throw new Error(`No pay period holds ${date}.`);
  return period.id;
}

export const computeDraft = async (hr: Call, periodId: string, payAhead = false) =>
  followJob(hr, await hr(payrollApi.compute, { id: periodId, payAhead }));

/** Downloads any file, first making the batch of a bank or cash file that needs one. */
export const downloadFile = (hr: Call, choice: ReportChoice & { progressId?: string }) =>
  hr(reportApi.download, choice).catch(async (error: unknown) => {
    if (!hasCode(error, 'batch_not_made')) throw error;
    const { payPeriodId, report, format } = choice;
    const { batch } = await hr(payoutApi.makeBatch, { id: payPeriodId!, payMethod: report as PayMethod, format });
    return hr(reportApi.download, { ...choice, batch });
  });

/** Computes and posts the period that holds the date, and gives its id. */
export async function runPayroll(hr: Call, payGroupId: string, date: CalendarDate): Promise<string> {
  const id = await findPeriodId(hr, payGroupId, date);
  await computeDraft(hr, id);
  await hr(payrollApi.post, { id });
  return id;
}
