import { z } from 'zod';
import { id, text } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';

export const MOST_LOGGED_NAMES = 2000;

const someone = z.object({ id, name: z.string() }).nullable();

/** A name or a number in a file of punches that is not plainly one person's. `person` is whom HR has said it is. */
export const loggedName = z.object({ written: z.string(), lines: z.number(), likely: someone, person: someone });
export type LoggedName = z.output<typeof loggedName>;

export const loggedNameApi = {
  /** The office remembers each for its next files. With no employee, it forgets. */
  match: route({
    method: 'PUT',
    path: '/admin/offices/:officeId/logged-names',
    scope: 'admin',
    permission: 'time',
    summary: 'Match names in a log',
    input: z.object({
      officeId: id,
      matches: z
        .array(z.object({ written: text(250), employeeId: id.nullable() }))
        .min(1)
        .max(MOST_LOGGED_NAMES),
    }),
    output: nothing,
  }),
};
