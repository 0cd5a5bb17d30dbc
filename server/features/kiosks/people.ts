import { and, between, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import { employeeName, employeeOffices, employees } from '@/server/db/schema/employees';
import { employedIn } from '@/server/db/schema/employments';
import { facePolicies } from '@/server/db/schema/face-checks';
import { rosterEntries } from '@/server/db/schema/roster';
import { loadTemplates } from '@/server/features/enrolment/templates';
import type { KioskContext } from '@/server/http/handler';
import type { Face } from '@/server/rules/punches/face';
import { recognise } from '@/server/rules/punches/recognise';
import { readUpright } from '@/server/services/faces/upright';
import { addDays } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';

/** Among more, recognising is slow, and a stranger has too many chances. Everyone then gives their number. */
const MOST_RECOGNISED = 1000;

/** A night shift's punches can fall on the date before or after its own. */
const datesAround = (at: Date) => ({ start: addDays(dateAt(at), -1), end: addDays(dateAt(at), 1) });

function worksHere({ db, kiosk }: KioskContext, at: Date) {
  const { start, end } = datesAround(at);
  const assigned = db
    .select({ id: employeeOffices.employeeId })
    .from(employeeOffices)
    .where(eq(employeeOffices.officeId, kiosk.officeId));
  const rostered = db
    .select({ id: rosterEntries.employeeId })
    .from(rosterEntries)
    .where(and(eq(rosterEntries.officeId, kiosk.officeId), between(rosterEntries.date, start, end)));
  return or(inArray(employees.id, assigned), inArray(employees.id, rostered))!;
}

const asFlag = (condition: SQL) => sql`(${condition}) is true`.mapWith((value) => Number(value) === 1);

/** Leaves out whoever has left, has yet to start, or is deactivated. */
const selectPeople = (context: KioskContext, at: Date, which: SQL) =>
  context.db
    .select({
      id: employees.id,
      employeeNo: employees.employeeNo,
      name: employeeName,
      language: employees.language,
      worksHere: asFlag(worksHere(context, at)),
      faceExempt: asFlag(eq(facePolicies.check, 'exempt')),
    })
    .from(employees)
    .leftJoin(facePolicies, eq(facePolicies.employeeId, employees.id))
    .where(and(which, eq(employees.archived, false), employedIn(datesAround(at))));
export type Person = Awaited<ReturnType<typeof selectPeople>>[number];

/** A keypad has only digits, so `12` also finds `E-0012`, unless it could be two people. The office's own come first. */
export async function findByNumber(context: KioskContext, typed: string, at: Date): Promise<Person | undefined> {
  const [exact] = await selectPeople(context, at, eq(employees.employeeNo, typed));
  const digits = /^0*([1-9]\d*)$/.exec(typed)?.[1];
  if (exact || !digits) return exact;
  const ownDigits = sql`trim(leading '0' from regexp_replace(${employees.employeeNo}, '[^0-9]', ''))`;
  const alike = await selectPeople(context, at, eq(ownDigits, digits));
  const local = alike.filter((person) => person.worksHere);
  const candidates = local.length ? local : alike;
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Looks for the selfie's face among the office's people, and whoever's number was typed. */
export async function recogniseSelfie(context: KioskContext, jpeg: Buffer, at: Date, named?: Person) {
  const local = await selectPeople(context, at, worksHere(context, at)).limit(MOST_RECOGNISED + 1);
  const candidates = [...(local.length > MOST_RECOGNISED ? [] : local), ...(named ? [named] : [])];
  const templates = await loadTemplates(context, idsOf(candidates.filter(({ faceExempt }) => !faceExempt)));
  const whose = (face: Face) => recognise(face.embedding, templates);
  const reading = await readUpright(context.faces, jpeg, { isMatch: (face) => whose(face) !== undefined });
  const recognisedId = reading.problem ? undefined : whose(reading);
  return { reading, templates, recognised: candidates.find(({ id }) => id === recognisedId) };
}
