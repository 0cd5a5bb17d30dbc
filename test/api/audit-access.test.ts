import { expect, test } from 'vitest';
import { auditEntries } from '@/server/db/schema/audit';
import { auditApi } from '@/shared/api/audit';
import { earningApi } from '@/shared/api/earnings';
import { workforceApi } from '@/shared/api/workforce';
import { serverForTests } from '@/test/support/api';
import { setUpConfidential } from '@/test/support/confidential';

const server = serverForTests();

const logOf = async ({ call }, query = {}) => (await call(auditApi.list, query)).rows;
const linesOf = async (...reading) => (await logOf(...reading)).map(({ action, subject }) => `${action}: ${subject}`);
const textOf = async (...reading) => JSON.stringify(await logOf(...reading));

async function setUpLog() {
  const company = await setUpConfidential(server);
  const { hr, ana, zed } = company;
  await ana.change({ position: 'Clerk', rate: 811_00, supervisorId: zed.id });
  await ana.change({ bankAccount: '9998887776' });
  await ana.setTerm('extraSavings', '2026-07-01', 333_00, 'For a house');
  await hr(earningApi.create, {
    employeeId: ana.id,
    name: 'Surprise',
    kind: 'bonus',
    recurring: false,
    amount: 5000_00,
    startDate: '2026-06-10',
  });
  await hr(workforceApi.change, {
    people: { only: [ana.id, zed.id], count: 2 },
    raisePercent: 7,
    effectiveFrom: '2026-08-01',
  });
  return company;
}

test('a reader sees only what their roles could do or see, for their people', async () => {
  const { staff, inMakati, staffPayroll, zed, executives, payGroup, run } = await setUpLog();
  const officer = await staff(inMakati('hr_officer'));
  expect(await linesOf(officer)).toEqual(['Change employee: Ana Abad', 'Add employee: Ana Abad']);
  expect((await logOf(officer))[0].changes).toEqual([
    { field: 'Position', before: null, after: 'Clerk' },
    { field: 'Reports to', before: null, after: 'Someone else' },
  ]);
  expect(await officer.call(auditApi.list, { search: 'Surprise' })).toEqual({ rows: [], total: 0 });
  expect(await textOf(await staff('hr_officer'))).not.toMatch(/₱|Surprise|house|9998887776|1112223334|Raise|in bulk/);

  const both = await staff('hr_officer', staffPayroll);
  server.clock.set('2026-06-17T09:00:00+08:00');
  for (const { id } of [payGroup, executives]) await run('2026-06-01', id);
  await zed.change({ payGroupId: payGroup.id, rate: 900_00 });
  expect((await linesOf(both)).filter((line) => line.startsWith('Post payroll'))).toHaveLength(1);
  expect(await textOf(both)).toMatch(/Surprise[^]*9998887776[^]*₱811.00[^]*Zed Zamora/);
  expect(await textOf(both)).not.toMatch(/5,432|5,812|Executives|Change employees in bulk/);
  expect(await linesOf(await staff('payroll_approver'))).toContain('Change employees in bulk: 2 employees');
  expect((await logOf(await staff('payroll_approver'))).flatMap(({ undoId }) => undoId ?? [])).toEqual([]);
});

test('entries from before there were roles are for those who could do that to everyone', async () => {
  const { staff, inMakati } = await setUpLog();
  await server.context.db.update(auditEntries).set({ seenWith: null, payGroupId: null });
  expect(await logOf(await staff(inMakati('hr_officer')))).toEqual([]);
  const forHr = await textOf(await staff('hr_officer'));
  expect(forHr).toContain('Clerk');
  expect(forHr).not.toMatch(/₱|Surprise|house|9998887776/);
  expect(await textOf(await staff('payroll_officer'))).toMatch(/Surprise[^]*₱811.00/);
});
