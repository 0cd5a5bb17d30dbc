import { expect } from '@playwright/test';
import { employeeApi } from '@/shared/api/employees';
import { requestApi } from '@/shared/api/requests';
import { OVERTIME, setUpReportingLine } from '@/test/support/requests';
import { choose, DESKTOP, fill, press, see, signIn, test } from './fixtures';

test('requests go up the line, to a stand-in, and from a leaver to their successor', async ({ server, openDevice }) => {
  const { hr, hire, admin, ana, marco } = await setUpReportingLine(server);
  const noel = await hire({ firstName: 'Noel', lastName: 'Tan' });
  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, admin.email);
  await press(desk.getByRole('navigation'), 'Approval chains');
  await press(desk, 'Add approval chain');
  await desk.getByRole('radio', { name: 'Their supervisor' }).first().click();
  await desk.getByRole('radio', { name: 'The next one up' }).last().click();
  await see(desk, 'Marco Villanueva, then Grace Lim');
  await press(desk, 'Save');
  await expect(desk.getByRole('row', { name: /Whole company.*Their supervisor/ })).toHaveCount(4);
  await desk.goto(`/hr/employees/edit/${noel.id}`);
  await choose(desk, 'Reports to', 'Marco Villanueva');
  await press(desk, 'Save');
  await see(desk, 'Saved');

  const { id } = await ana.call(requestApi.file, OVERTIME);
  const phone = await openDevice();
  await signIn(phone, server, marco.email);
  await press(phone, /For you to decide/);
  await press(phone, 'Stand-in');
  await press(phone, 'Name a stand-in');
  await choose(phone, 'Stand-in', 'Noel Tan');
  await fill(phone, 'Last day', '2026-06-05');
  await press(phone, 'Save');
  await see(phone, 'Stand-in named');
  await desk.goto(`/hr/requests/${id}`);
  await see(desk, 'Waiting for Noel Tan, in place of Marco Villanueva');

  await hr(employeeApi.archive, { id: marco.id, archived: true });
  await desk.goto('/hr');
  await press(desk, /Approvers who have left/);
  await desk.getByRole('row', { name: /Marco Villanueva/ }).click();
  await press(desk, 'Hand over');
  await choose(desk, 'Who takes over', 'Noel Tan');
  await press(desk.getByRole('dialog'), 'Hand over');
  await see(desk, 'No request, chain or reporting line names them.');
  expect(await ana.call(requestApi.get, { id })).toMatchObject({ t1ApproverId: noel.id });
});
