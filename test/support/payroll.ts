import { eq } from 'drizzle-orm';
import { computeDraft, findPeriodId } from '@/dev/company/steps';
import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import { employeeRates, employees, employeeSchedules } from '@/server/db/schema/employees';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { startFirstEmployments } from '@/server/features/employees/hire';
import { payrollApi } from '@/shared/api/payroll';
import { requestApi } from '@/shared/api/requests';
import { datesIn, weekdayOf } from '@/shared/calendar';
import { manila, setUpCompany } from './company';

/** ₱30,000 a month, paid as fully present. */
export const SALARIED = { rateKind: 'monthly', rate: 30_000_00, punchExempt: true };

/** ₱500 on each of six semi-monthly payslips. */
export const LOAN = { name: 'Loan', principal: 3000_00, startDate: '2026-06-01', endDate: '2026-08-31' };

export const amountsOf = (payslip, code) =>
  payslip.lines.filter((line) => line.code === code).map(({ amount }) => amount);

/** A company whose paydays are its cutoffs' last days, at a time when all of 2026 can be posted. */
export async function setUpPayroll(server, group = {}, now = '2027-02-01 09:00') {
  server.clock.set(manila(now));
  const company = await setUpCompany(server, { payGroup: { cutoffRules: { payLagDays: 0 }, ...group } });
  const { hr, shift, payGroup } = company;
  const { db } = server.context;

  /** A run's payslips as they are stored. */
  const stored = async (id) =>
    (
      await db
        .select()
        .from(payslips)
        .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
        .where(eq(payslips.payPeriodId, id))
        .orderBy(payslips.employeeId, payslips.id)
    ).map((row) => ({ ...row.payslips, ...row.payslip_details }));

  async function draft(date, payGroupId = payGroup.id) {
    const id = await findPeriodId(hr, payGroupId, date);
    await computeDraft(hr, id);
    return id;
  }
  const post = (id) => hr(payrollApi.post, { id }).then(() => stored(id));

  async function hire(fields = {}) {
    const employee = await company.hire(fields);
    const employeeId = employee.id;
    return {
      ...employee,
      add: (route, item) => hr(route, { employeeId, ...item }),
      approve: (request) => hr(requestApi.fileFor, { employeeId, reason: 'Agreed', approved: true, ...request }),
      work: (start, end = start) =>
        employee.enter(
          ...datesIn({ start, end })
            .filter((date) => !employee.restDays.includes(weekdayOf(date)))
            .flatMap((date) => [`${date} 08:00 in`, `${date} 17:00 out`]),
        ),
    };
  }

  /** People at ₱800 a day who are paid as fully present, straight into the database. */
  async function hireMany(count) {
    const people = Array.from({ length: count }, () => ({ employeeId: newId(), from: '2020-01-01' }));
    const records = people.map(({ employeeId: id, from: hiredOn }, index) => ({
      id,
      hiredOn,
      employeeNo: `B${index}`,
      firstName: 'Ben',
      lastName: 'Uy',
      payGroupId: payGroup.id,
      punchExempt: true,
    }));
    await insertAll(db, employees, records);
    await startFirstEmployments(db, records);
    await insertAll(
      db,
      employeeRates,
      people.map((each) => ({ ...each, kind: 'daily', amount: 800_00 })),
    );
    await insertAll(
      db,
      employeeSchedules,
      people.map((each) => ({ ...each, shiftId: shift.id, restDays: ['sun'] })),
    );
    return people.map(({ employeeId }) => employeeId);
  }

  return {
    ...company,
    hire,
    hireMany,
    draft,
    post,
    stored,
    run: async (date, payGroupId = undefined) => post(await draft(date, payGroupId)),
    async runSpecial(kind, payDate, fields = {}) {
      const { id } = await hr(payrollApi.addRun, { payGroupId: payGroup.id, kind, payDate, ...fields });
      await computeDraft(hr, id);
      return post(id);
    },
  };
}
