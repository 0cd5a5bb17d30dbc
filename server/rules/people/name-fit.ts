import { isNicknameOf } from './nicknames';

export interface Named {
  firstName: string;
  lastName: string;
  middleName?: string | null;
  suffix?: string | null;
}

/**
 * How well a name in a list fits a person.
 *
 * - `exact`: their given names and surname, in any order, case or accents.
 * - `short`: less of the same name, as with an initial, a nickname or a maiden name.
 * - `close`: their name with a typo or a further word, such as a married name.
 * - `lone`: one of their names, and nothing else.
 * - `partly`: one of their names, beside one that is not theirs.
 */
export type NameFit = 'exact' | 'short' | 'close' | 'lone' | 'partly' | 'none';

export const isWholeFit = (fit: NameFit) => fit === 'exact' || fit === 'short' || fit === 'close';

const TITLE = /^(mr|mrs|ms|miss|dr|dra|engr|atty)$/;
const SUFFIX = /^(jr|sr|ii|iii|iv)$/;
/** Dela Cruz is one surname, and not a kind of Cruz. */
const PARTICLES = /\b(de la|de los|de las|de|del|dela|delos|delas|san|santa|santo) (?=\S\S)/g;
const ABBREVIATIONS = new Map(Object.entries({ ma: 'maria', sta: 'santa', sto: 'santo' }));
const SHORTEST_WITH_TYPO = 4;

/** In lower case and without accents. A comma keeps a particle from the word after it. */
export const wordsOfName = (name: string | null | undefined) =>
  (name ?? '')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\p{L}+/gu, (word) => ABBREVIATIONS.get(word) ?? word)
    .replace(/[^\p{L}\d,]+/gu, ' ')
    .replace(PARTICLES, (particle) => particle.replaceAll(' ', ''))
    .split(/[ ,]/)
    .filter((word) => word && !TITLE.test(word));

/** Mary Lou becomes one word where the other name has Marylou. */
function joinedLike(words: string[], others: string[]) {
  const joined: string[] = [];
  for (const word of words)
    joined.push(joined.length && others.includes(joined.at(-1) + word) ? joined.pop() + word : word);
  return joined;
}

const isInitial = (word: string) => /^\p{L}$/u.test(word);
const isInitialOf = (word: string, name: string) => isInitial(word) && name.startsWith(word);

/** One letter is wrong, missing, added or swapped. The first must be right, or Joel would be Noel. */
function isTypoOf(a: string, b: string) {
  if (Math.max(a.length, b.length) < SHORTEST_WITH_TYPO || /\d/.test(a + b)) return false;
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  const restsMatch = (fromA: number, fromB: number) => a.slice(same + fromA) === b.slice(same + fromB);
  const isSwap = a[same] === b[same + 1] && a[same + 1] === b[same] && restsMatch(2, 2);
  return same > 0 && (restsMatch(1, 1) || restsMatch(1, 0) || restsMatch(0, 1) || isSwap);
}

/** Mario and Maria, Juan and Juana, Mark and Mary. */
const differsInEnding = (a: string, b: string) =>
  a.replace(/[ao]$/, '') === b.replace(/[ao]$/, '') || (a.length <= 5 && a.slice(0, -1) === b.slice(0, -1));

type Part = 'given' | 'surname' | 'middle';
interface Likeness {
  fit: NameFit;
  holds: (written: string, own: string, part: Part) => boolean;
}

/** The surest first, so that a loose likeness takes no word that has a better one. */
const LIKENESSES: Likeness[] = [
  { fit: 'exact', holds: (written, own) => written === own },
  {
    fit: 'close',
    holds: (written, own, part) => isTypoOf(written, own) && !(part === 'given' && differsInEnding(written, own)),
  },
  { fit: 'short', holds: (written, own, part) => part === 'given' && isNicknameOf(written, own) },
  { fit: 'close', holds: (written, own, part) => part === 'given' && isNicknameOf(own, written) },
  { fit: 'short', holds: (written, own, part) => part === 'given' && isInitialOf(written, own) },
];

/** Pairs each word of a person's name with a written word that is like it, and gives the written ones that are left. */
function pairWords(written: string[], person: Named) {
  const parts = { surname: person.lastName, given: person.firstName, middle: person.middleName };
  const own = (['surname', 'given', 'middle'] as const).flatMap((part) =>
    joinedLike(wordsOfName(parts[part]), written)
      .filter((word) => !SUFFIX.test(word))
      .map((word): { part: Part; word: string; fit?: NameFit; written?: string } => ({ part, word })),
  );
  const left = joinedLike(
    written.filter((word) => !SUFFIX.test(word)),
    own.map(({ word }) => word),
  );
  for (const { fit, holds } of LIKENESSES)
    for (const each of own.filter((unpaired) => !unpaired.fit)) {
      const index = left.findIndex((word) => holds(word, each.word, each.part));
      if (index >= 0) Object.assign(each, { fit, written: left.splice(index, 1)[0] });
    }
  return { paired: own.filter(({ fit }) => fit), unpaired: own.filter(({ fit }) => !fit), left };
}

const suffixIn = (words: string[]) => words.find((word) => SUFFIX.test(word));

/** The one rule for whether a written name is a person's. It needs a given name and a surname, and no contradiction. */
export function nameFit(name: string, person: Named): NameFit {
  const written = wordsOfName(name);
  const { paired, unpaired, left } = pairWords(written, person);
  if (paired.every((each) => isInitial(each.written!))) return 'none';

  const suffix = suffixIn(written);
  const ownSuffix = suffix && suffixIn(wordsOfName(`${person.firstName} ${person.lastName} ${person.suffix ?? ''}`));
  if (ownSuffix && ownSuffix !== suffix) return 'partly';

  const has = (part: Part) => paired.some((each) => each.part === part && !isInitial(each.word));
  const lacksName = unpaired.some(({ part }) => part !== 'middle');
  const hasOtherName = left.some((word) => !isInitial(word));
  const restsOnInitial = paired.some((each) => each.part === 'given' && isInitial(each.written!));
  if ((lacksName || restsOnInitial) && hasOtherName) return 'partly';
  // A married woman's middle name is her maiden surname.
  if (!has('given') || !(has('surname') || has('middle'))) return left.length ? 'partly' : 'lone';

  const middles = unpaired.filter(({ part }) => part === 'middle');
  const isMiddleName = (word: string) =>
    middles.some((own) => isInitialOf(word, own.word) || isInitialOf(own.word, word)) ||
    (isInitial(word) && (lacksName || !middles.length));
  if (!left.every(isMiddleName) || suffix !== ownSuffix || paired.some(({ fit }) => fit === 'close')) return 'close';
  return lacksName || paired.some(({ fit }) => fit === 'short') ? 'short' : 'exact';
}
