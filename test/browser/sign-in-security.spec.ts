import { expect } from '@playwright/test';
import { authenticatorApi } from '@/shared/api/authenticators';
import { appCodeAt } from '@/test/support/authenticator';
import { setUpCompany } from '@/test/support/company';
import { DESKTOP, download, fill, openTab, press, see, signIn, test } from './fixtures';

test('staff set up a required authenticator app, and get in with a recovery code', async ({ server, openDevice }) => {
  const { hr, appoint } = await setUpCompany(server);
  const tess = await appoint({ role: 'timekeeper' });
  const { secret } = await hr(authenticatorApi.begin, {});
  await hr(authenticatorApi.confirm, { authenticatorCode: appCodeAt(secret, server.clock.now()) });
  await hr(authenticatorApi.require, { required: true });

  const page = await openDevice({ viewport: DESKTOP });
  await signIn(page, server, tess.email);
  await press(page, 'Set it up');
  const key = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).textContent();
  await fill(page, 'Code from the app', appCodeAt(key, server.clock.now()));
  await press(page, 'Confirm');
  const [recoveryCode] = String((await download(page, 'Download')).bytes).match(/\w{4}(-\w{4}){3}/);
  await press(page, 'I have saved them');
  await see(page, 'Two-step sign-in');

  await press(page, 'Sign out');
  await signIn(page, server, tess.email);
  await press(page, 'Use a recovery code');
  await fill(page, 'Recovery code', recoveryCode);
  await press(page, 'Sign in');
  await page.getByText('Two-step sign-in').click();
  await see(page, 'It is required of all staff, so it can’t be turned off.');
  await see(page, '9');
});

test('a worker signs in with a manager’s code, and sees pay once payroll confirms it', async ({
  server,
  openDevice,
}) => {
  const { hire, appoint, office } = await setUpCompany(server);
  const ana = await hire({ email: null });
  const manager = await appoint({ role: 'branch_manager', reach: 'offices', within: [office.id] });
  const officer = await appoint({ role: 'payroll_officer' });

  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, manager.email);
  await see(desk, manager.name);
  await desk.goto(`/hr/employee/${ana.id}`);
  await press(desk, 'Issue a sign-in code');
  const code = await desk.getByText(/^\d{6}$/).textContent();

  const phone = await openDevice();
  await fill(phone, 'E-mail', ana.employeeNo);
  await press(phone, 'Send code');
  await fill(phone, 'One-time code', code);
  await press(phone, 'Sign in');
  await see(phone, 'Your pay is hidden for now');
  const reference = await phone.getByText(/^[\dA-F]{4}$/).textContent();

  await press(desk, 'Sign out');
  await desk.goto('/');
  await signIn(desk, server, officer.email);
  await press(desk, /Sign-ins to confirm/);
  await see(desk, reference);
  await press(desk, 'It’s theirs');
  await press(desk, 'Confirm');
  await see(desk, 'Nothing to confirm');

  await phone.reload();
  await openTab(phone, 'Payslips');
  await see(phone, 'No payslips yet');
  await expect(phone.getByText('Your pay is hidden for now')).toHaveCount(0);
});
