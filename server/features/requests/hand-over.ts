import { and, eq, sql } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import { employeeName, employees } from '@/server/db/schema/employees';
import { approvalChains as chains, requests, type StoredRequest } from '@/server/db/schema/requests';
import { chainsInReach, isChainInUse, reportsTo } from '@/server/features/employees/approving';
import { awaitsApprover, namesApprover } from '@/server/features/employees/consequences';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { reviseEmployees } from '@/server/features/employees/revise';
import { setSupervisors } from '@/server/features/employees/supervisors';
import { handle, type RequestContext } from '@/server/http/handler';
import { namedTier } from '@/server/rules/requests/decision';
import { type Change, writeAuditEntries } from '@/server/services/audit';
import { lockPeople } from '@/server/services/lock-people';
import { inReach, refuseOutOfReach } from '@/server/services/reach';
import { approverApi, type Duty } from '@/shared/api/approvers';
import { idsOf } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { sumOf } from '@/shared/money';
import { auditEntryOf } from './audit-entry';
import { presentChains } from './chains';
import { moveOn } from './decide';
import { findApprover } from './duties';
import { recordEvent } from './events';
import { lockRequest, requestsInReach } from './lookup';
import { sendDigests } from './notices';
import { loadPeople, markAsApprovers, nameableAmong, partiesTo, refuseUnfitApprovers } from './people';

type HandOver = RequestContext<typeof approverApi.handOver>;
type Approver = Awaited<ReturnType<typeof findApprover>>;
/** Each gives one audit entry for each thing that it moved. */
type Mover = (context: HandOver, approver: Approver) => Promise<Change[]>;

const moveRequests: Mover = async (context, approver) => {
  const { db, actor } = context;
  const { successorId, remark } = context.input;
  const awaiting = await db
    .select({ id: requests.id })
    .from(requests)
    .where(and(awaitsApprover(approver.id), requestsInReach(context)))
    .orderBy(requests.employeeId);
  const changes: Change[] = [];
  const nowTheirs: StoredRequest[] = [];
  for (const { id } of awaiting) {
    const { employee, request } = await lockRequest(db, id);
    const turn = namedTier(request);
    const tier = turn?.approverId === approver.id ? turn.tier : 2;
    const column = tier === 1 ? 't1ApproverId' : 't2ApproverId';
    if (!turn || request[column] !== approver.id || partiesTo(request).includes(successorId)) continue;
    const after = await moveOn(context, request, { [column]: successorId });
    const event = { kind: 'reassigned', tier, actorId: actor.employeeId, assigneeId: successorId, remark } as const;
    await recordEvent(context, after, event, { inDigest: true });
    changes.push(auditEntryOf({ employee, before: request, after, remark }));
    if (tier === turn.tier) nowTheirs.push(after);
  }
  await sendDigests(context, nowTheirs, (theirs, queue) => [
    'requests_handed_over',
    theirs.length,
    queue,
    approver.name,
  ]);
  return changes;
};

const moveChains: Mover = async (context, approver) => {
  const { db } = context;
  const { successorId } = context.input;
  const naming = await db
    .select()
    .from(chains)
    .where(and(namesApprover(approver.id), isChainInUse(context), chainsInReach(context)));
  const movable = naming.filter(
    ({ employeeId, tier1ApproverId, tier2ApproverId }) =>
      ![employeeId, tier1ApproverId, tier2ApproverId].includes(successorId),
  );
  const changes: Change[] = [];
  for (const tier of ['tier1ApproverId', 'tier2ApproverId'] as const) {
    const moved = movable.filter((chain) => chain[tier] === approver.id);
    await db
      .update(chains)
      .set({ [tier]: successorId, version: sql`${chains.version} + 1` })
      .where(and(isAmong(chains.id, idsOf(moved)), eq(chains[tier], approver.id)));
    for (const { name, appliesTo, employeeId } of await presentChains(context, moved))
      changes.push({
        subject: `${name} (${appliesTo})`,
        employeeId: employeeId ?? undefined,
        before: { [tier]: approver.id },
        after: { [tier]: successorId },
      });
  }
  if (changes.length) await markAsApprovers(db, [successorId]);
  return changes;
};

async function isBelow({ db }: HandOver, id: string, superiorId: string) {
  let above: string | null = id;
  while (above && above !== superiorId) above = (await findEmployee(db, above)).supervisorId;
  return above !== null;
}

/** A successor from within the team rises to the top of it: into a leaver's place, or else just under the approver. */
async function newSupervisorOfSuccessor(context: HandOver, approver: Approver) {
  const { id, active, separatedOn, supervisorId: above } = approver;
  const wanted = active && !separatedOn ? id : above;
  if (!wanted) return null;
  const { canAct } = await loadPeople(context, [wanted]);
  if (!canAct(wanted)) return null;
  if ((await nameableAmong(context, [wanted]))(wanted)) return wanted;
  throw invalid({ successorId: 'They would report to someone whom you don’t look after. Ask an owner to hand over.' });
}

const moveReports: Mover = async (context, approver) => {
  const { db } = context;
  const { successorId } = context.input;
  const { id, supervisorId } = employees;
  const isMovable = and(reportsTo(context, approver.id), inReach(context), inReach(context, 'people'));
  await lockPeople(db, idsOf(await db.select({ id }).from(employees).where(isMovable)));
  const reports = await db.select({ id, name: employeeName, before: supervisorId }).from(employees).where(isMovable);
  const lines = reports
    .filter((report) => report.id !== successorId)
    .map((report) => ({ ...report, supervisorId: successorId as string | null }));
  if (reports.length && (await isBelow(context, successorId, approver.id))) {
    await refuseOutOfReach(context, successorId, { needed: 'people' });
    const successor = await findEmployee(db, successorId, { lock: true });
    const staysPut = successor.supervisorId === approver.id && approver.active && !approver.separatedOn;
    if (!staysPut)
      lines.push({
        id: successorId,
        name: nameOf(successor),
        before: successor.supervisorId,
        supervisorId: await newSupervisorOfSuccessor(context, approver),
      });
  }
  await setSupervisors(context, lines);
  await reviseEmployees(db, idsOf(lines));
  return lines.map((line) => ({
    subject: line.name,
    employeeId: line.id,
    before: { supervisorId: line.before },
    after: { supervisorId: line.supervisorId },
  }));
};

const MOVERS: Record<Duty, Mover> = { requests: moveRequests, chains: moveChains, reports: moveReports };

export const handOverHandler = handle(approverApi.handOver, async (context) => {
  const { id, successorId, remark } = context.input;
  const duties = [...new Set(context.input.duties)];
  const approver = await findApprover(context, id);
  if (successorId === id) throw invalid({ successorId: 'Choose someone other than the approver.' });
  await refuseUnfitApprovers(context, null, { successorId });

  const moved = { requests: 0, chains: 0, reports: 0 };
  const by = { action: approverApi.handOver.summary, actorId: context.actor.employeeId };
  for (const duty of duties) {
    const changes = await MOVERS[duty](context, approver);
    moved[duty] = changes.length;
    await writeAuditEntries(
      context,
      changes.map((change) => ({ ...change, ...by })),
    );
  }
  context.audit({ subject: approver.name, employeeId: id, after: { successorId, ...moved, remark } });
  return { moved, leftOut: sumOf(duties, (duty) => Math.max(0, approver.duties[duty] - moved[duty])) };
});
