import { formatRate } from '@/shared/api/employees';
import { groupBy } from '@/shared/collections';
import { formatDate, formatDay } from '@/shared/format';
import { daysInWords, groupInWords, shiftInWords } from './words';

const CLOCKING = {
  keys: 'uses the terminal’s in and out keys',
  taps: 'taps the terminal without its keys',
  logbook: 'signs a logbook, which HR types in',
};

function introduce({ name, rates, groups, schedules, punchExempt, clocksBy, records }) {
  const [{ shift, restDays }] = schedules;
  const keeping = records.flatMap(({ employeeNo, late, careless }, index) => [
    index > 0 && `No. ${employeeNo} is a twin, who lives the same days.`,
    late && `The papers of no. ${employeeNo} come late.`,
    careless && `Every save for no. ${employeeNo} is sent twice.`,
  ]);
  return [
    `${name} (no. ${records[0].employeeNo}) earns ${formatRate(rates[0].amount, rates[0].kind)} in ${groupInWords(groups[0].group)},`,
    `works ${shiftInWords(shift)}, rests on ${daysInWords(restDays)}, and ${punchExempt ? 'need not punch' : CLOCKING[clocksBy]}.`,
    ...keeping.filter(Boolean),
  ].join(' ');
}

function whenEntered(steps) {
  const entries = [...groupBy(steps, ({ record }) => record)].map(([record, own]) => {
    const days = [...new Set(own.map(({ day }) => day))].sort().map(formatDay).join(', then ');
    return record?.person.records.length > 1 ? `${days} for no. ${record.employeeNo}` : days;
  });
  return entries.length ? ` (Entered ${entries.join('; ')}.)` : '';
}

/** An unfolded story, in a payroll officer's words. */
export function tell({ company, people, told, steps }) {
  const stepsOf = groupBy(steps, ({ incident }) => incident);
  const incidents = [...told]
    .sort(([a], [b]) => a.date.localeCompare(b.date))
    .map(([incident, words]) => `${formatDay(incident.date)}: ${words}${whenEntered(stepsOf.get(incident) ?? [])}`);
  return [
    `From ${formatDate(company.start)} to ${formatDate(company.end)}, each shift is worked and each cutoff posted as usual, but for what follows.`,
    ...people.map(introduce),
    ...incidents,
  ];
}
