import { and, gte, inArray } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { devices, oneTimeCodes, sessions } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { terminalNumbers } from '@/server/db/schema/imports';
import type { UndoRecord } from '@/server/db/schema/undo';
import type { Cells } from '@/server/db/stored/undo';
import { keepOneAdministrator } from '@/server/features/employees/consequences';
import { followHistory } from '@/server/features/employees/follow-history';
import { followLoginChanges } from '@/server/features/employees/logins';
import { namesInReach } from '@/server/features/employees/lookup';
import { tellOfSensitiveChanges } from '@/server/features/employees/notices';
import { reviseEmployees } from '@/server/features/employees/revise';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import type { Context } from '@/server/services/context';
import { keyOf } from '@/server/services/undo/rows';
import { batchesOf, idsOf } from '@/shared/collections';
import { changedRows, type Obstacle, type Part } from './parts';

export async function findTakenAddresses(context: Context, parts: Part[]): Promise<Obstacle[]> {
  const returning = changedRows(parts, 'employees').flatMap(({ employeeId, before }) =>
    before?.email ? { employeeId, email: String(before.email) } : [],
  );
  if (!returning.length) return [];
  const holders = await context.db
    .select({ id: employees.id, email: employees.email })
    .from(employees)
    .where(
      inArray(
        employees.email,
        returning.map(({ email }) => email),
      ),
    );
  const names = await namesInReach(context, idsOf(holders));
  return returning.flatMap(({ employeeId, email }) => {
    const holder = holders.find((each) => each.email === email && each.id !== employeeId);
    return holder ? { employeeId, reason: `${names.get(holder.id)} has their earlier e-mail address now.` } : [];
  });
}

/** A number can go back only if it is free, or its holder's part frees it. So one obstacle can lead to another. */
export async function findTakenTerminalNumbers(context: Context, parts: Part[]) {
  const changed = changedRows(parts, 'terminalNumbers');
  const returning = changed.filter(({ before }) => before);
  if (!returning.length) return [];
  const numbers = returning.map(({ before }) => String(before!.terminalNo));
  const held = await context.db.select().from(terminalNumbers).where(inArray(terminalNumbers.terminalNo, numbers));
  const names = await namesInReach(context, employeeIdsOf(held));
  const holders = new Map(held.map((row) => [keyOf('terminalNumbers', row), row]));
  const freed = new Set(changed.filter(({ before }) => !before).map(({ key }) => key));
  const obstacles = new Map<string, Obstacle>();
  for (let found = -1; found < obstacles.size;) {
    found = obstacles.size;
    for (const { employeeId, key } of returning) {
      const holder = holders.get(key);
      if (holder && (!freed.has(key) || obstacles.has(holder.employeeId)))
        obstacles.set(employeeId, {
          employeeId,
          reason: `${names.get(holder.employeeId)} has their earlier terminal number now.`,
        });
    }
  }
  return [...obstacles.values()];
}

/** Whoever signed in through the address that is taken away is signed out, and their phone is forgotten. */
async function endAccess(db: Db, ids: string[], since: Date) {
  if (!ids.length) return;
  for (const table of [oneTimeCodes, sessions]) await db.delete(table).where(inArray(table.employeeId, ids));
  await db.delete(devices).where(and(inArray(devices.employeeId, ids), gte(devices.registeredAt, since)));
}

const detailsOf = (row: Cells) => ({
  ...(row as Pick<Employee, 'id' | 'email' | 'employeeNo' | 'payMethod' | 'bankAccount'>),
  archived: Boolean(row.archived),
});

/** All that putting people's details and terms back brings with it. */
export async function followRestoredRecords(context: Context, record: UndoRecord, parts: Part[]) {
  const { db } = context;
  const restored = parts.filter((part) => !part.isNew && part.stored('employees').length);
  for (const batch of batchesOf(restored, BATCH_ROWS)) {
    await followHistory(context, employeeIdsOf(batch));
    await reviseEmployees(db, employeeIdsOf(batch));
    const changes = changedRows(batch, 'employees').map(({ employeeId, before, now }) => ({
      employeeId,
      before: detailsOf(now!),
      after: detailsOf({ ...now, ...before }),
    }));
    await followLoginChanges(context, changes);
    const readdressed = changes.filter(({ before, after }) => before.email !== after.email);
    await endAccess(db, employeeIdsOf(readdressed), record.madeAt);
    await tellOfSensitiveChanges(context, changes);
  }
  if (restored.some((part) => part.stored('employees')[0]!.role === 'admin')) await keepOneAdministrator(db);
}
