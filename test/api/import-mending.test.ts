import { stringify } from 'csv-stringify/sync';
import { expect, test } from 'vitest';
import { importFile } from '@/dev/company/files';
import { computeDraft, findPeriodId } from '@/dev/company/steps';
import { untidyMasterlist } from '@/dev/company/untidy-masterlist';
import { auditEntries } from '@/server/db/schema/audit';
import { payChanges } from '@/server/db/schema/maker-checker';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { employeeApi } from '@/shared/api/employees';
import { importApi, parallelRunApi } from '@/shared/api/imports';
import { officeApi } from '@/shared/api/offices';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payItemApi } from '@/shared/api/pay-items';
import { payslipApi } from '@/shared/api/payslips';
import { shiftApi } from '@/shared/api/shifts';
import { undoApi } from '@/shared/api/undo';
import { refusalOf, serverForTests } from '@/test/support/api';
import { withoutChanceDigits } from '@/test/support/chance-digits';
import { MAKATI, manila, setUpCompany } from '@/test/support/company';
import { setUpConfidential } from '@/test/support/confidential';
import { problemsOf, reviewOf } from '@/test/support/imports';

const server = serverForTests();

async function setUp() {
  const company = await setUpCompany(server);
  const { hr, office, shift, payGroup } = company;
  const personNumbered = async (search) =>
    hr(employeeApi.get, { id: (await hr(employeeApi.list, { search })).rows[0].id });
  async function draft() {
    server.clock.set(manila('2026-06-16 09:00'));
    const payPeriodId = await findPeriodId(hr, payGroup.id, '2026-06-01');
    await computeDraft(hr, payPeriodId);
    return payPeriodId;
  }
  return {
    ...company,
    personNumbered,
    draft,
    defaults: { officeId: office.id, shiftId: shift.id, payGroupId: payGroup.id },
  };
}

test('an untidy masterlist comes down to its true errors, and next month’s asks nothing', async () => {
  const { hr, defaults, personNumbered } = await setUp();
  const file = await reviewOf(hr, 'employees', stringify(untidyMasterlist()), defaults);
  const { matches, decisions } = await file.look();
  const waiting = matches.rows.filter((match) => match.waiting).map(({ written }) => written);
  expect(waiting.sort()).toEqual(['10PM-6AM', '8AM-5PM', 'MAKATI HEAD OFFICE', 'PARAÑAQUE', 'TRAINEE']);
  expect(decisions.rows.map(({ key }) => key).sort()).toEqual(['middle', 'number']);

  const night = await hr(shiftApi.create, { name: 'Graveyard', start: '22:00', end: '06:00' });
  const south = await hr(officeApi.create, { name: 'Paranaque', ...MAKATI, radiusM: 100, allowsBrowser: false });
  for (const written of ['10PM-6AM', '8AM-5PM', 'MAKATI HEAD OFFICE']) await file.match(written);
  await file.match('TRAINEE', 'probationary');
  file.choices.answers = { middle: 'middle', number: 'give' };
  expect(await file.problems()).toEqual([
    '13 GOVERNMENT NUMBERS SSS: 34-555007-1',
    '20 DATE HIRED: 2/30/2022',
    '27 E-MAIL: mf0021@example,test',
    '38 EMP. NO.: MF-0031',
    '58 Last day worked: null',
  ]);
  const corrections = { 13: '34-5550007-1', 20: '2022-02-28', 27: '', 38: 'MF-0032', 58: '2026-04-30' };
  for (const [row, text] of Object.entries(corrections)) await file.mend(Number(row), text);
  expect(withoutChanceDigits(JSON.stringify(await server.context.db.select().from(auditEntries)))).not.toContain(
    '5550007',
  );

  const withRowAbove = `A new title\n${stringify(untidyMasterlist())}`;
  const copy = await reviewOf(hr, 'employees', withRowAbove, { ...file.choices, replaces: file.id });
  expect(await copy.save()).toContainEqual({ label: 'New people', count: 60 });
  expect(await personNumbered('MF-0001')).toMatchObject({
    ...{ firstName: 'PEDRO', middleName: 'SANTOS', phone: '0917-555-0001', rateKind: 'monthly', rate: 25_000_00 },
    ...{ shiftId: defaults.shiftId, officeIds: [defaults.officeId] },
  });
  expect(await personNumbered('MF-0060')).toMatchObject({
    rateKind: 'daily',
    rate: 746_00,
    shiftId: night.id,
    officeIds: [south.id],
  });

  const rightRows = untidyMasterlist().filter((_, index) => !(index + 1 in corrections));
  const next = await (await reviewOf(hr, 'employees', stringify(rightRows))).look();
  expect([next.problems.rows, next.changes.rows]).toEqual([[], []]);
  expect(next.matches.rows.filter(({ remembered }) => remembered)).toHaveLength(4);
});

test('a column’s match holds for the mended file, and not for another kind of list', async () => {
  const { hr, defaults } = await setUp();
  await hr(shiftApi.create, { name: 'Graveyard', start: '22:00', end: '06:00' });
  await (await reviewOf(hr, 'employees', 'ID,Name,Pasok\nN1,Ben Go,Graveyard')).match('Pasok', 'shiftId');
  const mended = await reviewOf(hr, 'employees', 'ID,Hired,Name,Pasok\nN1,2026-01-05,Ben Go,Graveyard', {
    shiftId: defaults.shiftId,
  });
  expect((await mended.look()).changes.rows[0].detail).toContain('Graveyard');
  const other = await reviewOf(hr, 'employees', 'Code,Surname,Pasok\nN1,Go,22');
  expect((await other.look()).layout.columns[2].field).toBeNull();
  await mended.match('Pasok', null);
  expect((await mended.look()).changes.rows[0].detail).not.toContain('Graveyard');
});

test('a file of punches has its columns remembered too', async () => {
  const { hr } = await setUp();
  const log = (day) => `Kodigo,Sangay,Date,Time\n7,12,2026-05-${day},08:00`;
  await (await reviewOf(hr, 'punches', log(15))).match('Sangay', 'terminalNo');
  const { layout } = await (await reviewOf(hr, 'punches', log(30))).look();
  expect(layout.columns.filter(({ field }) => field === 'terminalNo')).toMatchObject([
    { header: 'Sangay', remembered: true },
  ]);
});

const withAllowances = (rice) =>
  `ID,Name,Monthly rate,Rice Subsidy,Phone Allowance\nE1,Ana Cruz,25200,${rice},0\nN1,Ben Go,25200,1200,400`;

test('allowances become pay items that are paid, changed and undone, and one hire date is only for new people', async () => {
  const { hr, hire, defaults, personNumbered, draft } = await setUp();
  await hire({ lastName: 'Cruz', rateKind: 'monthly', rate: 25_200_00 });
  const choices = { ...defaults, fills: { hiredOn: '2026-01-05' } };
  const first = await reviewOf(hr, 'employees', withAllowances(1200), choices);
  expect(await first.save()).toContainEqual({ label: 'New pay items', count: 2 });
  expect([(await personNumbered('E1')).hiredOn, (await personNumbered('N1')).hiredOn]).toEqual([
    '2020-01-01',
    '2026-01-05',
  ]);
  expect((await hr(payItemApi.list, {})).rows).toMatchObject([
    { name: 'Phone Allowance', basis: 'month', taxKind: 'allowance' },
    { name: 'Rice Subsidy', basis: 'month', deMinimis: 'rice' },
  ]);
  expect((await server.context.db.select().from(payChanges)).filter(({ kind }) => kind === 'pay_item')).toHaveLength(3);

  const second = await reviewOf(hr, 'employees', withAllowances(2000), choices);
  expect((await second.look()).changes.rows).toMatchObject([{ detail: 'Rice Subsidy: ₱1,200.00 → ₱2,000.00' }]);
  await second.save();
  async function allowancesPaid() {
    const { rows } = await hr(payslipApi.list, { payPeriodId: await draft() });
    const payslips = await Promise.all(rows.map(({ id }) => hr(payslipApi.get, { id })));
    return payslips.map(({ lines }) =>
      lines
        .filter(({ code }) => code === 'item_allowance')
        .map(({ amount }) => amount)
        .sort(),
    );
  }
  expect(await allowancesPaid()).toEqual([[1000_00], [200_00, 600_00]]);
  await hr(undoApi.undo, { id: second.id });
  expect(await allowancesPaid()).toEqual([[600_00], [200_00, 600_00]]);
  const [phone] = (await hr(payItemApi.list, {})).rows;
  await hr(payItemApi.update, { ...phone, name: 'Load' });
  expect(await hr(undoApi.undo, { id: first.id })).toEqual({ done: 2, leftOut: 0 });
  expect((await hr(payItemApi.list, {})).rows).toMatchObject([{ name: 'Load' }]);
});

test('an allowance is never paid twice, by the day for the month, or to a program’s surprise', async () => {
  const { hr, hire } = await setUp();
  const { id: employeeId } = await hire();
  const file = 'ID,Meal allowance\nE1,1500';
  expect(await importFile(hr, 'employees', file)).toEqual({ 'New people': 0, Changed: 0, Unchanged: 1 });
  const waiting = async (contents) => (await (await reviewOf(hr, 'employees', contents)).look()).matches.rows;

  const terms = { name: 'Meal allowance', startDate: '2026-06-01', amount: 50_00 };
  await hr(payItemApi.create, { ...terms, basis: 'day', taxKind: 'allowance', everyone: true });
  expect(await waiting(file)).toMatchObject([{ waiting: true, likely: null }]);
  await hr(earningApi.create, { ...terms, name: 'Bigas', employeeId, kind: 'allowance_nontaxable', recurring: true });
  expect(await waiting('ID,Rice\nE1,1500')).toMatchObject([
    { waiting: true, message: expect.stringContaining('paid twice') },
  ]);
});

test('rows with no number go by name, and HR settles each doubt', async () => {
  const { hr, hire, draft } = await setUp();
  await hire({ firstName: 'Bea', lastName: 'Alon' });
  const luz = await hire({ firstName: 'Maria Luz', lastName: 'Dañgal' });
  await hire({ firstName: 'Noel', lastName: 'Go' });
  await hire({ firstName: 'Noel', lastName: 'Go' });
  const loans = 'Name,Principal\n"ALON, BEA C.",1000\n"DANGAL, LUZ",2000\n"GO, NOEL",3000\nZeny Uy,4000';
  const file = await reviewOf(hr, 'loans', loans, { fills: { startDate: '2026-06-01', endDate: '2026-08-31' } });
  expect(await file.problems()).toEqual(['3 Name: DANGAL, LUZ', '4 null: null', '5 Name: Zeny Uy']);
  await file.match('DANGAL, LUZ');
  await file.mend(5);
  const [namesakes] = (await file.look()).decisions.rows;
  file.choices.answers[namesakes.key] = namesakes.options.find(({ label }) => label === 'Noel Go (E4)').value;
  await file.save();
  expect((await hr(deductionApi.list, {})).rows.map((loan) => [loan.employeeName, loan.principal]).sort()).toEqual([
    ['Bea Alon', 1000_00],
    ['Maria Luz Dañgal', 2000_00],
    ['Noel Go', 3000_00],
  ]);
  expect(await problemsOf(hr, 'employees', 'Name,Hired,Position\n"ALON, BEA",2026-05-04,Cook')).toEqual([
    expect.stringContaining('Whose row is this?'),
  ]);

  const register = await reviewOf(hr, 'register', 'Name,Net pay\nBea Alon,10\n"REYES, LUZ",20', {
    payPeriodId: await draft(),
  });
  const strangers = async () =>
    (
      await hr(parallelRunApi.people, {
        id: register.id,
        choices: JSON.stringify(register.choices),
        verdict: 'only_old',
      })
    ).rows;
  expect(await strangers()).toMatchObject([{ employeeName: 'REYES, LUZ' }]);
  await register.match('REYES, LUZ', luz.id);
  expect(await strangers()).toEqual([]);
});

test('matches and corrections stay within the caller’s role and reach', async () => {
  const { hr, staff, inMakati, staffPayroll, ana, zed } = await setUpConfidential(server);
  const bonus = ['earnings', 'Name,Kind,Amount,Date\nZ. Zamora,Bonus,500,2026-06-10'];
  const owners = await reviewOf(hr, ...bonus);
  await owners.match('Z. Zamora', zed.id);
  const { call: payroll } = await staff(staffPayroll);
  const limited = await reviewOf(payroll, ...bonus);
  expect((await limited.look()).matches.rows).toMatchObject([{ value: null, options: [] }]);
  expect((await refusalOf(limited.match('Z. Zamora', zed.id))).status).toBe(404);
  await limited.match('Z. Zamora', null);
  expect((await owners.look()).matches.rows).toMatchObject([{ value: zed.id }]);
  expect((await refusalOf(payroll(importApi.mend, { id: owners.id, rows: [] }))).status).toBe(404);

  const { call: officer } = await staff(inMakati('hr_officer'));
  const list = await reviewOf(officer, 'employees', `ID,Branch,Rice\n${ana.employeeNo},Davao,1500`);
  const { matches, leftOut } = await list.look();
  expect(matches.rows).toMatchObject([{ options: [{ label: 'Makati' }, { value: '-' }] }]);
  expect(leftOut.rows[0].message).toContain('Only payroll can set these');
  const ofPay = { id: list.id, matches: [{ topic: 'allowances', key: 'rice', value: 'day' }] };
  expect((await refusalOf(officer(importApi.match, ofPay))).status).toBe(403);
});

test('basic pay and the 13th month are parts of gross pay, and HR says what any rest was', async () => {
  const { hr, hire } = await setUp();
  const { id: employeeId } = await hire();
  const file = (figures) => `ID,Year,Basic,13th month,Gross\nE1,2026,${figures}`;
  async function itemsAfter(figures, answers = {}) {
    await importFile(hr, 'balances', file(figures), { answers });
    const [{ items }] = await hr(openingBalanceApi.list, { employeeId });
    return Object.fromEntries(
      Object.entries(items).flatMap(([item, amount]) => (amount ? [[item, amount / 100]] : [])),
    );
  }
  expect(await itemsAfter('200000,10000,210000')).toEqual({ taxableBasic: 200_000, exemptBenefits: 10_000 });
  expect(await itemsAfter('202000,8000,210000')).toEqual({ taxableBasic: 202_000, exemptBenefits: 8000 });
  expect(await itemsAfter('1200000,100000,1300000')).toMatchObject({ exemptBenefits: 90_000, taxableBenefits: 10_000 });
  expect(await problemsOf(hr, 'balances', file('200000,10000,250000'))).toEqual([
    expect.stringContaining('₱40,000.00'),
  ]);
  expect(await itemsAfter('200000,10000,250000', { rest: 'exempt' })).toMatchObject({ otherExempt: 40_000 });
});
