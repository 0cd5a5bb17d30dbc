export const SIGNED_OUT = ['nobody', 'expired', 'expiredAdmin', 'released'];
const PHONES = ['owner', 'colleague', 'approver', 'otherApprover', 'adminsPhone'];
export const CALLERS = [...SIGNED_OUT, ...PHONES, 'leaver', 'admin'];

/**
 * The `admitted` get 200, and those who are signed out get 401. Others get one of the `refusals`. Only the `privy` may
 * see or change anything of the owner's.
 */
const access = (admitted, privy, refusals = [403]) => ({ admitted, privy, refusals });

export const anyone = access(CALLERS, []);
/** The code in the input admits, whatever the token. */
export const codeHolder = access(CALLERS, CALLERS);
export const hr = access(['admin'], ['admin']);
/** Every employee may call it, and reaches only their own records. */
export const self = access(PHONES, ['owner']);
export const selfAndTeam = access(PHONES, ['owner', 'approver']);
/** The input names a record of the owner's. */
export const only = (...callers) => access(callers, callers, [403, 404]);
/** The input names a photo of the owner's. Those who aren't enrolled are stopped before it is looked at. */
export const photosOwner = access(['owner'], ['owner'], [403, 409, 422]);

export const plus = ({ admitted, privy, refusals }, ...callers) => access([...admitted, ...callers], privy, refusals);
