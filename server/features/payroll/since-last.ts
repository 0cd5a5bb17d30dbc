import { and, desc, eq, lt } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { lineChanges } from '@/server/rules/pay/line-changes';
import { hasPayGroup, type Reach } from '@/shared/access';
import type { PayslipLine, SinceLast } from '@/shared/api/payslips';
import type { Language } from '@/shared/languages';
import { inLanguage } from '@/shared/translate';

type Compared = Pick<typeof payslips.$inferSelect, 'employeeId' | 'employmentId' | 'kind' | 'periodEnd'> & {
  lines: PayslipLine[];
};

/** Compares a cutoff's payslip with the one posted before it. Special runs stay out, and a final pay ends the series. */
export async function sinceLastPayslip(
  db: Db,
  payslip: Compared,
  reach: Reach,
  language: Language,
): Promise<SinceLast | null> {
  if (payslip.kind !== 'regular' && payslip.kind !== 'final') return null;
  const [last] = await db
    .select({
      id: payslips.id,
      kind: payslips.kind,
      net: payslips.net,
      start: payPeriods.start,
      end: payPeriods.end,
      payGroupId: payPeriods.payGroupId,
    })
    .from(payslips)
    .innerJoin(payPeriods, eq(payPeriods.id, payslips.payPeriodId))
    .where(
      and(
        eq(payslips.employeeId, payslip.employeeId),
        eq(payslips.employmentId, payslip.employmentId),
        lt(payslips.periodEnd, payslip.periodEnd),
        eq(payPeriods.kind, 'regular'),
        eq(payPeriods.status, 'posted'),
      ),
    )
    .orderBy(desc(payslips.periodEnd))
    .limit(1);
  if (!last || last.kind === 'final' || !hasPayGroup(reach, last.payGroupId)) return null;
  const [details] = await db
    .select({ lines: payslipDetails.lines })
    .from(payslipDetails)
    .where(eq(payslipDetails.payslipId, last.id));
  const changes = inLanguage(language, () => lineChanges(details!.lines, payslip.lines));
  return { start: last.start, end: last.end, net: last.net, changes };
}
