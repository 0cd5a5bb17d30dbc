import { z } from 'zod';
import { ANY_STAFF, SEES_TIME } from '@/shared/access';
import { calendarDate, centavos, oneOf } from '@/shared/contract/fields';
import { nothing, type Received, route } from '@/shared/contract/route';
import { companyPresence } from './attendance';
import { NEEDS } from './employees';
import { employerName } from './employers';
import { payPeriod } from './pay-groups';

const setUpStep = z.enum(['company', 'offices', 'shifts', 'holidays', 'leaveTypes', 'payGroups', 'people']);
const queue = z.enum(['requests', 'punches', 'photos', 'lookalikes', 'deletions']);

export const dashboardApi = {
  /** Each count is of what the caller can see to, and so is 0 without its permission. */
  get: route({
    method: 'GET',
    path: '/admin/dashboard',
    scope: 'admin',
    permission: ANY_STAFF,
    summary: 'Read the figures of Admin Home',
    input: nothing,
    output: z.object({
      today: calendarDate,
      companyName: z.string().nullable(),
      /** Whether each step is done. */
      setUp: z.record(setUpStep, z.boolean()),
      needs: z.record(oneOf(NEEDS), z.number()),
      waiting: z.record(queue, z.number()),
      /** How many need HR, how many advances SSS has not repaid in full, and what it owes on them. */
      sssBenefits: z.object({ toSeeTo: z.number(), advances: z.number(), owed: centavos }),
      /** Each group's earliest period that is not posted, by payday. */
      cutoffs: z.array(
        payPeriod.extend({
          payGroupName: z.string(),
          employerName,
          pendingRequests: z.number(),
          /** In a group's first period, how many were paid elsewhere earlier in the year and have no opening balances. */
          withoutOpeningBalances: z.number(),
        }),
      ),
    }),
  }),
  presence: route({
    method: 'GET',
    path: '/admin/dashboard/presence',
    scope: 'admin',
    permission: SEES_TIME,
    summary: 'Count who is in now, and on each of the last seven days',
    input: nothing,
    output: companyPresence,
  }),
};
export type Dashboard = Received<typeof dashboardApi.get>;
