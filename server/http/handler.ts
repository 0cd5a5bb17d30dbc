import type { z } from 'zod';
import type { SignInAssist } from '@/server/db/schema/accounts';
import type { Change } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import type { Job } from '@/server/services/jobs/queue';
import type { Access } from '@/shared/access';
import type { RequestType } from '@/shared/api/requests';
import type { ApiError } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import type { Language } from '@/shared/languages';
import type { CallingKiosk } from './kiosk-tokens';

/** Whoever a token belongs to. */
export interface Actor {
  /** For an API key, the owner who made it. */
  employeeId: string;
  apiKeyId?: string;
  scope: 'mobile' | 'admin';
  /** Empty for a mobile token, whatever roles its person has. */
  access: Access;
  tokenHash: string;
  /** Null for an admin session. */
  device: { deviceId: string; browser: boolean; outsideLimit?: boolean } | null;
  hasLeft: boolean;
  /** How a colleague helped this session in, if one did. */
  assist?: Pick<SignInAssist, 'id' | 'helperId' | 'clearance'> | null;
  mustSetUpAuthenticator?: boolean;
  /** Those that their app or program can show. */
  knownRequestTypes?: RequestType[];
}

export interface RequestContext<R extends Route = Route> extends Context {
  input: z.output<R['input']>;
  actor: R['scope'] extends 'public' | 'kiosk' ? undefined : Actor;
  /** What the caller reads. A reply's words are put into it with `inLanguage`, and a refusal's by themselves. */
  language: Language;
  /** Only on a kiosk's route. */
  kiosk: CallingKiosk;
  /** Only on a route with an upload limit. */
  file: { name: string; bytes: Buffer };
  /** Describes an admin write for the audit log, which otherwise keeps the input. */
  audit: (change: Change) => void;
}

export type KioskContext = Context & Pick<RequestContext, 'kiosk'>;

type Reply<Output> = Output extends Record<string, never> ? Output | void : Output;
export type Work<R extends Route = Route> = (context: RequestContext<R>) => Promise<Reply<z.output<R['output']>>>;

/** A reply as it is sent: JSON cut down to the route's output, or a download. */
export interface Answer {
  body: unknown;
  replayed: boolean;
}

/** Does a route's work, which for a write means in its one transaction. */
export type Commit<R extends Route = Route> = (work: Work<R>) => Promise<Answer>;

export interface Handler {
  route: Route;
  run: (request: RequestContext, commit: Commit) => Promise<Answer>;
}
export interface Feature {
  handlers: Handler[];
  jobs?: Job[];
}

/** Thrown to refuse a write and yet keep what it stored, such as the count of a wrong code. */
export class CommittedRefusal extends Error {
  constructor(readonly refusal: ApiError) {
    super(refusal.message);
  }
}

/**
 * For a write with a slow step that must hold no connection, such as reading a photo. That step stores nothing, and
 * the rest goes to `commit`, once.
 */
export const handleInSteps = <R extends Route>(
  route: R,
  run: (request: RequestContext<R>, commit: Commit<R>) => Promise<Answer>,
) => ({ route, run }) as unknown as Handler;

/**
 * Gives a route its work. The scope and permission are checked and the input parsed before it, and its reply is cut down to the
 * route's output after it. A write runs in one transaction, with its idempotency key and an admin's audit entry.
 */
export const handle = <R extends Route>(route: R, work: Work<R>) =>
  handleInSteps(route, (_request, commit) => commit(work));
