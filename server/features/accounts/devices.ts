import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { devices, sessions } from '@/server/db/schema/accounts';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { notifyAndMail } from '@/server/services/messages';
import { refuseOutOfReach } from '@/server/services/reach';
import { deviceApi } from '@/shared/api/devices';
import { DAY_MS } from '@/shared/calendar';
import { conflict, notFound } from '@/shared/contract/api-error';
import { t, translatable } from '@/shared/translate';

const DAYS_BETWEEN_REMOVALS = 30;

const activeDevicesOf = (employeeId: string) => and(eq(devices.employeeId, employeeId), eq(devices.status, 'active'));
export const listDevices = (db: Db, employeeId: string) =>
  db.select().from(devices).where(activeDevicesOf(employeeId)).orderBy(devices.registeredAt);

export const askForRelease = ({ db, clock }: Context, employeeId: string) =>
  db.update(devices).set({ releaseAskedAt: clock.now() }).where(activeDevicesOf(employeeId));

export const closeReleaseRequest = (db: Db, employeeId: string) =>
  db.update(devices).set({ releaseAskedAt: null }).where(eq(devices.employeeId, employeeId));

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
  handle(deviceApi.askForRelease, async (context) => void (await askForRelease(context, context.actor.employeeId))),

  handle(deviceApi.remove, async ({ db, clock, input, actor: { employeeId } }) => {
    await findEmployee(db, employeeId, { lock: true });
    const device = (await listDevices(db, employeeId)).find(({ id }) => id === input.id);
    if (!device) throw notFound(translatable('device'));
    if (device.outsideLimit) return releaseDevice(db, device.id);
    const since = new Date(+clock.now() - DAYS_BETWEEN_REMOVALS * DAY_MS);
    if (await db.$count(devices, and(eq(devices.employeeId, employeeId), gt(devices.removedByOwnerAt, since)))) {
      throw conflict('removed_recently', () =>
        t('You can remove a device once in {{days}} days. Ask HR to release this one.', {
          days: DAYS_BETWEEN_REMOVALS,
        }),
      );
    }
    await releaseDevice(db, input.id, clock.now());
  }),

  handle(deviceApi.release, async (context) => {
    const { db, input, audit } = context;
    const [device] = await db.select().from(devices).where(eq(devices.id, input.id));
    if (!device) throw notFound(translatable('device'));
    await refuseOutOfReach(context, device.employeeId, { noun: 'device' });
    const employee = await findEmployee(db, device.employeeId, { lock: true });
    audit({
      ...about(employee),
      before: { model: device.model, status: device.status },
      after: { model: device.model, status: 'released' },
    });
    await releaseDevice(db, device.id);
    await closeReleaseRequest(db, device.employeeId);
    if (device.status !== 'released') await notifyAndMail(context, employee, ['device_released', device.model]);
  }),
];
