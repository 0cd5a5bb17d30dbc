import type { Cell } from '@/server/rules/imports/cells';
import { Findings } from '@/server/rules/imports/findings';
import { isAttlog, readAttlog } from '@/server/rules/imports/punches/attlog';
import { settleDoors } from '@/server/rules/imports/punches/doors';
import { headingCount } from '@/server/rules/imports/punches/headings';
import { printedColumnsOf } from '@/server/rules/imports/punches/printed-columns';
import { partsOfSheets } from '@/server/rules/imports/punches/sheets';
import { type Tap, tapsOfParts } from '@/server/rules/imports/punches/taps';
import { isWorkbook } from '@/server/services/spreadsheets/formats';
import { readSpreadsheet, refuseUnusableSpreadsheet } from '@/server/services/spreadsheets/read';
import { decodeText } from '@/server/services/spreadsheets/text';
import { MB, tooLarge } from '@/server/services/too-large';
import { finishInTurns, mapInTurns } from '@/server/services/turns';
import { IMPORT_LIMITS, type ImportChoices } from '@/shared/api/imports';
import { countOf } from '@/shared/format';
import { sumOf } from '@/shared/money';

const LIMITS = { mb: IMPORT_LIMITS.logMb, rows: IMPORT_LIMITS.logLines };
const SAMPLE_BYTES = 16_384;
const LINE_END = /\r\r?\n|[\r\n]/;

interface PunchFile {
  name: string;
  bytes: Buffer;
}

const tooLong = () =>
  tooLarge(`The log has more than ${countOf(LIMITS.rows, 'line')}. Download a shorter range from the terminal.`);

function linesOf(bytes: Buffer) {
  const lines = decodeText(bytes)
    .trimEnd()
    .split(LINE_END, LIMITS.rows + 1);
  if (lines.length > LIMITS.rows) throw tooLong();
  return lines;
}

export async function refuseUnusablePunchFile(bytes: Buffer) {
  await refuseUnusableSpreadsheet(bytes, LIMITS);
  if (!isWorkbook(bytes)) linesOf(bytes);
}

async function readPunchFile({ name, bytes }: PunchFile, choices: ImportChoices) {
  const findings = new Findings();
  const firstLines = isWorkbook(bytes) ? [] : linesOf(bytes.subarray(0, SAMPLE_BYTES));
  const withTabs = printedColumnsOf(firstLines);
  if (!withTabs && isAttlog(firstLines)) {
    const taps = await mapInTurns(readAttlog(linesOf(bytes), choices.dateOrders.at, findings), (tap) => tap);
    return { name, taps, isKeyed: false, layout: null, findings };
  }
  const table = withTabs ? Buffer.from((await mapInTurns(linesOf(bytes), withTabs)).join('\n')) : bytes;
  const sheets = await readSpreadsheet(table, (top: Cell[][]) => Math.max(0, ...top.map(headingCount)), LIMITS);
  const { parts, layout } = await finishInTurns(partsOfSheets(sheets, name.replace(/\.\w+$/, ''), choices));
  const taps = await mapInTurns(tapsOfParts(parts, choices, findings), (tap) => tap);
  return { name, taps, isKeyed: parts.every(({ days }) => days[0]?.isKeyed), layout, findings };
}

type ReadFile = Awaited<ReturnType<typeof readPunchFile>>;

const headersOf = ({ layout }: ReadFile) => layout?.columns.map(({ header }) => header).join();

/** HR's choice of sheet and columns was made for the first file. Its columns hold for any with the same headings. */
async function readBeside(first: ReadFile, file: PunchFile, choices: ImportChoices) {
  const asItIs = await readPunchFile(file, { ...choices, sheet: null, columns: [] });
  const isAlike = choices.columns.length > 0 && headersOf(asItIs) === headersOf(first);
  return isAlike ? readPunchFile(file, { ...choices, sheet: null }) : asItIs;
}

/** The taps of one or more files of any layout. */
export async function readPunches(
  files: Iterable<PunchFile> | AsyncIterable<PunchFile>,
  choices: ImportChoices,
  findings: Findings,
) {
  const read: ReadFile[] = [];
  let size = 0;
  for await (const file of files) {
    size += file.bytes.length;
    if (size > LIMITS.mb * MB) throw tooLarge(`Together the files are larger than ${LIMITS.mb} MB.`);
    read.push(await (read[0] ? readBeside(read[0], file, choices) : readPunchFile(file, choices)));
    if (sumOf(read, (each) => each.taps.length + each.findings.leftOut.length) > LIMITS.rows) throw tooLong();
  }
  for (const file of read) findings.include(file.findings, read.length > 1 ? `${file.name}: ` : '');
  settleDoors(read, choices, findings);
  // For a long log, `flatMap` would hold up the server.
  const taps = new Array<Tap>().concat(...read.map((file) => file.taps));
  return { taps, layout: read[0]?.layout ?? null };
}
