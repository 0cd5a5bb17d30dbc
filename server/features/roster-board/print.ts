import { readCompany } from '@/server/features/company/settings';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { reachesOffice } from '@/server/features/offices/reach';
import { handle } from '@/server/http/handler';
import { startTable } from '@/server/services/pdf/blocks';
import { pdfDownload } from '@/server/services/pdf/write';
import type { Column } from '@/server/services/spreadsheets/table';
import { tooLarge } from '@/server/services/too-large';
import { type BoardDay, type BoardPerson, MOST_PEOPLE_TOTALLED, rosterBoardApi } from '@/shared/api/roster-board';
import { type DateRange, datesIn, weekHolding } from '@/shared/calendar';
import { formatDay, formatInstant, formatMinutes, formatRange } from '@/shared/format';
import { formatShiftHours } from '@/shared/shift-wording';
import { listBoard } from './people';
import { loadBoardRows } from './week';

/** It goes on a wall, so it names no kind of leave and no request that waits. */
function printedDay(day: BoardDay | undefined) {
  if (!day) return '';
  const { shift, hasShift, restDay, officeName, holiday, suspended } = day;
  const leave = day.leave?.pending ? null : day.leave;
  if (hasShift && leave && !leave.half) return 'ON LEAVE';
  const lines = [
    restDay && 'REST DAY',
    hasShift && shift.name,
    hasShift && formatShiftHours(shift).replaceAll(':00', ''),
    officeName && `At ${officeName}`,
    hasShift && leave && 'Half day of leave',
    suspended && (suspended === 'whole' ? 'Work suspended' : 'Cut short'),
    holiday,
  ];
  return lines.filter(Boolean).join('\n');
}

const columnsOf = (week: DateRange): Column<BoardPerson>[] => [
  { header: 'Employee', width: 19, value: ({ name }) => name },
  ...datesIn(week).map((date) => ({
    header: formatDay(date),
    value: ({ days }: BoardPerson) => printedDay(days.find((day) => day.date === date)),
  })),
  { header: 'Hours', width: 9, value: ({ minutes }) => (minutes ? formatMinutes(minutes) : '') },
];

export const printHandler = handle(rosterBoardApi.print, async (context) => {
  const { db, clock, input } = context;
  const { officeId, department } = input;
  const week = weekHolding(input.week);
  const { people, total } = await listBoard(context, week, input);
  if (total > people.length)
    throw tooLarge(`A print holds at most ${MOST_PEOPLE_TOTALLED} people. Choose an office or a department.`);
  const [rows, company, officeNames] = await Promise.all([
    loadBoardRows(context, people, week),
    readCompany(db),
    loadOfficeNames(db),
  ]);
  const officeName = officeId && reachesOffice(context, officeId) && officeNames.get(officeId);
  const isDraft = rows.some(({ days }) => days.some(({ draft }) => draft === 'waiting'));
  return pdfDownload(
    {
      name: `Roster ${week.start}`,
      company,
      footer: `Printed ${formatInstant(clock.now())}. Later changes are in the Tapat app.`,
      landscape: true,
      stamp: isDraft ? 'DRAFT: NOT YET PUBLISHED' : undefined,
    },
    {
      items: rows.filter(({ days }) => days.length),
      start(paper) {
        paper.begin('Roster', [officeName, department, formatRange(week)].filter(Boolean).join(' · '));
        return startTable(paper, columnsOf(week), 1);
      },
    },
  );
});
