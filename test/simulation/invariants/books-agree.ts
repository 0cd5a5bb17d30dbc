import { addsToNetPay } from '@/shared/api/payslips';
import { groupBy } from '@/shared/collections';
import { formatMonth, formatRange } from '@/shared/format';
import { formatPeso, sumOf, totalOf } from '@/shared/money';
import { LEAVE_TYPES } from '@/test/simulation/truth/company';
import { taxFollowsTheTable } from './annual-tax';
import { cashRequestsAreSettled } from './cash-requests';
import { sitesAgree } from './sites';

const total = (payslips, figure) => sumOf(payslips, (payslip) => payslip[figure]);
const linesOf = (payslips, code) => payslips.flatMap(({ lines }) => lines.filter((line) => line.code === code));
const nameOf = (run) => `${run.name} of ${formatRange(run)}`;

function* agree(what, amount, expected, record = undefined, format = formatPeso) {
  if (format(amount) !== format(expected))
    yield { record, fault: `has ${format(amount)} ${what}, where the payslips make it ${format(expected)}.` };
}

function* netPayIsPaidOut({ posted, records }) {
  const holders = new Map(records.map((record) => [record.id, record]));
  const accountOf = ({ employeeId }) =>
    holders.get(employeeId).person.paidInCash ? 'cash' : holders.get(employeeId).tin;
  for (const [run, payslips] of groupBy(posted, (payslip) => payslip.run)) {
    const credits = groupBy([...run.batches.values()].flat(), ({ account }) => account);
    const due = groupBy(payslips, accountOf);
    for (const account of new Set([...credits.keys(), ...due.keys()])) {
      const own = due.get(account) ?? [];
      const held = sumOf(own, ({ held, net, setOff }) => (held ? net : setOff));
      const paid = totalOf(credits.get(account) ?? []) + held;
      if (paid === total(own, 'net')) continue;
      const record = records.find(({ tin }) => tin === account);
      yield* agree(`paid out or held in ${nameOf(run)}`, paid, total(own, 'net'), record);
    }
  }
}

function* ledgersAgree({ record, payslips, loans, leave }) {
  const { person } = record;
  for (const { lines, net } of payslips) {
    const added = sumOf(lines, ({ code, amount }) => (addsToNetPay(code) ? amount : -amount));
    if (added !== net) yield* agree('as the sum of a payslip’s lines', added, net, record);
  }
  for (const { name, principal, paidEarly } of person.loans) {
    const stored = loans.filter((loan) => loan.name === name);
    const taken = linesOf(payslips, 'loan').filter(({ sourceId }) => stored.some(({ id }) => id === sourceId));
    yield* agree('left on a loan', total(stored, 'balance'), principal - paidEarly - totalOf(taken), record);
  }

  const since = person.employments.findLast(({ carries }) => !carries).hiredOn;
  const inDays = (days) => `${Math.abs(days).toFixed(2)} days`;
  // A story can end between the new year and the payslip that pays what was not carried over.
  const reached = leave.filter(({ kind, date }) => kind !== 'not_carried' || date <= payslips.at(-1)?.periodEnd);
  const inLedger = (...kinds) => sumOf(reached, ({ kind, days }) => (kinds.includes(kind) ? days : 0));
  const taken = [...person.days.values()].filter(
    (day) => day.date >= since && day.leave?.type === LEAVE_TYPES.vacation,
  );
  const takenDays = sumOf(taken, (day) => day.leave.days);
  yield* agree('of leave taken in the ledger', inLedger('use'), takenDays, record, inDays);
  yield* agree('of convertible leave expired in the ledger', inLedger('expiry'), 0, record, inDays);
  const ofLedger = payslips.filter(({ hiredOn }) => hiredOn >= since);
  const cashedDays = sumOf(linesOf(ofLedger, 'leave_conversion'), ({ workings: [[, days]] }) => days);
  yield* agree('of leave cashed in the ledger', inLedger('conversion', 'not_carried'), cashedDays, record, inDays);
}

function* formsAgree({ forms, records }) {
  for (const { month, totals, payslips } of forms.remittances)
    for (const [fund, amount] of Object.entries(totals)) {
      const fromEmployer = ({ employer }) =>
        employer[fund] +
        employer.advanced[fund] +
        employer.prepaid[fund] +
        (fund === 'sss' ? employer.compensation : 0);
      const expected = totalOf(linesOf(payslips, fund)) + sumOf(payslips, fromEmployer);
      yield* agree(`on the ${fund} list for ${formatMonth(month)}`, amount, expected);
    }
  for (const { month, gross, withheld, payslips } of forms.returns) {
    const taken = sumOf(payslips, ({ tax }) => Math.max(0, tax));
    yield* agree(`of pay on the 1601-C for ${formatMonth(month)}`, gross, total(payslips, 'gross'));
    yield* agree(`of tax on the 1601-C for ${formatMonth(month)}`, withheld, taken);
  }
  for (const { imbalance, net, payslips } of forms.journals) {
    const journal = `the journal of ${nameOf(payslips[0].run)}`;
    yield* agree(`more credits than debits in ${journal}`, imbalance, 0);
    yield* agree(`of net pay in ${journal}`, net, total(payslips, 'net'));
  }
  for (const form of forms.years) {
    const paid = groupBy(form.payslips, ({ employeeId }) => employeeId);
    const listed = groupBy(form.alphalist, ({ tin }) => tin);
    for (const figure of ['gross', 'tax']) {
      yield* agree(`${figure} on the 2316s for ${form.year}`, form[figure], total(form.payslips, figure));
      for (const record of records) {
        const amount = total(listed.get(record.tin) ?? [], figure);
        yield* agree(
          `${figure} on the alphalist for ${form.year}`,
          amount,
          total(paid.get(record.id) ?? [], figure),
          record,
        );
      }
    }
  }
}

export function* booksAgree(seen) {
  yield* netPayIsPaidOut(seen);
  yield* formsAgree(seen);
  yield* sitesAgree(seen);
  for (const file of seen.files) {
    yield* ledgersAgree(file);
    yield* cashRequestsAreSettled(file);
    yield* taxFollowsTheTable(file, seen.closedYears);
  }
}
