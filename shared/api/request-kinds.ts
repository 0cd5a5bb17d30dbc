// Apart from the requests' contract, because time records name these and requests hold a time record.

export const REQUEST_TYPES = { ot: 'Overtime', leave: 'Leave', ob: 'Official business', missed_punch: 'Missed punch' };
export type RequestType = keyof typeof REQUEST_TYPES;
export const REQUEST_STATUSES = {
  pending_t1: 'Pending Tier 1',
  pending_t2: 'Pending Tier 2',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
};
export type RequestStatus = keyof typeof REQUEST_STATUSES;
export const HALVES = { first: 'First half', second: 'Second half' };
export type Half = keyof typeof HALVES;
