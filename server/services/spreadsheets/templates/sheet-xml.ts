import escapeXml from 'escape-html';
import { SaxesParser } from 'saxes';
import type { UploadCell } from '@/server/rules/reports/bank-file';
import { takingTurns } from '@/server/services/turns';
import { type CellPlace, nameOfCell, placeOfCell } from '@/shared/cell-names';

type Attributes = Record<string, string | undefined>;

interface XmlElement {
  /** Without its namespace's prefix. */
  name: string;
  prefix: string;
  attributes: Attributes;
  /** Where it lies in the text, with its tags. */
  start: number;
  end: number;
}

const CHARACTERS_AT_ONCE = 20_000;

/** The elements of these names, each after those inside it. */
export async function elementsIn(xml: string, ...names: string[]) {
  const parser = new SaxesParser();
  const starts: number[] = [];
  const found: XmlElement[] = [];
  parser.on('opentag', () => starts.push(xml.lastIndexOf('<', parser.position - 1)));
  parser.on('closetag', ({ name: fullName, attributes }) => {
    const start = starts.pop()!;
    const prefix = fullName.slice(0, fullName.indexOf(':') + 1);
    const name = fullName.slice(prefix.length);
    if (names.includes(name)) found.push({ name, prefix, attributes, start, end: parser.position });
  });
  const pieces = Array.from({ length: Math.ceil(xml.length / CHARACTERS_AT_ONCE) }, (_, index) =>
    xml.slice(index * CHARACTERS_AT_ONCE, (index + 1) * CHARACTERS_AT_ONCE),
  );
  for await (const piece of takingTurns(pieces)) parser.write(piece);
  parser.close();
  return found;
}

interface StoredCell {
  xml: string;
  style?: string;
  formulaXml?: string;
}
interface StoredRow {
  attributes: Attributes;
  cells: Map<number, StoredCell>;
}

const writeAttributes = (attributes: Attributes) =>
  Object.entries(attributes)
    .map(([name, value]) => (value === undefined ? '' : ` ${name}="${escapeXml(value)}"`))
    .join('');

/** Excel reads `_x000A_` as an escape, and XML has no place for control characters. */
const asCellText = (text: string) =>
  escapeXml(text.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' ').replace(/_(?=x[\dA-F]{4}_)/gi, '_x005F_'));

/** One sheet of an xlsx workbook, by row and column from 0, and the means to write it back with other cells. */
export async function readSheetXml(xml: string) {
  const elements = await elementsIn(xml, 'sheetData', 'row', 'c', 'f', 'col');
  const { prefix, start, end } = elements.find(({ name }) => name === 'sheetData')!;
  const columns = elements.filter(({ name }) => name === 'col').map(({ attributes }) => attributes);

  const rows = new Map<number, StoredRow>();
  let cells: StoredRow['cells'] = new Map();
  let formulaXml: string | undefined;
  // A row or cell that doesn't give its place follows the one before.
  let row = -1;
  let column = -1;
  for (const { name, attributes, ...place } of elements.filter((each) => each.start > start && each.end < end)) {
    if (name === 'f') formulaXml = xml.slice(place.start, place.end);
    if (name === 'c') {
      column = attributes.r ? placeOfCell(attributes.r).column : column + 1;
      cells.set(column, { xml: xml.slice(place.start, place.end), style: attributes.s, formulaXml });
      formulaXml = undefined;
    }
    if (name === 'row') {
      row = attributes.r ? Number(attributes.r) - 1 : row + 1;
      rows.set(row, { attributes, cells });
      cells = new Map();
      column = -1;
    }
  }

  const element = (name: string, attributes: Attributes, contents = '') =>
    `<${prefix}${name}${writeAttributes(attributes)}>${contents}</${prefix}${name}>`;

  return {
    rows,
    styleOfColumn: (index: number) =>
      columns.find(({ min, max }) => index + 1 >= Number(min) && index < Number(max))?.style,

    /** A cell that has a formula keeps it, with this as its result. */
    writeCell(
      place: CellPlace,
      { text, figure }: UploadCell,
      { style, formulaXml: formula = '' }: Partial<StoredCell>,
    ) {
      const attributes = { r: nameOfCell(place), s: style };
      if (!text) return element('c', attributes, formula);
      if (figure) return element('c', attributes, formula + element('v', {}, text));
      if (formula) return element('c', { ...attributes, t: 'str' }, formula + element('v', {}, asCellText(text)));
      return element('c', { ...attributes, t: 'inlineStr' }, element('is', {}, element('t', {}, asCellText(text))));
    },

    writeRow: (index: number, cellsXml: string[]) =>
      element('row', { ...rows.get(index)?.attributes, r: String(index + 1), spans: undefined }, cellsXml.join('')),

    /** Some programs read no further than the size that a sheet declares. */
    write: (rowsXml: string[], lastCell: CellPlace) =>
      xml.slice(0, start).replace(/(?<=dimension ref=")[^"]*/, `A1:${nameOfCell(lastCell)}`) +
      element('sheetData', {}, rowsXml.join('')) +
      xml.slice(end),
  };
}
