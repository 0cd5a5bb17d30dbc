import { ApiError } from './contract/api-error';
import { translatable } from './translate';

/**
 * How much of someone's account a way of signing in opens. Each includes those before it.
 * - `time`: their punches, time records and requests.
 * - `numbers`: their government numbers.
 * - `pay`: their pay, their e-mail address to change, and the requests that they approve.
 * - `roles`: the admin area, if they hold a role.
 */
const CLEARANCES = ['time', 'numbers', 'pay', 'roles'] as const;
export type Clearance = (typeof CLEARANCES)[number];

export const clearancesBelow = (needed: Clearance) => CLEARANCES.slice(0, CLEARANCES.indexOf(needed));

/** A sign-in that nobody assisted opens everything. */
export const isClearedFor = (needed: Clearance, assist: { clearance: Clearance } | null | undefined) =>
  !assist || !clearancesBelow(needed).includes(assist.clearance);

export const unconfirmedSignIn = () =>
  new ApiError(
    403,
    'unconfirmed_sign_in',
    translatable('A colleague helped you sign in, so this opens once someone in payroll has confirmed that it is you.'),
  );
