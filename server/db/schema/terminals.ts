import { index, int, mysqlTable, primaryKey, unique } from 'drizzle-orm/mysql-core';
import { calendarDate, code, exactText, flag, instant, primaryId, uuid, words } from '@/server/db/columns';
import type { TapHold } from '@/shared/api/terminals';
import { employees } from './employees';
import { offices } from './offices';

/** A ZKTeco terminal that HR has approved to send its taps. */
export const terminals = mysqlTable('terminals', {
  id: primaryId(),
  officeId: uuid()
    .notNull()
    .references(() => offices.id),
  name: words(60).notNull(),
  serial: words(40).notNull().unique('terminals_serial'),
  /** Null once it is revoked. */
  secretHash: exactText().unique('terminals_secret'),
  /** It has called with its present secret, so its serial number alone is refused. */
  usesSecret: flag(),
  approvedAt: instant().notNull(),
  /** It speaks the access-control dialect. */
  isAccessControl: flag(),
  firmware: words(60),
  /** Old firmware resumes each of its logs from the last stamp that it sent. */
  tapStamp: words(20),
  userStamp: words(20),
  lastHeardAt: instant(),
  /** When its present unbroken run of calls began. */
  onlineSince: instant(),
  /** When it last had nothing left to send. */
  caughtUpAt: instant(),
  /** By its latest tap that showed it. Negative if it is behind. */
  clockAheadMin: int(),
  clockReadAt: instant(),
  /** Of its latest upload that had any. They are not kept, since one may hold a password or a card's number. */
  unreadableLines: int().notNull().default(0),
  unreadableAt: instant(),
});
export type Terminal = typeof terminals.$inferSelect;

/** Serial numbers that called and were refused. Each hashes to one of a few slots, so strangers can't fill the table. */
export const terminalCallers = mysqlTable('terminal_callers', {
  slot: int().primaryKey(),
  serial: words(40).notNull(),
  lastHeardAt: instant().notNull(),
});

/** Every tap that a terminal has sent. A person's counted taps decide their punches. */
export const terminalTaps = mysqlTable(
  'terminal_taps',
  {
    id: primaryId(),
    terminalId: uuid()
      .notNull()
      .references(() => terminals.id),
    terminalNo: words(20).notNull(),
    /** By the terminal's clock. */
    stampedAt: instant().notNull(),
    pressed: code<'in' | 'out'>(),
    receivedAt: instant().notNull(),
    /** It came to the secret address. */
    proven: flag(),
    /** By the server's clock, where the terminal's was wrong and the tap was sent at once. */
    correctedAt: instant(),
    /** The day under which HR finds it. */
    date: calendarDate().notNull(),
    /** One that waits with no hold waits for its number to be matched. */
    status: code<'waiting' | 'counted' | 'discarded'>().notNull(),
    hold: code<TapHold>(),
    /** Whose it was taken to be, and at what time. Null while it waits. */
    employeeId: uuid().references(() => employees.id, { onDelete: 'cascade' }),
    at: instant(),
    /** HR's change that ended its wait. */
    undoId: uuid(),
  },
  (table) => [
    unique('terminal_taps_once').on(table.terminalId, table.stampedAt, table.terminalNo),
    index('terminal_taps_by_status').on(table.status, table.terminalId, table.date),
    index('terminal_taps_by_employee').on(table.employeeId, table.at),
  ],
);

/** What a terminal calls each of its user numbers. Nothing else of its users is kept. */
export const terminalUsers = mysqlTable(
  'terminal_users',
  {
    terminalId: uuid()
      .notNull()
      .references(() => terminals.id),
    terminalNo: words(20).notNull(),
    name: words(60),
    /** HR says that this is no employee, so its taps are kept without asking for attention. */
    ignored: flag(),
  },
  (table) => [primaryKey({ columns: [table.terminalId, table.terminalNo] })],
);

/** The latest command of each kind for a terminal, which fetches them when it polls. */
export const terminalCommands = mysqlTable(
  'terminal_commands',
  {
    id: int().primaryKey().autoincrement(),
    terminalId: uuid()
      .notNull()
      .references(() => terminals.id),
    kind: code<'history' | 'recent_taps' | 'names' | 'zone' | 'clock'>().notNull(),
    start: calendarDate(),
    end: calendarDate(),
    status: code<'queued' | 'sent' | 'done' | 'failed'>().notNull(),
    /** Firmwares spell a command differently, so one that is refused is sent again in its next spelling. */
    spelling: int().notNull().default(0),
    sendings: int().notNull().default(0),
    /** When its status last changed. */
    changedAt: instant().notNull(),
  },
  (table) => [unique('terminal_commands_kind').on(table.terminalId, table.kind)],
);
export type TerminalCommand = typeof terminalCommands.$inferSelect;
