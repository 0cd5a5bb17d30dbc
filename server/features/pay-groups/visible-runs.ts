import { and, eq, or, type SQL } from 'drizzle-orm';
import { payPeriods } from '@/server/db/schema/pay-groups';
import type { Context } from '@/server/services/context';
import { ofPayGroupsInReach } from '@/server/services/reach';
import { SEES_PAY, SEES_POSTED_PAY } from '@/shared/access';
import { notFound } from '@/shared/contract/api-error';
import { findPeriod } from './periods';

/** Selects the runs whose pay the caller may read. Someone who only keeps the books sees a run once it is posted. */
export function isVisibleRun(context: Context): SQL | undefined {
  const withDrafts = ofPayGroupsInReach(context, payPeriods.payGroupId, SEES_PAY);
  const oncePosted = ofPayGroupsInReach(context, payPeriods.payGroupId, SEES_POSTED_PAY);
  return withDrafts && or(withDrafts, and(eq(payPeriods.status, 'posted'), oncePosted));
}

export async function findVisibleRun(context: Context, id: string) {
  const visible = isVisibleRun(context);
  if (visible && !(await context.db.$count(payPeriods, and(eq(payPeriods.id, id), visible))))
    throw notFound('pay period');
  return findPeriod(context.db, id);
}
