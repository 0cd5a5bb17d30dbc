import { or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { loadEmployments } from '@/server/features/employees/history';
import { idsByName } from '@/server/features/schedules/people';
import { employmentsPaidIn } from '@/server/rules/employment';
import { Exact } from '@/server/rules/exact';
import { wholeYear } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { DEPARTMENT, money, WHO } from './columns';
import { listFile } from './files';
import { hasOpeningIn, loadOpenings } from './people';
import { endedWithin, postedPay, YEAR_AT_A_TIME } from './posted-pay';
import { chosen, type Maker } from './report';

export async function loadThirteenthMonths(db: Db, year: number) {
  const pay = postedPay(db, endedWithin(wholeYear(year)));
  const ids = await idsByName(db, or(pay.isPaid, hasOpeningIn(db, year)));
  const openings = await loadOpenings(db, ids, year);
  const rows = [];
  for await (const { employee, payslips } of pay.each(ids, ['carry'], YEAR_AT_A_TIME)) {
    const opening = openings.get(employee.id);
    const inTapat = payslips.map(({ carry }) => carry.thirteenthMonth).findLast((soFar) => soFar.year === year) ?? {
      basic: 0,
      paid: 0,
    };
    const [basic, paid] = [inTapat.basic + (opening?.basic ?? 0), inTapat.paid + (opening?.thirteenthMonth ?? 0)];
    const earned = Exact.of(basic, 12).round();
    if (basic || paid)
      rows.push({ employee, basic, earned, paid, paidInTapat: inTapat.paid, due: Math.max(0, earned - paid) });
  }
  return rows;
}

export const thirteenthMonth: Maker = async (order) => {
  const year = chosen(order, 'year');
  const rows = await loadThirteenthMonths(order.db, year);
  const employed = await loadEmployments(
    order.db,
    rows.map(({ employee }) => employee.id),
  );
  const employmentsOf = ({ id }: { id: string }) => employmentsPaidIn(employed.get(id)!, wholeYear(year));
  return {
    subject: String(year),
    people: rows.length,
    totals: [
      { label: 'Paid', amount: sumOf(rows, ({ paid }) => paid) },
      { label: 'Still due', amount: sumOf(rows, ({ due }) => due) },
    ],
    write: () =>
      listFile<(typeof rows)[number]>(order, {
        subject: String(year),
        rows,
        columns: [
          ...WHO,
          DEPARTMENT,
          { header: 'Hired', kind: 'date', value: ({ employee }) => employmentsOf(employee)[0]!.hiredOn },
          { header: 'Left', kind: 'date', value: ({ employee }) => employmentsOf(employee).at(-1)!.separatedOn },
          money('Basic pay', ({ basic }) => basic),
          money('One twelfth', ({ earned }) => earned),
          money('Paid', ({ paid }) => paid),
          money('Still due', ({ due }) => due),
        ],
      }),
  };
};
