import { desc, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { cashRequestSettings } from '@/server/db/schema/cash-requests';
import { employeeSchedules } from '@/server/db/schema/employees';
import { rosterEntries } from '@/server/db/schema/roster';
import { shifts } from '@/server/db/schema/shifts';
import type { Decider } from '@/server/rules/requests/decision';
import { type CashRequestSettings, cashRequestSettingsApi } from '@/shared/api/cash-requests';
import { isTimeRequest, REQUEST_TYPES, type RequestType } from '@/shared/api/requests';
import { isClearedFor } from '@/shared/clearance';
import { codesOf } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';

type Reader = Pick<Decider, 'knownRequestTypes' | 'assist'>;

export async function readCashRequestSettings(db: Db): Promise<CashRequestSettings> {
  const [latest] = await db.select().from(cashRequestSettings).orderBy(desc(cashRequestSettings.version)).limit(1);
  return cashRequestSettingsApi.get.output.parse(latest ?? {});
}

/** Those that the reader's app can show. A sign-in that awaits confirmation is shown no amounts and no colleagues. */
export const typesShownTo = ({ knownRequestTypes = codesOf(REQUEST_TYPES), assist }: Reader) =>
  knownRequestTypes.filter((type) => isTimeRequest({ type }) || isClearedFor('pay', assist));

async function restDaysDiffer(db: Db) {
  const usual = await db.selectDistinct({ restDays: employeeSchedules.restDays }).from(employeeSchedules).limit(2);
  if (usual.length > 1) return true;
  return (await db.select().from(rosterEntries).where(eq(rosterEntries.restDay, true)).limit(1)).length > 0;
}

/** Of those, the ones that can be filed in this company. */
export async function typesOfferedTo(db: Db, reader: Reader) {
  const { offersAdvances, offersReimbursements } = await readCashRequestSettings(db);
  const hasSeveralShifts = (await db.$count(shifts, eq(shifts.archived, false))) > 1;
  const schedulesDiffer = hasSeveralShifts || (await restDaysDiffer(db));
  const isOffered: Partial<Record<RequestType, boolean>> = {
    cash_advance: offersAdvances,
    reimbursement: offersReimbursements,
    shift_change: hasSeveralShifts,
    rest_day_change: schedulesDiffer,
    shift_swap: schedulesDiffer,
  };
  return typesShownTo(reader).filter((type) => isOffered[type] ?? true);
}

/** An app that doesn't know a type would let someone approve an amount that it never showed them. */
export function refuseIfAppIsTooOld({ type }: { type: RequestType }, { knownRequestTypes }: Reader) {
  if (knownRequestTypes && !knownRequestTypes.includes(type))
    throw conflict(
      'unknown_request_type',
      translatable('This app is too old to show this kind of request. Update Tapat, or open it in a browser.'),
    );
}
