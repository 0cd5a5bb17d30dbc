import { isNotNull } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { findLoops, type ReportingLines } from '@/server/rules/people/reporting-lines';
import { changedRows, type Obstacle, type Part } from './parts';

/** Whoever is left out keeps their present supervisor, so one obstacle can lead to another. */
export async function findBrokenReportingLines(db: Db, parts: Part[]) {
  const added = parts.filter(({ isNew }) => isNew);
  const returning = changedRows(parts, 'employees').filter(({ before }) => before?.supervisorId !== undefined);
  if (!added.length && !returning.length) return [];
  const { id, supervisorId } = employees;
  const stored = await db.select({ id, supervisorId }).from(employees).where(isNotNull(supervisorId));

  const obstacles = new Map<string, Obstacle>();
  const isFree = ({ employeeId }: { employeeId: string }) => !obstacles.has(employeeId);
  const block = (employeeId: string, reason: string) => obstacles.set(employeeId, { employeeId, reason });
  for (let found = -1; found < obstacles.size;) {
    found = obstacles.size;
    const lines: ReportingLines = new Map(stored.map((line) => [line.id, line.supervisorId]));
    for (const { employeeId } of added.filter(isFree)) lines.delete(employeeId);
    for (const { employeeId, before } of returning.filter(isFree))
      lines.set(employeeId, before!.supervisorId as string | null);

    const supervisors = new Set(lines.values());
    for (const { employeeId } of added)
      if (supervisors.has(employeeId)) block(employeeId, 'Someone who stays reports to them.');
    const looping = findLoops(lines);
    for (const { employeeId } of returning)
      if (looping.has(employeeId)) block(employeeId, 'Their earlier supervisor reports to them now.');
  }
  return [...obstacles.values()];
}
