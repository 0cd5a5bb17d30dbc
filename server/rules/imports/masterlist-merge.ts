import { whyBirthDateIsWrong } from '@/server/rules/employment';
import { employeeFields, PAY_METHODS, whyRateIsUnpaid } from '@/shared/api/employees';
import type { ImportChoices } from '@/shared/api/imports';
import { withoutLeadingZeros } from '@/shared/api/terminal-numbers';
import type { Centavos } from '@/shared/money';
import { squashed, textOf, tidyCell } from './cells';
import { type Directory, LISTED_FIELDS, type ListedField, type ListedPerson, masterlistCell } from './masterlist-cells';
import { directoryFinders } from './masterlist-directory';
import { holderChecker, newcomerChecker, type StoredPerson, withoutErased } from './masterlist-identity';
import { rateSettler } from './masterlist-rates';
import type { MasterlistRow } from './masterlist-rows';
import { indexByNumber } from './people-index';
import { checkRow, type Review } from './sheet-reader';

type Values = MasterlistRow['values'];

type AllowanceChange = { name: string; had: Centavos; amount: Centavos };

/** The number that the operator's first administrator gets, until the masterlist brings their real one. */
const PLACEHOLDER_NUMBER = /^ADMIN-\d+$/;
/** Whether a cell only repeats what is stored, though a spreadsheet or a typist has worn it down. */
function saysTheSame(name: ListedField, given: unknown, stored: unknown) {
  if (name === 'restDays') return (given as string[]).toSorted().join() === (stored as string[]).toSorted().join();
  if (typeof given !== 'string' || typeof stored !== 'string') return String(given) === String(stored);
  if (given === stored) return true;
  const tidied = textOf(tidyCell(stored));
  if (name === 'phone' || name === 'bankAccount')
    return squashed(tidied).replace(/^0+/, '') === squashed(name === 'phone' ? withoutLeadingZeros(given) : given);
  if (name === 'middleName' && /^\p{L}\.?$/u.test(given)) return squashed(stored).startsWith(squashed(given));
  const hasNoAccents = given === given.normalize('NFD');
  if (name.endsWith('Name') && hasNoAccents && tidied !== tidied.normalize('NFD'))
    return squashed(given) === squashed(tidied);
  return given === tidied || given === tidied.toUpperCase() || given === tidied.toLowerCase();
}

/** Gives the function that lays a row over the person whom it names. A blank cell leaves what is stored. */
export function masterlistMerger<Stored extends StoredPerson>(
  people: Stored[],
  directory: Directory,
  choices: ImportChoices,
  review: Review & { fills: Partial<Values> },
) {
  const { refuse } = review;
  const aboutHolder = holderChecker(people, review);
  const aboutNewcomer = newcomerChecker(people, review);
  const byNumber = indexByNumber(people);
  const byEmail = new Map(people.map((person) => [person.email, person]));
  const finders = directoryFinders(directory, review);
  const settleRate = rateSettler(choices, review);

  function personOf({ employeeNo, email, lastName }: Values) {
    const found = byNumber.find(employeeNo);
    if (found && (byNumber.exactly(employeeNo) || !lastName || squashed(lastName) === squashed(found.lastName)))
      return found;
    const holder = email ? byEmail.get(email) : undefined;
    return holder && PLACEHOLDER_NUMBER.test(holder.employeeNo) ? holder : undefined;
  }

  /** What a row may say about its person. The first administrator's row is theirs by its address. */
  function admittedValues(listed: MasterlistRow, before: Stored | undefined) {
    if (!before) return aboutNewcomer(listed);
    if (PLACEHOLDER_NUMBER.test(before.employeeNo) && listed.values.email === before.email) return listed.values;
    return aboutHolder({ ...listed, values: withoutErased(listed, before, review) }, before);
  }

  /** Without its bank, an account number would leave the person paid in cash. */
  function withBank(values: Values, before: Stored | undefined): Values {
    if (!values.bankAccount || values.payMethod || (before && before.payMethod !== 'cash')) return values;
    const payMethod = review.ask({
      topic: 'bank',
      message: 'Which bank are the account numbers with?',
      detail: 'This is for the rows that name no bank.',
      options: { ...PAY_METHODS, cash: 'None, pay in cash' },
    });
    return payMethod ? { ...values, payMethod } : values;
  }

  /** A stored name shows how to read the row's. For the others HR is asked, once. */
  function middleNameOf({ values, withMiddleName }: MasterlistRow, before: Stored | undefined) {
    const isTheirs = (firstName?: string) => before && squashed(firstName) === squashed(before.firstName);
    if (!withMiddleName || isTheirs(values.firstName)) return {};
    if (isTheirs(withMiddleName.firstName)) return withMiddleName;
    const answer = review.ask({
      topic: 'middle',
      message: `In names such as “${values.lastName}, ${values.firstName}”, is the last word a middle name?`,
      options: { middle: 'Yes, a middle name', given: 'No, a second given name' },
      usual: choices.attended ? undefined : 'given',
    });
    return answer === 'middle' ? withMiddleName : {};
  }

  /** Only for someone who is new, or whom this row puts on the payroll. */
  function defaultsFor(values: Values, before?: Stored) {
    if (before && (before.rate || !values.rate)) return {};
    const chosen = (name: keyof Directory, id: string | null) => directory[name].get(id ?? '')?.id;
    return {
      officeIds: before?.officeIds.length ? before.officeIds : [chosen('officeIds', choices.officeId) ?? []].flat(),
      shiftId: before?.shiftId ?? chosen('shiftId', choices.shiftId),
      payGroupId: before?.payGroupId ?? chosen('payGroupId', choices.payGroupId),
      restDays: before?.shiftId ? before.restDays : choices.restDays,
      rateKind: choices.rateKind ?? undefined,
    };
  }

  function refuseLostAccess(row: number, before: Stored | undefined, after: ListedPerson) {
    const holder = after.email ? byEmail.get(after.email) : undefined;
    if (holder && holder !== before) refuse(row, 'email', `${holder.name} (${holder.employeeNo}) has this address.`);
    if (before?.role !== 'admin') return;
    for (const name of ['email', 'separatedOn'] as const)
      if (after[name] !== before[name])
        refuse(row, name, `${before.name} is an administrator, and this could lock them out. Change it on their page.`);
  }

  return (read: MasterlistRow) => {
    const { row, values: listed } = read;
    const allowances: AllowanceChange[] = [];
    const before = personOf(listed);
    const lookalike = !before && byNumber.find(listed.employeeNo);
    if (lookalike)
      return void refuse(
        row,
        'employeeNo',
        `${lookalike.name} has ${lookalike.employeeNo}, which differs only by zeros. Write it in full if this is them.`,
      );
    const admitted = admittedValues({ row, values: { ...listed, ...middleNameOf(read, before) } }, before);
    if (!admitted) return undefined;
    const rate = settleRate(row, admitted, read.rates, before);
    if (!rate) return undefined;
    const values = withBank({ ...(!before && review.fills), ...admitted, ...rate }, before);
    const given: Record<string, unknown> = { ...values };
    // These are read once every row is merged, since a supervisor may be further down the file.
    delete given.reportsTo;
    delete given.allowances;
    for (const [name, idsNamed] of finders) {
      const cell = values[name];
      delete given[name];
      if (!cell || (before && squashed(cell) === squashed(masterlistCell(before, name, directory)))) continue;
      const ids = idsNamed(row, cell);
      if (ids?.length !== 0) given[name] = name === 'officeIds' ? ids : ids?.[0];
    }
    if (Object.values(given).includes(undefined)) return undefined;
    if (before) {
      if (!PLACEHOLDER_NUMBER.test(before.employeeNo)) delete given.employeeNo;
      for (const name of LISTED_FIELDS)
        if (name in given && saysTheSame(name, given[name], before[name])) delete given[name];
      if (!Object.keys(given).length) return { row, before, after: before as ListedPerson, changed: [], allowances };
    }

    const fields = checkRow(employeeFields, { ...before, ...defaultsFor(values, before), ...given }, row, refuse);
    if (!fields) return undefined;
    const unpaid = whyRateIsUnpaid(fields, before);
    if (unpaid) return void refuse(row, 'payGroupId', unpaid);
    const wrongBirthDate = 'birthDate' in given && whyBirthDateIsWrong(fields);
    if (wrongBirthDate) refuse(row, 'birthDate', wrongBirthDate);
    const staysHome = fields.officeIds[0] === before?.officeIds[0];
    const after: ListedPerson = {
      ...fields,
      reportsTo: before?.reportsTo ?? null,
      terminalNo: values.terminalNo ?? (staysHome ? before?.terminalNo : null) ?? null,
    };
    if (after.terminalNo && !after.officeIds.length)
      refuse(row, 'officeIds', 'A biometric ID belongs to an office. Choose one above.');
    if (given.restDays && !after.shiftId && before) refuse(row, 'shiftId', 'Rest days need a shift.');
    refuseLostAccess(row, before, after);
    return {
      row,
      before,
      after,
      allowances,
      changed: before ? LISTED_FIELDS.filter((name) => String(after[name]) !== String(before[name])) : [],
    };
  };
}

export type Merged<Stored extends StoredPerson> = NonNullable<ReturnType<ReturnType<typeof masterlistMerger<Stored>>>>;
