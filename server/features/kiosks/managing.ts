import { and, eq, inArray } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import { type Kiosk, kiosks } from '@/server/db/schema/kiosks';
import { offices } from '@/server/db/schema/offices';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import type { Needed } from '@/shared/access';
import { kioskApi, type ListedKiosk } from '@/shared/api/kiosks';
import { conflict, invalid, notFound } from '@/shared/contract/api-error';
import { issuePairingCode } from './pairing';

/** For a query that reads `offices`. Anyone can punch at a kiosk, so it takes a reach over its whole office. */
export function atWholeOfficesInReach(context: Context, needed?: Needed) {
  const reach = reachOf(context, needed);
  return reach === 'everyone' ? undefined : inArray(offices.id, reach.offices);
}

function statusOf({ tokenHash, revokedAt }: Kiosk): ListedKiosk['status'] {
  if (revokedAt) return 'revoked';
  return tokenHash ? 'paired' : 'unpaired';
}

async function findOffice(context: Context, id: string) {
  const [office] = await context.db
    .select()
    .from(offices)
    .where(and(eq(offices.id, id), atWholeOfficesInReach(context)));
  if (!office) throw notFound('office');
  return office;
}

const kiosksAt = (officeId: string) => and(eq(kiosks.officeId, officeId), eq(kiosks.removed, false));

async function lockKiosk(context: Context, id: string) {
  const { db } = context;
  const reached = db.select({ id: offices.id }).from(offices).where(atWholeOfficesInReach(context));
  const [kiosk] = await db
    .select()
    .from(kiosks)
    .where(and(eq(kiosks.id, id), eq(kiosks.removed, false), inArray(kiosks.officeId, reached)))
    .for('update');
  if (!kiosk) throw notFound('kiosk');
  return { status: statusOf(kiosk), forAudit: { subject: kiosk.name, after: { officeId: kiosk.officeId } } };
}

export const managingHandlers = [
  handle(kioskApi.list, async (context) => {
    const office = await findOffice(context, context.input.officeId);
    const listed = await context.db.select().from(kiosks).where(kiosksAt(office.id)).orderBy(kiosks.id);
    return listed.map((kiosk) => ({ ...kiosk, status: statusOf(kiosk) }));
  }),

  handle(kioskApi.add, async (context) => {
    const { db, input, audit } = context;
    const office = await findOffice(context, input.officeId);
    if (office.archived) throw invalid({ officeId: 'Nobody can clock in at an archived office. Restore it first.' });
    const id = newId();
    await db.insert(kiosks).values({ id, ...input });
    audit({ subject: input.name });
    return issuePairingCode(context, id);
  }),

  handle(kioskApi.renewCode, async (context) => {
    const { status, forAudit } = await lockKiosk(context, context.input.id);
    if (status !== 'unpaired')
      throw conflict('already_paired', 'This kiosk has had its device. Add another kiosk for another device.');
    context.audit(forAudit);
    return issuePairingCode(context, context.input.id);
  }),

  handle(kioskApi.revoke, async (context) => {
    const { db, clock, input, audit } = context;
    const { status, forAudit } = await lockKiosk(context, input.id);
    if (status === 'revoked') throw conflict('already_decided', 'This kiosk is already revoked.');
    audit(forAudit);
    await db.update(kiosks).set({ revokedAt: clock.now() }).where(eq(kiosks.id, input.id));
  }),

  handle(kioskApi.remove, async (context) => {
    const { db, input, audit } = context;
    const { status, forAudit } = await lockKiosk(context, input.id);
    if (status === 'paired') throw conflict('in_use', 'A device is paired as this kiosk. Revoke it first.');
    audit(forAudit);
    await db.update(kiosks).set({ removed: true, tokenHash: null, codeHash: null }).where(eq(kiosks.id, input.id));
  }),
];
