import { inArray, sql } from 'drizzle-orm';
import { BATCH_ROWS, rowsOf } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { attendanceSummaries, factRevisions } from '@/server/db/schema/attendance';
import { employees } from '@/server/db/schema/employees';
import { factChanges } from '@/server/db/schema/fact-changes';
import { messages } from '@/server/db/schema/messages';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import type { Context } from '@/server/services/context';
import { holdsForEveryone, SEES_PAY } from '@/shared/access';
import { batchesOf } from '@/shared/collections';
import type { Obstacle, Part } from './parts';

/** A masterlist's own tables, which are checked row by row, and those that only signing in or recording fills. */
const GOES_WITH_THEM = [
  'employees',
  'employments',
  'employee_terms',
  'employee_rates',
  'employee_schedules',
  'employee_offices',
  'opening_balances',
  'terminal_numbers',
  'own_amounts',
  'import_matches',
  'sessions',
  'devices',
  'one_time_codes',
  'announcement_reads',
  'media',
  'undo_parts',
  'pay_changes',
  'checked_accounts',
  'submitted_accounts',
  'roster_sheet_matches',
];

const REASONS: Record<string, string> = {
  punches: 'They have punched since.',
  requests: 'A request names them now.',
  approval_chains: 'An approval chain names them now.',
  stand_ins: 'They have a stand-in now, or are one.',
  leave_entries: 'They have been given a leave balance since.',
  roster_entries: 'They have been rostered since.',
  roster_drafts: 'They are in the roster’s draft now.',
  reference_photos: 'Their face has been enrolled since.',
  offered_photos: 'They have sent a photo for enrolment since.',
  day_reviews: 'One of their days has been reviewed since.',
  time_totals: 'Totals of their time have been entered since.',
};

const REASONS_WITH_PAY: Record<string, string> = {
  ...REASONS,
  earnings: 'They have been given an earning since.',
  deductions: 'They have been given a loan or deduction since.',
  adjustments: 'They have been given an adjustment since.',
};

/** What has been built on people whom the change added. It asks the database, so that a new table can't be forgotten. */
export async function findUsesOfNewPeople({ db, caller }: Context, parts: Part[]) {
  const reasons = holdsForEveryone(caller.access, SEES_PAY) ? REASONS_WITH_PAY : REASONS;
  const ids = employeeIdsOf(parts.filter(({ isNew }) => isNew));
  if (!ids.length) return [];
  const references = await rowsOf<{ tableName: string; columnName: string }>(
    db,
    sql`select table_name as tableName, column_name as columnName from information_schema.key_column_usage
        where table_schema = database() and referenced_table_name = 'employees' and table_name not in ${GOES_WITH_THEM}
        order by table_name <> 'punches', table_name not in ${Object.keys(reasons)}, table_name`,
  );
  const obstacles: Obstacle[] = [];
  for (const { tableName, columnName } of references) {
    const column = sql.identifier(columnName);
    const used = await rowsOf<{ employeeId: string }>(
      db,
      sql`select distinct ${column} as employeeId from ${sql.identifier(tableName)} where ${column} in (${sql.param(ids)})`,
    );
    const reason = reasons[tableName] ?? 'More has been added to their record since.';
    obstacles.push(...used.map(({ employeeId }) => ({ employeeId, reason })));
  }
  return obstacles;
}

/** Their sessions, devices and codes go with their row. */
export async function removeNewPeople(db: Db, parts: Part[]) {
  for (const ids of batchesOf(employeeIdsOf(parts.filter(({ isNew }) => isNew)), BATCH_ROWS)) {
    await db.delete(employees).where(inArray(employees.id, ids));
    // These have no foreign key.
    for (const table of [messages, factChanges, factRevisions, attendanceSummaries])
      await db.delete(table).where(inArray(table.employeeId, ids));
  }
}
