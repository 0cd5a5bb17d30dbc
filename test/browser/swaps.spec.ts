import { expect } from '@playwright/test';
import { manila } from '@/test/support/company';
import { setUpCrew } from '@/test/support/crew';
import { choose, fill, openTab, press, see, signIn, test } from './fixtures';

async function signInInFilipino(page, server, email) {
  await signIn(page, server, email);
  await openTab(page, 'More');
  await page.getByRole('radio', { name: 'Filipino' }).click();
  await see(page, 'Account mo');
  await openTab(page, 'Home');
}

test('two workers swap a shift in Filipino, and both are paid for what they worked', async ({ server, openDevice }) => {
  const { ana, ben, marco, payThrough } = await setUpCrew(server);
  server.clock.set(manila('2026-06-01 18:00'));
  const anas = await openDevice();
  const bens = await openDevice();
  const marcos = await openDevice();

  await test.step('Ana asks Ben from her schedule', async () => {
    await signInInFilipino(anas, server, ana.email);
    await press(anas, /Bukas ang susunod mong shift/);
    await press(anas, /^Mar, 2 Hun: Day shift/);
    await press(anas, 'Makipag-swap sa katrabaho');
    await choose(anas, 'Katrabaho', /Ben Reyes/);
    await see(anas, 'Dagdag na ₱70.00 sa sahod mo');
    await fill(anas, 'Dahilan', 'Enrolment day at school');
    await press(anas, 'I-submit ang request');
    await see(anas, 'May naghihintay na request');
  });

  await test.step('Ben sees what it costs him, and agrees', async () => {
    await signInInFilipino(bens, server, ben.email);
    await press(bens, /makipag-swap ng shift sa iyo ni Ana Cruz/);
    await see(bens, 'Bawas na ₱70.00 sa sahod mo');
    await press(bens, 'Pumayag sa swap');
    await see(bens, 'Naghihintay kay Marco Uy');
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
    await expect(anas.getByRole('button', { name: /^Mar, 2 Hun: Night shift.*Nabago/s })).toBeVisible();
  });

  server.clock.set(manila('2026-06-03 09:00'));
  await ana.enter('2026-06-02 21:00 in', '2026-06-03 06:00 out');
  await ben.work('2026-06-02');
  expect((await payThrough('2026-06-15')).map(({ gross }) => gross)).toEqual([870_00, 800_00]);
});
