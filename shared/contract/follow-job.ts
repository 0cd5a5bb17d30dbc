import { jobApi } from '@/shared/api/jobs';
import { ApiError } from './api-error';
import type { Call } from './client';

export interface Progress {
  done: number;
  total: number;
}

const LONGEST_PAUSE_MS = 250;

/** Waits for a job's result, and throws its error if it fails. */
export async function followJob(
  call: Call,
  { jobId }: { jobId: string },
  onProgress?: (progress: Progress) => void,
): Promise<unknown> {
  for (let pauseMs = 10; ; pauseMs = Math.min(pauseMs * 1.3, LONGEST_PAUSE_MS)) {
    await new Promise((resume) => setTimeout(resume, pauseMs));
    const { status, error, result, ...progress } = await call(jobApi.get, { id: jobId });
    if (status === 'done') return result;
    if (status === 'failed' && error) throw new ApiError(409, error.code, error.message, error);
    onProgress?.(progress);
  }
}
