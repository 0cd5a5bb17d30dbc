import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import type { DayRecord } from '@/server/rules/attendance/types';
import { drawFacts, drawSignatures, startTable } from '@/server/services/pdf/blocks';
import { HOLIDAY_TYPES } from '@/shared/api/holidays';
import { EXCEPTIONS } from '@/shared/api/time-records';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { datesIn, daysBetween } from '@/shared/calendar';
import { clockAt, clockOf, dateAt, instantOfMinute } from '@/shared/company-time';
import { changesSincePosting, reviewsInForce, wordLeave, wordReview, wordSuspension } from '@/shared/day-wording';
import { formatMinutes, formatRange } from '@/shared/format';
import { type ListColumn, withTotals, words } from './columns';
import { documentsFile, nameOfFile } from './files';
import { type RecordedDay, recordedDays } from './recorded-days';
import { chosenDates, type PrepareReport, remarkOnReach } from './report';

/** `06:05 +1` is on the morning after the shift day. */
const punch = (header: string, field: 'firstIn' | 'lastOut') =>
  words<DayRecord>(
    header,
    (day) => {
      if (day[field] === null) return null;
      const at = instantOfMinute(day[field]);
      const later = daysBetween(day.date, dateAt(at));
      return `${clockAt(at)}${later ? ` ${later > 0 ? '+' : '−'}${Math.abs(later)}` : ''}`;
    },
    11,
  );

const minutes = (header: string, field: keyof DayRecord & `${string}Min`, width: number): ListColumn<DayRecord> => ({
  header,
  kind: 'number',
  summed: true,
  width,
  value: (day) => day[field] || null,
});

/** `Out 12:00–13:00`, for the time between stretches. */
function wordGaps({ stretches }: DayRecord) {
  const gaps = stretches.flatMap(({ from }, index) => {
    const out = stretches[index - 1]?.to ?? from;
    return out < from ? `${clockOf(out)}–${clockOf(from)}` : [];
  });
  return gaps.length > 0 && `Out ${gaps.join(', ')}`;
}

function wordChanges(day: RecordedDay) {
  const changes = day.current ? changesSincePosting(day, day.current) : [];
  return (
    changes.length > 0 &&
    `Since posting: ${changes.map(({ label, now }) => `${label.toLowerCase()} ${now}`).join(', ')}`
  );
}

const remarksOn = (day: RecordedDay) =>
  [
    day.totals && 'A share of totals',
    day.restDay && 'Rest day',
    day.holidayType && HOLIDAY_TYPES[day.holidayType],
    ...day.leaves.map(wordLeave),
    day.suspension && wordSuspension(day.suspension),
    wordGaps(day),
    day.paidOtMin < day.approvedOtMin && `Overtime paid: ${formatMinutes(day.paidOtMin)}`,
    ...openExceptionsOf(day).map((exception) => EXCEPTIONS[exception]),
    ...reviewsInForce(day).map(wordReview),
    wordChanges(day),
  ]
    .filter(Boolean)
    .join('; ');

const COLUMNS: ListColumn<DayRecord>[] = [
  words('Shift', ({ shift, restDay }) => (restDay ? null : `${shift.start}–${shift.end}`), 15),
  punch('In', 'firstIn'),
  punch('Out', 'lastOut'),
  minutes('Regular', 'regularMin', 10),
  minutes('Late', 'lateMin', 8),
  minutes('Undertime', 'undertimeMin', 13),
  minutes('Overtime', 'otMin', 12),
  minutes('Approved overtime', 'approvedOtMin', 12),
  minutes('Night', 'nightDiffMin', 10),
  words('Remarks', remarksOn, 22),
];

export const timeRecords: PrepareReport = async (request) => {
  const dates = chosenDates(request);
  const { employeeId } = request.choice;
  const subject = `${employeeId ? `${nameOf(await findEmployee(request.db, employeeId))}, ` : ''}${formatRange(dates)}`;
  const { count, each } = await recordedDays(request, dates, employeeId);
  // The heading gives the year.
  const dayNames = new Map(datesIn(dates).map((date) => [date, format(parseISO(date), 'EEE, d MMM')]));
  return {
    subject,
    people: count,
    warnings: [remarkOnReach(request)],
    write: () =>
      documentsFile(request, nameOfFile(request, subject), each(), count, (paper, { employee, days, punchExempt }) => {
        paper.begin('Daily time record', `${employee.employeeNo} · ${formatRange(dates)}`);
        drawFacts(paper, [
          ['Employee', nameOf(employee), 2],
          ['Position', employee.position],
          ['Department', employee.department],
        ]);
        const { columns, rows, isTotal } = withTotals(
          [words<DayRecord>('Day', ({ date }) => dayNames.get(date), 15), ...COLUMNS],
          days,
        );
        const addRow = startTable(paper, columns);
        for (const row of rows) addRow(row, { total: isTotal(row) });
        paper.onNextPage = undefined;
        paper.row([
          {
            text: `Lengths of time are in minutes, and +1 is the next day.${punchExempt ? ' This employee is exempt from punching, so the times are the shift’s.' : ''}`,
            style: 'caption',
          },
        ]);
        drawSignatures(
          paper,
          [
            { name: nameOf(employee), role: 'Employee’s signature and date' },
            { role: 'Verified by the person in charge' },
          ],
          'I certify that this is a true record of the hours that I worked.',
        );
      }),
  };
};
