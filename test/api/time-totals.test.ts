import { expect, test } from 'vitest';
import { importFile } from '@/dev/company/files';
import { downloadFile } from '@/dev/company/steps';
import { verifyBooks } from '@/server/cli/verify';
import { labourCosts } from '@/server/db/schema/labour-costs';
import { storePunches } from '@/server/features/punches/intake';
import { attendanceApi } from '@/shared/api/attendance';
import { holidayApi } from '@/shared/api/holidays';
import { leaveTypeApi } from '@/shared/api/leave';
import { timeRecordApi } from '@/shared/api/time-records';
import { timesheetApi, timeTotalsApi } from '@/shared/api/timesheets';
import { undoApi } from '@/shared/api/undo';
import { refusalOf, serverForTests } from '@/test/support/api';
import { june } from '@/test/support/attendance';
import { manila } from '@/test/support/company';
import { problemsOf } from '@/test/support/imports';
import { MEAL, setUpItems } from '@/test/support/pay-items';
import { amountsOf } from '@/test/support/payroll';
import { textOf } from '@/test/support/reports';

const server = serverForTests();
const CUTOFF = { start: june(1), end: june(15) };

async function setUp() {
  const company = await setUpItems(server);
  const { hr } = company;
  await hr(holidayApi.create, { date: june(12), name: 'Independence Day', type: 'regular' });
  const ana = await company.hire({ lastName: 'Abad' });
  const entry = (figures, more = {}) => ({ employeeId: ana.id, ...CUTOFF, figures, ...more });
  return {
    ...company,
    ana,
    enter: (figures, more = {}) => hr(timeTotalsApi.save, { entries: [entry(figures, more)], source: 'Bundy cards' }),
    faultsOf: async (figures, more = {}) =>
      (await hr(timeTotalsApi.check, { entries: JSON.stringify([entry(figures, more)]) })).rows[0].faults,
    rows: async () => (await hr(timeTotalsApi.sheet, { period: june(1) })).rows,
  };
}

test('totals give the payslip, costs and 13th month that punches give, and a later change is an adjustment', async () => {
  const { hr, ana, hire, give, enter, run } = await setUp();
  const ben = await hire({ lastName: 'Bautista' });
  await give(MEAL);
  const typed = {
    1: '8:30-5',
    2: '8-7 OT',
    3: 'A',
    4: 'P',
    5: '8-4',
    6: 'P',
    8: 'P',
    9: 'P',
    10: 'P',
    11: 'P',
    15: 'P',
  };
  await hr(timesheetApi.save, {
    days: Object.entries(typed).map(([day, text]) => ({ employeeId: ben.id, date: june(day), text })),
  });
  const figures = { daysWorked: 9, lateMin: 30, undertimeMin: 60, ordinaryOvertimeMin: 120, restDayMin: 480 };
  await enter(figures);
  expect((await hr(attendanceApi.grid, { period: june(1) })).exceptionDays).toBe(0);
  expect(await ana.call(timeRecordApi.mine, { period: june(1) })).toMatchObject({ started: true });

  const payslips = await run(june(1));
  const costs = await server.context.db.select().from(labourCosts);
  const [byTotals, byPunches] = payslips.map(({ employeeId, lines, net, carry }) => ({
    net,
    thirteenthMonth: carry.thirteenthMonth,
    lines: lines.map(({ code, amount, unpaidTime }) => ({ code, amount, unpaidTime })),
    costs: costs
      .filter((row) => row.employeeId === employeeId)
      .map(({ officeId, cost, workedMin, absenceMin }) => [officeId, cost, workedMin, absenceMin]),
  }));
  expect(byTotals).toEqual(byPunches);
  expect([payslips[0].gross, byTotals.costs.length]).toEqual([7050_00 + 800_00 + 250_00 + 1040_00 + 500_00, 1]);
  const printed = await downloadFile(hr, { report: 'payslips', payPeriodId: payslips[0].payPeriodId });
  expect(await textOf(printed)).toContain('totals that HR entered (Bundy cards)');

  await enter({ ...figures, daysWorked: 10 });
  expect(amountsOf((await run(june(16)))[0], 'adjustment')[0]).toBe(800_00);
  expect(await verifyBooks(server.context)).toMatch(/consistent/);
});

test('totals and punches never both pay a period, whichever comes first', async () => {
  const { hr, ana, enter, rows, run } = await setUp();
  const type = (text) => hr(timesheetApi.save, { days: [{ employeeId: ana.id, date: june(2), text }] });
  await type('8-5');
  expect((await rows())[0].closed).toContain('from Tue, 2 Jun');
  expect((await refusalOf(enter({ daysAbsent: 0 }))).message).toContain('twice');
  await type('');

  await enter({ daysAbsent: 0 });
  expect((await refusalOf(type('8-5'))).message).toContain('paid from totals');
  expect((await refusalOf(ana.work(june(2)))).code).toBe('no_effect');
  const tap = (type, time) => ({
    employeeId: ana.id,
    type,
    at: manila(time),
    receivedAt: manila(time),
    status: 'accepted' as const,
    source: 'terminal' as const,
  });
  await storePunches(server.context.db, [tap('in', '2026-06-06 08:00'), tap('out', '2026-06-06 17:00')]);
  const [payslip] = await run(june(1));
  expect(payslip.gross).toBe(11 * 800_00);
  expect(payslip.problems).toContainEqual({ kind: 'totals', date: june(6), detail: ['punched_with_totals', 1] });
});

test('figures that can’t be true are refused by name, and approved leave is paid once', async () => {
  const { hr, ana, enter, faultsOf, rows, run } = await setUp();
  for (const [figure, value] of Object.entries({
    daysWorked: 11,
    daysAbsent: 3,
    paidLeaveDays: 2,
    specialMin: 60,
    holidayMin: 600,
    restDayOvertimeMin: 60,
    ordinaryNightOvertimeMin: 60,
    absencesBeforeHoliday: 2,
  }))
    expect(await faultsOf({ daysWorked: 9, [figure]: value })).toMatchObject([{ figure }]);
  expect(await faultsOf({ lateMin: 5 })).toMatchObject([{ message: expect.stringContaining('Give the days') }]);
  expect(await faultsOf({ daysWorked: 9 }, { end: june(20) })).toMatchObject([
    { message: expect.stringContaining('more than one') },
  ]);

  const [{ stamp }] = await rows();
  await enter({ daysWorked: 8, paidLeaveDays: 1, absencesBeforeHoliday: 1 }, { seen: stamp });
  expect((await refusalOf(enter({ daysWorked: 7 }, { seen: stamp }))).code).toBe('edited_meanwhile');
  await hr(undoApi.undo, { id: (await enter({})).undoId });
  const { id: leaveTypeId } = await hr(leaveTypeApi.create, { name: 'Vacation', grant: 'yearly', days: 15 });
  await ana.approve({ type: 'leave', leaveTypeId, dateFrom: june(3) });
  expect((await run(june(1)))[0].gross).toBe(9 * 800_00);
});

test('leave that could be paid again in cash must be filed before totals pay it', async () => {
  const { hr, ana, faultsOf } = await setUp();
  const vacation = {
    name: 'Vacation',
    grant: 'yearly',
    days: 15,
    convertible: true,
    effectiveFrom: '2026-01-01',
  } as const;
  const { id: leaveTypeId } = await hr(leaveTypeApi.create, vacation);
  const figures = { daysWorked: 8, paidLeaveDays: 2 };
  await ana.approve({ type: 'leave', leaveTypeId, dateFrom: june(3) });
  expect(await faultsOf(figures)).toEqual([
    { figure: 'paidLeaveDays', message: expect.stringMatching(/1 day.*Vacation/) },
  ]);
  await ana.approve({ type: 'leave', leaveTypeId, dateFrom: june(4) });
  expect(await faultsOf(figures)).toEqual([]);
});

test('an hours sheet is imported once HR has said what its headers leave open', async () => {
  const { hr, enter, rows } = await setUp();
  await enter({ daysWorked: 10, paidLeaveDays: 0, lateMin: 12 });
  const file =
    'Name,Ord-OT,Ord-ND,Ord-ND-OT,RD,RD-OT,LH,LH-RD,Days Absent,Undertime,OT (mins)\n"Abad, Ana",2:30,,1,8,0.5,8,0,1,2,5';
  expect(await problemsOf(hr, 'totals', file, CUTOFF)).toEqual(
    expect.arrayContaining(
      ['OT (mins)', 'minutes or in hours', 'night hours'].map((words) => expect.stringContaining(words)),
    ),
  );
  const choices = { ...CUTOFF, answers: { unread: 'skip', unit: 'hours', night: 'apart' } };
  expect(await importFile(hr, 'totals', file, choices)).toEqual({ 'New totals': 0, 'Changed totals': 1 });
  expect(await importFile(hr, 'totals', file, choices)).toEqual({ 'New totals': 0, 'Changed totals': 0 });
  expect((await rows())[0].figures).toEqual({
    daysAbsent: 1,
    lateMin: 12,
    undertimeMin: 120,
    ordinaryOvertimeMin: 210,
    ordinaryNightOvertimeMin: 60,
    restDayMin: 480,
    restDayOvertimeMin: 30,
    holidayMin: 480,
  });
  expect(await problemsOf(hr, 'totals', 'Employee no,Days worked,OT\nE1,,2', CUTOFF)).toEqual([
    expect.stringContaining('Give the days'),
  ]);
});

test('a raise parts the row, and an hourly worker is paid by regular hours', async () => {
  const { ana, enter, rows, run } = await setUp();
  await ana.change({ rateKind: 'hourly', rate: 120_00, effectiveFrom: june(8) });
  const parts = await rows();
  expect(parts).toMatchObject([
    { end: june(7), workdays: 5 },
    { start: june(8), workdays: 5 },
  ]);
  await enter({ daysWorked: 4.5 }, { end: june(7) });
  await enter({ ordinaryMin: 30 * 60, lateMin: 45 }, { start: june(8) });
  expect((await run(june(1)))[0].gross).toBe(4.5 * 800_00 + 30 * 120_00 + 8 * 120_00);
});
