import { expect } from '@playwright/test';
import { itemsOn, linesOn, setUpItems, SHIRTS } from '@/test/support/pay-items';
import { DESKTOP, fillAll, openTab, press, see, signIn, test } from './fixtures';

test('HR gives everyone rice in one form, and types and pastes pieces into a grid', async ({ server, openDevice }) => {
  const company = await setUpItems(server, {}, '2026-06-17 09:00');
  for (const lastName of ['Abad', 'Bautista'])
    await (await company.hire({ lastName, rate: 695_00 })).work('2026-06-01', '2026-06-02');
  const hr = await openDevice({ viewport: DESKTOP });
  await hr.goto('/hr/allowances');
  await signIn(hr, server, company.admin.email);

  await openTab(hr, 'For groups');
  await press(hr, 'Add pay item');
  await hr.getByRole('radio', { name: 'Rice' }).click();
  await hr.getByRole('radio', { name: 'Everyone' }).click();
  await fillAll(hr, { Amount: '2,000', Starts: '2026-06-01' });
  await press(hr, 'Save');
  await hr.getByText('Ana Bautista').click();
  await fillAll(hr, { Amount: '2,400' });
  await press(hr, 'Save');
  await see(hr, 'Their own ₱2,400.00 from 1 Jun 2026');

  await hr.goto(`/hr/allowances/quantities/${(await company.give(SHIRTS)).id}`);
  const first = hr.getByLabel('Ana Abad, 1 Jun 2026', { exact: true });
  await first.fill('8o');
  await see(hr, /“8o” for Ana Abad is not a number/);
  await first.fill('80');
  await first.evaluate((input) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'E2\tBautista, Ana\t100\t90\r\nE9\tStranger\t1\t1\r\n');
    input.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await see(hr, /1 pasted line/);
  await hr.keyboard.press('ArrowRight');
  await hr.keyboard.type('95');
  await hr.keyboard.press('Enter');
  await expect(hr.getByLabel('Ana Bautista, 2 Jun 2026', { exact: true })).toBeFocused();
  await press(hr, 'Save');
  await see(hr, 'E2 · ₱1,520.00');

  expect(
    (await company.run('2026-06-01')).map((payslip) => ({ ...linesOn(payslip, 'basic'), ...itemsOn(payslip) })),
  ).toEqual([
    { 'Piece work': 1400_00, 'Top-up to the minimum wage': 55_00, 'Rice allowance': 1000_00 },
    { 'Piece work': 1520_00, 'Rice allowance': 1200_00 },
  ]);
});
