import { expect } from '@playwright/test';
import { rateApi } from '@/shared/api/employees';
import { SALARIED, setUpPayroll } from '@/test/support/payroll';
import { DESKTOP, fill, press, see, signIn, test } from './fixtures';

test('a raise is undone from its notice for those untouched since, and for the rest from the audit log', async ({
  server,
  openDevice,
}) => {
  const { hr, admin, hire, draft, stored } = await setUpPayroll(server, {}, '2026-06-01 09:00');
  const ana = await hire({ ...SALARIED, department: 'Sales' });
  await hire({ ...SALARIED, department: 'Sales' });
  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, admin.email);
  await expect(desk.getByRole('navigation')).toBeVisible();
  await desk.goto('/hr/employees?department=Sales');
  await press(desk, 'Select all');
  await press(desk, 'Change');
  await fill(desk, 'Or a raise in percent', '5');
  await press(desk, 'Apply changes');
  await see(desk, '2 employees changed');
  const later = { id: ana.id, from: '2026-09-01' };
  await hr(rateApi.set, { ...later, kind: 'monthly', amount: 35_000_00 });

  await press(desk, 'Undo');
  await see(desk, 'Their rates have been changed since.');
  await expect(desk.getByRole('group', { name: 'Ana Cruz 2' })).toContainText('−₱750.00');
  await press(desk, 'Undo for 1 person');
  await see(desk, 'Undone for 1 person');

  await hr(rateApi.remove, later);
  await desk.goto('/hr/audit-log');
  await desk.getByText('Change employees in bulk').click();
  await press(desk, 'Undo this change');
  await press(desk, 'Undo it');
  await see(desk, 'Undone for 1 person');
  await desk.reload();
  await see(desk, 'Already undone');
  expect(await stored(await draft('2026-06-01'))).toMatchObject([{ gross: 15_000_00 }, { gross: 15_000_00 }]);
});
