import { and, eq, isNotNull, max } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { bankTemplates, payouts } from '@/server/db/schema/reports';
import { isVisibleRun } from '@/server/features/pay-groups/visible-runs';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import { payoutApi } from '@/shared/api/payouts';
import { type Bank, BANKS } from '@/shared/banks';
import { codesOf, groupBy } from '@/shared/collections';
import { REPORTS } from '@/shared/report-catalogue';

/** Each bank's last batch in each run that the caller sees, by payday. */
async function loadLastBatches(context: Context, employerId: string | undefined) {
  const { db } = context;
  const { payPeriodId, payMethod, batch } = payouts;
  const [runs, batches] = await Promise.all([
    db
      .select({ id: payPeriods.id })
      .from(payPeriods)
      .innerJoin(payGroups, eq(payGroups.id, payPeriods.payGroupId))
      .where(and(isVisibleRun(context), equalsIfGiven(payGroups.employerId, employerId)))
      .orderBy(payPeriods.payDate),
    // With no condition, the index answers without reading every payout.
    db
      .select({ payPeriodId, payMethod, batch: max(batch).mapWith(Number) })
      .from(payouts)
      .groupBy(payPeriodId, payMethod),
  ]);
  const byRun = groupBy(batches, (each) => each.payPeriodId);
  return runs.flatMap(({ id }) => byRun.get(id) ?? []);
}

export const banksInUseHandler = handle(payoutApi.banksInUse, async (context) => {
  const { db } = context;
  const { employerId } = context.input;
  const [ofPeople, batches, templates] = await Promise.all([
    db
      .selectDistinct({ payMethod: employees.payMethod })
      .from(employees)
      .where(and(eq(employees.archived, false), inReach(context), equalsIfGiven(employees.employerId, employerId))),
    loadLastBatches(context, employerId),
    db
      .select({ payMethod: bankTemplates.payMethod })
      .from(bankTemplates)
      .where(and(isNotNull(bankTemplates.matches), equalsIfGiven(bankTemplates.employerId, employerId))),
  ]);

  async function lastFormatOf(bank: Bank) {
    const last = batches.findLast(({ payMethod }) => payMethod === bank);
    if (!last) return null;
    const [payout] = await db
      .select({ format: payouts.format })
      .from(payouts)
      .where(and(eq(payouts.payPeriodId, last.payPeriodId), eq(payouts.payMethod, bank), eq(payouts.batch, last.batch)))
      .limit(1);
    return payout!.format;
  }

  const inUse = new Set([...ofPeople, ...batches].map(({ payMethod }) => payMethod));
  return Promise.all(
    codesOf(BANKS)
      .filter((bank) => inUse.has(bank))
      .map(async (bank) => {
        const hasTemplate = templates.some(({ payMethod }) => payMethod === bank);
        const usualFormat = (await lastFormatOf(bank)) ?? (hasTemplate ? 'template' : REPORTS[bank].formats[0]);
        return { payMethod: bank, hasTemplate, usualFormat };
      }),
  );
});
