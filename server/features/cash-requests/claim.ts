import { createHash } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { cashOfRequest, cashRequests } from '@/server/db/schema/cash-requests';
import { deductions } from '@/server/db/schema/pay-items';
import { isLive, requests } from '@/server/db/schema/requests';
import { findProspects } from '@/server/features/pay-items/prospects';
import { loadEarlierClaims } from '@/server/features/requests/cash';
import { readCashRequestSettings } from '@/server/features/requests/types';
import { isEmployedIn } from '@/server/rules/employment';
import { earningFor, loanFor, payslipsPaying, payslipsRepaying } from '@/server/rules/pay/cash-requests';
import { whoClaimed } from '@/server/rules/requests/receipts';
import { type Context, today } from '@/server/services/context';
import { readOwnPhoto } from '@/server/services/media-store';
import type { CashClaim, CashPreview } from '@/shared/api/cash-requests';
import { formatPeso } from '@/shared/money';
import { plural, t, translatable, type Words } from '@/shared/translate';

type Claim = CashClaim & { employeeId: string; receiptDigest: string | null };

const refused = (field: keyof CashClaim, message: Words): CashPreview => ({
  refusal: { [field]: message },
  payslips: [],
  claimedBefore: null,
});

/** What is still owed on a person's advances, with those that they wait for. */
async function totalOfOpenAdvances(db: Db, employeeId: string) {
  const [open] = await db
    .select({ total: sql`coalesce(sum(coalesce(${deductions.balance}, ${cashRequests.amount})), 0)`.mapWith(Number) })
    .from(requests)
    .innerJoin(cashRequests, cashOfRequest)
    .leftJoin(deductions, eq(deductions.id, cashRequests.deductionId))
    .where(and(eq(requests.employeeId, employeeId), eq(requests.type, 'cash_advance'), isLive));
  return open!.total;
}

async function examineAdvance(context: Context, { employeeId, amount, ...claim }: Claim): Promise<CashPreview> {
  const { db } = context;
  const instalments = claim.instalments!;
  const { offersAdvances, advanceLimit, mostInstalments } = await readCashRequestSettings(db);
  if (!offersAdvances) return refused('type', translatable('This company doesn’t take requests for cash advances.'));
  if (instalments > mostInstalments)
    return refused('instalments', () =>
      plural(
        mostInstalments,
        'An advance must be repaid within {{count}} payslip.',
        'An advance must be repaid within {{count}} payslips.',
      ),
    );
  if (advanceLimit && amount + (await totalOfOpenAdvances(db, employeeId)) > advanceLimit)
    return refused('amount', () =>
      t('Advances can come to {{amount}} at most, counting any that are still owed or asked for.', {
        amount: formatPeso(advanceLimit),
      }),
    );
  const prospects = await findProspects(db, { employeeId });
  const loan = loanFor({ employeeId, amount, instalments, handedOverOn: today(context) }, prospects);
  if (!loan) return refused('amount', translatable('No coming payslip could repay this. Ask payroll about it.'));
  return { refusal: null, payslips: payslipsRepaying(loan, prospects), claimedBefore: null };
}

async function examineExpense(context: Context, claim: Claim): Promise<CashPreview> {
  const { db } = context;
  const receipt = { ...claim, spentOn: claim.spentOn! };
  const day = { start: receipt.spentOn, end: receipt.spentOn };
  const { offersReimbursements } = await readCashRequestSettings(db);
  if (!offersReimbursements)
    return refused('type', translatable('This company doesn’t take requests for reimbursements.'));
  if (receipt.spentOn > today(context))
    return refused('spentOn', translatable('Ask for it once the money has been spent.'));
  const prospects = await findProspects(db, claim);
  if (!prospects.employments.some((employment) => isEmployedIn(day, employment)))
    return refused('spentOn', translatable('This day is outside the time of employment.'));
  const earlierClaimLike = await loadEarlierClaims(db, [receipt]);
  return {
    refusal: null,
    // With no payslip to come, payroll can still hand the money over.
    payslips: payslipsPaying(earningFor({ ...receipt, reason: 'Unnamed' }, prospects), prospects),
    claimedBefore: whoClaimed(receipt, earlierClaimLike(receipt)),
  };
}

async function digestOfReceipt(db: Db, filerId: string, { type, attachmentUrl: id }: CashClaim) {
  if (type !== 'reimbursement' || !id) return null;
  const jpeg = await readOwnPhoto(db, { id, ownerId: filerId, purpose: 'attachment' }, 'attachmentUrl');
  return createHash('sha256').update(jpeg).digest('hex');
}

/** What a cash request would lead to, or why it can't be filed. Filing and its preview both come through here. */
export async function examineCashClaim(context: Context, filerId: string, asked: CashClaim & { employeeId: string }) {
  const claim = { ...asked, receiptDigest: await digestOfReceipt(context.db, filerId, asked) };
  const examine = claim.type === 'cash_advance' ? examineAdvance : examineExpense;
  return { ...(await examine(context, claim)), receiptDigest: claim.receiptDigest };
}
