import { expect } from '@playwright/test';
import { clientFor } from '@/dev/company/actors';
import { accessApi } from '@/shared/api/access';
import { setUpCompany } from '@/test/support/company';
import { choose, DESKTOP, fill, press, see, signIn, test } from './fixtures';

test('an owner gives a role and makes a key, and the holder’s screens follow the role', async ({
  server,
  openDevice,
}) => {
  const { admin, hr, hire } = await setUpCompany(server);
  const bea = await hire({ firstName: 'Bea', lastName: 'Lim' });
  const owner = await openDevice({ viewport: DESKTOP });
  await signIn(owner, server, admin.email);
  await press(owner, 'Roles and access');
  await press(owner, 'Give a role');
  await owner.getByRole('radio', { name: 'Bea Lim' }).click();
  await choose(owner, 'Role', /^Branch manager/);
  await press(owner, 'Save');
  await see(owner, 'Choose at least one.');
  await press(owner, /^Offices:/);
  await owner.getByRole('checkbox', { name: 'Makati' }).click();
  await press(owner, 'Done');
  await press(owner, 'Save');
  await see(owner, 'Branch manager for Makati');

  const manager = await openDevice({ viewport: DESKTOP });
  await signIn(manager, server, bea.email);
  const sidebar = manager.getByRole('navigation', { name: 'Sections' });
  await expect(sidebar).toContainText('Roster');
  await expect(sidebar).not.toContainText(/payroll|Roles and access|Company settings/i);
  await manager.goto('/hr/payroll');
  await see(manager, 'Not in your role');
  await press(manager, 'Go back');
  await see(manager, 'Branch manager for Makati');

  await hr(accessApi.setRoles, { id: bea.id, grants: [{ role: 'accountant', reach: 'everyone' }] });
  await manager.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await see(manager, 'Latest posted runs');
  await expect(sidebar).not.toContainText('Roster');

  await press(owner, /^API keys/);
  await press(owner, 'Make a key');
  await fill(owner, 'Name', 'Ledger');
  await choose(owner, 'Role', /^Accountant/);
  await press(owner, 'Make the key');
  const token = await owner.getByText(/^tapat_/).textContent();
  expect((await clientFor(server, token)(accessApi.mine, {})).access).toEqual({ books: 'everyone' });
  await press(owner, 'Done');
  await see(owner, 'Working');
});
