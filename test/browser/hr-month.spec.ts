import { expect } from '@playwright/test';
import { addFirstAdmin } from '@/dev/company/actors';
import { sampleTerminalLog } from '@/dev/company/files';
import { MAKATI, manila } from '@/test/support/company';
import { choose, DESKTOP, fill, fillAll, press, publishRoster, see, signIn, test, upload } from './fixtures';

const MASTERLIST = `Emp No,Last name,First name,Date hired,Daily rate,Biometric ID
A1,Abad,Ana,2024-01-15,800,1
B2,Bautista,Ben,2024-01-15,800,2`;
/** Ana forgot to punch on the 3rd, and was at a client's on the 4th. */
const LOG = sampleTerminalLog([1, 2], { start: '2026-06-01', end: '2026-06-30' }).filter(
  (line) => !/^\s*1\s+2026-06-0[34]/.test(line),
);

/** Presses Tab until the control has the focus, and then types. */
async function tabTo(page, control, keys) {
  for (let presses = 0; !(await control.evaluate((element) => element === document.activeElement)); presses++) {
    expect(presses).toBeLessThan(30);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.type(keys);
}

test('a month from an empty install: set-up, a hire by keyboard, corrections, a leaver and two cutoffs', async ({
  server,
  openDevice,
}) => {
  test.slow();
  server.clock.set(manila('2026-07-02 09:00'));
  const hr = await openDevice({ viewport: DESKTOP, locale: 'en-US' });
  const button = (name) => hr.getByRole('button', { name, exact: true }).last();
  const open = (name) => hr.getByRole('navigation').getByRole('button', { name }).click();
  await signIn(hr, server, (await addFirstAdmin(server)).email);

  await test.step('the checklist', async () => {
    await press(hr, /Name your company/);
    await fill(hr, 'Registered name', 'Bayani Trading');
    await press(hr, 'Save');
    await see(hr, 'Saved');
    await open('Admin Home');
    await press(hr, /Add an office/);
    await hr.getByRole('radio', { name: 'Allow browsers too' }).click();
    await fillAll(hr, { Name: 'Makati', Latitude: MAKATI.lat, Longitude: MAKATI.lng });
    await press(hr, 'Save');
    for (const preset of ['Add common shifts', 'Add national holidays', 'Add the statutory types']) {
      await press(hr, preset);
      await expect(button(preset)).toBeHidden();
    }
    await press(hr, /Add a pay group/);
    await fillAll(hr, { Name: 'Staff', 'First period': '2026-06-01' });
    await press(hr, 'Save');
    await press(hr, 'Import a masterlist');
    await upload(hr, 'Choose a file', 'Masterlist.csv', MASTERLIST);
    await choose(hr, 'Office', 'Makati');
    await choose(hr, 'Shift', /^Day shift/);
    await choose(hr, 'Pay group', 'Staff');
    await press(hr, 'Import');
    await press(hr, 'Import another file');
    await press(hr, /Terminal log/);
    await upload(hr, 'Choose a file', 'attlog.dat', LOG.join('\n'));
    await choose(hr, 'Office', 'Makati');
    await fillAll(hr, { 'First day': '2026-06-01', 'Last day': '2026-06-30' });
    await press(hr, 'Import');
    await see(hr, 'Imported');
  });

  await test.step('a hire and a separation, by keyboard alone', async () => {
    const type = (label, keys) => tabTo(hr, hr.getByLabel(label, { exact: true }), keys);
    const option = (role, name) => hr.getByRole('dialog').getByRole(role, { name });
    await open('Admin Home');
    await tabTo(hr, button(/Hire someone/), '\n');
    for (const [label, keys] of Object.entries({
      'First name': 'Cora',
      'Last name': 'Castro',
      'Employee number': 'C3',
      'Hire date': '06292026',
    }))
      await type(label, keys);
    await tabTo(hr, button(/^Offices:/), '\n');
    await tabTo(hr, option('checkbox', 'Makati'), ' ');
    await hr.keyboard.press('Escape');
    await expect(button('Offices: Makati')).toBeFocused();
    await tabTo(hr, button(/^Shift:/), '\n');
    await tabTo(hr, option('radio', /^Day shift/), ' ');
    await type('Rate', '900');
    await tabTo(hr, button(/^Pay group:/), '\n');
    await tabTo(hr, option('radio', 'Staff'), ' ');
    await tabTo(hr, button('Save'), '\n');
    await see(hr, '₱900.00 a day');

    await hr.keyboard.press('Control+k');
    await expect(hr.getByRole('searchbox')).toBeFocused();
    await hr.keyboard.type('bautista\n');
    await see(hr, 'Ben Bautista');
    await expect(hr.getByRole('dialog')).toBeHidden();
    await tabTo(hr, button('Separate'), '\n');
    await type('Last day', '06202026');
    await choose(hr, 'Cause', 'Resignation');
    for (const step of [2, 3, 4]) {
      await tabTo(hr, button('Continue'), '\n');
      await see(hr, new RegExp(`^Step ${step} of 4`));
    }
    await see(hr, 'This takes paid time from days that 1 person already worked.');
    await tabTo(hr, button('Record separation'), '\n');
    await see(hr, 'Reason for leaving');
  });

  await test.step('the cutoff’s steps lead to an absence and a request', async () => {
    await open('Admin Home');
    await press(hr, /Review attendance/);
    await press(hr, /^Ana Abad, Wed, 3 Jun/);
    await press(hr, 'Enter punch');
    await fill(hr, 'Reason', 'The guard’s logbook');
    await press(hr, 'Save punch');
    await see(hr, '8 h');
    await press(hr, 'Next day');
    await press(hr, 'File request');
    await hr.getByRole('radio', { name: 'Official business' }).click();
    await fill(hr, 'Reason', 'Client visit');
    await press(hr, 'Submit request');
    await see(hr, /^Sent to/);
    await open('Admin Home');
    await press(hr, /Settle requests/);
    await see(hr, 'Only those in the 1–15 Jun 2026 cutoff of Staff.');
    await open('Admin Home');
    await press(hr, /Requests for you/);
    await press(hr, 'Approve');
    await hr.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
    await see(hr, 'No requests');
  });

  async function post(cutoff, gross) {
    await open('Admin Home');
    await see(hr, `Cutoff ${cutoff}`);
    await press(hr, /Compute the draft/);
    await press(hr, 'Compute');
    await see(hr, gross);
    await press(hr, 'Post payroll');
    await press(hr, 'Post');
    await see(hr, /payslips sent/);
  }

  // Each worked 13 days, Independence Day among them at double pay.
  await test.step('the first cutoff', () => post('1–15 Jun 2026', '₱22,400.00'));

  await test.step('a rostered rest day, and the second cutoff with its final pay', async () => {
    await open('Roster');
    await hr.getByRole('radio', { name: 'Rest day', exact: true }).click();
    await press(hr, /^Ana Abad, Mon, 29 Jun/);
    await publishRoster(hr);
    // Ana: 13 days and ₱240 for the rest day. Ben: 5 days, a twelfth of his 18, and 7.167 days of unused leave.
    await post('16–30 Jun 2026', '₱21,573.60');
  });

  await test.step('the leaver is deactivated, and later asks to be erased', async () => {
    await open('Employees');
    await hr.getByRole('row', { name: /Bautista/ }).click();
    await press(hr, 'Deactivate');
    await press(hr.getByRole('dialog'), 'Deactivate');
    await press(hr, 'Record a deletion request');
    await hr.getByRole('row', { name: /Bautista.*Waiting/ }).click();
    await hr.getByRole('checkbox', { name: /^I understand/ }).click();
    await press(hr, 'Erase their data');
    await see(hr, 'Their data is erased');
  });
});
