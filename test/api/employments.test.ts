import { expect, test } from 'vitest';
import { followPlannedTerms } from '@/server/features/employees/follow-history';
import { employeeApi } from '@/shared/api/employees';
import { employmentApi, termApi } from '@/shared/api/employments';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { setUpEmployments } from '@/test/support/employments';
import { SALARIED } from '@/test/support/payroll';

const server = serverForTests();

test('a back-dated term leaves later entries alone, and can be corrected and removed', async () => {
  const { hr, hire } = await setUpEmployments(server);
  const ana = await hire({ department: 'Stores' });
  await ana.setTerm('department', '2026-09-01', 'Sales');
  await ana.setTerm('overtimeExempt', '2026-07-01', true);
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ department: 'Sales', overtimeExempt: true });

  await hr(termApi.set, { id: ana.id, term: 'department', corrects: '2026-09-01', from: '2026-10-01', value: 'Sales' });
  expect(await ana.events('department')).toEqual([
    ['2020-01-01', 'Stores'],
    ['2026-10-01', 'Sales'],
  ]);
  await hr(termApi.remove, { id: ana.id, term: 'department', from: '2026-10-01' });
  expect((await hr(employeeApi.list, { department: 'Stores' })).total).toBe(1);
  expect((await refusalOf(ana.setTerm('daysPerYear', '2026-07-01', 'many'))).fields).toHaveProperty('value');
  expect((await refusalOf(ana.setTerm('daysPerYear', '2019-07-01', 313))).fields).toHaveProperty('from');
});

test('a planned move reaches the lists on its day, and keeps its office and pay group from being deleted', async () => {
  const { hr, hire, addGroup, office } = await setUpEmployments(server, {}, '2026-06-20 09:00');
  const cebu = await hr(officeApi.create, { ...office, name: 'Cebu' });
  const group = await addGroup('Cebu staff', {});
  const ana = await hire();
  await ana.setTerm('homeOfficeId', '2026-07-01', cebu.id);
  await ana.setTerm('payGroupId', '2026-07-01', group.id);
  const moved = async () => {
    await followPlannedTerms.run(server.context);
    return [
      (await hr(employeeApi.list, { payGroupId: group.id })).total,
      (await hr(employeeApi.get, { id: ana.id })).officeIds[0],
    ];
  };
  expect(await moved()).toEqual([0, office.id]);
  expect((await refusalOf(hr(officeApi.remove, cebu))).code).toBe('in_use');
  expect((await refusalOf(hr(payGroupApi.remove, { id: group.id }))).code).toBe('in_use');
  expect((await refusalOf(hr(payGroupApi.archive, { id: group.id, archived: true }))).code).toBe('in_use');
  server.clock.set(manila('2026-07-01 00:05'));
  expect(await moved()).toEqual([1, cebu.id]);
});

test('the form changes a term from the first unpaid day, or from the date that it gives', async () => {
  const { hire, run } = await setUpEmployments(server, {}, '2026-06-15 18:00');
  const ana = await hire();
  await run('2026-06-01');
  expect(await ana.change({ overtimeExempt: true })).toMatchObject({ overtimeExempt: true });
  await ana.change({ daysPerYear: 313, effectiveFrom: '2026-06-08' });
  expect(await ana.events('overtimeExempt')).toEqual([['2026-06-16', true]]);
  expect(await ana.events('daysPerYear')).toEqual([['2026-06-08', 313]]);
});

test('a rehire’s terms follow its corrected date, and go when it is taken back', async () => {
  const { hr, hire } = await setUpEmployments(server);
  const ana = await hire();
  expect((await refusalOf(ana.rehire('2026-06-10'))).code).toBe('still_employed');
  await ana.separate('2026-06-03');
  expect((await refusalOf(ana.rehire('2026-06-03'))).fields).toHaveProperty('hiredOn');
  const rehired = {
    id: ana.id,
    employmentId: (await ana.rehire('2026-06-10', { rate: 900_00, department: 'Sales' })).id,
  };

  await hr(employmentApi.correct, { ...rehired, hiredOn: '2026-06-08' });
  expect(await ana.events('rate')).toEqual([
    ['2020-01-01', 800_00],
    ['2026-06-08', 900_00],
  ]);
  expect(await ana.events('department')).toEqual([['2026-06-08', 'Sales']]);
  const { days } = await hr(timeRecordApi.ofEmployee, { id: ana.id, period: '2026-06-01' });
  expect(days.filter(({ employed }) => !employed).map(({ date }) => date.slice(8))).toEqual(['04', '05', '06', '07']);
  expect((await refusalOf(hr(employmentApi.correct, { ...rehired, hiredOn: '2026-06-02' }))).fields).toHaveProperty(
    'hiredOn',
  );

  await hr(employmentApi.takeBack, rehired);
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({
    rate: 800_00,
    department: null,
    employmentStatus: 'resigned',
  });
  await hr(employmentApi.takeBackSeparation, { id: ana.id });
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ separatedOn: null, employmentStatus: 'regular' });
});

test('what a posted payslip rests on is not taken back', async () => {
  const { hr, hire, run } = await setUpEmployments(server);
  const ana = await hire({ ...SALARIED, separatedOn: '2026-06-10' });
  await run('2026-06-01');
  expect((await refusalOf(hr(employmentApi.takeBackSeparation, { id: ana.id }))).code).toBe('already_posted');
  const { id: employmentId } = await ana.rehire('2026-06-22');
  await run('2026-06-16');
  expect((await refusalOf(hr(employmentApi.takeBack, { id: ana.id, employmentId }))).code).toBe('already_posted');
});

test('another employer’s pay group corrects a new hire, but takes a transfer once they are paid', async () => {
  const { hr, hire, run, addSister, payGroup } = await setUpEmployments(server);
  const sister = await addSister('2026-06-01');
  const ana = await hire(SALARIED);
  const misplaced = await hire(SALARIED);
  await misplaced.change({ payGroupId: sister.id });
  expect((await misplaced.timeline()).employments).toMatchObject([{ employerId: sister.employerId }]);

  await run('2026-06-01');
  expect((await refusalOf(ana.change({ payGroupId: sister.id }))).fields.payGroupId).toMatch(/Transfer Ana/);
  expect((await refusalOf(ana.transfer('2026-06-10', sister.id))).fields.hiredOn).toMatch(/posted through/);
  const { id: employmentId } = await ana.transfer('2026-06-16', sister.id);
  await hr(employmentApi.takeBack, { id: ana.id, employmentId });
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({
    payGroupId: payGroup.id,
    hiredOn: '2020-01-01',
    separatedOn: null,
  });
});
