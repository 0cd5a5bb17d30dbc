import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import type { Handler } from '@/server/http/handler';
import { entriesOf, termOn } from '@/server/rules/employee-terms';
import { employmentOwning } from '@/server/rules/employment';
import { accessAt, type Placement } from '@/server/rules/people/placement';
import type { Change } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { lockPeople } from '@/server/services/lock-people';
import { isOwner } from '@/server/services/reach';
import { takingTurns } from '@/server/services/turns';
import { ANY_STAFF, hasPayGroup, holds, reachIn } from '@/shared/access';
import { ALL_TIME, type CalendarDate, inForceOn, laterOf } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { forbidden } from '@/shared/contract/api-error';
import { isWrite } from '@/shared/contract/route';
import { loadHistories, shownDayOf } from './history';
import { findEmployee, nameOf } from './lookup';
import { asRecordChange } from './record-access';
import { entriesSeen } from './seen-pay';
import { loadTerms } from './terms';

async function loadCareers(db: Db, ids: string[]) {
  const [historyOf, termsOf] = await Promise.all([loadHistories(db, ids), loadTerms(db, ids)]);
  return (id: string) => ({ ...historyOf(id), ...termsOf(id) });
}
type Career = ReturnType<Awaited<ReturnType<typeof loadCareers>>>;

function placementOn(career: Career, date: CalendarDate): Placement {
  const day = shownDayOf(career, date);
  return {
    employerId: employmentOwning(career.employments, date).employerId,
    payGroupId: termOn(career.terms, 'payGroupId', day),
    department: termOn(career.terms, 'department', day),
    officeIds: career.officeIds.concat(termOn(career.terms, 'homeOfficeId', day) ?? []),
  };
}

const startsOf = (entries: { from: CalendarDate }[]) => entries.map(({ from }) => from);

function whyReachForbids(context: Context, before: Career, after: Career) {
  const { access, needs } = context.caller;
  const accessOn = (career: Career, date: CalendarDate) => accessAt(access, placementOn(career, date));
  const date = today(context);
  const plannedDates = [before, after]
    .flatMap(({ terms, employments }) => [...startsOf(terms), ...employments.map(({ hiredOn }) => hiredOn)])
    .filter((start) => start > date);
  const heldToday = accessOn(before, date);
  for (const day of new Set([date, ...plannedDates])) {
    const had = accessOn(before, day);
    const has = accessOn(after, day);
    if (ANY_STAFF.some((permission) => has[permission] && !had[permission] && !heldToday[permission]))
      return 'It would bring them under more of your own roles.';
    if (holds(had, needs) && !holds(has, needs)) return 'They would be outside the people that you look after.';
  }
  return undefined;
}

/** The pay groups that gain or lose some of the person's days, or would pay another rate for them. */
function payGroupsAffected(before: Career, after: Career) {
  const groupsOn = (date: CalendarDate) => [before, after].map(({ terms }) => termOn(terms, 'payGroupId', date));
  const regrouped = startsOf(entriesOf([...before.terms, ...after.terms], 'payGroupId')).filter(
    (date) => new Set(groupsOn(date)).size > 1,
  );
  const rerated = startsOf([...before.rates, ...after.rates]).filter(
    (date) => !isDeepStrictEqual(inForceOn(before.rates, date), inForceOn(after.rates, date)),
  );
  // Terms go along with a corrected hire date or a rehire that is taken back, and a transfer ends the old pay group.
  function onlyFollowsEmployment(date: CalendarDate) {
    const was = employmentOwning(before.employments, date);
    const is = employmentOwning(after.employments, date);
    if (!before.employments.some(({ id }) => id === is.id)) return !termOn(after.terms, 'payGroupId', date);
    return was.id !== is.id || (was.hiredOn !== is.hiredOn && date <= laterOf(was.hiredOn, is.hiredOn));
  }
  return [...regrouped, ...rerated]
    .filter((date) => !onlyFollowsEmployment(date))
    .flatMap(groupsOn)
    .filter((id) => id !== null);
}

function whyPayForbids(context: Context, before: Career, after: Career) {
  const { access } = context.caller;
  const affected = payGroupsAffected(before, after);
  if (!affected.length) return undefined;
  const seenIn = (career: Career) => startsOf(entriesSeen(access, career, 'rate', career.rates));
  const present = inForceOn(before.rates, today(context));
  const hidden = before.rates.filter((rate) => rate !== present && !seenIn(before).includes(rate.from));
  // A last look would quote the rate that their next group plans, and a removal could bring back their old group's.
  const uncoversRate = hidden.some(({ from }) => from > today(context) || seenIn(after).includes(from));
  const isOwn = affected.every((id) => hasPayGroup(reachIn(access, 'pay'), id));
  return isOwn && !uncoversRate ? undefined : 'It reaches into a pay group that is not yours.';
}

/** A last day ends someone's roles too. */
function whyLastDayIsFixed({ caller }: Context, id: string, owners: string[], before: Career, after: Career) {
  const lastDayIn = ({ employments }: Career) => employments.at(-1)!.separatedOn ?? ALL_TIME.end;
  if (owners.includes(id) && lastDayIn(after) !== lastDayIn(before)) return 'They are an owner.';
  return id === caller.id && lastDayIn(after) > lastDayIn(before) ? 'It would prolong your own roles.' : undefined;
}

/**
 * Wrap every write that can change these people's employments, pay group, department, offices or rate, on any date.
 * It compares them before and after, and undoes a write that would widen the caller's own access.
 */
export async function guardingMoves<Result>(context: Context, ids: string[], write: () => Promise<Result>) {
  const { db } = context;
  if (isOwner(context)) return write();
  const stored = await lockPeople(db, ids);
  const before = await loadCareers(db, stored);
  const result = await write();
  const after = await loadCareers(db, stored);
  const owners = idsOf(await db.select({ id: employees.id }).from(employees).where(eq(employees.role, 'admin')));
  for await (const id of takingTurns(stored.filter((each) => after(each).employments.length))) {
    const why =
      whyReachForbids(context, before(id), after(id)) ??
      whyPayForbids(context, before(id), after(id)) ??
      whyLastDayIsFixed(context, id, owners, before(id), after(id));
    if (why) throw forbidden(`Ask an owner to make this change for ${nameOf(await findEmployee(db, id))}. ${why}`);
  }
  return result;
}

/** For the routes of one person's record: guards each write's moves, and logs it for those who may see what it changed. */
export function ofOneRecord(handler: Handler): Handler {
  if (!isWrite(handler.route)) return handler;
  const run: Handler['run'] = (request, commit) =>
    handler.run(request, (work) =>
      commit((context) => {
        const { id } = context.input as { id?: string };
        const audit = (change: Change) => context.audit(asRecordChange(change));
        return guardingMoves(context, id ? [id] : [], () => work({ ...context, audit }));
      }),
    );
  return { ...handler, run };
}
