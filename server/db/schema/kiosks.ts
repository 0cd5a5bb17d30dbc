import { bigint, double, index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { code, exactText, flag, instant, primaryId, sealedBytes, uuid, words } from '@/server/db/columns';
import type { PunchType, RejectReason } from '@/shared/api/punches';
import { employees, ownedByEmployee } from './employees';
import { offices } from './offices';

/** A shared tablet or phone, at which many people punch. */
export const kiosks = mysqlTable('kiosks', {
  id: primaryId(),
  officeId: uuid()
    .notNull()
    .references(() => offices.id, { onDelete: 'cascade' }),
  name: words(60).notNull(),
  /** It moves about, as a foreman's phone does, so each punch must show that it is in the office's zone. */
  carried: flag(),
  codeHash: exactText().unique('kiosks_code'),
  codeExpiresAt: instant(),
  /** This and the next three are set by pairing. */
  tokenHash: exactText().unique('kiosks_token'),
  /** The secret half of the key to which the device seals PINs. */
  pinKey: sealedBytes(),
  model: words(100),
  browser: flag(),
  lastHeardAt: instant(),
  /** Its clock less the server's, and how many punches it held, when it was last heard. */
  clockSkewMs: bigint({ mode: 'number' }).notNull().default(0),
  waiting: int().notNull().default(0),
  revokedAt: instant(),
  /** The row stays, so that its punches can still name it. */
  removed: flag(),
});
export type Kiosk = typeof kiosks.$inferSelect;

const ofKiosk = () =>
  uuid()
    .notNull()
    .references(() => kiosks.id, { onDelete: 'cascade' });

/** Uploads that are nobody's yet. */
export const kioskPhotos = mysqlTable('kiosk_photos', {
  id: primaryId(),
  kioskId: ofKiosk(),
  storedAt: instant().notNull(),
  jpeg: sealedBytes().notNull(),
});

export const kioskPins = mysqlTable('kiosk_pins', {
  employeeId: ownedByEmployee().primaryKey(),
  /** A salt and then an scrypt hash. It is sealed too, since a million PINs are soon tried. */
  saltedHash: sealedBytes().notNull(),
  setAt: instant().notNull(),
  wrongTries: int().notNull().default(0),
  pausedUntil: instant(),
});

/** Made under a number that is nobody's, or is not that of the face in the selfie. HR says whose each is. */
export const unmatchedKioskPunches = mysqlTable(
  'unmatched_kiosk_punches',
  {
    id: primaryId(),
    kioskId: ofKiosk(),
    typedNo: words(30).notNull(),
    /** Whose face it seems to be. */
    employeeId: uuid().references(() => employees.id, { onDelete: 'set null' }),
    type: code<PunchType>().notNull(),
    at: instant().notNull(),
    receivedAt: instant().notNull(),
    /** What was wrong with its time or place too. */
    rejectReason: code<RejectReason>(),
    lat: double(),
    lng: double(),
    accuracyM: double(),
    distanceM: double(),
    selfie: sealedBytes(),
    /** The row outlasts HR's decision, so that a second sending doesn't bring the punch back. */
    decided: flag(),
  },
  (table) => [index('unmatched_kiosk_punches_open').on(table.decided, table.at)],
);
