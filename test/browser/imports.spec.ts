import { expect } from '@playwright/test';
import { importFile } from '@/dev/company/files';
import { deductionApi } from '@/shared/api/deductions';
import { setUpCompany } from '@/test/support/company';
import { press, see, signIn, test, upload } from './fixtures';

test('a corrected loan under a married name is settled on screen, seen in pesos, and saved once', async ({
  server,
  openDevice,
}) => {
  const { hr, hire, admin } = await setUpCompany(server);
  await hire({ firstName: 'Maria', lastName: 'Santos' });
  const loans = (name, principal) => `ID,Name,Principal,Start,End\nE1,${name},${principal},2026-06-01,2026-08-31`;
  await importFile(hr, 'loans', loans('Maria Santos', 6000));
  const page = await openDevice();
  await signIn(page, server, admin.email);
  await page.waitForURL(/\/hr/);
  await page.goto('/hr/imports/loans');

  await upload(page, 'Choose a file', 'Loans.csv', loans('Maria Reyes', 9000));
  await page.getByRole('radio', { name: 'Yes, it is them' }).click();
  await see(page, 'Principal: ₱6,000.00 → ₱9,000.00');
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  const effect = page.getByRole('group', { name: 'Maria Santos' });
  await page.getByRole('radio', { name: 'Add as another' }).click();
  await expect(effect).toContainText('−₱1,500.00');
  await page.getByRole('radio', { name: 'Correct it' }).click();
  await expect(effect).toContainText('−₱500.00');

  await page.reload();
  await press(page, 'Import');
  await see(page, 'Imported');
  expect((await hr(deductionApi.list, {})).rows).toMatchObject([{ principal: 9000_00 }]);
});
