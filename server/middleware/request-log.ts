import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { Actor } from '@/server/http/handler';
import type { CallingKiosk } from '@/server/http/kiosk-tokens';
import type { Logger } from '@/server/services/logger';

declare module 'express-serve-static-core' {
  interface Locals {
    requestId: string;
    log: Logger;
    actor?: Actor;
    kiosk?: CallingKiosk;
  }
}

/** The route's pattern, since the address itself holds ids and what was searched for. */
export const routeOf = ({ method, route }: Request) => ({
  method,
  route: typeof route?.path === 'string' ? (route.path as string) : 'other',
});

export const requestLog =
  (serverLog: Logger): RequestHandler =>
  (request, response, next) => {
    const requestId = randomUUID().slice(-12);
    const log = serverLog.child({ requestId });
    Object.assign(response.locals, { requestId, log });
    response.set('X-Request-Id', requestId);
    if (serverLog.isLevelEnabled('http')) {
      const start = performance.now();
      response.once('close', () =>
        log.http('Answered', {
          ...routeOf(request),
          status: response.statusCode,
          ms: Math.round(performance.now() - start),
        }),
      );
    }
    next();
  };
