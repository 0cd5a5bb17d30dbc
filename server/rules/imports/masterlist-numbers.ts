import { compareDetails, isSamePerson } from '@/server/rules/people/same-person';
import { groupBy } from '@/shared/collections';
import { countOf } from '@/shared/format';
import { squashed } from './cells';
import type { StoredPerson } from './masterlist-identity';
import type { ListedRow, MasterlistRow } from './masterlist-rows';
import { nameSearch, writtenName } from './name-check';
import { indexByNumber } from './people-index';
import { askWho } from './person-finder';
import type { Review } from './sheet-reader';

type Values = ListedRow['values'];

/** Goes on from the highest of the numbers that are written in the commonest way, such as `EMP-0061` after `EMP-0060`. */
function* freeNumbers(numbers: string[], isTaken: (employeeNo: string) => boolean): Generator<string, never> {
  const parts = numbers.flatMap((number) => {
    const [, prefix = '', digits] = /^(?!ADMIN-)(.{0,20}?)(\d{1,9})$/.exec(number) ?? [];
    return digits ? [{ prefix, digits }] : [];
  });
  const [commonest = [{ prefix: '', digits: '0000' }]] = [...groupBy(parts, ({ prefix }) => prefix).values()].sort(
    (a, b) => b.length - a.length,
  );
  const { prefix, digits } = commonest.reduce((a, b) => (Number(b.digits) > Number(a.digits) ? b : a));
  for (let next = Number(digits) + 1; ; next++) {
    const employeeNo = `${prefix}${String(next).padStart(digits.length, '0')}`;
    if (!isTaken(employeeNo)) yield employeeNo;
  }
}

/** A namesake would differ in one of these. */
const contradicts = (values: Values, person: StoredPerson) =>
  compareDetails(values, person).differing.length > 0 ||
  (['hiredOn', 'email', 'bankAccount'] as const).some(
    (name) => values[name] && person[name] && values[name] !== person[name],
  );

interface Company {
  /** Those whom the caller looks after. */
  people: StoredPerson[];
  /** By anyone at all. */
  isTaken: (employeeNo: string) => boolean;
  /** Those of a row's values that the caller may see of a person. */
  seenOf: (person: StoredPerson, values: Values) => Values;
}

/** `identify` gives a row with no number that of the person whom it names. `numberAll` then numbers the new people. */
export function rowNumberer(rows: ListedRow[], { people, isTaken, seenOf }: Company, review: Review) {
  const written = rows.flatMap(({ values: { employeeNo } }) => (employeeNo ? { employeeNo } : []));
  const { find } = indexByNumber(people);
  const listedByNumber = new Set(written.map(({ employeeNo }) => find(employeeNo)));
  const search = nameSearch(written.length < rows.length ? people : []);
  const nameKey = ({ firstName, lastName, suffix }: Values) => squashed(`${firstName} ${lastName} ${suffix}`);
  const namesakes = groupBy(written.length < rows.length ? rows : [], ({ values }) => nameKey(values));
  const numbered = (listed: ListedRow, employeeNo: string) => ({ ...listed, values: { ...listed.values, employeeNo } });

  function asNew(listed: ListedRow) {
    const { row, values } = listed;
    const twin = namesakes
      .get(nameKey(values))!
      .find(
        (other) =>
          (other.row < row || other.values.employeeNo) && !compareDetails(values, other.values).differing.length,
      );
    if (!twin) return listed;
    const message = `Row ${twin.row} has the same name, and no number tells them apart.`;
    const answer = review.ask({
      topic: 'duplicate',
      row,
      message,
      options: { skip: 'Leave it out', add: 'Add a new record' },
    });
    return answer === 'add' ? listed : undefined;
  }

  function identify(listed: ListedRow): ListedRow | undefined {
    const { row, values } = listed;
    if (values.employeeNo) return listed;
    const name = writtenName(values)!;
    const { exact, likely, possible } = search(name);
    const [only, rival] = exact.filter((person) => !contradicts(seenOf(person, values), person));
    if (only && !rival && !listedByNumber.has(only)) return numbered(listed, only.employeeNo);
    const details = { firstName: '', lastName: '', ...values };
    const candidates = [...exact, ...likely, ...possible.filter((person) => isSamePerson(details, person))];
    if (!candidates.length) return asNew(listed);
    const message = `“${name}” has no employee number. Whose row is this?`;
    const others = { add: 'Someone new', skip: 'Leave it out' };
    const { person, answer } = askWho(review, { row, message, others }, candidates);
    return person ? numbered(listed, person.employeeNo) : answer === 'add' ? listed : undefined;
  }

  function numberAll(identified: ListedRow[]): MasterlistRow[] {
    const inFile = indexByNumber(written);
    const free = freeNumbers(
      [...written, ...people].map(({ employeeNo }) => employeeNo),
      (employeeNo) => isTaken(employeeNo) || Boolean(inFile.find(employeeNo)),
    );
    const all = identified.map((listed) => numbered(listed, listed.values.employeeNo ?? free.next().value));
    const added = all.filter((_, index) => !identified[index]!.values.employeeNo);
    if (!added[0]) return all;
    const answer = review.ask({
      topic: 'number',
      message: `${countOf(added.length, 'new person has', 'new people have')} no employee number.`,
      detail: `The first is ${writtenName(added[0].values)}, in row ${added[0].row}.`,
      options: { give: `Number them from ${added[0].values.employeeNo}`, skip: 'Leave them out' },
    });
    return answer === 'skip' ? all.filter((_, index) => identified[index]!.values.employeeNo) : all;
  }

  return { identify, numberAll };
}
