import { and, inArray, or, sql } from 'drizzle-orm';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { offices } from '@/server/db/schema/offices';
import { approvalChains, type StoredChain } from '@/server/db/schema/requests';
import { chainsInReach, isChainInUse } from '@/server/features/employees/approving';
import { namesApprover } from '@/server/features/employees/consequences';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { refuseMissingReferences } from '@/server/http/references';
import type { Context } from '@/server/services/context';
import { reachOf, refuseOutOfReach } from '@/server/services/reach';
import { covers, departmentKey } from '@/shared/access';
import {
  approvalChainApi,
  CHAIN_SCOPES,
  type ChainAudience,
  chainSetApi,
  type ChainTiers,
  scopeOf,
  type Superior,
  SUPERIORS,
} from '@/shared/api/approval-chains';
import { isScheduleRequest, REQUEST_TYPES, type RequestType } from '@/shared/api/requests';
import { byId } from '@/shared/collections';
import { forbidden } from '@/shared/contract/api-error';
import { loadPeople, markAsApprovers, refuseUnfitApprovers } from './people';
import { OF_SCOPE } from './routing';
import { typesOfferedTo } from './types';

export function slotOf({ employeeId, department, officeId }: Partial<ChainAudience>, type: RequestType) {
  const audience = department ? `department ${departmentKey(department)}` : (employeeId ?? officeId ?? 'company');
  return `${audience} ${type}`;
}

const nameOf = (chain: StoredChain) => `${REQUEST_TYPES[chain.requestType]} chain`;

async function refuseAudienceOutOfReach(context: Context, { employeeId, department, officeId }: ChainAudience) {
  if (employeeId) return refuseOutOfReach(context, employeeId);
  const reach = reachOf(context);
  if (covers(reach, 'offices', officeId) || covers(reach, 'departments', department)) return;
  throw forbidden('This chain could govern people whom you don’t look after. Ask an owner to set it.');
}

/** Checks a chain, and gives it as it is stored. */
async function checked(context: Context, tiers: ChainTiers, before?: StoredChain): Promise<ChainTiers> {
  const { employeeId, tier1ApproverId, tier2ApproverId } = tiers;
  const alreadyNamed = before && [before.tier1ApproverId, before.tier2ApproverId];
  await refuseAudienceOutOfReach(context, tiers);
  await refuseMissingReferences(context.db, approvalChains, tiers);
  await refuseUnfitApprovers(context, employeeId, { tier1ApproverId, tier2ApproverId }, alreadyNamed);
  return {
    ...tiers,
    tier1Superior: tier1ApproverId ? null : tiers.tier1Superior,
    tier2Superior: tier2ApproverId ? null : tiers.tier2Superior,
  };
}

export async function presentChains(context: Context, chains: StoredChain[]) {
  const people = await loadPeople(
    context,
    chains.flatMap((chain) => [chain.employeeId, chain.tier1ApproverId, chain.tier2ApproverId]),
  );
  const officeIds = chains.flatMap(({ officeId }) => officeId ?? []);
  const places = byId(await context.db.select().from(offices).where(inArray(offices.id, officeIds)));
  function approver(id: string | null, superior: Superior | null) {
    if (id) return { name: people.get(id).name, active: people.canAct(id) };
    return superior && { name: SUPERIORS[superior], active: true };
  }
  return chains.map((chain) => {
    const employeeName = chain.employeeId && people.get(chain.employeeId).name;
    const department = chain.department && `Department: ${chain.department}`;
    const office = chain.officeId && `Office: ${places.get(chain.officeId)?.name}`;
    return {
      ...chain,
      name: nameOf(chain),
      scope: scopeOf(chain),
      appliesTo: employeeName ?? department ?? office ?? CHAIN_SCOPES.company,
      employeeName,
      tier1: approver(chain.tier1ApproverId, chain.tier1Superior)!,
      tier2: approver(chain.tier2ApproverId, chain.tier2Superior),
    };
  });
}

function matchingChains({ db }: Context, search: string | undefined) {
  if (!search) return undefined;
  const { employeeId, department, officeId, tier1ApproverId, tier2ApproverId } = approvalChains;
  return or(
    ...[employeeId, tier1ApproverId, tier2ApproverId].map((column) => ofEmployeeMatching(db, column, search)),
    matching(search, [department]),
    inArray(
      officeId,
      db
        .select({ id: offices.id })
        .from(offices)
        .where(matching(search, [offices.name])),
    ),
  );
}

export const chainHandlers = [
  ...recordHandlers(approvalChainApi, {
    table: approvalChains,
    noun: 'approval chain',
    nameOf,
    employeeOf: (chain) => chain.employeeId,
    reach: chainsInReach,
    where: ({ search, scope, requestType, approverId }, context) => [
      matchingChains(context, search),
      scope && OF_SCOPE[scope],
      equalsIfGiven(approvalChains.requestType, requestType),
      approverId ? and(namesApprover(approverId), isChainInUse(context)) : undefined,
    ],
    usualOrder: [
      approvalChains.employeeId,
      approvalChains.department,
      approvalChains.officeId,
      approvalChains.requestType,
    ],
    unique: { approval_chains_slot: ['requestType', 'There is already a chain for this. Change or restore that one.'] },
    toColumns: async (context, fields, before) => ({
      ...(await checked(context, fields, before)),
      slot: slotOf(fields, fields.requestType),
    }),
    async onChange({ db }, { after }) {
      if (after && !after.archived) await markAsApprovers(db, [after.tier1ApproverId, after.tier2ApproverId]);
    },
    present: presentChains,
  }),

  handle(chainSetApi.set, async (context) => {
    const { db } = context;
    const usualTypes = (await typesOfferedTo(db, context.actor)).filter((type) => !isScheduleRequest({ type }));
    const { requestTypes = usualTypes, scope, ...asked } = context.input;
    const tiers = await checked(context, asked);
    const rows = requestTypes.map((requestType) => ({ ...tiers, requestType, slot: slotOf(tiers, requestType) }));
    const slots = rows.map(({ slot }) => slot);
    const readChains = async () =>
      presentChains(context, await db.select().from(approvalChains).where(inArray(approvalChains.slot, slots)));
    const inWords = (chains: Awaited<ReturnType<typeof readChains>>) =>
      Object.fromEntries(
        chains.map(({ name, tier1, tier2 }) => [name, tier2 ? `${tier1.name}, then ${tier2.name}` : tier1.name]),
      );
    const before = await readChains();
    await markAsApprovers(db, [tiers.tier1ApproverId, tiers.tier2ApproverId]);
    await db
      .insert(approvalChains)
      .values(rows)
      .onDuplicateKeyUpdate({ set: { ...tiers, archived: false, version: sql`${approvalChains.version} + 1` } });
    const after = await readChains();
    context.audit({
      subject: tiers.department || tiers.officeId ? `Approval chains (${after[0]!.appliesTo})` : 'Approval chains',
      employeeId: tiers.employeeId ?? undefined,
      before: inWords(before),
      after: inWords(after),
    });
  }),
];
