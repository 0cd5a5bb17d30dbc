import { create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';
import { accessApi } from '@/shared/api/access';
import { authApi, type Session } from '@/shared/api/auth';
import { mediaApi, type MediaPurpose } from '@/shared/api/media';
import { ApiError, hasCode } from '@/shared/contract/api-error';
import { type Call, createClient } from '@/shared/contract/client';
import type { Progress } from '@/shared/contract/follow-job';
import { canBePreviewed, type Preview, PREVIEW_HEADER, untilMeasured } from '@/shared/contract/preview';
import { isWrite, type Route, type Sent } from '@/shared/contract/route';
import { LANGUAGE_HEADER } from '@/shared/languages';
import { t } from '@/shared/translate';
import { toUpload } from './device/uploads';
import { ownLanguage } from './language/choice';
import { withLastLook } from './last-look';
import { queryClient } from './query-client';
import { sendOnce } from './send-once';
import { noteReplyTime } from './server-date';
import { dropSession, isHeld, sessionFor, setMustSetUpAuthenticator, useSession } from './session';

// Only XHR can upload a phone's file by its address.
export const http = createAxios({ adapter: ['xhr', 'http'] });

// Wi-Fi with a sign-in page, or a SIM that is out of load, answers in the server's place.
http.interceptors.response.use((response) => {
  if (!String(response.headers['content-type']).startsWith('text/html')) return response;
  throw new ApiError(0, 'unreachable', t('This network doesn’t reach the server. Check your Wi-Fi or mobile data.'));
});

// The server knows the date better than a device whose clock was reset.
http.interceptors.response.use((response) => {
  const answeredAt = Date.parse(String(response.headers.date));
  if (answeredAt && response.headers['cache-control'] === 'no-store') noteReplyTime(answeredAt);
  return response;
});

/** Once its session has ended it sends nothing, so that work never goes on as someone else. */
const clientOf =
  (session: Session | undefined, key?: string, headers?: Record<string, string>): Call =>
  async (route, input, file) => {
    if (session && !isHeld(session)) throw new ApiError(401, 'signed_out', t('Your session has ended. Sign in again.'));
    const language = { [LANGUAGE_HEADER]: session?.scope === 'admin' ? 'en' : ownLanguage() };
    try {
      return await createClient(http, () => session?.token, key, { ...language, ...headers })(route, input, file);
    } catch (error) {
      if (session && error instanceof ApiError && error.status === 401) dropSession(session);
      if (hasCode(error, 'authenticator_required')) setMustSetUpAuthenticator(true);
      // The screen offered more than the role allows, so the role has changed.
      if (hasCode(error, 'forbidden') && route.path !== accessApi.mine.path)
        void queryClient.invalidateQueries({ queryKey: [accessApi.mine.path] });
      throw error;
    }
  };

/** For work of several calls in one session. `seen` is the token of an effect that a screen has already shown. */
export const callAs =
  (session: Session | undefined, seen?: string): Call =>
  (route, input, file) => {
    if (!isWrite(route)) return clientOf(session)(route, input, file);
    const caller = session ? `${session.scope} ${session.employeeId}` : 'public';
    return sendOnce({ caller, route, input, file }, (key) => {
      const send = (headers?: Record<string, string>) => clientOf(session, key, headers)(route, input, file);
      return session?.scope === 'admin' && canBePreviewed(route) ? withLastLook(send, seen) : send();
    });
  };

export const call: Call = (route, input, file) => callAs(sessionFor(route))(route, input, file);

/** What a write would do. Nothing is stored. */
export function previewWrite<R extends Route>(route: R, input: Sent<R>, onProgress: (progress: Progress) => void) {
  const session = sessionFor(route);
  return untilMeasured<unknown>(
    (headers) => clientOf(session, undefined, { ...headers, [PREVIEW_HEADER]: 'true' })(route, input),
    onProgress,
  ) as Promise<Preview<R>>;
}

export async function uploadPhoto(uri: string, purpose: MediaPurpose): Promise<string> {
  return (await call(mediaApi.upload, { purpose }, await toUpload(uri, 'photo.jpg', 'image/jpeg'))).url;
}

export function signOut() {
  const held = Object.values(useSession.getState().sessions).filter((session) => session !== undefined);
  useSession.setState({ area: 'mobile', sessions: {} });
  queryClient.clear();
  // Signing out works offline too; the server's copy then expires by itself.
  for (const { token } of held) createClient(http, () => token, randomUUID())(authApi.signOut, {}).catch(() => {});
}
