import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { leaveEntries, type LeaveType, leaveTypes } from '@/server/db/schema/leave';
import { requests } from '@/server/db/schema/requests';
import { recordHandlers } from '@/server/http/record-handlers';
import { reviseTerms } from '@/server/rules/dated-terms';
import { today } from '@/server/services/context';
import { creditTerms, hasCredits, leaveTypeApi, type leaveTypeFields } from '@/shared/api/leave';
import { invalid, notFound } from '@/shared/contract/api-error';

type Fields = z.output<typeof leaveTypeFields>;

export async function findLeaveType(db: Db, id: string): Promise<LeaveType> {
  const [type] = await db.select().from(leaveTypes).where(eq(leaveTypes.id, id));
  if (!type) throw notFound('leave type');
  return type;
}

async function protectApprovedDays(db: Db, before: LeaveType, fields: Fields) {
  const changed = (['paid', 'calendarDays'] as const).find((field) => fields[field] !== before[field]);
  if (changed && (await db.$count(requests, and(eq(requests.leaveTypeId, before.id), eq(requests.status, 'approved')))))
    throw invalid({ [changed]: 'This would change leave that is already approved. Add a new leave type instead.' });
}

export const leaveTypeHandlers = recordHandlers(leaveTypeApi, {
  table: leaveTypes,
  noun: 'leave type',
  nameOf: (type) => type.name,
  where: ({ search }) => [matching(search, [leaveTypes.name])],
  usualOrder: [leaveTypes.name],
  sortable: { name: leaveTypes.name },
  unique: { leave_types_name: ['name', 'Another leave type has this name.'] },
  usedBy: [
    [requests.leaveTypeId, 'request'],
    [leaveEntries.leaveTypeId, 'ledger entry', 'ledger entries'],
  ],
  async toColumns(context, fields, before) {
    const { effectiveFrom } = fields;
    const terms = creditTerms.parse(fields);
    const convertible = fields.convertible && hasCredits(terms.grant);
    if (!before) return { convertible, terms: [{ ...terms, from: effectiveFrom ?? today(context) }] };
    await protectApprovedDays(context.db, before, fields);
    const revised = reviseTerms(before.terms, terms, { effectiveFrom, today: today(context) });
    return { convertible, terms: revised?.history ?? before.terms };
  },
  present: (_context, types) => types.map((type) => ({ ...type, ...type.terms.at(-1)! })),
});
