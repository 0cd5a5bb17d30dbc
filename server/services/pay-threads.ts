import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { Settings } from '@/server/config/settings';
import { MINUTE_MS } from '@/shared/calendar';

/** More would only wait for the one connection that stores their payslips. */
const MOST_THREADS = 3;
/** One is computed while the next is read. */
const TASKS_PER_THREAD = 2;
/** A new thread spends seconds compiling the rules, so they stay while HR reviews, computes again and posts. */
const IDLE_MS = 15 * MINUTE_MS;

/** Threads for the payroll of a large company. They start when it does, and end once they stand idle. */
export function startPayThreads(workerFile: string, settings: Settings, { lowPriority = true } = {}) {
  const maxThreads = Math.max(1, Math.min(availableParallelism() - 1, MOST_THREADS));
  const pool = new Piscina({
    filename: workerFile,
    workerData: settings,
    minThreads: 0,
    maxThreads,
    concurrentTasksPerWorker: TASKS_PER_THREAD,
    atomics: 'disabled',
    idleTimeout: IDLE_MS,
    // Punches get the processor first.
    niceIncrement: lowPriority ? 10 : 0,
  });
  return { pool, tasksAtOnce: maxThreads * TASKS_PER_THREAD };
}

export type PayThreads = ReturnType<typeof startPayThreads>;
