import { expect, test } from 'vitest';
import { auditApi } from '@/shared/api/audit';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { employeeApi, rateApi, scheduleApi, separationApi } from '@/shared/api/employees';
import { employmentApi, termApi } from '@/shared/api/employments';
import { leavingApi } from '@/shared/api/leaving';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { deletionApi } from '@/shared/api/privacy';
import { shiftApi } from '@/shared/api/shifts';
import { wageRaiseApi } from '@/shared/api/wage-raises';
import { workforceApi } from '@/shared/api/workforce';
import { refusalOf, serverForTests } from '@/test/support/api';
import { withoutChanceDigits } from '@/test/support/chance-digits';
import { setUpConfidential } from '@/test/support/confidential';
import { LOAN } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();

const NEW_HIRE = { employeeNo: 'N1', firstName: 'Nina', lastName: 'Nuevo', hiredOn: '2026-06-01' };
const statusOf = async (call) => (await refusalOf(call)).status;
const messageOf = async (call) => (await refusalOf(call)).message;
const only = (...people) => ({ only: people.map(({ id }) => id), count: people.length });
const namesListed = async ({ call }, filters = {}) =>
  (await call(employeeApi.list, filters)).rows.map(({ name }) => name);

test('a list, its filters and its counts hold only the people and the fields in reach', async () => {
  const { hr, staff, inMakati, staffPayroll, ana, zed, executives, payGroup } = await setUpConfidential(server);
  const manager = await staff(inMakati('branch_manager'));
  expect(await manager.call(employeeApi.list, {})).toMatchObject({ total: 1, rows: [{ name: 'Ana Abad' }] });
  expect(await namesListed(manager, { search: 'Zamora' })).toEqual([]);
  expect(await namesListed(manager, { payGroupId: payGroup.id })).toEqual([]);
  expect(await namesListed(manager, { needs: 'government_numbers' })).toEqual([]);
  expect(await manager.call(workforceApi.departments, {})).toEqual(['Sales']);
  expect(await manager.call(workforceApi.needsOf, { id: ana.id })).toEqual(['face', 'invitation']);
  expect(await statusOf(manager.call(employeeApi.get, { id: zed.id }))).toBe(404);
  const card = await manager.call(employeeApi.get, { id: ana.id });
  expect(card).toMatchObject({ department: 'Sales', shiftId: ana.shiftId, restDays: ['sat', 'sun'] });
  for (const field of ['rate', 'payGroupId', 'bankAccount', 'sss', 'birthDate']) expect(card).not.toHaveProperty(field);
  const { events } = await manager.call(employmentApi.timeline, { id: ana.id });
  expect(events.map(({ kind }) => kind).sort()).toEqual(['department', 'hired', 'homeOfficeId', 'schedule']);

  const both = await staff('hr_officer', staffPayroll);
  expect(await both.call(employeeApi.get, { id: ana.id })).toEqual(await hr(employeeApi.get, { id: ana.id }));
  const { rows } = await both.call(employeeApi.list, {});
  expect(rows.flatMap(({ name, rate }) => (rate === undefined ? [] : [name, rate]))).toEqual(['Ana Abad', 800_00]);
  expect(await both.call(employeeApi.get, { id: zed.id })).toMatchObject({ tin: '987654321' });
  expect(await namesListed(both, { payGroupId: executives.id })).toEqual([]);
  expect(await both.call(workforceApi.permissionsOver, { id: zed.id })).not.toContain('pay');
  expect(await statusOf(both.call(rateApi.list, { id: zed.id }))).toBe(404);
});

test('each role saves its own part of the form, and the rest stays as stored', async () => {
  const { hr, staff, ana } = await setUpConfidential(server);
  const officer = await staff('hr_officer');
  const payroll = await staff('payroll_officer');
  const blanks = { rate: null, rateKind: 'daily', payGroupId: null, payMethod: 'cash', bankAccount: null };
  expect(await officer.edit(ana, { ...blanks, position: 'Clerk' })).not.toHaveProperty('rate');
  await payroll.edit(ana, { rate: 850_00, tin: '123456789' });
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({
    position: 'Clerk',
    rate: 850_00,
    tin: '123456789',
    payGroupId: ana.payGroupId,
    payMethod: 'bpi',
    bankAccount: '1112223334',
  });

  const rightGuess = await refusalOf(officer.edit(ana, { rate: 850_00 }));
  expect(rightGuess).toMatchObject({ status: 403, message: 'Your role can’t change the pay of this person.' });
  expect(await refusalOf(officer.edit(ana, { rate: 851_00 }))).toEqual(rightGuess);
  expect(await statusOf(officer.edit(ana, { role: 'admin' }))).toBe(403);
  expect(
    await statusOf(officer.call(employeeApi.create, { ...NEW_HIRE, email: 'n@example.test', role: 'admin' })),
  ).toBe(403);
  expect(await statusOf(payroll.edit(ana, { department: 'Stores' }))).toBe(403);
  const from = '2026-07-01';
  expect(await statusOf(officer.call(termApi.set, { id: ana.id, term: 'extraSavings', from, value: 500_00 }))).toBe(
    403,
  );
  expect(await statusOf(payroll.call(termApi.set, { id: ana.id, term: 'department', from, value: 'Stores' }))).toBe(
    403,
  );
});

test('HR hires without pay, and payroll gives the rate that the first payslip pays', async () => {
  const { staff, shift, payGroup, run } = await setUpConfidential(server);
  const officer = await staff('hr_officer');
  const payroll = await staff('payroll_officer');
  const nina = await officer.call(employeeApi.create, { ...NEW_HIRE, shiftId: shift.id, punchExempt: true });
  expect(await namesListed(payroll, { needs: 'rate' })).toEqual(['Nina Nuevo']);
  await payroll.edit(nina, { rateKind: 'monthly', rate: 30_000_00, payGroupId: payGroup.id });
  server.clock.set('2026-06-17T09:00:00+08:00');
  expect((await run('2026-06-01')).find(({ employeeId }) => employeeId === nina.id).gross).toBe(15_000_00);
});

test('HR separates, rehires and transfers without seeing or losing any pay', async () => {
  const { hr, staff, ana, zed, executives, addSister } = await setUpConfidential(server);
  const officer = await staff('hr_officer');
  const payroll = await staff('payroll_officer');
  await hr(deductionApi.create, { ...LOAN, employeeId: ana.id });
  const separation = { id: ana.id, separatedOn: '2026-06-05', leavingCause: 'redundancy' };
  expect(await statusOf(payroll.call(separationApi.set, separation))).toBe(403);
  await officer.call(separationApi.set, separation);
  await payroll.call(separationApi.set, { ...separation, exGratia: 7777_00 });
  await officer.call(separationApi.set, { ...separation, separatedOn: '2026-06-04' });
  expect((await ana.timeline()).employments).toMatchObject([{ separatedOn: '2026-06-04', exGratia: 7777_00 }]);
  expect((await officer.call(employmentApi.timeline, { id: ana.id })).employments).toMatchObject([{ exGratia: null }]);
  expect((await officer.call(leavingApi.openItems, separation)).loans).toEqual([]);
  expect((await payroll.call(leavingApi.openItems, separation)).loans).toHaveLength(1);

  expect(await statusOf(officer.call(employmentApi.rehire, { id: ana.id, hiredOn: '2026-06-08', rate: 900_00 }))).toBe(
    403,
  );
  await officer.call(employmentApi.rehire, { id: ana.id, hiredOn: '2026-06-08' });
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ rate: 800_00, payGroupId: ana.payGroupId });

  const sister = await addSister('2026-06-01');
  const transfer = { id: ana.id, hiredOn: '2026-06-10', employerId: sister.employerId };
  const moved = await officer.call(employmentApi.transfer, transfer);
  await officer.call(employmentApi.takeBack, { id: ana.id, employmentId: moved.id });
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ payGroupId: ana.payGroupId });
  await officer.call(employmentApi.transfer, transfer);
  const forSister = { reach: 'employers', within: [sister.employerId] };
  const sistersPayroll = await staff({ role: 'payroll_officer', ...forSister });
  expect(await namesListed(sistersPayroll, { needs: 'pay_group' })).toEqual(['Ana Abad']);
  await sistersPayroll.edit(ana, { payGroupId: sister.id });
  expect((await ana.events('payGroupId')).at(-1)).toEqual(['2026-06-10', sister.id]);

  await zed.separate('2025-12-31');
  await hr(payGroupApi.archive, { id: executives.id, archived: true });
  await officer.call(employmentApi.rehire, { id: zed.id, hiredOn: '2026-06-08' });
  expect(await namesListed(payroll, { needs: 'pay_group' })).toEqual(['Zed Zamora']);

  const sistersHr = await staff({ role: 'hr_officer', ...forSister });
  await sistersHr.call(employeeApi.create, NEW_HIRE);
  expect(await namesListed(sistersHr)).toEqual(['Ana Abad', 'Nina Nuevo']);
});

test('no move brings someone under more of the caller’s own roles, now or later', async () => {
  const { hr, staff, inMakati, staffPayroll, zed, makati, cebu, payGroup, addSister } = await setUpConfidential(server);
  const { employerId } = await addSister('2026-06-01');
  const { call, edit } = await staff(
    'hr_officer',
    staffPayroll,
    inMakati('timekeeper'),
    { role: 'timekeeper', reach: 'departments', within: ['Sales'] },
    { role: 'accountant', reach: 'employers', within: [employerId] },
  );
  const { id } = zed;
  const from = '2026-09-01';
  const before = await zed.timeline();
  for (const move of [
    () => edit(zed, { officeIds: [cebu.id, makati.id] }),
    () => edit(zed, { department: 'SÁLES', effectiveFrom: from }),
    () => call(termApi.set, { id, term: 'homeOfficeId', from, value: makati.id }),
    () => call(termApi.set, { id, term: 'department', from, value: 'Sales' }),
    () => call(workforceApi.change, { people: only(zed), officeIds: [makati.id] }),
    () => call(employmentApi.transfer, { id, hiredOn: from, employerId }),
  ])
    expect(await messageOf(move())).toContain('under more of your own roles');
  for (const move of [
    () => call(termApi.set, { id, term: 'payGroupId', from, value: payGroup.id }),
    () => call(workforceApi.change, { people: only(zed), payGroupId: payGroup.id }),
  ])
    expect(await messageOf(move())).toContain('can’t change the pay of');
  expect(await zed.timeline()).toEqual(before);

  await zed.setTerm('department', '2020-01-01', 'Sales');
  await zed.setTerm('department', '2026-01-01', 'Board');
  expect(await statusOf(call(termApi.remove, { id, term: 'department', from: '2026-01-01' }))).toBe(403);
  await edit(zed, { department: 'Finance', hiredOn: '2019-12-01' });
  expect(await hr(employeeApi.get, { id })).toMatchObject({ department: 'Finance', rate: 5432_10 });
});

test('a move between pay groups needs both, and what the other group paid stays hidden', async () => {
  const { staff, staffPayroll, ana, zed, executives, payGroup } = await setUpConfidential(server);
  const { call, edit } = await staff('hr_officer', staffPayroll);
  expect(await messageOf(edit(ana, { payGroupId: executives.id }))).toContain('a pay group that is not yours');
  const executive = { ...NEW_HIRE, shiftId: ana.shiftId, rate: 900_00, payGroupId: executives.id };
  expect(await statusOf(call(employeeApi.create, executive))).toBe(403);

  await zed.change({ payGroupId: payGroup.id, rate: 900_00, effectiveFrom: '2026-06-08' });
  const { id } = zed;
  expect(await call(rateApi.list, { id })).toMatchObject([{ amount: 900_00 }]);
  expect(withoutChanceDigits(JSON.stringify(await call(employmentApi.timeline, { id })))).not.toMatch(
    /543210|Executives/,
  );
  expect(await statusOf(call(rateApi.set, { id, from: '2026-06-02', kind: 'daily', amount: 900_00 }))).toBe(403);
  expect(await statusOf(call(rateApi.remove, { id, from: '2026-06-08' }))).toBe(403);
  expect(
    await statusOf(call(workforceApi.change, { people: only(zed), raisePercent: 1, effectiveFrom: '2026-06-08' })),
  ).toBe(403);
  expect(await statusOf(call(termApi.set, { id, term: 'payGroupId', from: '2026-06-02', value: payGroup.id }))).toBe(
    403,
  );
  await call(rateApi.set, { id, from: '2026-07-01', kind: 'daily', amount: 950_00 });

  const forBoth = await staff({ ...staffPayroll, within: [payGroup.id, executives.id] });
  expect(await forBoth.edit(ana, { payGroupId: executives.id })).toMatchObject({ payGroupId: executives.id });
});

test('the rate that another pay group plans for someone is in no list, preview, question or entry', async () => {
  const { staff, staffPayroll, ana, executives } = await setUpConfidential(server);
  const { id } = ana;
  const payroll = await staff(staffPayroll);
  const { preview } = await carefulCaller(server, payroll.id);
  await ana.change({ payGroupId: executives.id, rate: 1234_56, effectiveFrom: '2026-08-01' });
  expect(await payroll.call(rateApi.list, { id })).toMatchObject([{ amount: 800_00 }]);
  expect(JSON.stringify(await payroll.call(auditApi.list, {}))).not.toContain('1,234.56');
  const { effect } = await preview(termApi.set, { id, term: 'extraSavings', from: '2026-08-16', value: 500_00 });
  expect(effect.people).toMatchObject([{ payslips: [], payUnseen: true }]);
  expect(await statusOf(preview(rateApi.set, { id, from: '2026-07-01', kind: 'daily', amount: 9000_00 }))).toBe(403);
});

test('HR can neither end an owner’s roles nor prolong their own', async () => {
  const { hr, staff } = await setUpConfidential(server);
  const officer = await staff('hr_officer');
  const owner = await staff('owner');
  const leaving = { separatedOn: '2026-06-30', leavingReason: 'resigned' };
  expect(await messageOf(officer.call(separationApi.set, { id: owner.id, ...leaving }))).toContain('They are an owner');
  await hr(separationApi.set, { id: officer.id, ...leaving });
  expect(await statusOf(officer.call(employmentApi.takeBackSeparation, { id: officer.id }))).toBe(403);
});

test('a change for many needs its permission for each of them', async () => {
  const { hr, staff, inMakati, staffPayroll, ana, zed, makati, cebu } = await setUpConfidential(server);
  const manager = await staff(inMakati('branch_manager'));
  expect(await manager.call(workforceApi.change, { people: { count: 1 }, restDays: ['mon'] })).toMatchObject({
    done: 1,
  });
  expect(await statusOf(manager.call(workforceApi.change, { people: only(ana), raisePercent: 5 }))).toBe(403);
  expect(await refusalOf(manager.call(workforceApi.invite, { people: only(zed) }))).toMatchObject({
    code: 'list_changed',
  });
  const both = await staff('hr_officer', staffPayroll);
  expect(await messageOf(both.call(workforceApi.change, { people: only(ana, zed), raisePercent: 5 }))).toBe(
    'Your role can’t change the pay of Zed Zamora.',
  );

  for (const office of [makati, cebu]) await hr(officeApi.update, { ...office, wageTier: 'highest' });
  for (const person of [ana, zed]) await person.change({ rate: 400_00 });
  expect((await hr(wageRaiseApi.list, {})).total).toBe(2);
  expect(await both.call(wageRaiseApi.give, { count: 1 })).toMatchObject({ done: 1 });
  expect((await hr(wageRaiseApi.list, {})).rows).toMatchObject([{ name: 'Zed Zamora' }]);
});

test('refusals, questions and deletion requests name nobody and nothing out of reach', async () => {
  const { hr, staff, inMakati, ana, zed, makati, cebu } = await setUpConfidential(server);
  const officer = await staff(inMakati('hr_officer'));
  await hr(earningApi.create, {
    employeeId: ana.id,
    name: 'Bonus',
    kind: 'bonus',
    recurring: false,
    amount: 5000_00,
    startDate: '2026-06-10',
  });
  expect(await messageOf(officer.call(employeeApi.remove, { id: ana.id }))).toBe(
    'Ana Abad has records that must be kept.',
  );
  expect(await statusOf(officer.call(employeeApi.create, { ...NEW_HIRE, officeIds: [cebu.id] }))).toBe(403);
  expect(await statusOf(officer.call(workforceApi.change, { people: only(ana), officeIds: [cebu.id] }))).toBe(403);
  const twin = { ...NEW_HIRE, firstName: 'Zed', lastName: 'Zamora', birthDate: '1970-05-06', officeIds: [makati.id] };
  const { questions } = await (await carefulCaller(server, officer.id)).lastLook(employeeApi.create, twin);
  expect(questions).toMatchObject([{ key: 'second_record_elsewhere', values: [] }]);

  const { id } = await hr(deletionApi.record, { employeeId: zed.id });
  await officer.call(deletionApi.record, { employeeId: ana.id });
  expect(await officer.call(deletionApi.list, {})).toMatchObject({ total: 1, rows: [{ employeeName: 'Ana Abad' }] });
  expect(await statusOf(officer.call(deletionApi.grant, { id }))).toBe(404);
});

test('the last look gives days and minutes to anyone, and pesos only to those who see that pay', async () => {
  const { hr, staff, inMakati, staffPayroll, ana, zed } = await setUpConfidential(server);
  for (const person of [ana, zed]) await person.enter('2026-06-09 08:00 in', '2026-06-09 17:00 out');
  const early = await hr(shiftApi.create, { name: 'Early', start: '06:00', end: '15:00' });
  const manager = await carefulCaller(server, (await staff(inMakati('branch_manager'))).id);
  const change = { id: ana.id, from: '2026-06-09', shiftId: early.id, restDays: ['sat', 'sun'] };
  const look = await manager.lastLook(scheduleApi.set, change);
  expect(look.asked).toEqual(['This takes paid time from days that 1 person already worked.']);
  expect(look.effect).toMatchObject({
    gross: 0,
    net: 0,
    payUnseen: 1,
    people: [{ payslips: [], payUnseen: true, days: [{ date: '2026-06-09', beforeMin: 480, afterMin: 360 }] }],
  });

  const both = await carefulCaller(server, (await staff('hr_officer', staffPayroll)).id);
  const { effect } = await both.preview(workforceApi.change, {
    people: only(ana, zed),
    shiftId: early.id,
    effectiveFrom: '2026-06-09',
  });
  expect(effect).toMatchObject({ affected: 2, payUnseen: 1, gross: -200_00 });

  // Otherwise the pesos could be found by trying amounts against the token's digest.
  await hr(rateApi.set, { id: ana.id, from: '2026-06-01', kind: 'daily', amount: 900_00 });
  expect(await manager.save(scheduleApi.set, change, look.token)).toEqual({});
});
