import { expect } from '@playwright/test';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { setUpCompany } from '@/test/support/company';
import { choose, DESKTOP, fill, openTab, press, pressBack, see, signIn, test } from './fixtures';

const currentSection = (page) => page.getByRole('navigation').locator('[aria-current=page]');

test('HR puts unpaid people on the payroll from Admin Home, finds one by keyboard and deletes them', async ({
  server,
  openDevice,
}) => {
  const { admin, hr, hire } = await setUpCompany(server);
  const unpaid = { payGroupId: null, rate: null, shiftId: null };
  const [, bautista] = [
    await hire({ ...unpaid, lastName: 'Abad' }),
    await hire({ ...unpaid, lastName: 'Bautista' }),
    await hire(),
  ];
  const page = await openDevice({ viewport: DESKTOP });
  await signIn(page, server, admin.email);

  await test.step('the count leads to a list whose filter, search and sort outlast a reload', async () => {
    await press(page, /No pay group/);
    await fill(page, 'Search employees', 'ana');
    await expect(page).toHaveURL(/search=ana/);
    await press(page, 'Sort by Name');
    await press(page, 'Sort by Name');
    await expect(page).toHaveURL(/sort=-name/);
    await page.reload();
    await expect(page.getByRole('row')).toHaveText([/Name/, /Bautista/, /Abad/]);
    await expect(page.getByRole('searchbox')).toHaveValue('ana');
  });

  await test.step('Space ticks a row, and Escape loses nothing that was typed', async () => {
    await page.getByRole('checkbox', { name: 'Select Ana Abad' }).press('Space');
    await see(page, '1 of 2 selected');
    await press(page, 'Select all');
    await press(page, 'Change');
    await choose(page, 'Shift', 'Day shift');
    await choose(page, 'Pay group', 'Staff');
    await fill(page, 'New rate', '750');
    await page.keyboard.press('Escape');
    await press(page, 'Keep editing');
    await page.getByLabel('New rate', { exact: true }).press('Enter');
    await see(page, '2 employees changed');
    expect(await hr(employeeApi.get, { id: bautista.id })).toMatchObject({ rate: 75_000 });
  });

  await test.step('search opens a person, whose history is in words', async () => {
    await page.keyboard.press('Control+k');
    await expect(page.getByRole('searchbox', { name: /Find a person/ })).toBeFocused();
    await page.keyboard.type('ana');
    await see(page, 'Enter opens Ana Abad.');
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await see(page, '₱750.00 a day');
    await press(page, 'Correct the rate from 1 Jan 2020');
    await fill(page, 'Rate', '760');
    await press(page, 'Save');
    await openTab(page, 'History');
    await see(page, 'Amount: ₱750.00 → ₱760.00');
    await page.reload();
    await expect(currentSection(page)).toContainText('Employees');
  });

  await test.step('a refused form moves to the picker at fault, and asks before the sidebar leaves it', async () => {
    await press(page, 'Edit');
    await fill(page, 'Hire date', '');
    await page.getByLabel('First name').press('Enter');
    await expect(page.getByLabel('Hire date', { exact: true })).toBeFocused();
    await press(page, 'Holidays');
    await press(page, 'Keep editing');
  });

  await test.step('deleting from a changed form ends on the list', async () => {
    await press(page, 'Delete');
    await press(page.getByRole('dialog'), 'Delete');
    await expect(page).toHaveURL(/\/hr\/employees$/);
    await expect(page.getByRole('row')).toHaveText([/Name/, /Abad/, /Cruz/, /Ramos/]);
  });
});

test('an office’s pin is dragged with no tile server, and neither Back nor a reload loses the change', async ({
  server,
  openDevice,
}) => {
  const { admin, hr, office } = await setUpCompany(server);
  const page = await openDevice({ viewport: DESKTOP });
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await signIn(page, server, admin.email);
  await press(page, 'Offices');
  await page.getByRole('row', { name: /Makati/ }).click();
  await page
    .getByRole('button', { name: 'Middle of the zone' })
    .dragTo(page.getByLabel('Map of the zone'), { targetPosition: { x: 500, y: 130 }, steps: 4 });
  await expect(page.getByLabel('Longitude')).not.toHaveValue(String(office.lng));

  await page.evaluate(() => history.back());
  await see(page, 'Discard your changes?');
  await press(page, 'Keep editing');
  await expect(page).toHaveURL(/offices\/edit/);
  const asked = page.waitForEvent('dialog').then(async (dialog) => dialog.dismiss().then(() => dialog.type()));
  await page.evaluate(() => location.reload());
  expect(await asked).toBe('beforeunload');

  await press(page, 'Save');
  await see(page, 'Saved');
  expect((await hr(officeApi.get, { id: office.id })).lng).toBeGreaterThan(office.lng);
  expect([...origins]).toEqual([server.url]);

  await page.goto(`/hr/offices/edit/${office.id}`);
  await see(page, 'Zone');
  await pressBack(page);
  await expect(page).toHaveURL(/\/hr\/offices$/);
});
