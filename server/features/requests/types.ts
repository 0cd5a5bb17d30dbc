import { desc } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { cashRequestSettings } from '@/server/db/schema/cash-requests';
import type { Decider } from '@/server/rules/requests/decision';
import { type CashRequestSettings, cashRequestSettingsApi } from '@/shared/api/cash-requests';
import { isCashRequest, REQUEST_TYPES, type RequestType } from '@/shared/api/requests';
import { isClearedFor } from '@/shared/clearance';
import { codesOf } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';

type Reader = Pick<Decider, 'knownRequestTypes' | 'assist'>;

export async function readCashRequestSettings(db: Db): Promise<CashRequestSettings> {
  const [latest] = await db.select().from(cashRequestSettings).orderBy(desc(cashRequestSettings.version)).limit(1);
  return cashRequestSettingsApi.get.output.parse(latest ?? {});
}

/** Those that the reader's app can show. A sign-in that awaits confirmation is shown no amounts. */
export const typesShownTo = ({ knownRequestTypes = codesOf(REQUEST_TYPES), assist }: Reader) =>
  knownRequestTypes.filter((type) => !isCashRequest({ type }) || isClearedFor('pay', assist));

/** Of those, the ones that can be filed in this company. */
export async function typesOfferedTo(db: Db, reader: Reader) {
  const { offersAdvances, offersReimbursements } = await readCashRequestSettings(db);
  const isOffered: Partial<Record<RequestType, boolean>> = {
    cash_advance: offersAdvances,
    reimbursement: offersReimbursements,
  };
  return typesShownTo(reader).filter((type) => isOffered[type] ?? true);
}

/** An app that doesn't know a type would let someone approve an amount that it never showed them. */
export function refuseIfAppIsTooOld({ type }: { type: RequestType }, { knownRequestTypes }: Reader) {
  if (knownRequestTypes && !knownRequestTypes.includes(type))
    throw conflict(
      'unknown_request_type',
      'This app is too old to show this kind of request. Update Tapat, or open it in a browser.',
    );
}
