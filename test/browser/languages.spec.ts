import { expect } from '@playwright/test';
import { codeIn } from '@/dev/server/mail-catcher';
import { findEmployee } from '@/server/features/employees/lookup';
import { setUpCompany } from '@/test/support/company';
import { fill, openTab, press, see, test } from './fixtures';

test('a manager’s Tagalog phone opens their own side in Filipino, and the admin area in English', async ({
  server,
  openDevice,
}) => {
  const { appoint } = await setUpCompany(server);
  const marco = await appoint({ role: 'timekeeper' });
  const languageOfMail = async () => (await findEmployee(server.context.db, marco.id)).language;
  const phone = await openDevice({ locale: 'tl-PH' });
  await press(phone, 'I-send ang code');
  await see(phone, 'Kailangan ito.');
  await fill(phone, 'E-mail', marco.email);
  await press(phone, 'I-send ang code');
  await fill(phone, 'One-time code', codeIn(await server.inbox.take(marco.email, 'code')));
  await press(phone, 'Mag-sign in');
  await expect(phone.locator('html')).toHaveAttribute('lang', 'en');

  await press(phone, 'Menu');
  await press(phone, /time clock/);
  await press(phone, 'Use this device');
  await openTab(phone, 'Iba pa');
  await expect(phone.locator('html')).toHaveAttribute('lang', 'fil');
  await expect.poll(languageOfMail).toBe('fil');

  await phone.getByRole('radio', { name: 'English' }).click();
  await see(phone, 'Sign out');
  await expect.poll(languageOfMail).toBe('en');
  await phone.reload();
  await see(phone, 'Sign out');

  await phone.goto('/privacy?language=fil');
  await see(phone, 'Mga karapatan mo');
});
