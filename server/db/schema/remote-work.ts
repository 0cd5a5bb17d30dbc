import { gte, isNull, or } from 'drizzle-orm';
import { boolean, double, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { calendarDate, code, codeSet, flag, instant, primaryId } from '@/server/db/columns';
import type { CalendarDate, Weekday } from '@/shared/calendar';
import type { RemotePlace } from '@/shared/remote-work';
import { ownedByEmployee } from './employees';

/** Lets one person punch at home, or anywhere, on some shift days. */
export const remoteArrangements = mysqlTable('remote_arrangements', {
  id: primaryId(),
  employeeId: ownedByEmployee(),
  place: code<RemotePlace>().notNull(),
  /** Empty for every day. */
  weekdays: codeSet<Weekday>().notNull(),
  dateFrom: calendarDate().notNull(),
  dateTo: calendarDate(),
  allowsBrowser: boolean().notNull(),
});
export type RemoteArrangement = typeof remoteArrangements.$inferSelect;

/** Selects the arrangements that have not ended before a date. */
export const lastsUntil = (date: CalendarDate) =>
  or(isNull(remoteArrangements.dateTo), gte(remoteArrangements.dateTo, date));

export const homeZones = mysqlTable('home_zones', {
  employeeId: ownedByEmployee().primaryKey(),
  lat: double().notNull(),
  lng: double().notNull(),
  radiusM: int().notNull(),
  setAt: instant().notNull(),
});

/** The place that someone sent as their home. It takes no punch until HR approves it, and a newer one gets a new id. */
export const offeredHomes = mysqlTable('offered_homes', {
  id: primaryId(),
  employeeId: ownedByEmployee().unique('offered_homes_employee'),
  lat: double().notNull(),
  lng: double().notNull(),
  accuracyM: double().notNull(),
  fromBrowser: flag(),
  sentAt: instant().notNull(),
});
