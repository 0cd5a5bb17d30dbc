import { expect } from '@playwright/test';
import { ne } from 'drizzle-orm';
import { showInOpenCamera } from '@/dev/chromium';
import { punches } from '@/server/db/schema/punches';
import { holdWaitsFrom, PUNCH_PATIENCE_MS } from '@/test/support/app-timers';
import { setUpCompany } from '@/test/support/company';
import { crowdOf, faces } from '@/test/support/faces';
import { DESKTOP, fill, press, see, signIn, test, turnHead } from './fixtures';

async function walkUp(tablet, face) {
  await showInOpenCamera(tablet, await face.selfie());
  await press(tablet, 'Clock in or out');
}

async function giveNumber(tablet, number) {
  await fill(tablet, 'Employee number', number);
  await press(tablet, 'Next');
}

test('30 people pass one kiosk, half of them offline, and a stranger is not let in', async ({ server, openDevice }) => {
  test.slow();
  const { admin, office, hire } = await setUpCompany(server);
  const crew = await Promise.all(crowdOf(30).map(async (face) => ({ ...(await hire({ face })), face })));
  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, admin.email);
  await see(desk, 'Needs attention');
  await desk.goto(`/hr/offices/edit/${office.id}`);
  await press(desk, 'Add a kiosk');
  await fill(desk, 'Kiosk name', 'Main gate');
  await desk.getByRole('radio', { name: 'It stays here' }).click();
  await press(desk, 'Make its code');

  const tablet = await openDevice({ permissions: ['camera'] });
  await tablet.evaluate(holdWaitsFrom, PUNCH_PATIENCE_MS);
  await press(tablet, 'Set up a kiosk');
  await fill(tablet, 'Pairing code', await desk.getByText(/^\d{4} \d{4} \d{4}$/).textContent());
  await press(tablet, 'Pair');
  await expect(tablet.getByRole('button', { name: 'Clock in or out' })).toBeEnabled();

  await walkUp(tablet, faces.stranger);
  await giveNumber(tablet, '1');
  await see(tablet, 'The number and the face don’t match.');
  await press(tablet, 'Try again');

  for (const { face, lastName } of crew.slice(0, 15)) {
    await walkUp(tablet, face);
    await expect(tablet.getByRole('dialog').getByText(`Ana ${lastName}`, { exact: true })).toBeVisible();
    await tablet.getByRole('button', { name: 'Clock In', exact: true }).dblclick();
    const outcome = await tablet.getByText(/You clocked in|turn your head/).textContent();
    if (outcome.includes('turn')) await turnHead(tablet, face);
    await see(tablet, /You clocked in at/);
  }

  await tablet.context().setOffline(true);
  const offline = crew.slice(15).map(({ face, employeeNo }) => [face, employeeNo.slice(1)]);
  const mistyping = offline.pop();
  for (const [face, number] of [...offline, [mistyping[0], '3'], [faces.stranger, '16']]) {
    await walkUp(tablet, face);
    await giveNumber(tablet, number);
    await press(tablet, 'Clock In');
    await see(tablet, /Your clock-in at .* is saved/);
  }
  await see(tablet, /16 punches are saved here/);
  expect(await tablet.evaluate(() => JSON.stringify(localStorage))).not.toContain('Cruz');

  await tablet.goto('about:blank');
  await tablet.context().setOffline(false);
  await tablet.goto('/hr/payroll');
  const checkedPunches = () => server.context.db.select().from(punches).where(ne(punches.status, 'pending_sync'));
  await expect.poll(checkedPunches, { timeout: 120_000 }).toHaveLength(30);
  await see(tablet, /punches did not count/);

  await desk.goto('/hr/punches');
  await see(desk, 'Rejected at a kiosk');
  await see(desk, 'Main gate');
  await desk.getByRole('tab', { name: 'Wrong numbers · 1' }).click();
  await see(desk, `Ana ${crew.at(-1).lastName}`);
  await press(desk, 'Say whose it is');
  await press(desk, 'Accept the punch');
  await see(desk, 'Every kiosk punch has its person');

  const stored = await checkedPunches();
  const strangers = stored.filter(({ rejectReason }) => rejectReason === 'face_mismatch');
  expect(strangers).toMatchObject([{ employeeId: crew[15].id, status: 'rejected' }]);
  const honest = stored.filter((punch) => !strangers.includes(punch));
  expect(honest.map(({ employeeId }) => employeeId).sort()).toEqual(crew.map(({ id }) => id).sort());
  // Offline, no head turn can save a selfie that fails liveness, as one of the real photos does. HR gets it.
  const uncounted = honest.filter(({ status }) => status !== 'accepted');
  expect(uncounted.length).toBeLessThanOrEqual(1);
  for (const punch of uncounted) expect(punch).toMatchObject({ rejectReason: 'not_live', inReview: true });
});
