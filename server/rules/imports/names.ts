import { type Filled, type Read, textOf, Unreadable } from './cells';

export interface NameParts {
  firstName: string;
  lastName: string;
  middleName?: string;
  suffix?: string;
}

const SUFFIX = /[ ,]+(jr\.?|sr\.?|ii|iii|iv)(?=[ ,]|$)/i;
const INITIAL = /^\p{L}\.?$/u;
const STARTS_A_SURNAME = /^(de|del|dela|delos|delas|san|santa|santo|sta\.?|sto\.?)$/i;
const GARBLED = /\uFFFD|Ã[±‘]|\p{L}[¤¥–„?]\p{L}/u;

export const readName = (cell: Filled): Read<string> =>
  GARBLED.test(textOf(cell))
    ? new Unreadable(
        'A letter such as ñ was lost when this file was saved. Correct it, and save as an Excel workbook or CSV UTF-8.',
      )
    : textOf(cell);

function givenNames(words: string[]) {
  const hasInitial = words.length > 1 && INITIAL.test(words.at(-1)!);
  return hasInitial
    ? { firstName: words.slice(0, -1).join(' '), middleName: words.at(-1) }
    : { firstName: words.join(' ') };
}

/** Without a comma, the surname shows only by a middle initial, a word such as Dela, or there being just two words. */
function splitAtSurname(words: string[]): NameParts | undefined {
  const start =
    words.length === 2
      ? 1
      : words.findIndex(
          (word, index) => index > 0 && (STARTS_A_SURNAME.test(word) || (index > 1 && INITIAL.test(words[index - 1]!))),
        );
  return start > 0 ? { lastName: words.slice(start).join(' '), ...givenNames(words.slice(0, start)) } : undefined;
}

/** `DELA CRUZ, JUAN P.`, `Dela Cruz Jr., Juan, Perez` or `Juan P. Dela Cruz`. */
export function readFullName(cell: Filled): Read<NameParts> {
  const name = readName(cell);
  if (name instanceof Unreadable) return name;
  const suffix = SUFFIX.exec(name)?.[1];
  const [lastName = '', given, middleName, extra] = name.replace(SUFFIX, '').split(/ ?, ?/).filter(Boolean);
  const parts = !given
    ? splitAtSurname(lastName.split(' '))
    : { lastName, ...(middleName ? { firstName: given, middleName } : givenNames(given.split(' '))) };
  if (!parts || extra)
    return new Unreadable('It is not clear which part is the surname. Write it first, with a comma: Dela Cruz, Juan.');
  return suffix ? { ...parts, suffix } : parts;
}

const PARTICLES = /(^| )(de|del|dela|delos|delas|de la|de los|de las|san|santa|santo|sta\.?|sto\.?)$/i;

/** Parts words before the last name among them, which may be as long as `de los Santos`. */
function beforeLastName(text: string) {
  const rest = text.slice(0, Math.max(0, text.lastIndexOf(' '))).replace(PARTICLES, '');
  return { rest, last: text.slice(rest.length).trim() };
}

/** `PEDRO SANTOS` as a given name and a middle name. Ma. is never a whole given name. */
export function endingInMiddleName(given: string) {
  const { rest, last } = beforeLastName(given);
  return /^(ma\.?)?$/i.test(rest) ? undefined : { firstName: rest, middleName: last };
}

/** Writes a name that has no comma with its surname first, and a comma after that. */
export function withSurnameMarked(name: string, surname: 'first' | 'last') {
  const suffix = SUFFIX.exec(name)?.[0] ?? '';
  const bare = name.replace(SUFFIX, '');
  if (surname === 'last') {
    const { rest, last } = beforeLastName(bare);
    return `${last}, ${rest}${suffix}`;
  }
  const words = bare.split(' ');
  const length = words.findIndex((_, index) => !PARTICLES.test(words.slice(0, index + 1).join(' '))) + 1;
  return `${words.slice(0, length).join(' ')}, ${words.slice(length).join(' ')}${suffix}`;
}
