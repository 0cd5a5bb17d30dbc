import { and, desc, eq, or } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { earnings } from '@/server/db/schema/pay-items';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { findHiddenPayslips } from '@/server/features/pay-groups/pay-outside';
import { handle } from '@/server/http/handler';
import { isVisibleRecord, recordHandlers } from '@/server/http/record-handlers';
import { endsBeforePosted, lastDayPaid } from '@/server/rules/pay/coming-payslips';
import { fateOfEarning, missedEarnings } from '@/server/rules/pay/pay-states';
import type { Context } from '@/server/services/context';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { refuseOutOfReach } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import { earningApi, type EarningFields } from '@/shared/api/earnings';
import { byId } from '@/shared/collections';
import { conflict, invalid, notFound } from '@/shared/contract/api-error';
import { askIfBesideItem } from './beside-item';
import { listPayslipsWith, loadLastPayslipsOfEarnings } from './item-payslips';
import { groupThatFinishedPaying, ITEM_REACH, withTheirPeople } from './item-reach';
import { markItemChanged } from './mark-changed';
import { askIfMeantAsReimbursement } from './mistaken-kind';
import { isInState } from './pay-states';
import { findProspects, loadProspects } from './prospects';
import { isExtended, refuseFirstObstructed, refuseIfObstructed } from './refusals';
import { refuseChangeOfExpense, refuseIfRequested } from './requested';

type EarningRow = typeof earnings.$inferSelect;

const UNPAID = { id: '', paidThrough: null, skippedThrough: null };
const FIXED_ONCE_PAID = ['employeeId', 'recurring', 'startDate'] as const;

/** For each new earning, what would keep it off every payslip. */
export async function whyNeverPaid(db: Db, wanted: EarningFields[]) {
  const prospectsOf = await loadProspects(db, wanted);
  return mapInTurns(wanted, (fields) => fateOfEarning({ ...fields, ...UNPAID }, prospectsOf(fields)).obstacle);
}

export async function saveEarnings(db: Db, added: EarningFields[]) {
  await refuseFirstObstructed(db, added, await whyNeverPaid(db, added));
  askIfMeantAsReimbursement(db, added);
  await insertAll(db, earnings, added);
  notePayAdded(db, 'earning', added);
}

function refuseChangeOfPaid(fields: EarningFields, before: EarningRow) {
  const fixed = before.recurring ? FIXED_ONCE_PAID : ([...FIXED_ONCE_PAID, 'kind', 'amount'] as const);
  const changed = fixed.find((field) => fields[field] !== before[field]);
  if (changed) throw invalid({ [changed]: 'This is on a posted payslip. Correct it with an adjustment.' });
}

export async function earningColumns(db: Db, fields: EarningFields & { catchUp?: boolean }, before?: EarningRow) {
  if (before?.paidThrough) refuseChangeOfPaid(fields, before);
  if (before) await refuseChangeOfExpense(db, fields, before);
  if (fields.name !== before?.name || fields.kind !== before.kind) askIfMeantAsReimbursement(db, [fields]);
  const prospects = await findProspects(db, fields);
  const goesOn = before !== undefined && FIXED_ONCE_PAID.every((field) => fields[field] === before[field]);
  // Until it is first paid, a later end only corrects what HR entered.
  const extended = goesOn && before.paidThrough !== null && isExtended(before, fields);
  let skippedThrough = goesOn ? before.skippedThrough : null;
  if (extended && endsBeforePosted(before, prospects)) skippedThrough = lastDayPaid(prospects);
  if (fields.catchUp) skippedThrough = null;

  const earning = { ...UNPAID, archived: false, ...before, ...fields, skippedThrough };
  const { state, obstacle } = fateOfEarning(earning, prospects);
  const skipsAllItAdds = extended && state === 'paid' && missedEarnings(earning, prospects) > 0;
  await refuseIfObstructed(db, fields, skipsAllItAdds ? 'no_cutoff_left' : obstacle);
  return { skippedThrough };
}

async function present(context: Context, rows: EarningRow[]) {
  const { db } = context;
  const [named, prospectsOf, lastPayslipOf] = await Promise.all([
    withTheirPeople(context, rows),
    loadProspects(db, rows),
    loadLastPayslipsOfEarnings(db, rows),
  ]);
  return named.map((row) => {
    const prospects = prospectsOf(row);
    const payState = {
      ...fateOfEarning(row, prospects),
      lastPayslip: lastPayslipOf(row.id),
      missed: missedEarnings(row, prospects),
      endedBeforePosted: row.paidThrough !== null && endsBeforePosted(row, prospects),
    };
    return { ...row, payState };
  });
}

export const earningHandlers = [
  ...recordHandlers(earningApi, {
    table: earnings,
    noun: 'earning',
    nameOf: (earning) => earning.name,
    employeeOf: (earning) => earning.employeeId,
    payGroupOf: groupThatFinishedPaying,
    ...ITEM_REACH.earnings,
    where: async ({ search, employeeId, state }, { db }) => [
      or(matching(search, [earnings.name]), ofEmployeeMatching(db, earnings.employeeId, search)),
      equalsIfGiven(earnings.employeeId, employeeId),
      await isInState(db, 'earnings', state),
    ],
    usualOrder: [desc(earnings.startDate)],
    sortable: { name: earnings.name, amount: earnings.amount, startDate: earnings.startDate },
    present,
    async toColumns(context, fields, before) {
      await refuseOutOfReach(context, fields.employeeId);
      if (!before) await askIfBesideItem(context.db, fields);
      return earningColumns(context.db, fields, before);
    },
    async onShelving({ db }, earning, { archived, catchUp }) {
      if (archived && !earning.paidThrough) await refuseIfRequested(db, earning);
      if (archived || !earning.recurring) return {};
      return { skippedThrough: catchUp ? null : lastDayPaid(await findProspects(db, earning)) };
    },
    async beforeRemove({ db }, { id, name, paidThrough }) {
      if (paidThrough) throw conflict('in_use', `${name} is on a posted payslip.`);
      await refuseIfRequested(db, { id });
    },
    onChange: (context, change) => markItemChanged(context, 'earning', change),
  }),

  handle(earningApi.payslips, async (context) => {
    const { db, input } = context;
    const [earning] = await db
      .select()
      .from(earnings)
      .where(and(eq(earnings.id, input.id), isVisibleRecord(context, ITEM_REACH.earnings)));
    if (!earning) throw notFound('earning');
    if (!earning.paidThrough) return [];
    const hidden = byId(await findHiddenPayslips(context, earning.employeeId));
    return (await listPayslipsWith(db, earning)).filter(({ id }) => !hidden.has(id));
  }),
];
