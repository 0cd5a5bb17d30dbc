import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { stringify } from 'csv-stringify/sync';
import { addFirstAdmin } from '@/dev/company/actors';
import { sampleMasterlist, sampleTerminalLog } from '@/dev/company/files';
import { manila } from '@/test/support/company';
import { addOfficeShiftAndPayGroup } from './checklist';
import { choose, DESKTOP, fill, press, see, signIn, test, upload } from './fixtures';

const seeCount = (page, name) => expect(page.getByRole('group', { name, exact: true })).toBeVisible();

test('from an empty install to a computed cutoff for 300 imported people', async ({ server, openDevice }) => {
  test.slow();
  server.clock.set(manila('2026-06-16 09:00'));
  const hr = await openDevice({ viewport: DESKTOP });
  await signIn(hr, server, (await addFirstAdmin(server)).email);

  await test.step('an office, a shift and a pay group', () => addOfficeShiftAndPayGroup(hr));

  await test.step('a masterlist with a ruined number is stopped, and the corrected one goes in', async () => {
    const rows = sampleMasterlist(300);
    rows.at(-2)[rows[2].indexOf('Biometric ID')] = '';
    await hr.goto('/hr/imports');
    await press(hr, /Masterlist/);
    const [template] = await Promise.all([hr.waitForEvent('download'), press(hr, 'Template (CSV)')]);
    expect(template.suggestedFilename()).toBe('Masterlist template.csv');
    expect(readFileSync(await template.path(), 'utf8')).toContain('Employee number,Last name');

    await upload(hr, 'Choose a file', 'Masterlist.csv', stringify(rows).replace('120500000002', '1.205E+11'));
    await choose(hr, 'Office', 'Makati');
    await choose(hr, 'Shift', 'Day shift');
    await choose(hr, 'Pay group', 'Staff');
    await see(hr, 'Settle 1 problem first.');
    await hr.reload();
    await see(hr, 'Row 5 · N-00002 PEÑA, MARIA LUISA P. · PhilHealth No. · 1.205E+11');
    await expect(hr.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();

    await upload(hr, 'Choose another file', 'Masterlist (Peña).csv', stringify(rows));
    await press(hr, 'Import');
    await see(hr, 'Imported');
    await seeCount(hr, 'New people: 300');
  });

  await test.step('the terminal’s log, with one number matched on screen', async () => {
    const numbers = Array.from({ length: 300 }, (_, index) => index + 1);
    await press(hr, 'Import another file');
    await press(hr, /Terminal log/);
    await upload(
      hr,
      'Choose a file',
      '1_attlog.dat',
      sampleTerminalLog(numbers, { start: '2026-05-29', end: '2026-06-15' }).join('\r\n'),
    );
    await choose(hr, 'Office', 'Makati');
    await fill(hr, 'First day', '2026-06-01');
    await fill(hr, 'Last day', '2026-06-15');
    await press(hr, /^Number 300:/);
    await hr.getByRole('dialog').getByLabel('Search', { exact: true }).fill('N-00300');
    await expect(hr.getByRole('dialog').getByRole('radio')).toHaveCount(1);
    await hr.getByRole('radio', { name: 'N-00300' }).click();
    await seeCount(hr, 'Unmatched lines: 0');
    await press(hr, 'Import');
    await see(hr, 'Imported');
    await seeCount(hr, `New punches: ${300 * 13 * 2}`);
  });

  await test.step('the cutoff pays 300 people for 13 days at ₱800', async () => {
    await press(hr, 'Go to payroll');
    await hr.getByRole('row', { name: '1–15 Jun 2026' }).click();
    await press(hr, 'Compute');
    await see(hr, '₱3,120,000.00');
  });

  await test.step('a parallel run finds the old system’s one different line', async () => {
    await hr.goto('/hr/imports/parallel-run');
    await upload(hr, 'Choose a file', 'Register.csv', 'Emp No,Basic,Net Pay\nN-00001,"10,000.00",1.00');
    await choose(hr, 'Tapat period', '1–15 Jun 2026');
    await see(hr, '1 person · ₱400.00 more in Tapat');
    await seeCount(hr, 'Not in the register: 299');
  });
});
