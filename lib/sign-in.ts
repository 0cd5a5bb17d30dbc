import { authApi } from '@/shared/api/auth';
import type { Sent } from '@/shared/contract/route';
import { call } from './api';
import { identifyDevice } from './device/identity';
import { beginSession } from './session';

/** One code takes an administrator to the admin area, and anyone else to their time clock. */
export async function signIn(credentials: Sent<typeof authApi.checkCode>) {
  const { opensAdminArea } = await call(authApi.checkCode, credentials);
  beginSession(
    await (opensAdminArea
      ? call(authApi.verifyAdmin, credentials)
      : call(authApi.verify, { ...credentials, ...(await identifyDevice()) })),
  );
}
