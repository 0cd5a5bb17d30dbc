import { type Cell, type Filled, isFilled, textOf } from './cells';
import type { Field } from './fields';

const TOTAL_OR_FOOTER =
  /^\W{0,20}((grand |sub[- ]?)?totals?|kabuuan|inihanda ni|sum|head ?count|nothing follows|end of|(notes?|legend)(?= ?:)|signature over|(prepared|checked|approved|noted|certified|generated|printed|verified|reviewed|received|submitted|audited)( (and|&) \w+)? (by|on|correct|true|for))\b(?!,)|^_{4}/i;
const ENDS_IN_TOTAL = /^[^,]{1,60}\b(sub)?totals?\W{0,9}$/i;
const COMPANY = /\b(inc|incorporated|corp|corporation|company|opc|ltd|enterprises?|cooperative)\b/i;
const SECTION = /\b(dept|department|division|section|office|branch|staff|employees|admin|production)\b/i;
/** Signatures stand two to four abreast. */
const MOST_SIGNATURES = 4;

export const isTotalOrFooter = (cell: Cell | undefined) => TOTAL_OR_FOOTER.test(textOf(cell));
export const isCompanyName = (text: string) => COMPANY.test(text);

const hasWords = (cell: Filled) => typeof cell === 'string' && /\p{L}/u.test(cell.replace(/^(php|p) ?(?=\d)/i, ''));
const hasDigits = (cell: Cell | undefined) => /\d/.test(textOf(cell));
const isCode = (cell: Cell | undefined) => hasDigits(cell) && !textOf(cell).includes(' ');
const isZeroOrBlank = (cell: Cell | undefined) => /^[0.]*$/.test(textOf(cell));

/** Gives the test of each next row: whether it is a record, and not a total, a heading, a note or a signature. */
export function recordTester(used: (Field & { index: number })[]) {
  const naming = used.filter(({ namesPerson }) => namesPerson);
  const others = used.filter(({ namesPerson }) => !namesPerson);
  const keyIndex = (naming.length ? naming : used).find(({ required }) => required)?.index ?? -1;
  let isUnderTable = false;

  function endsTable(cells: Cell[], [first, ...rest]: Filled[]) {
    const key = cells[keyIndex];
    if (isFilled(key) && key !== first && rest.some(hasWords) && !isTotalOrFooter(key) && isTotalOrFooter(first))
      return false;
    const names = naming.filter(({ index }) => index !== keyIndex).map(({ index }) => textOf(cells[index]));
    if (isTotalOrFooter(first) || isTotalOrFooter(key)) return true;
    if (!isFilled(key)) return names.some((name) => isTotalOrFooter(name) || ENDS_IN_TOTAL.test(name));
    // A count of people may stand where their numbers do. Total is a surname too, so only a whole name is judged.
    return naming.some(({ namesPerson, index }) => namesPerson === 'wholly' && isTotalOrFooter(cells[index]));
  }

  function isRecord(cells: Cell[], filled: Filled[]) {
    const namesSomeone = naming.some(({ index }) => isFilled(cells[index]));
    if (!namesSomeone && used.every(({ index }) => isZeroOrBlank(cells[index]))) return false;
    if (isUnderTable)
      return (
        (namesSomeone || !naming.length) &&
        (isCode(cells[keyIndex]) ||
          filled.length > MOST_SIGNATURES ||
          others.some(({ index }) => hasDigits(cells[index])))
      );
    if (filled.length > 1 || used.length < 2) return true;
    const text = textOf(filled[0]);
    const isNamePart = naming.some(
      ({ namesPerson, index }) => namesPerson === 'partly' && index && isFilled(cells[index]),
    );
    const isHeading = isCompanyName(text) || SECTION.test(text) || hasDigits(text);
    return isCode(text) || (namesSomeone && (isNamePart || text.includes(',')) && !isHeading);
  }

  return (cells: Cell[]) => {
    const filled = cells.filter(isFilled);
    const hasEnded = endsTable(cells, filled);
    const isOne = !hasEnded && isRecord(cells, filled);
    isUnderTable = hasEnded || (isUnderTable && !isOne);
    return isOne;
  };
}
