import { create as createAxios } from 'axios';
import { sessionOf } from '@/dev/company/actors';
import { createClient } from '@/shared/contract/client';
import { LANGUAGE_HEADER } from '@/shared/languages';

export function clientIn(server, token, language) {
  const http = createAxios({ baseURL: server.url, proxy: false });
  return createClient(http, () => token, undefined, language && { [LANGUAGE_HEADER]: language });
}

/** Calls as an employee whose app is in this language. It ends their earlier session. */
export async function readerOf(server, employeeId, language = 'fil') {
  return clientIn(server, (await sessionOf(server, employeeId, 'mobile')).token, language);
}
