import { and, eq, isNotNull } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { ownAmounts } from '@/server/db/schema/pay-catalogue';
import { refuseAfterLastDay } from '@/server/features/employees/after-leaving';
import {
  findHistory,
  firstUnpaidDayOf,
  type History,
  loadHistories,
  shownDayOf,
} from '@/server/features/employees/history';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { accessTo } from '@/server/features/employees/record-access';
import { entriesSeen } from '@/server/features/employees/seen-pay';
import { handle, type RequestContext } from '@/server/http/handler';
import { entriesOf, termOn } from '@/server/rules/employee-terms';
import { employmentOn } from '@/server/rules/employment';
import { givenOn, type HeldItem, isWithinItsGroups } from '@/server/rules/pay/items/given';
import { type Context, today } from '@/server/services/context';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { accessAmong, reachOf } from '@/server/services/reach';
import { meansToCut } from '@/server/services/trial';
import { type Access, hasPayGroup, holds } from '@/shared/access';
import { type OwnAmount, ownAmountApi, payItemApi } from '@/shared/api/pay-items';
import { type CalendarDate, inForceOn, laterOf } from '@/shared/calendar';
import { forbidden, invalid, noEffect, notFound } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { markItemsChanged } from './follow-change';
import { loadHeldItems } from './held-items';
import { findVisibleItem, loadVisibleItems } from './item-access';
import { readPeoplePage } from './people-page';
import { hasOwnAmount, isInAudienceNow } from './recipients';

function holdingOf(item: HeldItem, person: History & { id: string }, access: Access, date: CalendarDate) {
  const given = givenOn(item, person, laterOf(shownDayOf(person, date), item.startDate));
  return {
    getsIt: given !== undefined,
    amount: given?.amount || null,
    ownAmounts: entriesSeen(access, person, 'rate', item.ownAmounts),
    changeable: holds(access, 'pay'),
  };
}

function refuseUnfitAmount(item: HeldItem, person: History & { id: string }, { from, amount }: OwnAmount) {
  refuseAfterLastDay(person.employments, 'from', from);
  const start = [from, item.startDate, employmentOn(person.employments, from).hiredOn].reduce(laterOf);
  const { endDate, basis } = item.terms.at(-1)!;
  if (endDate && endDate < from) throw noEffect('from', `${item.name} ends on ${formatDate(endDate)}.`);
  if (!amount) return;
  if (basis === 'amount') throw invalid({ amount: 'This item’s amounts are entered for each cutoff.' });
  if (!isWithinItsGroups(inForceOn(item.terms, start)!, person, start))
    throw noEffect('from', `On that day they are in a pay group that ${item.name} doesn’t reach.`);
}

export const INTO_OTHER_GROUP =
  'This reaches into their time in a pay group that you don’t look after. Choose a later day.';

export function reachesOtherGroup(context: Context, { terms }: History, from: CalendarDate) {
  const movesSince = entriesOf(terms, 'payGroupId').filter((move) => move.from > from && move.from <= today(context));
  const groups = [termOn(terms, 'payGroupId', from), ...movesSince.map(({ value }) => value)];
  return groups.some((group) => group && !hasPayGroup(reachOf(context, 'pay'), group));
}

/** Takes out a person's own amount from a date, and puts in another unless `amount` is left out. */
async function editOwnAmount(
  context: RequestContext,
  id: string,
  employeeId: string,
  from: CalendarDate,
  amount?: OwnAmount['amount'],
) {
  const { db } = context;
  const stored = await findVisibleItem(context, id, { lock: true });
  const employee = await findEmployee(db, employeeId);
  const history = await findHistory(db, employeeId);
  const item = (await loadHeldItems(db, [stored], [employeeId]))(employeeId)[0]!;
  if (reachesOtherGroup(context, history, from)) throw forbidden(INTO_OTHER_GROUP);

  const key = { employeeId, payItemId: id, from };
  const replaced = item.ownAmounts.find((own) => own.from === from);
  const before = replaced && { ...key, amount: replaced.amount };
  const after = amount === undefined ? undefined : { ...key, amount };
  if (!before && !after) throw notFound('amount');
  if (after) refuseUnfitAmount(item, { id: employeeId, ...history }, after);
  await db
    .delete(ownAmounts)
    .where(and(eq(ownAmounts.employeeId, employeeId), eq(ownAmounts.payItemId, id), eq(ownAmounts.from, from)));
  if (after) await db.insert(ownAmounts).values(after);

  if (amount === 0) meansToCut(db);
  notePayChanges(db, 'own_amount', [{ before, after }]);
  await markItemsChanged(db, [employeeId], laterOf(from, item.startDate));
  context.audit({ ...about(employee), subject: `${about(employee).subject}: ${item.name}`, before, after });
}

export const ownAmountHandlers = [
  handle(payItemApi.people, async (context) => {
    const { db, input } = context;
    const date = today(context);
    const item = await findVisibleItem(context, input.id);
    const isListed = and(
      isActiveOn(date),
      isNotNull(employees.payGroupId),
      isInAudienceNow(db, inForceOn(item.terms, date)!, hasOwnAmount(item.id)),
    );
    const { rows, total, ids } = await readPeoplePage(context, input, isListed);
    const [historyOf, heldBy, accessOf] = await Promise.all([
      loadHistories(db, ids),
      loadHeldItems(db, [item], ids),
      accessAmong(context, ids),
    ]);
    const holdingBy = (id: string) => holdingOf(heldBy(id)[0]!, { id, ...historyOf(id) }, accessOf(id), date);
    return { total, rows: rows.map((row) => ({ ...row, ...holdingBy(row.employeeId) })) };
  }),

  handle(payItemApi.ofEmployee, async (context) => {
    const { db } = context;
    const { id } = await findEmployee(db, context.input.id);
    const date = today(context);
    const [items, history, access] = await Promise.all([
      loadVisibleItems(context),
      findHistory(db, id),
      accessTo(context, id),
    ]);
    const heldBy = await loadHeldItems(
      db,
      items.filter(({ archived }) => !archived),
      [id],
    );
    return heldBy(id)
      .map((item) => ({
        ...item,
        ...holdingOf(item, { id, ...history }, access, date),
        basis: inForceOn(item.terms, date)!.basis,
        unpaidFrom: laterOf(item.startDate, firstUnpaidDayOf(employmentOn(history.employments, date))),
      }))
      .filter((holding) => holding.getsIt || holding.ownAmounts.length)
      .sort((a, b) => a.name.localeCompare(b.name));
  }),

  handle(ownAmountApi.set, (context) => {
    const { id, employeeId, from, amount } = context.input;
    return editOwnAmount(context, id, employeeId, from, amount);
  }),
  handle(ownAmountApi.remove, (context) => {
    const { id, employeeId, from } = context.input;
    return editOwnAmount(context, id, employeeId, from);
  }),
];
