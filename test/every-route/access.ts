export const SIGNED_OUT = ['nobody', 'expired', 'expiredAdmin', 'released'];
const PHONES = ['owner', 'colleague', 'approver', 'otherApprover', 'adminsPhone'];
export const CALLERS = [...SIGNED_OUT, ...PHONES, 'leaver', 'admin', 'kiosk'];

/**
 * The `admitted` get 200, and those who are signed out get 401. Others get one of the `refusals`. Only the `privy` may
 * see or change anything of the owner's.
 */
const access = (admitted, privy, refusals = [403]) => ({ admitted, privy, refusals });

export const anyone = access(CALLERS, []);
/** The code in the input admits, whatever the token. */
export const codeHolder = access(CALLERS, CALLERS);
export const kiosk = access(['kiosk'], ['kiosk']);
/** Every employee may call it, and reaches only their own records. */
export const self = access(PHONES, ['owner']);
export const selfAndTeam = access(PHONES, ['owner', 'approver']);
/** The input names a record of the owner's. */
export const only = (...callers) => access(callers, callers, [403, 404]);
/** The input names a photo of the owner's. Those who aren't enrolled are stopped before it is looked at. */
export const photosOwner = access(['owner'], ['owner'], [403, 409, 422]);

export const plus = ({ admitted, privy, refusals }, ...callers) => access([...admitted, ...callers], privy, refusals);

// Who may use an admin route besides an owner, from the table of roles in docs/hr-guide.md. It doesn't come from
// shared/access.ts, so that a wrong permission on a route or in a role fails the test.

const staff = (...roles) => ({ ...access(['admin'], ['admin']), roles });
export const either = (...groups) => staff(...groups.flatMap(({ roles }) => roles));

export const owners = staff();
export const hr = staff('hr_officer');
export const timekeepers = staff('timekeeper', 'branch_manager');
export const payroll = staff('payroll_officer');
export const checkers = staff('payroll_approver');
export const helpSignIn = staff('hr_officer', 'branch_manager');
/** Rates, pay items and drafts. */
export const seePay = either(payroll, checkers);
/** Posted runs and their files. */
export const seeBooks = either(seePay, staff('accountant'));
export const seeTime = either(hr, timekeepers, seePay);
export const allStaff = either(seeTime, seeBooks);

/** The call holds for the whole company, so the role must be held for everyone, `or` with one other kind of reach. */
export const forEveryone = (group, { or = undefined } = {}) => ({ ...group, needsEveryone: (kind) => kind !== or });
/** The call is about nobody, or only its caller. `but` is a kind of reach that limits it all the same. */
export const anyReach = (group, { but = undefined } = {}) => ({ ...group, ignoresReach: (kind) => kind !== but });
