import { eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import { groupPremiums } from '@/server/db/schema/law';
import { handle } from '@/server/http/handler';
import { refuseMissingReferences } from '@/server/http/references';
import { setsNoRate, withRates } from '@/server/rules/attendance/own-premiums';
import { isAmongGroups } from '@/server/rules/people/groups';
import { ratesBelowTheLaw } from '@/server/rules/statutory/premium-minimums';
import { LAW } from '@/server/rules/statutory/tables';
import { markFactsChanged } from '@/server/services/fact-changes';
import { reachOf } from '@/server/services/reach';
import { hasPayGroup } from '@/shared/access';
import { groupPremiumApi } from '@/shared/api/group-premiums';
import { inForceOn } from '@/shared/calendar';
import { conflict, noEffect, notFound } from '@/shared/contract/api-error';
import { refuseUnknownDepartments, withGroupNames } from './groups';
import { loadGroupPremiums } from './tables';

export const groupPremiumHandlers = [
  handle(groupPremiumApi.list, async (context) => {
    const reach = reachOf(context);
    const tables = await loadGroupPremiums(context.db);
    const visible = tables.filter(({ payGroupId }) => !payGroupId || hasPayGroup(reach, payGroupId));
    return withGroupNames(context.db, visible);
  }),

  handle(groupPremiumApi.add, async ({ db, input: { belowLawConfirmed, ...table }, audit }) => {
    await refuseMissingReferences(db, groupPremiums, table);
    await refuseUnknownDepartments(db, 'department', [table.department]);
    const unlawful = ratesBelowTheLaw(withRates(inForceOn(LAW.premiums, table.from)!, table.rates));
    if (unlawful.length && !belowLawConfirmed) throw conflict('below_legal_minimum', unlawful.join(' '));
    const earlier = (await loadGroupPremiums(db)).filter(
      (each) => each.from <= table.from && isAmongGroups(each, table),
    );
    if (setsNoRate(table.rates) && !earlier.length)
      throw noEffect('rates.night', 'Enter at least one rate in which this group differs from the company.');

    const id = newId();
    await db.insert(groupPremiums).values({ ...table, id });
    await markFactsChanged(db, 'everyone', table.from);
    audit({ subject: table.source });
    return { id };
  }),

  handle(groupPremiumApi.remove, async ({ db, input, audit }) => {
    const [table] = await db.select().from(groupPremiums).where(eq(groupPremiums.id, input.id));
    if (!table) throw notFound('table');
    await db.delete(groupPremiums).where(eq(groupPremiums.id, table.id));
    await markFactsChanged(db, 'everyone', table.from);
    audit({ subject: table.source, before: table, after: undefined });
  }),
];
