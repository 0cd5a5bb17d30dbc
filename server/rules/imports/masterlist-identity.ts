import { isWholeFit, nameFit } from '@/server/rules/people/name-fit';
import { compareDetails, detailOf, isSamePerson, LIFELONG_DETAILS } from '@/server/rules/people/same-person';
import type { CalendarDate } from '@/shared/calendar';
import { squashed } from './cells';
import type { ListedField, ListedPerson } from './masterlist-cells';
import { MASTERLIST_FIELDS } from './masterlist-fields';
import type { MasterlistRow } from './masterlist-rows';
import { type NameCheck, nameChecker, withNumber, writtenName } from './name-check';
import type { Review } from './sheet-reader';

export type StoredPerson = ListedPerson & {
  id: string;
  name: string;
  /** When their contact details were last erased at their request. */
  erasedOn: CalendarDate | undefined;
};
type Values = MasterlistRow['values'];

const NAME_PARTS = ['firstName', 'middleName', 'lastName', 'suffix'] as const;
const ERASED_FIELDS = ['email', 'phone', 'address'] as const;
const ADVICE = 'A new person needs a number of their own. If it is the same person, change this on their page.';

const without = (values: Values, names: readonly string[]) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => !names.includes(name))) as Values;
const labelsOf = (names: ListedField[]) => names.map((name) => MASTERLIST_FIELDS[name].label).join(', ');

/** Whoever has the address can sign in, and whoever has the account is paid. */
function redirectedBy({ email, bankAccount }: Values, holder: StoredPerson) {
  if (email && email !== holder.email) return 'email';
  return bankAccount && BigInt(bankAccount) !== BigInt(holder.bankAccount ?? 0) ? 'bankAccount' : undefined;
}

/** What a row says, beside its name, for and against being about the holder of its number. */
function evidenceIn(values: Values, holder: StoredPerson) {
  const { agreeing, differing } = compareDetails(values, holder);
  const { hiredOn = holder.hiredOn } = values;
  const isRehire = holder.separatedOn !== null && hiredOn > holder.separatedOn;
  const against: ListedField[] = hiredOn === holder.hiredOn || isRehire ? differing : [...differing, 'hiredOn'];
  return { differing, against, isVouchedFor: agreeing.length > differing.length };
}

/** No answer of HR's lets such a row in, since a hurried one would hand a record, a login or wages to someone else. */
function whyNotTheirs(values: Values, holder: StoredPerson, check?: NameCheck): [ListedField, string] | undefined {
  const { differing, against, isVouchedFor } = evidenceIn(values, holder);
  const redirected = redirectedBy(values, holder);
  if (check?.verdict === 'another') return ['lastName', `${check.mismatch} ${ADVICE}`];
  if (check?.fit === 'partly' && (redirected || (against.length && !isVouchedFor)))
    return ['lastName', `${check.mismatch} ${ADVICE}`];
  if (isVouchedFor) return undefined;

  const whose = `Number ${holder.employeeNo} is ${holder.name}`;
  const isNamed = (check && isWholeFit(check.fit)) || (values.email && values.email === holder.email);
  const unproven = isNamed ? undefined : (redirected ?? differing[0]);
  if (unproven) return [unproven, `${whose}. To change this, the row must have their first and last name too.`];
  // One detail may be a correction. More, or one beside a looser name or a new address, is a namesake.
  const doubts = against.length + Number(redirected === 'email') + Number(Boolean(check) && check?.fit !== 'exact');
  if (doubts < 2) return undefined;
  const unlike: ListedField[] = redirected === 'email' ? [...against, 'email'] : against;
  const opening = check && check.fit !== 'exact' ? check.mismatch : `${whose}, but this row may be a namesake.`;
  return [unlike[0]!, `${opening} It differs in: ${labelsOf(unlike)}. ${ADVICE}`];
}

/** Gives what a row may say about the holder of its number, or undefined if it is not theirs. */
export function holderChecker(people: StoredPerson[], { refuse, ask }: Review) {
  const checkName = nameChecker(people);

  return ({ row, values }: MasterlistRow, holder: StoredPerson): Values | undefined => {
    // A middle name that the record lacks says nothing, unless it is the surname from before a marriage.
    const isMiddleNew = !holder.middleName && squashed(values.middleName) !== squashed(holder.lastName);
    const name = writtenName(isMiddleNew ? without(values, ['middleName']) : values);
    const check = name ? checkName(name, holder) : undefined;
    const refusal = whyNotTheirs(values, holder, check);
    if (refusal) return void refuse(row, ...refusal);
    const isRespelled = (['firstName', 'lastName'] as const).some(
      (part) => values[part] && squashed(values[part]) !== squashed(holder[part]),
    );
    if (!check || (check.verdict === 'theirs' && !isRespelled)) return values;

    const answer =
      check.verdict === 'theirs'
        ? ask({
            topic: 'spelling',
            row,
            message: `${withNumber(holder)} is written “${name}” here.`,
            options: { keep: 'Keep the name', rename: 'Change the name' },
            usual: check.fit === 'close' ? 'rename' : 'keep',
          })
        : ask({
            topic: 'person',
            row,
            message: `${check.mismatch} Is it the same person?`,
            options: { rename: 'Yes, change the name', keep: 'Yes, keep the name', skip: 'No, leave it out' },
          });
    if (answer === 'rename') return values;
    return answer === 'keep' ? without(values, NAME_PARTS) : undefined;
  };
}

/** Only the fact of an erasure is kept, so no list can fill those fields until the person is hired again. */
export function withoutErased({ row, values }: MasterlistRow, person: StoredPerson, { leaveOut }: Review) {
  const { erasedOn } = person;
  if (!erasedOn || (values.hiredOn ?? person.hiredOn) > erasedOn) return values;
  const erased = ERASED_FIELDS.filter((name) => values[name] && !person[name]);
  if (erased.length)
    leaveOut(row, `${withNumber(person)} had their details erased, so these stay empty: ${labelsOf(erased)}.`);
  return without(values, erased);
}

/** Gives what a row with a new number may add, or undefined if it is someone who is stored or listed already. */
export function newcomerChecker(people: StoredPerson[], review: Review) {
  type Known = { details: Parameters<typeof isSamePerson>[1]; where: string; stored?: StoredPerson };
  const known = new Map<string, Known[]>();
  const keysOf = (details: Known['details']) =>
    LIFELONG_DETAILS.flatMap((name) => {
      const value = detailOf(details, name);
      // With a name in the key, a list that gives everyone one birth date is still quick.
      return value ? [details.firstName, details.lastName].map((part) => `${name} ${value} ${squashed(part)}`) : [];
    });
  function remember(person: Known) {
    for (const key of keysOf(person.details)) known.set(key, [...(known.get(key) ?? []), person]);
  }
  for (const stored of people) remember({ details: stored, where: withNumber(stored), stored });
  const erasedPeople = people.filter(({ erasedOn }) => erasedOn);

  const isAdded = (row: number, message: string) =>
    review.ask({ topic: 'duplicate', row, message, options: { skip: 'Leave it out', add: 'Add a new record' } }) ===
    'add';

  return ({ row, values }: MasterlistRow): Values | undefined => {
    const { firstName, lastName } = values;
    if (!firstName || !lastName) return values;
    const details = { ...values, firstName, lastName };
    const twin = keysOf(details)
      .flatMap((key) => known.get(key) ?? [])
      .find((other) => isSamePerson(details, other.details));
    if (twin) {
      const same = labelsOf(compareDetails(details, twin.details).agreeing);
      const message = `Number ${values.employeeNo} is new, but this looks like ${twin.where}. Besides the name, these match: ${same}. One person should have one record, also when rehired.`;
      if (!isAdded(row, message)) return undefined;
      return twin.stored ? withoutErased({ row, values }, twin.stored, review) : values;
    }
    remember({ details, where: `row ${row}` });
    const erased = erasedPeople.find(
      (person) =>
        squashed(person.lastName) === squashed(lastName) &&
        isWholeFit(nameFit(writtenName(values)!, person)) &&
        !compareDetails(values, person).differing.length,
    );
    const doubt = erased && `${withNumber(erased)} had their details erased. Add this row only if it is someone else.`;
    return !doubt || isAdded(row, doubt) ? values : undefined;
  };
}
