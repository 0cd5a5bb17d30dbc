import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { employeeOffices, employeeRates, employees, employeeSchedules } from '@/server/db/schema/employees';
import { employeeTerms, employments } from '@/server/db/schema/employments';
import { terminalNumbers } from '@/server/db/schema/imports';
import { leaveEntries } from '@/server/db/schema/leave';
import { itemEntries, ownAmounts } from '@/server/db/schema/pay-catalogue';
import { deductions, earnings, openingBalances } from '@/server/db/schema/pay-items';
import { remoteArrangements } from '@/server/db/schema/remote-work';
import { rosterEntries } from '@/server/db/schema/roster';
import { timeTotals } from '@/server/db/schema/time-totals';
import type { ReplacedRow } from '@/server/db/stored/undo';
import type { UndoKind } from '@/shared/api/undo';

export type TableName = ReplacedRow['table'];

interface Tracking<Field = string> {
  /** What HR calls a row. */
  noun: string;
  owner?: Field;
  /** What tells a person's rows apart. */
  key: Field[];
  /** These follow from other facts, so a change to them is nobody's edit. */
  unwatched?: Field[];
  /** The day from which a row affects time or its pay. */
  dated?: Field;
  /** A later row builds on the earlier ones, so one that was added since counts as an edit. */
  isTimeline?: boolean;
  /** Each field stands alone, so only an edit of a field that the change set counts. */
  byField?: boolean;
}

const tracked = <Table extends MySqlTable>(table: Table, tracking: Tracking<keyof Table['$inferSelect'] & string>) => ({
  table,
  owner: 'employeeId',
  ...tracking,
});

export const TRACKED: Record<TableName, Tracking & { table: MySqlTable; owner: string }> = {
  employees: tracked(employees, {
    noun: 'employee record',
    owner: 'id',
    key: [],
    unwatched: [
      'version',
      'invitedOn',
      'language',
      'faceEnrolled',
      'payGroupId',
      'department',
      'position',
      'employerId',
    ],
    byField: true,
  }),
  employments: tracked(employments, { noun: 'employment', key: ['id'], isTimeline: true }),
  terms: tracked(employeeTerms, {
    noun: 'employment term',
    key: ['term', 'from'],
    unwatched: ['planned'],
    dated: 'from',
    isTimeline: true,
  }),
  rates: tracked(employeeRates, { noun: 'rate', key: ['from'], dated: 'from', isTimeline: true }),
  schedules: tracked(employeeSchedules, { noun: 'schedule', key: ['from'], dated: 'from', isTimeline: true }),
  offices: tracked(employeeOffices, { noun: 'office assignment', key: ['officeId'], isTimeline: true }),
  terminalNumbers: tracked(terminalNumbers, { noun: 'terminal number', key: ['officeId', 'terminalNo'] }),
  openingBalances: tracked(openingBalances, { noun: 'opening balance', key: ['year', 'employerId'] }),
  leaveEntries: tracked(leaveEntries, { noun: 'leave balance', key: ['id'], dated: 'date', isTimeline: true }),
  deductions: tracked(deductions, { noun: 'deduction', key: ['id'], unwatched: ['version', 'perPeriod'] }),
  earnings: tracked(earnings, { noun: 'earning', key: ['id'], unwatched: ['version'] }),
  itemEntries: tracked(itemEntries, { noun: 'figure', key: ['date', 'payItemId'], dated: 'date' }),
  timeTotals: tracked(timeTotals, { noun: 'time total', key: ['start'], dated: 'start', isTimeline: true }),
  ownAmounts: tracked(ownAmounts, { noun: 'allowance', key: ['payItemId', 'from'], dated: 'from', isTimeline: true }),
  remoteWork: tracked(remoteArrangements, { noun: 'remote work arrangement', key: ['id'], isTimeline: true }),
  roster: tracked(rosterEntries, { noun: 'rostered day', key: ['date'], dated: 'date' }),
};

const EMPLOYMENT: TableName[] = ['employees', 'employments', 'terms', 'rates', 'schedules'];
// Opening balances follow a pay group to its employer.
const WHOLE_RECORD: TableName[] = [...EMPLOYMENT, 'offices', 'openingBalances'];

/** The tables that each kind of change can write. Punches are tagged and payments reversed, so they need none. */
export const TABLES_OF: Record<UndoKind, TableName[]> = {
  employees_import: [...WHOLE_RECORD, 'terminalNumbers', 'ownAmounts'],
  balances_import: ['openingBalances'],
  leave_import: ['leaveEntries'],
  loans_import: ['deductions'],
  earnings_import: ['earnings'],
  quantities_import: ['itemEntries'],
  quantities: ['itemEntries'],
  timesheet: [],
  totals: ['timeTotals'],
  totals_import: ['timeTotals'],
  punches_import: [],
  terminal_match: ['terminalNumbers'],
  taps_accepted: [],
  taps_discarded: [],
  bulk_change: WHOLE_RECORD,
  wage_raise: EMPLOYMENT,
  roster_copy: ['roster'],
  rotation: ['roster'],
  roster_publish: ['roster'],
  early_payment: [],
  remote_work: ['remoteWork'],
  late_punches: [],
};
