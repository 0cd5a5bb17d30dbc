import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import { readPage } from '@/server/db/paging';
import { apiKeys, isActiveOwnerOn, roleGrants } from '@/server/db/schema/access';
import { employeeName, employees } from '@/server/db/schema/employees';
import { accessOfKey, newApiKey } from '@/server/http/api-keys';
import { handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { ANY_STAFF, holds } from '@/shared/access';
import { apiKeyApi, formatGrants } from '@/shared/api/access';
import { invalid, notFound } from '@/shared/contract/api-error';
import { checkGrants } from './check-grants';
import { loadGrants } from './grants';

export const apiKeyHandlers = [
  handle(apiKeyApi.list, async (context) => {
    const { db, input } = context;
    const hasOwner = sql`${isActiveOwnerOn(today(context))}`.mapWith(Number);
    const { rows, total } = await readPage(
      input,
      db
        .select({ key: apiKeys, makerName: employeeName, hasOwner })
        .from(apiKeys)
        .innerJoin(employees, eq(employees.id, apiKeys.makerId))
        .orderBy(isNotNull(apiKeys.revokedAt), desc(apiKeys.id)),
      db.$count(apiKeys),
    );
    const keyIds = rows.map(({ key }) => key.id);
    const grantsOf = await loadGrants(db, 'apiKeyId', keyIds);
    const statusOf = (row: (typeof rows)[number]) => {
      if (row.key.revokedAt) return 'revoked' as const;
      return row.hasOwner ? ('working' as const) : ('stopped' as const);
    };
    return {
      rows: rows.map((row) => ({
        ...row.key,
        makerName: row.makerName,
        grants: grantsOf(row.key.id),
        status: statusOf(row),
      })),
      total,
    };
  }),

  handle(apiKeyApi.create, async ({ db, clock, actor, audit, input: { name, grants } }) => {
    if (await db.$count(apiKeys, and(eq(apiKeys.name, name), isNull(apiKeys.revokedAt))))
      throw invalid({ name: 'Another key has this name, and the audit log must tell them apart.' });
    await checkGrants(db, grants);
    const id = newId();
    const { token, tokenHash } = newApiKey();
    await db.insert(apiKeys).values({ id, name, tokenHash, makerId: actor.employeeId, madeAt: clock.now() });
    await insertAll(
      db,
      roleGrants,
      grants.map((grant) => ({ ...grant, apiKeyId: id })),
    );
    if (!holds(await accessOfKey(db, id), ANY_STAFF))
      throw invalid({ 'grants.0.role': 'All that this role does needs a person, so the key could do nothing.' });
    const grantsOf = await loadGrants(db, 'apiKeyId', [id]);
    audit({ subject: name, after: { roles: formatGrants(grantsOf(id)) } });
    return { id, token };
  }),

  // The row stays, so that the audit log can still name it.
  handle(apiKeyApi.revoke, async ({ db, clock, audit, input: { id } }) => {
    const [key] = await db.select().from(apiKeys).where(eq(apiKeys.id, id)).for('update');
    if (!key) throw notFound('API key');
    const grantsOf = await loadGrants(db, 'apiKeyId', [id]);
    await db
      .update(apiKeys)
      .set({ revokedAt: key.revokedAt ?? clock.now() })
      .where(eq(apiKeys.id, id));
    await db.delete(roleGrants).where(eq(roleGrants.apiKeyId, id));
    audit({ subject: key.name, before: { roles: formatGrants(grantsOf(id)) }, after: { roles: formatGrants([]) } });
  }),
];
