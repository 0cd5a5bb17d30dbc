import { and } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import type { StoredPayItem } from '@/server/db/schema/pay-catalogue';
import { type Context, today } from '@/server/services/context';
import { inReach, reachOf } from '@/server/services/reach';
import { hasPayGroup, type Reach, SEES_PAY } from '@/shared/access';
import { addMonths, inForceOn } from '@/shared/calendar';
import { notFound } from '@/shared/contract/api-error';
import { findPayItem, loadCatalogue } from './held-items';
import { isInAudienceNow, isPaidOwnAmount } from './recipients';

/** It has never been able to reach a pay group outside these. Only such an item can be changed with a limited reach. */
export const isConfinedTo = (reach: Reach, { terms }: StoredPayItem) =>
  reach === 'everyone' ||
  terms.every(({ withinPayGroupIds: ids }) => ids.length > 0 && ids.every((id) => hasPayGroup(reach, id)));

/** With a limited reach, one sees one's own items and those that one's people get, until a month after they end. */
async function isVisible(context: Context, item: StoredPayItem) {
  if (isConfinedTo(reachOf(context, SEES_PAY), item)) return true;
  const { db } = context;
  const date = today(context);
  const fromNow = item.terms.slice(item.terms.indexOf(inForceOn(item.terms, date)!));
  for (const terms of fromNow.filter(({ endDate }) => !endDate || addMonths(endDate, 1) >= date)) {
    const getsIt = and(inReach(context, SEES_PAY), isInAudienceNow(db, terms, isPaidOwnAmount(item.id, date)));
    const [someone] = await db.select({ id: employees.id }).from(employees).where(getsIt).limit(1);
    if (someone) return true;
  }
  return false;
}

export async function loadVisibleItems(context: Context) {
  const items = await loadCatalogue(context.db);
  if (reachOf(context, SEES_PAY) === 'everyone') return items;
  const seen = await Promise.all(items.map((item) => isVisible(context, item)));
  return items.filter((_item, index) => seen[index]);
}

export async function findVisibleItem(context: Context, id: string, options?: { lock: boolean }) {
  const item = await findPayItem(context.db, id, options);
  if (!(await isVisible(context, item))) throw notFound('pay item');
  return item;
}
