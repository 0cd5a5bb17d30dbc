import { and, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { correctDeduction, correctEarning } from '@/server/features/pay-items/corrections';
import { deductionColumns, saveDeductions, whyNeverTaken } from '@/server/features/pay-items/deduction-terms';
import { earningColumns, saveEarnings, whyNeverPaid } from '@/server/features/pay-items/earnings';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { ITEM_REACH } from '@/server/features/pay-items/item-reach';
import { isVisibleRecord } from '@/server/http/record-handlers';
import { Unreadable } from '@/server/rules/imports/cells';
import { type Listed, type Sorted, sortListed } from '@/server/rules/imports/corrections';
import { EARNING_CORRECTIONS, LOAN_CORRECTIONS } from '@/server/rules/imports/pay-item-corrections';
import { EARNING_FIELDS, LOAN_FIELDS, readLoanKind } from '@/server/rules/imports/pay-item-fields';
import { checkRow, type Review } from '@/server/rules/imports/sheet-reader';
import type { Context } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { mapInTurns } from '@/server/services/turns';
import { DEDUCTION_KINDS, deductionFields, termsOf } from '@/shared/api/deductions';
import { EARNING_KINDS, earningFields } from '@/shared/api/earnings';
import { type Obstacle, OBSTACLES } from '@/shared/api/pay-states';
import type { CalendarDate } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { ApiError } from '@/shared/contract/api-error';
import { firstOf, type Importer, partToSave, type Plan } from './importer';
import { readPeopleSheet } from './people';

interface Item {
  employeeId: string;
  name: string;
  startDate: CalendarDate;
}

/** What the item's own form would say to a change that it refuses. */
async function whyRefused(check: Promise<unknown>) {
  try {
    return void (await check);
  } catch (error) {
    if (error instanceof ApiError) return error.message;
    throw error;
  }
}

interface ItemKind<Fields, Stored> {
  plural: string;
  describe(item: Fields): string;
  obstaclesTo(db: Db, items: Fields[]): Promise<(Obstacle | null)[]>;
  /** Throws where the form would refuse the change. */
  checkChange(db: Db, after: Fields, before: Stored): Promise<unknown>;
  add(db: Db, items: Fields[]): Promise<unknown>;
  correct(context: Context, before: Stored, after: Fields): Promise<unknown>;
}
type ItemSheet = Review & Pick<Plan, 'layout'> & { subjectOf(item: { employeeId: string }): string };

const ADD_OR_SKIP = { add: 'Add as another', skip: 'Leave it out' };
const byRow = (a: { row: number }, b: { row: number }) => a.row - b.row;

/** A row that could pay or take something twice waits until HR says what it is. */
async function settleDoubts<Fields, Stored extends Fields>(
  db: Db,
  { ask, subjectOf }: ItemSheet,
  { fresh, resembling }: Sorted<Fields, Stored>,
  { describe, checkChange }: ItemKind<Fields, Stored>,
) {
  const added: Listed<Fields>[] = fresh.filter((listed) => {
    if (!listed.repeats) return true;
    const message = `Row ${listed.repeats} also gives ${subjectOf(listed)} ${describe(listed.fields)}.`;
    return ask({ topic: 'repeat', row: listed.row, message, options: ADD_OR_SKIP }) === 'add';
  });
  const corrected: typeof resembling = [];
  for (const listed of resembling) {
    const refusal = await whyRefused(checkChange(db, listed.after, listed.before));
    const answer = ask<string>({
      topic: 'correction',
      row: listed.row,
      message: `${subjectOf(listed)} already has ${describe(listed.before)}.`,
      detail: refusal ? `${listed.detail}. ${refusal}` : listed.detail,
      options: refusal ? ADD_OR_SKIP : { correct: 'Correct it', ...ADD_OR_SKIP },
    });
    if (answer === 'correct') corrected.push(listed);
    if (answer === 'add') added.push(listed);
  }
  return { added: added.sort(byRow), corrected: corrected.sort(byRow) };
}

async function planItems<Fields extends Item, Stored extends Fields>(
  db: Db,
  sheet: ItemSheet,
  sorted: Sorted<Fields, Stored>,
  kind: NoInfer<ItemKind<Fields, Stored>>,
): Promise<Plan> {
  const { layout, refuse, subjectOf } = sheet;
  const { added, corrected } = await settleDoubts<Fields, Stored>(db, sheet, sorted, kind);
  const obstacles = await kind.obstaclesTo(
    db,
    added.map(({ fields }) => fields),
  );
  for (const [index, obstacle] of obstacles.entries())
    if (obstacle) refuse(added[index]!.row, 'employeeNo', `This would never reach a payslip. ${OBSTACLES[obstacle]}`);
  const items = [
    ...corrected,
    ...added.map(({ row, fields }) => ({ row, before: undefined, after: fields, detail: undefined })),
  ];
  return {
    layout,
    counts: {
      [`New ${kind.plural}`]: added.length,
      ...(corrected.length ? { Corrected: corrected.length } : {}),
      'Already in Tapat': sorted.unchanged,
    },
    changes: firstOf(items, ({ row, before, after, detail }) => ({
      row,
      subject: subjectOf(after),
      detail: before ? `${before.name}, corrected · ${detail}` : kind.describe(after),
    })),
    async save(context) {
      const part = await partToSave(context, items, ({ after }) => after.employeeId);
      const newItems = part.flatMap(({ before, after }) => (before ? [] : [after]));
      await kind.add(context.db, newItems);
      for (const { before, after } of part) if (before) await kind.correct(context, before, after);
      for (const [startDate, alike] of groupBy(newItems, (item) => item.startDate))
        await markPayChanged(context.db, employeeIdsOf(alike), startDate);
      return corrected.map(({ before, after }) => ({
        subject: subjectOf(after),
        employeeId: after.employeeId,
        before,
        after: { ...before, ...after },
      }));
    },
  };
}

export const planLoans: Importer = async (context, source) => {
  const { db } = context;
  const sheet = await readPeopleSheet(context, source, LOAN_FIELDS);
  const listed = await mapInTurns(sheet.rows, ({ row, values, employeeId }) => {
    const described = readLoanKind(values.name ?? '');
    const stated = described instanceof Unreadable ? values : { kind: described, ...values };
    const { kind = sheet.fills.kind ?? 'loan' } = stated;
    const loan = checkRow(
      deductionFields,
      { name: DEDUCTION_KINDS[kind], kind, ...stated, employeeId },
      row,
      sheet.refuse,
    );
    if (loan && termsOf(loan).takenOn !== loan.takenOn)
      sheet.leaveOut(row, 'Only this row’s cutoff: a company loan is taken on every one.');
    return loan && { row, employeeId, fields: termsOf(loan), stated: Object.keys(stated) };
  });
  const stored = await db
    .select()
    .from(deductions)
    .where(inArray(deductions.employeeId, employeeIdsOf(listed)))
    .orderBy(deductions.archived, deductions.id);
  return planItems(db, sheet, sortListed(LOAN_CORRECTIONS, { listed, stored }), {
    plural: 'loans',
    describe: LOAN_CORRECTIONS.describe,
    obstaclesTo: whyNeverTaken,
    checkChange: deductionColumns,
    add: saveDeductions,
    correct: correctDeduction,
  });
};

export const planEarnings: Importer = async (context, source) => {
  const { db } = context;
  const sheet = await readPeopleSheet(context, source, EARNING_FIELDS);
  const { refuse } = sheet;
  const listed = await mapInTurns(sheet.rows, ({ row, values, employeeId }) => {
    const { kind = source.choices.earningKind, startDate = source.choices.date } = values;
    if (!kind) refuse(row, 'kind', 'Choose above what kind of pay this is, since that decides its tax.');
    if (!startDate) refuse(row, 'startDate', 'Choose above a date in the cutoff that should pay this.');
    if (!kind || !startDate) return undefined;
    const stated = { ...values, kind, startDate, recurring: false };
    const fields = checkRow(earningFields, { name: EARNING_KINDS[kind], ...stated, employeeId }, row, refuse);
    return fields && { row, employeeId, fields, stated: Object.keys(stated) };
  });
  const stored = await db
    .select()
    .from(earnings)
    .where(and(inArray(earnings.employeeId, employeeIdsOf(listed)), isVisibleRecord(context, ITEM_REACH.earnings)))
    .orderBy(earnings.archived, earnings.id);
  return planItems(db, sheet, sortListed(EARNING_CORRECTIONS, { listed, stored }), {
    plural: 'earnings',
    describe: EARNING_CORRECTIONS.describe,
    obstaclesTo: whyNeverPaid,
    checkChange: earningColumns,
    add: saveEarnings,
    correct: correctEarning,
  });
};
