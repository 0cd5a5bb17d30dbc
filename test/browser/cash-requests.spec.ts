import { expect } from '@playwright/test';
import { manila } from '@/test/support/company';
import { amountsOf } from '@/test/support/payroll';
import { setUpFiling } from '@/test/support/reports';
import { DESKTOP, fill, press, see, signIn, test } from './fixtures';

test('a worker asks for a vale, and her payslips repay it once it is handed over', async ({ server, openDevice }) => {
  const { admin, hire, run } = await setUpFiling(server, {}, '2026-06-10 09:00');
  const ana = await hire({ lastName: 'Cruz' });
  const desk = await openDevice({ viewport: DESKTOP });
  const phone = await openDevice();

  await test.step('the owner finds advances by their everyday name, and offers them', async () => {
    await signIn(desk, server, admin.email);
    await press(desk, /Find a person or a screen/);
    await expect(desk.getByText('Cash requests')).toHaveCount(0);
    await desk.keyboard.type('vale');
    await desk.getByText('Cash requests').click();
    await press(desk, 'Let them ask');
    await desk.getByRole('checkbox', { name: /^Cash advances/ }).click();
    await press(desk, 'Save');
    await see(desk, 'Saved');
  });

  await test.step('Ana sees her instalments before she files', async () => {
    await phone.goto('/me/requests/new');
    await signIn(phone, server, ana.email);
    await fill(phone, 'Reason', 'Tuition');
    await phone.getByRole('radio', { name: 'Cash advance' }).click();
    await fill(phone, 'Amount', '1,000');
    await phone.getByRole('radio', { name: '3 payslips' }).click();
    await see(phone, 'Payday on Wed, 15 Jul');
    await see(phone, '₱333.34');
    await press(phone, 'Submit request');
    await see(phone, 'Sent to HR');
  });

  await test.step('the owner approves it and hands the cash over', async () => {
    await desk.goto('/hr/requests/queue');
    await press(desk, 'Details');
    await press(desk, 'Approve');
    await press(desk, 'Approve request');
    await press(desk, 'Release it');
    await press(desk, 'Record hand-over');
    await press(desk, 'Yes, record it');
    await see(desk, 'The money was handed over on 10 Jun 2026.');
  });

  server.clock.set(manila('2026-06-15 19:00'));
  expect(amountsOf((await run('2026-06-01'))[0], 'loan')).toEqual([333_33]);
});
