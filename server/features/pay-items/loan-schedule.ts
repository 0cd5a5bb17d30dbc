import { eq } from 'drizzle-orm';
import { deductions } from '@/server/db/schema/pay-items';
import { handle } from '@/server/http/handler';
import { comingInstalments } from '@/server/rules/pay/deduction-schedule';
import { stoppedIfArchived } from '@/server/rules/pay/deductions';
import { fateOfDeduction } from '@/server/rules/pay/pay-states';
import { markPayChanged } from '@/server/services/fact-changes';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { refuseOutOfReach } from '@/server/services/reach';
import { deductionFields, loanApi } from '@/shared/api/deductions';
import { invalid, noEffect } from '@/shared/contract/api-error';
import { deductionAfter, hasPayments } from './deduction-terms';
import { findDeductionInReach, lockDeductionInReach } from './loan-payments';
import { findProspects } from './prospects';

const SHOWN_WITH_NO_END = 6;

export const loanScheduleHandlers = [
  handle(loanApi.schedule, async (context) => {
    const { db } = context;
    const { deductionId, catchUp, ...terms } = context.input;
    await refuseOutOfReach(context, terms.employeeId);
    const { data: fields, error } = deductionFields.safeParse({ ...terms, name: 'Unnamed' });
    if (error) throw invalid(Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message])));
    const before = deductionId ? await findDeductionInReach(context, deductionId) : undefined;

    const deduction = stoppedIfArchived(await deductionAfter(db, { ...fields, catchUp }, before));
    const prospects = await findProspects(db, deduction);
    const hasNoEnd = deduction.principal === null && deduction.endDate === null;
    const instalments = [];
    for (const instalment of comingInstalments(deduction, prospects)) {
      instalments.push(instalment);
      if (hasNoEnd && instalments.length === SHOWN_WITH_NO_END) break;
    }
    const { obstacle } = fateOfDeduction(deduction, await hasPayments(db, deduction.id), prospects);
    return { ...deduction, obstacle, instalments };
  }),

  handle(loanApi.spread, async (context) => {
    const { db, audit } = context;
    const { id, payslips } = context.input;
    const loan = await lockDeductionInReach(context, id);
    const [next] = comingInstalments(
      { ...stoppedIfArchived(loan), arrearsPerPeriod: null },
      await findProspects(db, loan),
    );
    if (!next?.arrears)
      throw noEffect(
        'payslips',
        next?.final
          ? 'Their next payslip is their final pay, which takes all that is owed.'
          : 'It has no arrears to spread.',
      );
    const arrearsPerPeriod = payslips > 1 ? Math.ceil(next.arrears / payslips) : null;
    await db.update(deductions).set({ arrearsPerPeriod }).where(eq(deductions.id, id));
    notePayChanges(db, 'deduction', [{ before: loan, after: { ...loan, arrearsPerPeriod } }]);
    await markPayChanged(db, [loan.employeeId], loan.startDate);
    audit({
      subject: loan.name,
      employeeId: loan.employeeId,
      before: { arrearsPerPeriod: loan.arrearsPerPeriod },
      after: { arrearsPerPeriod },
    });
  }),
];
