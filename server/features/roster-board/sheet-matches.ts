import { and, eq } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import { employees } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { rosterSheetMatches } from '@/server/db/schema/roster-board';
import { officesInReach } from '@/server/features/offices/reach';
import { listShifts, loadShifts } from '@/server/features/schedules/facts';
import { listedColumns, onStaffIn } from '@/server/features/schedules/people';
import type { SheetLine } from '@/server/rules/roster/sheet';
import { lineHolderFinder } from '@/server/rules/roster/sheet-people';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import { ROSTER_SHEET_LIMITS, type RosterSheet, type SheetMatches } from '@/shared/api/roster-sheets';
import type { DateRange } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { AS_USUAL, assignmentOf } from '@/shared/roster/assignments';
import { codeReader, keyOfCode } from '@/shared/roster/codes';

const keyOf = (written: string) => keyOfCode(written).slice(0, ROSTER_SHEET_LIMITS.written);

async function loadRemembered({ db, caller }: Context, topic: 'code' | 'name') {
  const rows = await db
    .select()
    .from(rosterSheetMatches)
    .where(and(eq(rosterSheetMatches.importerId, caller.id!), eq(rosterSheetMatches.topic, topic)));
  const remembered = new Map(rows.map((row) => [row.written, row]));
  return (written: string) => remembered.get(keyOf(written));
}

/** `lines` has one line for each written name. */
export async function matchNames(
  context: Context,
  lines: Map<string, SheetLine>,
  range: DateRange,
): Promise<RosterSheet['names']> {
  const { firstName, middleName, lastName, suffix } = employees;
  const people = await context.db
    .select({ ...listedColumns, firstName, middleName, lastName, suffix })
    .from(employees)
    .where(and(onStaffIn(range), inReach(context)));
  const known = byId(people);
  const findPerson = lineHolderFinder(people);
  const recall = await loadRemembered(context, 'name');
  return mapInTurns(lines, ([written, line]) => {
    const remembered = recall(written);
    // A name that was left out may be of someone who has been hired since.
    const person = known.get(remembered?.employeeId ?? '') ?? findPerson(line);
    return {
      written,
      employeeId: person?.id ?? null,
      employeeName: person?.name ?? null,
      isMatched: person !== undefined || remembered?.employeeId === null,
    };
  });
}

export async function matchCodes(context: Context, codes: string[], range: DateRange): Promise<RosterSheet['codes']> {
  const { db } = context;
  const shifts = await listShifts(db, range.start);
  const ownOffices = await db
    .select({ id: offices.id, name: offices.name })
    .from(offices)
    .where(and(eq(offices.archived, false), officesInReach(context, 'roster')));
  const readCode = codeReader(shifts, ownOffices);
  const recall = await loadRemembered(context, 'code');
  return codes.map((written) => {
    const remembered = recall(written);
    const stands = remembered && (!remembered.shiftId || shifts.some(({ id }) => id === remembered.shiftId));
    const meaning = stands ? assignmentOf(remembered) : readCode(written);
    return { written, meaning: meaning ?? AS_USUAL, isMatched: meaning !== undefined };
  });
}

export async function rememberMatches(context: Context, { names, codes }: SheetMatches) {
  const { db, caller } = context;
  const named = names.flatMap(({ employeeId }) => employeeId ?? []);
  const people = await db
    .select({ id: employees.id })
    .from(employees)
    .where(and(isAmong(employees.id, named), inReach(context)))
    .then(byId);
  const shifts = await loadShifts(db);
  const matches = [
    ...names
      .filter(({ employeeId }) => !employeeId || people.has(employeeId))
      .map((match) => ({ ...match, topic: 'name' as const })),
    ...codes
      .filter(({ meaning }) => !meaning.shiftId || shifts.has(meaning.shiftId))
      .map(({ written, meaning: { shiftId, restDay } }) => ({ written, shiftId, restDay, topic: 'code' as const })),
  ];
  const rows = matches.map((match) => ({ ...match, importerId: caller.id!, written: keyOf(match.written) }));
  const { shiftId, restDay, employeeId } = rosterSheetMatches;
  await insertAll(db, rosterSheetMatches, rows, { overwrite: [shiftId, restDay, employeeId] });
}
