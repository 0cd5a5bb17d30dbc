import { expect } from '@playwright/test';
import { stringify } from 'csv-stringify/sync';
import { untidyMasterlist } from '@/dev/company/untidy-masterlist';
import { employeeApi } from '@/shared/api/employees';
import { importFile } from '@/dev/company/files';
import { deductionApi } from '@/shared/api/deductions';
import { timeRecordApi } from '@/shared/api/time-records';
import { manila, setUpCompany } from '@/test/support/company';
import { choose, fill, press, see, signIn, test, upload } from './fixtures';

/** An answer has the file checked again, which moves the cards. A press meanwhile could land beside its button. */
async function answer(page, give) {
  await Promise.all([page.waitForResponse(/\/admin\/imports\/[\w-]+\?/), give()]);
  await expect(page.getByText('Checking…')).toHaveCount(0);
}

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

test('files of entries and exits are imported together, once HR has said whose a nickname is', async ({
  server,
  openDevice,
}) => {
  const { hr, hire, admin, office } = await setUpCompany(server);
  const { id } = await hire({ firstName: 'Tomas', lastName: 'Uy' });
  server.clock.set(manila('2026-06-02 09:00'));
  const page = await openDevice();
  await signIn(page, server, admin.email);
  await page.waitForURL(/\/hr/);
  const choices = JSON.stringify({ officeId: office.id, start: '2026-06-01', end: '2026-06-15' });
  await page.goto(`/hr/imports/punches?${new URLSearchParams({ choices })}`);

  const fileOf = (name, time) => ({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(`Name,Date,Time\nTomas,June 1,${time}`),
  });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles([fileOf('Parañaque entry.csv', '8:20 AM'), fileOf('Parañaque exit.csv', '5:00 PM')]);
  await see(page, 'Parañaque entry.csv and 1 more file');
  await press(page, 'Match 1 as suggested');
  await see(page, 'Names that you matched');
  await press(page, 'Import');
  await see(page, 'Imported');
  const { days } = await hr(timeRecordApi.ofEmployee, { id });
  expect(days[0]).toMatchObject({ date: '2026-06-01', regularMin: 460, lateMin: 20 });
});

test('an untidy masterlist is mended on screen, and choosing it again forgets nothing', async ({
  server,
  openDevice,
}) => {
  const { hr, admin, payGroup } = await setUpCompany(server);
  const page = await openDevice();
  await signIn(page, server, admin.email);
  await page.waitForURL(/\/hr/);
  await page.goto('/hr/imports/employees');
  await upload(page, 'Choose a file', 'Masterlist.csv', stringify(untidyMasterlist()));
  await answer(page, () => choose(page, 'Pay group', payGroup.name));

  await answer(page, () => press(page, 'Accept 2 suggestions'));
  await answer(page, () => choose(page, 'PARAÑAQUE', 'Makati'));
  await answer(page, () => choose(page, 'TRAINEE', 'Probationary'));
  await page.getByRole('group', { name: '10PM-6AM' }).getByRole('button', { name: 'Add this shift' }).click();
  await answer(page, () => press(page, 'Save'));
  for (const name of ['Yes, a middle name', 'Number them from MF-0059'])
    await answer(page, () => page.getByRole('radio', { name }).click());

  const problem = (row) => page.getByRole('group', { name: `Row ${row} ` });
  for (const [row, column, text] of [
    [13, 'GOVERNMENT NUMBERS SSS', '34-5550007-1'],
    [20, 'DATE HIRED', '2022-02-28'],
    [27, 'E-MAIL', 'mf0021@example.test'],
  ]) {
    await fill(page, `${column}, row ${row}`, text);
    await problem(row).getByRole('button', { name: 'Correct' }).click();
    await expect(problem(row)).toHaveCount(0);
  }
  await problem(38).getByRole('button', { name: 'Open the row' }).click();
  await fill(page, 'EMP. NO.', 'MF-0032');

  await press(page, 'Correct the row');
  await expect(problem(38)).toHaveCount(0);
  await problem(58).getByRole('button', { name: 'Leave it out' }).click();
  await see(page, 'Ready, without 1 row that you left out.');

  const address = page.url();
  await upload(page, 'Choose another file', 'Masterlist.csv', stringify(untidyMasterlist()));
  await expect(page).not.toHaveURL(address);
  await see(page, 'Ready, without 1 row that you left out.');
  await press(page, 'Import');
  await see(page, 'Imported');
  expect((await hr(employeeApi.list, {})).total).toBe(60);
});
