import type { Problem } from '@/shared/api/payroll';
import { groupBy } from '@/shared/collections';
import { picksDays } from './items/conditions';
import { daysGiven } from './items/given';
import { ownDaysOf } from './time-pay';
import type { TimePayFacts } from './types';

/** What HR should see before paying days from totals. */
export function* totalsProblems(time: TimePayFacts): Generator<Problem> {
  const { payItems } = time;
  const fromTotals = ownDaysOf(time).filter(({ record }) => record.totals);
  for (const days of groupBy(fromTotals, ({ record }) => record.totals!.start).values()) {
    const { plan, record, unfitFigure } = days[0]!;
    const { start, end } = record.totals!;
    const about = { kind: 'totals', date: plan.date } as const;
    const punched = days.filter((day) => day.record.exceptions.length);
    if (punched[0]) yield { ...about, date: punched[0].plan.date, detail: ['punched_with_totals', punched.length] };
    if (unfitFigure) yield { ...about, detail: ['totals_misfit', unfitFigure, start, end] };
    if (!payItems || !days.some((day) => day.record.paidOtMin || day.record.nightDiffMin)) continue;
    for (const item of payItems.held)
      if (daysGiven(item, payItems.person, { start, end }).some(({ terms }) => picksDays(terms)))
        yield { ...about, detail: ['item_needs_days', item.name] };
  }
}
