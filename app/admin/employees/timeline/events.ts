import { formatRestDays } from '@/app/admin/employees/rest-days';
import { formatRate, LEAVING_REASONS } from '@/shared/api/employees';
import { type Employment, type Term, TERMS, TIMELINE_EVENTS, type TimelineEvent } from '@/shared/api/employments';
import { codesOf } from '@/shared/collections';
import { LEAVING_CAUSES } from '@/shared/leaving-causes';
import type { RecordField } from '@/shared/record-parts';
import { TERM_EDITORS } from './term-editors';

export const isTerm = (kind: TimelineEvent['kind']): kind is Term => kind in TERMS;
export const startsEmployment = (kind: TimelineEvent['kind']) => ['hired', 'rehired', 'transferred'].includes(kind);

/** The field of the record that an event changes, which says who may correct it. */
export function fieldOfEvent(kind: TimelineEvent['kind']): RecordField {
  if (isTerm(kind) || kind === 'rate') return kind;
  if (kind === 'schedule') return 'shiftId';
  return kind === 'separated' ? 'separatedOn' : 'hiredOn';
}

const CARRIED = { carriesService: 'service', carriesLeave: 'leave', carriesLoans: 'loans' };

/** `service, leave` */
export const listCarried = (carried: Partial<Record<keyof typeof CARRIED, boolean>>) =>
  codesOf(CARRIED)
    .flatMap((flag) => (carried[flag] ? CARRIED[flag] : []))
    .join(', ');

export const whyEnded = ({ leavingCause, leavingReason }: Employment) =>
  leavingCause ? LEAVING_CAUSES[leavingCause].label : leavingReason && LEAVING_REASONS[leavingReason];

/** `employerName` is null where there is only one employer. */
export function wordEvent(event: TimelineEvent, employment: Employment, employerName: string | null) {
  const { kind, value, name, reason, rateKind = 'daily', restDays = [] } = event;
  const label = TIMELINE_EVENTS[kind];
  if (isTerm(kind)) return { title: TERM_EDITORS[kind].describe(event), details: [label, reason] };
  if (kind === 'rate') return { title: formatRate(Number(value), rateKind), details: [label] };
  if (kind === 'schedule') return { title: `${name} · ${formatRestDays(restDays)}`, details: [label] };
  if (kind === 'separated') return { title: label, details: [employerName, whyEnded(employment)] };
  const carried = listCarried(employment);
  return { title: label, details: [employerName, carried && `With their ${carried}`] };
}
