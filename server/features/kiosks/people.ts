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

const preferring = (people: Person[], fits: (person: Person) => boolean) =>
  people.some(fits) ? people.filter(fits) : people;

export interface NumberMatch {
  /** Everyone whose number it could be. A face tells them apart. */
  holders: Person[];
  /** The one whom it means without that, if that is clear. */
  named: Person | undefined;
}

/** A keypad has only digits, so `12` also finds `E-0012` and `CEB-12`. The office's own people come first. */
export async function findByNumber(
  context: KioskContext,
  { employeeNo: typed, sealedPin }: { employeeNo?: string | null; sealedPin?: string | null },
  at: Date,
): Promise<NumberMatch> {
  const exact = typed ? await selectPeople(context, at, eq(employees.employeeNo, typed)) : [];
  const digits = /^0*([1-9]\d*)$/.exec(typed ?? '')?.[1];
  if (exact.length || !digits) return { holders: exact, named: exact[0] };
  const ownDigits = sql`trim(leading '0' from regexp_replace(${employees.employeeNo}, '[^0-9]', ''))`;
  const holders = await selectPeople(context, at, eq(ownDigits, digits));
  const able = sealedPin ? preferring(holders, (person) => person.faceExempt) : holders;
  const likeliest = preferring(able, (person) => person.worksHere);
  return { holders, named: likeliest.length === 1 ? likeliest[0] : undefined };
}

/** Whose punch it is, unless the number is nobody's or the face is someone else's. */
export const personBy = ({ holders, named }: NumberMatch, recognised: Person | undefined) =>
  recognised ? holders.find(({ id }) => id === recognised.id) : named;

/** Looks for the selfie's face among the office's people, and whoever's number was typed. */
export async function recogniseSelfie(context: KioskContext, jpeg: Buffer, at: Date, { holders }: NumberMatch) {
  const local = await selectPeople(context, at, worksHere(context, at)).limit(MOST_RECOGNISED + 1);
  const candidates = [...(local.length > MOST_RECOGNISED ? [] : local), ...holders];
  const templates = await loadTemplates(context, idsOf(candidates.filter(({ faceExempt }) => !faceExempt)));
  const whose = (face: Face) => recognise(face.embedding, templates);
  const reading = await readUpright(context.faces, jpeg, { isMatch: (face) => whose(face) !== undefined });
  const recognisedId = reading.problem ? undefined : whose(reading);
  return { reading, templates, recognised: candidates.find(({ id }) => id === recognisedId) };
}
