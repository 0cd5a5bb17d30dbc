import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeRates, employeeSchedules } from '@/server/db/schema/employees';
import { employeeTerms, employments } from '@/server/db/schema/employments';
import { employmentAfter, employmentBefore } from '@/server/rules/employment';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { type CalendarDate, isWithin, rangeHolding } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { askIfOnSssLeave } from './after-leaving';
import type { EmploymentDates } from './hire';
import type { History, PaidEmployment } from './history';
import { leavingTermsOf, NO_LEAVING_TERMS } from './leaving-terms';

export const haveSameDates = (wanted: EmploymentDates, stored: EmploymentDates) =>
  wanted.hiredOn === stored.hiredOn &&
  wanted.separatedOn === stored.separatedOn &&
  (!wanted.separatedOn || wanted.leavingReason === stored.leavingReason);

function refuseOverlap(history: History, employment: PaidEmployment, { hiredOn, separatedOn }: EmploymentDates) {
  const leftOn = employmentBefore(history.employments, employment)?.separatedOn;
  const next = employmentAfter(history.employments, employment);
  if (separatedOn && separatedOn < hiredOn)
    throw invalid({ separatedOn: 'The last day can’t be before the hire date.' });
  if (leftOn && hiredOn <= leftOn)
    throw invalid({ hiredOn: `Their earlier employment ended on ${formatDate(leftOn)}. Choose a later day.` });
  if (next && (!separatedOn || separatedOn >= next.hiredOn))
    throw invalid({
      separatedOn: `Their next employment starts on ${formatDate(next.hiredOn)}. Choose an earlier day.`,
    });
}

/** The terms that an employment started on follow its hire date. */
async function moveStartingTerms(db: Db, history: History, employment: PaidEmployment, hiredOn: CalendarDate) {
  const passed = rangeHolding([employment.hiredOn, hiredOn]);
  // Entries from before a first employment belong to no other, so they can stay.
  const toMoveOf = (dates: CalendarDate[]) =>
    employment === history.employments[0]
      ? dates.slice(0, 1).filter((date) => date > hiredOn && date <= passed.end)
      : dates.filter((date) => isWithin(date, passed));

  async function move(table: typeof employeeRates | typeof employeeSchedules | typeof employeeTerms, ofTerm?: SQL) {
    const theirs = and(eq(table.employeeId, employment.employeeId), ofTerm);
    const entries = await db.select({ from: table.from }).from(table).where(theirs).orderBy(table.from);
    const replaced = toMoveOf(entries.map(({ from }) => from));
    const starting = replaced.pop();
    if (replaced.length) await db.delete(table).where(and(theirs, inArray(table.from, replaced)));
    if (starting)
      await db
        .update(table)
        .set({ from: hiredOn })
        .where(and(theirs, eq(table.from, starting)));
  }
  await move(employeeRates);
  await move(employeeSchedules);
  for (const term of new Set(history.terms.map((entry) => entry.term)))
    await move(employeeTerms, eq(employeeTerms.term, term));
  await db
    .update(employeeTerms)
    .set({ planned: true })
    .where(and(eq(employeeTerms.employeeId, employment.employeeId), eq(employeeTerms.from, hiredOn)));
}

/**
 * Payroll then corrects the posted periods that the change reaches. Follow it with `followHistory`. Without `leaving`, the
 * cause and its pay stay for as long as the reason does.
 */
export async function setEmploymentDates(
  db: Db,
  history: History,
  employment: PaidEmployment,
  dates: EmploymentDates,
  leaving = dates.separatedOn && dates.leavingReason === employment.leavingReason
    ? leavingTermsOf(employment)
    : NO_LEAVING_TERMS,
) {
  const { hiredOn, separatedOn } = dates;
  refuseOverlap(history, employment, dates);
  if (separatedOn && separatedOn !== employment.separatedOn && dates.leavingReason !== 'transferred')
    await askIfOnSssLeave(db, employment.employeeId, separatedOn);
  await db
    .update(employments)
    .set({ hiredOn, separatedOn, leavingReason: separatedOn ? dates.leavingReason : null, ...leaving })
    .where(eq(employments.id, employment.id));
  notePayChanges(db, 'employment', [
    { before: employment, after: { ...employment, hiredOn, separatedOn, ...leaving } },
  ]);
  if (hiredOn !== employment.hiredOn) await moveStartingTerms(db, history, employment, hiredOn);

  const [earliest] = (['hiredOn', 'separatedOn'] as const)
    .flatMap((field) => (dates[field] === employment[field] ? [] : [dates[field], employment[field]]))
    .concat(isDeepStrictEqual(leaving, leavingTermsOf(employment)) ? [] : [separatedOn])
    .filter((date) => date !== null)
    .sort();
  if (earliest) await markFactsChanged(db, [employment.employeeId], earliest);
}
