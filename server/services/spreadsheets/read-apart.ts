import { type ChildProcess, fork } from 'node:child_process';
import { on } from 'node:events';
import path from 'node:path';
import type { Sheet } from '@/server/rules/imports/cells';
import { MINUTE_MS } from '@/shared/calendar';
import { ApiError } from '@/shared/contract/api-error';
import type { FileToRead, ReadingMessage } from './reading-process';
import { tooMuchToRead } from './refusals';

/** The build puts it beside the server's bundle, as it is beside this file. */
const PROGRAM = path.join(__dirname, `reading-process${path.extname(__filename)}`);
const LOADER = PROGRAM.endsWith('.ts') ? ['--require', 'tsx/cjs'] : [];
/** HR often mends a file and chooses it again. */
const IDLE_MS = 2 * MINUTE_MS;

/**
 * Gives the function that reads files in another process, one at a time. A thread would not do: one that asks for
 * far more than its memory limit at once takes the whole server down.
 */
export function readerApart({ memoryMb, seconds }: { memoryMb: number; seconds: number }) {
  let running: ChildProcess | undefined;
  let ending: NodeJS.Timeout | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  const start = () =>
    fork(PROGRAM, {
      execArgv: [...LOADER, `--max-old-space-size=${memoryMb}`],
      // It opens other people's files, so it gets none of the server's secrets.
      env: { NODE_ENV: 'production', TZ: 'UTC' },
      serialization: 'advanced',
      stdio: 'ignore',
    });

  function endAfter(ms: number) {
    clearTimeout(ending);
    ending = setTimeout(() => {
      running?.kill('SIGKILL');
      running = undefined;
    }, ms);
    return ending;
  }

  async function readNow(file: FileToRead) {
    const reader = running?.connected ? running : start();
    running = reader;
    // Only this timer keeps a command from exiting, so an idle reader doesn't. It ends with its parent.
    endAfter(seconds * 1000);
    reader.unref();
    reader.channel?.unref();
    try {
      const sheets: Sheet[] = [];
      // A reader that ends before it has the whole file is seen to exit.
      reader.send(file, () => {});
      for await (const [message] of on(reader, 'message', { close: ['exit'] }) as AsyncIterable<[ReadingMessage]>) {
        if ('done' in message) return sheets;
        if ('sheet' in message) sheets.push({ ...message.sheet, rows: [] });
        else if ('rows' in message) for (const cells of message.rows) sheets.at(-1)!.rows.push(cells);
        else {
          const { code, message: words, ...extra } = message.refusal;
          throw new ApiError(message.status, code, words, extra);
        }
      }
      throw reader.exitCode === 1 ? new Error(`${PROGRAM} failed.`) : tooMuchToRead();
    } finally {
      endAfter(IDLE_MS).unref();
    }
  }

  return (file: FileToRead) => {
    const sheets = queue.then(() => readNow(file));
    queue = sheets.then(
      () => {},
      () => {},
    );
    return sheets;
  };
}
