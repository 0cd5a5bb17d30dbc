import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { computeDraft, findPeriodId, runPayroll, uploadJpeg } from '@/dev/company/steps';
import { declaredRoutes } from '@/scripts/contract';
import { adjustmentApi } from '@/shared/api/adjustments';
import { chainSetApi } from '@/shared/api/approval-chains';
import { companyApi } from '@/shared/api/company';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { rateApi, separationApi } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { employmentApi } from '@/shared/api/employments';
import { leaveTypeApi } from '@/shared/api/leave';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payslipApi } from '@/shared/api/payslips';
import { privacyApi } from '@/shared/api/privacy';
import { profileApi } from '@/shared/api/profile';
import { reportApi } from '@/shared/api/reports';
import { requestApi } from '@/shared/api/requests';
import { pesos } from '@/shared/money';
import { serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { textOf } from '@/test/support/reports';

const server = serverForTests();
const reads = Object.entries(await declaredRoutes()).filter(
  ([, { scope, method }]) => scope === 'mobile' && method === 'GET',
);

const unpack = async (call) => unzipSync((await call(privacyApi.download, {})).bytes);
const ownDataOf = async (call) => JSON.parse(strFromU8((await unpack(call))['my-data.json']));

/** On 18 June, with one payslip posted and the next cutoff under way. */
async function setUp() {
  const company = await setUpCompany(server);
  const { hr, payGroup } = company;
  await hr(companyApi.update, { name: 'Halimbawa, Inc.' });
  const ana = await company.hire();
  const vacation = await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'monthly', days: 12, convertible: true });
  const sister = await hr(employerApi.create, { name: 'Sister' });
  const sistersGroup = await hr(payGroupApi.create, { ...payGroup, name: 'Executives', employerId: sister.id });
  server.clock.set(manila('2026-06-18 20:00'));
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 17:00 out', '2026-06-17 08:00 in', '2026-06-17 19:00 out');
  const payPeriodId = await runPayroll(hr, payGroup.id, '2026-06-01');
  const draftId = await findPeriodId(hr, payGroup.id, '2026-06-16');
  const [payslip] = (await ana.call(payslipApi.mine, {})).rows;
  const leave = { type: 'leave', leaveTypeId: vacation.id, dateFrom: '2026-06-29', dateTo: '2026-06-30' };
  const inputs = {
    'leaveApi.myLedger': { leaveTypeId: vacation.id },
    'requestPreviewApi.start': { type: 'ot', dateFrom: leave.dateFrom },
  };
  const june = { start: '2026-06-01', end: '2026-06-30' };

  /** The reply to every read that the employee side has. */
  async function allSheSees() {
    const seen = {};
    const refusal = ({ status, message }) => ({ status, message });
    for (const [name, route] of reads.filter(
      ([, route]) => ![privacyApi.download, reportApi.downloadMine].includes(route),
    ))
      seen[name] = await ana
        .call(route, inputs[name] ?? { ...leave, ...june, id: payslip.id, date: leave.dateFrom, after: 0 })
        .catch(refusal);
    const fileOf = (choice) => ana.call(reportApi.downloadMine, choice).then(textOf, refusal);
    seen.files = [
      await fileOf({ report: 'payslips', payPeriodId }),
      await fileOf({ report: 'payslips', payPeriodId: draftId }),
      await fileOf({ report: 'time_records', ...june }),
    ];
    seen.ownData = await ownDataOf(ana.call);
    return JSON.parse(JSON.stringify(seen, (field, value) => (field === 'serverTime' ? undefined : value)));
  }
  return { ...company, ana, draftId, sistersGroup, leave, allSheSees };
}

test('nothing that an employee can read changes with what HR has only planned, until it has happened', async () => {
  const { hr, ana, payGroup, draftId, sistersGroup, leave, allSheSees } = await setUp();
  const { id } = ana;
  const item = { employeeId: id, startDate: '2026-06-22', amount: pesos(700) };
  const before = await allSheSees();
  expect(before['requestPreviewApi.preview'].pay).toBeGreaterThan(0);
  expect(before['payslipApi.soFar']).toHaveLength(1);
  expect(before.files).toMatchObject([
    expect.stringContaining(ana.lastName),
    { status: expect.any(Number) },
    expect.any(String),
  ]);

  const transfer = await hr(employmentApi.transfer, { id, hiredOn: '2026-06-24', payGroupId: sistersGroup.id });
  expect(await allSheSees()).toEqual(before);
  await hr(employmentApi.takeBack, { id, employmentId: transfer.id });

  await hr(earningApi.create, { ...item, name: 'Surprise', kind: 'bonus', recurring: false, startDate: '2026-06-16' });
  await hr(earningApi.create, { ...item, name: 'Rice', kind: 'other_comp', recurring: true });
  await hr(adjustmentApi.create, { ...item, part: 'taxable', reason: 'Goodwill' });
  await hr(deductionApi.create, { ...item, name: 'Dues', kind: 'standing', monthlyAmount: pesos(100) });
  await hr(rateApi.set, { id, from: '2026-06-22', kind: 'daily', amount: pesos(950) });
  await ana.change({ department: 'Closing down', effectiveFrom: '2026-06-22' });
  await hr(separationApi.set, { id, separatedOn: '2026-06-23', leavingCause: 'redundancy', exGratia: pesos(5000) });
  await computeDraft(hr, draftId);
  expect(await allSheSees()).toEqual(before);
  const filed = await ana.call(requestApi.file, { ...leave, reason: 'Rest' });
  await ana.call(requestApi.decide, { id: filed.id, action: 'cancel' });

  server.clock.set(manila('2026-06-24 09:00'));
  expect(await ana.call(profileApi.get, {})).toMatchObject({ separatedOn: '2026-06-23' });
  expect(await ownDataOf(ana.call)).toMatchObject({
    employments: [{ leavingCause: 'redundancy', exGratia: null }],
    rates: [{ amount: pesos(800) }, { amount: pesos(950) }],
    earnings: [{ name: 'Rice' }],
    deductions: [{ name: 'Dues' }],
    adjustments: [],
  });

  await hr(employmentApi.takeBackSeparation, { id });
  server.clock.set(manila('2026-07-01 09:00'));
  await runPayroll(hr, payGroup.id, '2026-06-16');
  const { earnings, adjustments } = await ownDataOf(ana.call);
  expect(earnings.map(({ name }) => name).sort()).toEqual(['Rice', 'Surprise']);
  expect(adjustments).toMatchObject([{ reason: 'Goodwill' }]);
});

test('someone who resigned sees their last day', async () => {
  const ana = await (await setUpCompany(server)).hire({ separatedOn: '2026-06-30', leavingReason: 'resigned' });
  expect(await ana.call(profileApi.get, {})).toMatchObject({ separatedOn: '2026-06-30' });
});

test('the data of an approver with a role holds nothing of their colleagues', async () => {
  const { hr, hire, appoint, payGroup } = await setUpCompany(server);
  const approver = await appoint({ role: 'hr_officer' }, { isApprover: true });
  const ben = await hire({ firstName: 'Benigno' });
  await hr(payGroupApi.create, { ...payGroup, name: 'Executives' });
  await hr(chainSetApi.set, { employeeId: ben.id, tier1ApproverId: approver.id });
  await ben.call(requestApi.file, { type: 'ob', dateFrom: '2026-06-02', reason: 'Client visit' });
  await uploadJpeg(approver.asStaff, await faces.colleague.reference(), 'reference');

  expect(Object.keys(await unpack(approver.call))).toEqual(['my-data.json']);
  const data = await ownDataOf(approver.call);
  expect(JSON.stringify(data)).not.toMatch(/Benigno|Executives/);
  expect(Object.values(data.namesById).sort()).toEqual(['Day shift', 'Makati', 'Staff']);
});
