import { auditEntries } from '@/server/db/schema/audit';
import type { Context } from './context';

export interface Change {
  /** The record in words, such as an office's name. */
  subject?: string;
  /** The person whose data it is. */
  employeeId?: string;
  before?: unknown;
  after?: unknown;
}

export async function writeAuditEntry(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  entry: Change & { actorId: string | null; action: string },
) {
  const { before, after, subject, ...rest } = entry;
  await db
    .insert(auditEntries)
    .values({ ...rest, subject: subject?.slice(0, 200), at: clock.now(), change: { before, after } });
}
