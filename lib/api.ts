import { create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';
import { authApi, type Session } from '@/shared/api/auth';
import { mediaApi, type MediaPurpose } from '@/shared/api/media';
import { ApiError } from '@/shared/contract/api-error';
import { type Call, createClient } from '@/shared/contract/client';
import { isWrite } from '@/shared/contract/route';
import { setReadersClock } from '@/shared/format';
import { toUpload } from './device/uploads';
import { queryClient } from './query-client';
import { sendOnce } from './send-once';
import { dropSession, isHeld, sessionFor, useSession } from './session';

// Only XHR can upload a phone's file by its address.
export const http = createAxios({ adapter: ['xhr', 'http'] });

// Wi-Fi with a sign-in page, or a SIM that is out of load, answers in the server's place.
http.interceptors.response.use((response) => {
  if (!String(response.headers['content-type']).startsWith('text/html')) return response;
  throw new ApiError(0, 'unreachable', 'This network doesn’t reach the server. Check your Wi-Fi or mobile data.');
});

// The server knows the year better than a device whose clock was reset.
http.interceptors.response.use((response) => {
  const answeredAt = Date.parse(String(response.headers.date));
  if (answeredAt && response.headers['cache-control'] === 'no-store') setReadersClock(answeredAt);
  return response;
});

/** For work of several calls. Once its session has ended it stops, so that it never goes on as someone else. */
export const callAs =
  (session: Session | undefined): Call =>
  async (route, input, file) => {
    if (session && !isHeld(session)) throw new ApiError(401, 'signed_out', 'Your session has ended. Sign in again.');
    const send = (key?: string) => createClient(http, () => session?.token, key)(route, input, file);
    const caller = session ? `${session.scope} ${session.employeeId}` : 'public';
    try {
      return await (isWrite(route) ? sendOnce({ caller, route, input, file }, send) : send());
    } catch (error) {
      if (session && error instanceof ApiError && error.status === 401) dropSession(session);
      throw error;
    }
  };

export const call: Call = (route, input, file) => callAs(sessionFor(route))(route, input, file);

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
