import { type Change, writeAuditEntries } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { batchesOf } from '@/shared/collections';
import { countOf } from '@/shared/format';
import type { Actor, RequestContext } from './handler';

/** A year of days for more people than this could pass the database's limit on one statement. */
const PEOPLE_PER_WRITE = 50;

export type AuditingContext = Context & Pick<RequestContext, 'audit'> & { actor: Actor };

/** Puts each person's change in their own history. Where there are several, the request's own entry holds the summary. */
export async function auditPeople(
  context: AuditingContext,
  changes: Change[],
  bulk: { action: string; summary: object },
) {
  if (changes.length === 1) return context.audit(changes[0]!);
  const by = { action: bulk.action, actorId: context.actor.employeeId };
  for (const batch of batchesOf(changes, PEOPLE_PER_WRITE))
    await writeAuditEntries(
      context,
      batch.map((change) => ({ ...change, ...by })),
    );
  context.audit({ subject: countOf(changes.length, 'employee'), after: bulk.summary });
}
