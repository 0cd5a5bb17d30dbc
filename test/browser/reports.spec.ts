import { expect } from '@playwright/test';
import { pagesOf, setUpFiling } from '@/test/support/reports';
import { choose, DESKTOP, download, fill, openTab, press, pressBack, see, signIn, test, upload } from './fixtures';

test('HR fixes what stops a bank file and releases the 2316, and the employee downloads their own files', async ({
  server,
  openDevice,
}) => {
  const { admin, hire, run } = await setUpFiling(server, { firstPeriodStart: '2026-12-16' }, '2027-01-04 09:00');
  const ana = await hire({ lastName: 'Peña', payMethod: 'bdo' });
  await run('2026-12-16');
  const hr = await openDevice({ viewport: DESKTOP });
  await signIn(hr, server, admin.email);

  await test.step('from Admin Home, release the 2316', async () => {
    await press(hr, /BIR 2316/);
    await press(hr, 'Release to employees');
    await press(hr, 'Release');
    await see(hr, 'Withdraw');
  });

  await test.step('add the missing account, then download', async () => {
    await hr.goto('/hr/reports');
    await press(hr, /BDO/);
    await expect(hr.getByRole('button', { name: 'Download' })).toBeDisabled();
    await press(hr, /The account number is missing/);
    await press(hr, /Bank and government numbers/);
    await fill(hr, 'Account number', '001234567890');
    await press(hr, 'Save');
    await see(hr, 'Documents');
    await pressBack(hr);
    const { fileName, bytes } = await download(hr, 'Download');
    expect([fileName, String(bytes)]).toEqual([
      'M7X01042701.txt',
      expect.stringMatching(/^001234567890\t\d+\.\d\d\r\n$/),
    ]);
    await see(hr, /Pay it only once/);
  });

  await test.step('rearrange the CSV', async () => {
    await hr.goto('/hr/reports/settings');
    await press(hr, 'Move column 1 later');
    await press(hr, 'Save');
    await see(hr, 'Saved');
    await hr.goto('/hr/reports/bdo?format=bank_csv');
    expect(String((await download(hr, 'Download')).bytes)).toContain('Ana Peña,001234567890,');
  });

  await test.step('match the bank’s own template once, and get it filled in', async () => {
    await hr.getByRole('radio', { name: 'Bank’s template' }).click();
    await press(hr, /Upload the bank’s blank template/);
    await upload(hr, 'Choose a file', 'blank.csv', 'Payee,Acct No.,Amt,Notes\r\nJuan,111122223333,1.00,\r\n');
    await choose(hr, 'D: Notes', 'Employee number');
    await press(hr, 'Save');
    await press(hr, 'Make the file');
    expect(String((await download(hr, 'Download')).bytes)).toMatch(
      /^Payee,Acct No.,Amt,Notes\r\nAna Peña,001234567890,[\d.]+,E1\r\n$/,
    );
  });

  const phone = await openDevice();
  await signIn(phone, server, ana.email);
  const textOf = async (button) => (await pagesOf(await download(phone, button))).join();
  await openTab(phone, 'Time');
  expect(await textOf('Download PDF')).toContain('Daily time record');
  await openTab(phone, 'Payslips');
  expect(await textOf('BIR 2316 for 2026')).toContain('Peña, Ana');
  await press(phone, /Payday Thu, 31 Dec/);
  expect(await textOf('Download PDF')).toContain('Net pay');
});
