import { Exact } from '@/server/rules/exact';
import { monthlySharesOn } from '@/server/rules/pay/contributions';
import { bracketFor, taxIn } from '@/server/rules/statutory/amounts';
import { LAW } from '@/server/rules/statutory/tables';
import type { RateKind } from '@/shared/api/employees';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { inForceOn, yearOf } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import type { Demo } from './organisation';

const RATES_IN_A_MONTH: Record<RateKind, number> = { hourly: 26 * 8, daily: 26, monthly: 1 };

/** The year's earlier months, as if another system had paid them in full, so that year end looks as it would. */
export async function addOpeningBalances({ hr, people, firstDay }: Demo) {
  const months = Number(firstDay.slice(5, 7)) - 1;
  for (const { id: employeeId, rate, rateKind } of months ? people : []) {
    const monthly = Exact.of((rate ?? 0) * RATES_IN_A_MONTH[rateKind!]);
    const contributions = sumOf(
      Object.values(monthlySharesOn(monthly, monthly, LAW, firstDay, {})),
      ({ employee }) => employee,
    );
    const taxable = monthly.round() - contributions;
    const bracket = bracketFor(inForceOn(LAW.tax, firstDay)!.brackets.monthly, taxable);
    await hr(openingBalanceApi.set, {
      employeeId,
      year: yearOf(firstDay),
      periods: months * 2,
      basic: monthly.round() * months,
      items: { taxableBasic: taxable * months, contributions: contributions * months },
      tax: bracket ? taxIn(bracket, taxable) * months : 0,
    });
  }
}
