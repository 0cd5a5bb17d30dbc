import { Exact } from '@/server/rules/exact';
import { monthlySharesOn } from '@/server/rules/pay/contributions';
import { bracketFor, taxIn } from '@/server/rules/statutory/amounts';
import { LAW } from '@/server/rules/statutory/tables';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { inForceOn, yearOf } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import type { Demo } from './organisation';

/** The year's earlier months, as if another system had paid them in full, so that year end looks as it would. */
export async function addOpeningBalances({ hr, people, firstDay }: Demo) {
  const months = Number(firstDay.slice(5, 7)) - 1;
  for (const { id: employeeId, rate, rateKind } of months ? people : []) {
    const monthly = Exact.of((rate ?? 0) * (rateKind === 'daily' ? 26 : 1));
    const contributions = sumOf(
      Object.values(monthlySharesOn(monthly, monthly, LAW, firstDay)),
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
