import { and, eq, gte, type SQL } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { holidays } from '@/server/db/schema/holidays';
import { leaveTypes } from '@/server/db/schema/leave';
import { offices } from '@/server/db/schema/offices';
import { payGroups } from '@/server/db/schema/pay-groups';
import { deletionRequests } from '@/server/db/schema/privacy';
import { shifts } from '@/server/db/schema/shifts';
import { readCompanyPresence } from '@/server/features/attendance';
import { readCompany } from '@/server/features/company/settings';
import { countNeeds, hasWorkers } from '@/server/features/employees/filters';
import { countPunchReview } from '@/server/features/punches/review-queue';
import { countQueue } from '@/server/features/requests/queue';
import { countOpenBenefits } from '@/server/features/sss-benefits/standing';
import { type Feature, handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { ofPeopleInReach } from '@/server/services/reach';
import { dashboardApi } from '@/shared/api/dashboard';
import { deletionApi } from '@/shared/api/privacy';
import { yearOf } from '@/shared/calendar';
import { permissionOf } from '@/shared/contract/route';
import { readNextCutoffs } from './cutoffs';

async function readSetUp(db: Db, year: number) {
  const hasAny = async (table: MySqlTable & { archived: MySqlColumn }, where?: SQL) =>
    (await db.$count(table, and(eq(table.archived, false), where))) > 0;
  return {
    offices: await hasAny(offices),
    shifts: await hasAny(shifts),
    payGroups: await hasAny(payGroups),
    leaveTypes: await hasAny(leaveTypes),
    // The step comes back in a year that has none.
    holidays: await hasAny(holidays, gte(holidays.date, `${year}-01-01`)),
  };
}

export const dashboard: Feature = {
  handlers: [
    handle(dashboardApi.presence, readCompanyPresence),
    handle(dashboardApi.get, async (context) => {
      const { db } = context;
      const date = today(context);
      const deletionsInReach = ofPeopleInReach(context, deletionRequests.employeeId, permissionOf(deletionApi.list));
      const [company, setUp, people, needs, cutoffs, punchReview, forAdministrators, deletions] = await Promise.all([
        readCompany(db),
        readSetUp(db, yearOf(date)),
        hasWorkers(context),
        countNeeds(context),
        readNextCutoffs(context),
        countPunchReview(context),
        countQueue(context, context.actor),
        db.$count(deletionRequests, and(eq(deletionRequests.status, 'pending'), deletionsInReach)),
      ]);
      return {
        today: date,
        companyName: company.name,
        setUp: { ...setUp, company: company.name !== null, people },
        needs,
        waiting: { ...punchReview, requests: forAdministrators, deletions },
        sssBenefits: await countOpenBenefits(context),
        cutoffs,
      };
    }),
  ],
};
