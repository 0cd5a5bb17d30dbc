import { isDeepStrictEqual } from 'node:util';
import { inArray } from 'drizzle-orm';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { loadEmployments } from '@/server/features/employees/history';
import { saveDeductions } from '@/server/features/pay-items/deduction-terms';
import { saveEarnings } from '@/server/features/pay-items/earnings';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { loadOpeningBalances, onlyEmployerIn, saveOpeningBalances } from '@/server/features/pay-items/opening-balances';
import { BALANCE_FIELDS, mergeBalance } from '@/server/rules/imports/balances';
import { Unreadable } from '@/server/rules/imports/cells';
import { EARNING_FIELDS, LOAN_FIELDS, readLoanKind } from '@/server/rules/imports/pay-item-fields';
import { checkRow, type Refuse, refuseRepeats } from '@/server/rules/imports/sheet-reader';
import { unsaved } from '@/server/rules/imports/unsaved';
import { today } from '@/server/services/context';
import { mapInTurns } from '@/server/services/turns';
import { DEDUCTION_KINDS, type DeductionFields, deductionFields, termsOf } from '@/shared/api/deductions';
import { EARNING_KINDS, type EarningFields, earningFields } from '@/shared/api/earnings';
import type { OpeningBalance } from '@/shared/api/opening-balances';
import { yearOf } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { grossOf, taxableOf } from '@/shared/tax-items';
import { firstOf, type Importer } from './importer';
import { readPeopleSheet } from './people';

const SAME_ITEM = ['employeeId', 'name', 'startDate'] as const;
type Item = Record<(typeof SAME_ITEM)[number] | 'kind', string>;

/** The rows that are not stored yet. One that differs from a stored item only in its terms would be paid or taken twice. */
function newItems<Fields extends Item>(
  rows: (Fields & { row: number })[],
  stored: (Fields & { archived: boolean })[],
  terms: (keyof Fields & string)[],
  refuse: Refuse,
) {
  const identity = [...SAME_ITEM, ...terms];
  const added = unsaved<Fields>(rows, stored, identity) as typeof rows;
  const unlisted = unsaved<Fields>(
    stored.filter(({ archived }) => !archived),
    rows,
    identity,
  );
  const distinct = new Set(unsaved<Fields>(added, unlisted, [...SAME_ITEM]));
  for (const item of added)
    if (!distinct.has(item))
      refuse(
        item.row,
        'employeeNo',
        `This person already has “${item.name}” of ${formatDate(item.startDate)} on other terms. Correct it on their page, or describe this one differently.`,
      );
  return added.filter((item) => distinct.has(item));
}

function describeLoan({ name, principal, monthlyAmount, openingBalance, startDate }: DeductionFields) {
  const figures = [
    principal && formatPeso(principal),
    monthlyAmount && `${formatPeso(monthlyAmount)} a month`,
    openingBalance !== null && `${formatPeso(openingBalance)} still owed`,
  ];
  return [name, ...figures, `from ${formatDate(startDate)}`].filter(Boolean).join(' · ');
}

export const planLoans: Importer = async ({ db }, source) => {
  const { rows, layout, refuse, subjectOf } = await readPeopleSheet(db, source, LOAN_FIELDS);
  const wanted = await mapInTurns(rows, ({ row, values, employeeId }) => {
    const described = readLoanKind(values.name ?? '');
    const kind = values.kind ?? (described instanceof Unreadable ? 'loan' : described);
    const loan = checkRow(deductionFields, { name: DEDUCTION_KINDS[kind], ...values, kind, employeeId }, row, refuse);
    return loan && { ...termsOf(loan), row };
  });
  const stored = await db
    .select()
    .from(deductions)
    .where(inArray(deductions.employeeId, employeeIdsOf(wanted)));
  const added = newItems<DeductionFields>(
    wanted,
    stored,
    ['kind', 'principal', 'monthlyAmount', 'openingBalance', 'endDate'],
    refuse,
  );
  return {
    layout,
    counts: { 'New loans': added.length, 'Already in Tapat': wanted.length - added.length },
    changes: firstOf(added, (loan) => ({ subject: subjectOf(loan), detail: describeLoan(loan) })),
    save: () => saveDeductions(db, added),
  };
};

export const planEarnings: Importer = async ({ db }, source) => {
  const { rows, layout, refuse, subjectOf } = await readPeopleSheet(db, source, EARNING_FIELDS);
  const wanted = await mapInTurns(rows, ({ row, values, employeeId }) => {
    const { kind = source.choices.earningKind, startDate = source.choices.date } = values;
    if (!kind) refuse(row, 'kind', 'Choose above what kind of pay this is, since that decides its tax.');
    if (!startDate) refuse(row, 'startDate', 'Choose above a date in the cutoff that should pay this.');
    if (!kind || !startDate) return undefined;
    const earning = checkRow(
      earningFields,
      { name: EARNING_KINDS[kind], ...values, kind, startDate, employeeId, recurring: false },
      row,
      refuse,
    );
    return earning && { ...earning, row };
  });
  const stored = await db
    .select()
    .from(earnings)
    .where(inArray(earnings.employeeId, employeeIdsOf(wanted)));
  const added = newItems<EarningFields>(wanted, stored, ['kind', 'amount', 'recurring'], refuse);
  return {
    layout,
    counts: { 'New earnings': added.length, 'Already in Tapat': wanted.length - added.length },
    changes: firstOf(added, (earning) => ({
      subject: subjectOf(earning),
      detail: `${earning.name} · ${formatPeso(earning.amount)} · ${formatDate(earning.startDate)}`,
    })),
    save: () => saveEarnings(db, added),
  };
};

export const planBalances: Importer = async (context, source) => {
  const { rows, layout, refuse, subjectOf } = await readPeopleSheet(context.db, source, BALANCE_FIELDS);
  const keyOf = ({ employeeId, employerId, year }: { employeeId: string; employerId: string; year: number }) =>
    `${employeeId} ${employerId} ${year}`;
  const employed = await loadEmployments(context.db, employeeIdsOf(rows));
  const dated = await mapInTurns(rows, (row) => {
    const year = row.values.year ?? yearOf(today(context));
    const employments = employed.get(row.employeeId)!;
    const employerId = source.choices.employerId ?? onlyEmployerIn(year, employments);
    if (!employerId)
      return void refuse(
        row.row,
        'employeeNo',
        `${subjectOf(row)} had more than one employer in ${year}. Choose above whose balances these are.`,
      );
    if (!employments.some((employment) => employment.employerId === employerId))
      return void refuse(row.row, 'employeeNo', `${subjectOf(row)} has never worked for the employer chosen above.`);
    return { ...row, year, employerId };
  });
  const stored = new Map<string, OpeningBalance>();
  for (const { employerId, ...balance } of await loadOpeningBalances(context.db, employeeIdsOf(rows)))
    stored.set(keyOf({ ...balance, employerId }), balance);
  refuseRepeats(dated, 'employeeNo', keyOf, refuse);
  const merged = await mapInTurns(dated, (row) => {
    const before = stored.get(keyOf(row));
    const after = mergeBalance(row, before ?? row, refuse);
    return after && { subject: subjectOf(row), employeeId: row.employeeId, employerId: row.employerId, before, after };
  });
  const changed = merged.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  const replaced = changed.filter(({ before }) => before);
  return {
    layout,
    counts: {
      'New balances': changed.length - replaced.length,
      Changed: replaced.length,
      Unchanged: merged.length - changed.length,
    },
    changes: firstOf(changed, ({ subject, after: { year, items, tax } }) => ({
      subject,
      detail: `${year} · gross ${formatPeso(grossOf(items))} · taxable ${formatPeso(taxableOf(items))} · tax ${formatPeso(tax)}`,
    })),
    async save() {
      await saveOpeningBalances(
        context.db,
        changed.map(({ after, employerId }) => ({ ...after, employerId })),
      );
      return replaced;
    },
  };
};
