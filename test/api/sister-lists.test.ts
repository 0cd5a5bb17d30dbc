import { expect, test } from 'vitest';
import { addTemplate, MADE_UP_CODES, sampledFormatsOf } from '@/dev/demo/files';
import { deductionApi } from '@/shared/api/deductions';
import { employerApi } from '@/shared/api/employers';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { leaveTypeApi } from '@/shared/api/leave';
import { payGroupApi } from '@/shared/api/pay-groups';
import { REPORTS } from '@/shared/report-catalogue';
import { serverForTests } from '@/test/support/api';
import { setUpFiling, textOf } from '@/test/support/reports';

const server = serverForTests();

const ACCOUNT_DIGITS = { cash: 0, bdo: 12, metrobank: 10, security_bank: 13, unionbank: 12, other_bank: 10 };
const AGENCY_LOANS = ['sss_loan', 'pagibig_loan'];

test('cash sheets, each bank’s file, agency loan lists and leave balances hold one employer', async () => {
  const { hr, hire, run, file, payGroup } = await setUpFiling(server);
  const { id } = await hr(employerApi.create, {
    name: 'Luzon Foods',
    address: 'Clark',
    sss: '0398765432',
    hdmf: '209876543210',
  });
  await hr(fileSettingsApi.update, { employerId: id, ...MADE_UP_CODES });
  await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 5, effectiveFrom: '2026-01-01' });
  const kitchen = await hr(payGroupApi.create, { ...payGroup, name: 'Kitchen', employerId: id });
  const sides = [
    { group: payGroup, lastName: 'Abad', account: '7171717' },
    { group: kitchen, lastName: 'Bello', account: '8282828' },
  ];
  for (const { group, lastName, account } of sides)
    for (const [payMethod, digits] of Object.entries(ACCOUNT_DIGITS)) {
      const bankAccount = digits ? account.padStart(digits, '3') : null;
      const person = await hire({ lastName, payGroupId: group.id, payMethod, bankAccount });
      const loan = { name: 'Loan', principal: 6000_00, monthlyAmount: 500_00, startDate: '2026-06-01' };
      if (!digits) for (const kind of AGENCY_LOANS) await person.add(deductionApi.create, { kind, ...loan });
    }

  for (const side of sides) {
    const [{ payPeriodId, employerId }] = await run('2026-06-01', side.group.id);
    await addTemplate(hr, { payMethod: 'other_bank', employerId });
    const choices = { run: { payPeriodId }, month: { month: '2026-06' }, day: { date: '2026-06-15' } };
    for (const report of [...Object.keys(ACCOUNT_DIGITS), ...AGENCY_LOANS, 'leave_balances'])
      for (const format of sampledFormatsOf(report)) {
        const text = await textOf(await file(report, { employerId, format, ...choices[REPORTS[report].covers] }));
        const named = sides.filter(({ lastName, account }) => new RegExp(`${lastName}|${account}`, 'i').test(text));
        expect(named, `${report} as ${format}`).toEqual([side]);
      }
  }
});
