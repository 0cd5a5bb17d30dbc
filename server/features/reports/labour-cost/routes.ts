import { findVisibleRun } from '@/server/features/pay-groups/visible-runs';
import { loadOfficeCosts } from '@/server/features/payroll/office-costs';
import { chosenDates } from '@/server/features/reports/report';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { reachOf, withPermissions } from '@/server/services/reach';
import { type CostScope, labourCostApi } from '@/shared/api/labour-costs';
import { isBehind, listPeopleBehind } from './people';
import { loadRunCosts, summariseCosts } from './summary';

const loadInScope = (context: Context, scope: CostScope) =>
  loadRunCosts(context.db, { ...scope, ...chosenDates({ choice: scope }) }, reachOf(context));

async function loadInRun(context: Context, payPeriodId: string, { officeId, client, without }: CostScope) {
  await findVisibleRun(context, payPeriodId);
  if (!officeId && !client && !without) return [{ payPeriodId, officeId: null }];
  return (await loadOfficeCosts(context.db, payPeriodId))
    .filter((sum) => (!officeId || sum.officeId === officeId) && (!client || sum.client === client))
    .filter((sum) => !without || (without === 'office' ? sum.officeId : sum.client) === null)
    .map((sum) => ({ ...sum, payPeriodId }));
}

export const labourCostHandlers = [
  handle(labourCostApi.summary, async (context) =>
    summariseCosts(context.db, context.input, await loadInScope(context, context.input)),
  ),

  handle(labourCostApi.people, async (context) => {
    const { db, input } = context;
    const sums = await (input.payPeriodId ? loadInRun(context, input.payPeriodId, input) : loadInScope(context, input));
    const page = await listPeopleBehind(db, isBehind(sums, input), input);
    return { ...page, rows: await withPermissions(context, page.rows) };
  }),
];
