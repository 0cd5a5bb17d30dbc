import { and, not, or } from 'drizzle-orm';
import { employeeName, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { findEmployee } from '@/server/features/employees/lookup';
import { BY_NAME } from '@/server/features/schedules/people';
import { handle } from '@/server/http/handler';
import { approversFor } from '@/server/rules/requests/approvers';
import { today } from '@/server/services/context';
import { inReach, refuseOutOfReach } from '@/server/services/reach';
import { chainSetApi, scopeOf } from '@/shared/api/approval-chains';
import { groupBy } from '@/shared/collections';
import { nameableAmong } from './people';
import { haveCloserChain, inAudience, loadApprovers, loadRouting } from './routing';
import { typesOfferedTo } from './types';

const MOST_GROUPS = 8;

const previewHandler = handle(chainSetApi.preview, async (context) => {
  const { db, input: chain } = context;
  if (chain.employeeId) await refuseOutOfReach(context, chain.employeeId);
  const audience = and(isActiveOn(today(context)), inAudience(db, chain), inReach(context));
  const overridden = chain.requestTypes.map((type) => haveCloserChain(db, scopeOf(chain), type));
  const [governed, withCloserChain] = await Promise.all([
    db
      .select({ id: employees.id, name: employeeName, supervisorId: employees.supervisorId })
      .from(employees)
      .where(and(audience, or(...overridden.map(not))))
      .orderBy(...BY_NAME),
    db.$count(employees, and(audience, or(...overridden))),
  ]);

  const namedIds = [chain.tier1ApproverId, chain.tier2ApproverId];
  const people = await loadApprovers(context, governed, namedIds);
  const isNameable = await nameableAmong(context, namedIds);
  const nameOf = (id: string) =>
    namedIds.includes(id) && !isNameable(id) ? 'The named approver' : people.get(id).name;
  const routed = governed.map(({ id, name }) => ({ name, approverIds: approversFor(id, chain, people) }));
  const groups = [...groupBy(routed, ({ approverIds }) => approverIds.join()).values()]
    .map((alike) => ({
      approverNames: alike[0]!.approverIds.map(nameOf),
      people: alike.length,
      example: alike[0]!.name,
    }))
    .sort((a, b) => Math.sign(a.approverNames.length) - Math.sign(b.approverNames.length) || b.people - a.people);
  return { people: governed.length, withCloserChain, groups: groups.slice(0, MOST_GROUPS) };
});

const ofEmployeeHandler = handle(chainSetApi.ofEmployee, async (context) => {
  const routeOf = await loadRouting(context, await findEmployee(context.db, context.input.id));
  const types = await typesOfferedTo(context.db, context.actor);
  return Promise.all(
    types.map(async (requestType) => {
      const { scope, approvers } = await routeOf(requestType);
      return { requestType, scope, approverNames: approvers.map(({ name }) => name) };
    }),
  );
});

export const chainPreviewHandlers = [previewHandler, ofEmployeeHandler];
