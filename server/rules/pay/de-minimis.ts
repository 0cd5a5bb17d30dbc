import { Exact } from '@/server/rules/exact';
import { minimumWageIn } from '@/server/rules/statutory/amounts';
import { CEILING_MONTHS } from '@/shared/api/law';
import { dayNumber, inForceOn } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import type { DueEarning } from './earnings';
import { closingWageStatus } from './minimum-wage';
import type { Earned } from './parts';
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

/** A leaver's unused leave, at their last daily rate. */
export function convertLeave(
  { convertibleLeave, time, employment }: PayFacts,
  before: YearSoFar,
  { law, payDate, end }: Cutoff,
) {
  let convertedLeaveDays = before.convertedLeaveDays;
  const earned = convertibleLeave.map(({ leaveTypeId, name, days }) => {
    const { daily } = rateAt(time, employment.separatedOn ?? end);
    const worth = (count: number) =>
      daily
        .times(Math.round(count * 1000))
        .over(1000)
        .round();
    const amount = worth(days);
    const room = worth(inForceOn(law.benefits, payDate)!.convertedLeaveDays - convertedLeaveDays);
    convertedLeaveDays += days;
    return exemptUpTo(room, {
      code: 'leave_conversion',
      label: ['converted_leave', name],
      amount,
      sourceId: leaveTypeId,
      workings: [['unused_leave', days, priceOf(daily), amount]],
    });
  });
  return { earned, convertedLeaveDays };
}
