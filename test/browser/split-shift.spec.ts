import { expect } from '@playwright/test';
import { attendanceApi } from '@/shared/api/attendance';
import { requestApi } from '@/shared/api/requests';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { DESKTOP, fill, press, punch, punchState, see, signIn, test } from './fixtures';

const SPLIT = {
  name: 'Split shift',
  start: '06:00',
  end: '20:00',
  breakStart: '10:00',
  breakMin: 360,
  gapsUnpaid: true,
};

test('a cook files a missed in and takes the break, while HR watches Who is in', async ({
  server,
  openDevice,
  camera,
}) => {
  const { admin, hr, hire } = await setUpCompany(server, { shift: SPLIT });
  const cook = await hire({ face: faces.own });
  server.clock.set(manila('2026-06-01 08:40'));
  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, admin.email);
  await see(desk, 'Admin Home');
  await desk.clock.install();
  await desk.goto('/hr/who-is-in');
  await see(desk, 'Not in');

  const phone = await openDevice();
  async function openHomeAt(time) {
    server.clock.set(manila(time));
    await phone.goto('/me');
  }
  await signIn(phone, server, cook.email);
  for (const text of ['No clock-in for 6:00 AM', /4:00 PM – 8:00 PM/]) await see(phone, text);
  await press(phone, 'File missed clock-in');
  await fill(phone, 'Reason', 'Flat battery');
  await press(phone, 'Submit request');
  await phone.waitForURL('/me/requests');

  await openHomeAt('2026-06-01 10:00');
  await expect(punchState(phone)).toHaveText('In');
  const [{ id }] = (await hr(requestApi.all, {})).rows;
  await hr(requestApi.decideAsAdmin, { id, action: 'approve' });
  await desk.clock.fastForward(30_000);
  await see(desk, 'On time');

  await punch(phone, camera, 'Start break');
  await see(phone, 'Accepted');
  await openHomeAt('2026-06-01 16:00');
  await expect(punchState(phone)).toHaveText('On break');
  await see(phone, 'Worked 4 h · Break 6 h of 6 h');
  await punch(phone, camera, 'End break');
  await see(phone, 'Accepted');
  expect(await hr(attendanceApi.day, { employeeId: cook.id, date: '2026-06-01' })).toMatchObject({ regularMin: 240 });

  await openHomeAt('2026-06-01 19:58');
  await see(phone, 'Clock Out');
  await expect(phone.getByRole('button', { name: 'Start break' })).toHaveCount(0);
});
