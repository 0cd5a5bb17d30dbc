import { expect, test } from 'vitest';
import { earningApi } from '@/shared/api/earnings';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { leaveTypeApi } from '@/shared/api/leave';
import { leavingApi } from '@/shared/api/leaving';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payChangeApi } from '@/shared/api/pay-changes';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import { maternityApi, sssBenefitApi } from '@/shared/api/sss-benefits';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { setUpEmployments } from '@/test/support/employments';
import { SALARIED } from '@/test/support/payroll';

const server = serverForTests();

/** Ana works for Foods, and each employer has its own payroll officer. */
async function setUp() {
  const company = await setUpEmployments(server, {}, '2026-07-05 09:00');
  const logistics = await company.addSister('2026-06-16');
  async function officerOf({ employerId }) {
    const grant = { role: 'payroll_officer', reach: 'employers', within: [employerId] };
    return (await company.appoint(grant, { payGroupId: null, rate: null, employerId })).asStaff;
  }
  return {
    ...company,
    logistics,
    ana: await company.hire(SALARIED),
    atFoods: await officerOf(company.payGroup),
    atLogistics: await officerOf(logistics),
  };
}

test('after a transfer, each employer’s officer finishes their own part, and sees nothing of the other’s', async () => {
  const { run, payGroup: foods, logistics, ana, atFoods, atLogistics } = await setUp();
  await ana.transfer('2026-06-16', logistics.id);
  const [final] = await run('2026-06-01');
  const [first] = await run('2026-06-16', logistics.id);

  const payslip = await atLogistics(payslipApi.get, { id: first.id });
  expect(payslip.yearToDate.gross).toBe(first.gross);
  expect(payslip.lines.find(({ code }) => code === 'tax').steps).toMatchObject([{ key: 'rests_on_hidden_pay' }]);
  const statement = { report: 'final_pay', employeeId: ana.id, employmentId: final.employmentId };
  expect(await atLogistics(reportApi.preview, statement)).toMatchObject({ people: 0, totals: [{ amount: 0 }] });
  expect(await atFoods(reportApi.preview, statement)).toMatchObject({ totals: [{ amount: final.net }] });

  const file = (call, report, { employerId }) =>
    call(reportApi.preview, { report, employerId, year: 2026, month: '2026-06' });
  expect((await file(atFoods, 'alphalist', foods)).people).toBe(1);
  expect((await file(atLogistics, 'sss', logistics)).people).toBe(1);
  expect((await refusalOf(file(atLogistics, 'sss', foods))).status).toBe(403);
  // The new employer's forms state what the previous one paid.
  expect((await refusalOf(file(atLogistics, 'alphalist', logistics))).message).toContain('pay from Staff');
  expect((await refusalOf(atLogistics(fileSettingsApi.get, {}))).status).toBe(403);
  await atLogistics(fileSettingsApi.update, { employerId: logistics.employerId, signatoryName: 'Lita Uy' });

  await atFoods(payrollApi.post, await atFoods(leavingApi.deduct, { id: final.id, name: 'Laptop', amount: 500_00 }));
  await atFoods(payslipApi.hold, { id: final.id, held: false });
  expect(await atFoods(payslipApi.get, { id: final.id })).toMatchObject({ held: false, setOff: 500_00 });
});

test('opening balances with a sister company are that company’s pay', async () => {
  const { run, logistics, ana, atLogistics } = await setUp();
  await ana.add(openingBalanceApi.set, { year: 2026, periods: 10, items: { taxableBasic: 900_000_00 } });
  await ana.transfer('2026-06-16', logistics.id);
  const [{ id }] = await run('2026-06-16', logistics.id);
  expect(await atLogistics(openingBalanceApi.list, { employeeId: ana.id })).toEqual([]);
  expect(JSON.stringify(await atLogistics(payslipApi.get, { id }))).not.toContain('900,000');
  const forms = { report: 'bir_2316', year: 2026, employerId: logistics.employerId };
  expect((await refusalOf(atLogistics(reportApi.preview, forms))).status).toBe(403);
});

test('a benefit that was advanced, and what SSS owes for it, stay with the employer that paid it', async () => {
  const { hr, run, logistics, ana, atFoods, atLogistics } = await setUp();
  const { id: leaveTypeId } = await hr(leaveTypeApi.create, { name: 'Maternity', kind: 'maternity' });
  const leave = await ana.approve({ type: 'leave', leaveTypeId, dateFrom: '2026-06-01', dateTo: '2026-06-10' });
  const requestId = leave.id;
  await atFoods(maternityApi.setBenefit, { requestId, days: 10, sssBenefit: 6000_00 });
  await run('2026-06-01');
  const repayment = await atFoods(sssBenefitApi.repay, { requestId, amount: 1000_00, date: '2026-07-01' });
  await ana.transfer('2026-07-01', logistics.id);

  expect(await atFoods(sssBenefitApi.balances, {})).toMatchObject([{ owed: 5000_00 }]);
  expect(await atLogistics(sssBenefitApi.balances, {})).toEqual([]);
  expect((await atLogistics(sssBenefitApi.list, {})).total).toBe(0);
  expect(await atLogistics(maternityApi.list, { employeeId: ana.id })).toMatchObject([{ claim: null }]);
  expect((await refusalOf(atLogistics(sssBenefitApi.removeRepayment, repayment))).status).toBe(404);
});

test('a run’s list of changes leaves out those from someone’s time with another pay group', async () => {
  const { hr, run, draft, logistics, ana, atLogistics } = await setUp();
  const bonus = { kind: 'bonus', name: 'Bonus', amount: 9000_00, recurring: false };
  await ana.add(earningApi.create, { ...bonus, startDate: '2026-06-20' });
  server.clock.set(manila('2026-06-10 09:00'));
  await ana.add(earningApi.create, { ...bonus, startDate: '2026-06-10' });
  server.clock.set(manila('2026-07-05 09:00'));
  await ana.transfer('2026-06-16', logistics.id);
  await run('2026-06-01');
  const changes = { id: await draft('2026-06-16', logistics.id), kind: 'earning' };
  expect((await hr(payChangeApi.list, changes)).total).toBe(2);
  expect((await atLogistics(payChangeApi.list, changes)).total).toBe(1);
});
