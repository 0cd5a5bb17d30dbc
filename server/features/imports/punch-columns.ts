import { layoutKeysOf, rememberedColumns } from '@/server/rules/imports/columns';
import { Findings } from '@/server/rules/imports/findings';
import { keyed } from '@/server/rules/imports/table';
import type { Source } from './importer';
import { readPunches } from './read-punches';

type Files = Parameters<typeof readPunches>[0];

const headed = (columns: { header: string }[]) => ({ columns: keyed(columns.map(({ header }) => [header])) });

/** Only a first reading shows which headings a file has. */
async function earlierChoices(files: Files, { choices, remembered = [] }: Source) {
  if (!remembered.length) return [];
  const columns = (await readPunches(files, choices, new Findings())).layout?.columns ?? [];
  return rememberedColumns(headed(columns), remembered).map(({ index, field }) => ({
    index: columns[index]!.index,
    field,
  }));
}

/** Reads punches with the columns that HR matched in earlier files of the same layout. */
export async function readPunchesAsMatched(filesOf: () => Files, source: Source) {
  const { choices, findings } = source;
  const earlier = await earlierChoices(filesOf(), source);
  const { taps, layout } = await readPunches(
    filesOf(),
    { ...choices, columns: [...earlier, ...choices.columns] },
    findings,
  );
  if (!layout) return { taps, layout };
  const table = headed(layout.columns);
  const columns = layout.columns.map((column, position) => ({
    ...column,
    key: table.columns[position]!.key,
    remembered: earlier.some(({ index }) => index === column.index),
  }));
  const fields = layout.fields.map((field) => ({ ...field, isDate: false, fillWith: null }));
  return { taps, layout: { ...layout, columns, fields, keys: layoutKeysOf(table), notes: [] } };
}
