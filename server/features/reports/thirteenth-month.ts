import { and, eq, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { loadDatedTerms } from '@/server/features/employees/history';
import { idsByName } from '@/server/features/schedules/people';
import { Exact } from '@/server/rules/exact';
import type { Carry } from '@/server/rules/pay/types';
import { employmentsReported } from '@/server/rules/reports/employments';
import type { Employer } from '@/shared/api/employers';
import { earlierOf, wholeYear } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { DEPARTMENT, money, WHO } from './columns';
import { listFile } from './files';
import { byEmployeeWith, employmentsOf, hasOpeningIn, inDepartmentOn, loadOpenings } from './people';
import { endedWithin, postedPay, YEAR_AT_A_TIME } from './posted-pay';
import { chosen, type PrepareReport } from './report';

function payToward(db: Db, employer: Employer, year: number) {
  const isLateRun = and(eq(payPeriods.kind, 'thirteenth_month'), endedWithin(wholeYear(year + 1)));
  return postedPay(db, employer, or(endedWithin(wholeYear(year)), isLateRun));
}

/** Those of a person's payslips that count toward a year's 13th month, and where the last of them left it. */
function countedIn<Payslip extends { carry: Carry }>(year: number, all: Payslip[]) {
  const payslips = all.filter(({ carry }) => carry.thirteenthMonth.year === year);
  return { payslips, inTapat: payslips.at(-1)?.carry.thirteenthMonth ?? { basic: 0, paid: 0 } };
}

export async function thirteenthMonthPaidInTapat(db: Db, employer: Employer, year: number) {
  const pay = payToward(db, employer, year);
  let paid = 0;
  for await (const own of pay.byPerson(await pay.people(), ['carry'], YEAR_AT_A_TIME))
    paid += countedIn(year, own).inTapat.paid;
  return paid;
}

async function loadThirteenthMonths(db: Db, employer: Employer, year: number) {
  const dates = wholeYear(year);
  const pay = payToward(db, employer, year);
  const ids = await idsByName(db, or(pay.isPaid, hasOpeningIn(db, employer, year)));
  const openings = byEmployeeWith(employer, await loadOpenings(db, ids, year));
  const employed = byEmployeeWith(employer, await employmentsOf(db, ids));
  const terms = await loadDatedTerms(db, ids, ['department']);
  const rows = [];
  for await (const person of pay.each(
    ids.filter((id) => employed.has(id)),
    ['carry'],
    YEAR_AT_A_TIME,
  )) {
    const { id } = person.employee;
    const opening = openings.get(id)?.[0];
    const { payslips, inTapat } = countedIn(year, person.payslips);
    const basic = inTapat.basic + (opening?.basic ?? 0);
    const paid = inTapat.paid + (opening?.thirteenthMonth ?? 0);
    if (!basic && !paid) continue;
    const earned = Exact.of(basic, 12).round();
    const employments = employmentsReported(employed.get(id)!, dates, payslips);
    const { separatedOn } = employments.at(-1)!;
    rows.push({
      employee: inDepartmentOn(earlierOf(separatedOn ?? dates.end, dates.end), person.employee, terms.get(id)),
      hiredOn: employments[0]!.hiredOn,
      separatedOn,
      basic,
      earned,
      paid,
      due: Math.max(0, earned - paid),
    });
  }
  return rows;
}

export const thirteenthMonth: PrepareReport = async (request) => {
  const year = chosen(request, 'year');
  const rows = await loadThirteenthMonths(request.db, request.employer, year);
  return {
    subject: String(year),
    people: rows.length,
    totals: [
      { label: 'Paid', amount: sumOf(rows, ({ paid }) => paid) },
      { label: 'Still due', amount: sumOf(rows, ({ due }) => due) },
    ],
    write: () =>
      listFile<(typeof rows)[number]>(request, {
        subject: String(year),
        rows,
        columns: [
          ...WHO,
          DEPARTMENT,
          { header: 'Hired', kind: 'date', value: ({ hiredOn }) => hiredOn },
          { header: 'Left', kind: 'date', value: ({ separatedOn }) => separatedOn },
          money('Basic pay', ({ basic }) => basic),
          money('One twelfth', ({ earned }) => earned),
          money('Paid', ({ paid }) => paid),
          money('Still due', ({ due }) => due),
        ],
      }),
  };
};
