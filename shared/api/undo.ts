import { z } from 'zod';
import type { Needed } from '@/shared/access';
import { id, instant, oneOf, withId } from '@/shared/contract/fields';
import { pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { IMPORTED_WITH } from './imports';

export const UNDO_DAYS = 30;

export const UNDO_KINDS = {
  employees_import: 'masterlist import',
  balances_import: 'import of opening balances',
  leave_import: 'import of leave balances',
  loans_import: 'import of loans',
  earnings_import: 'import of earnings',
  quantities_import: 'import of quantities',
  quantities: 'entry of quantities',
  timesheet: 'timesheet entry',
  totals: 'entry of time totals',
  totals_import: 'import of time totals',
  punches_import: 'terminal log import',
  terminal_match: 'match of terminal numbers',
  taps_accepted: 'acceptance of punches',
  taps_discarded: 'discarding of punches',
  bulk_change: 'bulk change',
  wage_raise: 'raise to the minimum wage',
  roster_copy: 'roster copy',
  rotation: 'rotation',
  roster_publish: 'publishing of the roster',
  early_payment: 'early payment',
  remote_work: 'change of remote work',
  late_punches: 'acceptance of late punches',
};
export type UndoKind = keyof typeof UNDO_KINDS;

/** An undo needs what the change needed. */
export const UNDONE_WITH: Record<UndoKind, Needed> = {
  employees_import: IMPORTED_WITH.employees,
  balances_import: IMPORTED_WITH.balances,
  leave_import: IMPORTED_WITH.leave,
  loans_import: IMPORTED_WITH.loans,
  earnings_import: IMPORTED_WITH.earnings,
  quantities_import: IMPORTED_WITH.quantities,
  quantities: 'pay',
  timesheet: 'time',
  totals: 'time',
  totals_import: IMPORTED_WITH.totals,
  punches_import: IMPORTED_WITH.punches,
  terminal_match: 'time',
  taps_accepted: 'time',
  taps_discarded: 'time',
  bulk_change: ['people', 'pay', 'roster'],
  wage_raise: 'pay',
  roster_copy: 'roster',
  rotation: 'roster',
  roster_publish: 'roster',
  early_payment: 'pay',
  remote_work: ['people', 'time'],
  late_punches: 'time',
};

/** Part of the reply of a write that can be undone. It is null if the write changed nothing. An import's is its file's id. */
export const undoable = z.object({ undoId: id.nullable() });

const undoPlan = z.object({
  /** Null for a change that was made before the upgrade. */
  kind: oneOf(UNDO_KINDS).nullable(),
  subject: z.string().nullable(),
  madeAt: instant,
  madeBy: z.string().nullable(),
  /** Why none of it can be undone. */
  refusal: z
    .object({
      code: z.enum(['already_undone', 'too_old', 'before_upgrade', 'all_blocked', 'forbidden']),
      message: z.string(),
    })
    .nullable(),
  /** For how many people it can be undone, and what that does, in words. */
  people: z.number(),
  steps: z.array(z.string()),
  /** The first of those for whom it can't. */
  blocked: pageOf(z.object({ employeeId: id, employeeName: z.string(), reason: z.string() })),
  /** Stands for everyone who is blocked. Send it to undo the change for the others. */
  leaveOut: z.string().nullable(),
});
export type UndoPlan = z.output<typeof undoPlan>;

/** The kind of change narrows it to one. */
const permission = [...new Set(Object.values(UNDONE_WITH).flat())];

export const undoApi = {
  plan: route({
    method: 'GET',
    path: '/admin/undo/:id',
    scope: 'admin',
    permission,
    summary: 'Read what undoing a change would do',
    input: withId,
    output: undoPlan,
    slow: true,
  }),
  undo: route({
    method: 'POST',
    path: '/admin/undo/:id',
    scope: 'admin',
    permission,
    summary: 'Undo a change',
    input: withId.extend({ leaveOut: z.string().max(64).nullish() }),
    output: z.object({ done: z.number(), leftOut: z.number() }),
    slow: true,
  }),
};
