import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { NIL, v5 as idFromName } from 'uuid';
import { insertAll, isAmong } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import { ownAmounts, payItems } from '@/server/db/schema/pay-catalogue';
import { payGroups } from '@/server/db/schema/pay-groups';
import { earnings } from '@/server/db/schema/pay-items';
import { firstUnpaidDayOf, loadHistories } from '@/server/features/employees/history';
import { nameOf } from '@/server/features/employees/lookup';
import { markItemsChanged } from '@/server/features/pay-catalogue/follow-change';
import { loadHeldItems } from '@/server/features/pay-catalogue/held-items';
import { loadVisibleItems } from '@/server/features/pay-catalogue/item-access';
import { INTO_OTHER_GROUP, reachesOtherGroup } from '@/server/features/pay-catalogue/own-amounts';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { allowanceColumns } from '@/server/rules/imports/allowance-columns';
import { matchAllowances, newItemFor } from '@/server/rules/imports/allowance-items';
import type { MasterlistRow } from '@/server/rules/imports/masterlist-rows';
import type { Review } from '@/server/rules/imports/sheet-reader';
import { givenOn, type PayItem } from '@/server/rules/pay/items/given';
import type { Change } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { ofPayGroupsInReach, reachOf } from '@/server/services/reach';
import { isTrial } from '@/server/services/trial';
import { mapInTurns } from '@/server/services/turns';
import { SEES_PAY } from '@/shared/access';
import type { ImportChoices } from '@/shared/api/imports';
import { type CalendarDate, earlierOf, laterOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import type { Centavos } from '@/shared/money';
import type { MergedEmployee, Saving } from './save-masterlist';

/** What one cell gives its row's person. */
interface Wanted {
  row: number;
  item: PayItem;
  amount: Centavos;
}

async function haveRecurringEarnings(context: Context, ids: string[]) {
  const { employeeId, recurring, archived, endDate } = earnings;
  const isPaid = or(isNull(endDate), gte(endDate, today(context)));
  return (
    (await context.db.$count(
      earnings,
      and(isAmong(employeeId, ids), eq(recurring, true), eq(archived, false), isPaid),
    )) > 0
  );
}

/** The cells that differ from what their people get. With no date, a change starts on the person's first unpaid day. */
async function findChanges(context: Context, wanted: Wanted[], idAt: Map<number, string>, date: CalendarDate | null) {
  const ids = [...idAt.values()];
  const items = [...new Set(wanted.map(({ item }) => item))];
  const historyOf = await loadHistories(context.db, ids);
  const heldBy = await loadHeldItems(context.db, items, ids);
  return mapInTurns(wanted, (cell) => {
    const employeeId = idAt.get(cell.row);
    if (!employeeId) return undefined;
    const history = historyOf(employeeId);
    const employment = history.employments.at(-1)!;
    const held = heldBy(employeeId)[items.indexOf(cell.item)]!;
    // An earlier start would leave the amount that is in force now as it is.
    const inForce = held.ownAmounts.findLast((own) => own.from <= today(context));
    const starts = [
      date ?? firstUnpaidDayOf(employment),
      employment.hiredOn,
      held.startDate,
      inForce?.from ?? held.startDate,
    ];
    const from = starts.reduce(laterOf);
    const had = givenOn(held, { id: employeeId, ...history }, from)?.amount ?? 0;
    if (had === cell.amount || from > (employment.separatedOn ?? from)) return undefined;
    const replaced = held.ownAmounts.find((own) => own.from === from);
    return { ...cell, employeeId, from, had, replaced, isOutOfReach: reachesOtherGroup(context, history, from) };
  });
}

/** Adds each change of an allowance to its merged row, and gives what stores them once their people are saved. */
export async function planAllowances(
  context: Context,
  { rows, ...review }: Review & { rows: MasterlistRow[] },
  merged: MergedEmployee[],
  { attended, date }: ImportChoices,
) {
  const columns = allowanceColumns(rows);
  if (!columns.length) return undefined;
  const storedAt = new Map(merged.flatMap(({ row, before }) => (before ? [[row, before.id] as const] : [])));
  const isPaid = ({ terms }: PayItem) => (terms.at(-1)!.endDate ?? today(context)) >= today(context);
  const items = (await loadVisibleItems(context)).filter((item) => !item.archived && isPaid(item));
  const listedIds = rows.flatMap(({ row, values }) => (values.allowances && storedAt.get(row)) || []);
  const hasRecurringEarnings = await haveRecurringEarnings(context, listedIds);
  const groups = await context.db
    .select()
    .from(payGroups)
    .where(ofPayGroupsInReach(context, payGroups.id, 'pay'));
  const firstDay = groups.map(({ firstPeriodStart }) => firstPeriodStart).reduce(earlierOf, today(context));
  const reach = reachOf(context, 'pay');
  const within = reach === 'everyone' ? [] : reach.payGroups;

  const matched = matchAllowances(columns, { items, hasRecurringEarnings, attended }, review).map(
    ({ column, item, newBasis }) => ({
      column,
      isNew: !item,
      // A new item has the same id in each trial, so that they agree.
      item: item ?? { id: idFromName(column.name, NIL), ...newItemFor(column, newBasis!, firstDay, within) },
    }),
  );
  const personAt = new Map(merged.map((person) => [person.row, person]));
  const cells = matched.flatMap(({ column, item }) => column.cells.map(({ row, amount }) => ({ row, item, amount })));
  const wanted = [...groupBy(cells, ({ row, item }) => row + item.id).values()].flatMap(([cell, again]): Wanted[] => {
    const { row, item, amount } = cell!;
    const person = personAt.get(row);
    const { withinPayGroupIds } = item.terms.at(-1)!;
    if (!person) return [];
    if (again) review.refuse(row, 'allowances', `Two columns give ${item.name}. Match one of them to something else.`);
    if (amount && withinPayGroupIds.length && !withinPayGroupIds.includes(person.after.payGroupId ?? ''))
      review.refuse(row, 'employeeNo', `They are not in a pay group that ${item.name} reaches.`);
    return [cell!];
  });

  const ofStored = await findChanges(context, wanted, storedAt, date);
  for (const { row } of ofStored.filter(({ isOutOfReach }) => isOutOfReach))
    review.refuse(row, 'allowances', INTO_OTHER_GROUP);
  const ofNew = wanted.filter(({ row, amount }) => amount && !storedAt.has(row)).map((cell) => ({ ...cell, had: 0 }));
  const changing = [...ofStored, ...ofNew];
  for (const { row, item, had, amount } of changing)
    personAt.get(row)!.allowances.push({ name: item.name, had, amount });
  const added = matched
    .filter(({ isNew, item }) => isNew && changing.some((cell) => cell.item === item))
    .map(({ item }) => item);
  const isStored = (item: PayItem) => added.includes(item) || items.some(({ id }) => id === item.id);

  async function save(saving: Context, people: Saving[]): Promise<Change[]> {
    const { db } = saving;
    const savedIds = new Map(added.map(({ id }) => [id, isTrial(db) ? id : newId()]));
    await insertAll(
      db,
      payItems,
      added.map((item) => ({ ...item, id: savedIds.get(item.id) })),
    );
    // Worked out again, since an item may reach people by the office or position that they have just been given.
    const idAt = new Map(people.map(({ row, id }) => [row, id]));
    const changes = await findChanges(
      saving,
      wanted.filter(({ item }) => isStored(item)),
      idAt,
      date,
    );
    const written = changes.map(({ row, employeeId, item, from, amount, replaced }) => {
      const key = { employeeId, payItemId: savedIds.get(item.id) ?? item.id, from };
      const subject = `${nameOf(personAt.get(row)!.after)}: ${item.name}`;
      return {
        employeeId,
        subject,
        before: replaced && { ...key, amount: replaced.amount },
        after: { ...key, amount },
      };
    });
    await insertAll(
      db,
      ownAmounts,
      written.map(({ after }) => after),
      { overwrite: [ownAmounts.amount] },
    );
    notePayChanges(db, 'own_amount', written);
    for (const [from, alike] of groupBy(changes, (change) => change.from))
      await markItemsChanged(db, [...new Set(employeeIdsOf(alike))], from);
    return written.map((change) => ({ ...change, seenWith: SEES_PAY }));
  }

  return { newItemCount: added.length, save };
}
