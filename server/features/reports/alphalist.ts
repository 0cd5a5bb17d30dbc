import {
  ALPHALIST_FIELDS,
  alphalistWriter,
  faultsOfListed,
  faultsOfTin,
  scheduleOf,
  SCHEDULES,
} from '@/server/rules/reports/alphalist';
import { mapInTurns } from '@/server/services/turns';
import { groupBy } from '@/shared/collections';
import { type ListColumn, words } from './columns';
import { listFile, numberOf, textFile } from './files';
import { chosen, companyObstacle, type PrepareReport, obstacleOf } from './report';
import { loadTaxYears, type PersonYear, summaryOfYears } from './tax-years';

/** Both schedules share one sheet, so a field that they place differently is shown once. */
const COLUMNS: ListColumn<PersonYear>[] = [
  words('Schedule', (person) => String(scheduleOf(person)), 10),
  ...[...groupBy(ALPHALIST_FIELDS, ({ header }) => header).values()].map(([field]) => ({
    ...field!,
    summed: field!.kind === 'amount',
  })),
];

const listedIn = (schedule: number, people: PersonYear[]) => people.filter((person) => scheduleOf(person) === schedule);

async function datFile(employerTin: string, year: number, people: PersonYear[]) {
  const { fileName, header, detail, control } = alphalistWriter(employerTin, year);
  const records = [[header]];
  for (const schedule of SCHEDULES) {
    const listed = listedIn(schedule, people);
    if (listed.length)
      records.push(await mapInTurns(listed.entries(), ([index, person]) => detail(person, index + 1)), [
        control(schedule, listed),
      ]);
  }
  return textFile(fileName, records.flat());
}

export const alphalist: PrepareReport = async (request) => {
  const year = chosen(request, 'year');
  const people = await loadTaxYears(request, request.employer, year);
  const summary = { subject: String(year), ...summaryOfYears(people) };
  if (request.format !== 'dat') {
    const remark = `TIN: ${numberOf(request.employer, 'tin') ?? 'Missing'}`;
    return {
      ...summary,
      write: () =>
        listFile(request, {
          subject: summary.subject,
          remark,
          columns: COLUMNS,
          rows: SCHEDULES.flatMap((schedule) => listedIn(schedule, people)),
        }),
    };
  }
  const ofPeople = await mapInTurns(people, (person) =>
    faultsOfListed(person).map((fault) => obstacleOf(person.employee, fault)),
  );
  return {
    ...summary,
    obstacles: [...faultsOfTin(request.employer.tin).map(companyObstacle), ...ofPeople.flat()],
    write: () => datFile(request.employer.tin!, year, people),
  };
};
