import { groupBy } from '@/shared/collections';

/** The wanted rows that are not stored yet. Two equal rows need two stored ones. */
export function unsaved<Row extends object>(wanted: Row[], stored: NoInfer<Row>[], identity: (keyof Row)[]): Row[] {
  const keyOf = (row: Row) => JSON.stringify(identity.map((field) => row[field])).toLowerCase();
  const matches = groupBy(stored, keyOf);
  return wanted.filter((row) => !matches.get(keyOf(row))?.pop());
}
