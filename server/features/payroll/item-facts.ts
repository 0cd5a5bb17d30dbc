import type { Db } from '@/server/db/connection';
import { loadCatalogue, loadHeldItems } from '@/server/features/pay-catalogue/held-items';
import { daysGiven, type HeldItem } from '@/server/rules/pay/items/given';
import { monthsClosedBy } from '@/server/rules/pay/items/portions';
import { AVERAGED_WITHIN_DAYS } from '@/server/rules/pay/piece-rates';
import type { PayrollEmployment, TimeSpan } from '@/server/rules/pay/types';
import { addDays, type CalendarDate, earlierOf, rangeHolding, startOfMonth } from '@/shared/calendar';

export interface WantedSpan {
  employment: PayrollEmployment;
  /** All of the person's, where they have others. */
  employments?: PayrollEmployment[];
  /** The first day that Tapat pays them for, if no payslip has settled that. */
  owedFrom?: CalendarDate;
  span: TimeSpan;
}

const judgesWholeMonth = ({ terms }: HeldItem) =>
  terms.some(({ basis, prorated, conditions }) => basis === 'month_end' && (prorated || conditions.length));

/** Gives a look-up of the pay items that bear on each span. A company that has none pays one small query. */
export async function loadItemFacts(db: Db, ids: string[], wanted: WantedSpan[]) {
  const items = wanted.length ? await loadCatalogue(db) : [];
  if (!items.length) return () => undefined;
  const { start, end } = rangeHolding(wanted.flatMap(({ span: { period } }) => [period.start, period.end]));
  const hasPieceRates = items.some(({ terms }) => terms[0]!.basis === 'piece');
  const entered = { start: hasPieceRates ? addDays(start, -AVERAGED_WITHIN_DAYS) : start, end };
  const heldBy = await loadHeldItems(db, items, ids, entered);

  return ({ employment, employments = [employment], owedFrom, span }: WantedSpan) => {
    const { employeeId, separatedOn } = employment;
    const { period } = span;
    const person = { id: employeeId, employments, terms: employments.at(-1)!.terms };
    // Separation pay reads the last day's items, even from a later period.
    const reach = { start: startOfMonth(earlierOf(period.start, separatedOn ?? period.start)), end: period.end };
    const held = heldBy(employeeId).filter((item) => item.entries.length || daysGiven(item, person, reach).length);
    if (!held.length) return undefined;
    const month = held.some(judgesWholeMonth) ? monthsClosedBy(span, separatedOn)[0] : undefined;
    owedFrom ??= employment.position?.owedFrom ?? span.firstPeriodStart;
    return { person, held, owedFrom, firstDayNeeded: month?.start };
  };
}
