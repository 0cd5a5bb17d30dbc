import { and, eq, inArray, sql } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { approvalChains } from '@/server/db/schema/requests';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { recordHandlers } from '@/server/http/record-handlers';
import { approvalChainApi } from '@/shared/api/approval-chains';
import { REQUEST_TYPES } from '@/shared/api/requests';

export const chainHandlers = recordHandlers(approvalChainApi, {
  table: approvalChains,
  noun: 'approval chain',
  nameOf: (chain) => `${REQUEST_TYPES[chain.requestType]} chain`,
  employeeOf: (chain) => chain.employeeId,
  where: ({ search }, { db }) => [ofEmployeeMatching(db, approvalChains.employeeId, search)],
  usualOrder: [approvalChains.employeeId, approvalChains.requestType],
  unique: { approval_chains_slot: ['requestType', 'There is already a chain for this. Change or restore that one.'] },
  toColumns: (_context, { employeeId, requestType }) => ({ slot: `${employeeId ?? 'company'} ${requestType}` }),
  saveRelated: ({ db }, { tier1ApproverId, tier2ApproverId }) =>
    db
      .update(employees)
      .set({ isApprover: true, version: sql`${employees.version} + 1` })
      .where(
        and(
          inArray(employees.id, [tier1ApproverId, tier2ApproverId ?? tier1ApproverId]),
          eq(employees.isApprover, false),
        ),
      ),
  present: (_context, rows) =>
    rows.map((chain) => ({ ...chain, scope: chain.employeeId ? ('employee' as const) : ('company' as const) })),
});
