import { Exact } from '@/server/rules/exact';
import { roundDays } from '@/server/rules/requests/leave-credits';
import { minimumWageIn } from '@/server/rules/statutory/amounts';
import type { DeMinimisKind } from '@/shared/api/earnings';
import { CEILING_MONTHS, type Law } from '@/shared/api/law';
import { type CalendarDate, dayNumber, earlierOf, inForceOn } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { type Centavos, sumOf } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import type { DueEarning } from './earnings';
import { closingWageStatus } from './minimum-wage';
import { type Earned, type PayParts, wholly } from './parts';
import { pieceRatesOf } from './piece-rates';
import { rateAt } from './rates';
import { daysOfSpan } from './time-pay';
import type { Cutoff, PayFacts, TimePayFacts, YearSoFar } from './types';
import { priceOf } from './workings';

/** What is above a ceiling counts against the yearly exclusion for benefits. */
export function exemptUpTo(room: Centavos, line: Earned['line']): Earned {
  const deMinimis = Math.max(0, Math.min(line.amount, room));
  const benefits = line.amount - deMinimis;
  const split: Step[] = benefits ? [['above_ceiling', deMinimis, benefits]] : [];
  return { line: { ...line, workings: [...line.workings, ...split] }, parts: { deMinimis, benefits } };
}

/** A span's days with overtime or night work, and how much of the meals on them is tax-free. */
export function mealCeilingOf(time: TimePayFacts, law: Law, on = time.span.end) {
  const dates = daysOfSpan(time)
    .filter(({ paidTime }) => paidTime.some(({ kind, night }) => night || kind === 'overtime'))
    .map(({ plan }) => plan.date);
  const minimum = closingWageStatus(time, law).minimum ?? minimumWageIn(law, 'NCR', time.span.period.end);
  const { mealPercent } = inForceOn(law.benefits, on)!;
  const ceiling = Exact.of(minimum.daily * dates.length).percent(mealPercent);
  return { dates, ceiling: ceiling.round() };
}

/** The de minimis ceilings, which one payslip's earnings and pay items share. */
export class Ceilings {
  readonly used: YearSoFar['deMinimis'];

  constructor(
    before: YearSoFar,
    private readonly time: TimePayFacts,
    private readonly cutoff: Cutoff,
  ) {
    this.used = { ...before.deMinimis };
  }

  /** Counts an amount against a ceiling, and gives how much of that was used before. */
  use(kind: DeMinimisKind, amount: Centavos) {
    const { end, payDate } = this.cutoff;
    const stretch = kind === 'meal' ? dayNumber(end) : Math.ceil(Number(payDate.slice(5, 7)) / CEILING_MONTHS[kind]);
    const used = this.used[kind]?.stretch === stretch ? this.used[kind].used : 0;
    this.used[kind] = { stretch, used: Math.max(0, used + amount) };
    return used;
  }

  /** A line that takes back some of what was `paid` takes first what was above the ceiling. */
  hold(kind: DeMinimisKind, line: Earned['line'], paid: PayParts = {}): Earned {
    const { law, payDate } = this.cutoff;
    const used = this.use(kind, line.amount);
    if (line.amount < 0) {
      const benefits = 0 - Math.min(-line.amount, paid.benefits ?? 0);
      return { line, parts: { deMinimis: line.amount - benefits, benefits } };
    }
    const ceiling =
      kind === 'meal'
        ? mealCeilingOf(this.time, law, payDate).ceiling
        : inForceOn(law.benefits, payDate)!.ceilings[kind];
    return exemptUpTo(ceiling - used, line);
  }
}

export const holdToCeilings = (due: DueEarning[], ceilings: Ceilings) =>
  due.map((each): Earned => {
    const kind = each.earning.kind === 'allowance_nontaxable' && each.earning.deMinimis;
    return kind ? ceilings.hold(kind, each.line) : each;
  });

/** A piece worker's is their recent average. */
function dailyRateOfLeave(time: TimePayFacts, date: CalendarDate, law: Law) {
  const byThePiece = pieceRatesOf(time, law)?.idleRateOn({ ...time.days.at(-1)!.plan, date });
  return (byThePiece ?? rateAt(time, date)).daily;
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
      const daily = dailyRateOfLeave(time, earlierOf(end, employment.separatedOn ?? end), law);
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
