import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seededRandom } from '@/dev/random';
import { declaredRoutes, wireSchemaOf } from '@/scripts/contract';
import { SHEET_KINDS } from '@/shared/api/imports';
import { requestFor } from '@/shared/contract/client';
import { takesBody } from '@/shared/contract/route';
import { captureLog } from '@/test/support/log';
import { fieldsOf, ODD_CELLS, spoiledInputs } from './odd-values';
import { openSandbox } from './sandbox';

const SEED = Number(process.env.MALFORMED_SEED ?? 1);
/** For each route, this many inputs that the contract lets through to the route's work, and half as many that it doesn't. */
const CASES = Number(process.env.MALFORMED_CASES ?? 4);

/** These work from many records, so they show whether an odd value that was stored breaks something later. */
const READERS = [
  'payrollApi.computeOne',
  'payslipApi.soFar',
  'attendanceApi.grid',
  'dashboardApi.get',
  'leaveApi.myBalances',
  'punchApi.timeClock',
  'auditApi.list',
  'adminApprovalApi.queue',
];

const routes = await declaredRoutes();
let sandbox, table;

beforeAll(async () => {
  sandbox = await openSandbox();
  ({ table } = sandbox);
});
afterAll(() => sandbox.close());

function hasLimit(form) {
  const patterns = [form, ...(form.allOf ?? [])].flatMap(({ pattern }) => pattern ?? []);
  const isBounded = (pattern) => /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern.replace(/\\.|\[.*?\]/g, ''));
  const isNumberLimit = (limit) => Math.abs(limit) < Number.MAX_SAFE_INTEGER;
  if (form.enum || 'const' in form || [form.type].flat().every((type) => ['boolean', 'null'].includes(type)))
    return true;
  if (form.type === 'string') return 'maxLength' in form || patterns.some(isBounded);
  if (form.type === 'array') return 'maxItems' in form || !form.items;
  if (form.type === 'object') return !form.additionalProperties || form.propertyNames?.enum || 'maxProperties' in form;
  return isNumberLimit(form.minimum ?? form.exclusiveMinimum) && isNumberLimit(form.maximum ?? form.exclusiveMaximum);
}

test('every text, list and number that a route takes has a limit', () => {
  const unlimited = Object.entries(routes).flatMap(([name, { input }]) =>
    [...fieldsOf(wireSchemaOf(input))].flatMap(({ path, form }) => (hasLimit(form) ? [] : `${name} ${path.join('.')}`)),
  );
  expect(unlimited).toEqual([]);
});

function* chosen(route, spoiled) {
  const { between } = seededRandom(SEED);
  const wanted = { true: CASES, false: Math.min(CASES / 2, 10) };
  for (let draws = 0; draws < CASES * 30 && spoiled.length && wanted.true + wanted.false > 0; draws++) {
    const [{ what, make }] = spoiled.splice(between(0, spoiled.length - 1), 1);
    const input = make();
    const { success } = route.input.safeParse(input);
    if (wanted[success] > 0 && wanted[success]--) yield { what, input };
  }
}

test.each(Object.keys(routes))(
  '%s answers malformed values without a fault',
  { timeout: CASES * 60_000 },
  async (name) => {
    const [route, [{ admitted }, usual = {}, file], log] = [routes[name], table[name], captureLog(sandbox)];
    const ids = [sandbox.world, sandbox.world.spare].flatMap(Object.values).flatMap(({ id }) => id ?? []);
    const { pick } = seededRandom(SEED);
    const faults = [];
    async function isAccepted(what, ...call) {
      const { status } = await sandbox.send(...call);
      if (!status || status >= 500) faults.push(`${what} gave ${status}: ${JSON.stringify(log.at(-1))}`);
      return status === 200;
    }
    for (const { what, input } of chosen(
      route,
      spoiledInputs(route, usual, [...ids, sandbox.world.payslip.payPeriodId]),
    )) {
      if ((await isAccepted(what, admitted[0], route, input, file)) && route.method !== 'GET') {
        await sandbox.runJobs().catch((fault) => faults.push(`${what} broke its job: ${fault.stack}`));
        for (const reader of CASES > 20 ? READERS : [pick(READERS)])
          await isAccepted(
            `After ${what}, ${reader}`,
            table[reader][0].admitted[0],
            routes[reader],
            table[reader][1] ?? {},
          );
      }
      await sandbox.undo();
    }
    expect(faults).toEqual([]);
  },
);

test.each([
  ['application/json', 'null'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/json', '{"__proto__":{"id":1},"name":"\\ud800"}'],
  ['application/json; charset=ebcdic', '{}'],
  ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut'],
  ['multipart/form-data', 'x'],
])('a broken body (%#, %s) causes no fault on any route', async (type, body) => {
  for (const [name, route] of Object.entries(routes).filter(([, route]) => takesBody(route))) {
    const [{ admitted }, input] = table[name];
    const headers = { 'Content-Type': type, Authorization: `Bearer ${sandbox.tokens[admitted[0]]}` };
    const response = await fetch(sandbox.url + requestFor(route, input).url, { method: route.method, headers, body });
    await response.arrayBuffer();
    await sandbox.undo();
    expect(response.status, name).toBeLessThan(500);
  }
});

test.each(Object.keys(SHEET_KINDS))(
  'odd headings and cells in a file of %s are named as its problems',
  async (kind) => {
    const asHr = async (name, ...rest) => (await sandbox.send('admin', routes[`importApi.${name}`], ...rest)).reply;
    const [headings] = parse(Buffer.from((await asHr('template', { kind, format: 'csv' })).bytes), { bom: true });
    const rows = ODD_CELLS.flatMap((cell) => [cell, 'E1'].map((number) => [number, ...headings.map(() => cell)]));
    const { id } = await asHr(
      'upload',
      { kind, fileName: 'odd.csv' },
      stringify([[...headings, ...ODD_CELLS], ...rows]).replaceAll('\0', ''),
    );
    const choices = JSON.stringify({ payPeriodId: sandbox.world.draft.id });
    expect((await asHr('preview', { id, choices })).problems.total).toBeGreaterThan(0);
  },
);

test.each([
  ['addLawTableApi.sss', { source: 'constructor' }, 200],
  ['companyApi.update', { version: 2_000_000_000 }, 409],
  ['payGroupApi.create', { firstPeriodStart: '2099-12-31' }, 422],
])('%s with %o gives %i, and the audit log can still be read', async (name, change, status) => {
  await sandbox.undo();
  expect(await sandbox.send('admin', routes[name], { ...table[name][1], ...change })).toMatchObject({ status });
  expect(await sandbox.send('admin', routes['auditApi.list'], {})).toMatchObject({ status: 200 });
});
