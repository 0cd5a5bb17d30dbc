import { type Centavos, sumOf } from '@/shared/money';

/** Whether a column is taken off, left out or added. */
export type Sign = -1 | 0 | 1;

export interface Term {
  /** One for each row. */
  amounts: Centavos[];
  /** What its header suggests. */
  sign: Sign;
  /** The signs that it could have. */
  may: Sign[];
  /** What its place among the columns suggests, where its header says nothing. */
  byPlace?: Sign;
}

/** A spreadsheet adds up fractions of centavos that it doesn't show. */
export const isNegligible = (gap: Centavos) => Math.abs(gap) <= 5;

/** Real registers have rows that were adjusted by hand. */
const CONVINCING_SHARE = 0.6;
const MOST_CHANGES = 12;

/** Changes one sign at a time, or two where one won't do, for as long as more rows then add up. */
function improve(totals: Centavos[], terms: Term[], start: Sign[]) {
  const signs = [...start];
  const gapsNow = () =>
    totals.map((total, row) => total - sumOf([...terms.keys()], (at) => signs[at]! * terms[at]!.amounts[row]!));
  let fitting = gapsNow().filter(isNegligible).length;

  for (let round = 0; round < MOST_CHANGES && fitting < totals.length; round++) {
    const gaps = gapsNow();
    const moves = terms.flatMap(({ amounts, may }, at) =>
      may
        .filter((sign) => sign !== signs[at])
        .map((sign) => ({ at, sign, effects: amounts.map((amount) => (sign - signs[at]!) * amount) })),
    );
    let best: typeof moves = [];
    function consider(...tried: typeof moves) {
      const [first, second] = tried;
      let count = 0;
      for (let row = 0; row < gaps.length; row++)
        if (isNegligible(gaps[row]! - first!.effects[row]! - (second?.effects[row] ?? 0))) count++;
      if (count <= fitting) return;
      fitting = count;
      best = tried;
    }
    for (const move of moves) consider(move);
    if (fitting < CONVINCING_SHARE * totals.length)
      for (const first of moves) for (const second of moves) if (first.at < second.at) consider(first, second);
    if (!best.length) break;
    for (const { at, sign } of best) signs[at] = sign;
  }
  return { signs, fitting };
}

/** The signs under which the terms add up to the totals in most rows, if there are any near those suggested. Earlier terms change first. */
export function signsAddingUpTo(totals: Centavos[], terms: Term[]) {
  const byHeader = improve(
    totals,
    terms,
    terms.map(({ sign }) => sign),
  );
  const isWorthTrying = byHeader.fitting < totals.length && terms.some((term) => term.byPlace);
  const byPlace =
    isWorthTrying &&
    improve(
      totals,
      terms,
      terms.map((term) => term.byPlace ?? term.sign),
    );
  const { signs, fitting } = byPlace && byPlace.fitting > byHeader.fitting ? byPlace : byHeader;
  return fitting && fitting >= CONVINCING_SHARE * totals.length ? signs : undefined;
}
