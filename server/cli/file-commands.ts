import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { FIELDS_OF } from '@/server/rules/imports/kinds';
import type { Source } from '@/server/features/imports/importer';
import { readLog, readMasterlist, readSheet } from '@/server/features/imports/read';
import { Findings } from '@/server/rules/imports/findings';
import { fileTooLarge, MB } from '@/server/services/too-large';
import { DATE_ORDERS, IMPORT_KINDS, importChoices, type ImportKind, largestMbOf } from '@/shared/api/imports';
import { codesOf } from '@/shared/collections';
import { withCompanyOffset } from '@/shared/company-time';
import { ApiError } from '@/shared/contract/api-error';
import type { Command } from './command';

const usage = `${codesOf(IMPORT_KINDS).join('|')} FILE [--dates ${codesOf(DATE_ORDERS).join('|')}]`;

async function rowsOf(kind: ImportKind, source: Source): Promise<object[]> {
  if (kind === 'punches')
    return (await readLog(source)).map(({ terminalNo, at, pressed }) => ({
      terminalNo,
      at: withCompanyOffset(at),
      pressed,
    }));
  const { rows } = await (kind === 'employees' ? readMasterlist(source) : readSheet(source, FIELDS_OF[kind]));
  return rows.map(({ values }) => values);
}

export const checkFile: Command = {
  usage,
  summary: 'Prints what an import would read from a file, as JSON. It needs no database.',
  async run(args) {
    const {
      values: { dates },
      positionals: [named, path],
    } = parseArgs({ args, options: { dates: { type: 'string' } }, allowPositionals: true });
    const kind = codesOf(IMPORT_KINDS).find((each) => each === named);
    if (!kind || !path || (dates && !Object.hasOwn(DATE_ORDERS, dates))) throw new Error(`Usage: check-file ${usage}`);
    const dated = !dates ? [] : kind === 'punches' ? ['at'] : Object.keys(FIELDS_OF[kind]);
    const choices = importChoices.parse({ dateOrders: Object.fromEntries(dated.map((name) => [name, dates])) });
    const findings = new Findings();
    let rows: object[] = [];
    try {
      if ((await stat(path)).size > largestMbOf(kind) * MB) throw fileTooLarge(largestMbOf(kind));
      rows = await rowsOf(kind, { bytes: await readFile(path), choices, findings });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      findings.refuse(error.message);
    }
    const { problems, leftOut } = findings.inOrder();
    // A log's corrupt lines are worth a look, where a sheet's totals and headings are not.
    return JSON.stringify({ rows, problems: kind === 'punches' ? [...problems, ...leftOut] : problems }, null, 2);
  },
};
