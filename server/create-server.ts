import express from 'express';
import helmet from 'helmet';
import type { Settings } from './config/settings';
import { connect } from './db/connection';
import { setDataKey } from './db/data-key';
import { migrateDatabase } from './db/migrate';
import { features } from './features';
import { authenticate } from './features/accounts/sessions';
import { apiRouter } from './middleware/api-router';
import { errorHandler, unknownRoute } from './middleware/error-handler';
import { webApp } from './middleware/web-app';
import type { Context } from './services/context';
import { startJobRunner } from './services/jobs/runner';
import { createLogger } from './services/logger';

/** What the server takes from outside. */
export interface ServerParts extends Pick<Context, 'clock' | 'mailer' | 'faces'> {
  settings: Settings;
  /** The exported web app, if this process serves it. */
  webFolder?: string;
}

export async function createServer({ webFolder, ...parts }: ServerParts) {
  const { settings } = parts;
  setDataKey(settings.DATA_KEY);
  await migrateDatabase(settings.DATABASE_URL);
  const database = connect(settings.DATABASE_URL);
  const context: Context = { ...parts, db: database.db, log: createLogger(settings), wakeJobs: () => jobs.wake() };
  const jobs = await startJobRunner(
    context,
    features.flatMap((feature) => feature.jobs ?? []),
  );

  const localImages = ["'self'", 'blob:', 'data:'];
  const tileHosts = settings.MAP_TILE_URL?.replace('{s}', '*').match(/^https:\/\/[^/]+/) ?? [];
  const app = express();
  app.set('etag', false);
  app.use(
    helmet({
      contentSecurityPolicy: { directives: { imgSrc: [...localImages, ...tileHosts], connectSrc: localImages } },
    }),
  );
  app.use(
    apiRouter(
      context,
      features.flatMap((feature) => feature.handlers),
      authenticate,
    ),
  );
  if (webFolder) app.use(webApp(webFolder));
  app.use(unknownRoute, errorHandler(context.log));

  return {
    app,
    context,
    async close() {
      await jobs.stop();
      await Promise.all([database.close(), parts.faces.close()]);
    },
  };
}
