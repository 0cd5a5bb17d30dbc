import express from 'express';
import { loadAllLanguages } from '@/shared/translate';
import type { Settings } from './config/settings';
import { connect } from './db/connection';
import { recordSealingKey } from './db/key-rotation';
import { features } from './features';
import { authenticateReviewer } from './features/accounts/reviewers';
import { authenticate } from './features/accounts/sessions';
import { payMeasurer } from './features/payroll/measure';
import { reviewerHandlers } from './features/store-review';
import { onlyForReviewers } from './features/store-review/gate';
import { pushRouter } from './features/terminals/push-router';
import { apiRouter } from './middleware/api-router';
import { renewDeviceCookie } from './middleware/device-cookie';
import { errorHandler, unknownRoute } from './middleware/error-handler';
import { metrics } from './middleware/metrics';
import { requestLog } from './middleware/request-log';
import { requireHttps, securityHeaders } from './middleware/transport-security';
import { webApp } from './middleware/web-app';
import { type Context, THE_SERVER } from './services/context';
import { startJobRunner } from './services/jobs/runner';
import { createLogger } from './services/logger';
import { prepareDatabase } from './upgrades';

/** What the server takes from outside. */
export interface ServerParts extends Pick<Context, 'clock' | 'mailer' | 'faces' | 'payThreads'> {
  settings: Settings;
  /** The exported web app, if this process serves it. */
  webFolder?: string;
}

const RECORD_KEY_MS = 10_000;

export async function createServer({ webFolder, ...parts }: ServerParts) {
  const { settings } = parts;
  await loadAllLanguages();
  await prepareDatabase(settings, parts.clock);
  const database = connect(settings.DATABASE_URL);
  const context: Context = {
    ...parts,
    db: database.db,
    caller: THE_SERVER,
    log: createLogger(settings),
    wakeJobs: () => jobs.wake(),
  };
  const jobs = await startJobRunner(
    context,
    features.flatMap((feature) => feature.jobs ?? []),
  );
  // A server that was left on the old key through a rotation keeps that key from being dropped.
  const keyRecord = setInterval(() => recordSealingKey(database.db).catch(() => {}), RECORD_KEY_MS);

  const app = express();
  app.set('etag', false);
  app.set('trust proxy', settings.TRUSTED_PROXIES ?? false);
  app.use(requestLog(context.log), securityHeaders(settings), requireHttps, renewDeviceCookie());
  if (settings.METRICS_TOKEN) app.use(metrics(context.db, settings.METRICS_TOKEN));
  app.use(onlyForReviewers(apiRouter(context, reviewerHandlers, authenticateReviewer, payMeasurer)));
  app.use(
    apiRouter(
      context,
      features.flatMap((feature) => feature.handlers),
      authenticate,
      payMeasurer,
    ),
  );
  app.use(pushRouter(context));
  if (webFolder) app.use(webApp(webFolder));
  app.use(unknownRoute, errorHandler(context.log));

  return {
    app,
    context,
    async close() {
      clearInterval(keyRecord);
      await jobs.stop();
      await Promise.all([database.close(), parts.faces.close(), context.payThreads.pool.destroy()]);
    },
  };
}
