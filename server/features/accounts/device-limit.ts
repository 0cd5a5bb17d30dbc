import { and, eq, gte } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { devices, sessions } from '@/server/db/schema/accounts';
import type { Employee } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { punches } from '@/server/db/schema/punches';
import { lastsUntil, remoteArrangements } from '@/server/db/schema/remote-work';
import { rosterEntries } from '@/server/db/schema/roster';
import { findEmployee } from '@/server/features/employees/lookup';
import { officesOf } from '@/server/features/offices/lookup';
import type { Actor } from '@/server/http/handler';
import { atomically, type Context, today } from '@/server/services/context';
import { DEVICE_LIMIT_MESSAGE, type DeviceIdentity } from '@/shared/api/auth';
import { conflict } from '@/shared/contract/api-error';
import { closeReleaseRequest, listDevices, releaseDevice } from './devices';
import { startSession } from './sessions';

type Device = typeof devices.$inferSelect;
type DeviceContext = Pick<Context, 'db' | 'clock'>;

const limitReached = () => conflict('device_limit', DEVICE_LIMIT_MESSAGE);

async function loadPlaces(db: Db, employee: Employee) {
  const active = await listDevices(db, employee.id);
  const counted = active.filter(({ outsideLimit }) => !outsideLimit);
  return {
    counted,
    spareBrowser: active.find(({ outsideLimit }) => outsideLimit),
    freePlaces: employee.deviceLimit - counted.length,
  };
}

async function canPunchFromBrowser(context: DeviceContext, employeeId: string) {
  const { db } = context;
  if ((await officesOf(db, employeeId)).some(({ allowsBrowser }) => allowsBrowser)) return true;
  const isRemoteInBrowser = and(
    eq(remoteArrangements.employeeId, employeeId),
    eq(remoteArrangements.allowsBrowser, true),
    lastsUntil(today(context)),
  );
  if (await db.$count(remoteArrangements, isRemoteInBrowser)) return true;
  const [visit] = await db
    .select({ id: offices.id })
    .from(rosterEntries)
    .innerJoin(offices, eq(offices.id, rosterEntries.officeId))
    .where(
      and(
        eq(rosterEntries.employeeId, employeeId),
        gte(rosterEntries.date, today(context)),
        eq(offices.allowsBrowser, true),
        eq(offices.archived, false),
      ),
    )
    .limit(1);
  return visit !== undefined;
}

async function findOneThatNeverPunched(db: Db, candidates: Device[]) {
  for (const device of candidates) {
    const madeOnIt = and(eq(punches.employeeId, device.employeeId), eq(punches.deviceId, device.deviceId));
    if (!(await db.$count(punches, madeOnIt))) return device;
  }
  return undefined;
}

/** Says where a new device goes, and moves or releases whichever gives way to it. */
async function makeRoom(context: DeviceContext, employee: Employee, { browser, installed }: DeviceIdentity) {
  const { db } = context;
  const { counted, spareBrowser, freePlaces } = await loadPlaces(db, employee);
  if (!browser && freePlaces > 0) return { outsideLimit: false };

  const browsersPunch = await canPunchFromBrowser(context, employee.id);
  if (freePlaces > 0) return { outsideLimit: !browsersPunch && !spareBrowser };
  if (browser && !browsersPunch) {
    if (spareBrowser) await releaseDevice(db, spareBrowser.id);
    return { outsideLimit: true };
  }

  // People open their invitation in a browser, and install the app afterwards.
  const isApp = !browser || installed;
  const browsers = counted.filter((device) => device.browser);
  const idle = browsersPunch ? await findOneThatNeverPunched(db, browsers) : browsers[0];
  if (!isApp || !idle || freePlaces < 0) throw limitReached();
  if (browsersPunch || spareBrowser) await releaseDevice(db, idle.id);
  else await db.update(devices).set({ outsideLimit: true }).where(eq(devices.id, idle.id));
  return { outsideLimit: false };
}

/** The caller holds the employee's lock, so that two phones can't both take the last place. */
export async function signInOnDevice(
  context: DeviceContext,
  employee: Employee,
  identity: DeviceIdentity,
  assistId: string | null = null,
) {
  const { db, clock } = context;
  const { deviceId, model, browser } = identity;
  const [known] = await db
    .select()
    .from(devices)
    .where(and(eq(devices.employeeId, employee.id), eq(devices.deviceId, deviceId)));
  const id = known?.id ?? newId();
  if (known?.status !== 'active') {
    const { outsideLimit } = await makeRoom(context, employee, identity);
    const registration = { model, browser, outsideLimit, status: 'active' as const, registeredAt: clock.now() };
    await db
      .insert(devices)
      .values({ ...registration, id, employeeId: employee.id, deviceId })
      .onDuplicateKeyUpdate({ set: registration });
    if (!outsideLimit) await closeReleaseRequest(db, employee.id);
  }
  // One session a device, or a copied device id would get round the limit.
  await db.delete(sessions).where(eq(sessions.registrationId, id));
  return startSession(context, employee, id, assistId);
}

/** Whether the caller's browser is outside the limit, with no place free for it. */
export async function waitsForPlace(db: Db, { employeeId, device }: Actor) {
  return !!device?.outsideLimit && (await loadPlaces(db, await findEmployee(db, employeeId))).freePlaces <= 0;
}

/** A browser outside the limit takes a place before it punches, and is refused if none is free. */
export async function takePlace(context: DeviceContext, { employeeId, device }: Pick<Actor, 'employeeId' | 'device'>) {
  if (!device?.outsideLimit) return;
  await atomically(context, async ({ db }) => {
    const employee = await findEmployee(db, employeeId, { lock: true });
    const { counted, spareBrowser, freePlaces } = await loadPlaces(db, employee);
    if (counted.some(({ deviceId }) => deviceId === device.deviceId)) return;
    if (freePlaces <= 0 || spareBrowser?.deviceId !== device.deviceId) throw limitReached();
    await db.update(devices).set({ outsideLimit: false }).where(eq(devices.id, spareBrowser.id));
  });
}
