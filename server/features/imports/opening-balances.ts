import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { payGroups } from '@/server/db/schema/pay-groups';
import { loadEmployments } from '@/server/features/employees/history';
import { loadLaw } from '@/server/features/law/tables';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { loadOpeningBalances, onlyEmployerIn, saveOpeningBalances } from '@/server/features/pay-items/opening-balances';
import { OPENING_OUT_OF_REACH, openingsOutside } from '@/server/features/pay-items/opening-reach';
import { BALANCE_FIELDS, mergeBalance } from '@/server/rules/imports/balances';
import { refuseRepeats, type Review } from '@/server/rules/imports/sheet-reader';
import { type Context, today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { reachOf } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import type { OpeningBalance } from '@/shared/api/opening-balances';
import { inForceOn, yearOf } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { grossOf, taxableOf } from '@/shared/tax-items';
import { firstOf, type Importer, partToSave } from './importer';
import { readPeopleSheet } from './people';

/** Balances are often imported after their year has ended, so today's date doesn't tell. */
async function askYear(context: Context, { employeeId }: { employeeId: string }, ask: Review['ask']) {
  const [group] = await context.db
    .select({ firstPeriodStart: payGroups.firstPeriodStart })
    .from(employees)
    .innerJoin(payGroups, eq(payGroups.id, employees.payGroupId))
    .where(eq(employees.id, employeeId));
  const { firstPeriodStart } = group!;
  const first = yearOf(firstPeriodStart);
  const others = [first - 1, yearOf(today(context))].map((year) => [year, String(year)]);
  const answer = ask<string>({
    topic: 'year',
    message: 'Which year are these balances for?',
    detail: `The file doesn’t say. The first pay period in Tapat starts on ${formatDate(firstPeriodStart)}.`,
    options: { ...Object.fromEntries(others), [first]: `${first}, the first period’s year` },
  });
  return answer ? Number(answer) : undefined;
}

export const planBalances: Importer = async (context, source) => {
  const sheet = await readPeopleSheet(context, source, BALANCE_FIELDS);
  const { rows, layout, refuse, ask, subjectOf } = sheet;
  const { benefits } = await loadLaw(context.db);
  const keyOf = ({ employeeId, employerId, year }: { employeeId: string; employerId: string; year: number }) =>
    `${employeeId} ${employerId} ${year}`;
  const employed = await loadEmployments(context.db, employeeIdsOf(rows));
  const undated = rows.find(({ values }) => !values.year);
  const chosenYear = undated && (await askYear(context, undated, ask));
  const dated = await mapInTurns(rows, (row) => {
    const year = row.values.year ?? chosenYear;
    if (!year) return undefined;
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
  const outside = new Set(await openingsOutside(context.db, reachOf(context), dated));
  const merged = await mapInTurns(dated, (row) => {
    if (outside.has(row)) return void refuse(row.row, 'employeeNo', OPENING_OUT_OF_REACH);
    const before = stored.get(keyOf(row));
    const { exclusion } = inForceOn(benefits, `${row.year}-12-31`) ?? benefits[0]!;
    const after = mergeBalance(row, before ?? row, exclusion, sheet);
    return (
      after && {
        row: row.row,
        subject: subjectOf(row),
        employeeId: row.employeeId,
        employerId: row.employerId,
        before,
        after,
      }
    );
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
    changes: firstOf(changed, ({ row, subject, after: { year, items, tax } }) => ({
      row,
      subject,
      detail: `${year} · gross ${formatPeso(grossOf(items))} · taxable ${formatPeso(taxableOf(items))} · tax ${formatPeso(tax)}`,
    })),
    async save(saving) {
      const part = await partToSave(saving, changed, ({ employeeId }) => employeeId);
      await saveOpeningBalances(
        saving.db,
        part.map(({ after, employerId }) => ({ ...after, employerId })),
      );
      await markPayChanged(saving.db, employeeIdsOf(part));
      return replaced;
    },
  };
};
