import { and, desc, eq, isNull, not, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeName, employees } from '@/server/db/schema/employees';
import { employments } from '@/server/db/schema/employments';
import { leaveTypes } from '@/server/db/schema/leave';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslips } from '@/server/db/schema/payslips';
import { requests } from '@/server/db/schema/requests';
import { isWaitingClaim, sssClaims, sssRepayments } from '@/server/db/schema/sss-benefits';
import { isPostedOutside, payReachOf } from '@/server/features/pay-groups/pay-outside';
import { SICKNESS } from '@/server/rules/statutory/sss-benefits';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import { type Needed, SEES_PAY } from '@/shared/access';
import { BENEFIT_STATUSES, type BenefitStatus } from '@/shared/api/sss-benefits';
import { addDays, laterOf } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { notFound } from '@/shared/contract/api-error';
import { sumOf } from '@/shared/money';
import { bearsBenefit, isCancelled, leaveColumns, ofLeaveType, ofRequest } from './leave';

const repayments = (writtenOff: boolean) =>
  sql`(select coalesce(sum(${sssRepayments.amount}), 0) from ${sssRepayments}
       where ${sssRepayments.requestId} = ${requests.id} and ${eq(sssRepayments.writtenOff, writtenOff)})`;
const advanced = sql`coalesce(${sssClaims.paidBenefit}, 0)`;
const owed = sql`(${advanced} - ${repayments(false)} - ${repayments(true)})`;

const status = sql<BenefitStatus>`case
  when ${sssClaims.requestId} is null then 'unconfirmed'
  when ${isCancelled} and not ${sssClaims.settledAfterCancelling} then 'cancelled'
  when ${isWaitingClaim} then 'waiting'
  when ${owed} > 0 then 'owed'
  when ${owed} < 0 then 'overpaid'
  else 'settled' end`;

/** The employer that advanced it, or else the one that will. */
const employerId = sql<string>`coalesce(${payslips.employerId}, (
  select ${employments.employerId} from ${employments} where ${employments.employeeId} = ${requests.employeeId}
  order by ${employments.hiredOn} > ${requests.dateFrom}, ${employments.hiredOn} desc limit 1))`;

/** Where each benefit stands with the employee and with SSS. Those that need HR come first. */
export async function loadBenefits(db: Db, which?: SQL) {
  const rows = await db
    .select({
      ...leaveColumns,
      employeeName,
      employerId,
      /** Of the run that last paid it. */
      payGroupId: payPeriods.payGroupId,
      status,
      filedAt: requests.filedAt,
      advanced: sql`${advanced}`.mapWith(Number),
      repaid: repayments(false).mapWith(Number),
      writtenOff: repayments(true).mapWith(Number),
      owed: sql`${owed}`.mapWith(Number),
    })
    .from(requests)
    .innerJoin(leaveTypes, ofLeaveType)
    .innerJoin(employees, eq(employees.id, requests.employeeId))
    .leftJoin(sssClaims, ofRequest)
    .leftJoin(payslips, eq(payslips.id, sssClaims.payslipId))
    .leftJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(and(bearsBenefit, which))
    .orderBy(desc(requests.dateFrom), requests.id);
  const statuses = codesOf(BENEFIT_STATUSES);
  return rows
    .sort((a, b) => statuses.indexOf(a.status) - statuses.indexOf(b.status))
    .map(({ filedAt, ...row }) => {
      const isOpenSickness = row.kind === 'sss_sickness' && !row.cancelled && row.status !== 'settled';
      const needsNotice = isOpenSickness && !row.claim?.notifiedOn && !row.repaid;
      const learnedOn = laterOf(dateAt(filedAt), row.start);
      return { ...row, notifyBy: needsNotice ? addDays(learnedOn, SICKNESS.noticeDays) : null };
    });
}

export type Benefit = Awaited<ReturnType<typeof loadBenefits>>[number];

/** A benefit goes by where its person is now. Once another pay group has paid it, it is that group's pay. */
export function isVisibleBenefit(context: Context, needed?: Needed) {
  const reach = payReachOf(context);
  const isOwnPay = reach === 'everyone' ? undefined : or(isNull(payslips.id), not(isPostedOutside(context.db, reach)));
  return and(inReach(context, needed), isOwnPay);
}

/** With `lock`, changes to one benefit take turns. */
export async function findBenefit(context: Context, requestId: string, { lock = false } = {}): Promise<Benefit> {
  const { db } = context;
  if (lock) {
    await db.select({ id: requests.id }).from(requests).where(eq(requests.id, requestId)).for('update');
    await db.select().from(sssClaims).where(eq(sssClaims.requestId, requestId)).for('update');
  }
  const [benefit] = await loadBenefits(db, and(eq(requests.id, requestId), isVisibleBenefit(context)));
  if (!benefit) throw notFound('maternity or SSS sickness leave');
  return benefit;
}

export const aboutBenefit = ({ employeeName, employeeId, payGroupId }: Benefit) => ({
  subject: employeeName,
  employeeId,
  payGroupId,
});

/** For Admin Home. */
export async function countOpenBenefits(context: Context) {
  const open = await loadBenefits(context.db, and(sql`${status} <> 'settled'`, isVisibleBenefit(context, SEES_PAY)));
  const unrepaid = open.filter((benefit) => benefit.owed > 0);
  return {
    toSeeTo: open.filter((benefit) => benefit.notifyBy || !['waiting', 'owed'].includes(benefit.status)).length,
    advances: unrepaid.length,
    owed: sumOf(unrepaid, (benefit) => benefit.owed),
  };
}
