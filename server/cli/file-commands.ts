import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { FIELDS_OF } from '@/server/rules/imports/kinds';
import type { Source } from '@/server/features/imports/importer';
import { readMasterlist, readSheet } from '@/server/features/imports/read';
import { Findings } from '@/server/rules/imports/findings';
import { fileTooLarge, MB } from '@/server/services/too-large';
import {
  DATE_ORDERS,
  IMPORT_KINDS,
  importChoices,
  largestMbOf,
  SHEET_KINDS,
  type SheetKind,
} from '@/shared/api/imports';
import { codesOf } from '@/shared/collections';
import { ApiError } from '@/shared/contract/api-error';
import { checkPunches } from './check-punches';
import type { Command } from './command';

const usage = `${codesOf(IMPORT_KINDS).join('|')} FILE [--dates ${codesOf(DATE_ORDERS).join('|')}]`;

async function rowsOf(kind: SheetKind, source: Source): Promise<object[]> {
  const { rows } = await (kind === 'employees' ? readMasterlist(source) : readSheet(source, FIELDS_OF[kind]));
  return rows.map(({ values }) => values);
}

export const checkFile: Command = {
  usage,
  summary: 'Prints what an import would read from a file, as JSON. It needs no database.',
  async run(args) {
    if (args.includes('punches')) return checkPunches(args.toSpliced(args.indexOf('punches'), 1));
    const {
      values: { dates },
      positionals: [named, path],
    } = parseArgs({ args, options: { dates: { type: 'string' } }, allowPositionals: true });
    const kind = codesOf(SHEET_KINDS).find((each) => each === named);
    if (!kind || !path || (dates && !Object.hasOwn(DATE_ORDERS, dates))) throw new Error(`Usage: check-file ${usage}`);
    const dated = dates ? Object.keys(FIELDS_OF[kind]) : [];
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
    return JSON.stringify({ rows, problems: findings.inOrder().problems }, null, 2);
  },
};
