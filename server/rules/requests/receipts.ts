import type { CalendarDate } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';

export interface Receipt {
  /** Of its request, once that is filed. Ids rise with time. */
  id?: string;
  employeeId: string;
  spentOn: CalendarDate;
  amount: Centavos;
  receiptNo: string | null;
  receiptDigest: string | null;
}

/** `OR# 004512` and `4512` are one number. */
const digitsOf = (receiptNo: string | null) => receiptNo?.replace(/\D/g, '').replace(/^0+/, '');

function looksLike(one: Receipt, other: Receipt) {
  if (one.receiptDigest && one.receiptDigest === other.receiptDigest) return true;
  if (one.amount !== other.amount) return false;
  const number = digitsOf(one.receiptNo);
  const otherNumber = digitsOf(other.receiptNo);
  if (number && otherNumber) return number === otherNumber;
  return one.employeeId === other.employeeId && one.spentOn === other.spentOn;
}

/** A claim for what looks like the same expense, that was filed before this one or is already released. */
export const earlierClaimOf = <Claim extends Receipt & { id: string; releasedAt: Date | null }>(
  receipt: Receipt,
  claims: Claim[],
) =>
  claims.find(
    (claim) =>
      claim.id !== receipt.id &&
      (!receipt.id || claim.id < receipt.id || claim.releasedAt) &&
      looksLike(receipt, claim),
  );

export function whoClaimed(receipt: Receipt, earlier: Receipt | undefined) {
  if (!earlier) return null;
  return earlier.employeeId === receipt.employeeId ? ('same_person' as const) : ('colleague' as const);
}
