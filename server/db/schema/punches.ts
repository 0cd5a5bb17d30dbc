import { double, index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { calendarDate, code, exactText, flag, instant, json, primaryId, uuid, words } from '@/server/db/columns';
import { storedReviewMarks } from '@/server/db/stored/punches';
import type { TurnSide } from '@/shared/api/face-check';
import type { Punch, PunchType, RejectReason } from '@/shared/api/punches';
import type { RemotePlace } from '@/shared/remote-work';
import { employeeReference } from './employees';
import { offices } from './offices';

export const punches = mysqlTable(
  'punches',
  {
    id: primaryId(),
    employeeId: employeeReference().notNull(),
    type: code<PunchType>().notNull(),
    /** The time that counts: `capturedAt`, corrected for the phone's skew. */
    at: instant().notNull(),
    status: code<Punch['status']>().notNull(),
    rejectReason: code<RejectReason>(),
    /** With `too_dark`: the light was behind the person. */
    backlit: flag(),
    /** For one that was rejected for its age, its clock or a revoked kiosk: what its place and face checks found. */
    otherChecks: code<'waiting' | 'passed' | RejectReason>(),
    source: code<Punch['source']>().notNull(),
    /** The terminal's log did not say in or out, or said it wrongly, so `type` is read again from the shifts. */
    typeInferred: flag(),
    /** The number that its office's terminal logged it under. Punches imported before 1.2.0 have none. */
    terminalNo: words(20),
    /** The import that brought it, so that undoing the import needs no copy of it. */
    importId: uuid(),
    /** The timesheet's day that it was typed in. Typing that day again replaces it. */
    sheetDate: calendarDate(),
    receivedAt: instant().notNull(),
    capturedAt: instant(),
    deviceId: exactText(),
    kioskId: uuid(),
    lat: double(),
    lng: double(),
    accuracyM: double(),
    officeId: uuid().references(() => offices.id),
    /** In place of an office. At home, the distance is from the home zone. */
    remotePlace: code<RemotePlace>(),
    distanceM: double(),
    selfieId: uuid(),
    faceScore: double(),
    liveness: double(),
    turnPhotoId: uuid(),
    /** The side that the server asked for. */
    turnSide: code<TurnSide>(),
    /** Why HR was asked to look. They stay after HR has. */
    marks: json(storedReviewMarks),
    inReview: flag(),
    /** Goes up with each change of its result, so that a decision can name what it was made on. */
    version: int().notNull().default(1),
    /** HR's reason for entering, voiding or accepting it. */
    note: words(500),
  },
  (table) => [
    // Covers all that a cutoff reads.
    index('punches_by_employee').on(
      table.employeeId,
      table.at,
      table.status,
      table.type,
      table.typeInferred,
      table.officeId,
    ),
    index('punches_by_status').on(table.status, table.at, table.source),
    index('punches_by_office').on(table.officeId, table.at),
    index('punches_in_review').on(table.inReview),
    index('punches_by_refusal').on(table.rejectReason, table.at),
  ],
);
export type StoredPunch = typeof punches.$inferSelect;

export const isWithHr = ({ status, inReview }: StoredPunch) => status === 'rejected' && inReview;

/** By its employee, by a kiosk, or unasked, for its age or clock. */
export const wasSentToHr = ({ marks, otherChecks }: StoredPunch) =>
  otherChecks !== null || !!marks?.some((mark) => mark === 'appealed' || mark === 'rejected_at_kiosk');
