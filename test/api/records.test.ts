import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { auditEntries } from '@/server/db/schema/audit';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { refusalOf, serverForTests } from '@/test/support/api';
import { MAKATI, setUpCompany } from '@/test/support/company';

const server = serverForTests();

test('each refusal names its field', async () => {
  const { hr, hire } = await setUpCompany(server);
  expect((await refusalOf(hr(officeApi.create, { name: ' ', ...MAKATI, radiusM: 5 }))).fields).toEqual({
    name: 'This is required.',
    radiusM: 'Enter at least 20.',
    allowsBrowser: 'Choose whether browsers may punch here.',
  });
  await hire({ email: 'pena@example.test' });
  await hire({ email: 'peña@example.test' });
  expect((await refusalOf(hire({ email: 'PENA@example.test' }))).fields).toEqual({
    email: 'Another employee has this address.',
  });
  expect((await refusalOf(hire({ payGroupId: randomUUID() }))).fields).toHaveProperty('payGroupId');
  expect((await refusalOf(hr(officeApi.get, { id: 'zz' }))).message).toBe('This link or choice is not valid.');
});

test('the second of two edits is refused, and the audit log has the first', async () => {
  const { hr, office, admin } = await setUpCompany(server);
  await hr(officeApi.update, { ...office, radiusM: 200 });
  expect(await refusalOf(hr(officeApi.update, { ...office, radiusM: 300 }))).toMatchObject({
    status: 409,
    code: 'edited_meanwhile',
  });
  const entries = await server.context.db.select().from(auditEntries).orderBy(auditEntries.id);
  expect(entries.at(-1)).toMatchObject({
    actorId: admin.id,
    action: 'Change office',
    change: { before: { radiusM: 100 }, after: { radiusM: 200 } },
  });
});

test('a record in use says what uses it, and can be archived', async () => {
  const {
    hr,
    office: { id },
    hire,
  } = await setUpCompany(server);
  await hire({ separatedOn: '2026-05-31' });
  expect(await refusalOf(hr(officeApi.remove, { id }))).toMatchObject({
    code: 'in_use',
    message: 'Makati is used by 1 employee.',
  });
  await hr(officeApi.archive, { id, archived: true });
  expect([(await hr(officeApi.list, {})).total, (await hr(officeApi.list, { archived: true })).total]).toEqual([0, 1]);
});

test('archiving leaves nobody without a place to clock in or a payday', async () => {
  const { hr, office, payGroup, hire } = await setUpCompany(server);
  const ana = await hire();
  const archive = (api, { id }) => hr(api.archive, { id, archived: true });
  expect((await refusalOf(archive(officeApi, office))).message).toMatch(/^1 person can clock in only at Makati/);
  expect((await refusalOf(archive(payGroupApi, payGroup))).message).toMatch(/^Staff still pays 1 person/);

  const cebu = await hr(officeApi.create, { ...office, name: 'Cebu' });
  const other = await hr(payGroupApi.create, { ...payGroup, name: 'Other' });
  await hr(employeeApi.update, { ...ana, officeIds: [office.id, cebu.id], payGroupId: other.id });
  await archive(officeApi, office);
  await archive(payGroupApi, payGroup);
  for (const api of [officeApi, payGroupApi]) expect((await hr(api.list, { archived: true })).total).toBe(1);
});

test('lists search, sort and page, and a search is plain text', async () => {
  const { hr, hire } = await setUpCompany(server);
  for (const lastName of ['Abad', 'Bautista', 'Castro']) await hire({ lastName });
  expect(
    await hr(employeeApi.list, { search: 'ana', sort: 'name', descending: true, offset: 1, limit: 1 }),
  ).toMatchObject({ total: 3, rows: [{ name: 'Ana Bautista' }] });
  expect((await hr(employeeApi.list, { search: '%' })).total).toBe(0);
});
