import { EARNING_KINDS, type EarningKind } from './api/earnings';
import { formatRate, PAY_METHODS, type RateKind } from './api/employees';
import { wordUsualAccount } from './banks';
import { type Term, TERMS } from './api/employments';
import { LEAVE_KINDS, type SssLeaveKind } from './api/leave';
import { BENEFIT_ON_LEAVING } from './api/leaving';
import type { CalendarDate } from './calendar';
import { countOf, formatDate, formatMonth, formatRange } from './format';
import { type Centavos, formatPeso } from './money';
import { keyAndValues, type Phrase, wordingBy } from './pay-wording/phrase';

interface QuotedRate {
  kind: RateKind;
  amount: Centavos;
  from: CalendarDate;
}

const rate = ({ amount, kind }: QuotedRate) => formatRate(amount, kind);
const people = (count: number) => countOf(count, 'person', 'people');

/** What a last look before saving points out. Each says what is odd, and the dialog asks whether to save. */
const QUESTIONS = {
  effect_changed: () => 'Something changed while you were looking. This is what saving would do now.',
  posted_pay: (count: number) =>
    `This changes pay that is already posted, for ${people(count)}. The difference goes on their next payslip.`,
  worked_time_cut: (count: number) => `This takes paid time from days that ${people(count)} already worked.`,
  earned_pay_cut: (count: number) => `This lowers pay that ${people(count)} already earned.`,
  far_from_usual: (count: number) => `This puts the pay of ${people(count)} far from usual. Check the amount.`,
  more_questions: (count: number) => `There ${count === 1 ? 'is' : 'are'} ${countOf(count, 'more case')} like these.`,

  becomes_owner: (name: string, email: string) =>
    `${name}, who signs in as ${email}, would see everyone’s pay and could change anyone’s role, yours too.`,
  address_unconfirmed: (name: string, email: string) =>
    `No owner entered ${name}’s address, ${email}. The admin area opens to them once you confirm it on Home, under “Sign-ins to confirm”.`,
  gives_up_ownership: () =>
    'You would stop being an owner, and be signed out. Only another owner can make you one again.',

  unusual_first_rate: (name: string, given: QuotedRate) =>
    `${name} would be paid ${rate(given)}. Check the amount, and what it is paid by.`,
  unusual_rate: (name: string, old: QuotedRate, given: QuotedRate) =>
    `${name} would go from ${rate(old)} to ${rate(given)}. Check the amount, and what it is paid by.`,
  rate_cut: (name: string, old: QuotedRate, given: QuotedRate) =>
    `This is a pay cut for ${name}, from ${rate(old)} to ${rate(given)}.`,
  raise_undone: (name: string, given: QuotedRate, later: QuotedRate) =>
    `${name} has a later rate, so on ${formatDate(later.from)} they would drop from ${rate(given)} to ${rate(later)}.`,
  raise_not_given: (name: string, kept: QuotedRate) =>
    `${name} already has ${rate(kept)} from ${formatDate(kept.from)}, and keeps that without this raise.`,
  raise_overtaken: (name: string, planned: QuotedRate, given: QuotedRate) =>
    `${name} has a smaller raise, to ${rate(planned)} on ${formatDate(planned.from)}. They will keep ${rate(given)}.`,
  change_ends: (name: string, what: Term | 'schedule', date: CalendarDate) =>
    `${name} has a later ${what === 'schedule' ? what : `entry for “${TERMS[what]}”`}, so this change ends on ${formatDate(date)}.`,

  item_for_nobody: (item: string) => `Nobody would get ${item} yet. It goes to whoever joins those groups later.`,
  item_twice: (item: string) => `There is already a pay item called ${item}. Anyone who gets both is paid both.`,
  item_beside_earnings: (item: string, count: number) =>
    `${people(count)} would be paid ${item} as well as a like allowance of their own. End those, or they get it twice.`,
  earning_beside_item: (item: string) =>
    `They already get the pay item ${item}, and would be paid both. To change only their amount, open it on their Pay tab.`,

  collection_stops: (name: string, deduction: string, owed: Centavos) =>
    `${name} still owes ${formatPeso(owed)} on “${deduction}”. Archiving it stops collection, from final pay too.`,
  advance_to_leaver: (name: string, owed: Centavos) =>
    `${name} is leaving, so their final pay would have to repay ${formatPeso(owed)} of this advance.`,
  claimed_before: (name: string, amount: Centavos) =>
    `${name}’s expense of ${formatPeso(amount)} looks like one that was already claimed. Compare the two receipts.`,
  named_as_reimbursement: (earning: string, kind: EarningKind) =>
    `“${earning}” is entered as “${EARNING_KINDS[kind]}”, so it counts as pay and goes on the BIR forms. If it pays back a business cost, make its kind “Reimbursement”.`,

  pool_too_long: (days: number, most: number) =>
    `This covers ${days} days, and the law has service charges shared at most ${most} days apart.`,
  pool_overlaps: (start: CalendarDate, end: CalendarDate) =>
    `This office already has a service charge for ${formatRange({ start, end })}. Both would be paid.`,
  pool_unshared: () =>
    'Nobody who could share this worked there on these days. It waits until someone’s days show that.',

  leaves_on_sss_leave: (name: string, kind: SssLeaveKind, end: CalendarDate) =>
    `${name} is on ${kind === 'maternity' ? kind : LEAVE_KINDS[kind]} leave until ${formatDate(end)}. ${BENEFIT_ON_LEAVING[kind]}`,
  hired_too_young: (name: string, born: CalendarDate, age: number) =>
    `Born on ${formatDate(born)}, ${name} would be under ${age} when hired. Check both dates.`,
  very_old: (name: string, born: CalendarDate, age: number) =>
    `Born on ${formatDate(born)}, ${name} would be over ${age}. Check the year.`,
  odd_account: (name: string, payMethod: keyof typeof PAY_METHODS, digits: number) =>
    `${name}’s account number has ${digits} digits, and one at ${PAY_METHODS[payMethod]} is ${wordUsualAccount(payMethod)}. Check it, with its leading zeros.`,
  second_record: (name: string, employeeNo: string) =>
    `This looks like ${name} (${employeeNo}), who already has a record. If they are coming back, use Rehire on their page.`,
  second_record_elsewhere: () =>
    'This person may already have a record, outside the people that you look after. Ask an owner before you add another.',
  another_face: (name: string) =>
    `One of these photos doesn’t look like the other photos of ${name}. Whoever it shows could punch as them.`,
  office_abroad: (office: string) =>
    `${office} would be outside the Philippines. People can clock in only there, so check its latitude and longitude.`,

  draft_dropped: (start: CalendarDate, end: CalendarDate) =>
    `The new cutoffs replace ${formatRange({ start, end })}, so its draft payroll is dropped and must be computed again.`,
  hold_in_batch: (payMethod: keyof typeof PAY_METHODS, batch: number) =>
    `This pay is already in ${PAY_METHODS[payMethod]} batch ${batch}, and a hold can’t recall that file. If it has not been paid, open the file afterwards and press “Take out”.`,
  release_in_batch: (payMethod: keyof typeof PAY_METHODS, batch: number) =>
    `This pay counts as paid by ${PAY_METHODS[payMethod]} batch ${batch}, so it will go in no new file. If that batch did not pay it, first open the file and press “Take out”.`,
  paid_outside: () =>
    'This pay is marked as paid outside Tapat, so it will go in no file. You can undo that on its run.',
  month_over: (month: string) =>
    `This payday is in ${formatMonth(month)}, which is over. If that month’s BIR 1601-C is filed, you will have to amend it.`,
};

export type Question = Phrase<typeof QUESTIONS>;
const wordQuestion = wordingBy(QUESTIONS);

/** A question as the API gives it. */
export const presentQuestion = (question: Question) => ({ ...keyAndValues(question), message: wordQuestion(question) });
