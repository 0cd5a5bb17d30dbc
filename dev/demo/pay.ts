import { runPayroll } from '@/dev/company/steps';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { addDays } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';
import { pesos } from '@/shared/money';
import { periodsTouching } from '@/shared/pay-calendar';
import type { Demo } from './organisation';

export async function addPayItems({ hr, people, firstDay }: Demo) {
  for (const [index, { id: employeeId }] of people.entries()) {
    if (index % 2 === 0)
      await hr(earningApi.create, {
        employeeId,
        kind: 'allowance_nontaxable',
        name: 'Rice allowance',
        amount: pesos(1000),
        recurring: true,
        startDate: firstDay,
      });
    if (index % 6 === 2)
      await hr(deductionApi.create, {
        employeeId,
        name: 'Salary loan',
        principal: pesos(6000),
        startDate: firstDay,
        endDate: addDays(firstDay, 175),
      });
  }
}

/** Posts each period two days after its cutoff, as HR would have. */
export async function postPastPeriods({ server, hr, payGroup, firstDay, today }: Demo) {
  for (const { end } of periodsTouching(payGroup, { start: firstDay, end: today })) {
    const postedOn = addDays(end, 2);
    if (postedOn >= today) break;
    server.clock.set(instantAt(postedOn, '15:00'));
    await runPayroll(hr, payGroup.id, end);
  }
}
