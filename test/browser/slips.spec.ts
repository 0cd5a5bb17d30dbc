import { expect } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { punches } from '@/server/db/schema/punches';
import { adjustmentApi } from '@/shared/api/adjustments';
import { announcementApi } from '@/shared/api/announcements';
import { companyApi } from '@/shared/api/company';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { employeeApi } from '@/shared/api/employees';
import { punchReviewApi } from '@/shared/api/punch-review';
import { requestApi } from '@/shared/api/requests';
import { manila, setUpCompany } from '@/test/support/company';
import { LOAN } from '@/test/support/payroll';
import { decide, OVERTIME, setUpApprovers } from '@/test/support/requests';
import { choose, DESKTOP, fill, fillAll, press, see, signIn, test } from './fixtures';

async function openDesk(server, openDevice) {
  const company = await setUpCompany(server);
  const desk = await openDevice({ viewport: DESKTOP, serviceWorkers: 'block' });
  await signIn(desk, server, company.admin.email);
  await expect(desk.getByRole('navigation')).toBeVisible();
  return { ...company, desk, ana: await company.hire() };
}

const pick = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** As when someone returns to the tab, once what it shows is old enough to be read again. */
const refreshUntil = (page, text) =>
  expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
    await expect(page.getByText(text)).toBeVisible({ timeout: 500 });
  }).toPass();

async function saveLosingTheFirstReply(page, button = 'Save') {
  await page.route('**/admin/**', async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    expect((await route.fetch()).status()).toBe(200);
    await route.abort();
  });
  await press(page, button);
  await see(page, /Can’t reach the server/);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

test('saving again after a lost reply saves once, and saving again after a success saves anew', async ({
  server,
  openDevice,
}) => {
  server.clock.set(manila('2026-06-03 09:00'));
  const { hr, desk, ana } = await openDesk(server, openDevice);
  const count = async (route) => (await hr(route, {})).total;
  async function typeBonus() {
    await desk.goto(`/hr/allowances/edit?employeeId=${ana.id}`);
    await pick(desk, 'Bonus');
    await pick(desk, 'Once');
    await fillAll(desk, { Name: 'Midyear', Amount: 5000, Date: '2026-06-10' });
  }
  async function save() {
    await press(desk, 'Save');
    await see(desk, 'Saved');
  }
  await typeBonus();
  await saveLosingTheFirstReply(desk);
  for (const bonuses of [1, 2]) {
    await typeBonus();
    await save();
    expect(await count(earningApi.list)).toBe(bonuses);
  }

  await desk.goto(`/hr/adjustments/edit?employeeId=${ana.id}`);
  await fillAll(desk, { Amount: 500, Reason: 'Underpaid' });
  await saveLosingTheFirstReply(desk);
  await save();
  expect(await count(adjustmentApi.list)).toBe(1);

  await desk.goto('/hr/announcements/edit');
  await fillAll(desk, { Title: 'Payday moves', Message: 'It is on Friday.' });
  await saveLosingTheFirstReply(desk);
  await save();
  expect(await count(announcementApi.list)).toBe(1);

  await desk.goto(`/hr/attendance/${ana.id}/2026-06-02`);
  await press(desk, 'Enter punch');
  await fill(desk, 'Reason', 'The logbook');
  await saveLosingTheFirstReply(desk, 'Save punch');
  for (const button of ['Close', 'Discard', 'Enter punch']) await press(desk, button);
  await fill(desk, 'Reason', 'The logbook');
  await press(desk, 'Save punch');
  await see(desk, /repeats one that is already there/);
  await press(desk, 'Save anyway');
  await expect(desk.getByRole('dialog')).toHaveCount(0);
  expect((await hr(punchReviewApi.list, {})).rows.map(({ type }) => type).sort()).toEqual(['in', 'out']);
});

test('a form leaves out its hidden fields, says an error on one, and keeps edits beside a colleague’s', async ({
  server,
  openDevice,
}) => {
  const { hr, desk, ana } = await openDesk(server, openDevice);
  await desk.goto(`/hr/allowances/edit?employeeId=${ana.id}`);
  await choose(desk, 'De minimis benefit', 'Rice');
  await pick(desk, 'Every cutoff');
  await fillAll(desk, { Name: 'Rice', Amount: 1000, Ends: '2026-06-05' });
  await pick(desk, 'Once');
  await pick(desk, 'Bonus');
  await fill(desk, 'Date', '2026-06-10');
  const refusal = { code: 'invalid', message: 'Refused.', fields: { endDate: 'The end is too late.' } };
  await desk.route('**/admin/earnings', (route) => route.fulfill({ status: 422, json: refusal }), { times: 1 });
  await press(desk, 'Save');
  await see(desk, 'The end is too late.');
  await press(desk, 'Save');
  await see(desk, 'Saved');
  const [earning] = (await hr(earningApi.list, {})).rows;
  expect(earning).toMatchObject({ recurring: false, endDate: null, deMinimis: null });

  await desk.goto(`/hr/deductions/edit?employeeId=${ana.id}`);
  await fillAll(desk, { Name: 'Dues', Principal: 'lots', Starts: '2026-06-10' });
  await pick(desk, 'Standing deduction');
  await fill(desk, 'Amount a month', '100');
  await press(desk, 'Save');
  await see(desk, 'Saved');
  expect((await hr(deductionApi.list, {})).rows).toMatchObject([{ principal: null, monthlyAmount: 10_000 }]);

  await desk.goto(`/hr/allowances/edit/${earning.id}`);
  await fill(desk, 'Name', 'Midyear');
  await hr(earningApi.update, { ...earning, amount: 200_000 });
  await press(desk, 'Save');
  await press(desk, 'Load their version');
  await expect(desk.getByLabel('Amount', { exact: true })).toHaveValue('2,000.00');
  await press(desk, 'Save');
  await see(desk, 'Saved');
  expect((await hr(earningApi.list, {})).rows).toMatchObject([{ name: 'Midyear', amount: 200_000 }]);

  await desk.goto('/hr/company');
  await fill(desk, 'Registered name', 'Tala Foods');
  await hr(companyApi.update, { ...(await hr(companyApi.get, {})), name: 'Tala', address: '12 Mabini Street' });
  await press(desk, 'Save');
  await press(desk, 'Load their version');
  await expect(desk.getByLabel('Registered name', { exact: true })).toHaveValue('Tala');
  await fill(desk, 'Registered name', 'Tala Foods');
  await hr(companyApi.update, { ...(await hr(companyApi.get, {})), address: '14 Mabini Street' });
  await press(desk, 'Save');
  await press(desk, 'Load their version');
  await expect(desk.getByRole('button', { name: 'Load their version' })).toBeHidden();
  await press(desk, 'Save');
  await see(desk, 'Saved');
  expect(await hr(companyApi.get, {})).toMatchObject({ name: 'Tala Foods', address: '14 Mabini Street' });
});

test('a form starts on the server’s date, whatever the computer’s clock says', async ({ server, openDevice }) => {
  server.clock.set(manila('2026-06-03 09:00'));
  const { hr, desk, ana } = await openDesk(server, openDevice);
  const loan = await hr(deductionApi.create, { ...LOAN, employeeId: ana.id });
  await desk.goto(`/hr/deductions/ledger/${loan.id}`);
  await press(desk, 'Early payment');
  await expect(desk.getByLabel('Paid on', { exact: true })).toHaveValue('2026-06-03');
});

test('punch review decides only the punch that was seen, and keeps a reason while another arrives', async ({
  server,
  openDevice,
}) => {
  const { hr, hire, desk, ana } = await openDesk(server, openDevice);
  const sendToReview = ({ id }, status) =>
    server.context.db
      .update(punches)
      .set({ status, inReview: true, marks: ['sent_late'] })
      .where(eq(punches.employeeId, id));
  await ana.enter('2026-06-01 06:00 in', '2026-06-01 07:00 out');
  await sendToReview(ana, 'accepted');
  await desk.goto('/hr/punches');
  await press(desk, 'Accept');
  await see(desk, '1 of 1');
  await desk.getByRole('button', { name: 'Accept', exact: true }).click({ trial: true });
  // The second half of a double click, however late it comes.
  await desk.mouse.down({ clickCount: 2 });
  await desk.mouse.up({ clickCount: 2 });

  await press(desk, 'Reject');
  await fill(desk, 'Reason', 'She was still in');
  const ben = await hire({ firstName: 'Ben' });
  await ben.enter('2026-06-01 05:00 in');
  await sendToReview(ben, 'rejected');
  await refreshUntil(desk, '2 of 2');
  await press(desk, 'Void punch');
  await see(desk, '1 of 1');
  await expect(desk.getByRole('heading', { name: ben.name })).toBeVisible();
  expect((await hr(punchReviewApi.list, { status: 'voided' })).rows).toMatchObject([{ employeeId: ana.id }]);
});

test('on a phone, ticks and HR’s edits are kept, a stale decision is explained, and Back stays clear', async ({
  server,
  openDevice,
}) => {
  const { hr, ana, marco } = await setUpApprovers(server);
  const file = (day) => ana.call(requestApi.file, { ...OVERTIME, dateFrom: `2026-06-0${day}` });
  for (const day of [1, 2, 3]) await file(day);
  const phone = await openDevice();
  await signIn(phone, server, marco.email);
  await see(phone, 'Out');
  await phone.goto('/me/approvals');
  await press(phone, 'Select all');
  const late = await file(4);
  await refreshUntil(phone, '3 of 4 selected');
  await press(phone, 'Approve selected');
  await press(phone, 'Approve 3 requests');
  const toast = phone.getByRole('status').filter({ hasText: '3 requests approved' });
  await expect(toast).toBeInViewport({ ratio: 1 });
  const back = await phone.getByRole('button', { name: 'Back', exact: true }).boundingBox();
  expect((await toast.boundingBox()).x).toBeGreaterThan(back.x + back.width);

  await press(phone, 'Reject');
  await fill(phone, 'Remark', 'No budget');
  await decide(ana, late, 'cancel');
  await press(phone, 'Reject request');
  await see(phone, /Ana Cruz cancelled it/);

  await phone.goto('/me/profile/contact');
  await fill(phone, 'Phone', '0917 123 4567');
  await marco.change({ address: '12 Mabini Street' });
  await press(phone, 'Save');
  await see(phone, 'Saved');
  expect(await hr(employeeApi.get, { id: marco.id })).toMatchObject({
    phone: '0917 123 4567',
    address: '12 Mabini Street',
  });
});
