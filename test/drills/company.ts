import assert from 'node:assert/strict';
import { eq } from 'drizzle-orm';
import { findPeriodId } from '@/dev/company/steps';
import { deductions } from '@/server/db/schema/pay-items';
import { payslips } from '@/server/db/schema/payslips';
import { punches } from '@/server/db/schema/punches';
import { deductionApi } from '@/shared/api/deductions';
import { importApi } from '@/shared/api/imports';
import { leaveTypeApi } from '@/shared/api/leave';
import { payrollApi } from '@/shared/api/payroll';
import { profileApi } from '@/shared/api/profile';
import { requestApi } from '@/shared/api/requests';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { addDays, datesIn } from '@/shared/calendar';
import { followJob } from '@/shared/contract/follow-job';
import { pesos } from '@/shared/money';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { persistently } from './patience';

const PHONES = 10;
const [LOAN_WEEKS, INSTALMENT] = [40, pesos(100)];
const mondayOf = (week) => addDays('2026-01-05', week * 7);

/** A weekly-paid company in which everyone has a loan, and ten people have phones and a day of leave. */
export async function openCompany(site, size = 40) {
  const { hr, hire, office, payGroup } = await setUpCompany(site, {
    payGroup: { frequency: 'weekly', firstPeriodStart: mondayOf(0) },
  });
  const people = [];
  for (let index = 0; index < size; index++) {
    const person = await hire({ face: index < PHONES ? faces.own : undefined });
    await hr(deductionApi.create, {
      employeeId: person.id,
      name: 'Loan',
      principal: LOAN_WEEKS * INSTALMENT,
      startDate: mondayOf(0),
      endDate: addDays(mondayOf(LOAN_WEEKS), -1),
    });
    people.push(person);
  }
  await hr(terminalNumberApi.match, {
    officeId: office.id,
    matches: people.map(({ id }, index) => ({ employeeId: id, terminalNo: String(index + 1) })),
  });
  const vacation = await hr(leaveTypeApi.create, {
    name: 'Vacation',
    grant: 'yearly',
    days: 5,
    effectiveFrom: '2026-01-01',
  });
  const phones = people.slice(0, PHONES);
  for (const { id, call } of phones) {
    await hr(requestApi.fileFor, {
      employeeId: id,
      type: 'leave',
      leaveTypeId: vacation.id,
      dateFrom: mondayOf(0),
      reason: 'Rest',
      approved: true,
    });
    await call(profileApi.get, {});
  }

  const patientHr = (...call) => persistently(() => hr(...call));
  const periodOf = (week) => findPeriodId(patientHr, payGroup.id, mondayOf(week));
  const { db } = site.context;

  /** What HR does each week, done again wherever an answer was lost. */
  const steps = {
    async importing(week) {
      const lines = datesIn({ start: mondayOf(week), end: addDays(mondayOf(week), 4) }).flatMap((date) =>
        people.flatMap((_, index) => [
          `${index + 1}\t${date} 07:55:00\t1\t0\t1\t0\r\n`,
          `${index + 1}\t${date} 17:05:00\t1\t1\t1\t0\r\n`,
        ]),
      );
      const { id } = await patientHr(
        importApi.upload,
        { kind: 'punches', fileName: '1_attlog.dat' },
        new Blob([lines.join('')]),
      );
      await followJob(
        patientHr,
        await patientHr(importApi.save, {
          id,
          choices: { officeId: office.id, start: mondayOf(week), end: addDays(mondayOf(week), 6) },
        }),
      );
    },
    computing: async (week) => followJob(patientHr, await patientHr(payrollApi.compute, { id: await periodOf(week) })),
    async posting(week) {
      const id = await periodOf(week);
      await persistently(
        async () => (await hr(payrollApi.period, { id })).status === 'posted' || hr(payrollApi.post, { id }),
      );
    },
  };

  return {
    hr: patientHr,
    people,
    phones,
    steps,
    async runWeek(week) {
      for (const step of Object.values(steps)) await step(week);
    },
    /** How many weeks' worth of each thing is stored. A fraction means that a step was left half done. */
    async weeksStored() {
      const balances = await db.selectDistinct({ balance: deductions.balance }).from(deductions);
      assert.equal(balances.length, 1, 'Some loans moved and others did not.');
      return {
        imported: (await db.$count(punches, eq(punches.source, 'terminal'))) / (size * 10),
        computed: (await db.$count(payslips)) / size,
        repaid: LOAN_WEEKS - balances[0].balance / INSTALMENT,
      };
    },
  };
}

export const assertWeeksPaid = async (company, weeks) =>
  assert.deepEqual(await company.weeksStored(), { imported: weeks, computed: weeks, repaid: weeks });
