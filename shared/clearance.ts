import { ApiError } from './contract/api-error';
import { t, translatable } from './translate';

/**
 * How much of someone's account a way of signing in opens. Each includes those before it.
 * - `time`: their punches, time records and requests.
 * - `numbers`: their government numbers.
 * - `pay`: their pay, and their e-mail address to change.
 * - `approvals`: their team, and the requests that they approve. It takes a second person's word.
 * - `roles`: the admin area, if they hold a role.
 */
const CLEARANCES = ['time', 'numbers', 'pay', 'approvals', 'roles'] as const;
export type Clearance = (typeof CLEARANCES)[number];

export const clearancesBelow = (needed: Clearance) => CLEARANCES.slice(0, CLEARANCES.indexOf(needed));

/** A sign-in that nobody assisted opens everything. */
export const isClearedFor = (needed: Clearance, assist: { clearance: Clearance } | null | undefined) =>
  !assist || !clearancesBelow(needed).includes(assist.clearance);

/** What the person reads out to whoever confirms their sign-in. The end of an id is random. */
export const referenceOf = ({ id }: { id: string }) => id.slice(-4).toUpperCase();

export const unconfirmedApprover = (assist: { id: string }) =>
  new ApiError(403, 'unconfirmed_sign_in', () =>
    t(
      'A colleague helped you sign in. Before you approve for others, ask an owner or someone else in payroll to confirm it, with the reference {{reference}}.',
      { reference: referenceOf(assist) },
    ),
  );

export const unconfirmedSignIn = () =>
  new ApiError(
    403,
    'unconfirmed_sign_in',
    translatable('A colleague helped you sign in, so this opens once someone in payroll has confirmed that it is you.'),
  );
