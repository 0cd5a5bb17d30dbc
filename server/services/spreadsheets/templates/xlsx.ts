import path from 'node:path/posix';
import { promisify } from 'node:util';
import { type AsyncZippable, strFromU8, strToU8, unzipSync, zip } from 'fflate';
import type { UploadCell } from '@/server/rules/reports/bank-file';
import type { Filling } from '@/server/rules/reports/templates/filling';
import { MB, tooLarge } from '@/server/services/too-large';
import { mapInTurns } from '@/server/services/turns';
import { isAmongPeople, TEMPLATE_LIMITS, type TemplateMatches } from '@/shared/api/bank-templates';
import type { OpenTemplate } from './open-template';
import { elementsIn, readSheetXml } from './sheet-xml';

type Parts = Record<string, Uint8Array>;
type SheetXml = Awaited<ReturnType<typeof readSheetXml>>;

const WORKBOOK = 'xl/workbook.xml';
const RELATIONSHIPS = 'xl/_rels/workbook.xml.rels';

function unpack(bytes: Buffer): Parts {
  let size = 0;
  return unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      if (size > TEMPLATE_LIMITS.unpackedMb * MB)
        throw tooLarge(`This workbook unpacks to more than ${TEMPLATE_LIMITS.unpackedMb} MB. Choose a blank template.`);
      return true;
    },
  });
}

async function pathOfSheet(parts: Parts, index: number) {
  const { attributes } = (await elementsIn(strFromU8(parts[WORKBOOK]!), 'sheet'))[index]!;
  const id = Object.entries(attributes).find(([name]) => name.endsWith(':id'))![1];
  const links = await elementsIn(strFromU8(parts[RELATIONSHIPS]!), 'Relationship');
  return path.resolve('/xl', links.find((link) => link.attributes.Id === id)!.attributes.Target!).slice(1);
}

const inOrder = (numbers: number[]) => [...new Set(numbers)].sort((a, b) => a - b);

async function filledSheet(sheet: SheetXml, matches: TemplateMatches, { people, cells }: Filling) {
  const first = matches.firstRow - 1;
  const usualStyles = matches.columns.map(
    (_, column) => sheet.rows.get(first)?.cells.get(column)?.style ?? sheet.styleOfColumn(column),
  );
  let lastColumn = 0;

  function writeRow(row: number) {
    const stored = sheet.rows.get(row)?.cells;
    const isPersons = isAmongPeople(matches, row);
    const given = new Map<number, UploadCell>(
      isPersons
        ? people[row - first]?.entries()
        : cells.filter((cell) => cell.row === row).map((cell) => [cell.column, cell]),
    );
    const columns = inOrder([...(stored?.keys() ?? []), ...given.keys()]);
    lastColumn = Math.max(lastColumn, columns.at(-1) ?? 0);
    return sheet.writeRow(
      row,
      columns.map((column) => {
        const old = stored?.get(column);
        const value = given.get(column);
        if (old && (isPersons ? old.formulaXml : !value)) return old.xml;
        const look = old ?? { style: isPersons ? usualStyles[column] : undefined };
        return sheet.writeCell({ row, column }, value ?? { text: '' }, look);
      }),
    );
  }

  const rows = inOrder([
    ...sheet.rows.keys(),
    ...people.map((_, index) => first + index),
    ...cells.map(({ row }) => row),
  ]);
  return sheet.write(await mapInTurns(rows, writeRow), { row: rows.at(-1) ?? 0, column: lastColumn });
}

const recalculatedOnOpening = (workbook: string) =>
  workbook.replace(/ fullCalcOnLoad="\w+"/, '').replace(/<(\w+:)?calcPr\b/, '$& fullCalcOnLoad="1"');

/**
 * Only the cells change. A library would write the workbook anew, and drop the macros, checks and protection by which a
 * bank knows its own file.
 */
export async function openXlsx(bytes: Buffer, matches: TemplateMatches): Promise<OpenTemplate> {
  const parts = unpack(bytes);
  const sheetPath = await pathOfSheet(parts, matches.sheet);
  const sheet = await readSheetXml(strFromU8(parts[sheetPath]!));
  return {
    type: strFromU8(parts['[Content_Types].xml']!).includes('sheet.macroEnabled.main') ? 'xlsm' : 'xlsx',
    formulas: [...sheet.rows].flatMap(([row, { cells }]) =>
      [...cells].flatMap(([column, { formulaXml }]) => (formulaXml ? { row, column } : [])),
    ),
    fill: async (filling) =>
      promisify<AsyncZippable, Uint8Array>(zip)({
        ...parts,
        [WORKBOOK]: strToU8(recalculatedOnOpening(strFromU8(parts[WORKBOOK]!))),
        [sheetPath]: strToU8(await filledSheet(sheet, matches, filling)),
      }),
  };
}
