import type { cashRequestApi } from '@/shared/api/cash-requests';
import {
  CASH_REQUEST_TYPES,
  DAY_OFFSETS,
  type requestApi,
  type RequestType,
  TIME_REQUEST_TYPES,
} from '@/shared/api/requests';
import { calendarDate, clockTime, id, oneOf, queryNumber } from '@/shared/contract/fields';
import type { Sent } from '@/shared/contract/route';

/** Only an administrator who files for someone gives these. */
type ForOthers = { employeeId?: string; approved?: boolean };
export type RequestValues = Sent<typeof requestApi.file> & ForOthers;
export type CashValues = Sent<typeof cashRequestApi.file> & ForOthers;

/** What every type's form has. */
export type Begun = { type: RequestType; employeeId?: string; reason?: string };

export type RequestPrefill = {
  employeeId?: string;
  type?: RequestType;
  dateFrom?: string;
  timeFrom?: string;
  timeTo?: string;
  dayFrom?: number;
  dayTo?: number;
};

const dayOffset = queryNumber(DAY_OFFSETS.least, DAY_OFFSETS.most);

/** An address can hold anything, so what is not valid is left out. */
export const readPrefill = (prefill: RequestPrefill) => ({
  employeeId: id.safeParse(prefill.employeeId).data,
  type: oneOf({ ...TIME_REQUEST_TYPES, ...CASH_REQUEST_TYPES }).safeParse(prefill.type).data ?? 'ot',
  dateFrom: calendarDate.safeParse(prefill.dateFrom).data,
  timeFrom: clockTime.safeParse(prefill.timeFrom).data ?? null,
  timeTo: clockTime.safeParse(prefill.timeTo).data ?? null,
  dayFrom: dayOffset.safeParse(prefill.dayFrom).data ?? null,
  dayTo: dayOffset.safeParse(prefill.dayTo).data ?? null,
});

/** On the form these are for one shift day, and have no last day. */
export const isForOneShift = (type: RequestType | undefined) => type === 'ot' || type === 'missed_punch';
