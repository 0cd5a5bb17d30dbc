import { Exact } from '@/server/rules/exact';
import { roundDays } from '@/server/rules/requests/leave-credits';
import { minimumWageIn } from '@/server/rules/statutory/amounts';
import { CEILING_MONTHS } from '@/shared/api/law';
import { dayNumber, earlierOf, inForceOn } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { type Centavos, sumOf } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import type { DueEarning } from './earnings';
import { closingWageStatus } from './minimum-wage';
import { type Earned, wholly } from './parts';
import { rateAt } from './rates';
import { daysOfSpan } from './time-pay';
import type { Cutoff, PayFacts, YearSoFar } from './types';
import { priceOf } from './workings';

/** What is above a ceiling counts against the yearly exclusion for benefits. */
function exemptUpTo(room: Centavos, line: Earned['line']): Earned {
  const deMinimis = Math.max(0, Math.min(line.amount, room));
  const benefits = line.amount - deMinimis;
  const split: Step[] = benefits ? [['above_ceiling', deMinimis, benefits]] : [];
  return { line: { ...line, workings: [...line.workings, ...split] }, parts: { deMinimis, benefits } };
}

export function holdToCeilings(
  due: DueEarning[],
  before: YearSoFar,
  { time }: PayFacts,
  { law, payDate, end }: Cutoff,
) {
  const table = inForceOn(law.benefits, payDate)!;
  const deMinimis = { ...before.deMinimis };
  const mealCeiling = () => {
    const days = daysOfSpan(time).filter(({ paidTime }) =>
      paidTime.some(({ kind, night }) => night || kind === 'overtime'),
    );
    const minimum = closingWageStatus(time, law).minimum ?? minimumWageIn(law, 'NCR', end);
    return Exact.of(minimum.daily * days.length)
      .percent(table.mealPercent)
      .round();
  };

  const earned = due.map((each): Earned => {
    const kind = each.earning.kind === 'allowance_nontaxable' && each.earning.deMinimis;
    if (!kind) return each;
    const stretch = kind === 'meal' ? dayNumber(end) : Math.ceil(Number(payDate.slice(5, 7)) / CEILING_MONTHS[kind]);
    const used = deMinimis[kind]?.stretch === stretch ? deMinimis[kind].used : 0;
    deMinimis[kind] = { stretch, used: used + each.line.amount };
    return exemptUpTo((kind === 'meal' ? mealCeiling() : table.ceilings[kind]) - used, each.line);
  });
  return { earned, deMinimis };
}

export const worthOfLeave = (dailyRate: Exact, days: number): Centavos =>
  dailyRate
    .times(Math.round(days * 1000))
    .over(1000)
    .round();

/** Unused leave, in a line for each type, at the daily rate that the period or the employment ends with. */
export function convertLeave(
  { convertibleLeave, time, employment }: PayFacts,
  before: YearSoFar,
  { law, payDate, end }: Cutoff,
) {
  let convertedLeaveDays = before.convertedLeaveDays;
  const earned = [...groupBy(convertibleLeave, ({ leaveTypeId }) => leaveTypeId).values()].flatMap(
    (alike): Earned[] => {
      const { leaveTypeId, name, leaveKind } = alike[0]!;
      const days = roundDays(sumOf(alike, (each) => each.days));
      if (!days) return [];
      const { daily } = rateAt(time, earlierOf(end, employment.separatedOn ?? end));
      const amount = worthOfLeave(daily, days);
      const line: Earned['line'] = {
        code: 'leave_conversion',
        label: ['converted_leave', name],
        amount,
        sourceId: leaveTypeId,
        workings: [['unused_leave', days, priceOf(daily), amount]],
      };
      if (leaveKind === 'sick')
        return [wholly('benefits', { ...line, workings: [...line.workings, ['sick_leave_converted', amount]] })];
      const room = worthOfLeave(daily, inForceOn(law.benefits, payDate)!.convertedLeaveDays - convertedLeaveDays);
      convertedLeaveDays = roundDays(convertedLeaveDays + days);
      return [exemptUpTo(room, line)];
    },
  );
  return { earned, convertedLeaveDays };
}
