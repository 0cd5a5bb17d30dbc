import { codesOf } from '@/shared/collections';
import { translatable } from '@/shared/translate';

// Apart from the requests' contract, because time records name these and requests hold a time record.

/** The attendance rules read these, and no others. */
export const TIME_REQUEST_TYPES = translatable({
  ot: 'Overtime',
  leave: 'Leave',
  ob: 'Official business',
  missed_punch: 'Missed punch',
});
export type TimeRequestType = keyof typeof TIME_REQUEST_TYPES;
export const CASH_REQUEST_TYPES = translatable({ cash_advance: 'Cash advance', reimbursement: 'Reimbursement' });
export type CashRequestType = keyof typeof CASH_REQUEST_TYPES;
/** An approval of one of these changes the roster. */
export const SCHEDULE_REQUEST_TYPES = translatable({
  shift_change: 'Change of shift',
  rest_day_change: 'Change of rest day',
  shift_swap: 'Shift swap',
});
export type ScheduleRequestType = keyof typeof SCHEDULE_REQUEST_TYPES;
export const REQUEST_TYPES = { ...TIME_REQUEST_TYPES, ...CASH_REQUEST_TYPES, ...SCHEDULE_REQUEST_TYPES };
export type RequestType = keyof typeof REQUEST_TYPES;

const isOfFamily =
  <Type extends RequestType>(family: Record<Type, string>) =>
  <Request extends { type: RequestType }>(request: Request): request is Request & { type: Type } =>
    Object.hasOwn(family, request.type);
export const isTimeRequest = isOfFamily(TIME_REQUEST_TYPES);
export const isCashRequest = isOfFamily(CASH_REQUEST_TYPES);
export const isScheduleRequest = isOfFamily(SCHEDULE_REQUEST_TYPES);

/** A client names the types that it can show, joined by commas, and is given no others. */
export const REQUEST_TYPES_HEADER = 'Tapat-Request-Types';

/** Release 1.1 sent no such header. */
export const requestTypesNamedIn = (header: string | undefined): RequestType[] =>
  header ? codesOf(REQUEST_TYPES).filter((type) => header.split(/[ ,]/).includes(type)) : codesOf(TIME_REQUEST_TYPES);

export const REQUEST_STATUSES = translatable({
  pending_t1: 'Pending Tier 1',
  pending_t2: 'Pending Tier 2',
  pending_colleague: 'Waiting for colleague',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
});
export type RequestStatus = keyof typeof REQUEST_STATUSES;
export const UNDECIDED_STATUSES: RequestStatus[] = ['pending_colleague', 'pending_t1', 'pending_t2'];
export const isUndecidedStatus = (status: RequestStatus) => UNDECIDED_STATUSES.includes(status);

export const HALVES = translatable({ first: 'First half', second: 'Second half' });
export type Half = keyof typeof HALVES;
