import { expect } from '@playwright/test';
import { setUpPayroll } from '@/test/support/payroll';
import { DESKTOP, fill, press, see, signIn, test } from './fixtures';

test('HR types and pastes a timesheet, enters another person’s totals, and both reach the payslips', async ({
  server,
  openDevice,
}) => {
  const company = await setUpPayroll(server, {}, '2026-06-16 09:00');
  await company.hire({ lastName: 'Abad' });
  await (await company.hire({ lastName: 'Bautista' })).enter('2026-06-04 08:30 in', '2026-06-04 17:00 out');
  await company.hire({ lastName: 'Castro' });
  const hr = await openDevice({ viewport: DESKTOP, permissions: ['clipboard-read', 'clipboard-write'] });
  await hr.goto('/hr/timesheet');
  await signIn(hr, server, company.admin.email);
  const cell = (name) => hr.getByRole('textbox', { name, exact: true });
  const { keyboard } = hr;

  await cell('Ana Abad, Mon, 1 Jun').click();
  for (const key of ['Shift+ArrowDown', 'Control+Shift+ArrowRight', 'p']) await keyboard.press(key);
  await expect(cell('Ana Bautista, Thu, 4 Jun')).toHaveValue('8:30-5');
  for (const text of ['8:15-12 1-5', 'a', '8-7 ot', '8o-5']) {
    await keyboard.type(text);
    await keyboard.press('Tab');
  }
  await keyboard.type('9-3');
  await keyboard.press('Control+z');
  await expect(cell('Ana Abad, Fri, 5 Jun')).toHaveValue('8-5');
  await see(hr, 'Late 15m');

  await cell('Ana Abad, Mon, 8 Jun').click();
  await hr.evaluate(() => navigator.clipboard.writeText('BAUTISTA, ANA\t8:00 AM\t12:00 PM\t9:00 AM\t5:00 PM\r\n'));
  await keyboard.press('Control+v');
  await see(hr, 'Only 4h');
  await press(hr, 'Save');
  await see(hr, 'Saved 20 days. 1 still to correct');
  await press(hr, '1 to correct');
  await keyboard.type('8-5');
  await press(hr, 'Save');
  await see(hr, 'Nothing to save');

  await press(hr, 'Totals only');
  await expect(cell('Ana Abad, Days worked')).not.toBeEditable();
  await fill(hr, 'Source, for the payslip', 'Bundy cards');
  await cell('Ana Castro, Days worked').fill('12');
  await see(hr, /Their schedule has 11 workdays/);
  await cell('Ana Castro, Days worked').fill('10');
  await cell('Ana Castro, Overtime hours').fill('2:30');
  await press(hr, 'Save');
  await see(hr, 'Saved 2 figures');

  const payslips = await company.run('2026-06-01');
  expect(payslips.map(({ gross }) => gross)).toEqual([8000_00 - 25_00 + 250_00, 8800_00 - 550_00, 8000_00 + 312_50]);
  await hr.goto(`/hr/payslips/${payslips[2].id}`);
  await see(hr, /comes from totals that HR entered \(Bundy cards\)/);
});
