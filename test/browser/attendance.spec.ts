import { expect } from '@playwright/test';
import { shiftApi } from '@/shared/api/shifts';
import { manila, setUpCompany } from '@/test/support/company';
import { choose, DESKTOP, fill, press, pressBack, see, signIn, test } from './fixtures';

test('HR docks a gap, takes it back, enters an out after midnight, and reviews absences together', async ({
  server,
  openDevice,
}) => {
  const { hire, admin } = await setUpCompany(server);
  const ana = await hire({ lastName: 'Abad' });
  server.clock.set(manila('2026-06-06 09:00'));
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 11:00 out', '2026-06-01 15:00 in', '2026-06-01 17:00 out');
  await ana.enter('2026-06-04 08:00 in', '2026-06-04 17:00 out', '2026-06-05 08:00 in');
  const page = await openDevice({ viewport: DESKTOP });
  await signIn(page, server, admin.email);
  await page.getByRole('navigation').getByRole('button', { name: 'Attendance', exact: true }).click();

  await press(page, 'Ana Abad, Mon, 1 Jun: Long gap');
  await press(page, 'Dock');
  await fill(page, 'Reason', 'A personal errand');
  await press(page, 'Dock the gap');
  await see(page, '5 h');
  await press(page, 'Undo');
  await press(page, 'Excuse');
  await see(page, 'Long gap, excused');
  await pressBack(page);

  await press(page, 'Ana Abad, Fri, 5 Jun: No clock-out');
  await press(page, 'Enter punch');
  await fill(page, 'Time out', '00:30');
  await see(page, /^Sat, 6 Jun.*12:30 AM/);
  await press(page, 'Out a day earlier');
  await see(page, /The out would count for Thu, 4 Jun/);
  await press(page, 'Out a day later');
  await fill(page, 'Reason', 'The guard’s logbook');
  await press(page, 'Save punch');
  await see(page, /^12:30 AM \(Sat, 6 Jun/);
  await pressBack(page);

  await press(page, 'Review 2 absences');
  await press(page, 'Mark as reviewed');
  await page.getByRole('radio', { name: 'With exceptions' }).click();
  await see(page, 'No exceptions');
});

test('HR clears a cutoff’s exceptions from the keyboard, and rosters a week', async ({ server, openDevice }) => {
  const { hr, hire, admin } = await setUpCompany(server);
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  const ana = await hire({ lastName: 'Abad' });
  const noel = await hire({ firstName: 'Noel', lastName: 'Yap', shiftId: night.id });
  server.clock.set(manila('2026-06-03 07:00'));
  await ana.enter('2026-06-01 08:00 in', '2026-06-02 08:00 in', '2026-06-02 17:00 out');
  await noel.enter('2026-06-01 22:00 in', '2026-06-02 06:00 out', '2026-06-02 08:00 in', '2026-06-02 17:00 out');
  const page = await openDevice({ viewport: DESKTOP });
  const cell = (name) => page.getByRole('button', { name, exact: true });
  await signIn(page, server, admin.email);

  await page.getByRole('navigation').getByRole('button', { name: 'Attendance', exact: true }).click();
  await cell('Noel Yap, Tue, 2 Jun: Nothing yet').press('ArrowUp');
  await page.keyboard.press('ArrowLeft');
  await expect(cell('Ana Abad, Mon, 1 Jun: No clock-out')).toBeFocused();
  await page.keyboard.press('Enter');
  await press(page, 'Enter punch');
  await fill(page, 'Reason', 'The guard’s logbook');
  await press(page, 'Save punch');
  await see(page, '8 h');
  await pressBack(page);
  await expect(cell('Ana Abad, Mon, 1 Jun: Present')).toBeFocused();

  await cell('Noel Yap, Mon, 1 Jun: A punch fits no shift').click();
  await press(page, 'Roster Day shift');
  await see(page, 'Shift rostered');
  await pressBack(page);
  await expect(cell('Noel Yap, Tue, 2 Jun: Present')).toBeVisible();
  await page.getByRole('radio', { name: 'With exceptions' }).click();
  await see(page, 'No exceptions');

  await page.getByRole('navigation').getByRole('button', { name: 'Roster', exact: true }).click();
  await cell('Ana Abad, Sat, 6 Jun: Rest day').dblclick();
  await choose(page, 'Shift', 'Night');
  await page.getByRole('checkbox', { name: /^Rest day/ }).click();
  await press(page, 'Save');
  await press(page, 'Next week');
  await see(page, '8–14 Jun 2026');
  await press(page, 'Copy last week');
  await expect(cell('Ana Abad, Sat, 13 Jun: Rest-day work, Night, draft')).toBeVisible();

  await press(page, 'Add rotation');
  await choose(page, 'Step 1', 'Night');
  await press(page, /^People:/);
  await page.getByRole('checkbox', { name: /Ana Abad/ }).click();
  await press(page, 'Done');
  await fill(page, 'Last day', '2026-06-30');
  await press(page, 'Add to draft');
  await expect(cell('Ana Abad, Fri, 12 Jun: Night, draft')).toBeVisible();
});
