import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';
import { manila } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { addOfficeShiftAndPayGroup } from './checklist';
import { choose, DESKTOP, fillAll, openTab, press, punch, punchState, see, signIn, test } from './fixtures';

test('from an empty database to a payslip, through the screens', async ({ server, openDevice, camera }) => {
  const hr = await openDevice({ viewport: DESKTOP });
  const phone = await openDevice();

  await test.step('the operator makes an administrator, who signs in', async () => {
    execFileSync('npm', ['run', '-s', 'cli', '--', 'create-admin', 'hr@example.test'], {
      env: { ...process.env, ...server.environment },
    });
    await signIn(hr, server, 'hr@example.test');
    await see(hr, 'Set up your company');
  });

  await test.step('HR adds an office, a shift and a pay group', () => addOfficeShiftAndPayGroup(hr));

  await test.step('HR adds and enrols an employee', async () => {
    await press(hr, /Add your people/);
    await fillAll(hr, {
      'First name': 'Ana',
      'Last name': 'Peña',
      'Employee number': '00123',
      'E-mail': 'ana@example.test',
      'Hire date': '2025-01-06',
      Rate: '800',
    });
    await press(hr, /^Offices:/);
    await hr.getByRole('checkbox', { name: 'Makati' }).click();
    await press(hr, 'Done');
    await choose(hr, 'Shift', 'Day shift');
    await choose(hr, 'Pay group', 'Staff');
    await press(hr, 'Save');

    await press(hr, 'Add reference photos');
    const firstPhoto = hr.getByRole('button', { name: 'Choose a photo' }).first();
    const [chooser] = await Promise.all([hr.waitForEvent('filechooser'), firstPhoto.click()]);
    await chooser.setFiles({ name: 'ana.jpg', mimeType: 'image/jpeg', buffer: await faces.own.reference() });
    await see(hr, 'Choose another');
    await hr.getByRole('checkbox', { name: 'The employee has consented' }).click();
    await press(hr, 'Enrol');
    await see(hr, 'Enrolled');
  });

  await test.step('another person’s face is rejected, and her own clocks in and out', async () => {
    server.clock.set(manila('2026-06-01 08:00'));
    await signIn(phone, server, 'ana@example.test');
    await punch(phone, camera, 'Clock In', faces.stranger);
    await see(phone, 'Face mismatch');
    await press(phone, 'Back to Home');

    await punch(phone, camera, 'Clock In');
    await see(phone, 'Accepted');
    await press(phone, 'Done');
    await expect(punchState(phone)).toHaveText('In');

    server.clock.set(manila('2026-06-01 17:00'));
    await phone.reload();
    await punch(phone, camera, 'Clock Out');
    await see(phone, 'Accepted');
    await press(phone, 'Done');
    await openTab(phone, 'Time');
    await expect(phone.getByRole('button', { name: /Mon, 1 Jun/ }).last()).toContainText('8 h');
  });

  await test.step('HR runs and posts the cutoff', async () => {
    server.clock.set(manila('2026-06-16 09:00'));
    await hr.goto('/hr/payroll');
    await signIn(hr, server, 'hr@example.test');
    await hr.getByRole('row', { name: '1–15 Jun 2026' }).click();
    await press(hr, 'Compute');
    await expect(hr.getByRole('row', { name: 'Ana Peña' })).toContainText('₱398.17');
    await press(hr, 'Post payroll');
    await press(hr, 'Post');
    await see(hr, 'Payroll posted');
  });

  await test.step('she reads her payslip', async () => {
    await openTab(phone, 'Payslips');
    await press(phone, /1–15 Jun 2026/);
    await see(phone, '₱398.17');
    await press(phone, /Basic pay/);
    await see(phone, /8 h × ₱100.00 = ₱800.00/);
  });
});
