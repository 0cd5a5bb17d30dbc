import { expect } from '@playwright/test';
import { rateApi } from '@/shared/api/employees';
import { atBdo, setUpMakerAndChecker } from '@/test/support/maker-checker';
import { DESKTOP, fill, press, pressBack, see, signIn, test } from './fixtures';

test('a maker submits a run, a checker sends it back and then approves it, and only then is it posted', async ({
  server,
  openDevice,
}) => {
  const { maker, ana, paolo, carla, compute } = await setUpMakerAndChecker(server, { now: '2026-06-16 09:00' });
  const ownRaise = { id: paolo.id, from: '2026-06-01', kind: 'daily', amount: 950_00 };
  await maker(rateApi.set, ownRaise);
  const id = await compute('2026-06-01');
  const desk = await openDevice({ viewport: DESKTOP });
  const phone = await openDevice();
  async function submit() {
    await press(desk, 'Submit for approval');
    await press(desk, 'Submit');
    await see(desk, 'Helen Ramos or Carla Santos can approve it.');
  }

  await test.step('the maker can submit, and not post', async () => {
    await desk.goto(`/hr/payroll/${id}`);
    await signIn(desk, server, paolo.email);
    await submit();
    await expect(desk.getByRole('button', { name: 'Post payroll' })).toBeDisabled();
  });

  await test.step('the checker finds the raise that he gave himself, and sends the run back', async () => {
    await phone.goto('/hr');
    await signIn(phone, server, carla.email);
    await press(phone, /1–15 Jun 2026.*Waits for approval/);
    await press(phone, /Changed for themselves/);
    await see(phone, '₱950.00 a day from 1 Jun 2026');
    await pressBack(phone);
    await press(phone, 'Send back');
    await fill(phone, 'What should be corrected', 'Nobody agreed to your raise');
    await press(phone, 'Send it back');
    await see(phone, /^Sent back by Carla Santos/);
  });

  await test.step('he takes it out, she approves, and he posts', async () => {
    await maker(rateApi.remove, ownRaise);
    await press(desk, 'Compute again');
    await see(desk, '“Nobody agreed to your raise”');
    await submit();
    await phone.reload();
    await press(phone, 'Approve payroll');
    await press(phone, 'Approve');
    await see(phone, /^Approved by Carla Santos/);
    await desk.reload();
    await press(desk, 'Post payroll');
    await press(desk, 'Post');
    await see(desk, '3 payslips sent');
  });

  await test.step('an account that changes after that waits for her too', async () => {
    await ana.change(atBdo(9));
    await phone.reload();
    await see(phone, /^Changed from BDO 000000000001 to BDO 000000000009 by Helen Ramos/);
    await press(phone, 'Confirm pay');
    await press(phone, 'Confirm');
    await expect(phone.getByText('Pay that waits for a checker')).toHaveCount(0);
  });
});
