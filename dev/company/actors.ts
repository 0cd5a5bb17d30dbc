import { create as createAxios } from 'axios';
import { signInOnDevice } from '@/server/features/accounts/device-limit';
import { appointAdministrator } from '@/server/features/accounts/operator';
import { startSession } from '@/server/features/accounts/sessions';
import { findEmployee } from '@/server/features/employees/lookup';
import type { Context } from '@/server/services/context';
import { type Call, createClient } from '@/shared/contract/client';

/** A server's address and its database. */
export interface Site {
  url: string;
  context: Pick<Context, 'db' | 'clock'>;
}

export const clientFor = ({ url }: Pick<Site, 'url'>, token?: string, idempotencyKey?: string) =>
  createClient(createAxios({ baseURL: url, proxy: false }), () => token, idempotencyKey);

export async function sessionOf(
  { context }: Site,
  employeeId: string,
  scope: 'mobile' | 'admin',
  { browser = false, device = 'phone' } = {},
) {
  const employee = await findEmployee(context.db, employeeId);
  return scope === 'admin'
    ? startSession(context, employee, null)
    : signInOnDevice(context, employee, { deviceId: `${device}-of-${employeeId}`, model: 'Stand-in phone', browser });
}

/** Calls the real API as someone, without the e-mail step. It signs in again when a moved clock ends its session. */
export function actingAs(site: Site, employeeId: string, scope: 'mobile' | 'admin' = 'mobile'): Call {
  let session: ReturnType<typeof sessionOf> | undefined;
  return async (route, input, file) => {
    const held = session;
    const expired = !held || (await held).expiresAt <= site.context.clock.now();
    if (!session || (expired && session === held)) session = sessionOf(site, employeeId, scope);
    return clientFor(site, (await session).token)(route, input, file);
  };
}

export async function addFirstAdmin(
  site: Site,
  person = { email: 'hr@example.test', firstName: 'Helen', lastName: 'Ramos' },
) {
  const { id } = await appointAdministrator(site.context, person);
  return { id, email: person.email, call: actingAs(site, id, 'admin') };
}
