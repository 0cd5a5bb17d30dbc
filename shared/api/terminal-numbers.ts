import { z } from 'zod';
import { id } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { undoable } from './undo';

/** Terminals pad numbers with spaces and spreadsheets drop zeros, so `00123` and `123` are one number. */
export const withoutLeadingZeros = (number: string) => number.toUpperCase().replace(/^0+(?=.)/, '');

export const terminalNo = z
  .string()
  .trim()
  .regex(/^\w{1,20}$/, 'Write the number that the terminal shows for this person, such as 123.')
  .overwrite(withoutLeadingZeros);

export const MOST_MATCHES = 5000;
export const terminalMatch = z.object({ terminalNo, employeeId: id });

/** Who each user number of an office's fingerprint terminal is. */
export const terminalNumberApi = {
  list: route({
    method: 'GET',
    path: '/admin/terminal-numbers',
    scope: 'admin',
    permission: 'time',
    summary: 'List terminal numbers',
    input: listQuery.extend({ officeId: id.optional() }),
    output: pageOf(
      z.object({
        officeId: id,
        officeName: z.string(),
        terminalNo: z.string(),
        employeeId: id,
        employeeName: z.string(),
      }),
    ),
  }),
  /** Taps that the office's terminals have pushed under these numbers become punches. */
  match: route({
    method: 'PUT',
    path: '/admin/offices/:officeId/terminal-numbers',
    scope: 'admin',
    permission: 'time',
    summary: 'Match terminal numbers',
    input: z.object({ officeId: id, matches: z.array(terminalMatch).min(1).max(MOST_MATCHES) }),
    output: undoable,
    slow: true,
  }),
  remove: route({
    method: 'DELETE',
    path: '/admin/offices/:officeId/terminal-numbers/:terminalNo',
    scope: 'admin',
    permission: 'time',
    summary: 'Remove terminal number',
    input: z.object({ officeId: id, terminalNo }),
    output: nothing,
  }),
};
