import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { factChanges } from '@/server/db/schema/fact-changes';
import { messages } from '@/server/db/schema/messages';
import { employeeApi, rateApi, scheduleApi, separationApi } from '@/shared/api/employees';
import { faceCheckApi } from '@/shared/api/face-check';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { shiftApi } from '@/shared/api/shifts';
import { workforceApi } from '@/shared/api/workforce';
import { dateAt } from '@/shared/company-time';
import { pesos } from '@/shared/money';
import { refusalOf, serverForTests } from '@/test/support/api';
import { MAKATI, setUpCompany } from '@/test/support/company';

const server = serverForTests();
const BARE = { payGroupId: null, rate: null, shiftId: null, officeIds: [], email: null };
const ratesOf = async (hr, { id }) => (await hr(rateApi.list, { id })).map(({ from, amount }) => [from, amount / 100]);

async function markedSince(write) {
  await server.context.db.delete(factChanges);
  await write();
  return (await server.context.db.select().from(factChanges)).map(({ since }) => dateAt(since));
}

test('a dated rate is added, corrected and removed, but not the only one', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  const raise = { id: ana.id, from: '2026-07-01', kind: 'daily', amount: pesos(9000) };
  await hr(rateApi.set, raise);
  await hr(rateApi.set, { ...raise, corrects: raise.from, from: '2026-08-01', amount: pesos(900) });
  expect(await ratesOf(hr, ana)).toEqual([
    ['2020-01-01', 800],
    ['2026-08-01', 900],
  ]);
  expect(
    (await refusalOf(hr(rateApi.set, { ...raise, corrects: '2026-08-01', from: '2020-01-01' }))).fields,
  ).toHaveProperty('from');
  expect((await refusalOf(hr(employeeApi.update, ana))).code).toBe('edited_meanwhile');
  expect(await markedSince(() => hr(rateApi.remove, { id: ana.id, from: '2026-08-01' }))).toEqual(['2026-08-01']);
  expect((await refusalOf(hr(rateApi.remove, { id: ana.id, from: '2020-01-01' }))).message).toMatch(/needs a rate/);
});

test('someone taken out of their pay group keeps their rate and can be edited, but a new rate needs a group', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ungrouped = await hr(employeeApi.update, { ...(await hire()), payGroupId: null });
  const ana = await hr(employeeApi.update, { ...ungrouped, position: 'Clerk' });
  expect(ana).toMatchObject({ payGroupId: null, rate: pesos(800), position: 'Clerk' });
  const fields = { payGroupId: 'Choose the pay group that pays this rate.' };
  expect(await refusalOf(hr(employeeApi.update, { ...ana, rate: pesos(900) }))).toMatchObject({ fields });
  expect(await refusalOf(hire({ payGroupId: null }))).toMatchObject({ fields });
});

test('a change of shift in the form keeps one that is planned for later', async () => {
  const { hr, hire, shift } = await setUpCompany(server);
  const { id } = await hire();
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  await hr(scheduleApi.set, { id, from: '2026-09-01', shiftId: shift.id, restDays: ['wed'] });
  await hr(employeeApi.update, { ...(await hr(employeeApi.get, { id })), shiftId: night.id });
  expect((await hr(scheduleApi.list, { id })).map(({ from }) => from)).toEqual([
    '2020-01-01',
    '2026-06-01',
    '2026-09-01',
  ]);
});

test('a future hire who starts sooner on a new rate keeps that rate', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ hiredOn: '2026-08-01' });
  await hr(employeeApi.update, { ...ana, hiredOn: '2026-07-01', rate: pesos(900) });
  expect(await ratesOf(hr, ana)).toEqual([['2026-07-01', 900]]);
});

test('payroll hears of each change that can alter pay, and of no other', async () => {
  const { hr, hire } = await setUpCompany(server);
  const { id } = await hire();
  const cebu = await hr(officeApi.create, { name: 'Cebu', ...MAKATI, radiusM: 50, allowsBrowser: false });
  const edit = (change) =>
    markedSince(async () => hr(employeeApi.update, { ...(await hr(employeeApi.get, { id })), ...change }));
  for (const change of [
    { officeIds: [cebu.id] },
    { daysPerYear: 365 },
    { punchExempt: true },
    { overtimeExempt: true },
    { minimumWageEarner: true },
    // Pay items can be given to a position.
    { position: 'Clerk' },
  ])
    expect(await edit(change), JSON.stringify(change)).toEqual(['2020-01-01']);
  for (const change of [{ restDays: ['mon'] }, { rate: pesos(801) }])
    expect(await edit(change)).toEqual(['2026-06-01']);
  expect(await edit({ phone: '0917 555 0101' })).toEqual([]);
  expect(
    await markedSince(() => hr(separationApi.set, { id, separatedOn: '2026-05-20', leavingReason: 'retired' })),
  ).toEqual(['2026-05-20']);
});

test('whoever would go unpaid is listed, and one bulk change puts them on the payroll from their hire dates', async () => {
  const { hr, hire, shift, office, payGroup } = await setUpCompany(server);
  const [paid, bare] = [await hire(), await hire({ ...BARE, hiredOn: '2024-03-04' }), await hire(BARE)];
  expect(await hr(workforceApi.needsOf, { id: bare.id })).toEqual([
    'pay_group',
    'rate',
    'shift',
    'office',
    'face',
    'government_numbers',
    'email',
  ]);
  const people = { needs: 'pay_group', count: 2 };
  expect(await hr(workforceApi.change, { people, payGroupId: payGroup.id })).toEqual({
    done: 0,
    leftOut: 2,
    undoId: null,
  });
  expect(
    await hr(workforceApi.change, {
      people,
      payGroupId: payGroup.id,
      shiftId: shift.id,
      officeIds: [office.id],
      rate: pesos(700),
    }),
  ).toEqual({ done: 2, leftOut: 0, undoId: expect.any(String) });
  for (const needs of ['pay_group', 'rate', 'shift', 'office'])
    expect((await hr(employeeApi.list, { needs })).total).toBe(0);
  expect([await ratesOf(hr, bare), await ratesOf(hr, paid)]).toEqual([[['2024-03-04', 700]], [['2020-01-01', 800]]]);
  expect((await refusalOf(hr(workforceApi.change, { people, rate: pesos(1) }))).code).toBe('list_changed');
});

test('a bulk raise that is sent twice is given once, and a new shift keeps rest days', async () => {
  const { hr, hire, payGroup } = await setUpCompany(server);
  const [ana, spared] = [await hire({ rate: 69_510 }), await hire()];
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  const change = {
    people: { payGroupId: payGroup.id, except: [spared.id], count: 1 },
    raisePercent: 5,
    shiftId: night.id,
  };
  await hr(workforceApi.change, change);
  await hr(workforceApi.change, change);
  expect(await ratesOf(hr, ana)).toEqual([
    ['2020-01-01', 695.1],
    ['2026-06-01', 729.86],
  ]);
  expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ shiftId: night.id, restDays: ['sat', 'sun'] });
  expect(await ratesOf(hr, spared)).toHaveLength(1);
});

async function promotedAndMovedToNightsInApril() {
  const { hr, hire } = await setUpCompany(server);
  const { id } = await hire();
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  const early = await hr(shiftApi.create, { name: 'Early', start: '06:00', end: '15:00' });
  await hr(rateApi.set, { id, from: '2026-04-01', kind: 'daily', amount: pesos(1200) });
  await hr(scheduleApi.set, { id, from: '2026-04-01', shiftId: night.id, restDays: ['sat', 'sun'] });
  return { hr, id, night, early };
}

test('the form refuses a rate or shift dated before the one in force, and corrects that one from its own day', async () => {
  const { hr, id, early } = await promotedAndMovedToNightsInApril();
  const ana = await hr(employeeApi.get, { id });
  for (const change of [{ rate: pesos(840) }, { shiftId: early.id }])
    expect(
      (await refusalOf(hr(employeeApi.update, { ...ana, ...change, effectiveFrom: '2026-01-01' }))).fields,
    ).toEqual({ effectiveFrom: expect.stringContaining('last changed on 1 Apr 2026') });
  await hr(employeeApi.update, { ...ana, rate: pesos(1250), effectiveFrom: '2026-04-01' });
  expect(await ratesOf(hr, ana)).toEqual([
    ['2020-01-01', 800],
    ['2026-04-01', 1250],
  ]);
});

test.each([{ raisePercent: 5 }, { rate: pesos(840) }])(
  'a back-dated bulk change undoes no later promotion or transfer: %o',
  async (raise) => {
    const { hr, id, night, early } = await promotedAndMovedToNightsInApril();
    await hr(workforceApi.change, {
      people: { only: [id], count: 1 },
      ...raise,
      shiftId: early.id,
      restDays: ['mon'],
      effectiveFrom: '2026-01-01',
    });
    expect(await ratesOf(hr, { id })).toEqual([
      ['2020-01-01', 800],
      ['2026-01-01', 840],
      ['2026-04-01', 1200],
    ]);
    expect((await hr(scheduleApi.list, { id })).slice(1)).toEqual([
      { from: '2026-01-01', shiftId: early.id, restDays: ['mon'] },
      { from: '2026-04-01', shiftId: night.id, restDays: ['mon'] },
    ]);
  },
);

test('undoing a resignation says what else to change, and drops its reason', async () => {
  const { hr, hire } = await setUpCompany(server);
  const { id } = await hire();
  await hr(separationApi.set, { id, separatedOn: '2026-06-30', leavingReason: 'resigned' });
  const staying = { ...(await hr(employeeApi.get, { id })), separatedOn: null };
  expect((await refusalOf(hr(employeeApi.update, staying))).fields.separatedOn).toMatch(/change their status/);
  expect(await hr(employeeApi.update, { ...staying, employmentStatus: 'regular' })).toMatchObject({
    leavingReason: null,
  });
});

test('nobody joins an archived pay group, or is rehired into one, since it would never pay them', async () => {
  const { hr, hire, payGroup } = await setUpCompany(server);
  const { id: payGroupId } = await hr(payGroupApi.create, { ...payGroup, name: 'Seasonal' });
  const [ana, leaver] = [await hire(), await hire({ payGroupId, separatedOn: '2026-05-15' })];
  await hr(payGroupApi.archive, { id: payGroupId, archived: true });
  for (const write of [
    () => hr(employeeApi.update, { ...leaver, hiredOn: '2026-06-01', separatedOn: null }),
    () => hire({ payGroupId }),
    () => hr(workforceApi.change, { people: { only: [ana.id], count: 1 }, payGroupId }),
  ])
    expect((await refusalOf(write())).fields.payGroupId).toMatch(/^Seasonal is archived/);
  expect(await hr(employeeApi.update, { ...leaver, position: 'Picker' })).toMatchObject({ position: 'Picker' });
});

test('invitations go to those who have an address', async () => {
  const { hr, hire, payGroup } = await setUpCompany(server);
  const [ana] = [await hire(), await hire({ email: null })];
  expect(await hr(workforceApi.invite, { people: { payGroupId: payGroup.id, count: 2 } })).toEqual({
    done: 1,
    leftOut: 1,
  });
  expect((await server.inbox.take(ana.email, 'invites you')).text).toContain(`sign in as ${ana.email}`);
  expect((await hr(employeeApi.list, { needs: 'invitation' })).total).toBe(0);
});

test('a new bank account and address are told in the app and at the old address', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  await hr(employeeApi.update, { ...ana, email: 'new@example.test', payMethod: 'bpi', bankAccount: '1234567890' });
  const { text } = await server.inbox.take(ana.email, 'bank account');
  expect(text).toContain('BPI account ending in 7890');
  expect(text).not.toContain('123456');
  for (const address of [ana.email, 'new@example.test']) await server.inbox.take(address, 'e-mail address');
  expect(await server.context.db.$count(messages, eq(messages.employeeId, ana.id))).toBe(2);
});

test('a deleted employee’s messages go with them', async () => {
  const { hr, hire } = await setUpCompany(server);
  const { id } = await hr(employeeApi.update, { ...(await hire()), email: 'new@example.test' });
  await hr(employeeApi.remove, { id });
  expect(await server.context.db.$count(messages)).toBe(0);
});

test('someone exempt from the face check needs no reference photo', async () => {
  const { hr, hire } = await setUpCompany(server);
  const [{ id }, ben] = [await hire(), await hire()];
  await hr(faceCheckApi.set, { id, check: 'exempt', reason: 'Withheld consent' });
  expect(await hr(workforceApi.needsOf, { id })).not.toContain('face');
  expect((await hr(employeeApi.list, { needs: 'face' })).rows).toMatchObject([{ id: ben.id }]);
});

test('the last administrator can’t be separated', async () => {
  const { hr, admin } = await setUpCompany(server);
  expect(
    (await refusalOf(hr(separationApi.set, { id: admin.id, separatedOn: '2026-06-30', leavingReason: 'resigned' })))
      .code,
  ).toBe('last_administrator');
});
