import type { z } from 'zod';
import { type Centavos, parsePeso, pesos } from '@/shared/money';

export type Filled = string | number | Date;
export type Cell = Filled | null;
export interface Sheet {
  name: string;
  rows: Cell[][];
  /** Rows and columns count from 0. Only the top left cell has the value. */
  merges: { top: number; left: number; bottom: number; right: number }[];
  hidden: boolean;
}

/** Why a cell can't be read. */
export class Unreadable {
  constructor(readonly message: string) {}
}
/** The cell is none of the few values that its column can have. HR can say which of these it means. */
export class Unlisted extends Unreadable {
  constructor(
    message: string,
    readonly labels: Record<string, string>,
  ) {
    super(message);
  }
}
export type Read<Value> = Value | Unreadable;

/** What people type for "nothing". */
const BLANK = /^([-–—]*|n\/a|n\.a\.?)$/i;

const BLANK_IN_A_DATABASE = /^(NULL|\\N|0000-00-00( 00:00:00)?)$/;

const FULL_WIDTH = /[\uFF01-\uFF5E]+/g;

/** Undoes the ways of keeping text as text in a CSV, `="00123"` and `'+63`, and drops invisible characters. */
export function tidyCell(cell: unknown): Cell {
  if (cell === null || typeof cell === 'number') return cell;
  if (cell instanceof Date && !Number.isNaN(+cell)) return cell;
  const text = String(cell)
    .normalize()
    .replace(/(?<!\p{Extended_Pictographic})\p{Cf}/gu, '')
    .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[-=+@\d])/, '$1');
  return BLANK.test(text) || BLANK_IN_A_DATABASE.test(text) ? null : text;
}

export const textOf = (cell: Cell | undefined) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

export const isFilled = (cell: Cell | undefined): cell is Filled => cell !== null && cell !== undefined;

/** A number or a date, however it is stored. */
export const isFigure = (cell: Filled) => typeof cell !== 'string' || (/\d/.test(cell) && !/\p{L}/u.test(cell));

const HASH_MULTIPLIERS = [0x9e3779b1, 0x85ebca77];

/** Sixteen hex digits that tell texts apart. It keeps no secret. Remembered matches are stored under it, so it must not change. */
export const digestOf = (text: string) =>
  HASH_MULTIPLIERS.map((multiplier) => {
    let hash = text.length;
    for (let at = 0; at < text.length; at++) {
      hash = Math.imul(hash ^ text.charCodeAt(at), multiplier);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0).toString(16).padStart(8, '0');
  }).join('');

/** Only the letters and digits, in lower case and without accents, for comparing what people type. */
export const squashed = (cell: Cell | undefined) =>
  textOf(cell)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Read<NonNullable<Value>> {
  if (value instanceof Unreadable) return value;
  const parsed = schema.safeParse(value);
  return parsed.success ? parsed.data! : new Unreadable(parsed.error.issues[0]!.message);
}

/** A number that names something, and so must keep every digit. */
export function readIdentifier(cell: Filled): Read<string> {
  const text = textOf(cell);
  const rounded = typeof cell === 'number' && (cell >= 1e15 || (cell >= 1e11 && cell % 1e6 === 0));
  if (rounded || /^\d([.,]\d+e\+?|e\+)\d+$/i.test(text))
    return new Unreadable(
      `Excel has shortened this number to ${text} (scientific notation), and its last digits are lost. Format the column as Text and type it again.`,
    );
  return text.replace(/^(\d+)\.00?$/, '$1').replace(/^\d{1,3}([, ]\d{3})+$/, (grouped) => grouped.replace(/\D/g, ''));
}

/** As Excel shows it. In binary, 18,624.975 is a hair less, and would round down. */
const roundedPesos = (amount: number) =>
  Math.sign(amount) * Math.round(Number(Math.abs(amount * 100).toPrecision(15))) || 0;

export function readAmount(cell: Filled): Read<Centavos> {
  if (typeof cell === 'number') return roundedPesos(cell);
  const text = textOf(cell)
    // Excel's plain CSV has no peso sign, and writes a question mark for it.
    .replace(/php|pesos?|[₱ ]|(?<=^[-(]?)[p?]/gi, '')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
    .replace(/^-$/, '0')
    .replace(/^\+|^(?=\.\d)/, '0')
    .replace(
      /^([-−]?(?:\d{1,3}(?:\.\d{3})+|\d+)),(\d\d?)$/,
      (_, whole: string, cents: string) => `${whole.replaceAll('.', '')}.${cents}`,
    );
  // A formula's result. Exactly three decimals could as well be thousands.
  if (/^-?\d+\.\d{4,}$/.test(text)) return roundedPesos(Number(text));
  const [, decimals, power] = /^-?\d\.(\d+)e\+?(\d\d?)$/i.exec(text) ?? [];
  if (decimals)
    return decimals.length >= Math.max(3, Number(power))
      ? pesos(Number(text))
      : new Unreadable('Excel has rounded this amount. Format the column as Number and save it again.');
  return parsePeso(text) ?? new Unreadable('Write an amount with at most two decimals, such as 1,234.50.');
}

export const readNumber = (cell: Filled): Read<number> =>
  /^\d+([.,]00?)?$/.test(textOf(cell)) ? parseInt(textOf(cell), 10) : new Unreadable('Write a whole number.');

/** Takes an option's code, its label, or the other words that people use for it. */
export function optionReader<Code extends string>(
  labels: Record<Code, string>,
  otherWords: Partial<Record<NoInfer<Code>, RegExp>> = {},
) {
  const options = Object.entries<string>(labels).map(([code, label]) => ({
    code: code as Code,
    names: [squashed(code), squashed(label)],
  }));
  return (cell: Filled): Read<Code> => {
    const word = squashed(cell);
    const option = options.find(({ code, names }) => names.includes(word) || otherWords[code]?.test(word));
    return (
      option?.code ??
      new Unlisted(
        `Write one of: ${Object.values(labels).join(', ')}. If the column means something else, change its match.`,
        labels,
      )
    );
  };
}

export function readYesOrNo(cell: Filled): Read<boolean> {
  if (/^(y|yes|true|t|1|x|oo|✓|✔)$/i.test(textOf(cell))) return true;
  return /^(n|no|false|f|0|hindi)$/i.test(textOf(cell)) ? false : new Unreadable('Write Yes or No.');
}
