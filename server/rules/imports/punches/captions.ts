import { type Cell, type Read, textOf } from '@/server/rules/imports/cells';
import { MONTHS } from '@/server/rules/imports/dates';
import { headingOf, isPersonField, type PersonField } from './headings';
import { mayBeName, NOT_OF_A_NAME } from './likely-names';
import { datesOfTitle, type WrittenDate, type WrittenPeriod } from './written-dates';
import { type PersonCells, personOf, type WrittenPerson } from './written-people';

type Row = readonly Cell[];

const LONGEST_CAPTION = 300;
const MOST_WORDS_OF_LABEL = 3;
const OTHER_LABEL =
  /^(dept|department|position|designation|section|branch|month|period|morning|a\W*m)\W*$|^[\p{L} .]+:/iu;
const TOTAL_OR_FOOTER =
  /^\W*((grand |sub[- ]?|weekly |daily )?totals?|average|summary|kabuuan|inihanda|nothing follows|i (hereby )?certify|(prepared|checked|approved|noted|certified|verified|generated|printed)\b|official (hours|time)|regular days|page \d)\b/i;

/** A total, a signature line, or the official hours at the head of a form. */
export const isFootOrHead = (cell: Cell | undefined) =>
  typeof cell === 'string' && (cell.endsWith(':') || TOTAL_OR_FOOTER.test(cell.slice(0, LONGEST_CAPTION)));

function personFieldOf(label: string | undefined) {
  const field = headingOf(label)?.field;
  return isPersonField(field) ? field : undefined;
}

/** Parts `Bea Alon First Name` into a value and the next one's label. */
function beforeNextLabel(text: string) {
  const words = text.trim().split(/(?<=[ ,;])/);
  let length = Math.min(MOST_WORDS_OF_LABEL, words.length);
  const label = () => words.slice(-length).join('');
  while (length > 1 && (/\d|^\W/.test(label()) || !personFieldOf(label()))) length--;
  return { value: words.slice(0, -length).join(''), label: label() };
}

/** `Name: Bea Alon`, or `ID: 7, Name: Bea, Department: Plant`. */
function labelledInCell(text: string): PersonCells {
  const [first, ...pieces] = text.slice(0, LONGEST_CAPTION).split(':');
  const found: PersonCells = {};
  let field = personFieldOf(first);
  for (const [index, piece] of pieces.entries()) {
    const { value, label } = index < pieces.length - 1 ? beforeNextLabel(piece) : { value: piece, label: undefined };
    if (field) found[field] ??= value.replace(/^[ _]+|[ ,;_]+$/g, '') || null;
    field = personFieldOf(label);
  }
  return found;
}

const isLabel = (cell: Cell | undefined) =>
  typeof cell === 'string' && (OTHER_LABEL.test(cell) || (!/\d/.test(cell) && headingOf(cell)));

/** A label with nothing beside it gives null, so that a blank form is nobody's. */
function labelledInRow(cells: Row, above: Row): PersonCells {
  const found: PersonCells = {};
  const filled = [...cells.entries()].filter(([, cell]) => cell !== null && cell !== ':');
  for (const [position, [column, cell]] of filled.entries()) {
    if (typeof cell !== 'string') continue;
    const field = /:.*[^ _]/.test(cell) ? undefined : personFieldOf(cell);
    if (!field || /\d/.test(cell)) {
      for (const [name, value] of Object.entries(labelledInCell(cell))) found[name as PersonField] ??= value;
      continue;
    }
    // Civil Service Form 48 has “(Name)” under the line on which it is written.
    const value = cell.startsWith('(')
      ? (above[column] ?? above.find((each) => each !== null))
      : filled[position + 1]?.[1];
    found[field] ??= isLabel(value) ? null : (value ?? null);
  }
  return found;
}

/** A name with no label: alone on its row, perhaps with a number, or written surname first. */
function unlabelledName(cells: Row) {
  const texts = cells.filter((cell) => cell !== null).map(textOf);
  const names = texts.filter((text) => text.includes(' ') && mayBeName(text.replace(/^\d+\W+| ?\(\d+\)$/, '')));
  return (
    names.find((name) => name.includes(',')) ??
    (texts.filter((text) => /\D/.test(text)).length === 1 ? names[0] : undefined)
  );
}

/** `DTR June 2026 - Bea Alon` names Bea Alon. */
function nameInTitle(title: string) {
  const monthBeforeNumber = new RegExp(
    `\\b(${MONTHS.map(([name]) => name!.slice(0, 3)).join('|')})[a-z]*(?=\\W*\\d)`,
    'gi',
  );
  const name = title
    .replaceAll('_', ' ')
    .replace(monthBeforeNumber, '')
    .replace(/[\d()-]/g, ' ')
    .replace(NOT_OF_A_NAME, '')
    .replace(/ +/g, ' ')
    .replace(/^[ ,]+|[ ,]+$/g, '');
  return mayBeName(name) ? name : undefined;
}

export interface Titles {
  sheet: string;
  /** Without its extension. */
  file: string;
}

/** Follows what the rows around a table say of whose it is and when, going down a sheet. */
export class Captions {
  period: WrittenPeriod | undefined;
  day: WrittenDate | undefined;
  private labelled: PersonCells = {};
  private usesLabels = false;
  private unlabelled: string | undefined;
  private isInUse = false;
  private current: Read<WrittenPerson> | undefined;

  constructor({ sheet, file }: Titles) {
    this.readDates(file);
    this.readDates(sheet);
    const ofFile = nameInTitle(file);
    this.current = personOf({ name: nameInTitle(sheet) ?? (ofFile?.includes(' ') ? ofFile : null) });
  }

  private readDates(title: string) {
    const dates = datesOfTitle(title);
    this.period = dates?.period ?? this.period;
    this.day = dates?.day ?? this.day;
    return dates;
  }

  /** Where tables stand side by side, `cells` are one table's, and the whole row gives what they lack. */
  read(cells: Row, above: Row = [], wholeRow = cells) {
    const own = labelledInRow(cells, above);
    const labelled = Object.keys(own).length || wholeRow === cells ? own : labelledInRow(wholeRow, []);
    const values: unknown[] = Object.values(labelled);
    const titleOf = (row: Row) =>
      row.flatMap((cell) => (cell === null || values.includes(cell) ? [] : textOf(cell))).join(' ');
    if (!this.readDates(titleOf(cells))) this.readDates(titleOf(wholeRow));

    if (values.length) {
      const isAnother = this.isInUse || Object.keys(labelled).some((field) => field in this.labelled);
      this.labelled = isAnother ? labelled : { ...this.labelled, ...labelled };
      this.usesLabels = true;
      this.begin(this.labelled);
      return;
    }
    const name = this.usesLabels ? undefined : unlabelledName(cells);
    // A position often stands under the name.
    const hasSurerName = !this.isInUse && this.unlabelled?.includes(',') && !name?.includes(',');
    if (!name || hasSurerName) return;
    this.unlabelled = name;
    this.begin({ name });
  }

  private begin(cells: PersonCells) {
    this.current = personOf(cells);
    this.isInUse = false;
  }

  /** Whose rows these are. The next caption that names someone then begins another's. */
  takePerson() {
    this.isInUse = true;
    return this.current;
  }

  forgetPerson() {
    this.current = undefined;
  }
}
