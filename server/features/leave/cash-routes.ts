import { and, countDistinct, inArray, isNotNull, notInArray } from 'drizzle-orm';
import { BATCH_ROWS, insertAll } from '@/server/db/bulk';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { expiredLeave, isUndecidedExpiry, leaveEntries } from '@/server/db/schema/leave';
import { byEmployee } from '@/server/features/employees/terms';
import { BY_NAME, idsByName, listedColumns } from '@/server/features/schedules/people';
import { handle, type RequestContext } from '@/server/http/handler';
import { roundDays } from '@/server/rules/requests/leave-credits';
import { totalDays } from '@/server/rules/requests/leave-ledger';
import { type Context, today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { notePayAdded, notePayRemoved } from '@/server/services/pay-changes/record';
import { inReach, ofPeopleInReach } from '@/server/services/reach';
import { shareToTry } from '@/server/services/trial';
import { type DaysOfPerson, leaveCashApi, type Ticked } from '@/shared/api/leave-cash';
import { batchesOf } from '@/shared/collections';
import type { ListQuery } from '@/shared/contract/records';
import { countOf } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { entryOf, type LeaveConversion, planConversion } from './conversion';
import { loadAllLeaveDue, loadUnpaidConversions } from './due';
import { decideExpiredLeave, listExpiredLeave, loadExpiredLeave } from './expired';
import { lockLedgers } from './locks';
import { loadLeaveWorth } from './worth';

type LoadDays = (ids: string[]) => Promise<LeaveConversion[]>;

const listChosen = (context: Context, { search, payGroupId, only, except }: Ticked) =>
  idsByName(
    context.db,
    and(
      inReach(context),
      matching(search, employeeSearchColumns),
      equalsIfGiven(employees.payGroupId, payGroupId),
      only && inArray(employees.id, only),
      except && notInArray(employees.id, except),
    ),
  );

/** These people's days of the chosen leave type, in the same order. */
async function loadDaysOf(ids: string[], { leaveTypeId }: Ticked, load: LoadDays) {
  const found = byEmployee((await load(ids)).filter((days) => days.leaveTypeId === (leaveTypeId ?? days.leaveTypeId)));
  return ids.flatMap((id) => found.get(id) ?? []);
}

/** The days that a write is to change, under lock. */
async function lockChosen(context: Context, ticked: Ticked, load: LoadDays) {
  const { db } = context;
  await lockLedgers(db);
  const chosen = await listChosen(context, ticked);
  const share = await shareToTry(db, today(context), () => chosen);
  return loadDaysOf(share ?? chosen, ticked, load);
}

async function readList(context: Context, query: Ticked & ListQuery, load: LoadDays) {
  const { db } = context;
  const found = byEmployee(await loadDaysOf(await listChosen(context, query), query, load));
  const ids = [...found.keys()].slice(query.offset, query.offset + query.limit);
  const [people, worthOf] = await Promise.all([
    db
      .select(listedColumns)
      .from(employees)
      .where(inArray(employees.id, ids))
      .orderBy(...BY_NAME),
    loadLeaveWorth(db, ids, today(context)),
  ]);
  const rows = people.map((person): DaysOfPerson => {
    const leave = found.get(person.id)!;
    const amounts = leave.map(worthOf);
    const amount = amounts.includes(null) ? null : sumOf(amounts, Number);
    return { ...person, leave, days: roundDays(totalDays(leave)), amount };
  });
  return { rows, total: found.size };
}

async function finish({ db, audit }: RequestContext, changed: LeaveConversion[], choices: object = {}) {
  const ids = [...byEmployee(changed).keys()];
  const outcome = { people: ids.length, days: roundDays(totalDays(changed)) };
  await markPayChanged(db, ids);
  audit({
    subject: countOf(ids.length, 'person', 'people'),
    employeeId: ids.length === 1 ? ids[0] : undefined,
    after: { ...choices, ...outcome },
  });
  return outcome;
}

export const leaveCashHandlers = [
  handle(leaveCashApi.waiting, async (context) => {
    const { db } = context;
    const [due, [expired]] = await Promise.all([
      loadAllLeaveDue(db, today(context)),
      db
        .select({ people: countDistinct(expiredLeave.employeeId) })
        .from(expiredLeave)
        .where(and(isUndecidedExpiry, ofPeopleInReach(context, expiredLeave.employeeId))),
    ]);
    // No payslip will pay someone with no pay group, so they would be counted for good.
    const toBePaid = and(inArray(employees.id, [...byEmployee(due).keys()]), isNotNull(employees.payGroupId));
    return { due: await db.$count(employees, and(toBePaid, inReach(context))), expired: expired!.people };
  }),

  handle(leaveCashApi.convertible, (context) =>
    readList(context, context.input, (ids) => planConversion(context.db, ids, context.input, today(context))),
  ),

  handle(leaveCashApi.convert, async (context) => {
    const { db, input } = context;
    const planned = await lockChosen(context, input, (ids) => planConversion(db, ids, input, today(context)));
    const note = `Unused in ${input.year}`;
    await insertAll(
      db,
      leaveEntries,
      planned.map((conversion) => ({ ...entryOf(conversion), kind: 'due' as const, note })),
    );
    notePayAdded(db, 'leave_cash', planned);
    return finish(context, planned, { year: input.year, converts: input.converts });
  }),

  handle(leaveCashApi.due, (context) =>
    readList(context, context.input, () => loadAllLeaveDue(context.db, today(context))),
  ),

  handle(leaveCashApi.takeBack, async (context) => {
    const { db, input } = context;
    const unpaid = await lockChosen(context, input, (ids) => loadUnpaidConversions(db, ids));
    const entryIds = unpaid.flatMap(({ entryId }) => entryId ?? []);
    for (const batch of batchesOf(entryIds, BATCH_ROWS))
      await db.delete(leaveEntries).where(inArray(leaveEntries.id, batch));
    notePayRemoved(db, 'leave_cash', unpaid);
    return finish(context, unpaid);
  }),

  handle(leaveCashApi.expired, (context) =>
    readList(context, context.input, (ids) => loadExpiredLeave(context.db, ids)),
  ),

  handle(leaveCashApi.decide, async (context) => {
    const { db, input } = context;
    const expired = await lockChosen(context, input, async (ids) => {
      // Leave may have been approved or cancelled since they were listed.
      await listExpiredLeave(db, [...byEmployee(await loadExpiredLeave(db, ids)).keys()], today(context));
      return loadExpiredLeave(db, ids);
    });
    const decided = await decideExpiredLeave(db, expired, input.decision, today(context));
    return finish(context, decided, { decision: input.decision });
  }),
];
