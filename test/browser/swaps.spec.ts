import { expect } from '@playwright/test';
import { manila } from '@/test/support/company';
import { setUpCrew } from '@/test/support/crew';
import { choose, fill, press, see, signIn, test } from './fixtures';

test('two workers swap a shift, and both are paid for what they worked', async ({ server, openDevice }) => {
  const { ana, ben, marco, payThrough } = await setUpCrew(server);
  server.clock.set(manila('2026-06-01 18:00'));
  const anas = await openDevice();
  const bens = await openDevice();
  const marcos = await openDevice();

  await test.step('Ana asks Ben from her schedule', async () => {
    await signIn(anas, server, ana.email);
    await press(anas, /Your next shift is tomorrow/);
    await press(anas, /^Tue, 2 Jun: Day shift/);
    await press(anas, 'Swap with a colleague');
    await choose(anas, 'Colleague', /Ben Reyes/);
    await see(anas, 'Adds ₱70.00 to your pay');
    await fill(anas, 'Reason', 'Enrolment day at school');
    await press(anas, 'Submit request');
    await see(anas, 'Request pending');
  });

  await test.step('Ben sees what it costs him, and agrees', async () => {
    await signIn(bens, server, ben.email);
    await press(bens, /Ana Cruz asks to swap shifts with you/);
    await see(bens, 'Takes ₱70.00 off your pay');
    await press(bens, 'Agree to swap');
    await see(bens, 'Waiting for Marco Uy');
  });

  await test.step('Marco is warned of the short turnaround, and approves', async () => {
    await marcos.goto('/me/approvals');
    await signIn(marcos, server, marco.email);
    await see(marcos, 'This leaves Ana Cruz too little rest');
    await press(marcos, 'Approve');
    await press(marcos, 'Approve request');
    await see(marcos, 'Request approved');
  });

  await test.step('Ana’s schedule marks the change', async () => {
    await anas.reload();
    await expect(anas.getByRole('button', { name: /^Tue, 2 Jun: Night shift.*Changed/s })).toBeVisible();
  });

  server.clock.set(manila('2026-06-03 09:00'));
  await ana.enter('2026-06-02 21:00 in', '2026-06-03 06:00 out');
  await ben.work('2026-06-02');
  expect((await payThrough('2026-06-15')).map(({ gross }) => gross)).toEqual([870_00, 800_00]);
});
