import { create as createAxios } from 'axios';
import { sessionOf } from '@/dev/company/actors';
import { createClient } from '@/shared/contract/client';
import { LANGUAGE_HEADER } from '@/shared/languages';

/** Calls as an employee whose app is in this language. */
export async function readerOf(server, employeeId, language = 'fil') {
  const { token } = await sessionOf(server, employeeId, 'mobile');
  const http = createAxios({ baseURL: server.url, proxy: false });
  return createClient(http, () => token, undefined, { [LANGUAGE_HEADER]: language });
}
