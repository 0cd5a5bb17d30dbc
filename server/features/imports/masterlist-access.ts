import { accessToNewHire, HIRED_OUT_OF_REACH } from '@/server/features/employees/hire';
import { filledFieldsOf } from '@/server/features/employees/record-access';
import type { Findings } from '@/server/rules/imports/findings';
import { MASTERLIST_FIELDS } from '@/server/rules/imports/masterlist-fields';
import { rowNumberer } from '@/server/rules/imports/masterlist-numbers';
import type { ListedRow, MasterlistRow } from '@/server/rules/imports/masterlist-rows';
import { indexByNumber } from '@/server/rules/imports/people-index';
import type { Refuse, Review } from '@/server/rules/imports/sheet-reader';
import type { Context } from '@/server/services/context';
import { isOwner } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import { holds } from '@/shared/access';
import { codesOf } from '@/shared/collections';
import { countOf } from '@/shared/format';
import { mayChange, maySee, seenPartOf } from '@/shared/record-parts';
import { loadEveryone } from './people';
import type { MergedEmployee } from './save-masterlist';
import type { StoredMasterlist } from './stored-masterlist';

/** Gives each row a number: its own, that of the person in reach whom it names, or one that nobody has. */
export async function withNumbers(
  context: Context,
  { rows, ...review }: Review & { rows: ListedRow[] },
  { people, accessOf }: StoredMasterlist,
) {
  const isNumbered = (listed: ListedRow): listed is MasterlistRow => Boolean(listed.values.employeeNo);
  if (rows.every(isNumbered)) return rows;
  const { find } = indexByNumber(await loadEveryone(context));
  const { identify, numberAll } = rowNumberer(
    rows,
    {
      people,
      isTaken: (number) => Boolean(find(number)),
      seenOf: ({ id }, values) => seenPartOf(accessOf(id), values),
    },
    review,
  );
  return numberAll(await mapInTurns(rows, identify));
}

/**
 * Refuses rows about people out of reach, and takes out the cells that the caller may not see of a person. Those are never
 * compared with what is stored, since "unchanged" would confirm a guess.
 */
export async function rowsOpenTo(
  context: Context,
  { rows, refuse }: { rows: MasterlistRow[]; refuse: Refuse },
  { accessOf }: StoredMasterlist,
  findings: Findings,
) {
  if (isOwner(context)) return rows;
  const everyone = await loadEveryone(context);
  const byNumber = indexByNumber(everyone);
  const byEmail = new Map(everyone.map((person) => [person.email, person]));
  const unread = new Set<string>();
  let shortened = 0;

  const open = await mapInTurns(rows, (listed): MasterlistRow | undefined => {
    const { row, values } = listed;
    const numbered = byNumber.find(values.employeeNo);
    const addressed = values.email ? byEmail.get(values.email) : undefined;
    if (numbered && !numbered.isInReach)
      return void refuse(row, 'employeeNo', 'Someone whom you don’t look after has this number.');
    if (addressed && !addressed.isInReach) return void refuse(row, 'email', 'Another employee has this address.');
    const person = numbered ?? addressed;
    const access = person ? accessOf(person.id) : context.caller.access;
    const hidden = Object.keys({ ...values, ...(listed.rates && { rate: true }) }).filter(
      (field) => !maySee(access, field),
    );
    for (const field of hidden) unread.add(field);
    if (hidden.length) shortened += 1;
    return { ...listed, values: seenPartOf(access, values), rates: maySee(access, 'rate') ? listed.rates : undefined };
  });

  const labels = codesOf(MASTERLIST_FIELDS)
    .filter((field) => unread.has(field))
    .map((field) => MASTERLIST_FIELDS[field].label);
  if (shortened)
    findings.leaveOut(
      `Only payroll can set these, which ${countOf(shortened, 'row has', 'rows have')}: ${labels.join(', ')}.`,
    );
  return open;
}

export const fieldsSetBy = ({ before, after, changed, allowances }: MergedEmployee) => [
  ...(before ? changed : filledFieldsOf(after)),
  ...(allowances.length ? ['allowances'] : []),
];

/** Refuses each row that would change what is another role's, or add someone whom the caller could not look after. */
export function refuseOthersChanges(
  context: Context,
  merged: MergedEmployee[],
  { accessOf }: StoredMasterlist,
  refuse: Refuse,
) {
  const whyNotAdded = holds(context.caller.access, 'people')
    ? HIRED_OUT_OF_REACH
    : 'Nobody has this number, and your role can’t add people.';
  for (const person of merged) {
    const { row, before, after } = person;
    const access = before ? accessOf(before.id) : accessToNewHire(context, after);
    const field = fieldsSetBy(person).find((each) => !mayChange(access, each));
    if (!before && !holds(access, 'people')) refuse(row, 'employeeNo', whyNotAdded);
    else if (field) refuse(row, field, 'Your role can’t set this for them. Clear the cell, or leave the column out.');
  }
}
