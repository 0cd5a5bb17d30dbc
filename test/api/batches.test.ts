import { expect, test } from 'vitest';
import { auditEntries } from '@/server/db/schema/audit';
import { payouts } from '@/server/db/schema/reports';
import { payoutApi } from '@/shared/api/payouts';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import { refusalOf, serverForTests } from '@/test/support/api';
import { carefulCaller } from '@/test/support/previews';
import { recordsOf, setUpFiling } from '@/test/support/reports';

const server = serverForTests();

const atBdo = (digit) => ({ payMethod: 'bdo', bankAccount: `00000000000${digit}` });
const LEAVER = { separatedOn: '2026-06-10' };

/** A posted run of people whose BDO accounts are 1, 2 and so on. */
async function setUp(...people) {
  const company = await setUpFiling(server);
  const { hr, hire, run, file, preview } = company;
  const hired = [];
  for (const fields of people) hired.push(await hire({ ...atBdo(hired.length + 1), ...fields }));
  const payslips = await run('2026-06-01');
  const id = payslips[0].payPeriodId;
  return {
    ...company,
    id,
    hired,
    payslips,
    hold: (payslip, held) => hr(payslipApi.hold, { id: payslip.id, held }),
    make: (fields = {}) => hr(payoutApi.makeBatch, { id, payMethod: 'bdo', ...fields }),
    look: (batch = undefined) => preview('bdo', { payPeriodId: id, batch }),
    waiting: () => hr(payoutApi.waiting, {}),
    accountsIn: async (batch = undefined) =>
      recordsOf(await file('bdo', { payPeriodId: id, batch })).map((record) => Number(record.split('\t')[0])),
  };
}

test('a download makes no batch and says how to, and making one is logged and happens once', async () => {
  const { db } = server.context;
  const { hr, id, make } = await setUp({}, {});
  const download = () => hr(reportApi.download, { report: 'bdo', payPeriodId: id });
  expect(await refusalOf(download())).toMatchObject({
    code: 'batch_not_made',
    message: expect.stringContaining(`POST /admin/pay-periods/${id}/batches with {"payMethod":"bdo"}`),
  });
  expect(await db.$count(payouts)).toBe(0);

  const tries = await Promise.allSettled([make(), make()]);
  expect(tries.map(({ value, reason }) => value?.batch ?? reason.code).sort()).toEqual([1, 'made_meanwhile']);
  expect(recordsOf(await download())).toHaveLength(2);
  const log = await db.select().from(auditEntries);
  expect(log.filter(({ action }) => action === payoutApi.makeBatch.summary)).toMatchObject([
    { subject: expect.stringContaining('batch 1') },
  ]);
});

test('someone held after a download leaves the batch only when HR says so, and then gets one of her own', async () => {
  const { hr, payslips, hired, hold, look, accountsIn, waiting } = await setUp({}, { role: 'admin' });
  const [ana] = payslips;
  const careful = await carefulCaller(server, hired[1].id);
  expect(await accountsIn()).toEqual([1, 2]);
  expect((await careful.lastLook(payslipApi.hold, { id: ana.id, held: true })).asked[0]).toContain('BDO batch 1');
  await hold(ana, true);
  expect(await refusalOf(accountsIn())).toMatchObject({ code: 'batch_stopped', details: [{ payslipId: ana.id }] });
  expect((await careful.lastLook(payslipApi.hold, { id: ana.id, held: false })).asked[0]).toContain('no new file');

  const takeOut = () => hr(reportApi.markUnpaid, { id: ana.id, payMethod: 'bdo', batch: 1 });
  await takeOut();
  expect(await accountsIn()).toEqual([2]);
  expect((await look()).warnings).toContainEqual(expect.stringMatching(/taken out since: Ana Cruz 1/));
  await hold(ana, false);
  expect(await waiting()).toMatchObject([{ people: 1, held: 0, amount: ana.net }]);
  expect([await accountsIn(), await accountsIn(1), await accountsIn(2)]).toEqual([[1], [2], [1]]);
  expect((await refusalOf(takeOut())).code).toBe('changed_meanwhile');
  expect(await waiting()).toEqual([]);
});

test('released pay makes a batch of its own, and nobody is in two', async () => {
  const { hr, id, payslips, hold, look, accountsIn } = await setUp({}, LEAVER, LEAVER);
  const [stayer, first, second] = payslips;
  expect(await look()).toMatchObject({
    people: 1,
    totals: [{ amount: stayer.net }],
    warnings: [expect.stringMatching(/on hold.*Ana Cruz 2, Ana Cruz 3/)],
  });
  expect(await accountsIn()).toEqual([1]);
  await hold(first, false);
  expect(await hr(reportApi.payouts, { id })).toEqual([
    { payMethod: 'bdo', people: 2, amount: stayer.net + first.net, inNoFile: 1, paidOutside: 0 },
  ]);
  expect(await accountsIn()).toEqual([2]);
  // A hold that was a slip, after payday, doesn't make the pay due again.
  await hold(stayer, true).then(() => hold(stayer, false));
  await hold(second, false);
  expect([await accountsIn(), await accountsIn(1), await accountsIn(2)]).toEqual([[3], [1], [2]]);
  expect((await look()).warnings).toEqual([expect.stringContaining('Pay it only once')]);
});

test('pay that a batch did not pay can go another way, and the emptied batch keeps its number', async () => {
  const { hr, id, hired, look, make, preview, run } = await setUp({});
  const cash = () => preview('cash', { payPeriodId: id });
  await make();
  await hired[0].change({ payMethod: 'cash' });
  expect(await cash()).toMatchObject({ people: 0, warnings: [expect.stringMatching(/already has them: Ana Cruz 1/)] });

  await hr(reportApi.markUnpaid, { id: (await look()).payout.dropped[0].payslipId });
  expect(await cash()).toMatchObject({ people: 1, warnings: [expect.stringContaining('an earlier batch')] });
  expect((await look()).payout.batches).toMatchObject([{ batch: 1, people: 0 }]);
  await hired[0].change(atBdo(1));
  expect(await make({ id: (await run('2026-06-16'))[0].payPeriodId })).toEqual({ batch: 2 });
});

test('a batch that changed, or that a colleague made, after it was shown is refused', async () => {
  const { payslips, hold, look, make, accountsIn } = await setUp({}, {});
  const shown = async () => ({ digest: (await look()).payout.digest });
  const beforeHold = await shown();
  await hold(payslips[0], true);
  expect((await refusalOf(make(beforeHold))).code).toBe('changed_meanwhile');

  const afterHold = await shown();
  await make(afterHold);
  expect((await refusalOf(make(afterHold))).code).toBe('made_meanwhile');
  expect(await accountsIn()).toEqual([2]);
});

test('runs credited on one day never share a batch number, which stays within two digits', async () => {
  const { run, file, make } = await setUp({});
  const later = [(await run('2026-06-16'))[0], (await run('2026-07-01'))[0]];
  await make();
  await server.context.db.update(payouts).set({ batch: 98 });
  const files = await Promise.all(later.map(({ payPeriodId }) => file('bdo', { payPeriodId })));
  expect(files.map(({ fileName }) => fileName).sort()).toEqual(['M7X02012701.txt', 'M7X02012799.txt']);
});

test.each(['2025-06-15', '2028-02-01'])('a credit date of %s is refused, and makes no batch', async (date) => {
  const { id, file, make } = await setUp({});
  const fields = { date: 'Choose a credit date in 1 Jun 2026 – 4 Mar 2027.' };
  expect(await refusalOf(make({ date }))).toMatchObject({ fields });
  expect(await make()).toEqual({ batch: 1 });
  expect(await refusalOf(file('bdo', { payPeriodId: id, date }))).toMatchObject({ fields });
});

test('pay waits on Admin Home until it is in a file or was paid outside, and held pay waits on', async () => {
  const { hr, id, payslips, hold, waiting, accountsIn } = await setUp({}, LEAVER);
  const [stayer, leaver] = payslips;
  const mark = (paidOutside, people = undefined) => hr(payoutApi.paidOutside, { id, paidOutside, people });
  expect(await waiting()).toMatchObject([{ id, people: 2, held: 1, amount: stayer.net + leaver.net }]);

  expect((await refusalOf(mark(true, 2))).code).toBe('changed_meanwhile');
  await mark(true, 1);
  expect(await waiting()).toMatchObject([{ people: 1, held: 1, amount: leaver.net }]);
  await hold(leaver, false);
  expect([await accountsIn(), await waiting()]).toEqual([[2], []]);

  await mark(false);
  expect(await waiting()).toMatchObject([{ people: 1, amount: stayer.net }]);
  expect(await accountsIn()).toEqual([1]);
});
