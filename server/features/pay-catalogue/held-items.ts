import { and, between, eq } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven } from '@/server/db/paging';
import { itemEntries, ownAmounts, payItems } from '@/server/db/schema/pay-catalogue';
import { announcedItems, announcedOwnAmounts } from '@/server/rules/announced';
import type { HeldItem, PayItem } from '@/server/rules/pay/items/given';
import { asShownBy } from '@/server/services/announced-only';
import { isEntered } from '@/shared/api/pay-items';
import type { DateRange } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { notFound } from '@/shared/contract/api-error';

/** Archived ones too, since the days before their end can still be corrected. */
export const loadCatalogue = async (db: Db) =>
  asShownBy(db, await db.select().from(payItems).orderBy(payItems.id), announcedItems);

export async function findPayItem(db: Db, id: string, { lock = false } = {}) {
  const query = db.select().from(payItems).where(eq(payItems.id, id));
  const [item] = await (lock ? query.for('update') : query);
  if (!item) throw notFound('pay item');
  return item;
}

const byHolding = <Row extends { employeeId: string; payItemId: string }>(rows: Row[]) =>
  groupBy(rows, ({ employeeId, payItemId }) => employeeId + payItemId);

/** Gives a look-up of these items with each person's own amounts and, for a range of dates, their entries. */
export async function loadHeldItems<Item extends PayItem>(db: Db, items: Item[], people: string[], dates?: DateRange) {
  const onlyItemId = items.length === 1 ? items[0]!.id : undefined;
  const readAmounts = db
    .select()
    .from(ownAmounts)
    .where(and(isAmong(ownAmounts.employeeId, people), equalsIfGiven(ownAmounts.payItemId, onlyItemId)))
    .orderBy(ownAmounts.employeeId, ownAmounts.payItemId, ownAmounts.from);
  const readEntries = ({ start, end }: DateRange) =>
    db
      .select()
      .from(itemEntries, { forceIndex: 'primary' })
      .where(
        and(
          isAmong(itemEntries.employeeId, people),
          between(itemEntries.date, start, end),
          equalsIfGiven(itemEntries.payItemId, onlyItemId),
        ),
      )
      .orderBy(itemEntries.employeeId, itemEntries.date);
  const hasEntries = dates && items.some(({ terms }) => isEntered(terms[0]!.basis));
  const [amounts, entries] = await Promise.all([items.length ? readAmounts : [], hasEntries ? readEntries(dates) : []]);
  const amountsOf = byHolding(asShownBy(db, amounts, announcedOwnAmounts));
  const entriesOf = byHolding(entries);
  return (employeeId: string) =>
    items.map((item): Item & HeldItem => ({
      ...item,
      ownAmounts: amountsOf.get(employeeId + item.id) ?? [],
      entries: entriesOf.get(employeeId + item.id) ?? [],
    }));
}
