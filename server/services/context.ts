import type { Settings } from '@/server/config/settings';
import type { Db } from '@/server/db/connection';
import { transaction } from '@/server/db/transaction';
import { type Access, type Needed, OWNERS_ACCESS } from '@/shared/access';
import { dateAt } from '@/shared/company-time';
import type { Clock } from './clock';
import type { FaceMatcher } from './faces/matcher';
import type { Logger } from './logger';
import type { Mailer } from './mailer';
import type { PayThreads } from './pay-threads';

/** Whoever the work at hand is done for. Outside the admin area they have no permissions. */
export interface Caller {
  /** An employee's or an API key's. Null before signing in, and for the server's own work. */
  id: string | null;
  apiKeyId?: string;
  access: Access;
  /** The permission of the route that they called. */
  needs: Needed;
  hasAskedReach?: boolean;
}

export const THE_SERVER: Caller = { id: null, access: OWNERS_ACCESS, needs: 'access' };

/** What every feature works with. Inside a transaction, `db` is that transaction. */
export interface Context {
  db: Db;
  caller: Caller;
  clock: Clock;
  mailer: Mailer;
  faces: FaceMatcher;
  payThreads: PayThreads;
  log: Logger;
  settings: Settings;
  wakeJobs: () => void;
}

export const today = ({ clock }: Pick<Context, 'clock'>) => dateAt(clock.now());

export const atomically = <Scoped extends Pick<Context, 'db'>, Result>(
  context: Scoped,
  work: (context: Scoped) => Promise<Result>,
) => transaction(context.db, (db) => work({ ...context, db }));
