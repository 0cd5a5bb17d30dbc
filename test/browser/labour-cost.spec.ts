import { expect } from '@playwright/test';
import { officeApi } from '@/shared/api/offices';
import { centavosIn, setUpFiling, tableOf } from '@/test/support/reports';
import { choose, DESKTOP, download, fillAll, openTab, press, see, signIn, test } from './fixtures';

test('HR shares a branch’s service charge without its manager, and finds it in that client’s labour cost', async ({
  server,
  openDevice,
}) => {
  const { hr, admin, hire, run, office } = await setUpFiling(server, {}, '2026-06-17 09:00');
  const cafe = await hr(officeApi.create, { ...office, name: 'Lobby Café', client: 'Hotel Marikit' });
  await hire();
  await hire({ firstName: 'Ben', lastName: 'Uy', officeIds: [cafe.id] });
  await hire({ firstName: 'Mila', lastName: 'Reyes', officeIds: [cafe.id] });
  const page = await openDevice({ viewport: DESKTOP });
  await signIn(page, server, admin.email);
  await see(page, 'Needs attention');

  await page.goto('/hr/service-charges');
  await press(page, 'Add service charge');
  await choose(page, 'Office', 'Lobby Café');
  await fillAll(page, { 'First day': '2026-06-01', 'Last day': '2026-06-15', 'Amount collected': '10,000' });
  await see(page, '₱5,000.00');
  await press(page, /Mila Reyes/);
  await press(page, 'Mark as a manager');
  await see(page, '1 share, for 88 h');
  await press(page, 'Save');
  await see(page, 'To be paid');

  await run('2026-06-01');
  await page.goto('/hr/reports/labour_cost');
  await openTab(page, 'By client');
  const { rows } = await tableOf(await download(page, /CSV/));
  expect([rows[0].Client, centavosIn(rows[0]['Service charge and SSS benefits'])]).toEqual([
    'Hotel Marikit',
    10_000_00,
  ]);
  await page.getByRole('row', { name: /Hotel Marikit/ }).click();
  await see(page, 'Labour cost by person');
  await see(page, 'Ben Uy');
});
