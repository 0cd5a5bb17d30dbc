import { expect } from '@playwright/test';
import { messageApi } from '@/shared/api/messages';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { setUpCompany } from '@/test/support/company';
import { DESKTOP, press, publishRoster, see, signIn, test } from './fixtures';

test('a branch manager paints, drags, types and pastes a week, and publishes it', async ({ server, openDevice }) => {
  const { hr, hire, appoint, office } = await setUpCompany(server);
  await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  const ana = await hire({ lastName: 'Abad' });
  await hire({ firstName: 'Ben', lastName: 'Bautista' });
  await hire({ firstName: 'Cora', lastName: 'Cruz' });
  const manager = await appoint({ role: 'branch_manager', reach: 'offices', within: [office.id] }, { lastName: 'Uy' });
  const page = await openDevice({ viewport: DESKTOP });
  await signIn(page, server, manager.email);
  await page.getByRole('navigation').getByRole('button', { name: 'Roster', exact: true }).click();
  await press(page, 'Next week');
  const day = (name, date, shown = '') =>
    page.getByRole('button', { name: new RegExp(`${name}, ..., ${date} Jun: ${shown}`) });
  const keys = async (...pressed) => {
    for (const key of pressed) await page.keyboard.press(key);
  };

  await expect(day('Abad', 8)).toBeVisible();
  await page.getByRole('radio', { name: 'Night' }).click();
  await press(page, /^Ana Abad \d/);
  await see(page, /^Draft saved/);
  await day('Bautista', 8).dragTo(day('Bautista', 9));
  await expect(day('Bautista', 10, 'Day shift. Only 2 h of rest')).toBeVisible();
  await press(page, 'Undo change');
  await page.getByRole('radio', { name: 'Move' }).click();
  await day('Abad', 13).dragTo(day('Abad', 10));

  await day('Bautista', 8).click();
  await page.keyboard.type('r1122r');
  await keys('Control+Shift+ArrowLeft', 'Control+c');
  await day('Cruz', 8).click();
  await keys('Control+v', 'Delete', 'Control+z');
  await see(page, 'Draft saved: 12 days of 3 people');
  expect((await ana.call(messageApi.list, {})).total).toBe(0);

  await publishRoster(page);
  await see(page, 'Published, and 3 people told');
  const { rows } = await hr(rosterApi.week, { week: '2026-06-08', officeId: office.id });
  const letters = rows.map(({ days }) => days.map(({ restDay, shift }) => (restDay ? '-' : shift.name[0])).join(''));
  expect(letters).toEqual(['NN-NNN-', '-DDNN--', '-DDNN--', 'DDDDD--']);
  expect((await ana.call(messageApi.list, {})).rows).toMatchObject([{ title: 'Your schedule has changed' }]);
});
