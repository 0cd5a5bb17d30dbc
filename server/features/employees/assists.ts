import { and, eq, inArray, notInArray, type SQL } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { type SignInAssist, signInAssists } from '@/server/db/schema/accounts';
import { employees } from '@/server/db/schema/employees';
import { employeeTerms } from '@/server/db/schema/employments';
import type { Context } from '@/server/services/context';
import { isOwner, peopleIn, reachedAmong, reachOf } from '@/server/services/reach';
import { SEES_GOVERNMENT_NUMBERS, SEES_PAY } from '@/shared/access';
import { type Clearance, isClearedFor } from '@/shared/clearance';
import { idsOf } from '@/shared/collections';

export type Helper = Pick<SignInAssist, 'helperId' | 'clearance'>;

/** An account shows the payslips of every pay group that its person has been in, so the caller must reach them all. */
export function withAllPayInReach(context: Context): SQL | undefined {
  const reach = reachOf(context, SEES_PAY);
  if (reach === 'everyone') return undefined;
  const inAnotherGroup = context.db
    .select({ id: employeeTerms.employeeId })
    .from(employeeTerms)
    .where(and(eq(employeeTerms.term, 'payGroupId'), notInArray(employeeTerms.value, reach.payGroups)));
  return and(peopleIn(reach), notInArray(employees.id, inAnotherGroup));
}

/** Gives the caller as each of these people's helper, cleared for what they may see anyway. An owner counts as none. */
export async function callerAsHelper(context: Context, ids: string[]): Promise<(id: string) => Helper | null> {
  const helperId = context.caller.id;
  if (!helperId || isOwner(context)) return () => null;
  const withPay = await context.db
    .select({ id: employees.id })
    .from(employees)
    .where(and(inArray(employees.id, ids), withAllPayInReach(context)));
  const seesPayOf = new Set(idsOf(withPay));
  const seesNumbersOf = await reachedAmong(context, ids, SEES_GOVERNMENT_NUMBERS);
  function clearanceFor(id: string): Clearance {
    if (seesPayOf.has(id)) return 'pay';
    return seesNumbersOf(id) ? 'numbers' : 'time';
  }
  return (id) => ({ helperId, clearance: clearanceFor(id) });
}

/** Gives a look-up of who entered an address that one of these people has or had, if it was a helper. */
export async function loadAddressAssists(db: Db, ids: string[]) {
  const rows = ids.length ? await db.select().from(signInAssists).where(isAmong(signInAssists.employeeId, ids)) : [];
  const byAddress = new Map(rows.map((row) => [`${row.employeeId} ${row.email}`, row]));
  return (employeeId: string, email: string | null) => (email ? byAddress.get(`${employeeId} ${email}`) : undefined);
}

export const findAddressAssist = async (db: Db, { id, email }: { id: string; email: string | null }) =>
  (await loadAddressAssists(db, [id]))(id, email);

/** Entering an address can only lower its clearance, so that no import or undo confirms one by the way. */
export async function noteAddresses(
  { db, clock }: Context,
  entered: { employeeId: string; email: string; helper: Helper | null | undefined }[],
) {
  const assisted = entered.flatMap(({ helper, ...address }) =>
    helper ? { ...address, helperId: helper.helperId, clearance: helper.clearance, madeAt: clock.now() } : [],
  );
  const earlierAssistOf = await loadAddressAssists(
    db,
    assisted.map(({ employeeId }) => employeeId),
  );
  await insertAll(
    db,
    signInAssists,
    assisted.filter(({ employeeId, email, clearance }) => isClearedFor(clearance, earlierAssistOf(employeeId, email))),
    { overwrite: [signInAssists.helperId, signInAssists.clearance, signInAssists.madeAt] },
  );
}
