import { and, eq, getTableColumns, inArray, isNotNull, or, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { cashOfRequest, cashRequests, type StoredCash } from '@/server/db/schema/cash-requests';
import { earnings } from '@/server/db/schema/pay-items';
import { isLive, requests, type StoredRequest } from '@/server/db/schema/requests';
import { earlierClaimOf, type Receipt, whoClaimed } from '@/server/rules/requests/receipts';
import { type CashStage, isCashRequest } from '@/shared/api/requests';
import { byId, idsOf } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';

const isOnPostedPayslip = sql`exists (select 1 from ${earnings} paying
  where paying.id = ${cashRequests.earningId} and paying.paid_through is not null)`;

/** For requests that are joined by `cashOfRequest`. */
export const cashStage = sql<CashStage | null>`case
  when ${requests.status} <> 'approved' then null
  when ${cashRequests.releasedAt} is null then 'to_release'
  when ${cashRequests.handedOverOn} is not null then 'handed_over'
  when ${isOnPostedPayslip} then 'paid'
  else 'next_payslip' end`;

const receiptColumns = {
  ...getTableColumns(cashRequests),
  id: requests.id,
  employeeId: requests.employeeId,
  spentOn: requests.dateFrom,
};

/** Gives a look-up of the live reimbursement that each of these receipts looks like. */
export async function loadEarlierClaims(db: Db, receipts: Receipt[]) {
  const amounts = receipts.map(({ amount }) => amount);
  const digests = receipts.flatMap(({ receiptDigest }) => receiptDigest ?? []);
  const isAlike = or(inArray(cashRequests.amount, amounts), inArray(cashRequests.receiptDigest, digests));
  const query = db
    .select(receiptColumns)
    .from(cashRequests)
    .innerJoin(requests, cashOfRequest)
    .where(and(isAlike, eq(requests.type, 'reimbursement'), isLive))
    .orderBy(requests.id);
  const claims = receipts.length ? await query : [];
  return (receipt: Receipt) => earlierClaimOf(receipt, claims);
}

/** Gives a look-up of what those of these requests that ask for money add. */
export async function loadCash(db: Db, rows: StoredRequest[]) {
  const ids = idsOf(rows.filter(isCashRequest));
  const query = db
    .select({ ...receiptColumns, type: requests.type, stage: cashStage, isLive: sql`${isLive}`.mapWith(Boolean) })
    .from(cashRequests)
    .innerJoin(requests, cashOfRequest)
    .where(inArray(cashRequests.requestId, ids));
  const found = ids.length ? await query : [];
  const unsettled = found.filter((cash) => cash.type === 'reimbursement' && cash.isLive && !cash.releasedAt);
  const earlierClaimLike = await loadEarlierClaims(db, unsettled);
  const described = byId(
    found.map((cash) => {
      const earlierClaim = unsettled.includes(cash) ? earlierClaimLike(cash) : undefined;
      return { ...cash, earlierClaim, claimedBefore: whoClaimed(cash, earlierClaim) };
    }),
  );
  return (id: string) => described.get(id) ?? null;
}

export async function refuseIfReleased(db: Db, { requestId }: Pick<StoredCash, 'requestId'>) {
  if (await db.$count(cashRequests, and(eq(cashRequests.requestId, requestId), isNotNull(cashRequests.releasedAt))))
    throw conflict(
      'already_released',
      translatable(
        'Payroll has already released this. They can take that back under Cash requests, until a payslip has it.',
      ),
    );
}
