import { authApi } from '@/shared/api/auth';
import type { Sent } from '@/shared/contract/route';
import { t } from '@/shared/translate';
import { call } from './api';
import type { Question } from './confirm';
import { identifyDevice } from './device/identity';
import { beginSession } from './session';

export type Credentials = Sent<typeof authApi.checkCode>;

/** Staff are asked first, since they are often at a desktop that they don't clock in on. */
export const deviceQuestion = (): Question => ({
  title: t('Use this device as your time clock?'),
  message: t('If you can punch from it, it will count toward your own device limit.'),
  action: t('Use this device'),
});

export const openAdminArea = async (credentials: Sent<typeof authApi.verifyAdmin>) =>
  beginSession(await call(authApi.verifyAdmin, credentials));

export const openTimeClock = async (credentials: Credentials) =>
  beginSession(await call(authApi.verify, { ...credentials, ...(await identifyDevice()) }));

/** One code takes staff to the admin area, unless they have an authenticator app, and anyone else to their time clock. */
export async function signIn(credentials: Credentials, onAuthenticatorNeeded: (mailedCode: string) => void) {
  const { opensAdminArea, needsAuthenticatorCode } = await call(authApi.checkCode, credentials);
  if (needsAuthenticatorCode) onAuthenticatorNeeded(credentials.code);
  else await (opensAdminArea ? openAdminArea : openTimeClock)(credentials);
}
