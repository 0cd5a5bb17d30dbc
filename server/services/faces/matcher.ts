import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { FaceReading } from '@/server/rules/punches/face';
import { ApiError } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import type { Photo } from './frame';

export interface ReadingTask extends Photo {
  /** Also measures `maskedLikeness`, which takes a third longer. */
  seekMask?: boolean;
}

export interface FaceMatcher {
  /** Stored with each embedding, because two models' embeddings can't be compared. */
  model: string;
  /** Goes up when the same model is shown faces better. Stored reference photos are then read again. */
  revision: number;
  /** Refuses with the code `busy` when its queue is full. */
  read(jpeg: Uint8Array, options?: Partial<Omit<ReadingTask, 'jpeg'>>): Promise<FaceReading>;
  close(): Promise<void>;
}

const MOST_WORKERS = 8;
/** About ten seconds' work, which a phone still waits for. */
const WAITING_PER_WORKER = 64;
/** Only a stuck worker takes this long. */
const DEADLINE_MS = 90_000;

interface PoolOptions {
  warm?: boolean;
  workers?: number;
  mostWaiting?: number;
}

export function startFaceMatcher(
  workerFile: string,
  {
    warm = true,
    workers = Math.min(availableParallelism(), MOST_WORKERS),
    mostWaiting = workers * WAITING_PER_WORKER,
  }: PoolOptions = {},
): FaceMatcher {
  const pool = new Piscina<ReadingTask, FaceReading>({
    filename: workerFile,
    minThreads: warm ? workers : 0,
    maxThreads: workers,
    idleTimeout: Infinity,
  });
  return {
    model: 'faceplugin-fr_feature-0.0.1',
    revision: 2,
    async read(jpeg, { rotation = 0, seekMask } = {}) {
      if (pool.queueSize >= mostWaiting)
        throw new ApiError(503, 'busy', translatable('Many faces are being checked right now. Try again in a moment.'));
      // The pool ends a worker whose task is aborted, and replaces any worker that ends.
      return pool.run({ jpeg, rotation, seekMask }, { signal: AbortSignal.timeout(DEADLINE_MS) });
    },
    close: () => pool.destroy(),
  };
}
