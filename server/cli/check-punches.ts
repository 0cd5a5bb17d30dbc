import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { readPunches } from '@/server/features/imports/read-punches';
import { Findings } from '@/server/rules/imports/findings';
import { CLOCKS } from '@/server/rules/imports/punches/questions';
import type { Tap } from '@/server/rules/imports/punches/taps';
import { fileTooLarge, MB } from '@/server/services/too-large';
import { IMPORT_LIMITS, importChoices } from '@/shared/api/imports';
import { withCompanyOffset } from '@/shared/company-time';
import { ApiError } from '@/shared/contract/api-error';

const USAGE = 'check-file punches FILE... [--dates mdy|dmy] [--clock 12|24] [--from DATE --to DATE]';
const DAYTIME = 'Times with no AM or PM are shown as a day’s work. An import goes by each person’s shift.';

async function* filesAt(paths: string[]) {
  for (const path of paths) {
    if ((await stat(path)).size > IMPORT_LIMITS.logMb * MB) throw fileTooLarge(IMPORT_LIMITS.logMb);
    yield { name: basename(path), bytes: await readFile(path) };
  }
}

function rowOf({ person: { terminalNo, employeeNo, name }, at, pressed }: Tap) {
  const who = terminalNo ? { terminalNo } : employeeNo ? { employeeNo } : { employeeName: name };
  return { ...who, at: withCompanyOffset(at), pressed };
}

/** `check-file punches`, which takes several files, and the answers that HR would give on the screen. */
export async function checkPunches(args: string[]) {
  const text = { type: 'string' } as const;
  const { values, positionals: paths } = parseArgs({
    args,
    options: { dates: text, clock: text, from: text, to: text },
    allowPositionals: true,
  });
  const { dates, clock, from: start, to: end } = values;
  const choices = importChoices.safeParse({
    start,
    end,
    dateOrders: dates && { at: dates },
    answers: clock && { clock },
  });
  if (!paths.length || !choices.success || (clock && !Object.hasOwn(CLOCKS, clock))) throw new Error(`Usage: ${USAGE}`);

  const findings = new Findings();
  let taps: Tap[] = [];
  try {
    ({ taps } = await readPunches(filesAt(paths), choices.data, findings));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    findings.refuse(error.message);
  }
  const { problems, leftOut } = findings.inOrder();
  const note = taps.some(({ guessedFrom }) => guessedFrom) ? DAYTIME : undefined;
  return JSON.stringify({ note, rows: taps.map(rowOf), problems: [...problems, ...leftOut] }, null, 2);
}
