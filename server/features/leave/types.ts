import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { leaveEntries, type LeaveType, leaveTypes } from '@/server/db/schema/leave';
import { requests } from '@/server/db/schema/requests';
import { recordHandlers } from '@/server/http/record-handlers';
import type { DatedTerms } from '@/server/rules/requests/leave-credits';
import { today } from '@/server/services/context';
import { creditTerms, hasCredits, leaveTypeApi, type leaveTypeFields } from '@/shared/api/leave';
import type { CalendarDate } from '@/shared/calendar';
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

/** New terms replace those from their date onward. */
function termsAfter(held: DatedTerms[], fields: Fields, date: CalendarDate): DatedTerms[] {
  const terms = creditTerms.parse(fields);
  if (held.length && !fields.effectiveFrom && isDeepStrictEqual(terms, creditTerms.parse(held.at(-1)))) return held;
  const from = fields.effectiveFrom ?? date;
  return [...held.filter((earlier) => earlier.from < from), { ...terms, from }];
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
    if (before) await protectApprovedDays(context.db, before, fields);
    return {
      convertible: fields.convertible && hasCredits(fields.grant),
      terms: termsAfter(before?.terms ?? [], fields, today(context)),
    };
  },
  present: (_context, types) => types.map((type) => ({ ...type, ...type.terms.at(-1)! })),
});
