import { expect, test } from 'vitest';
import { importFile } from '@/dev/company/files';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { previewOf, problemsOf } from '@/test/support/imports';

const server = serverForTests();
const LOAN = { Kind: 'SSS loan', Principal: 24000, Monthly: 1000, Start: '2026-01-01', Balance: 19000, Cutoff: 'Both' };
const BONUS = { Kind: 'Bonus', Description: 'Attendance', Amount: 500, Date: '2026-06-01' };
const CORRECTING = { answers: { correction: 'correct' } };
const fileOf = (...rows) =>
  [['ID', ...Object.keys(rows[0])], ...rows.map((row) => ['E1', ...Object.values(row)])].join('\n');

async function setUp() {
  const { hr, hire } = await setUpCompany(server);
  await hire();
  return { hr, loans: async () => (await hr(deductionApi.list, {})).rows };
}

test('a loan imported again with a term changed is offered as a correction', async () => {
  const { hr, loans } = await setUp();
  let row = LOAN;
  await importFile(hr, 'loans', fileOf(row));
  for (const [change, detail, stored] of [
    [{ Start: '2026-02-01' }, /^Start date: 1 Jan 2026 → 1 Feb 2026$/, { startDate: '2026-02-01' }],
    [{ Kind: 'Pag-IBIG loan' }, /^Kind: SSS loan → Pag-IBIG loan/, { kind: 'pagibig_loan', name: 'Pag-IBIG loan' }],
    [{ Balance: 18000 }, /^Balance: ₱19,000.00 → ₱18,000.00$/, { balance: 18_000_00 }],
    [{ Cutoff: '2nd' }, /^Taken on: /, { takenOn: 'last', perPeriod: 1000_00 }],
  ]) {
    row = { ...row, ...change };
    expect(await previewOf(hr, 'loans', fileOf(row))).toMatchObject({
      problems: { total: 1 },
      decisions: { rows: [{ key: 'correction-2', detail: expect.stringMatching(detail) }] },
    });
    expect(await importFile(hr, 'loans', fileOf(row), CORRECTING)).toMatchObject({ 'New loans': 0, Corrected: 1 });
    expect(await loans()).toMatchObject([stored]);
  }
  expect(await hr(loanApi.ledger, { id: (await loans())[0].id })).toMatchObject([{ amount: 6000_00 }]);
  const withBlanks = fileOf({ ...row, Balance: '', Cutoff: '' });
  expect(await importFile(hr, 'loans', withBlanks)).toEqual({ 'New loans': 0, 'Already in Tapat': 1 });
});

test('a further loan goes in by itself if it is unlike the first, and on HR’s word if it is like it', async () => {
  const { hr, loans } = await setUp();
  expect(await problemsOf(hr, 'loans', fileOf(LOAN, LOAN))).toEqual([expect.stringMatching(/^3 .*Row 2 also gives/)]);
  await importFile(hr, 'loans', fileOf(LOAN));
  await importFile(hr, 'loans', fileOf({ ...LOAN, Kind: 'Pag-IBIG loan', Principal: 30000, Monthly: 1250 }));
  await importFile(hr, 'loans', fileOf({ ...LOAN, Start: '2026-06-01' }), { answers: { 'correction-2': 'add' } });
  expect(await loans()).toHaveLength(3);
});

test('once a loan has payments, what the form keeps fixed is not offered, and today’s balance is no change', async () => {
  const { hr, loans } = await setUp();
  await importFile(hr, 'loans', fileOf(LOAN));
  await hr(loanApi.payEarly, { id: (await loans())[0].id, amount: 500_00, paidOn: '2026-06-01' });
  expect(await importFile(hr, 'loans', fileOf({ ...LOAN, Balance: 18500 }))).toMatchObject({ 'Already in Tapat': 1 });
  expect((await previewOf(hr, 'loans', fileOf({ ...LOAN, Balance: 9000 }), CORRECTING)).decisions.rows).toMatchObject([
    { answer: null, detail: expect.stringContaining('payments'), options: [{ value: 'add' }, { value: 'skip' }] },
  ]);
});

test('an earning with its date, amount, kind or description corrected is still paid once', async () => {
  const { hr } = await setUp();
  let row = BONUS;
  await importFile(hr, 'earnings', fileOf(row));
  for (const change of [{ Date: '2026-06-20' }, { Amount: 550 }, { Kind: 'Taxable' }, { Description: 'Incentive' }]) {
    row = { ...row, ...change };
    expect(await problemsOf(hr, 'earnings', fileOf(row))).toEqual([expect.stringContaining('already has')]);
    await importFile(hr, 'earnings', fileOf(row), CORRECTING);
  }
  expect((await hr(earningApi.list, {})).rows).toMatchObject([
    { kind: 'other_comp', name: 'Incentive', amount: 550_00, startDate: '2026-06-20' },
  ]);
  const nextMonth = fileOf({ ...row, Amount: 700, Date: '2026-07-20' });
  expect(await importFile(hr, 'earnings', nextMonth)).toMatchObject({ 'New earnings': 1 });
});
