import { once } from 'node:events';
import path from 'node:path';
import { readSettings } from './config/settings';
import { createServer } from './create-server';
import { systemClock } from './services/clock';
import { startFaceMatcher } from './services/faces/matcher';
import { createSmtpMailer } from './services/mailer';

async function main() {
  const settings = readSettings(process.env);
  const server = await createServer({
    settings,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    faces: startFaceMatcher(path.join(__dirname, 'face-worker.js')),
    webFolder: path.join(__dirname, '../web'),
  });
  const listener = server.app.listen(settings.PORT, settings.HOST);
  await once(listener, 'listening');
  server.context.log.info(`Tapat is listening on http://${settings.HOST}:${settings.PORT}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => listener.close(server.close));
}

main().catch((error: Error) => {
  console.error(`Tapat could not start.\n${error.message}`);
  process.exit(1);
});
