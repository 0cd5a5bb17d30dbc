import { Writable } from 'node:stream';
import { onTestFinished } from 'vitest';
import winston from 'winston';

/** Collects a server's log lines for the rest of the test, in place of printing them. */
export function captureLog({ context: { log } }) {
  const lines = [];
  const stream = new Writable({ write: (line, _encoding, next) => void (lines.push(JSON.parse(line)), next()) });
  const [printer] = log.transports;
  const collector = new winston.transports.Stream({ stream });
  printer.silent = true;
  log.add(collector);
  onTestFinished(() => {
    printer.silent = false;
    log.remove(collector);
  });
  return lines;
}
