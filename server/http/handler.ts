import type { z } from 'zod';
import type { Change } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import type { Job } from '@/server/services/jobs/queue';
import type { Route } from '@/shared/contract/route';

/** Whoever a token belongs to. */
export interface Actor {
  employeeId: string;
  scope: 'mobile' | 'admin';
  tokenHash: string;
  /** Null for an admin session. */
  device: { deviceId: string; browser: boolean } | null;
  hasLeft: boolean;
}

export interface RequestContext<R extends Route = Route> extends Context {
  input: z.output<R['input']>;
  actor: R['scope'] extends 'public' ? undefined : Actor;
  /** Only on a route with an upload limit. */
  file: { name: string; bytes: Buffer };
  /** Describes an admin write for the audit log, which otherwise keeps the input. */
  audit: (change: Change) => void;
}

export interface Handler {
  route: Route;
  run: (context: RequestContext) => Promise<unknown>;
}
export interface Feature {
  handlers: Handler[];
  jobs?: Job[];
}

type Reply<Output> = Output extends Record<string, never> ? Output | void : Output;

/**
 * Gives a route its work. The scope is checked and the input parsed before `run`, and its reply is cut down to the
 * route's output after it. An admin write runs in one transaction with its audit entry.
 */
export const handle = <R extends Route>(
  route: R,
  run: (context: RequestContext<R>) => Promise<Reply<z.output<R['output']>>>,
) => ({ route, run }) as unknown as Handler;
