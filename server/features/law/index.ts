import { and, eq, min } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { lawTables } from '@/server/db/schema/law';
import { payGroups } from '@/server/db/schema/pay-groups';
import { markGroupChanged } from '@/server/features/pay-groups/members';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { type Feature, handle } from '@/server/http/handler';
import { ratesBelowTheLaw } from '@/server/rules/statutory/premium-minimums';
import { markFactsChanged, markPayChanged } from '@/server/services/fact-changes';
import { ofPayGroupsInReach, refusePayGroupOutOfReach } from '@/server/services/reach';
import { addLawTableApi, LAW_KINDS, lawApi, type LawKind, type SentPremiums } from '@/shared/api/law';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { conflict, noEffect, notFound } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { groupPremiumHandlers } from './group-premiums';
import { loadLaw } from './tables';

async function checkedPremiums(db: Db, sent: SentPremiums) {
  const inForce = inForceOn((await loadLaw(db)).premiums, sent.from)!;
  const table = {
    ...sent,
    restDayWorkNeedsApproval: sent.restDayWorkNeedsApproval ?? inForce.restDayWorkNeedsApproval,
    suspensionPaidAfterMin: sent.suspensionPaidAfterMin ?? inForce.suspensionPaidAfterMin,
  };
  const unlawful = sent.belowLawConfirmed ? [] : ratesBelowTheLaw(table);
  if (unlawful.length) throw conflict('below_legal_minimum', unlawful.join(' '));
  return table;
}

/** Only premium rates reach back into posted periods. */
const markTableChanged = (db: Db, kind: LawKind, from: CalendarDate) =>
  (kind === 'premiums' ? markFactsChanged : markPayChanged)(db, 'everyone', from);

/** Premium rates also judge days that no payroll pays, and a wage order replaces only its own region's. */
async function refuseIfNeverInForce(db: Db, kind: LawKind, from: CalendarDate) {
  if (kind === 'premiums' || kind === 'minimumWages') return;
  const [first] = await db.select({ start: min(payGroups.firstPeriodStart) }).from(payGroups);
  const next = (await loadLaw(db))[kind].find((table) => table.from > from);
  if (next && first?.start && next.from <= first.start)
    throw noEffect('from', `The table from ${formatDate(next.from)} would replace this before your first pay period.`);
}

const addTable = (kind: LawKind) =>
  handle(addLawTableApi[kind], async ({ db, input, audit }) => {
    const figures = 'belowLawConfirmed' in input ? await checkedPremiums(db, input) : input;
    await refuseIfNeverInForce(db, kind, input.from);
    const id = newId();
    await db.insert(lawTables).values({ id, kind, figures });
    await markTableChanged(db, kind, input.from);
    audit({ subject: input.source, after: figures });
    return { id };
  });

export const law: Feature = {
  handlers: [
    handle(lawApi.get, ({ db }) => loadLaw(db)),
    ...codesOf(LAW_KINDS).map(addTable),
    ...groupPremiumHandlers,

    handle(lawApi.remove, async ({ db, input, audit }) => {
      const [table] = await db.select().from(lawTables).where(eq(lawTables.id, input.id));
      if (!table) throw notFound('table');
      await db.delete(lawTables).where(eq(lawTables.id, table.id));
      await markTableChanged(db, table.kind, table.figures.from);
      audit({ subject: table.figures.source, before: table.figures, after: undefined });
    }),

    handle(lawApi.contributionCutoffs, (context) =>
      context.db
        .select()
        .from(payGroups)
        .where(and(eq(payGroups.archived, false), ofPayGroupsInReach(context, payGroups.id)))
        .orderBy(payGroups.name),
    ),

    handle(lawApi.setContributionCutoff, async (context) => {
      const { db, audit } = context;
      const { id, contributionsOn } = context.input;
      refusePayGroupOutOfReach(context, id);
      const group = await findPayGroup(db, id);
      await db.update(payGroups).set({ contributionsOn }).where(eq(payGroups.id, id));
      await markGroupChanged(db, group);
      audit({
        subject: group.name,
        payGroupId: id,
        before: { contributionsOn: group.contributionsOn },
        after: { contributionsOn },
      });
    }),
  ],
};
