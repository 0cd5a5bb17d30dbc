import { getDocumentProxy } from 'unpdf';
import { centavosIn } from './reports';

const MIDDLE = 306;
/** These only head their lettered items. */
const HEADS = ['25', '44', '51'];

/** Each page of a 2316 as a person reads it: an amount belongs to the item number on its row and its side of the page. */
export async function formsIn({ bytes }) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const forms = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const texts = (await page.getTextContent()).items.map(({ str, transform }) => ({
      text: str.trim(),
      x: transform[4],
      y: transform[5],
    }));
    const blankEnds = texts.findIndex(({ text }) => text.includes('www.bir.gov.ph')) + 1;
    const numbers = texts.slice(0, blankEnds).filter(({ text }) => /^\d\d?[AB]?$/.test(text) && !HEADS.includes(text));
    const entries = texts.slice(blankEnds).filter(({ text }) => text);
    const itemOf = ({ x, y }) =>
      numbers.filter((each) => each.x < MIDDLE === x < MIDDLE).sort((a, b) => Math.abs(a.y - y) - Math.abs(b.y - y))[0]
        .text;
    forms.push({
      inches: page.view.slice(2).map((points) => points / 72),
      amounts: Object.fromEntries(
        entries
          .filter(({ text }) => /^-?[\d,]+\.\d\d$/.test(text))
          .map((each) => [itemOf(each), centavosIn(each.text)]),
      ),
      /** All that was filled in, with the digits of neighbouring combs run together. */
      entries: entries
        .map(({ text }) => text)
        .join(' ')
        .replace(/(?<=(^| )\d) (?=\d( |$))/g, ''),
    });
  }
  return forms;
}
