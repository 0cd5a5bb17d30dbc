import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Employee } from '@/server/db/schema/employees';
import { missingPunchOf, WORTH_FILING_MIN } from '@/server/rules/attendance/loose-ends';
import type { DayRecord } from '@/server/rules/attendance/types';
import { drawCharts } from '@/server/services/pdf/blocks';
import { isDocked } from '@/shared/attendance/reviews';
import { type CalendarDate, type DateRange, datesIn, monthOf } from '@/shared/calendar';
import { batchesOf, codesOf, groupBy } from '@/shared/collections';
import { formatRange } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { DEPARTMENT, type ListColumn, WHO } from './columns';
import { listFile } from './files';
import { recordedDays } from './recorded-days';
import { chosenDates, type PrepareReport, remarkOnReach } from './report';

const MEASURES = {
  'Days worked': (day) => Number(day.regularMin > 0),
  'Days absent': (day) => day.totals?.absentDays ?? Number(day.exceptions.includes('absent')),
  'Days with a missing punch': (day) => (missingPunchOf(day) ? 1 : 0),
  'Days on leave': ({ leave }) => (leave ? (leave.wholeDay ? 1 : 0.5) : 0),
  // Totals have the minutes, and not how often.
  'Times late': (day) => Number(day.lateMin > 0 && !day.totals),
  'Minutes late': (day) => day.lateMin,
  'Undertime minutes': (day) => day.undertimeMin,
  'Overtime minutes': (day) => day.otMin,
  'Approved overtime minutes': (day) => day.approvedOtMin,
  'Paid overtime minutes': (day) => day.paidOtMin,
  'Days on unpaid leave': ({ leaves }) => sumOf(leaves, ({ paid, half }) => (paid ? 0 : half ? 0.5 : 1)),
  'Days with a long gap': (day) => Number(day.exceptions.includes('long_gap') || isDocked(day)),
  'Minutes suspended': ({ suspension }) => suspension?.lostMin ?? 0,
  'Paid minutes suspended': ({ suspension }) => suspension?.paidMin ?? 0,
} satisfies Record<string, (day: DayRecord) => number>;

/** Everyone's few minutes of packing up would add up to hours. */
const overtimeWorthCharting = ({ otMin, paidOtMin }: DayRecord) => (otMin < WORTH_FILING_MIN ? paidOtMin : otMin);

const CHARTED = [
  { title: 'Late arrivals', measure: MEASURES['Times late'], unit: 1 },
  { title: 'Days absent', measure: MEASURES['Days absent'], unit: 1 },
  { title: 'Hours of overtime', measure: overtimeWorthCharting, unit: 60 },
];

interface Row {
  employee: Employee;
  sums: number[];
}

const MEASURE_COLUMNS = codesOf(MEASURES).map((header, index): ListColumn<Row> => ({
  header,
  kind: 'number',
  summed: true,
  // A header's long words must not break.
  width: /\w{8}/.test(header) ? 15 : 12,
  value: ({ sums }) => sums[index],
}));

/** A page has no room for these, so only spreadsheets have them. */
const NOT_PRINTED: string[] = ['Days with a long gap', 'Paid minutes suspended'] satisfies (keyof typeof MEASURES)[];

/** Days, weeks or months: whichever gives a chart few enough bars. */
function barsOf(range: DateRange) {
  const dates = datesIn(range);
  const length = dates.length > 56 ? 'month' : dates.length > 8 ? 'week' : 'day';
  const groups =
    length === 'month' ? [...groupBy(dates, monthOf).values()] : batchesOf(dates, length === 'week' ? 7 : 1);
  const labelOf = (date: CalendarDate) => format(parseISO(date), length === 'month' ? 'MMM' : 'd MMM');
  return { length, bars: groups.map((days) => ({ days, label: labelOf(days[0]!) })) };
}

export const attendanceSummary: PrepareReport = async (request) => {
  const dates = chosenDates(request);
  const { range, count, each } = await recordedDays(request, dates);
  const series = CHARTED.map((chart) => ({ ...chart, byDate: new Map<CalendarDate, number>() }));
  const rows: Row[] = [];
  for await (const { employee, days } of each()) {
    rows.push({ employee, sums: Object.values(MEASURES).map((measure) => sumOf(days, measure)) });
    for (const day of days)
      for (const { byDate, measure } of series) byDate.set(day.date, (byDate.get(day.date) ?? 0) + measure(day));
  }
  const { length, bars } = barsOf(range);
  const charts = (count ? series : []).map(({ title, byDate, unit }) => ({
    title: `${title} by ${length}`,
    bars: bars.map(({ label, days }) => ({
      label,
      value: Math.round(sumOf(days, (date) => byDate.get(date) ?? 0) / unit),
    })),
  }));
  const subject = formatRange(dates);
  return {
    subject,
    people: count,
    charts,
    warnings: [remarkOnReach(request)],
    write: () =>
      listFile<Row>(request, {
        subject,
        remark: remarkOnReach(request) || undefined,
        rows,
        columns: [
          ...WHO,
          DEPARTMENT,
          ...MEASURE_COLUMNS.filter(({ header }) => request.format !== 'pdf' || !NOT_PRINTED.includes(header)),
        ],
        print: { above: (paper) => drawCharts(paper, charts) },
      }),
  };
};
