import { and, count, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching, ordered } from '@/server/db/paging';
import { employeeName, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { type Actor, handle } from '@/server/http/handler';
import { payslipApi } from '@/shared/api/payslips';
import { notFound } from '@/shared/contract/api-error';
import type { ListQuery } from '@/shared/contract/records';

const ofPeriod = eq(payPeriods.id, payslips.payPeriodId);
const ofEmployee = eq(employees.id, payslips.employeeId);
const isPosted = eq(payPeriods.status, 'posted');
const visibleTo = (actor: Actor) => and(eq(payslips.employeeId, actor.employeeId), isPosted);

const selectSummaries = (db: Db) =>
  db
    .select({
      ...getTableColumns(payslips),
      employeeName,
      employeeNo: employees.employeeNo,
      start: payPeriods.start,
      end: payPeriods.end,
      payDate: payPeriods.payDate,
      posted: sql`${isPosted}`.mapWith(Boolean),
    })
    .from(payslips)
    .innerJoin(payPeriods, ofPeriod)
    .innerJoin(employees, ofEmployee);

async function listPayslips(db: Db, query: ListQuery, scope: SQL | undefined) {
  const where = and(scope, matching(query.search, employeeSearchColumns));
  const order = ordered(query, {
    sortable: { employeeName: employees.lastName, gross: payslips.gross, tax: payslips.tax, net: payslips.net },
    usualOrder: [desc(payslips.periodEnd), employees.lastName, payslips.id],
  });
  const [rows, [counted]] = await Promise.all([
    selectSummaries(db)
      .where(where)
      .orderBy(...order)
      .limit(query.limit)
      .offset(query.offset),
    db
      .select({ total: count() })
      .from(payslips)
      .innerJoin(payPeriods, ofPeriod)
      .innerJoin(employees, ofEmployee)
      .where(where),
  ]);
  return { rows, total: counted?.total ?? 0 };
}

async function readPayslip(db: Db, id: string, scope?: SQL) {
  const [summary] = await selectSummaries(db).where(and(eq(payslips.id, id), scope));
  const [details] = await db
    .select({ lines: payslipDetails.lines })
    .from(payslipDetails)
    .where(eq(payslipDetails.payslipId, id));
  if (!summary || !details) throw notFound('payslip');
  return { ...summary, ...details };
}

export const payslipHandlers = [
  handle(payslipApi.mine, ({ db, input, actor }) => listPayslips(db, input, visibleTo(actor))),
  handle(payslipApi.myPayslip, ({ db, input, actor }) => readPayslip(db, input.id, visibleTo(actor))),
  handle(payslipApi.list, ({ db, input }) =>
    listPayslips(
      db,
      input,
      and(equalsIfGiven(payslips.payPeriodId, input.payPeriodId), equalsIfGiven(payslips.employeeId, input.employeeId)),
    ),
  ),
  handle(payslipApi.get, ({ db, input }) => readPayslip(db, input.id)),
];
