import { cashRequests } from '@/server/db/schema/cash-requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { asFilerKnows, submitRequest } from '@/server/features/requests/file';
import { type Context, today } from '@/server/services/context';
import type { CashRequestFields } from '@/shared/api/cash-requests';
import { EARLIER_CLAIMS } from '@/shared/api/requests';
import { conflict, invalid } from '@/shared/contract/api-error';
import { examineCashClaim } from './claim';

export async function fileCashRequest(
  context: Context,
  filerId: string,
  fields: CashRequestFields & { employeeId: string; approved?: boolean },
) {
  const { type, amount, instalments, spentOn, receiptNo } = fields;
  const employee = await findEmployee(context.db, fields.employeeId, { lock: true });
  const examined = await examineCashClaim(asFilerKnows(context, filerId, employee), filerId, fields);
  const { refusal, claimedBefore, receiptDigest } = examined;
  if (refusal) throw invalid(refusal);
  if (claimedBefore && !fields.isAnotherExpense) throw conflict('claimed_before', EARLIER_CLAIMS[claimedBefore]);

  const isAdvance = type === 'cash_advance';
  const date = isAdvance ? today(context) : spentOn!;
  const filed = await submitRequest(context, { filerId, employee, ...fields }, { type, dateFrom: date, dateTo: date });
  await context.db
    .insert(cashRequests)
    .values({ requestId: filed.after.id, amount, ...(isAdvance ? { instalments } : { receiptNo, receiptDigest }) });
  return filed;
}
