import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { declaredRoutes } from '@/scripts/contract';
import { findPeriod } from '@/server/features/pay-groups/periods';
import { openRun } from '@/server/features/payroll/run';
import { canBePreviewed, lastLook } from '@/shared/contract/preview';
import { isWrite } from '@/shared/contract/route';
import { digestOfEachTable } from '@/test/support/rows';
import { openSandbox } from './sandbox';

const routes = await declaredRoutes();
const writes = Object.keys(routes).filter((name) => isWrite(routes[name]));
const previewed = writes.filter((name) => canBePreviewed(routes[name]));
let sandbox;
let tablesBefore;
let draftsBefore;

function callOf(name) {
  const [{ admitted, privy }, input = {}, file] = sandbox.table[name];
  return { caller: privy.find((each) => admitted.includes(each)), input, file };
}

function preview(name) {
  const { caller, input, file } = callOf(name);
  return sandbox.preview(caller, routes[name], input, file, randomUUID());
}

/** Each person's pay in the period that is next to post, as a draft has it. */
async function drafts() {
  const { context, world } = sandbox;
  const period = await findPeriod(context.db, world.draft.id);
  const { batches } = await openRun(context, period, { purpose: 'draft', payAhead: false });
  const pay = {};
  for await (const { computed } of batches)
    for (const { employeeId, gross, net } of computed.map(({ stored }) => stored.summary))
      pay[employeeId] = { gross: gross + (pay[employeeId]?.gross ?? 0), net: net + (pay[employeeId]?.net ?? 0) };
  return pay;
}

beforeAll(async () => {
  sandbox = await openSandbox();
  tablesBefore = await digestOfEachTable(sandbox.context.db);
  draftsBefore = await drafts();
});
afterEach(async () => void (await sandbox.undo()));
afterAll(() => sandbox.close());

test.each(previewed)('the preview of %s stores nothing, and is what saving does', async (name) => {
  const { reply: look } = await preview(name);
  expect(look).toHaveProperty('token');
  expect(await digestOfEachTable(sandbox.context.db)).toEqual(tablesBefore);
  const { effect } = lastLook.parse(look);
  const { caller, input, file } = callOf(name);
  expect(effect === null).toBe(caller !== 'admin');
  // Posting leaves no draft to compare.
  if (!effect || name === 'payrollApi.post') return;

  const foreseen = { ...draftsBefore };
  for (const { employeeId, payslips } of effect.people)
    for (const { before, after } of payslips.filter(({ start }) => start === '2026-06-16')) {
      expect(before ?? undefined).toEqual(draftsBefore[employeeId]);
      foreseen[employeeId] = after ?? undefined;
    }
  expect(await sandbox.send(caller, routes[name], input, file)).toMatchObject({ status: 200 });
  await sandbox.runJobs();
  expect(await drafts()).toEqual(foreseen);
});

test('some of those writes move pay', async () => {
  expect((await preview('rateApi.set')).reply.effect.posted).toBeGreaterThan(0);
  expect((await preview('earningApi.create')).reply.effect.gross).toBe(2 * 500_00);
});

test.each(writes.filter((name) => !previewed.includes(name)))('%s refuses to be previewed', async (name) => {
  expect(await preview(name)).toMatchObject({ status: 400, reply: { code: 'no_preview' } });
});
