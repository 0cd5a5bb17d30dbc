import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { devices, oneTimeCodes, sessions, signInAssists } from '@/server/db/schema/accounts';
import type { Employee } from '@/server/db/schema/employees';
import { headTurns, selfieHashes } from '@/server/db/schema/face-checks';
import { importMatches } from '@/server/db/schema/imports';
import { kioskPins, unmatchedKioskPunches } from '@/server/db/schema/kiosks';
import { media } from '@/server/db/schema/media';
import { messages } from '@/server/db/schema/messages';
import { punches } from '@/server/db/schema/punches';
import { homeZones, offeredHomes } from '@/server/db/schema/remote-work';
import { requests, standIns } from '@/server/db/schema/requests';
import { rosterDrafts, rosterSheetMatches } from '@/server/db/schema/roster-board';
import { terminalUsers } from '@/server/db/schema/terminals';
import { removeAuthenticator } from '@/server/features/accounts/second-step';
import { reviseEmployees } from '@/server/features/employees/revise';
import { isUserOf } from '@/server/features/terminals/users';
import { eraseCopies } from './copies';
import { NO_SELFIE_OR_PLACE } from './retention';

/** Leaves only what time and pay records need. The caller holds the employee's lock. */
export async function erasePersonalData(db: Db, employee: Employee) {
  const { id } = employee;
  await eraseCopies(db, employee);
  await db.update(requests).set({ attachmentId: null }).where(eq(requests.employeeId, id));
  // What HR uploaded for them is theirs too, and face data goes with its reference photo.
  await db.delete(media).where(eq(media.ownerId, id));
  await db
    .update(punches)
    .set({ ...NO_SELFIE_OR_PLACE, deviceId: null, faceScore: null, liveness: null })
    .where(eq(punches.employeeId, id));
  for (const table of [standIns, selfieHashes, headTurns, sessions, devices, oneTimeCodes, signInAssists, messages])
    await db.delete(table).where(eq(table.employeeId, id));
  for (const table of [homeZones, offeredHomes]) await db.delete(table).where(eq(table.employeeId, id));
  for (const table of [kioskPins, unmatchedKioskPunches]) await db.delete(table).where(eq(table.employeeId, id));
  await db.delete(importMatches).where(eq(importMatches.employeeId, id));
  for (const table of [rosterDrafts, rosterSheetMatches]) await db.delete(table).where(eq(table.employeeId, id));
  await removeAuthenticator(db, id);
  await db.delete(terminalUsers).where(isUserOf(db, id));
  await reviseEmployees(db, [id], { email: null, phone: null, address: null, faceEnrolled: false });
}
