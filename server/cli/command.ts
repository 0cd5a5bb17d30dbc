import { readSettings } from '@/server/config/settings';
import { connect } from '@/server/db/connection';
import { setDataKey } from '@/server/db/data-key';
import { migrateDatabase } from '@/server/db/migrate';
import { systemClock } from '@/server/services/clock';
import type { Context } from '@/server/services/context';

export interface Command {
  usage: string;
  summary: string;
  /** Gives what to print. */
  run(args: string[]): Promise<string>;
}

export async function withDatabase<Result>(work: (context: Pick<Context, 'db' | 'clock'>) => Promise<Result>) {
  const settings = readSettings(process.env);
  setDataKey(settings.DATA_KEY);
  await migrateDatabase(settings.DATABASE_URL);
  const { db, close } = connect(settings.DATABASE_URL);
  return work({ db, clock: systemClock }).finally(close);
}
