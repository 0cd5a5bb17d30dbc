import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { z } from 'zod';
import { ApiError, parseOrRefuse } from '@/shared/contract/api-error';
import type { Received, Route } from '@/shared/contract/route';

/** An in-memory server for the native screens. The contract checks what it is sent and what it answers. */
export async function startFakeServer() {
  const answers = new Map<Route, (input: never) => unknown>();

  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://fake');
    const reply = (status: number, body: unknown) =>
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    const body = await text(request);
    for (const [route, answer] of answers) {
      const match =
        route.method === request.method &&
        new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url.pathname);
      if (!match) continue;
      try {
        const fields =
          request.headers['content-type']?.includes('json') && body
            ? JSON.parse(body)
            : Object.fromEntries(url.searchParams);
        const output = await answer(parseOrRefuse(route.input, { ...fields, ...match.groups }) as never);
        route.output.parse(output);
        return reply(200, output);
      } catch (error) {
        return error instanceof ApiError
          ? reply(error.status, error.body)
          : reply(500, { code: 'server_fault', message: String(error) });
      }
    }
    reply(404, { code: 'unknown_route', message: `The fake server has no ${request.method} ${url.pathname}.` });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    on: <R extends Route>(route: R, answer: (input: z.output<R['input']>) => Received<R>) =>
      void answers.set(route, answer),
    close: () => server.close().closeAllConnections(),
  };
}
