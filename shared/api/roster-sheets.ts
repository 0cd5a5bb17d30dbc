import { z } from 'zod';
import { calendarDate, id } from '@/shared/contract/fields';
import { route } from '@/shared/contract/route';
import { rosterEntry } from './roster';
import { assignment, drafted } from './roster-board';

export const ROSTER_SHEET_LIMITS = { mb: 5, rows: 2000, days: 5000, codes: 200, written: 100 };

const written = z.string().max(ROSTER_SHEET_LIMITS.written);

/** With no person, that name's lines are left out. */
const nameMatch = z.object({ written, employeeId: id.nullable() });
/** With an empty meaning, that code's days stay as they are. */
const codeMatch = z.object({ written, meaning: assignment });

const rosterSheet = z.object({
  sheet: z.string(),
  /** All those of the workbook that hold a roster. */
  sheets: z.array(z.string()),
  dates: z.array(calendarDate),
  /** The headings name no month, so the dates are those nearest to the week that was given. */
  datesFollowWeek: z.boolean(),
  /** A code for each date, and null where the line has no cell for it. */
  lines: z.array(z.object({ name: z.string(), codes: z.array(z.string().nullable()) })),
  names: z.array(nameMatch.extend({ isMatched: z.boolean(), employeeName: z.string().nullable() })),
  codes: z.array(codeMatch.extend({ isMatched: z.boolean() })),
});
export type RosterSheet = z.output<typeof rosterSheet>;

const sheetMatches = z.object({
  names: z.array(nameMatch).max(ROSTER_SHEET_LIMITS.rows).default([]),
  codes: z.array(codeMatch).max(ROSTER_SHEET_LIMITS.codes).default([]),
});
export type SheetMatches = z.output<typeof sheetMatches>;

export const rosterSheetApi = {
  read: route({
    method: 'POST',
    path: '/admin/roster/sheets',
    scope: 'admin',
    permission: 'roster',
    summary: 'Read a roster sheet',
    uploadLimitMb: ROSTER_SHEET_LIMITS.mb,
    slow: true,
    input: z.object({ week: calendarDate, sheet: z.string().max(100).optional() }),
    output: rosterSheet,
  }),
  draft: route({
    method: 'POST',
    path: '/admin/roster/draft/sheet',
    scope: 'admin',
    permission: 'roster',
    summary: 'Import a sheet into the roster’s draft',
    slow: true,
    /** The matches are remembered for the caller's next sheet. */
    input: sheetMatches.extend({ entries: z.array(rosterEntry).min(1).max(ROSTER_SHEET_LIMITS.days) }),
    output: drafted,
  }),
};
