import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { oneTimeCodes } from '@/server/db/schema/accounts';
import { auditEntries } from '@/server/db/schema/audit';
import { type Employee, employees } from '@/server/db/schema/employees';
import { jobs } from '@/server/db/schema/jobs';
import { undoParts } from '@/server/db/schema/undo';
import { eraseStoredAnswers } from '@/server/http/idempotency';
import { mailJob } from '@/server/services/mail-outbox';
import type { Mail } from '@/server/services/mailer';

const ERASED = '[erased]';
const PERSONAL_FIELDS = ['email', 'phone', 'address', 'model', 'deviceId', 'photoUrl', 'attachmentUrl'];

/** The log keeps who changed which field and when, and loses the value. Gives the e-mail addresses that it held. */
async function eraseFromAuditLog(db: Db, employeeId: string) {
  const addresses: string[] = [];
  function erase(field: string, value: unknown) {
    if (typeof value !== 'string' || !PERSONAL_FIELDS.includes(field)) return value;
    if (field === 'email') addresses.push(value);
    return ERASED;
  }
  const entries = await db
    .select({ id: auditEntries.id, change: auditEntries.change })
    .from(auditEntries)
    .where(eq(auditEntries.employeeId, employeeId));
  for (const { id, change } of entries) {
    const erased = JSON.stringify(change, erase);
    if (erased !== JSON.stringify(change))
      await db
        .update(auditEntries)
        .set({ change: JSON.parse(erased) })
        .where(eq(auditEntries.id, id));
  }
  return addresses;
}

async function dropQueuedMail(db: Db, employeeId: string, addresses: string[]) {
  // An address that they once had, or tried to take, may be someone else's now.
  const taken = await db
    .select({ email: employees.email })
    .from(employees)
    .where(and(inArray(employees.email, addresses), ne(employees.id, employeeId)));
  const theirs = addresses.filter((address) => !taken.some(({ email }) => email === address));
  const queued = await db
    .select({ id: jobs.id, mail: jobs.input })
    .from(jobs)
    .where(and(eq(jobs.kind, mailJob.kind), isNotNull(jobs.input)));
  // The notice of a changed address goes to the old one, and names the new one in its text.
  const isTheirs = ({ to, text }: Mail) => [to, ...text.split(/\.?\s/)].some((word) => theirs.includes(word));
  const ids = queued.filter(({ mail }) => isTheirs(mail as Mail)).map(({ id }) => id);
  await db.delete(jobs).where(inArray(jobs.id, ids));
}

/** Erases an employee's contact details, devices and photos from the audit log, mail, stored answers and undo records. */
export async function eraseCopies(db: Db, { id, email }: Employee) {
  await eraseStoredAnswers(db);
  await db.update(undoParts).set({ replaced: null }).where(eq(undoParts.employeeId, id));
  const unconfirmed = await db
    .select({ newEmail: oneTimeCodes.newEmail })
    .from(oneTimeCodes)
    .where(eq(oneTimeCodes.employeeId, id));
  const addresses = [email, ...unconfirmed.map(({ newEmail }) => newEmail), ...(await eraseFromAuditLog(db, id))];
  await dropQueuedMail(
    db,
    id,
    [...new Set(addresses)].filter((address) => address !== null),
  );
}
