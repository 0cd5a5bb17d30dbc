import { workerData } from 'piscina';
import type { Settings } from '@/server/config/settings';
import { connect } from '@/server/db/connection';
import { forAnotherThread } from '@/server/db/errors';
import { createLogger } from '@/server/services/logger';
import { type Batch, computeBatch } from './batch';

const settings: Settings = workerData;
const log = createLogger(settings);

/** Reads outside the run's transaction, which writes nothing about a batch's people until it has their payslips. */
export default async function computeOnThread(batch: Batch) {
  const { db, close } = connect(settings.DATABASE_URL, { connections: 1 });
  try {
    return await computeBatch({ db, log }, batch);
  } catch (fault) {
    throw forAnotherThread(fault);
  } finally {
    await close();
  }
}
