import { termOn } from '@/server/rules/employee-terms';
import { employmentBefore } from '@/server/rules/employment';
import type { PayslipLine } from '@/shared/api/payslips';
import { monthOf } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { type Centavos, totalOf } from '@/shared/money';
import { periodHolding } from '@/shared/pay-calendar';
import { decidingDayOf, monthProgressOf } from './contributions';
import type { Cutoff, MonthSoFar, PayFacts } from './types';
import { RunningTotal } from './workings';

const TERM_OF = { pagibig_extra: 'extraSavings', mp2: 'mp2Savings' } as const;

interface Saver extends Pick<PayFacts, 'employment' | 'employments'> {
  final: boolean;
  payLeft: Centavos;
}

/** A sister company's final pay takes all of its month's savings. */
function leftSisterThisMonth({ employment, employments }: Saver, { group, month }: Cutoff) {
  const earlier = employmentBefore(employments, employment);
  if (!earlier || earlier.employerId === employment.employerId) return false;
  return monthOf(periodHolding(group, earlier.separatedOn!).end) === month;
}

/** Voluntary savings fall due as contributions do, but come last. What a month's pay can't cover is not saved. */
export function takeSavings(saver: Saver, month: MonthSoFar, cutoff: Cutoff) {
  const { employment, final, payLeft } = saver;
  const lines: PayslipLine[] = [];
  let { savings } = month;
  const progress = monthProgressOf(final, cutoff);
  if (!progress || leftSisterThisMonth(saver, cutoff)) return { lines, savings };

  for (const code of codesOf(TERM_OF)) {
    const monthly = termOn(employment.terms, TERM_OF[code], decidingDayOf(employment, cutoff)) ?? 0;
    const taken = savings?.[code] ?? 0;
    if (progress.dueOf(monthly) === taken || (month.pay <= 0 && !taken)) continue;
    const due = new RunningTotal(progress.dueOf(monthly), [['month_savings', monthly], ...progress.stepsTo(monthly)]);
    due.less('taken_earlier', taken);
    due.less('not_covered', Math.max(0, due.amount - Math.max(0, payLeft - totalOf(lines))));
    lines.push({ code, ...due.result });
    savings = { ...savings, [code]: taken + due.amount };
  }
  return { lines, savings };
}
