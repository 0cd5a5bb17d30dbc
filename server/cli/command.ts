import { readSettings } from '@/server/config/settings';
import { connect } from '@/server/db/connection';
import { systemClock } from '@/server/services/clock';
import type { Context } from '@/server/services/context';
import { prepareDatabase } from '@/server/upgrades';
import { loadAllLanguages } from '@/shared/translate';

export interface Command {
  usage: string;
  summary: string;
  /** Gives what to print. */
  run(args: string[]): Promise<string>;
}

export async function withDatabase<Result>(work: (context: Pick<Context, 'db' | 'clock'>) => Promise<Result>) {
  const settings = readSettings(process.env);
  await loadAllLanguages();
  await prepareDatabase(settings, systemClock);
  const { db, close } = connect(settings.DATABASE_URL);
  return work({ db, clock: systemClock }).finally(close);
}
