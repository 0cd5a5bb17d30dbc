import { expect } from '@playwright/test';
import { accessFaults } from '@/dev/tour/checks';
import { LAW } from '@/server/rules/statutory/tables';
import { rateApi } from '@/shared/api/employees';
import { addLawTableApi } from '@/shared/api/law';
import { SALARIED, setUpPayroll } from '@/test/support/payroll';
import { DESKTOP, fill, press, see, signIn, test } from './fixtures';

async function openDesk(server, openDevice) {
  const company = await setUpPayroll(server, {}, '2026-06-19 09:00');
  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, company.admin.email);
  await expect(desk.getByRole('navigation')).toBeVisible();
  return { ...company, desk };
}

test('a slip in a bulk change is shown first, and going back leaves the form as typed', async ({
  server,
  openDevice,
}) => {
  const { hr, hire, run, draft, stored, desk } = await openDesk(server, openDevice);
  const ana = await hire({ ...SALARIED, department: 'Sales' });
  await hire({ ...SALARIED, department: 'Sales' });
  await run('2026-06-01');
  await desk.goto('/hr/employees?department=Sales');
  await press(desk, 'Select all');
  await press(desk, 'Change');
  await fill(desk, 'New rate', '45000');
  await press(desk, 'Apply changes');
  await see(desk, /from ₱30,000.00 a month to ₱45,000.00 a day/);
  expect(await accessFaults(desk)).toEqual([]);
  await press(desk, 'Go back');
  await expect(desk.getByLabel('New rate', { exact: true })).toHaveValue(/45,?000/);
  await expect(desk.getByRole('alert')).toHaveCount(0);

  await desk.getByRole('radio', { name: 'Monthly-paid' }).click();
  await fill(desk, 'The changes apply from', '2026-06-01');
  await press(desk, 'Apply changes');
  const totals = desk.getByRole('group', { name: 'In all, for 2 people' });
  await expect(totals).toContainText('For posted periods+₱15,000.00');
  await hr(rateApi.set, { id: ana.id, from: '2026-05-01', kind: 'monthly', amount: 32_000_00 });
  await press(desk, 'Confirm');
  await see(desk, /Something changed while you were looking/);
  await expect(totals).toContainText('For posted periods+₱14,000.00');
  await press(desk, 'Confirm');
  await see(desk, '2 employees changed');
  expect(await stored(await draft('2026-06-16'))).toMatchObject([{ gross: 30_000_00 }, { gross: 30_000_00 }]);
});

test('deleting a premium table says what it takes from a posted period', async ({ server, openDevice }) => {
  const { hr, hire, run, draft, stored, desk } = await openDesk(server, openDevice);
  await hr(addLawTableApi.premiums, { ...LAW.premiums.at(-1), from: '2026-06-01', night: 20 });
  const ana = await hire();
  await ana.work('2026-06-16');
  await ana.enter('2026-06-02 08:00 in', '2026-06-02 23:00 out');
  await ana.approve({ type: 'ot', dateFrom: '2026-06-02', timeFrom: '17:00', timeTo: '23:00' });
  await run('2026-06-01');
  await desk.goto('/hr/rates');
  await press(desk, 'Delete');
  await expect(desk.getByRole('group', { name: 'Ana Cruz 1' })).toContainText('Taken from the next payslip−₱12.50');
  await desk.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await see(desk, 'Deleted');
  expect(await stored(await draft('2026-06-16'))).toMatchObject([{ gross: 787_50 }]);
});
