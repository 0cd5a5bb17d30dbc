import { inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { approvalChains } from '@/server/db/schema/requests';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { refuseMissingReferences } from '@/server/http/references';
import type { Context } from '@/server/services/context';
import { approvalChainApi, chainSetApi, type ChainTiers } from '@/shared/api/approval-chains';
import { REQUEST_TYPES, type RequestType } from '@/shared/api/requests';
import { loadPeople, markAsApprovers, refuseUnfitApprovers } from './people';

type Chain = typeof approvalChains.$inferSelect;

export const slotOf = (employeeId: string | null, type: RequestType) => `${employeeId ?? 'company'} ${type}`;
const nameOf = (chain: Chain) => `${REQUEST_TYPES[chain.requestType]} chain`;

const refuseUnfitTiers = (context: Context, { employeeId, tier1ApproverId, tier2ApproverId }: ChainTiers) =>
  refuseUnfitApprovers(context, employeeId, { tier1ApproverId, tier2ApproverId });

async function present(context: Context, chains: Chain[]) {
  const people = await loadPeople(
    context,
    chains.flatMap((chain) => [chain.employeeId, chain.tier1ApproverId, chain.tier2ApproverId]),
  );
  const approver = (id: string) => ({ name: people.get(id).name, active: people.canAct(id) });
  return chains.map((chain) => ({
    ...chain,
    tier1ApproverId: chain.tier1ApproverId!,
    name: nameOf(chain),
    scope: chain.employeeId ? ('employee' as const) : ('company' as const),
    employeeName: chain.employeeId && people.get(chain.employeeId).name,
    tier1: approver(chain.tier1ApproverId!),
    tier2: chain.tier2ApproverId ? approver(chain.tier2ApproverId) : null,
  }));
}

export const chainHandlers = [
  ...recordHandlers(approvalChainApi, {
    table: approvalChains,
    noun: 'approval chain',
    nameOf,
    employeeOf: (chain) => chain.employeeId,
    where: ({ search, scope, requestType }, { db }) => [
      or(
        ...[approvalChains.employeeId, approvalChains.tier1ApproverId, approvalChains.tier2ApproverId].map((column) =>
          ofEmployeeMatching(db, column, search),
        ),
      ),
      scope && (scope === 'company' ? isNull : isNotNull)(approvalChains.employeeId),
      equalsIfGiven(approvalChains.requestType, requestType),
    ],
    usualOrder: [approvalChains.employeeId, approvalChains.requestType],
    unique: { approval_chains_slot: ['requestType', 'There is already a chain for this. Change or restore that one.'] },
    async toColumns(context, fields) {
      await refuseUnfitTiers(context, fields);
      return { slot: slotOf(fields.employeeId, fields.requestType) };
    },
    async onChange({ db }, { after }) {
      if (after && !after.archived) await markAsApprovers(db, [after.tier1ApproverId, after.tier2ApproverId]);
    },
    present,
  }),

  handle(chainSetApi.set, async (context) => {
    const {
      db,
      input: { requestTypes, ...tiers },
    } = context;
    await refuseMissingReferences(db, approvalChains, tiers);
    await refuseUnfitTiers(context, tiers);
    const rows = requestTypes.map((requestType) => ({
      ...tiers,
      requestType,
      slot: slotOf(tiers.employeeId, requestType),
    }));
    const slots = rows.map(({ slot }) => slot);
    async function describeChains() {
      const chains = await present(
        context,
        await db.select().from(approvalChains).where(inArray(approvalChains.slot, slots)),
      );
      return Object.fromEntries(
        chains.map(({ name, tier1, tier2 }) => [name, tier2 ? `${tier1.name}, then ${tier2.name}` : tier1.name]),
      );
    }
    const before = await describeChains();
    await markAsApprovers(db, [tiers.tier1ApproverId, tiers.tier2ApproverId]);
    await db
      .insert(approvalChains)
      .values(rows)
      .onDuplicateKeyUpdate({ set: { ...tiers, archived: false, version: sql`${approvalChains.version} + 1` } });
    context.audit({
      subject: 'Approval chains',
      employeeId: tiers.employeeId ?? undefined,
      before,
      after: await describeChains(),
    });
  }),
];
