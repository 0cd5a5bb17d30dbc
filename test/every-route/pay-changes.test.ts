import { afterAll, beforeAll, expect, test } from 'vitest';
import { declaredRoutes } from '@/scripts/contract';
import { employeeRates, employees } from '@/server/db/schema/employees';
import { employments } from '@/server/db/schema/employments';
import { leaveEntries } from '@/server/db/schema/leave';
import { payChanges } from '@/server/db/schema/maker-checker';
import { itemEntries, ownAmounts } from '@/server/db/schema/pay-catalogue';
import { adjustments, deductions, earnings, openingBalances } from '@/server/db/schema/pay-items';
import { loadFactWording } from '@/server/features/payroll/checker/fact-wording';
import { isWrite } from '@/shared/contract/route';
import { openSandbox } from './sandbox';

const PAY_TABLES = [
  employeeRates,
  employments,
  earnings,
  deductions,
  adjustments,
  openingBalances,
  leaveEntries,
  ownAmounts,
  itemEntries,
];
/** The one settles what was reviewed, and the other leaves nobody to pay. */
const NEED_NO_REVIEW = ['payrollApi.post', 'employeeApi.remove'];

const routes = await declaredRoutes();
let sandbox;

beforeAll(async () => void (sandbox = await openSandbox()));
afterAll(() => sandbox.close());

async function payRecords() {
  const { db } = sandbox.context;
  const rows = await Promise.all([
    db.select({ payMethod: employees.payMethod, bankAccount: employees.bankAccount }).from(employees),
    ...PAY_TABLES.map((table) => db.select().from(table)),
  ]);
  return JSON.stringify(rows, (field, value) => (field === 'version' ? undefined : value));
}

test('every write that changes someone’s pay records puts it in the run’s review, in words', async () => {
  const { db } = sandbox.context;
  const before = await payRecords();
  const noted = await db.$count(payChanges);
  const inWords = await loadFactWording(db);
  const reviews = {};
  for (const [name, route] of Object.entries(routes)) {
    if (route.scope !== 'admin' || !isWrite(route) || NEED_NO_REVIEW.includes(name)) continue;
    const [, input = {}, file] = sandbox.table[name];
    await sandbox.send('admin', route, input, file);
    if ((await payRecords()) !== before) {
      const added = (await db.select().from(payChanges).orderBy(payChanges.id)).slice(noted);
      reviews[name] = added.map(({ change }) => inWords(change.after ?? change.before)).join(' | ');
    }
    await sandbox.undo();
  }
  expect(Object.keys(reviews).length).toBeGreaterThan(20);
  expect(Object.entries(reviews).filter(([, words]) => /^$|undefined|null|NaN/.test(words))).toEqual([]);
});
