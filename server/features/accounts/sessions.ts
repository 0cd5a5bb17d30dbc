import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { devices, sessions, signInAssists } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { lastDayEmployed } from '@/server/db/schema/employments';
import { hasLeft, nameOf } from '@/server/features/employees/lookup';
import type { Actor } from '@/server/http/handler';
import { accessOfPerson } from '@/server/services/access';
import { type Context, today } from '@/server/services/context';
import { ANY_STAFF, holds } from '@/shared/access';
import { addDays, DAY_MS, HOUR_MS } from '@/shared/calendar';
import { mustSetUpAuthenticator } from './second-step';

const LIFETIME_MS = { mobile: 30 * DAY_MS, admin: 12 * HOUR_MS };
/** A mobile session slides in steps, so that most requests write nothing. */
const SLIDE_STEP_MS = HOUR_MS;

/** With a device's registration the session is a mobile one; without, an admin one. */
export async function startSession(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  employee: Employee,
  registrationId: string | null,
  assistId: string | null = null,
) {
  const scope: Actor['scope'] = registrationId ? 'mobile' : 'admin';
  const token = randomBytes(32).toString('hex');
  const session = { scope, employeeId: employee.id, expiresAt: new Date(+clock.now() + LIFETIME_MS[scope]) };
  await db.insert(sessions).values({ ...session, registrationId, assistId, tokenHash: hash('sha256', token) });
  return { ...session, token, name: nameOf(employee) };
}

export async function authenticate(context: Context, token: string): Promise<Actor | undefined> {
  const { db, clock } = context;
  const tokenHash = hash('sha256', token);
  const [session] = await db
    .select({
      employeeId: sessions.employeeId,
      scope: sessions.scope,
      expiresAt: sessions.expiresAt,
      role: employees.role,
      separatedOn: lastDayEmployed,
      device: { deviceId: devices.deviceId, browser: devices.browser, outsideLimit: devices.outsideLimit },
      assist: { id: signInAssists.id, helperId: signInAssists.helperId, clearance: signInAssists.clearance },
    })
    .from(sessions)
    .innerJoin(employees, eq(employees.id, sessions.employeeId))
    .leftJoin(devices, eq(devices.id, sessions.registrationId))
    .leftJoin(signInAssists, eq(signInAssists.id, sessions.assistId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, clock.now()), eq(employees.archived, false)));
  if (!session) return undefined;
  const { employeeId, role, scope, device, assist } = session;
  const access = scope === 'admin' ? await accessOfPerson(db, { id: employeeId, role }) : {};
  if (scope === 'admin' && !holds(access, ANY_STAFF)) return undefined;

  const expiresAt = new Date(+clock.now() + LIFETIME_MS.mobile);
  if (scope === 'mobile' && +expiresAt - +session.expiresAt > SLIDE_STEP_MS)
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  // A last night shift ends, and its queued punches arrive, on the day after the last day.
  const asOf = addDays(today(context), scope === 'mobile' ? -1 : 0);
  return {
    employeeId,
    scope,
    access,
    device,
    assist,
    tokenHash,
    hasLeft: hasLeft(session, asOf),
    mustSetUpAuthenticator: scope === 'admin' && (await mustSetUpAuthenticator(db, employeeId)),
  };
}
