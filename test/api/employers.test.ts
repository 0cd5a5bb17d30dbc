import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addFirstAdmin } from '@/dev/company/actors';
import { importFile } from '@/dev/company/files';
import { companyApi } from '@/shared/api/company';
import { dashboardApi } from '@/shared/api/dashboard';
import { employeeApi } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { employmentApi } from '@/shared/api/employments';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { problemsOf } from '@/test/support/imports';
import { setUpFiling } from '@/test/support/reports';

const server = serverForTests();

const KITCHEN = { name: 'Kitchen', frequency: 'semi_monthly', firstPeriodStart: '2026-06-01' };

test('a fresh install has one employer, which must be named before it has a sister', async () => {
  const hr = (await addFirstAdmin(server)).call;
  const [first, ...others] = await hr(employerApi.list, {});
  expect({ name: first.name, others }).toEqual({ name: null, others: [] });
  expect((await refusalOf(hr(employerApi.create, { name: 'Peña Foods' }))).code).toBe('company_unnamed');

  await hr(companyApi.update, { name: 'Peña Trading', selfieRetentionDays: 30 });
  await hr(employerApi.create, { name: 'Peña Foods' });
  await hr(employerApi.update, { ...(await hr(employerApi.get, first)), rdoCode: '047' });
  expect(await hr(companyApi.get, {})).toMatchObject({ name: 'Peña Trading', rdoCode: '047', selfieRetentionDays: 30 });
  expect((await hr(employerApi.list, {})).map(({ name }) => name)).toEqual(['Peña Trading', 'Peña Foods']);
});

test('no two employers share a name or a TIN, even when saved at once', async () => {
  const { hr } = await setUpFiling(server);
  const twice = await Promise.allSettled([1, 2].map(() => hr(employerApi.create, { name: 'Peña Foods' })));
  expect(twice.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await refusalOf(hr(employerApi.create, { name: 'Peña Farms', tin: '001234567' }))).fields).toEqual({
    tin: 'This is the TIN of Peña Trading, Inc., and each employer files under its own.',
  });
  const company = await hr(companyApi.get, {});
  for (const name of [null, 'PEÑA FOODS'])
    expect((await refusalOf(hr(companyApi.update, { ...company, name }))).fields).toHaveProperty('name');

  const sister = twice.find(({ value }) => value).value;
  await hr(employerApi.update, { ...sister, address: 'Cebu' });
  expect((await refusalOf(hr(employerApi.update, { ...sister, address: 'Davao' }))).code).toBe('edited_meanwhile');
});

test('each employer has its own file settings, and a request that names none means the first', async () => {
  const { hr } = await setUpFiling(server);
  const ofFirst = await hr(fileSettingsApi.get, {});
  const { id: employerId } = await hr(employerApi.create, { name: 'Peña Foods' });
  await hr(fileSettingsApi.update, { ...(await hr(fileSettingsApi.get, { employerId })), signatoryName: 'Lita Uy' });
  expect(await hr(fileSettingsApi.get, { employerId })).toMatchObject({
    signatoryName: 'Lita Uy',
    banks: { bpi: { companyCode: null } },
  });
  expect(await hr(fileSettingsApi.get, {})).toEqual(ofFirst);
  expect((await refusalOf(hr(fileSettingsApi.update, { employerId: randomUUID() }))).status).toBe(404);
});

test('pay groups, runs and cutoffs name their employer only once there are several', async () => {
  const { hr } = await setUpFiling(server, {}, '2026-06-02 09:00');
  const named = async () =>
    [
      (await hr(payGroupApi.list, {})).rows,
      (await hr(payrollApi.periods, {})).rows,
      (await hr(dashboardApi.get, {})).cutoffs,
    ].map((rows) => rows.map(({ employerName }) => employerName).sort());
  expect(await named()).toEqual(Array(3).fill([null]));

  const sister = await hr(employerApi.create, { name: 'Peña Foods' });
  expect((await refusalOf(hr(payGroupApi.create, KITCHEN))).fields).toEqual({ employerId: 'Choose the employer.' });
  await hr(payGroupApi.create, { ...KITCHEN, employerId: sister.id });
  expect(await named()).toEqual(Array(3).fill(['Peña Foods', 'Peña Trading, Inc.']));
});

test('a pay group can change employer until it has people or runs', async () => {
  const { hr, hire, draft, payGroup } = await setUpFiling(server);
  const sister = await hr(employerApi.create, { name: 'Peña Foods' });
  const move = (group, employerId) => hr(payGroupApi.update, { ...group, employerId });
  const misplaced = await hr(payGroupApi.create, { ...KITCHEN, employerId: payGroup.employerId });
  const kitchen = await move(await move(misplaced, sister.id), undefined);
  expect(kitchen.employerId).toBe(sister.id);

  await hire();
  await draft('2026-06-01', kitchen.id);
  expect((await refusalOf(move(payGroup, sister.id))).fields).toHaveProperty('employerId');
  expect((await refusalOf(move(kitchen, payGroup.employerId))).fields).toHaveProperty('employerId');
});

test('an employer that is in use is archived, and then takes on nothing', async () => {
  const { hr, payGroup } = await setUpFiling(server);
  const unused = await hr(employerApi.create, { name: 'A slip' });
  await hr(fileSettingsApi.update, { employerId: unused.id });
  await hr(employerApi.remove, unused);
  expect((await refusalOf(hr(employerApi.remove, { id: payGroup.employerId }))).code).toBe('first_employer');

  const { id } = await hr(employerApi.create, { name: 'Peña Foods' });
  const kitchen = await hr(payGroupApi.create, { ...KITCHEN, employerId: id });
  expect((await refusalOf(hr(employerApi.remove, { id }))).message).toBe('Peña Foods is used by 1 pay group.');
  expect((await refusalOf(hr(employerApi.archive, { id, archived: true }))).code).toBe('in_use');
  await hr(payGroupApi.archive, { id: kitchen.id, archived: true });
  await hr(employerApi.archive, { id, archived: true });

  expect((await refusalOf(hr(payGroupApi.archive, { id: kitchen.id, archived: false }))).message).toMatch('archived');
  const another = { ...KITCHEN, name: 'Bakery' };
  expect((await refusalOf(hr(payGroupApi.create, { ...another, employerId: id }))).message).toMatch('archived');
  expect((await hr(payGroupApi.create, another)).employerId).toBe(payGroup.employerId);
});

async function withTransferInJuly(now) {
  const company = await setUpFiling(server, {}, now);
  const { hr, hire } = company;
  const sister = await hr(employerApi.create, { name: 'Peña Foods' });
  const kitchen = await hr(payGroupApi.create, { ...KITCHEN, employerId: sister.id });
  const mover = await hire({ lastName: 'Mover' });
  await hire({ lastName: 'Stayer' });
  await hr(employmentApi.transfer, { id: mover.id, hiredOn: '2026-07-01', payGroupId: kitchen.id });
  return { ...company, sister, mover };
}

test('the employee list finds people by the employer that they have today', async () => {
  const { hr, sister, payGroup } = await withTransferInJuly('2026-06-30 23:00');
  const namesAt = async (employerId) =>
    (await hr(employeeApi.list, { employerId, search: 'Ana' })).rows.map(({ name }) => name);
  expect(await namesAt(sister.id)).toEqual([]);
  server.clock.set(manila('2026-07-01 00:10'));
  expect([await namesAt(payGroup.employerId), await namesAt(sister.id)]).toEqual([['Ana Stayer'], ['Ana Mover']]);
});

test('the opening balances of someone with two employers in the year must name one', async () => {
  const { hr, sister, mover, payGroup } = await withTransferInJuly('2026-09-01 09:00');
  expect((await refusalOf(mover.add(openingBalanceApi.set, { year: 2026 }))).fields).toHaveProperty('employerId');
  const both = 'Employee No,Year,Taxable pay\nE1,2026,1000\nE2,2026,2000';
  expect(await problemsOf(hr, 'balances', both)).toEqual([
    expect.stringMatching(/^2 .*Mover had more than one employer/),
  ]);
  expect(await problemsOf(hr, 'balances', both, { employerId: sister.id })).toEqual([
    expect.stringMatching(/^3 .*Stayer has never worked/),
  ]);

  await importFile(hr, 'balances', both, { employerId: payGroup.employerId });
  await importFile(hr, 'balances', 'Employee No,Year,Taxable pay\nE1,2026,3000', { employerId: sister.id });
  const stored = await mover.add(openingBalanceApi.list, {});
  expect(Object.fromEntries(stored.map(({ employerId, items }) => [employerId, items.taxableBasic]))).toEqual({
    [payGroup.employerId]: 1000_00,
    [sister.id]: 3000_00,
  });
});
