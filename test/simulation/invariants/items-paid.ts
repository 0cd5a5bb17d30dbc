import { datesIn, monthOf, wholeMonth } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { formatPeso, sumOf } from '@/shared/money';
import { dayOf } from '@/test/simulation/truth/days';
import { PAY_ITEMS, ridesOn } from '@/test/simulation/truth/pay-items';
import { cutoffsOf, employmentOn } from '@/test/simulation/truth/people';
import { amountDue, ROUNDING } from './accounts';

const { rice, attendance, meal, fares, hazard, commission } = PAY_ITEMS;

/** The least, or the most, that each item can rightly come to. The last period runs past the story, into days that are not read. */
function dueOf({ record: { person }, days: shown }, isLeast) {
  const { start, end } = person.company;
  const dates = datesIn({ start, end: isLeast ? end : cutoffsOf(person).at(-1).end }).filter((date) =>
    employmentOn(person, date),
  );
  const longestDay = { paidMin: 24 * 60, regularMin: 1, overtimeMin: 24 * 60 };
  const sumOver = (some, valueOf) => sumOf(some, (date) => Number(valueOf(date <= end ? shown.get(date) : longestDay)));
  const riding = dates.filter((date) => ridesOn(person, date));

  function isAbsence(date) {
    const { workday, leave, closed } = dayOf(person, date);
    if (date > end || !workday || (closed && !isLeast)) return false;
    return leave && !leave.type.paid ? true : leave?.days !== 1 && !shown.get(date).regularMin;
  }
  // A final pay can't know of an absence after a rehire.
  function isAttended(month) {
    const employments = [...groupBy(month, (date) => employmentOn(person, date).hiredOn).values()];
    return (isLeast ? [month] : employments).some((days) => !days.some(isAbsence));
  }
  const months = [...groupBy(dates, monthOf).values()].filter(
    (days) => wholeMonth(monthOf(days[0])).end <= end || (!isLeast && employmentOn(person, days[0]).lastDay),
  );

  return new Map<{ name: string }, number>([
    [rice, rice.amount * months.length],
    [attendance, attendance.amount * months.filter(isAttended).length],
    [
      meal,
      meal.amount *
        sumOver(dates, (day) => Math.max(day.overtimeMin, day.paidMin - day.regularMin) >= meal.leastOvertimeMin),
    ],
    [fares, fares.amount * sumOver(riding, (day) => day.regularMin > 0)],
    [hazard, Math.round((hazard.amount * sumOver(riding, (day) => day.paidMin)) / 60)],
    [commission, sumOf([...person.commissions.values()], Number)],
  ]);
}

/** The items of which someone got less than the least, or else more than the most, that they were promised. */
export function* itemsMispaid(file, { tooLittle }) {
  const { record, payslips } = file;
  const lines = payslips.flatMap((payslip) => payslip.lines).filter(({ code }) => code.startsWith('item_'));
  for (const [{ name }, due] of dueOf(file, tooLittle)) {
    const paid = sumOf(lines, (line) => (line.label[1] === name ? amountDue(line) : 0));
    if ((tooLittle ? due - paid : paid - due) > ROUNDING)
      yield {
        record,
        fault: `was paid ${formatPeso(paid)} of ${name}, and is owed at ${tooLittle ? 'least' : 'most'} ${formatPeso(due)}.`,
      };
  }
}
