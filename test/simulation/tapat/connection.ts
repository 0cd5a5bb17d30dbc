import { randomUUID } from 'node:crypto';
import { create as createAxios } from 'axios';
import { sessionOf } from '@/dev/company/actors';
import { instantAt } from '@/shared/company-time';
import { ApiError } from '@/shared/contract/api-error';
import { createClient } from '@/shared/contract/client';
import { PREVIEW_HEADER, untilMeasured } from '@/shared/contract/preview';
import { isWrite } from '@/shared/contract/route';

const AT_ONCE = 8;

/** Works through a list as a few colleagues would. */
export async function sideBySide(items, work) {
  const waiting = [...items].values();
  const colleague = async () => {
    for (const item of waiting) await work(item);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, colleague));
}

/** Sends each write twice: after a lost reply, or by a double click. Now and then it previews one first. */
export function hurried(call, record) {
  return Object.assign(async (route, input, file) => {
    if (!isWrite(route) || file) return call(route, input, file);
    const turn = (record.writes = (record.writes ?? 0) + 1);
    if (turn % 8 === 1) await call.preview(route, input);
    const key = randomUUID();
    const send = () => call(route, input, undefined, { key });
    return turn % 2 ? send().then(send) : (await Promise.all([send(), send()]))[1];
  }, call);
}

/** The simulation's side of a server: its callers, its clock, and all that was `seen` of it. */
export function connect(server) {
  const headers = { 'Accept-Encoding': 'identity' };
  const http = createAxios({ baseURL: server.url, proxy: false, maxRedirects: 0, headers });
  const tapat = {
    server,
    today: '',
    seen: { refusals: [], runs: [], previews: [], reviewed: new Set(), closedYears: [] },
    /** The runs with pay that has been released since their files were made. */
    runsToPay: new Set(),

    wakeOn(date) {
      tapat.today = date;
      // The clock runs on, and no shift or window ends near this minute.
      server.clock.set(instantAt(date, '10:05'));
    },

    callerFor(employeeId, scope) {
      let session;
      async function call(route, input, file, { key, headers } = {}) {
        if (session?.day !== tapat.today) session = { day: tapat.today, started: sessionOf(server, employeeId, scope) };
        const { token } = await session.started;
        const send = createClient(http, () => token, key, headers);
        return send(route, input, file).catch((error) => Promise.reject(Object.assign(error, { route })));
      }
      call.preview = (route, input) =>
        untilMeasured((more) => call(route, input, undefined, { headers: { [PREVIEW_HEADER]: 'true', ...more } }));
      return call;
    },

    /** Notes a refusal, and goes on. */
    async attempt(work, record = undefined) {
      try {
        return await work();
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        tapat.seen.refusals.push({ error, record, date: tapat.today });
      }
    },
  };
  return tapat;
}
