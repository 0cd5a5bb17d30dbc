import { mysqlTable } from 'drizzle-orm/mysql-core';
import { code, instant, primaryId, words } from '@/server/db/columns';
import type { DeletionStatus } from '@/shared/api/privacy';
import { ownedByEmployee } from './employees';

export const deletionRequests = mysqlTable('deletion_requests', {
  id: primaryId(),
  employeeId: ownedByEmployee(),
  status: code<DeletionStatus>().notNull(),
  reason: words(500),
  askedAt: instant().notNull(),
  decidedAt: instant(),
  remark: words(500),
});
