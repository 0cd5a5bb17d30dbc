import { and, eq, isNotNull } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { requests } from '@/server/db/schema/requests';
import { sssClaims, sssRepayments } from '@/server/db/schema/sss-benefits';
import { loadEmployerNames } from '@/server/features/company/employers';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { loadGroupsOutside } from '@/server/features/pay-groups/pay-outside';
import { type Feature, handle } from '@/server/http/handler';
import { reachedAmong, reachOf } from '@/server/services/reach';
import { sssBenefitApi } from '@/shared/api/sss-benefits';
import { ALL_TIME } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { claimHandlers, findReplaced } from './claims';
import { computeBenefit } from './compute';
import { repaymentHandlers } from './repayments';
import { setCreditsHandler, withoutHiddenCredits } from './salary-credits';
import { findBenefit, isVisibleBenefit, loadBenefits } from './standing';

export const sssBenefits: Feature = {
  handlers: [
    handle(sssBenefitApi.list, async (context) => {
      const { db } = context;
      const { employeeId, employerId, search, offset, limit } = context.input;
      const matches = await loadBenefits(
        db,
        and(
          isVisibleBenefit(context),
          equalsIfGiven(requests.employeeId, employeeId),
          ofEmployeeMatching(db, requests.employeeId, search),
        ),
      );
      const all = matches.filter((benefit) => !employerId || benefit.employerId === employerId);
      return { rows: all.slice(offset, offset + limit), total: all.length };
    }),

    handle(sssBenefitApi.balances, async (context) => {
      const { db } = context;
      const reach = reachOf(context);
      const [advances, nameOf] = await Promise.all([
        loadBenefits(db, isNotNull(sssClaims.payslipId)),
        loadEmployerNames(db),
      ]);
      const byEmployer = groupBy(advances, ({ employerId }) => employerId);
      for (const id of byEmployer.keys())
        if ((await loadGroupsOutside(db, reach, id, ALL_TIME)).length) byEmployer.delete(id);
      return [...byEmployer]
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

    handle(sssBenefitApi.get, async (context) => {
      const { db, input } = context;
      const benefit = await findBenefit(context, input.requestId);
      const [computation, replaced, repayments] = await Promise.all([
        computeBenefit(db, benefit, input),
        findReplaced(db, benefit, isVisibleBenefit(context)),
        db
          .select()
          .from(sssRepayments)
          .where(eq(sssRepayments.requestId, input.requestId))
          .orderBy(sssRepayments.date, sssRepayments.id),
      ]);
      const months = await withoutHiddenCredits(context, benefit.employeeId, computation.months);
      const setsPayOf = await reachedAmong(context, [benefit.employeeId], 'pay');
      return {
        ...benefit,
        changeable: setsPayOf(benefit.employeeId),
        computation: { ...computation, months },
        replaces: replaced ?? null,
        repayments,
      };
    }),

    ...claimHandlers,
    ...repaymentHandlers,
    setCreditsHandler,
  ],
};
