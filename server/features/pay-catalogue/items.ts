import { eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { itemEntries, payItems, type StoredPayItem } from '@/server/db/schema/pay-catalogue';
import { paidSpans } from '@/server/db/schema/pay-positions';
import { recordHandlers } from '@/server/http/record-handlers';
import { endedOn, firstTerms, revisedTerms } from '@/server/rules/pay/items/revise';
import { type Context, today } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { payItemApi } from '@/shared/api/pay-items';
import { addDays, inForceOn } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { conflict, forbidden, invalid } from '@/shared/contract/api-error';
import { checkAudience } from './check-audience';
import { followItemChange } from './follow-change';
import { isConfinedTo, loadVisibleItems } from './item-access';
import { firstUnpaidDayOf, presentItems } from './present';

function refuseOthersItem(context: Context, item: StoredPayItem) {
  if (!isConfinedTo(reachOf(context), item))
    throw forbidden(
      `${item.name} can reach pay groups that you don’t look after. You can give your people their own amounts.`,
    );
}

export async function isOnPostedPayslips(db: Db, id: string) {
  const [paid] = await db
    .select({ id: paidSpans.employeeId })
    .from(paidSpans)
    .where(matching(id, [paidSpans.span]))
    .limit(1);
  return paid !== undefined;
}

export const itemHandlers = recordHandlers(payItemApi, {
  table: payItems,
  noun: 'pay item',
  nameOf: (item) => item.name,
  where: ({ search }) => [matching(search, [payItems.name])],
  usualOrder: [payItems.name],
  sortable: { name: payItems.name },
  readable: async (context) => inArray(payItems.id, idsOf(await loadVisibleItems(context))),
  present: presentItems,

  admit(context, fields, before) {
    if (before) refuseOthersItem(context, before);
    return checkAudience(context, fields, before && inForceOn(before.terms, today(context)));
  },

  async toColumns(context, fields, before) {
    if (!before) return { terms: firstTerms(fields) };
    const date = today(context);
    if (before.archived && fields.endDate !== inForceOn(before.terms, date)!.endDate)
      throw invalid({ endDate: 'Restore it first, so that it is not paid out of sight.' });
    const unpaidFrom = await firstUnpaidDayOf(context.db, { ...before, startDate: fields.startDate }, date);
    return { terms: revisedTerms(before, fields, { today: date, unpaidFrom }) };
  },

  /** Archiving ends it with what is posted. Restoring leaves that end, so that the time between is paid only if HR says so. */
  async onShelving(context, item, { archived }) {
    if (!archived) return {};
    return { terms: endedOn(item.terms, addDays(await firstUnpaidDayOf(context.db, item, today(context)), -1)) };
  },

  async beforeRemove(context, item) {
    const { db } = context;
    refuseOthersItem(context, item);
    if (await isOnPostedPayslips(db, item.id)) throw conflict('in_use', `${item.name} is on posted payslips.`);
    if (await db.$count(itemEntries, eq(itemEntries.payItemId, item.id)))
      throw conflict('in_use', `Quantities or amounts have been entered for ${item.name}.`);
    await followItemChange(context, { before: item });
  },

  async onChange(context, { before, after }) {
    if (before) refuseOthersItem(context, before);
    if (after) await followItemChange(context, { before, after });
  },
});
