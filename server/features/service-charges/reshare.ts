import { eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { employments } from '@/server/db/schema/employments';
import { employmentFactChanges, factChanges } from '@/server/db/schema/fact-changes';
import { payPositions, positionOfEmployment } from '@/server/db/schema/pay-positions';
import { serviceCharges, serviceChargeShares } from '@/server/db/schema/service-charges';
import type { Reached } from '@/server/http/trial-runs';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { isEmployedIn } from '@/server/rules/employment';
import { type Pool, type Share, sharesOf, type Work } from '@/server/rules/pay/service-charge';
import { addDays, type CalendarDate, laterOf } from '@/shared/calendar';
import { byId, groupBy, idsOf } from '@/shared/collections';
import { dateAt, dateOfMinute, type Minute } from '@/shared/company-time';
import { loadTies, measureWork } from './measure';
import { dueSharesOf, isDueShare, isRecentOn, loadShares, storeShares } from './stored-shares';

// Shares are stored when a pool is saved, and before a posting clears any mark of changed facts. So only the people who
// are marked need measuring again.

/** No posting clears the mark of someone who is on no payroll, so theirs counts only this far back. */
const OFF_PAYROLL_DAYS = 62;
/** A preview of more people than this leaves their colleagues' hours as they are stored. */
const MOST_PREVIEWED_WITH_COLLEAGUES = 25;

const byDates = (pools: Pool[]) => groupBy(pools, ({ start, end }) => start + end).values();

async function loadPools(db: Db, today: CalendarDate, lock = false) {
  const due = await db.selectDistinct({ id: serviceChargeShares.poolId }).from(serviceChargeShares).where(isDueShare);
  const query = db
    .select()
    .from(serviceCharges)
    .where(or(isRecentOn(today), inArray(serviceCharges.id, idsOf(due))))
    .orderBy(serviceCharges.end, serviceCharges.id);
  return lock ? query.for('update') : query;
}

/** The employments whose days may have changed since shares were stored, and from when. One never paid counts as new. */
async function loadMarks(db: Db, today: CalendarDate, previewed: Reached[] = []) {
  const { employeeId, hiredOn, separatedOn } = employments;
  const isPreviewed = isAmong(employeeId, idsOf(previewed));
  const isMarked = or(
    isNull(payPositions.payslipId),
    isNotNull(factChanges.since),
    isNotNull(employmentFactChanges.since),
  );
  const rows = await db
    .select({
      employeeId,
      hiredOn,
      separatedOn,
      payGroupId: employees.payGroupId,
      payslipId: payPositions.payslipId,
      ofPerson: factChanges.since,
      ofEmployment: employmentFactChanges.since,
    })
    .from(employments)
    .innerJoin(employees, eq(employees.id, employeeId))
    .leftJoin(payPositions, positionOfEmployment)
    .leftJoin(factChanges, eq(factChanges.employeeId, employeeId))
    .leftJoin(employmentFactChanges, eq(employmentFactChanges.employmentId, employments.id))
    .where(previewed.length > MOST_PREVIEWED_WITH_COLLEAGUES ? isPreviewed : or(isPreviewed, isMarked));
  const tried = byId(previewed);
  return rows.flatMap((row) => {
    const instants = [row.ofPerson, row.ofEmployment, tried.get(row.employeeId)?.since];
    const [since] = [
      ...instants.flatMap((each) => (each ? dateAt(each) : [])),
      ...(row.payslipId ? [] : [row.hiredOn]),
    ].sort();
    return since ? { ...row, since: row.payGroupId ? since : laterOf(since, addDays(today, -OFF_PAYROLL_DAYS)) } : [];
  });
}
type Marks = Awaited<ReturnType<typeof loadMarks>>;

const reaching = (marks: Marks, pool: Pool) => marks.filter(({ since }) => since <= withNeighbours(pool).end);
const peopleOf = (marks: Marks) => [...new Set(marks.map(({ employeeId }) => employeeId))];

const inBrief = (work: (Work & Partial<Share>)[], withAmounts = false) =>
  work
    .filter(({ worked }) => worked || withAmounts)
    .map(({ employmentId, payGroupId, worked, amount }) =>
      [employmentId, payGroupId, worked, withAmounts && amount].join(),
    )
    .sort()
    .join();

/** The pools that have something to pay or correct, each with its shares as the facts now stand. */
async function reshare(db: Db, pools: Pool[], marks: Marks, now: Minute) {
  const { poolId, employeeId } = serviceChargeShares;
  const due = byId(await db.selectDistinct({ id: poolId }).from(serviceChargeShares).where(isDueShare));
  const shared = [];
  for (const alike of byDates(pools)) {
    const marked = reaching(marks, alike[0]!);
    const ids = new Set(peopleOf(marked));
    const employed = peopleOf(marked.filter((employment) => isEmployedIn(alike[0]!, employment)));
    const measured = groupBy(await measureWork(db, alike, now, employed), (work) => work.poolId);
    const workOf = ({ id }: Pool) => (measured.get(id) ?? []).filter(({ worked }) => worked);
    const theirsOf = await loadShares(db, ids.size ? alike : [], isAmong(employeeId, [...ids]));
    const open = alike.filter((pool) => due.has(pool.id) || inBrief(workOf(pool)) !== inBrief(theirsOf(pool)));
    const storedOf = await loadShares(db, open);
    for (const pool of open) {
      const stored = storedOf(pool);
      const unmarked = stored.filter((share) => share.worked && !ids.has(share.employeeId));
      const shares = sharesOf(pool, [...unmarked, ...workOf(pool)], stored);
      shared.push({ pool, shares, hasChanged: inBrief(shares, true) !== inBrief(stored, true) });
    }
  }
  return shared;
}

/** Every share that is to be paid or corrected. A posting holds the pools, and stores their shares. */
export async function loadDueShares(db: Db, now: Minute, { isPosting }: { isPosting: boolean }) {
  const today = dateOfMinute(now);
  const pools = await loadPools(db, today, isPosting);
  if (!pools.length) return [];
  const shared = await reshare(db, pools, await loadMarks(db, today), now);
  if (isPosting)
    await storeShares(
      db,
      shared.filter(({ hasChanged }) => hasChanged),
    );
  return dueSharesOf(db, shared);
}

/** The same for a preview, of only the pools in which these people have a share, or may have come to have one. */
export async function loadPreviewedShares(db: Db, people: Reached[], now: Minute) {
  const today = dateOfMinute(now);
  const pools = await loadPools(db, today);
  if (!pools.length) return [];
  const marks = await loadMarks(db, today, people);
  const previewed = byId(people);
  const own = marks.filter(({ employeeId }) => previewed.has(employeeId));
  const theirsOf = await loadShares(db, pools, isAmong(serviceChargeShares.employeeId, idsOf(people)));
  const concerned: Pool[] = [];
  for (const alike of byDates(pools)) {
    const marked = peopleOf(reaching(own, alike[0]!));
    const tied = new Set((marked.length ? await loadTies(db, alike, marked) : []).map(({ officeId }) => officeId));
    concerned.push(...alike.filter((pool) => tied.has(pool.officeId) || theirsOf(pool).length > 0));
  }
  return dueSharesOf(db, await reshare(db, concerned, marks, now));
}
