import { expect, test } from 'vitest';
import { importFile } from '@/dev/company/files';
import { auditApi } from '@/shared/api/audit';
import { payChangeApi } from '@/shared/api/pay-changes';
import { ownAmountApi, payItemApi, quantityApi } from '@/shared/api/pay-items';
import { undoApi } from '@/shared/api/undo';
import { refusalOf, serverForTests } from '@/test/support/api';
import { problemsOf } from '@/test/support/imports';
import { COMMISSION, itemsOn, MEAL, RICE, setUpItems } from '@/test/support/pay-items';
import { SALARIED } from '@/test/support/payroll';

const server = serverForTests();
const TRIPS = { name: 'Trips', basis: 'quantity', amount: 150_00, taxKind: 'taxable' };
const statusOf = async (call) => (await refusalOf(call)).status;

test('a cutoff’s figure replaces what was there, unless a colleague changed it, and can be undone', async () => {
  const { hr, hire, give, run, payGroup } = await setUpItems(server);
  const ana = await hire({ ...SALARIED, hiredOn: '2026-06-08' });
  const { id, enter } = await give(TRIPS);
  const sheet = async () => (await hr(quantityApi.sheet, { id, payGroupId: payGroup.id })).rows;
  const type = (quantity, seen) =>
    hr(quantityApi.set, {
      id,
      entries: [{ employeeId: ana.id, date: '2026-06-01', through: '2026-06-15', quantity, seen }],
    });
  await enter(ana, { '2026-06-09': 1, '2026-06-10': 1.5 });
  expect((await refusalOf(type(4, 0))).code).toBe('edited_meanwhile');
  expect((await refusalOf(enter(ana, { '2026-06-01': 1 }))).code).toBe('no_effect');
  const { undoId } = await type(4, 2.5);
  expect(await sheet()).toMatchObject([{ entries: [{ date: '2026-06-08', quantity: 4 }], worth: 600_00 }]);
  await hr(undoApi.undo, { id: undoId });
  expect(itemsOn((await run('2026-06-01'))[0])).toEqual({ Trips: 375_00 });
});

test('an import corrects and never adds, and asks before it could pay twice', async () => {
  const { hr, hire, give, run } = await setUpItems(server);
  await hire(SALARIED);
  await hire(SALARIED);
  await give(TRIPS);
  const commission = await give(COMMISSION);
  const wide = 'Employee no,Trips,Commission\nE1,3,"1,500.50"\nE2,,700';
  const choices = { date: '2026-06-15' };
  expect(await importFile(hr, 'quantities', wide, choices)).toEqual({ 'New figures': 3, 'Changed figures': 0 });
  expect(await importFile(hr, 'quantities', wide, choices)).toEqual({ 'New figures': 0, 'Changed figures': 0 });

  const sales = 'Employee no,Date,Amount\nE2,2026-06-03,400\nE2,2026-06-03,500';
  expect(await problemsOf(hr, 'quantities', sales)).toEqual([expect.stringContaining('which pay item')]);
  expect(await problemsOf(hr, 'quantities', sales, { payItemId: commission.id })).toEqual([
    expect.stringContaining('already has ₱700.00 of Commission'),
    expect.stringContaining('Row 2 also gives'),
  ]);
  await importFile(hr, 'quantities', sales, {
    payItemId: commission.id,
    answers: { repeat: 'add', correction: 'correct' },
  });
  expect((await run('2026-06-01')).map(itemsOn)).toEqual([
    { Trips: 450_00, Commission: 1500_50 },
    { Commission: 900_00 },
  ]);
});

test('one pay group’s officer neither pays nor sees another through an office’s item, and a checker sees each change', async () => {
  const { hr, hire, appoint, give, draft, run, addGroup, office, payGroup } = await setUpItems(server);
  const board = await addGroup('Board', {});
  const director = await hire({ ...SALARIED, lastName: 'Zobel', payGroupId: board.id });
  const paolo = await appoint({ role: 'payroll_officer', reach: 'payGroups', within: [payGroup.id] }, SALARIED);
  const officer = paolo.asStaff;
  const atTheOffice = { officeIds: [office.id] };
  const car = await give({ ...MEAL, name: 'Car' }, { payGroupIds: [board.id] });
  const trips = await give(TRIPS, atTheOffice);
  const rice = await give(RICE, atTheOffice, officer);
  await rice.change({ amount: 2200_00 });

  const listed = await officer(payItemApi.list, {});
  expect(listed.rows.map(({ name, changeable, givenTo }) => [name, changeable, givenTo])).toEqual([
    ['Rice', true, ['Makati']],
    ['Trips', false, []],
  ]);
  expect(
    JSON.stringify([await officer(payItemApi.people, { id: trips.id }), await officer(auditApi.list, {})]),
  ).not.toMatch(/Zobel|"Car"/);
  expect([
    await statusOf(car.read(officer)),
    await statusOf(trips.change({ amount: 1 }, officer)),
    await statusOf(officer(payItemApi.archive, { id: trips.id, archived: true })),
    await statusOf(officer(payItemApi.remove, { id: trips.id })),
    await statusOf(rice.change({ withinPayGroupIds: [board.id] })),
    await statusOf(rice.change({ employeeIds: [director.id] })),
    await statusOf(rice.setOwn(director, '2026-06-01', 1)),
    await statusOf(officer(ownAmountApi.set, { id: car.id, employeeId: paolo.id, from: '2026-06-01', amount: 1 })),
    await statusOf(officer(quantityApi.sheet, { id: trips.id, payGroupId: board.id })),
    await statusOf(
      officer(quantityApi.set, {
        id: trips.id,
        entries: [{ employeeId: director.id, date: '2026-06-01', quantity: 1 }],
      }),
    ),
  ]).toEqual([404, 403, 403, 403, 422, 422, 404, 404, 404, 404]);
  expect((await run('2026-06-01', board.id)).map(itemsOn)).toEqual([{ Car: 550_00 }]);

  const { rows } = await hr(payChangeApi.list, { id: await draft('2026-06-01'), kind: 'pay_item' });
  expect(rows[0]).toMatchObject({
    own: true,
    before: 'Rice: ₱2,000.00 a month from 1 Jun 2026, De minimis: Rice, no contributions',
    after: 'Rice: ₱2,200.00 a month from 1 Jun 2026, De minimis: Rice, no contributions',
  });
});
