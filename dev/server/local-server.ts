import path from 'node:path';
import { readSettings } from '@/server/config/settings';
import { createServer, type ServerParts } from '@/server/create-server';
import { setDataKey } from '@/server/db/data-key';
import { startFaceMatcher } from '@/server/services/faces/matcher';
import { createSmtpMailer } from '@/server/services/mailer';
import { startPayThreads } from '@/server/services/pay-threads';
import { serveOnLoopback } from './loopback';
import { startMailCatcher } from './mail-catcher';
import { movableClock } from './movable-clock';

/** The settings of a server whose data is worth nothing. */
export const LOCAL_SETTINGS = {
  DATA_KEY: 'de'.repeat(32),
  MAIL_FROM: 'Tapat <tapat@example.test>',
  TRUSTED_PROXIES: 'loopback',
  LOG_LEVEL: 'warn',
};

export interface LocalServerOptions extends Partial<Pick<ServerParts, 'faces' | 'webFolder'>> {
  /** The built factory, in place of the source's. */
  factory?: typeof createServer;
  environment?: Record<string, string>;
  /** Where the clock starts, before any job has run. */
  now?: string;
}

/** The real server on a free loopback port, with a mail catcher and a clock that can be set. */
export async function startLocalServer(
  databaseUrl: string,
  { factory = createServer, environment: extra, faces, webFolder, now }: LocalServerOptions = {},
) {
  const inbox = await startMailCatcher();
  const clock = movableClock();
  if (now) clock.set(now);
  const environment = { ...LOCAL_SETTINGS, DATABASE_URL: databaseUrl, SMTP_URL: inbox.url, ...extra };
  const settings = readSettings(environment);
  // A built factory sets the key only in its own copy of the code.
  setDataKey(settings.DATA_KEY);
  const server = await factory({
    settings,
    clock,
    webFolder,
    // At a low priority, they would wait for every other test that is running.
    payThreads: startPayThreads(path.resolve('dev/server/pay-worker.cjs'), settings, { lowPriority: false }),
    mailer: createSmtpMailer(settings),
    faces: faces ?? startFaceMatcher(path.resolve('dev/server/face-worker.cjs'), { warm: false }),
  });
  const listener = await serveOnLoopback(server.app);

  return {
    url: listener.url,
    context: server.context,
    environment,
    clock,
    inbox,
    async close() {
      listener.close();
      await server.close();
      await inbox.close();
    },
  };
}

export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;
