import { randomBytes, randomInt } from 'node:crypto';
import { and, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import { keyedHash } from '@/server/db/data-key';
import { kiosks } from '@/server/db/schema/kiosks';
import { offices } from '@/server/db/schema/offices';
import { handle } from '@/server/http/handler';
import { type CallingKiosk, newKioskToken } from '@/server/http/kiosk-tokens';
import { writeAuditEntry } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { kioskDeviceApi } from '@/shared/api/kiosk-device';
import { kioskApi, PAIRING_CODE } from '@/shared/api/kiosks';
import { MINUTE_MS } from '@/shared/calendar';
import { conflict, invalid } from '@/shared/contract/api-error';
import { permissionOf } from '@/shared/contract/route';
import { PIN_KEY_BYTES, publicKeyOf } from '@/shared/sealed-pin';
import { translatable } from '@/shared/translate';

const hashOf = (code: string) => keyedHash(`kiosk ${code}`);

export const awaitsPairing = (now: Date) =>
  and(isNotNull(kiosks.codeHash), gt(kiosks.codeExpiresAt, now), isNull(kiosks.revokedAt));

/** It takes the place of any earlier code. */
export async function issuePairingCode({ db, clock }: Context, id: string) {
  const code = String(randomInt(10 ** PAIRING_CODE.digits)).padStart(PAIRING_CODE.digits, '0');
  const expiresAt = new Date(+clock.now() + PAIRING_CODE.lifetimeMin * MINUTE_MS);
  await db
    .update(kiosks)
    .set({ codeHash: hashOf(code), codeExpiresAt: expiresAt })
    .where(eq(kiosks.id, id));
  return { id, code, expiresAt };
}

const settingsOf = (kiosk: CallingKiosk) => ({ ...kiosk, revoked: kiosk.revokedAt !== null });

export const pairingHandlers = [
  handle(kioskDeviceApi.pair, async (context) => {
    const { db, clock } = context;
    const { code, model, browser } = context.input;
    const now = clock.now();
    const [kiosk] = await db
      .select()
      .from(kiosks)
      .where(and(eq(kiosks.codeHash, hashOf(code)), awaitsPairing(now)))
      .for('update');
    if (!kiosk)
      throw invalid({ code: translatable('This code is wrong, used or expired. Check it, or ask HR for a new one.') });
    const office = (await db.select().from(offices).where(eq(offices.id, kiosk.officeId)))[0]!;
    if (kiosk.carried && browser && !office.allowsBrowser)
      throw conflict(
        'browser_not_allowed',
        translatable('This site takes no punches from a browser. Use the Tapat phone app.'),
      );

    const { token, tokenHash } = newKioskToken();
    const pinKey = randomBytes(PIN_KEY_BYTES);
    await db
      .update(kiosks)
      .set({ tokenHash, pinKey, model, browser, codeHash: null, lastHeardAt: now })
      .where(eq(kiosks.id, kiosk.id));
    await writeAuditEntry(context, {
      actorId: null,
      action: 'Pair kiosk',
      subject: kiosk.name,
      after: { officeId: office.id, model },
      seenWith: permissionOf(kioskApi.add),
    });
    return { token, pinKey: publicKeyOf(pinKey), settings: settingsOf({ ...kiosk, office }), serverTime: now };
  }),

  handle(kioskDeviceApi.checkIn, async ({ db, clock, kiosk, input }) => {
    const now = clock.now();
    await db
      .update(kiosks)
      .set({ lastHeardAt: now, clockSkewMs: +input.deviceTime - +now, waiting: input.waiting })
      .where(eq(kiosks.id, kiosk.id));
    return { settings: settingsOf(kiosk), serverTime: now };
  }),
];
