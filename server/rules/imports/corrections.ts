import { groupBy } from '@/shared/collections';

export interface Listed<Fields> {
  row: number;
  employeeId: string;
  /** As it would be saved if it were new. */
  fields: Fields;
  /** The fields that the row gives. The others are defaults, which correct nothing. */
  stated: string[];
}

/** What tells a corrected loan or earning from a further one. */
export interface CorrectionRules<Fields, Stored> {
  describe(item: Fields): string;
  /** The fields that count, each with its label and its value in words. */
  wording: { [Name in keyof Fields]?: [label: string, inWords: (value: NonNullable<Fields[Name]>) => string] };
  /** The stored item as the row would leave it. */
  corrected(stored: Stored, listed: Listed<Fields>): Fields;
  /** 0 if the row can't be meant for the stored item, and more the likelier that is. */
  likeness(stored: Stored, fields: Fields): number;
}

export interface Sorted<Fields, Stored> {
  unchanged: number;
  /** Like no stored item. `repeats` is an earlier row that says the same. */
  fresh: (Listed<Fields> & { repeats: number | undefined })[];
  /** `after` is the stored item as the row would correct it. */
  resembling: (Listed<Fields> & { before: Stored; after: Fields; detail: string })[];
}

/** Sorts rows into those that are stored, those that resemble a stored item, and the rest. */
export function sortListed<Fields, Stored extends Fields & { employeeId: string; archived: boolean }>(
  rules: CorrectionRules<Fields, NoInfer<Stored>>,
  items: { listed: Listed<Fields>[]; stored: Stored[] },
) {
  type Row = Listed<Fields>;
  const names = Object.keys(rules.wording) as (keyof Fields)[];
  const differences = (a: Fields, b: Fields) =>
    names.filter((name) => String(a[name]).toLowerCase() !== String(b[name]).toLowerCase());
  const changeInWords = (before: Fields, after: Fields) =>
    differences(before, after)
      .map((name) => {
        const [label, inWords] = rules.wording[name]!;
        const worded = ({ [name]: value }: Fields) => (value === null ? 'none' : inWords(value!));
        return `${label}: ${worded(before)} → ${worded(after)}`;
      })
      .join(' · ');

  const sorted: Sorted<Fields, Stored> = { unchanged: 0, fresh: [], resembling: [] };

  /** Each stored item answers for one row: first those that say the same, and then the likest. */
  function sortPerson(rows: Row[], stored: Stored[]) {
    const free = new Set(stored);
    const open = new Set(rows);
    for (const listed of rows) {
      const same = [...free].find((item) => !differences(item, rules.corrected(item, listed)).length);
      if (!same) continue;
      free.delete(same);
      open.delete(listed);
      sorted.unchanged++;
    }
    const pairs = [...open]
      .flatMap((listed) => [...free].map((item) => ({ listed, item, likeness: rules.likeness(item, listed.fields) })))
      .filter(({ item, likeness }) => likeness && !item.archived)
      .sort((a, b) => b.likeness - a.likeness);
    for (const { listed, item } of pairs) {
      if (!open.has(listed) || !free.delete(item)) continue;
      open.delete(listed);
      const after = rules.corrected(item, listed);
      sorted.resembling.push({ ...listed, before: item, after, detail: changeInWords(item, after) });
    }
    for (const listed of open) {
      const twin = rows.find(({ row, fields }) => row < listed.row && !differences(fields, listed.fields).length);
      sorted.fresh.push({ ...listed, repeats: twin?.row });
    }
  }

  const storedOf = groupBy(items.stored, ({ employeeId }) => employeeId);
  for (const [employeeId, rows] of groupBy(items.listed, (listed) => listed.employeeId))
    sortPerson(rows, storedOf.get(employeeId) ?? []);
  return sorted;
}
