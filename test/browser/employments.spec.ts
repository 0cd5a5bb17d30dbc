import { expect } from '@playwright/test';
import { deductionApi } from '@/shared/api/deductions';
import { setUpEmployments } from '@/test/support/employments';
import { LOAN, SALARIED } from '@/test/support/payroll';
import { choose, DESKTOP, fill, fillAll, press, pressBack, see, signIn, test } from './fixtures';

async function goOn(page, step) {
  await press(page, 'Continue');
  await see(page, new RegExp(`^Step \\d of \\d: ${step}`));
}

/** Saving before its effect on pay has shown would bring a question. */
async function finishWith(page, button) {
  await see(page, 'Effect on pay');
  await expect(page.getByText('Loading…').filter({ visible: true })).toHaveCount(0);
  await press(page, button);
}

test('HR separates someone, deducts at clearance and rehires them', async ({ server, openDevice }) => {
  const { admin, hire, run, draft, stored } = await setUpEmployments(server, {}, '2026-06-16 09:00');
  const ana = await hire({ ...SALARIED, hiredOn: '2023-12-16' });
  await ana.add(deductionApi.create, LOAN);
  const hr = await openDevice({ viewport: DESKTOP });
  await hr.goto(`/hr/employee/${ana.id}`);
  await signIn(hr, server, admin.email);

  await test.step('the cause decides the pay, and what is open can be visited on the way', async () => {
    await see(hr, '₱30,000.00 a month');
    await press(hr, 'Separate');
    await fill(hr, 'Last day', '2026-06-15');
    await choose(hr, 'Cause', 'Redundancy');
    await goOn(hr, 'Leaving pay');
    await see(hr, '₱30,000.00 × 1 × 3 = ₱90,000.00');
    await fill(hr, 'Ex gratia', '5,000');
    await goOn(hr, 'Still open');
    await press(hr, /Loan: ₱3,000.00 owed/);
    await pressBack(hr);
    await goOn(hr, 'Review');
    await finishWith(hr, 'Record separation');
    await see(hr, 'Reason for leaving');
  });

  await test.step('a laptop comes off the held pay, and she sees why', async () => {
    const [final] = await run('2026-06-01');
    expect(final.gross).toBe(111_250_00);
    await hr.goto(`/hr/payslips/${final.id}`);
    await press(hr, 'Deduct');
    await fillAll(hr, { 'What for': 'Laptop', Amount: '200,000' });
    await press(hr, 'Review');
    await see(hr, /of their held pay is left/);
    await fill(hr, 'Amount', '20,000');
    await press(hr, 'Review');
    await see(hr, /^Off-cycle/);
    await press(hr, /^Post/);
    await press(hr.getByRole('dialog'), 'Post');
    await see(hr, 'Payroll posted');

    const phone = await openDevice();
    await phone.goto(`/me/payslips/${final.id}`);
    await signIn(phone, server, ana.email);
    await see(phone, '−₱20,000.00');
    await see(phone, 'Separation pay');
  });

  await test.step('a later hire date points to Rehire, which starts the new rate', async () => {
    await hr.goto(`/hr/employees/edit/${ana.id}`);
    await fill(hr, 'Hire date', '2026-06-08');
    await see(hr, 'This takes back the pay that was posted for 1–7 Jun 2026.');
    await press(hr, 'Rehire');
    await fill(hr, 'New hire date', '2026-06-10');
    await goOn(hr, 'Terms');
    await fill(hr, 'Rate', '36,000');
    await press(hr, 'Continue');
    await see(hr, 'Their last day is 15 Jun 2026. Choose a later day.');
    await fill(hr, 'New hire date', '2026-06-16');
    await goOn(hr, 'Terms');
    await goOn(hr, 'Review');
    await finishWith(hr, 'Rehire');
    await see(hr, 'Take back rehire');
    expect(await stored(await draft('2026-06-16'))).toMatchObject([{ kind: 'regular', gross: 18_000_00 }]);
  });
});

test('HR transfers someone from a phone, takes it back, and dates an exemption', async ({ server, openDevice }) => {
  const { admin, hire, addSister, draft, stored } = await setUpEmployments(server, {}, '2026-06-16 09:00');
  const sister = await addSister('2026-06-16');
  const ana = await hire(SALARIED);
  const hr = await openDevice();
  await hr.goto(`/hr/employee/${ana.id}/transfer`);
  await signIn(hr, server, admin.email);

  await choose(hr, 'New pay group', sister.name);
  await fill(hr, 'First day there', '2026-06-16');
  await hr.getByRole('checkbox', { name: /Years of service/ }).click();
  await goOn(hr, 'Terms');
  await hr.getByRole('button', { name: 'Continue' }).dblclick();
  await see(hr, 'Step 3 of 3: Review');
  await finishWith(hr, 'Transfer');
  await see(hr, 'Service counts from');
  expect(await stored(await draft('2026-06-16', sister.id))).toMatchObject([{ gross: 15_000_00 }]);
  await press(hr, 'Take back transfer');
  await press(hr, 'Take back');
  await see(hr, 'Taken back');
  expect((await ana.timeline()).employments).toMatchObject([{ separatedOn: null }]);

  await press(hr, 'Other change');
  await press(hr, 'Minimum-wage status');
  await hr.getByRole('radio', { name: /^Exempt as/ }).click();
  await fillAll(hr, { From: '2026-07-01', Reason: 'Ruling of the wage board' });
  await press(hr, 'Save');
  await see(hr, 'Minimum-wage status · Ruling of the wage board');
  await press(hr, 'Correct the minimum-wage status from 1 Jul 2026');
  await press(hr, 'Remove');
  await see(hr, 'Remove this from their timeline?');
  await press(hr, 'Remove');
  await see(hr, 'Removed');
  expect(await ana.events('minimumWage')).toEqual([]);
});
