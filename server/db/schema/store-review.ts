import { mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { code, exactText, instant, primaryId, uuid } from '@/server/db/columns';
import type { PunchType } from '@/shared/api/punches';

/** The sign-in of an app store's reviewers. It is no employee, so no list, count or payroll can include it. */
export const reviewerCodes = mysqlTable('reviewer_codes', {
  id: primaryId(),
  codeHash: exactText().notNull(),
  expiresAt: instant().notNull(),
});

export const reviewerSessions = mysqlTable('reviewer_sessions', {
  id: primaryId(),
  codeId: uuid()
    .notNull()
    .references(() => reviewerCodes.id, { onDelete: 'cascade' }),
  tokenHash: exactText().notNull().unique('reviewer_sessions_by_token'),
});

/** They keep no place and no selfie. */
export const reviewerPunches = mysqlTable(
  'reviewer_punches',
  {
    sessionId: uuid()
      .notNull()
      .references(() => reviewerSessions.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    type: code<PunchType>().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] })],
);
