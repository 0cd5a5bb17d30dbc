import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { auditEntries } from '@/server/db/schema/audit';
import { employees } from '@/server/db/schema/employees';
import { type Needed, type Permission, permissionsIn, SEES_PAY, SEES_TIME } from '@/shared/access';
import type { Context } from './context';
import { undoIdOf } from './undo/record';

export interface Change {
  /** The record in words, such as an office's name. */
  subject?: string;
  /** The person whose data it is. */
  employeeId?: string;
  /** Whose pay it is, if not that of the person's present pay group. */
  payGroupId?: string | null;
  /** The person's pay groups around the change. Its reader needs the one that is not their present one too. */
  movingBetween?: (string | null)[];
  /** Who may read the entry, if not whoever may do or see what the route does. */
  seenWith?: Needed;
  before?: unknown;
  after?: unknown;
}

type Entry = Change & { actorId: string | null; action: string };

/** An operator's command has no caller. */
type Writer = Pick<Context, 'db' | 'clock'> & Partial<Pick<Context, 'caller'>>;

/** Who else sees what a permission changes. */
const ALSO_SEEN_WITH: Partial<Record<Permission, readonly Permission[]>> = {
  time: SEES_TIME,
  roster: SEES_TIME,
  pay: SEES_PAY,
  payroll: SEES_PAY,
  approve_payroll: SEES_PAY,
};

async function loadPayGroupIds(db: Db, entries: Entry[]) {
  const ids = entries.flatMap(({ employeeId }) => employeeId ?? []);
  const { id, payGroupId } = employees;
  const people = ids.length ? await db.select({ id, payGroupId }).from(employees).where(isAmong(id, ids)) : [];
  return new Map<string | undefined, string | null>(people.map((person) => [person.id, person.payGroupId]));
}

export async function writeAuditEntries({ db, clock, caller }: Writer, entries: Entry[]) {
  const usualReaders = permissionsIn(caller?.needs ?? 'access').flatMap((needed) => ALSO_SEEN_WITH[needed] ?? needed);
  const presentGroups = await loadPayGroupIds(db, entries);
  function payGroupOf(employeeId: string | undefined, movingBetween: Change['movingBetween'] = []) {
    const present = presentGroups.get(employeeId);
    return movingBetween.find((id) => id && id !== present) ?? present;
  }
  await insertAll(
    db,
    auditEntries,
    entries.map(({ before, after, subject, payGroupId, movingBetween, seenWith = usualReaders, ...rest }) => ({
      ...rest,
      subject: subject?.slice(0, 200),
      at: clock.now(),
      apiKeyId: caller?.apiKeyId,
      payGroupId: payGroupId ?? payGroupOf(rest.employeeId, movingBetween),
      seenWith: [...permissionsIn(seenWith)],
      undoId: undoIdOf(db),
      change: { before, after },
    })),
  );
}

export const writeAuditEntry = (context: Writer, entry: Entry) => writeAuditEntries(context, [entry]);
