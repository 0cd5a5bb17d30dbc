import { and, eq, isNotNull, not } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payslips } from '@/server/db/schema/payslips';
import { isPostedOutside } from '@/server/features/pay-groups/pay-outside';
import { findVisibleRun } from '@/server/features/pay-groups/visible-runs';
import type { Context } from '@/server/services/context';
import { reachOf, refuseOutOfReach } from '@/server/services/reach';
import { holds, type LimitedReach, type Reach } from '@/shared/access';
import type { ReportChoice } from '@/shared/api/reports';
import { forbidden } from '@/shared/contract/api-error';
import { type ReportKind, REPORTS } from '@/shared/report-catalogue';
import { chosen } from './report';

/** Whoever paid someone can still make these for them after they have moved on. */
const MADE_OF_PAYSLIPS: ReportKind[] = ['payslips', 'final_pay', 'bir_2316'];

async function wasPaidWithin(db: Db, reach: LimitedReach, employeeId: string) {
  const theirs = and(eq(payslips.employeeId, employeeId), isNotNull(payslips.serial));
  return (await db.$count(payslips, and(theirs, not(isPostedOutside(db, reach))))) > 0;
}

/** Refuses a file whose kind, run or person is not the caller's. Gives the reach that the rest of it is held to. */
export async function admitToFile(
  context: Context,
  choice: ReportChoice,
  needed = REPORTS[choice.report].permission,
): Promise<Reach> {
  const { report, employeeId } = choice;
  if (!holds(context.caller.access, needed))
    throw forbidden('Your role doesn’t have this file. An owner can change it.');
  if (REPORTS[report].covers === 'run') await findVisibleRun(context, chosen({ choice }, 'payPeriodId'));
  const reach = reachOf(context, needed);
  if (employeeId && reach !== 'everyone') {
    const hasPaidThem = MADE_OF_PAYSLIPS.includes(report) && (await wasPaidWithin(context.db, reach, employeeId));
    if (!hasPaidThem) await refuseOutOfReach(context, employeeId, { needed });
  }
  return reach;
}
