import { expect, test } from 'vitest';
import { attendanceApi } from '@/shared/api/attendance';
import { payrollApi } from '@/shared/api/payroll';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { serverForTests } from '@/test/support/api';
import { june } from '@/test/support/attendance';
import { setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();

/** What the review of 1–15 June says of attendance, by kind. */
async function reviewOf({ hr, draft }) {
  const id = await draft(june(1));
  const found = {};
  for (const { kind } of await hr(payrollApi.problemCounts, { id })) {
    const { rows } = await hr(payrollApi.problems, { id, kind });
    const dated = rows.flatMap(({ problems }) => problems).filter(({ date }) => date);
    if (dated.length) found[kind] = dated.map(({ date, detail }) => `${date} ${detail}`);
  }
  return found;
}

test('the review lists each odd day until HR has dealt with it', async () => {
  const company = await setUpPayroll(server);
  const { hr, hire, shift } = company;
  const ana = await hire({ hiredOn: june(2) });
  const enter = (day, ...punches) => ana.enter(...punches.map((punch) => `${june(day)} ${punch}`));
  await enter(1, '08:00 in', '17:00 out');
  await enter(2, '08:00 in', '11:00 out', '15:00 in', '17:00 out');
  await enter(3, '08:00 in', '13:00 in', '17:00 out');
  await enter(4, '04:00 in', '10:00 out');
  await enter(5, '08:00 in', '19:00 out');
  await enter(7, '08:00 in', '12:00 out');
  expect(await reviewOf(company)).toEqual({
    not_employed: ['2026-06-01 8:00 AM, 5:00 PM'],
    long_gap: ['2026-06-02 4 h'],
    double_punch: ['2026-06-03 8:00 AM, 1:00 PM, 5:00 PM'],
    off_shift: ['2026-06-04 4:00 AM, 10:00 AM'],
    unapproved_overtime: ['2026-06-04 4 h', '2026-06-05 2 h'],
    unplanned_work: ['2026-06-07 4 h'],
  });

  for (const [exception, day] of Object.entries({ long_gap: 2, double_punch: 3, off_shift: 4 }))
    await hr(attendanceApi.review, { days: [{ employeeId: ana.id, date: june(day) }], exception });
  for (const stay of [
    { dateFrom: june(4), timeFrom: '04:00', timeTo: '08:00' },
    { dateFrom: june(5), timeFrom: '17:00', timeTo: '19:00' },
  ]) {
    const { id } = await ana.approve({ type: 'ot', ...stay, approved: false });
    await hr(requestApi.decideAsAdmin, { id, action: 'reject', remark: 'Not asked for' });
  }
  await hr(rosterApi.set, { entries: [{ employeeId: ana.id, date: june(7), shiftId: shift.id, restDay: true }] });
  await ana.change({ hiredOn: june(1) });
  expect(await reviewOf(company)).toEqual({});
});

test('someone absent all period leaves the review once every absence is reviewed', async () => {
  const company = await setUpPayroll(server);
  const { id: employeeId } = await company.hire({ hiredOn: june(15) });
  expect(await reviewOf(company)).toEqual({ always_absent: ['2026-06-15 1 workday with no punch'] });
  await company.hr(attendanceApi.review, { days: [{ employeeId, date: june(15) }], exception: 'absent' });
  expect(await reviewOf(company)).toEqual({});
});
