import { expect } from '@playwright/test';
import { leaveTypeApi } from '@/shared/api/leave';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';
import { manila } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { OVERTIME, setUpApprovers } from '@/test/support/requests';
import { choose, DESKTOP, fill, openTab, press, pressBack, see, signIn, test } from './fixtures';

async function openRequestsAs({ email }, server, openDevice) {
  const page = await openDevice();
  await signIn(page, server, email);
  await openTab(page, 'Requests');
  return page;
}

async function fileOvertime(page) {
  await press(page, 'File request');
  await fill(page, 'Date', '2026-06-01');
  await fill(page, 'From', '17:00');
  await fill(page, 'Until', '19:00');
  await fill(page, 'Reason', 'Stock count');
  await press(page, 'Submit request');
}

async function approveWhatWaits(page) {
  await press(page, /1 request waits for you/);
  await see(page, 'In 8:00 AM · Out 7:05 PM');
  await press(page, 'Approve');
  await press(page, 'Approve request');
  await see(page, /Nothing waits for your decision/);
}

test('Acceptance 7: overtime is pending Tier 2 after Tier 1, and is approved time after Tier 2', async ({
  server,
  openDevice,
}) => {
  const { ana, marco, grace } = await setUpApprovers(server, { tiers: 2 });
  server.clock.set(manila('2026-06-01 20:00'));
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 19:05 out');
  const approvedOtMin = async () => (await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).approvedOtMin;
  const phone = await openRequestsAs(ana, server, openDevice);
  await fileOvertime(phone);
  await see(phone, 'Pending Tier 1');

  await approveWhatWaits(await openRequestsAs(marco, server, openDevice));
  await press(phone, /5:00 PM – 7:00 PM/);
  await see(phone, 'Pending Tier 2');
  await see(phone, 'Approved by Marco Villanueva');
  await see(phone, 'Waiting for Grace Lim');
  expect(await approvedOtMin()).toBe(0);

  await approveWhatWaits(await openRequestsAs(grace, server, openDevice));
  expect(await approvedOtMin()).toBe(120);
  await phone.goto('/me/time/2026-06-01');
  await see(phone, 'Approved OT 2 h');
});

test('Acceptance 8: an employee’s own chain overrides the company’s', async ({ server, openDevice }) => {
  const { admin, ana, grace } = await setUpApprovers(server);
  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, admin.email);
  await press(desk.getByRole('navigation'), 'Approval chains');
  await press(desk, 'Add approval chain');
  await desk.getByRole('radio', { name: 'One employee' }).click();
  await choose(desk, 'Employee', 'Ana Cruz');
  await choose(desk, 'Tier 1', 'Grace Lim');
  await press(desk, 'Save');
  await expect(desk.getByRole('row', { name: /Ana Cruz.*Grace Lim/ })).toHaveCount(4);
  await expect(desk.getByRole('row', { name: /Whole company.*Marco Villanueva/ })).toHaveCount(4);

  const phone = await openRequestsAs(ana, server, openDevice);
  await fileOvertime(phone);
  await see(phone, '2 h · With Grace Lim');
  await see(await openRequestsAs(grace, server, openDevice), '1 request waits for you');
});

test('a half day is filed with a photo, and is rejected only with a remark', async ({ server, openDevice }) => {
  const { hr, ana, marco } = await setUpApprovers(server);
  await hr(leaveTypeApi.create, { name: 'Sick leave', grant: 'yearly', days: 5 });
  for (const day of [1, 2, 3]) await ana.call(requestApi.file, { ...OVERTIME, dateFrom: `2026-06-0${day}` });
  const phone = await openRequestsAs(ana, server, openDevice);
  await press(phone, /Wed, 3 Jun/);
  await press(phone, 'Cancel request');
  await press(phone.getByRole('dialog'), 'Cancel request');
  await see(phone, 'Cancelled by Ana Cruz');
  await pressBack(phone);
  await phone.getByRole('radio', { name: 'Approved' }).click();
  await see(phone, 'No requests');

  await press(phone, 'File request');
  await phone.getByRole('radio', { name: 'Leave' }).click();
  await choose(phone, 'Leave type', 'Sick leave');
  await see(phone, '5 days left');
  await fill(phone, 'First day', '2026-06-04');
  await phone.getByRole('radio', { name: 'First half' }).click();
  await see(phone, 'This takes 0.5 days.');
  await fill(phone, 'Reason', 'Check-up');
  const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), press(phone, 'Choose a photo')]);
  const held = [];
  await phone.context().route('**/media*', (upload) => held.push(upload));
  await chooser.setFiles({ name: 'note.jpg', mimeType: 'image/jpeg', buffer: await faces.own.selfie() });
  await expect.poll(() => held.length).toBe(1);
  await expect(phone.getByRole('button', { name: 'Submit request' })).toBeDisabled();
  await held[0].continue();
  await see(phone, 'Choose another');
  await press(phone, 'Submit request');
  await see(phone, '0.5 days · With Marco Villanueva');

  const approver = await openRequestsAs(marco, server, openDevice);
  await press(approver, /3 requests wait for you/);
  await press(approver, 'Photo');
  await expect(approver.getByRole('img', { name: 'Attached photo' })).not.toHaveJSProperty('naturalWidth', 0);
  await press(approver, 'Reject');
  await press(approver, 'Reject request');
  await see(approver, 'Say why you are rejecting it.');
  await fill(approver, 'Remark', 'Take Friday instead');
  await press(approver, 'Reject request');
  await see(approver, '“Take Friday instead”');
  await pressBack(approver);
  await see(approver, '0 of 2 selected');
  await press(approver, 'Select all');
  await press(approver, 'Approve selected');
  await press(approver, 'Approve 2 requests');
  await see(approver, '2 requests approved');
  expect((await ana.call(requestApi.mine, {})).rows.map(({ status }) => status)).toEqual([
    'rejected',
    'cancelled',
    'approved',
    'approved',
  ]);
});

test('HR adds a leave type, adjusts a balance, files leave for someone and reassigns it', async ({
  server,
  openDevice,
}) => {
  const { admin, ana } = await setUpApprovers(server);
  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, admin.email);
  await press(desk.getByRole('navigation'), 'Leave types');
  await press(desk, 'Add the statutory types');
  await see(desk, 'Service incentive leave');
  await press(desk, 'Add leave type');
  await fill(desk, 'Name', 'Vacation');
  await desk.getByRole('radio', { name: 'Month by month' }).click();
  await fill(desk, 'Days a year', '12');
  await press(desk, 'Save');
  await see(desk, '12 days a year, month by month');

  await desk.goto(`/hr/employee/${ana.id}`);
  await desk.getByRole('main').getByText('Leave', { exact: true }).filter({ visible: true }).click();
  await press(desk, /Vacation.*6 days/);
  await press(desk, 'Adjust');
  await fill(desk, 'Days', '-1.5');
  await fill(desk, 'Reason', 'Taken in March');
  await press(desk, 'Add to ledger');
  await see(desk, 'Balance 4.5');

  await desk.goto(`/hr/requests/new?type=leave&employeeId=${ana.id}&dateFrom=2026-06-08`);
  await choose(desk, 'Leave type', 'Vacation');
  await see(desk, 'This takes 1 day.');
  await fill(desk, 'Reason', 'Asked by phone');
  await press(desk, 'Submit request');
  await see(desk, 'Sent to Marco Villanueva');
  await press(desk.getByRole('navigation'), 'Requests');
  await desk.getByRole('row', { name: /Ana Cruz/ }).click();
  await press(desk, 'Reassign');
  await choose(desk, 'New approver', 'Grace Lim');
  await press(desk, 'Reassign request');
  await see(desk, 'Waiting for Grace Lim');
});
