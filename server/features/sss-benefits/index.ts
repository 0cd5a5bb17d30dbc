import { and, eq, isNotNull } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { requests } from '@/server/db/schema/requests';
import { sssClaims, sssRepayments } from '@/server/db/schema/sss-benefits';
import { loadEmployerNames } from '@/server/features/company/employers';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { type Feature, handle } from '@/server/http/handler';
import { sssBenefitApi } from '@/shared/api/sss-benefits';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { claimHandlers, findReplaced } from './claims';
import { computeBenefit } from './compute';
import { repaymentHandlers } from './repayments';
import { setCreditsHandler } from './salary-credits';
import { findBenefit, loadBenefits } from './standing';

export const sssBenefits: Feature = {
  handlers: [
    handle(sssBenefitApi.list, async ({ db, input: { employeeId, employerId, search, offset, limit } }) => {
      const matches = await loadBenefits(
        db,
        and(equalsIfGiven(requests.employeeId, employeeId), ofEmployeeMatching(db, requests.employeeId, search)),
      );
      const all = matches.filter((benefit) => !employerId || benefit.employerId === employerId);
      return { rows: all.slice(offset, offset + limit), total: all.length };
    }),

    handle(sssBenefitApi.balances, async ({ db }) => {
      const [advances, nameOf] = await Promise.all([
        loadBenefits(db, isNotNull(sssClaims.payslipId)),
        loadEmployerNames(db),
      ]);
      return [...groupBy(advances, ({ employerId }) => employerId)]
        .sort(([a], [b]) => a.localeCompare(b))
        .map(([employerId, own]) => ({
          employerId,
          employerName: nameOf(employerId),
          advanced: sumOf(own, ({ advanced }) => advanced),
          repaid: sumOf(own, ({ repaid }) => repaid),
          writtenOff: sumOf(own, ({ writtenOff }) => writtenOff),
          owed: sumOf(own, ({ owed }) => owed),
        }));
    }),

    handle(sssBenefitApi.get, async ({ db, input }) => {
      const benefit = await findBenefit(db, input.requestId);
      const [computation, replaced, repayments] = await Promise.all([
        computeBenefit(db, benefit, input),
        findReplaced(db, benefit),
        db
          .select()
          .from(sssRepayments)
          .where(eq(sssRepayments.requestId, input.requestId))
          .orderBy(sssRepayments.date, sssRepayments.id),
      ]);
      return { ...benefit, computation, replaces: replaced ?? null, repayments };
    }),

    ...claimHandlers,
    ...repaymentHandlers,
    setCreditsHandler,
  ],
};
