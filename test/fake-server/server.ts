import { readdirSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { z } from 'zod';
import { serveOnLoopback } from '@/dev/server/loopback';
import type { Session } from '@/shared/api/auth';
import { ApiError, forbidden, parseOrRefuse } from '@/shared/contract/api-error';
import { lastLook, PREVIEW_HEADER } from '@/shared/contract/preview';
import type { Route } from '@/shared/contract/route';
import { exampleOf, type Reply } from './example';
import { answerFromRecords, newRecords } from './records';

type Answer<R extends Route> = (
  input: z.output<R['input']>,
  session: Session,
) => Reply<R['output']> | Promise<Reply<R['output']>>;
export type On = <R extends Route>(route: R, answer: Answer<R>) => void;

const REFUSALS = {
  401: new ApiError(401, 'signed_out', 'Your session has ended. Sign in again.'),
  403: forbidden('You may not do this.'),
  409: new ApiError(409, 'conflict', 'This can’t be done now.'),
  429: new ApiError(429, 'too_many', 'Too many requests.'),
  503: new ApiError(503, 'busy', 'The server is busy.'),
};

/** `slow` holds replies until the mode changes, `reply_lost` does the work and hangs up, and `portal` is Wi-Fi's sign-in page. */
type Mode = 'normal' | 'slow' | 'unreachable' | 'reply_lost' | 'portal' | keyof typeof REFUSALS;

// A fixed path such as /a/new must be tried before /a/:id.
const ROUTES: Route[] = readdirSync('shared/api')
  .flatMap((file) => Object.values(jest.requireActual(`@/shared/api/${file}`)))
  .flatMap((exported) => Object.values(exported ?? {}))
  .filter((each) => each?.method && each.path)
  .sort((a, b) => a.path.split(':').length - b.path.split(':').length);

function match(method: string | undefined, path: string) {
  for (const route of ROUTES) {
    const found =
      route.method === method && new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    if (found) return { route, parameters: found.groups };
  }
  throw new Error(`The contract has no ${method} ${path}.`);
}

async function fieldsOf(request: IncomingMessage, url: URL) {
  const body = await text(request);
  if (request.headers['content-type']?.includes('json') && body) return JSON.parse(body);
  const parts = [...body.matchAll(/ name="(\w+)"\r\n\r\n(.*)\r\n/g)].map(([, name, value]) => [name, value]);
  return Object.fromEntries([...url.searchParams, ...parts]);
}

/**
 * An in-memory server for the native screens. The contract checks what it is sent and what it answers, and gives an
 * example of whatever an answer leaves out, so it answers every route.
 */
export async function startFakeServer() {
  const records = newRecords();
  const answers = new Map<Route, Answer<Route>>();
  const on: On = (route, answer) => void answers.set(route, answer);
  const received: { route: Route; input: unknown; employeeId?: string; reply: unknown }[] = [];
  const held: (() => void)[] = [];
  let fault: { mode: Mode; only?: Route } = { mode: 'normal' };
  answerFromRecords(on, records);

  async function answer(route: Route, fields: unknown, authorization = '') {
    const session = records.sessions.get(authorization.replace('Bearer ', ''));
    if (route.scope !== 'public' && !session) throw REFUSALS[401];
    if (['mobile', 'admin'].includes(route.scope) && route.scope !== session?.scope) throw REFUSALS[403];
    const input = parseOrRefuse(route.input, fields);
    const reply = exampleOf(route.output, await answers.get(route)?.(input, session!));
    route.output.parse(reply);
    received.push({ route, input, employeeId: session?.employeeId, reply });
    return reply;
  }

  const server = await serveOnLoopback(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://fake');
    const { route, parameters } = match(request.method, url.pathname);
    const mode = (fault.only ?? route) === route ? fault.mode : 'normal';
    const send = (status: number, body: unknown) =>
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    try {
      const fields = { ...(await fieldsOf(request, url)), ...parameters };
      if (mode === 'unreachable') return response.destroy();
      if (mode === 'portal') return response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Free Wi-Fi</h1>');
      if (mode === 'slow') await new Promise<void>((release) => held.push(release));
      if (typeof mode === 'number') throw REFUSALS[mode];
      if (request.headers[PREVIEW_HEADER.toLowerCase()]) return send(200, exampleOf(lastLook, { effect: null }));
      const reply = await answer(route, fields, request.headers.authorization);
      return mode === 'reply_lost' ? response.destroy() : send(200, reply);
    } catch (error) {
      if (error instanceof ApiError) return send(error.status, error.body);
      if (!request.aborted) console.error(`The fake server failed on ${route.path}: ${error}`);
      send(500, { code: 'server_fault', message: String(error) });
    }
  });

  return {
    ...server,
    records,
    on,
    /** What a route was sent, by whom, and what it answered. */
    callsTo: (route: Route) => received.filter((call) => call.route === route),
    setMode(mode: Mode, only?: Route) {
      fault = { mode, only };
      for (const release of held.splice(0)) release();
    },
  };
}
