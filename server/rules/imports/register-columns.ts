import { groupBy } from '@/shared/collections';
import { type Centavos, sumOf } from '@/shared/money';
import { type Cell, isFilled, readAmount } from './cells';
import {
  A_PREMIUM_DAY,
  EARNED,
  GIVEN_BACK,
  isAmong,
  meaningOf,
  OVERTIME,
  PAID_LEAVE,
  SHARES,
  TAKEN,
} from './register-headers';
import type { GuessedColumn } from './sheet-reader';
import { type Sign, signsAddingUpTo, type Term } from './sums';

const ROWS_TO_CHECK = 150;
const MOST_TERMS = 50;
const MOST_RIVALS = 3;

type Column = GuessedColumn & ReturnType<typeof meaningOf> & { index: number; amounts: Centavos[]; sign: Sign };

const holding = (columns: Column[], ...lines: string[]) => columns.filter(({ field }) => isAmong(lines, field));

function assign(columns: Column[], field: string | null) {
  for (const column of columns) if (!column.isChosen) column.field = field;
}

/** Where several headers name one line, leaves those that don't count the same pay twice. */
function settleByWords(columns: Column[]) {
  for (const [line, alike] of groupBy(columns, ({ field }) => field)) {
    if (!line || line === 'net' || line === 'gross' || alike.length < 2) continue;
    const totals = alike.filter(({ words, sign }) => sign && /\btotal\b/.test(words));
    const isShare = isAmong(SHARES, line);
    const total = totals.find(({ isTheirOwn }) => isTheirOwn || !isShare);
    const isEmployers = ({ words, isTheirOwn }: Column) =>
      isShare && !isTheirOwn && /\bshare$/.test(words) && alike.some((other) => other.isTheirOwn);
    assign(total ? alike.filter((each) => each !== total) : [...totals, ...alike.filter(isEmployers)], null);
  }
  const basics = holding(columns, 'basic').filter(({ words, sign }) => sign && !PAID_LEAVE.test(words));
  assign(basics.slice(0, -1), null);

  // Some programs call every premium “OT”. The sign of one is a night differential that has no other name.
  const nights = holding(columns, 'night');
  if (nights.length && nights.every(({ words }) => OVERTIME.test(words)) && !holding(columns, 'holiday').length)
    assign(
      holding(columns, 'overtime').filter(({ words }) => A_PREMIUM_DAY.test(words)),
      'holiday',
    );
}

/** Gives the search for how columns add up to a total. If it finds a way, it gives each column its field. */
function reconciler(columns: Column[]) {
  // Some registers write all that is taken off as negative.
  const takenSign = sumOf(holding(columns, ...TAKEN), ({ sign }) => sign) < 0 ? -1 : 1;

  function usualSign({ field, sign }: Column) {
    if (isAmong(TAKEN, field)) return -takenSign as Sign;
    if (field === 'timeMissed') return -sign as Sign;
    if (isAmong(GIVEN_BACK, field)) return sign;
    return isAmong(EARNED, field) ? 1 : 0;
  }

  function fieldWith(sign: Sign, column: Column, isPartOfGross: boolean) {
    const about = column.about === 'gross' ? 'basic' : (column.about ?? null);
    if (sign * column.sign > 0) {
      if (isAmong([...EARNED, ...GIVEN_BACK], about)) return about;
      return about === 'tax' ? 'taxRefund' : about === 'deductions' && !isPartOfGross ? 'refunds' : 'otherPay';
    }
    if (isPartOfGross || about === 'timeMissed') return 'timeMissed';
    if (column.sign !== takenSign) return 'otherPay';
    return isAmong(TAKEN, about) ? about : 'deductions';
  }

  function termOf(column: Column, sign: Sign, byPlace?: Sign): Term {
    const { amounts, about, isChosen, field } = column;
    const taken = -column.sign as Sign;
    // Taking off a negative amount would add it, which no register means.
    const free: Sign[] = isAmong(SHARES, about) || column.sign < 0 ? [0, taken] : [0, taken, 1];
    return {
      amounts,
      sign,
      may: isChosen ? [isAmong(TAKEN, field) ? sign : 0, usualSign(column)] : free,
      byPlace: isChosen || about || /share/.test(column.words) ? undefined : byPlace,
    };
  }

  const candidatesBeside = (...totals: (Column | undefined)[]) =>
    columns
      .filter(
        (each) => each.sign && !totals.includes(each) && each.about !== 'net' && (each.isChosen || !each.isNoLine),
      )
      // Of two columns with the same figures, one that is not counted yet and names a line is the likelier.
      .sort((a, b) => Number(Boolean(a.field)) - Number(Boolean(b.field)) || Number(!a.about) - Number(!b.about))
      .slice(-MOST_TERMS);

  /** Gives the columns that stand between gross and net pay. */
  function toNet(net: Column, gross: Column | undefined) {
    const parts = candidatesBeside(net, gross).filter(({ field }) => field !== 'gross');
    const mayBeInGross = ({ field }: Column) => Boolean(gross) && !isAmong(TAKEN, field);
    const terms = parts.map((column) => {
      const isBetween = column.index > (gross?.index ?? Infinity) && column.index < net.index;
      const isInGross = mayBeInGross(column) && column.index < gross!.index;
      return termOf(column, isInGross ? 0 : usualSign(column), isBetween ? (-column.sign as Sign) : undefined);
    });
    const totals = net.amounts.map((amount, row) => amount - (gross?.amounts[row] ?? 0));
    const signs = signsAddingUpTo(totals, terms);
    for (const [at, sign] of signs?.entries() ?? []) {
      const column = parts[at]!;
      if (sign && sign !== usualSign(column)) assign([column], fieldWith(sign, column, false));
      else if (!sign && !mayBeInGross(column)) assign([column], null);
    }
    return signs && parts.filter((_, at) => signs[at]);
  }

  function toGross(gross: Column, afterGross: Column[]) {
    const parts = candidatesBeside(gross, ...afterGross).filter(({ about }) => !isAmong([...SHARES, 'tax'], about));
    const usual = (column: Column) => (isAmong(TAKEN, column.field) ? 0 : usualSign(column));
    const terms = parts.map((column) => termOf(column, usual(column), column.index < gross.index ? 1 : undefined));
    for (const [at, sign] of signsAddingUpTo(gross.amounts, terms)?.entries() ?? [])
      if (sign !== terms[at]!.sign) assign([parts[at]!], sign ? fieldWith(sign, parts[at]!, true) : null);
  }

  return { toNet, toGross };
}

/** The columns that could be a total, likeliest first: HR's choice, or else from the right. */
function rivalsFor(columns: Column[], line: 'net' | 'gross') {
  const all = holding(columns, line).reverse();
  const [likeliest = []] = [all.filter(({ isChosen }) => isChosen), all.filter(({ sign }) => sign), all].filter(
    ({ length }) => length,
  );
  return likeliest.slice(0, MOST_RIVALS);
}

/** A small office heads its columns Amount, Total and Total pay. Their places beside the deductions tell which is which. */
function withBareHeadersPlaced(columns: GuessedColumn[]) {
  const placed = columns.map((column) => ({ ...column, words: meaningOf(column.header).words }));
  const isTaken = ({ field }: GuessedColumn) => isAmong(TAKEN, field);
  if (!placed.some(isTaken)) return columns;
  const before = placed.slice(0, placed.findIndex(isTaken));
  const after = placed.slice(placed.findLastIndex(isTaken) + 1);
  function give(line: string, column: GuessedColumn | undefined) {
    if (column && !column.isChosen && !placed.some(({ field }) => field === line)) column.field = line;
  }
  const isBare = ({ field, words }: (typeof placed)[number]) => !field && /^(total|kabuuan)$/.test(words);
  const net = after.findLast((column) => column.field === 'gross' || isBare(column));
  give('net', net);
  give('gross', before.findLast(isBare));
  const firstAmount = before.find(({ field, words }) => words === 'amount' || isAmong(EARNED, field));
  give('basic', firstAmount?.field ? undefined : firstAmount);
  return placed;
}

/** Takes a register's columns for what they do in its sums, wherever that differs from what their headers say. */
export function reconsiderRegister(byHeader: GuessedColumn[], records: Cell[][]) {
  const guessed: GuessedColumn[] = withBareHeadersPlaced(byHeader);
  const amountIn = (cell: Cell | undefined) => (isFilled(cell) ? readAmount(cell) : 0);
  const isPaid = (cells: Cell[]) => guessed.some(({ field }, index) => field === 'net' && amountIn(cells[index]));
  const sample = records
    .slice(0, ROWS_TO_CHECK * 10)
    .filter(isPaid)
    .slice(0, ROWS_TO_CHECK);
  const all = guessed.map((column, index): Column => {
    const read = sample.map((cells) => amountIn(cells[index]));
    const amounts = read.map((amount) => (typeof amount === 'number' ? amount : 0));
    const meaning = meaningOf(column.header);
    const isWords = !amounts.some(Boolean) && read.filter(Boolean).length * 2 > read.length;
    const field =
      isWords && column.field !== 'net' && column.field === meaning.line && !column.isChosen ? null : column.field;
    return { ...column, ...meaning, field, index, amounts, sign: Math.sign(sumOf(amounts, (each) => each)) as Sign };
  });
  const lines = ['net', 'gross', 'timeMissed', ...EARNED, ...TAKEN, ...GIVEN_BACK];
  const columns = all.filter(({ field, header }) => (field ? isAmong(lines, field) : header.length));
  settleByWords(columns);

  const { toNet, toGross } = reconciler(columns);
  const grosses = rivalsFor(columns, 'gross');
  const pairs = rivalsFor(columns, 'net').flatMap((net) =>
    (grosses.length ? grosses : [undefined]).map((gross) => ({ net, gross })),
  );
  let afterGross: Column[] | undefined;
  const { net, gross } = pairs.find((pair) => (afterGross = toNet(pair.net, pair.gross))) ?? pairs[0] ?? {};
  // Only the sums can prove a net pay that no header names.
  if (net && !afterGross && byHeader[net.index]!.field !== 'net') return byHeader.map(({ field }) => field);

  // An earlier “gross”, before overtime is added, is basic pay.
  const earlier = holding(columns, 'gross').find(({ index }) => index < (gross?.index ?? 0));
  for (const column of holding(columns, 'net', 'gross')) if (column !== net && column !== gross) column.field = null;
  if (
    earlier &&
    !holding(columns, 'basic').length &&
    sumOf(earlier.amounts, Number) <= sumOf(gross!.amounts, Number) * 1.2
  )
    assign([earlier], 'basic');
  // Beside the net pay, clerks keep workings of their own.
  const isAside = (column: Column) => column.index > net!.index && !afterGross!.includes(column);
  if (afterGross && net!.index > (gross?.index ?? Infinity)) assign(columns.filter(isAside), null);
  if (gross) toGross(gross, afterGross ?? columns.filter(({ index }) => index > gross.index));
  return all.map(({ field }) => field);
}
