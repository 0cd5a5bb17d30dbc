import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

export type FaceReading = { problem: 'no_face' | 'multiple_faces' } | { problem: null; embedding: Float32Array };

export interface FaceMatcher {
  /** Stored with each embedding, because two models' embeddings can't be compared. */
  model: string;
  read(jpeg: Uint8Array): Promise<FaceReading>;
  close(): Promise<void>;
}

const MOST_WORKERS = 8;

export function startFaceMatcher(workerFile: string, { warm = true } = {}): FaceMatcher {
  const workers = Math.min(availableParallelism(), MOST_WORKERS);
  const pool = new Piscina<Uint8Array, FaceReading>({
    filename: workerFile,
    minThreads: warm ? workers : 0,
    maxThreads: workers,
    idleTimeout: Infinity,
  });
  return { model: 'faceplugin-fr_feature-0.0.1', read: (jpeg) => pool.run(jpeg), close: () => pool.destroy() };
}
