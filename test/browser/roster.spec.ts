import { expect } from '@playwright/test';
import { chainSetApi } from '@/shared/api/approval-chains';
import { messageApi } from '@/shared/api/messages';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { manila } from '@/test/support/company';
import { setUpPayroll } from '@/test/support/payroll';
import { choose, DESKTOP, fill, openTab, press, publishRoster, see, signIn, test } from './fixtures';

async function signInInFilipino(page, server, email) {
  await signIn(page, server, email);
  await openTab(page, 'More');
  await page.getByRole('radio', { name: 'Filipino' }).click();
  await see(page, 'Account mo');
  await openTab(page, 'Home');
}

test('a manager publishes a week, two workers swap a shift in Filipino, and both are paid for what they worked', async ({
  server,
  openDevice,
}) => {
  const { hr, hire, appoint, office, run } = await setUpPayroll(server, {}, '2026-06-01 18:00');
  await hr(shiftApi.create, { name: 'Night', start: '21:00', end: '06:00', breakStart: '01:00' });
  await hr(chainSetApi.set, { tier1Superior: 'supervisor' });
  const marco = await hire({ firstName: 'Marco', lastName: 'Yap' });
  const crew = { supervisorId: marco.id, deviceLimit: 2 };
  const ana = await hire({ ...crew, lastName: 'Abad' });
  const ben = await hire({ ...crew, firstName: 'Ben', lastName: 'Bautista' });
  await hire({ firstName: 'Cora', lastName: 'Cruz' });
  const manager = await appoint({ role: 'branch_manager', reach: 'offices', within: [office.id] }, { lastName: 'Uy' });
  const anas = await openDevice();
  const bens = await openDevice();

  await test.step('a branch manager paints, drags, types and pastes next week, and publishes it', async () => {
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
    expect(letters).toEqual(['NN-NNN-', '-DDNN--', '-DDNN--', 'DDDDD--', 'DDDDD--']);
    expect((await ana.call(messageApi.list, {})).rows).toMatchObject([{ title: 'Your schedule has changed' }]);
  });

  await test.step('Ben asks for the night that Ana was given', async () => {
    await signInInFilipino(bens, server, ben.email);
    await press(bens, /Bukas ang susunod mong shift/);
    await press(bens, /^Mar, 9 Hun: Day shift/);
    await press(bens, 'Makipag-swap sa katrabaho');
    await choose(bens, 'Katrabaho', /Ana Abad/);
    await see(bens, 'Dagdag na ₱70.00 sa sahod mo');
    await fill(bens, 'Dahilan', 'Enrolment ng anak ko');
    await press(bens, 'I-submit ang request');
    await see(bens, 'May naghihintay na request');
  });

  await test.step('Ana sees what it costs her, and agrees', async () => {
    await signInInFilipino(anas, server, ana.email);
    await press(anas, /makipag-swap ng shift sa iyo ni Ben Bautista/);
    await see(anas, 'Bawas na ₱70.00 sa sahod mo');
    await press(anas, 'Pumayag sa swap');
    await see(anas, 'Naghihintay kay Marco Yap');
  });

  await test.step('Marco is warned of the short turnaround, and approves', async () => {
    const marcos = await openDevice();
    await marcos.goto('/me/approvals');
    await signIn(marcos, server, marco.email);
    await see(marcos, 'This leaves Ben Bautista too little rest');
    await press(marcos, 'Approve');
    await press(marcos, 'Approve request');
    await see(marcos, 'Request approved');
    await bens.reload();
    await expect(bens.getByRole('button', { name: /^Mar, 9 Hun: Night.*Nabago/s })).toBeVisible();
  });

  await test.step('each works the other’s shift, and their payslips say so', async () => {
    server.clock.set(manila('2026-06-16 19:00'));
    await ana.work('2026-06-09');
    await ben.enter('2026-06-09 21:00 in', '2026-06-10 06:00 out');
    const payslips = await run('2026-06-15');
    const [hers, his] = [ana, ben].map(({ id }) => payslips.find(({ employeeId }) => employeeId === id));
    expect([hers.gross, his.gross]).toEqual([800_00, 870_00]);
    await anas.goto(`/me/payslips/${hers.id}`);
    await see(anas, 'Pumasok ka nang 1 araw sa ₱800 kada araw.');
    await bens.goto(`/me/payslips/${his.id}`);
    await see(bens, 'Dagdag dahil sa trabaho sa gabi: 7 oras sa ₱10 kada oras.');
  });
});
