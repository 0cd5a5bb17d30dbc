import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { clientFor } from '@/dev/company/actors';
import { healthApi } from '@/shared/api/health';
import { LOCAL_SETTINGS } from './local-server';

/** Runs dist/server in a process of its own, and waits until it answers. */
export async function startBuiltServer(
  settings: Record<string, string>,
  onOutput = (text: string) => void process.stderr.write(text),
) {
  const child = spawn(process.execPath, ['dist/server/index.js'], {
    env: { ...process.env, HOST: '127.0.0.1', ...LOCAL_SETTINGS, ...settings },
  });
  const ended = once(child, 'close');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  void ended.then(() => process.off('exit', killChild));
  let lastWords = '';
  for (const output of [child.stdout, child.stderr])
    output.setEncoding('utf8').on('data', (text: string) => onOutput((lastWords = text)));

  const url = `http://127.0.0.1:${settings.PORT}`;
  while (!(await clientFor({ url })(healthApi.ready, {}).catch(() => false))) {
    if (await Promise.race([ended, pause(50)])) throw new Error(`The server did not start: ${lastWords}`);
  }
  return {
    url,
    pid: child.pid,
    /** Gives its exit code and signal. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
