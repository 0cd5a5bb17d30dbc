import { and, eq, gt } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { devices, sessions } from '@/server/db/schema/accounts';
import type { Employee } from '@/server/db/schema/employees';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { refuseOutOfReach } from '@/server/services/reach';
import { DEVICE_LIMIT_MESSAGE, type DeviceIdentity } from '@/shared/api/auth';
import { deviceApi } from '@/shared/api/devices';
import { DAY_MS } from '@/shared/calendar';
import { conflict, notFound } from '@/shared/contract/api-error';
import { startSession } from './sessions';

const DAYS_BETWEEN_REMOVALS = 30;

export const activeDevicesOf = (employeeId: string) =>
  and(eq(devices.employeeId, employeeId), eq(devices.status, 'active'));
const listDevices = (db: Db, employeeId: string) =>
  db.select().from(devices).where(activeDevicesOf(employeeId)).orderBy(devices.registeredAt);

const closeReleaseRequest = (db: Db, employeeId: string) =>
  db.update(devices).set({ releaseAskedAt: null }).where(eq(devices.employeeId, employeeId));

/** The caller holds the employee's lock, so that two phones can't both take the last place. */
export async function signInOnDevice(
  context: Pick<Context, 'db' | 'clock'>,
  employee: Employee,
  { deviceId, model, browser }: DeviceIdentity,
  assistId: string | null = null,
) {
  const { db, clock } = context;
  const all = await db.select().from(devices).where(eq(devices.employeeId, employee.id));
  const known = all.find((device) => device.deviceId === deviceId);
  const id = known?.id ?? newId();
  if (known?.status !== 'active') {
    if (all.filter(({ status }) => status === 'active').length >= employee.deviceLimit)
      throw conflict('device_limit', DEVICE_LIMIT_MESSAGE);
    const registration = { model, browser, status: 'active' as const, registeredAt: clock.now() };
    await db
      .insert(devices)
      .values({ ...registration, id, employeeId: employee.id, deviceId })
      .onDuplicateKeyUpdate({ set: registration });
    await closeReleaseRequest(db, employee.id);
  }
  // One session a device, or a copied device id would get round the limit.
  await db.delete(sessions).where(eq(sessions.registrationId, id));
  return startSession(context, employee, id, assistId);
}

export async function releaseDevice(db: Db, id: string, removedByOwnerAt?: Date) {
  await db
    .update(devices)
    .set({ status: 'released', releaseAskedAt: null, removedByOwnerAt })
    .where(eq(devices.id, id));
  await db.delete(sessions).where(eq(sessions.registrationId, id));
}

export const deviceHandlers = [
  handle(deviceApi.mine, ({ db, actor }) => listDevices(db, actor.employeeId)),
  handle(deviceApi.ofEmployee, ({ db, input }) => listDevices(db, input.id)),

  handle(deviceApi.remove, async ({ db, clock, input, actor: { employeeId } }) => {
    await findEmployee(db, employeeId, { lock: true });
    if (!(await listDevices(db, employeeId)).some(({ id }) => id === input.id)) throw notFound('device');
    const since = new Date(+clock.now() - DAYS_BETWEEN_REMOVALS * DAY_MS);
    if (await db.$count(devices, and(eq(devices.employeeId, employeeId), gt(devices.removedByOwnerAt, since)))) {
      throw conflict(
        'removed_recently',
        `You can remove a device once in ${DAYS_BETWEEN_REMOVALS} days. Ask HR to release this one.`,
      );
    }
    await releaseDevice(db, input.id, clock.now());
  }),

  handle(deviceApi.release, async (context) => {
    const { db, input, audit } = context;
    const [device] = await db.select().from(devices).where(eq(devices.id, input.id));
    if (!device) throw notFound('device');
    await refuseOutOfReach(context, device.employeeId, { noun: 'device' });
    audit({
      ...about(await findEmployee(db, device.employeeId, { lock: true })),
      before: { model: device.model, status: device.status },
      after: { model: device.model, status: 'released' },
    });
    await releaseDevice(db, device.id);
    await closeReleaseRequest(db, device.employeeId);
  }),
];
