import { expect } from '@playwright/test';
import { setUpCompany } from '@/test/support/company';
import { openTab, press, pressBack, signIn, test } from './fixtures';

test('Acceptance 12: a new company shows the empty state on every employee list', async ({ server, openDevice }) => {
  const ana = await (await setUpCompany(server)).hire({ isApprover: true });
  const phone = await openDevice();
  const seeHeading = (name) => expect(phone.getByRole('heading', { name, exact: true })).toBeVisible();
  await signIn(phone, server, ana.email);

  for (const [tab, empty] of [
    ['Time', 'No punches yet'],
    ['Requests', 'No requests'],
    ['Payslips', 'No payslips yet'],
  ]) {
    await openTab(phone, tab);
    await seeHeading(empty);
  }
  await openTab(phone, 'Home');
  for (const [button, empty] of [
    [/^Announcements/, 'No announcements'],
    [/^Approvals/, 'No requests'],
    ['Messages', 'No messages'],
  ]) {
    await press(phone, button);
    await seeHeading(empty);
    await pressBack(phone);
  }
  await phone.goto('/me/waiting');
  await seeHeading('Nothing is waiting');
});
