import { handle, handleInSteps } from '@/server/http/handler';
import { Unreadable } from '@/server/rules/imports/cells';
import { readRosterSheet, type SheetLine } from '@/server/rules/roster/sheet';
import { headingReader, nearestTo } from '@/server/rules/roster/sheet-headings';
import { readSpreadsheet } from '@/server/services/spreadsheets/read';
import { unreadable } from '@/server/services/spreadsheets/refusals';
import { tooLarge } from '@/server/services/too-large';
import { mapInTurns } from '@/server/services/turns';
import { ROSTER_SHEET_LIMITS, rosterSheetApi } from '@/shared/api/roster-sheets';
import { type CalendarDate, rangeHolding, weekHolding, yearOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { countOf } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { keyOfCode } from '@/shared/roster/codes';
import { draftEntries } from './drafting';
import { matchCodes, matchNames, rememberMatches } from './sheet-matches';

const NO_ROSTER =
  'No roster was found. It needs a row of dates or weekdays that follow each other, with each person’s name or number at the left of the rows below.';

const shortened = (text: string) => text.slice(0, ROSTER_SHEET_LIMITS.written);

const writtenNameOf = ({ name, employeeNo, isNumberSure }: SheetLine) =>
  shortened([isNumberSure && employeeNo, name].filter(Boolean).join(' '));

/** Of a workbook with a sheet for each week, the one that was asked for, or else the one nearest to the week. */
async function chooseRoster(bytes: Buffer, monday: CalendarDate, chosen: string | undefined) {
  const readHeading = headingReader(yearOf(monday));
  const sheets = await readSpreadsheet(bytes, (top) => top.flat().filter(readHeading).length, ROSTER_SHEET_LIMITS);
  const readings = await mapInTurns(sheets, (sheet) => {
    const roster = sheet.hidden ? undefined : readRosterSheet(sheet, monday);
    return roster instanceof Unreadable ? roster : roster && { ...roster, sheet: sheet.name };
  });
  const rosters = readings.flatMap((reading) => (reading instanceof Unreadable ? [] : [reading]));
  const [nearest] = rosters.toSorted((a, b) => nearestTo(monday)(a.dates, b.dates));
  if (!nearest) throw unreadable(readings.find((reading) => reading instanceof Unreadable)?.message ?? NO_ROSTER);
  return { ...(rosters.find(({ sheet }) => sheet === chosen) ?? nearest), sheets: rosters.map(({ sheet }) => sheet) };
}

/** The first spelling of each code stands for the others. */
function spellingsIn(lines: SheetLine[]) {
  const { days, codes: mostCodes } = ROSTER_SHEET_LIMITS;
  if (sumOf(lines, ({ codes }) => codes.size) > days)
    throw tooLarge(`The sheet has more than ${countOf(days, 'cell')} of days. Import fewer weeks or people at a time.`);
  const written = lines.flatMap(({ codes }) => [...codes.values()].map(shortened));
  const spellings = new Map([...groupBy(written, keyOfCode)].map(([key, alike]) => [key, alike[0]!]));
  if (spellings.size > mostCodes)
    throw unreadable(
      `The days hold more than ${mostCodes} different things. Choose a sheet of shifts, not of punches.`,
    );
  return spellings;
}

export const sheetHandlers = [
  handleInSteps(rosterSheetApi.read, async ({ file, input }, commit) => {
    const { lines, ...roster } = await chooseRoster(file.bytes, weekHolding(input.week).start, input.sheet);
    const spellings = spellingsIn(lines);
    const codeOf = (code: string | undefined) =>
      code === undefined ? null : spellings.get(keyOfCode(shortened(code)))!;
    const range = rangeHolding(roster.dates);
    return commit(async (context) => ({
      ...roster,
      lines: lines.map((line) => ({
        name: writtenNameOf(line),
        codes: roster.dates.map((date) => codeOf(line.codes.get(date))),
      })),
      names: await matchNames(context, new Map(lines.map((line) => [writtenNameOf(line), line])), range),
      codes: await matchCodes(context, [...spellings.values()], range),
    }));
  }),

  handle(rosterSheetApi.draft, async (context) => {
    const drafted = await draftEntries(context, context.input.entries);
    await rememberMatches(context, context.input);
    return drafted;
  }),
];
