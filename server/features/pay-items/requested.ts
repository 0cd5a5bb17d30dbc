import { eq, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { cashRequests } from '@/server/db/schema/cash-requests';
import type { DeductionFields } from '@/shared/api/deductions';
import type { EarningFields } from '@/shared/api/earnings';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';

// A loan or an earning that a cash request made stays within what was asked for and approved.

const AS_APPROVED = 'This comes from an approved request. To change it, take back its release under Cash requests.';

async function findRequestBehind(db: Db, { id }: { id: string }) {
  const [cash] = await db
    .select()
    .from(cashRequests)
    .where(or(eq(cashRequests.deductionId, id), eq(cashRequests.earningId, id)));
  return cash;
}

export async function refuseIfRequested(db: Db, item: { id: string }) {
  if (await findRequestBehind(db, item)) throw conflict('requested', AS_APPROVED);
}

export async function refuseChangeOfExpense(db: Db, fields: EarningFields, before: EarningFields & { id: string }) {
  const changed = (['employeeId', 'kind', 'amount', 'recurring'] as const).find(
    (name) => fields[name] !== before[name],
  );
  if (changed && (await findRequestBehind(db, before))) throw invalid({ [changed]: AS_APPROVED });
}

/** Payroll can forgive some of an advance or move its dates, but can't take more than was lent, or before it was. */
export async function refuseHarderTerms(db: Db, fields: DeductionFields, before: DeductionFields & { id: string }) {
  const advance = await findRequestBehind(db, before);
  if (!advance) return;
  const changed = (['employeeId', 'kind', 'openingBalance'] as const).find((name) => fields[name] !== before[name]);
  if (changed) throw invalid({ [changed]: AS_APPROVED });
  if (fields.principal! > advance.amount) throw invalid({ principal: 'This is more than the advance that they got.' });
  if (fields.startDate < advance.handedOverOn!)
    throw invalid({
      startDate: `They got the cash on ${formatDate(advance.handedOverOn!)}. Nothing is due before that.`,
    });
}
