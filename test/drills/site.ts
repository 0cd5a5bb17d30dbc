import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { startBuiltServer } from '@/dev/server/built-server';
import { LOCAL_SETTINGS } from '@/dev/server/local-server';
import { startMailCatcher } from '@/dev/server/mail-catcher';
import { connect } from '@/server/db/connection';
import { setDataKey } from '@/server/db/data-key';
import { systemClock } from '@/server/services/clock';
import { freePort } from './mysql';

/** Built servers on one database, started together, with a mail server that can be switched off. */
export async function startSite(drill, databaseUrl, serverCount = 1) {
  const smtpPort = await freePort();
  const smtp = {
    inbox: undefined,
    start: async () => void (smtp.inbox = await startMailCatcher(smtpPort)),
    stop: () => smtp.inbox.close(),
  };
  await smtp.start();
  drill.atEnd(smtp.stop);
  const settings = { DATABASE_URL: databaseUrl, SMTP_URL: smtp.inbox.url };

  async function startServer(changes = {}) {
    const own = { ...settings, PORT: String(await freePort()), ...changes };
    let process = await startBuiltServer(own, drill.keepOutput);
    drill.atEnd(() => process.stop('SIGKILL'));
    return {
      url: process.url,
      kill: () => process.stop('SIGKILL'),
      restart: async () => void (process = await startBuiltServer(own, drill.keepOutput)),
    };
  }
  const servers = await Promise.all(Array.from({ length: serverCount }, () => startServer()));

  setDataKey(LOCAL_SETTINGS.DATA_KEY);
  const { db, close } = connect(databaseUrl);
  drill.atEnd(close);
  let turn = 0;
  return {
    /** Each call goes to the next server, dead or alive, as behind the simplest load balancer. */
    get url() {
      return servers[turn++ % servers.length].url;
    },
    context: { db, clock: systemClock },
    clock: systemClock,
    servers,
    smtp,
    startServer,
    cli: async (...args) =>
      (
        await promisify(execFile)('npm', ['run', '-s', 'cli', '--', ...args], {
          env: { ...process.env, ...LOCAL_SETTINGS, ...settings },
        })
      ).stdout.trim(),
  };
}
