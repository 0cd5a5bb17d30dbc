import { hash, timingSafeEqual } from 'node:crypto';
import { Router } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Db } from '@/server/db/connection';
import { failingJobs } from '@/server/services/jobs/failing';
import { ApiError } from '@/shared/contract/api-error';
import { routeOf } from './request-log';

const digestOf = (text = '') => hash('sha256', text, 'buffer');

/** Times every request, and serves `/metrics` to whoever holds the token. */
export function metrics(db: Db, token: string): Router {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: 'tapat_request_duration_seconds',
    help: 'Requests, by how long they took',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const databaseUp = new Gauge({ name: 'tapat_database_up', help: '1 if the database answers', registers });
  const failing = new Gauge({
    name: 'tapat_failing_jobs',
    help: 'Mail and jobs that are being retried, or were given up in the last day',
    labelNames: ['kind'],
    registers,
  });

  return Router()
    .use((request, response, next) => {
      const stop = requests.startTimer();
      response.once('close', () => stop({ ...routeOf(request), status: response.statusCode }));
      next();
    })
    .get('/metrics', async (request, response) => {
      if (!timingSafeEqual(digestOf(request.headers.authorization), digestOf(`Bearer ${token}`)))
        throw new ApiError(401, 'signed_out', 'Send METRICS_TOKEN as a bearer token.');
      const kinds = await failingJobs(db).catch(() => undefined);
      databaseUp.set(kinds ? 1 : 0);
      failing.reset();
      for (const { kind, waiting, givenUp } of kinds ?? []) failing.set({ kind }, waiting + givenUp);
      response
        .set('Cache-Control', 'no-store')
        .type(register.contentType)
        .send(await register.metrics());
    });
}
