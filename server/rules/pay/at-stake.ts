import type { Remedy } from '@/server/rules/attendance/loose-ends';
import { formTimesOf, remediesFor } from '@/server/rules/attendance/nudges';
import type { FiledRequest } from '@/server/rules/attendance/types';
import { asIfApproved } from '@/server/rules/requests/effect';
import { requestDayOf } from '@/server/rules/requests/settle-times';
import type { Law } from '@/shared/api/law';
import type { CalendarDate } from '@/shared/calendar';
import { payForDays } from './items/item-pay';
import type { ComputeDays } from './outlook';
import { amountOf } from './parts';
import { daysOfSpan } from './time-pay';
import type { TimePayFacts, TimeSpan } from './types';

type TimeOf = (span: TimeSpan, computeDays?: ComputeDays) => TimePayFacts;

/** How much an approval would change a span's pay. */
const payAddedBy = (request: FiledRequest, span: TimeSpan, timeOf: TimeOf, law: Law) =>
  amountOf(payForDays(timeOf(span, asIfApproved([request])), law)) - amountOf(payForDays(timeOf(span), law));

function asRequest(date: CalendarDate, remedy: Remedy): FiledRequest {
  const { timeFrom = null, timeTo = null } = formTimesOf(date, remedy);
  const days = [requestDayOf(date, remedy)];
  return {
    id: 'unfiled',
    type: remedy.type,
    dateFrom: date,
    dateTo: date,
    timeFrom,
    timeTo,
    days,
    half: null,
    leave: null,
  };
}

/** What each missing punch and each stretch of unapproved overtime leaves unpaid. A punch with no due time has no price. */
export const payAtStake = (span: TimeSpan, timeOf: TimeOf, law: Law) =>
  remediesFor(daysOfSpan(timeOf(span))).flatMap(({ day, remedy }) => {
    if (remedy.from === undefined && remedy.to === undefined) return [];
    const { date } = day.plan;
    const amount = payAddedBy(asRequest(date, remedy), span, timeOf, law);
    return amount > 0 ? [{ type: remedy.type, ...formTimesOf(date, remedy), date, amount }] : [];
  });
