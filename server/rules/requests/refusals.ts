import type { AttendanceDay, FiledRequest } from '@/server/rules/attendance/types';
import { type Employment, employmentOn, isEmployedIn } from '@/server/rules/employment';
import type { RequestClaim } from '@/shared/api/requests';
import { datesIn } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import { formatDate } from '@/shared/format';
import { describeWhen } from '@/shared/request-wording';
import { t, translatable } from '@/shared/translate';
import { coversDate, settledDatesOf } from './meaning';
import { type Refusal, whyNoEffectOn } from './no-effect';
import { claimSameTime, type LiveRequest } from './overlap';

type SettledClaim = RequestClaim & FiledRequest;

interface Circumstances {
  employments: Employment[];
  /** From the request's first day to its last. */
  days: AttendanceDay[];
  live: LiveRequest[];
  /** What it costs, if it is leave. */
  leaveDays: number | null;
  now: Minute;
}

function refuseDates({ dateFrom, dateTo, dates }: SettledClaim, employments: Employment[]): Refusal | undefined {
  const claimed = dates ?? datesIn({ start: dateFrom, end: dateTo });
  if (claimed.some((date) => isEmployedIn({ start: date, end: date }, employmentOn(employments, date))))
    return undefined;
  const employment = employmentOn(employments, dateFrom);
  return dateFrom < employment.hiredOn
    ? { dateFrom: () => t('This is before the hire date, {{date}}.', { date: formatDate(employment.hiredOn) }) }
    : { dateFrom: translatable('This is after the last day of employment.') };
}

/** A request over several dates needs only one on which it can do something. */
function refuseWithoutEffect(claim: SettledClaim, { days, leaveDays, now }: Circumstances): Refusal | undefined {
  if (leaveDays) return undefined;
  if (!days.length)
    return { dateFrom: translatable('No shift is set, so no time is recorded. HR must assign one first.') };
  if (claim.type === 'leave')
    return { dateFrom: translatable('This covers only rest days or holidays, so no leave is needed.') };
  const refusals = days.filter(({ plan }) => coversDate(claim, plan.date)).map((day) => whyNoEffectOn(claim, day, now));
  return refusals.every(Boolean) ? refusals[0] : undefined;
}

function refuseOverlap(claim: SettledClaim, { days, live }: Circumstances): Refusal | undefined {
  const clash = live.find((other) => days.some((day) => claimSameTime(claim, other, day)));
  return (
    clash && {
      dateFrom: () =>
        t('This overlaps a request for {{when}}.', { when: describeWhen({ ...clash, ...settledDatesOf(clash) }) }),
    }
  );
}

/** Why a request can't be filed, apart from a leave's balance. */
export const refuseClaim = (claim: SettledClaim, circumstances: Circumstances) =>
  refuseDates(claim, circumstances.employments) ??
  refuseWithoutEffect(claim, circumstances) ??
  refuseOverlap(claim, circumstances);
