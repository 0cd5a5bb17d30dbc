import path from 'node:path';
import { readSettings } from './config/settings';
import { createServer } from './create-server';
import { listen } from './listen';
import { systemClock } from './services/clock';
import { startFaceMatcher } from './services/faces/matcher';
import { loggable } from './services/logger';
import { createSmtpMailer } from './services/mailer';
import { startPayThreads } from './services/pay-threads';

/** What is unfinished after this is rolled back, and another server, or this one's next start, takes up its jobs. */
const LONGEST_STOP_MS = 30_000;

async function main() {
  const settings = readSettings(process.env);
  const server = await createServer({
    settings,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    faces: startFaceMatcher(path.join(__dirname, 'face-worker.js')),
    payThreads: startPayThreads(path.join(__dirname, 'pay-worker.js'), settings),
    webFolder: path.join(__dirname, '../web'),
  });
  const { log } = server.context;
  const listener = await listen(server.app, settings);

  let stopping: Promise<void> | undefined;
  async function stop() {
    log.info('Tapat is stopping');
    setTimeout(() => process.exit(0), LONGEST_STOP_MS).unref();
    await listener.close();
    await server.close();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  process.on('SIGHUP', () => {
    try {
      listener.reloadCertificate();
      if (settings.TLS_CERT) log.info('The certificate was read again');
    } catch (fault) {
      log.error('The new certificate can’t be used, so the old one stays', loggable(fault));
    }
  });
  // Node's own report would print the fault's message.
  process.on('uncaughtException', (fault) => {
    log.error('Tapat crashed', loggable(fault));
    process.exit(1);
  });
  log.info(`Tapat is listening on ${listener.url}`);
}

main().catch((error: Error) => {
  console.error(`Tapat could not start.\n${error.message}`);
  process.exit(1);
});
