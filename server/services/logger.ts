import winston from 'winston';
import { z } from 'zod';
import type { Settings } from '@/server/config/settings';
import { driverErrorOf } from '@/server/db/errors';

export type Logger = winston.Logger;

export const createLogger = (settings: Settings): Logger =>
  winston.createLogger({
    level: settings.LOG_LEVEL,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
  });

/** What may be logged of a fault: its kind and its place. Its message can quote a query's values, an address or a file. */
export function loggable(error: unknown) {
  if (!(error instanceof Error)) return { fault: typeof error };
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return {
    fault: driverErrorOf(error)?.code ?? code ?? error.name,
    smtpReply: responseCode,
    // Mail has one code for every fault of its socket. Only Node's words tell a closed port from a bad certificate.
    smtpSocket: code === 'ESOCKET' ? error.message : undefined,
    fields:
      error instanceof z.core.$ZodError
        ? error.issues.slice(0, 5).map(({ path, code }) => `${path.join('.')} ${code}`)
        : undefined,
    stack: frames?.map((line) => line.trim()),
  };
}
