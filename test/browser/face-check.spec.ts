import { expect } from '@playwright/test';
import { faceCheckApi } from '@/shared/api/face-check';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { DESKTOP, press, punch, punchState, see, signIn, standingAt, test, turnHead } from './fixtures';

test('a picture on a screen is refused, and the next try takes a head turn', async ({ server, openDevice, camera }) => {
  const ana = await (await setUpCompany(server)).hire({ face: faces.own });
  const phone = await openDevice();
  await signIn(phone, server, ana.email);
  await punch(phone, camera, 'Clock In', faces.onScreen);
  await see(phone, 'Looks like a print or a screen');

  await camera.show(faces.own);
  await press(phone, 'Try again');
  await press(phone, 'Take selfie');
  await turnHead(phone);
  await press(phone, 'Submit');
  await see(phone, 'Accepted');
});

test('an employee enrols, and HR accepts their dark selfie from the keyboard', async ({
  server,
  openDevice,
  camera,
}) => {
  const { admin, hire } = await setUpCompany(server);
  const ana = await hire();
  const [phone, desk] = [await openDevice(), await openDevice({ viewport: DESKTOP })];
  await signIn(phone, server, ana.email);
  await see(phone, 'Out');
  await camera.show(faces.own);
  await phone.goto('/me/reference-photo');
  await expect(phone.getByRole('button', { name: 'Open the camera' })).toBeDisabled();
  await phone.getByRole('checkbox', { name: /I consent/ }).click();
  for (const button of ['Open the camera', 'Take photo 1', 'Take photo 2', 'Take photo 3', 'Send to HR'])
    await press(phone, button);
  await see(phone, 'Waiting for HR');

  await signIn(desk, server, admin.email);
  await desk.getByText('Punch review', { exact: true }).first().click();
  await desk.getByRole('tab', { name: 'Reference photos · 1' }).click();
  await press(desk, 'Approve');
  await see(desk, 'No photos to look at');

  await phone.goto('/me');
  await punch(phone, camera, 'Clock In', faces.inTheDark);
  await see(phone, 'Too dark');
  await press(phone, 'Send to HR');
  await see(phone, 'Sent to HR');
  await press(phone, 'Try again');
  await expect(phone.getByRole('button', { name: 'Turn the screen light off' })).toBeVisible();

  await desk.goto('/hr/punches');
  await expect(desk.getByRole('button', { name: 'Accept', exact: true })).toBeEnabled();
  await desk.keyboard.press('a');
  await expect(desk.getByLabel('Reason', { exact: true })).toBeFocused();
  await desk.keyboard.type('A brownout at the gate\n');
  await see(desk, 'Nothing to review');
  await phone.goto('/me');
  await expect(punchState(phone)).toHaveText('In');
});

test('someone exempt is shown the way to the zone, and punches there with no camera', async ({
  server,
  openDevice,
}) => {
  const { hr, hire } = await setUpCompany(server);
  const ben = await hire();
  await hr(faceCheckApi.set, { id: ben.id, check: 'exempt', reason: 'Withheld consent' });
  const phone = await openDevice({ permissions: ['geolocation'], geolocation: standingAt(300) });
  await signIn(phone, server, ben.email);
  await press(phone, 'Clock In');
  await see(phone, 'The zone begins 200 m south of you.');

  await phone.context().setGeolocation(standingAt(60, 400));
  await press(phone, 'Try again');
  await see(phone, 'Accurate to 400 m so far');
  await phone.context().setGeolocation(standingAt(60));
  await press(phone, 'Submit');
  await see(phone, 'Accepted');
});
