import { addDays, datesIn } from '@/shared/calendar';
import { formatMinutes, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { dayOf, neighboursOf } from '@/test/simulation/truth/days';
import { firstToLast, minutesIn, widened, within, without } from '@/test/simulation/truth/time';
import { timesOn } from '@/test/simulation/words';
import { accountsOf, ROUNDING } from './accounts';
import { itemsMispaid } from './items-paid';
import { isFlagged, TAP_MIN } from './notices';

function faultOf(file, date) {
  const { person } = file.record;
  const day = dayOf(person, date);
  const { clocked, paidMin } = file.days.get(date) ?? {};
  if (!paidMin) return undefined;
  if (!day.employed) return `is paid ${formatMinutes(paidMin)} on a day outside their employment.`;
  const twice = within(clocked, file.days.get(addDays(date, 1))?.clocked ?? []);
  if (twice.length) return `has ${timesOn(date, twice)} on both this day and the next.`;
  if (paidMin > minutesIn(firstToLast(clocked)) + day.shift.graceMin)
    return `is paid ${formatMinutes(paidMin)} for ${timesOn(date, clocked)}.`;
  const atWork = [day, ...neighboursOf(person, date)].flatMap(({ stays }) => firstToLast(stays));
  const invented = without(clocked, widened(atWork, TAP_MIN));
  if (invented.length && !isFlagged(file, date))
    return `was not at work from ${timesOn(date, invented)}, which the day counts without a word.`;
}

function* daysOnTwoPayslips({ record, payslips }) {
  const paid = new Set();
  for (const { lines, employmentId } of payslips)
    for (const date of new Set(lines.flatMap(({ code, dates }) => (code === 'basic' ? (dates ?? []) : [])))) {
      if (paid.has(employmentId + date)) yield { record, date, fault: 'has basic pay for this day on two payslips.' };
      paid.add(employmentId + date);
    }
}

export function* nothingIsPaidTwice({ files }) {
  for (const file of files) {
    const { record } = file;
    yield* daysOnTwoPayslips(file);
    for (const date of datesIn(record.person.company)) {
      const fault = faultOf(file, date);
      if (fault) yield { record, date, fault };
    }
    yield* itemsMispaid(file, { tooLittle: false });
    for (const account of accountsOf(file))
      if (account.paid > account.most() + ROUNDING) {
        const fault = `was paid ${formatPeso(account.paid)} for ${formatRange(account)}, and their time in employment is worth at most ${formatPeso(account.most())}.`;
        yield { record, date: account.end, fault };
      }
  }
}
