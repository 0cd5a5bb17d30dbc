import type { AttendanceDay } from '@/server/rules/attendance/types';
import { termOn } from '@/server/rules/employee-terms';
import { paidMinutesWorked } from '@/server/rules/pay/straight-time';
import { closingDayOf, daysOfSpan, timePay } from '@/server/rules/pay/time-pay';
import type { TimePayFacts, WorkAtOffice } from '@/server/rules/pay/types';
import type { Law } from '@/shared/api/law';
import { LINE_SECTIONS, type PayslipLine } from '@/shared/api/payslips';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { type ByOffice, type OfficeId, splitBy, weightsOf } from './by-office';

export const isPayForTime = ({ code }: PayslipLine) => LINE_SECTIONS[code] === 'time';

const overtimeMinutesOf = ({ paidTime }: AttendanceDay) =>
  sumOf(paidTime, ({ kind, minutes }) => (kind === 'overtime' ? minutes : 0));

export const homeOfficeOf = (time: TimePayFacts) => termOn(time.employment.terms, 'homeOfficeId', closingDayOf(time));

const canEarn = ({ plan, paidTime }: AttendanceDay) =>
  plan.employed && (!plan.restDay || paidTime.length > 0 || plan.holidays.length > 0);

function absenceIn(lines: PayslipLine[]) {
  const unpaid = lines.find(({ unpaidTime }) => unpaidTime)?.unpaidTime;
  const { minutes = 0, amount = 0 } = unpaid?.find(({ kind }) => kind === 'absence') ?? {};
  return { absenceMin: Math.round(minutes), absencePay: amount };
}

const workAt = (officeId: OfficeId, days: AttendanceDay[], lines: PayslipLine[]): WorkAtOffice => ({
  officeId,
  pay: sumOf(lines, ({ amount }) => amount),
  overtimePay: sumOf(lines, ({ code, amount }) => (code === 'overtime' ? amount : 0)),
  workedMin: sumOf(days, paidMinutesWorked),
  overtimeMin: sumOf(days, overtimeMinutesOf),
  ...absenceIn(lines),
});

/** What tells a line of pay for time from the others, whichever days it is for. */
const kindOf = ({ code, sourceId, label }: PayslipLine) =>
  [code, sourceId, label?.[0] === 'premium' ? label[3] : label?.[0]].join();

/**
 * Divides a span's lines of pay for time among the offices of its days, each by what an office's days would earn alone.
 * `placed` has the lines' parts, where there are several offices.
 */
export function workByOffice(time: TimePayFacts, lines: PayslipLine[], law: Law) {
  const placed = new Map<PayslipLine, ByOffice>();
  const grouped = [...groupBy(daysOfSpan(time).filter(canEarn), ({ record }) => record.officeId)];
  if (grouped.length < 2) {
    const [officeId, days] = grouped[0] ?? [homeOfficeOf(time), []];
    return { placed, work: [workAt(officeId, days, lines)] };
  }

  const offices = grouped.map(([officeId, days]) => ({
    officeId,
    days,
    alone: timePay(time, law, days).map(({ line }) => line),
  }));
  const byDays = weightsOf(offices, ({ days }) => days.length)!;
  for (const line of lines) {
    const weights = weightsOf(offices, ({ alone }) =>
      sumOf(alone, (own) => (kindOf(own) === kindOf(line) ? own.amount : 0)),
    );
    placed.set(line, splitBy(weights ?? byDays, line.amount));
  }
  const byAbsence = weightsOf(offices, ({ alone }) => absenceIn(alone).absenceMin) ?? byDays;
  const absenceMin = splitBy(byAbsence, absenceIn(lines).absenceMin);
  const absencePay = splitBy(byAbsence, absenceIn(lines).absencePay);
  const work = offices.map(({ officeId, days }): WorkAtOffice => {
    const own = lines.map((line) => ({ ...line, amount: placed.get(line)!.get(officeId) ?? 0 }));
    return {
      ...workAt(officeId, days, own),
      absenceMin: absenceMin.get(officeId) ?? 0,
      absencePay: absencePay.get(officeId) ?? 0,
    };
  });
  return { placed, work };
}
