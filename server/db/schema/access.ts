import { and, eq, or, sql } from 'drizzle-orm';
import { mysqlTable } from 'drizzle-orm/mysql-core';
import { code, codeSet, exactText, instant, json, primaryId, recordColumns, uuid, words } from '@/server/db/columns';
import { storedReachValues } from '@/server/db/stored/access';
import type { Permission, ReachKind } from '@/shared/access';
import type { CalendarDate } from '@/shared/calendar';
import { employeeReference, employees } from './employees';
import { isActiveOn } from './employments';

/** Those that owners put together. The ready-made ones are code, so that they follow new permissions. */
export const roles = mysqlTable('roles', {
  ...recordColumns(),
  name: words(60).notNull().unique('roles_name'),
  permissions: codeSet<Permission>().notNull(),
});

export const apiKeys = mysqlTable('api_keys', {
  id: primaryId(),
  name: words(60).notNull(),
  tokenHash: exactText().notNull().unique('api_keys_token'),
  /** The owner who made it. What it does counts as theirs, so it can't be their second pair of eyes. */
  makerId: employeeReference().notNull(),
  madeAt: instant().notNull(),
  lastUsedAt: instant(),
  revokedAt: instant(),
});

/** Held by a person or by a key. A person who is an owner needs none: their `role` is `admin`. */
export const roleGrants = mysqlTable('role_grants', {
  id: primaryId(),
  employeeId: uuid().references(() => employees.id, { onDelete: 'cascade' }),
  apiKeyId: uuid().references(() => apiKeys.id, { onDelete: 'cascade' }),
  /** A ready-made role's code, or an id in `roles`. */
  role: code().notNull(),
  reach: code<ReachKind>().notNull(),
  within: json(storedReachValues).notNull(),
});

/** Whoever may open the admin area. */
export const holdsARole = or(
  eq(employees.role, 'admin'),
  sql`${employees.id} in (select held.employee_id from ${roleGrants} held where held.employee_id is not null)`,
)!;

export const isActiveOwnerOn = (date: CalendarDate) => and(eq(employees.role, 'admin'), isActiveOn(date))!;
