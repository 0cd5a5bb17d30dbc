import { posix } from 'node:path';
import { SaxesParser } from 'saxes';
import { fromBufferPromise } from 'yauzl';

type OnTag = (name: string, attributes: Record<string, string>) => void;

/** Streams one part of a workbook. Tags are named without their namespace. */
async function readTags(workbook: Buffer, path: string, onTag: OnTag) {
  const zip = await fromBufferPromise(workbook);
  for await (const entry of zip.eachEntry()) {
    if (entry.fileName !== path) continue;
    const parser = new SaxesParser();
    parser.on('opentag', ({ name, attributes }) =>
      onTag(name.replace(/.*:/, ''), attributes as Record<string, string>),
    );
    for await (const xml of (await zip.openReadStreamPromise(entry)).setEncoding('utf8')) parser.write(xml as string);
    return;
  }
}

/** Whole digits with the text between them, such as `0000`, `00-0000000-0` or `"EMP-"000`. No amount or date is one. */
const isIdentifierFormat = (format: string) =>
  /^[-0# ()+]*$/.test(format.replace(/"[^"]*"|\\./g, '')) && /0.*0/.test(format.replace(/"[^"]*"/g, ''));

/** The number format of each cell style, where it is an identifier's. */
async function loadStyleFormats(workbook: Buffer) {
  const formats = new Map<string | undefined, string>();
  const styles: (string | undefined)[] = [];
  let hasReachedStyles = false;
  await readTags(workbook, 'xl/styles.xml', (name, { numFmtId, formatCode = '' }) => {
    if (name === 'cellXfs') hasReachedStyles = true;
    else if (name === 'xf' && hasReachedStyles) styles.push(formats.get(numFmtId));
    else if (name === 'numFmt' && isIdentifierFormat(formatCode)) formats.set(numFmtId, formatCode);
  });
  return styles;
}

/** The part that holds each sheet, by the sheet's name. */
export async function loadSheetPaths(workbook: Buffer) {
  const targets = new Map<string | undefined, string>();
  await readTags(workbook, 'xl/_rels/workbook.xml.rels', (_name, { Id, Target }) => {
    if (Target) targets.set(Id, posix.resolve('/xl', Target).slice(1));
  });
  const paths = new Map<string | undefined, string | undefined>();
  await readTags(workbook, 'xl/workbook.xml', (name, attributes) => {
    const [, relation] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
    if (name === 'sheet') paths.set(attributes.name, targets.get(relation));
  });
  return paths;
}

/** Gives the function that visits a sheet's cells whose format shows more than their number. Most workbooks have none. */
export async function identifierCellsOf(workbook: Buffer) {
  const styles = await loadStyleFormats(workbook);
  return async (sheetPath: string, visit: (address: string, format: string) => void) => {
    if (!styles.some(Boolean)) return;
    await readTags(workbook, sheetPath, (name, { r: address, s: style = '0' }) => {
      const format = name === 'c' && styles[Number(style)];
      if (format && address) visit(address, format);
    });
  };
}
