import type { AttendanceDay } from '@/server/rules/attendance/types';
import { Exact } from '@/server/rules/exact';
import type { PayslipLine } from '@/shared/api/payslips';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import { hundredthsOf } from './items/given';
import type { PieceRates } from './piece-rates';
import { paidMinutesWorked, paidSuspendedMinutes, straightMinutesWorked } from './straight-time';
import { addUp, type Subtotal } from './time-tally';
import { priceOf } from './workings';

const basicMinutesOf = (day: AttendanceDay) => (day.plan.restDay ? 0 : straightMinutesWorked(day));

/** A day's pieces are shared evenly among its minutes. Overtime and rest days are paid in full on their own lines. */
function earnedOutsideBasic(day: AttendanceDay, pieces: PieceRates) {
  const minutes = paidMinutesWorked(day);
  if (!minutes || !pieces.isPieceDay(day.plan)) return Exact.zero;
  return pieces
    .earnedOn(day.plan.date)
    .times(minutes - basicMinutesOf(day))
    .over(minutes);
}

function pieceWorkLine(days: AttendanceDay[], pieces: PieceRates): PayslipLine[] {
  const entries = days.flatMap(({ plan }) => pieces.entriesOn(plan.date));
  if (!entries.length) return [];
  const subtotals = [...groupBy(entries, ({ name, price }) => `${price} ${name}`).values()].map((alike): Subtotal => {
    const { name, price } = alike[0]!;
    const amount = Exact.sum(alike.map(({ worth }) => worth));
    const count = sumOf(alike, ({ quantity }) => hundredthsOf(quantity)) / 100;
    return { amount, step: ['item_units', name, count, price, amount.round()] };
  });
  const outside = Exact.sum(days.map((day) => earnedOutsideBasic(day, pieces)));
  if (outside.exceeds(Exact.zero))
    subtotals.push({ amount: outside.times(-1), step: ['pieces_in_premium_time', outside.round()] });
  const dates = [...new Set(entries.map(({ date }) => date))];
  return [{ code: 'basic', label: ['piece_work'], ...addUp(subtotals), dates }];
}

/** Each day stands alone, so a good one never makes up for a poor one. */
function topUpLine(days: AttendanceDay[], pieces: PieceRates): PayslipLine[] {
  const topUps = days.flatMap((day) => {
    const { plan } = day;
    const minutes = basicMinutesOf(day);
    if (!minutes || !pieces.isPieceDay(plan)) return [];
    const { perMinute, isMinimumWage } = pieces.floorOn(plan);
    const least = perMinute.times(minutes);
    const amount = least.minus(pieces.earnedOn(plan.date)).plus(earnedOutsideBasic(day, pieces));
    if (!amount.exceeds(Exact.zero)) return [];
    const hourly = priceOf(perMinute.times(60));
    const step: Step = ['topped_up', plan.date, minutes, hourly, least.round(), amount.round()];
    return { date: plan.date, isMinimumWage, amount, step };
  });
  if (!topUps.length) return [];
  return [
    {
      code: 'basic',
      label: ['wage_top_up', topUps.every(({ isMinimumWage }) => isMinimumWage)],
      ...addUp(topUps),
      dates: topUps.map(({ date }) => date),
    },
  ];
}

/** Shows where the rate of these unworked days comes from. */
export function averageSteps(days: AttendanceDay[], pieces: PieceRates | undefined): Step[] {
  return days.flatMap(({ plan }): Step[] => {
    const average = pieces?.isPieceDay(plan) && pieces.averageBefore(plan.date);
    if (!average || !average.days) return [];
    return [['piece_average', plan.date, average.total.round(), average.days, average.daily.round()]];
  });
}

/** A piece worker's basic pay. `byTime` holds only their leave, absence, paid suspensions and days without a piece rate. */
export function withPieces(byTime: PayslipLine, days: AttendanceDay[], pieces: PieceRates): PayslipLine[] {
  const byThePiece = [...pieceWorkLine(days, pieces), ...topUpLine(days, pieces)];
  const [first, ...others] = byThePiece;
  if (first && !byTime.amount) return [{ ...first, unpaidTime: byTime.unpaidTime }, ...others];
  const idle = days.filter((day) => day.paidLeaveDays || paidSuspendedMinutes(day));
  return [...byThePiece, { ...byTime, workings: [...averageSteps(idle, pieces), ...byTime.workings] }];
}
