import winston from 'winston';
import type { Settings } from '@/server/config/settings';
import { driverErrorOf } from '@/server/db/errors';

export type Logger = winston.Logger;

export const createLogger = (settings: Settings): Logger =>
  winston.createLogger({
    level: settings.LOG_LEVEL,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
  });

/** What may be logged of a fault. A query's message holds its bound values, so only its code is kept. */
export function loggable(error: unknown) {
  if (!(error instanceof Error)) return { fault: typeof error };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { fault: driverErrorOf(error)?.code ?? error.message, stack: frames?.map((line) => line.trim()) };
}
