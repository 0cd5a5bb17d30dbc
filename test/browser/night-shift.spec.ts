import { expect } from '@playwright/test';
import { punchReviewApi } from '@/shared/api/punch-review';
import { HOUR_MS } from '@/shared/calendar';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { openTab, press, punch, punchState, see, signIn, test } from './fixtures';

test('a night worker puts the phone’s clock right, is In past midnight, and gets a dark clock-out accepted', async ({
  server,
  openDevice,
  camera,
}) => {
  const { hr, hire } = await setUpCompany(server, { shift: { name: 'Night shift', start: '22:00', end: '06:00' } });
  const noel = await hire({ face: faces.own });
  const phone = await openDevice();
  async function passTo(time) {
    server.clock.set(manila(time));
    await phone.clock.setSystemTime(manila(time));
  }
  server.clock.set(manila('2026-06-01 21:50'));
  await phone.clock.setSystemTime(+server.clock.now() + HOUR_MS);
  await signIn(phone, server, noel.email);
  await see(phone, 'Night shift');
  await passTo('2026-06-01 21:51');
  await punch(phone, camera, 'Clock In');
  for (const text of ['Accepted', /^9:5\d PM$/]) await see(phone, text);

  await passTo('2026-06-02 06:01');
  await phone.goto('/me');
  await expect(punchState(phone)).toHaveText('In');
  await punch(phone, camera, 'Clock Out', faces.inTheDark);
  await see(phone, 'Too dark');
  await press(phone, 'Back to Home');
  await openTab(phone, 'Time');
  await press(phone, /^Mon, 1 Jun/);
  await see(phone, 'Punches');
  await press(phone, 'Send to HR');
  await see(phone, /^Sent to HR\. If HR accepts it/);

  const [{ id }] = (await hr(punchReviewApi.queue, {})).rows;
  await hr(punchReviewApi.accept, { id, reason: 'The gate’s lamp is out' });
  await phone.goto('/me/messages');
  await press(phone, /Your clock-out was accepted by HR/);
  for (const text of ['Mon, 1 Jun', /Tue, 2 Jun, 6:0\d AM/]) await see(phone, text);
});
