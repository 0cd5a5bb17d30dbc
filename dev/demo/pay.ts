import { computeDraft, findPeriodId, runPayroll } from '@/dev/company/steps';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { termApi } from '@/shared/api/employments';
import { payoutApi } from '@/shared/api/payouts';
import { reportApi } from '@/shared/api/reports';
import { serviceChargeApi } from '@/shared/api/service-charges';
import { addDays, dayOfMonth } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';
import { pesos } from '@/shared/money';
import { periodsTouching } from '@/shared/pay-calendar';
import { addOpeningBalances } from './opening-balances';
import type { Demo } from './organisation';
import { addCompanyItems } from './pay-items';

export async function addPayItems(demo: Demo) {
  const { hr, people, firstDay: startDate, today } = demo;
  await addOpeningBalances(demo);
  await addCompanyItems(demo);
  for (const [index, { id: employeeId }] of people.entries()) {
    const theirs = { employeeId, startDate };
    if (index % 4 === 2)
      await hr(earningApi.create, {
        ...theirs,
        kind: 'allowance_nontaxable',
        deMinimis: 'laundry',
        name: 'Laundry allowance',
        amount: pesos(150),
        recurring: true,
      });
    if (index % 12 === 6)
      await hr(earningApi.create, {
        employeeId,
        startDate: today,
        kind: 'other_comp',
        name: 'Referral fee',
        amount: pesos(7500),
        recurring: false,
      });
    if (index % 6 === 2)
      await hr(deductionApi.create, {
        ...theirs,
        name: 'Salary loan',
        principal: pesos(6000),
        endDate: addDays(startDate, 175),
      });
    if (index % 10 === 3)
      await hr(deductionApi.create, {
        ...theirs,
        kind: 'sss_loan',
        name: 'SSS salary loan',
        principal: pesos(22_152),
        monthlyAmount: pesos(923),
        takenOn: 'last',
      });
    if (index % 10 === 5)
      await hr(deductionApi.create, { ...theirs, kind: 'union_dues', name: 'Union dues', monthlyAmount: pesos(150) });
    if (index === 4)
      await hr(termApi.set, {
        id: employeeId,
        term: 'mp2Savings',
        from: startDate,
        value: pesos(1000),
        mp2Account: '500001112223',
      });
    if (index % 10 === 1)
      await hr(deductionApi.create, {
        ...theirs,
        kind: 'standing',
        name: 'HMO for a dependant',
        monthlyAmount: pesos(850),
      });
  }
}

/** Posts each period two days after its cutoff, as HR would have, and leaves the next as a draft. */
export async function postPastPeriods({ server, hr, payGroup, people, firstDay, today }: Demo) {
  for (const { start, end } of periodsTouching(payGroup, { start: firstDay, end: today })) {
    const postedOn = addDays(end, 2);
    if (postedOn < today) {
      server.clock.set(instantAt(postedOn, '15:00'));
      const amount = pesos(9000 + 135 * dayOfMonth(end));
      await hr(serviceChargeApi.create, { officeId: people[3]!.office.id, start, end, amount });
      const id = await runPayroll(hr, payGroup.id, end);
      // The latest run's files are left to be made.
      if (addDays(postedOn, 16) < today)
        for (const { payMethod } of await hr(reportApi.payouts, { id }))
          await hr(payoutApi.makeBatch, { id, payMethod });
      continue;
    }
    server.clock.set(instantAt(today));
    await hr(adjustmentApi.create, {
      employeeId: people[4]!.id,
      part: 'exempt',
      amount: pesos(640),
      reason: 'Fares for the stock count, left off the last payslip',
    });
    await computeDraft(hr, await findPeriodId(hr, payGroup.id, end));
    return;
  }
}
