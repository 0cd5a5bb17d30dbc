import { z } from 'zod';
import { calendarDate, id, instant } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';

/** In words, ready to show. Null means that there was no value. */
const changedField = z.object({ field: z.string(), before: z.string().nullable(), after: z.string().nullable() });
export type ChangedField = z.output<typeof changedField>;

export const auditApi = {
  list: route({
    method: 'GET',
    path: '/admin/audit-log',
    scope: 'admin',
    permission: 'audit',
    summary: 'Search the audit log',
    input: listQuery.extend({ employeeId: id.optional(), from: calendarDate.optional(), to: calendarDate.optional() }),
    output: pageOf(
      z.object({
        id,
        at: instant,
        actor: z.string(),
        action: z.string(),
        subject: z.string().nullable(),
        changes: z.array(changedField),
        /** Given for the kinds of change that can be undone. Its plan says whether this one still can. */
        undoId: id.nullable(),
      }),
    ),
  }),
};
