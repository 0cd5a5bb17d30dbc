import { and, eq, gte, isNotNull, lte, type SQL } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { leaveTypes } from '@/server/db/schema/leave';
import { requests } from '@/server/db/schema/requests';
import { sssClaims } from '@/server/db/schema/sss-benefits';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { maternityApi } from '@/shared/api/adjustments';
import { type DateRange, daysBetween } from '@/shared/calendar';
import { conflict, invalid, notFound } from '@/shared/contract/api-error';
import { countOf, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';

export const loadMaternityLeave = (db: Db, which: SQL) =>
  db
    .select({
      requestId: requests.id,
      employeeId: requests.employeeId,
      start: requests.dateFrom,
      end: requests.dateTo,
      claim: {
        days: sssClaims.days,
        sssBenefit: sssClaims.sssBenefit,
        payslipId: sssClaims.payslipId,
      },
    })
    .from(requests)
    .innerJoin(leaveTypes, eq(leaveTypes.id, requests.leaveTypeId))
    .leftJoin(sssClaims, eq(sssClaims.requestId, requests.id))
    .where(and(which, eq(requests.status, 'approved'), eq(leaveTypes.kind, 'maternity')))
    .orderBy(requests.dateFrom);

/** Leave whose dates move is cancelled and filed again. A benefit that was paid moves with it, so it is paid once. */
async function takeOverPaidClaim(
  db: Db,
  { employeeId, start, end }: DateRange & { employeeId: string },
  { requestId, days, sssBenefit }: typeof sssClaims.$inferInsert,
) {
  const [earlier] = await db
    .select({ claim: sssClaims, start: requests.dateFrom, end: requests.dateTo })
    .from(sssClaims)
    .innerJoin(requests, eq(requests.id, sssClaims.requestId))
    .where(
      and(
        eq(requests.employeeId, employeeId),
        lte(requests.dateFrom, end),
        gte(requests.dateTo, start),
        isNotNull(sssClaims.payslipId),
      ),
    );
  if (!earlier) return false;
  const paid = earlier.claim;
  if (paid.sssBenefit !== sssBenefit || paid.days !== days)
    throw invalid({
      sssBenefit: `${formatPeso(paid.sssBenefit)} for ${countOf(paid.days, 'day')} was paid for the cancelled leave of ${formatRange(earlier)}. Enter those figures, and correct them with an adjustment.`,
    });
  await db.update(sssClaims).set({ requestId }).where(eq(sssClaims.requestId, paid.requestId));
  return true;
}

export const maternityHandlers = [
  handle(maternityApi.list, ({ db, input }) => loadMaternityLeave(db, eq(requests.employeeId, input.employeeId))),

  handle(maternityApi.setBenefit, async ({ db, input, audit }) => {
    await db.select().from(sssClaims).where(eq(sssClaims.requestId, input.requestId)).for('update');
    const [leave] = await loadMaternityLeave(db, eq(requests.id, input.requestId));
    if (!leave) throw notFound('maternity leave');
    if (leave.claim?.payslipId)
      throw conflict('already_posted', 'This benefit is on a posted payslip. Correct it with an adjustment.');
    audit({ ...about(await findEmployee(db, leave.employeeId)), before: leave.claim ?? undefined, after: input });
    if (await takeOverPaidClaim(db, leave, input)) return;
    const length = daysBetween(leave.start, leave.end) + 1;
    if (input.days > length) throw invalid({ days: `The leave is ${countOf(length, 'day')} long.` });
    await db.insert(sssClaims).values(input).onDuplicateKeyUpdate({ set: input });
  }),
];
