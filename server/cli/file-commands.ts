import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { FIELDS_OF } from '@/server/rules/imports/kinds';
import type { Source } from '@/server/features/imports/importer';
import { readMasterlist, readRegister, readSheet } from '@/server/features/imports/read';
import { allowanceColumns } from '@/server/rules/imports/allowance-columns';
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

const ALLOWANCES_FOR = {
  hour: 'hourlyAllowances',
  day: 'dailyAllowances',
  week: 'weeklyAllowances',
  cutoff: 'cutoffAllowances',
  month: 'monthlyAllowances',
  year: 'yearlyAllowances',
};

/** What only HR could settle is printed as it stands: several `rates`, or `allowances` for no stated time. */
async function masterlistValues(source: Source) {
  const { rows } = await readMasterlist(source);
  const allowances = new Map(rows.map(({ row }) => [row, {} as Record<string, Record<string, number>>]));
  for (const { cells, purpose, unit } of allowanceColumns(rows))
    for (const { row, amount } of cells) {
      const own = (allowances.get(row)![unit ? ALLOWANCES_FOR[unit] : 'allowances'] ??= Object.create(null));
      own[purpose] = (own[purpose] ?? 0) + amount;
    }
  return rows.map(({ row, values, rates }) => ({
    ...values,
    rates: values.rate ? undefined : rates,
    allowances: undefined,
    ...allowances.get(row),
  }));
}

async function rowsOf(kind: SheetKind, source: Source): Promise<object[]> {
  if (kind === 'employees') return masterlistValues(source);
  const { rows } = await (kind === 'register' ? readRegister(source) : readSheet(source, FIELDS_OF[kind]));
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
