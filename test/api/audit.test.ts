import { once } from 'node:events';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { clientFor } from '@/dev/company/actors';
import { runPayroll } from '@/dev/company/steps';
import { features } from '@/server/features';
import { CODE_FIELDS, MONEY_FIELD } from '@/server/features/audit/vocabulary';
import { handle } from '@/server/http/handler';
import { apiRouter } from '@/server/middleware/api-router';
import { OWNERS_ACCESS } from '@/shared/access';
import { auditApi } from '@/shared/api/audit';
import { employeeApi, rateApi, separationApi } from '@/shared/api/employees';
import { faceCheckApi } from '@/shared/api/face-check';
import { holidayApi } from '@/shared/api/holidays';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { workforceApi } from '@/shared/api/workforce';
import { amount } from '@/shared/contract/fields';
import { nothing } from '@/shared/contract/route';
import { pesos } from '@/shared/money';
import { serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';

const server = serverForTests();
const writes = features
  .flatMap(({ handlers }) => handlers.map(({ route }) => route))
  .filter(({ method }) => method !== 'GET');

test('every admin write route is audited, even if its own work says nothing', async () => {
  const { hr, admin } = await setUpCompany(server);
  const routes = writes
    .filter(({ scope, path }) => scope === 'admin' || /^\/admin\/(?!auth)/.test(path))
    .map((route) => ({ ...route, input: nothing, output: nothing, uploadLimitMb: undefined }));
  const router = apiRouter(
    server.context,
    routes.map((route) => handle(route, async () => {})),
    async () => ({ employeeId: admin.id, scope: 'admin', access: OWNERS_ACCESS }),
  );
  const listener = express().use(router).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const call = clientFor({ url: `http://127.0.0.1:${listener.address().port}` }, '0'.repeat(64));
  for (const route of routes) await call(route, {});

  const { rows } = await hr(auditApi.list, { limit: routes.length });
  expect(rows.map(({ action, actor }) => [action, actor]).reverse()).toEqual(
    routes.map(({ summary }) => [summary, 'Helen Ramos']),
  );
});

test('an administrator’s session can write nothing else but an upload and its own end, and nothing edits the log', () => {
  expect(writes.filter(({ scope }) => scope === 'signed_in').map(({ path }) => path)).toEqual([
    '/auth/sign-out',
    '/media',
  ]);
  expect(writes.filter(({ path }) => path.startsWith(auditApi.list.path))).toEqual([]);
});

test('an entry says what changed in words, and is found by person, action and date', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  await hr(employeeApi.update, {
    ...ana,
    shiftId: night.id,
    restDays: ['wed'],
    rate: pesos(1234.5),
    hiredOn: '2019-05-06',
    payMethod: 'security_bank',
    position: 'no_out',
  });
  const { rows } = await hr(auditApi.list, { search: 'helen change cruz', from: '2026-06-01', to: '2026-06-01' });
  expect(rows).toMatchObject([{ actor: 'Helen Ramos', action: 'Change employee', subject: 'Ana Cruz 1' }]);
  expect(rows[0].changes.map(Object.values)).toEqual([
    ['Position', null, 'no_out'],
    ['Paid through', 'Cash', 'Security Bank'],
    ['Hire date', '1 Jan 2020', '6 May 2019'],
    ['Rate', '₱800.00', '₱1,234.50'],
    ['Shift', 'Day shift', 'Night'],
    ['Rest days', 'Saturday, Sunday', 'Wednesday'],
  ]);
  expect((await hr(auditApi.list, { from: '2026-06-02' })).total).toBe(0);
});

test('no entry shows an id, a code, centavos or an ISO date', async () => {
  const { hr, hire, shift, office, payGroup } = await setUpCompany(server);
  const ana = await hire();
  const { id } = ana;
  server.clock.set(manila('2026-06-17 09:00'));
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 17:00 out');
  await hr(rosterApi.set, { entries: [{ employeeId: id, date: '2026-06-06', shiftId: shift.id, restDay: false }] });
  await hr(holidayApi.create, {
    name: 'Fiesta',
    date: '2026-06-03',
    type: 'special_non_working',
    officeIds: [office.id],
  });
  await hr(rateApi.set, { id, from: '2026-07-01', kind: 'monthly', amount: pesos(20_000) });
  await hr(rateApi.remove, { id, from: '2026-07-01' });
  await hr(workforceApi.change, { people: { only: [id], count: 1 }, rate: pesos(900), payGroupId: payGroup.id });
  await runPayroll(hr, payGroup.id, '2026-06-01');
  await hr(separationApi.set, { id, separatedOn: '2026-06-30', leavingReason: 'resigned' });
  const changes = (await hr(auditApi.list, {})).rows.flatMap((entry) =>
    entry.changes.map((change) => Object.values(change).join(' | ')),
  );
  expect(changes).toContain('Rate | ₱800.00 | ₱900.00');
  expect(
    changes.filter((change) => /\d{5}|\d{4}-\d\d|[a-z][_A-Z][a-z]|[0-9a-f]{8}-|deleted since/.test(change)),
  ).toEqual([]);
});

test('a leave adjustment and an office’s head turn are logged with what they were before', async () => {
  const { hr, hire, office } = await setUpCompany(server);
  const vacation = await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 10 });
  await hr(leaveApi.adjust, { id: (await hire()).id, leaveTypeId: vacation.id, days: -1.5, note: 'Taken in May' });
  await hr(faceCheckApi.setOffice, { id: office.id, required: true });
  expect((await hr(auditApi.list, { limit: 2 })).rows.map(({ changes }) => Object.values(changes[0]))).toEqual([
    ['Required', 'No', 'Yes'],
    ['Days left', '10', '8.5'],
  ]);
});

function fieldsOf(schema, path = []) {
  if (schema.properties)
    return Object.entries(schema.properties).flatMap(([name, part]) => fieldsOf(part, [...path, name]));
  const parts = schema.anyOf ?? schema.oneOf ?? (schema.items && [schema.items]);
  return parts ? parts.flatMap((part) => fieldsOf(part, path)) : [{ ...schema, path }];
}

test('the log knows every amount and code that an administrator can send', () => {
  const unknown = writes
    .filter(({ scope }) => scope === 'admin')
    .flatMap(({ input }) => fieldsOf(z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' })))
    // A bulk write logs the people, and not the filters that chose them.
    .filter(({ path }) => path[0] !== 'people')
    .filter(({ path, maximum, enum: codes }) =>
      codes ? !CODE_FIELDS[path.at(-1)] : maximum === amount.maxValue && !path.some((part) => MONEY_FIELD.test(part)),
    );
  expect([...new Set(unknown.map(({ path }) => path.join('.')))]).toEqual([]);
});
