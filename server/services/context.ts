import type { Settings } from '@/server/config/settings';
import type { Db } from '@/server/db/connection';
import { transaction } from '@/server/db/transaction';
import { dateAt } from '@/shared/company-time';
import type { Clock } from './clock';
import type { FaceMatcher } from './faces/matcher';
import type { Logger } from './logger';
import type { Mailer } from './mailer';
import type { PayThreads } from './pay-threads';

/** What every feature works with. Inside a transaction, `db` is that transaction. */
export interface Context {
  db: Db;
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
