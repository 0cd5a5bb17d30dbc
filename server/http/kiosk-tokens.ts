import { hash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { kiosks } from '@/server/db/schema/kiosks';
import { offices } from '@/server/db/schema/offices';
import type { Context } from '@/server/services/context';
import { HAND_IN_DAYS } from '@/shared/api/kiosks';
import { DAY_MS } from '@/shared/calendar';
import { ApiError, forbidden } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';

const PREFIX = 'kiosk_';

export const isKioskToken = (token: string) => token.startsWith(PREFIX);

export function newKioskToken() {
  const token = PREFIX + randomBytes(32).toString('hex');
  return { token, tokenHash: hash('sha256', token) };
}

/** A kiosk is nobody, so its token opens only the routes that are made for kiosks. */
export async function admitKiosk({ db, clock }: Context, route: Route, token: string) {
  const [found] = await db
    .select({ kiosk: kiosks, office: offices })
    .from(kiosks)
    .innerJoin(offices, eq(offices.id, kiosks.officeId))
    .where(eq(kiosks.tokenHash, hash('sha256', token)));
  const revokedAt = found?.kiosk.revokedAt;
  if (!found || (revokedAt && +clock.now() - +revokedAt > HAND_IN_DAYS * DAY_MS))
    throw new ApiError(401, 'signed_out', translatable('This device is no longer paired. Ask HR for a new code.'));
  if (route.scope !== 'kiosk') throw forbidden(translatable('A kiosk can only clock people in and out.'));
  if (revokedAt && !route.openWhenRevoked)
    throw new ApiError(403, 'kiosk_revoked', translatable('HR has revoked this kiosk.'));
  return { ...found.kiosk, office: found.office };
}

export type CallingKiosk = Awaited<ReturnType<typeof admitKiosk>>;
