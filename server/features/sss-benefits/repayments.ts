import { and, eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import { sssClaims, sssRepayments } from '@/server/db/schema/sss-benefits';
import { handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { sssBenefitApi } from '@/shared/api/sss-benefits';
import { conflict, invalid, notFound } from '@/shared/contract/api-error';
import { formatPeso } from '@/shared/money';
import { aboutBenefit, findBenefit, isVisibleBenefit, loadBenefits } from './standing';

const NOT_YET = 'Choose today or an earlier day.';

export const repaymentHandlers = [
  handle(sssBenefitApi.setNotified, async (context) => {
    const { db, input, audit } = context;
    const { requestId, notifiedOn } = input;
    const benefit = await findBenefit(context, requestId, { lock: true });
    if (!benefit.claim) throw conflict('not_confirmed', 'Confirm the benefit first.');
    if (notifiedOn && notifiedOn > today(context)) throw invalid({ notifiedOn: NOT_YET });
    await db.update(sssClaims).set({ notifiedOn }).where(eq(sssClaims.requestId, requestId));
    audit({ ...aboutBenefit(benefit), before: { notifiedOn: benefit.claim.notifiedOn }, after: { notifiedOn } });
  }),

  handle(sssBenefitApi.repay, async (context) => {
    const { db, input, audit } = context;
    const { requestId, ...repayment } = input;
    const benefit = await findBenefit(context, requestId, { lock: true });
    if (benefit.owed <= 0) throw conflict('nothing_owed', 'SSS owes nothing for this leave.');
    if (repayment.amount > benefit.owed) throw invalid({ amount: `Only ${formatPeso(benefit.owed)} is owed.` });
    if (repayment.date > today(context)) throw invalid({ date: NOT_YET });
    const id = newId();
    await db.insert(sssRepayments).values({ id, ...input });
    audit({ ...aboutBenefit(benefit), after: repayment });
    return { id };
  }),

  handle(sssBenefitApi.removeRepayment, async (context) => {
    const { db, input, audit } = context;
    const [stored] = await db.select().from(sssRepayments).where(eq(sssRepayments.id, input.id)).for('update');
    if (!stored) throw notFound('repayment');
    const { requestId, ...repayment } = stored;
    const [benefit] = await loadBenefits(db, and(eq(sssClaims.requestId, requestId), isVisibleBenefit(context)));
    if (!benefit) throw notFound('repayment');
    await db.delete(sssRepayments).where(eq(sssRepayments.id, input.id));
    audit({ ...aboutBenefit(benefit), before: repayment });
  }),
];
