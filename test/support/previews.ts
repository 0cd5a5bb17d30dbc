import { create as createAxios } from 'axios';
import { sessionOf } from '@/dev/company/actors';
import { createClient } from '@/shared/contract/client';
import { ASK, CONFIRM_HEADER, PREVIEW_HEADER, untilMeasured } from '@/shared/contract/preview';
import { refusalOf } from './api';

/** Sends writes with the headers that the app sends. */
export async function carefulCaller(server, employeeId, scope = 'admin') {
  const { token } = await sessionOf(server, employeeId, scope as 'admin');
  const http = createAxios({ baseURL: server.url, proxy: false });
  const send = (headers, route, input): ReturnType<typeof refusalOf> =>
    createClient(http, () => token, undefined, headers)(route, input);
  const toTheEnd = (headers, route, input): ReturnType<typeof send> =>
    untilMeasured((bookmark) => send({ ...headers, ...bookmark }, route, input));
  const save = (route, input, agreed = ASK) => toTheEnd({ [CONFIRM_HEADER]: agreed }, route, input);
  return {
    send,
    save,
    preview: (route, input) => toTheEnd({ [PREVIEW_HEADER]: 'true' }, route, input),
    /** The last look that a write must end in, with its questions' messages as `asked`. */
    async lastLook(route, input, agreed = ASK) {
      const refusal = await refusalOf(save(route, input, agreed));
      if (refusal.code !== 'needs_confirming') throw new Error(`The write was refused: ${refusal.message}`);
      return { ...refusal.details, asked: refusal.details.questions.map(({ message }) => message) };
    },
  };
}
