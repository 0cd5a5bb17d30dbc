import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { ownAmounts, payItems } from '@/server/db/schema/pay-catalogue';
import { isOnPostedPayslips } from '@/server/features/pay-catalogue/items';
import { hasAudience } from '@/shared/api/pay-items';
import { changedRows, type Part } from './parts';

/** A pay item that a masterlist added goes with the last of its amounts, unless it has been edited or paid. */
export async function removeEmptyItems(db: Db, parts: Part[]) {
  const ids = [
    ...new Set(changedRows(parts, 'ownAmounts').map(({ before, now }) => String((now ?? before)!.payItemId))),
  ];
  if (!ids.length) return;
  const stillGiven = db
    .selectDistinct({ id: ownAmounts.payItemId })
    .from(ownAmounts)
    .where(inArray(ownAmounts.payItemId, ids));
  const empty = await db
    .select()
    .from(payItems)
    .where(and(inArray(payItems.id, ids), notInArray(payItems.id, stillGiven), eq(payItems.version, 1)));
  for (const { id, terms } of empty)
    if (!terms.some(hasAudience) && !(await isOnPostedPayslips(db, id)))
      await db.delete(payItems).where(eq(payItems.id, id));
}
