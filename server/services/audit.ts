import { insertAll } from '@/server/db/bulk';
import { auditEntries } from '@/server/db/schema/audit';
import type { Context } from './context';
import { undoIdOf } from './undo/record';

export interface Change {
  /** The record in words, such as an office's name. */
  subject?: string;
  /** The person whose data it is. */
  employeeId?: string;
  before?: unknown;
  after?: unknown;
}

type Entry = Change & { actorId: string | null; action: string };

/** An operator's command has no caller. */
type Writer = Pick<Context, 'db' | 'clock'> & Partial<Pick<Context, 'caller'>>;

export const writeAuditEntries = ({ db, clock, caller }: Writer, entries: Entry[]) =>
  insertAll(
    db,
    auditEntries,
    entries.map(({ before, after, subject, ...rest }) => ({
      ...rest,
      subject: subject?.slice(0, 200),
      at: clock.now(),
      apiKeyId: caller?.apiKeyId,
      undoId: undoIdOf(db),
      change: { before, after },
    })),
  );

export const writeAuditEntry = (context: Writer, entry: Entry) => writeAuditEntries(context, [entry]);
