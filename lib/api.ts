import { create as createAxios } from 'axios';
import { authApi } from '@/shared/api/auth';
import { mediaApi, type MediaPurpose } from '@/shared/api/media';
import { ApiError } from '@/shared/contract/api-error';
import { type Call, createClient } from '@/shared/contract/client';
import { toUpload } from './device/uploads';
import { queryClient } from './query-client';
import { dropSession, sessionFor, useSession } from './session';

// Only XHR can upload a phone's file by its address.
export const http = createAxios({ adapter: ['xhr', 'http'] });

export const call: Call = async (route, input, file) => {
  const session = sessionFor(route);
  try {
    return await createClient(http, () => session?.token)(route, input, file);
  } catch (error) {
    if (session && error instanceof ApiError && error.status === 401) dropSession(session);
    throw error;
  }
};

export async function uploadPhoto(uri: string, purpose: MediaPurpose): Promise<string> {
  return (await call(mediaApi.upload, { purpose }, await toUpload(uri, 'photo.jpg', 'image/jpeg'))).url;
}

export function signOut() {
  const held = Object.values(useSession.getState().sessions).filter((session) => session !== undefined);
  useSession.setState({ area: 'mobile', sessions: {} });
  queryClient.clear();
  // Signing out works offline too; the server's copy then expires by itself.
  for (const { token } of held) createClient(http, () => token)(authApi.signOut, {}).catch(() => {});
}
