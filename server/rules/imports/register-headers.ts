import { type Header, wordsOfHeader } from './headers';

export const EARNED = ['basic', 'overtime', 'holiday', 'night', 'allowances', 'otherPay'] as const;
export const SHARES = ['sss', 'philhealth', 'pagibig'] as const;
export const TAKEN = [...SHARES, 'tax', 'deductions'] as const;
export const GIVEN_BACK = ['refunds', 'taxRefund'] as const;
export type RegisterLine = (typeof EARNED | typeof TAKEN | typeof GIVEN_BACK)[number] | 'timeMissed' | 'gross' | 'net';

export const isAmong = (lines: readonly string[], line: string | null | undefined) => lines.includes(line ?? '');

const NO_PAY =
  /\b(no|number|id|status|code|date|name|balance|bal|ytd|msc|bracket|basis|account|acct|tin|signature|remarks|position|type)\b/;
const A_COUNT = /\b(hours?|hrs?|mins?|minutes|(?<!rest ?)days|count|qty|araw|oras)\b/;
const IN_PESOS = /\b(amount|amt|pay|deductions?|php)\b/;
const A_RATE = /\b(rate|monthly|annual|arawang?|buwanang?|per (day|hour|month))\b/;
const HALF_A_MONTH = /semi ?monthly|half month|this pay period|for the period/;
const A_SUM =
  /(?<!non ?)\btaxable( (income|pay|comp\w*|amount|salary|earnings|gross))?$|^sub ?total$|^total (?!other)(\w+ )?(ded\w*|contri\w*|govt?|statutory)$|^deductions? total$|^kabuuang (kaltas|bawas)$/;
const NOT_THEIRS = /\b(er|employers?|emplr|empr|ec|ecc|comb|combined|company share)\b/;
const THEIR_OWN = /\b(ee|emp|employees?)\b/;
export const OVERTIME = /\b(\w{0,4}ot|o t)\b|over ?time/;
export const A_PREMIUM_DAY = /\b(hol|holidays?|rest ?days?|rd|sundays?|lh|sh|spl|lgl|legal|premium|day off)\b/;
export const PAID_LEAVE = /\b(leaves?|vl|sl|sil)\b/;

/** The first that fits decides, so “SSS loan” is a loan and “Absent deduction” is time missed. */
const WORDS: [RegisterLine, RegExp][] = [
  [
    'net',
    /\bnet\b(?! (basic|of))|netpay|take ?home|amount (due|received|paid|payable)|\b(neto(ng)?|(ma|na)(ta)?tanggap)\b/,
  ],
  ['gross', /gross|^total (earnings|income|pay|salary|wages?|compensation|amount)$|^kabuuang (sahod|su?weldo|kita)$/],
  ['taxRefund', /tax.*refund|refund.*tax/],
  ['refunds', /add ?back|refund/],
  ['deductions', /loan|calamity|advance|\b(mpl|mp ?2|c ?a|vales?|bale|utang)\b/],
  ['sss', /\b(sss?|wisp|mpf)\b/],
  ['philhealth', /phil ?health|\b(phic|phil|ph|phealth|p health|medicare)\b/],
  ['pagibig', /ibig|\b(hdmf|hmdf|pbig)\b/],
  ['tax', /(?<!non )\b(w|wh)?tax(es)?\b|\b(wht|buwis)\b|with+(olding|eld)/],
  ['timeMissed', /absen|tard|under ?time|\b(abs|lates?|lateness|u ?t|lwop|liban|huli)\b|without pay/],
  ['night', /night|\b(nd|nsd|ndot|n ?diff)\b/],
  ['allowances', /allow|subsid|minimis|\be? ?cola\b/],
  [
    'otherPay',
    /\badj|bonus|incentive|commission|13 ?th|hazard|service charge|retro|back ?pay|conver|honorari|other (pay|earn|inc)/,
  ],
  ['deductions', /\b(dues|charges?|fees?|canteen|coop|uniform|hmo|insurance|shortages?|savings|bond|penalty)\b/],
  ['overtime', OVERTIME],
  ['holiday', A_PREMIUM_DAY],
  ['deductions', /deduct|\b(ded|less|kaltas|bawas)\b/],
  ['allowances', /\b(rice|meals?|transpo\w*|laundry|clothing)\b/],
  ['basic', /basic|\b(salary|wages?|reg(ular)? (pay|amount)|amount earned|sahod|su?weldo)\b|^reg(ular)?$/],
  ['basic', HALF_A_MONTH],
  ['basic', PAID_LEAVE],
];

interface Meaning {
  words: string;
  /** The line that its words point to. */
  about?: RegisterLine;
  /** The line that it is taken for, unless the figures say otherwise. */
  line?: RegisterLine;
  /** It holds hours, a sum of other columns or no figure, so no arithmetic can make it a line. */
  isNoLine?: boolean;
  /** It says that it is the employee's share. */
  isTheirOwn?: boolean;
}

function interpret(header: Header): Meaning {
  const lowest = wordsOfHeader(header.at(-1) ?? '');
  const group = header.slice(0, -1).map(wordsOfHeader).join(' ');
  const words = `${group} ${lowest}`.trim();
  const lineIn = (text: string) => WORDS.find(([, pattern]) => pattern.test(text))?.[0];
  const own = lineIn(lowest);
  const about = own ?? lineIn(words);
  const isCount = !IN_PESOS.test(lowest) && A_COUNT.test(own === 'net' || own === 'gross' ? lowest : words);
  if (NO_PAY.test(lowest) || isCount || A_SUM.test(lowest) || A_SUM.test(words)) return { words, isNoLine: true };
  if (about === 'net' || about === 'gross') return { words, about, line: about };
  if (NOT_THEIRS.test(isAmong(SHARES, about) ? words : lowest)) return { words, about };
  if ((!about || about === 'basic') && A_RATE.test(words) && !HALF_A_MONTH.test(words))
    return { words, about: 'basic' };

  const isLoan = isAmong(SHARES, about) && /loan/.test(group);
  const isTaken = isAmong(EARNED, about) && (/deduction|^less\b/.test(group) || /deduction|^less\b/.test(lowest));
  const line = isLoan || isTaken ? 'deductions' : about;
  return { words, about: line, line, isTheirOwn: THEIR_OWN.test(words) };
}

const meanings = new WeakMap<Header, Meaning>();

/** What a register's header says of its column. */
export function meaningOf(header: Header) {
  if (!meanings.has(header)) meanings.set(header, interpret(header));
  return meanings.get(header)!;
}
