import type { IconName } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import type { TileColor, Tone } from '@/constants/theme';
import {
  CASH_STAGES,
  REQUEST_STATUSES,
  REQUEST_TYPES,
  type RequestRow,
  type RequestStatus,
  type RequestType,
} from '@/shared/api/requests';
import { t } from '@/shared/translate';

export const REQUEST_TILES: Record<RequestType, { icon: IconName; color: TileColor }> = {
  ot: { icon: 'stopwatch', color: 'violet' },
  leave: { icon: 'sunny', color: 'green' },
  ob: { icon: 'briefcase', color: 'blue' },
  missed_punch: { icon: 'finger-print', color: 'rose' },
  cash_advance: { icon: 'cash', color: 'gold' },
  reimbursement: { icon: 'receipt', color: 'green' },
  shift_change: { icon: 'time', color: 'blue' },
  rest_day_change: { icon: 'bed', color: 'rose' },
  shift_swap: { icon: 'swap-horizontal', color: 'gold' },
};

const TONES: Record<RequestStatus, Tone> = {
  pending_t1: 'warning',
  pending_t2: 'warning',
  pending_colleague: 'warning',
  approved: 'good',
  rejected: 'danger',
  cancelled: 'neutral',
};

export const titleOf = ({ type, leave }: RequestRow) => leave?.name ?? t(REQUEST_TYPES[type]);

export const inPlaceOf = (name: string, approver: string) =>
  t('{{name}}, in place of {{approver}}', { name, approver });

export function holderOf({ approverName, standInName, withHr }: RequestRow['waiting'][number]) {
  const inTheirPlace = withHr ? 'HR' : standInName;
  if (!approverName) return 'HR';
  return inTheirPlace ? inPlaceOf(inTheirPlace, approverName) : approverName;
}

export const describeApprovers = (names: string[]) =>
  names.length
    ? names.reduce((first, next) => t('{{first}}, then {{next}}', { first, next }))
    : t('HR, since there is no approver');

/** An approved cash request goes on to say where its money stands. */
export function StatusPill({ status, cash }: Pick<RequestRow, 'status'> & Partial<Pick<RequestRow, 'cash'>>) {
  if (cash?.stage)
    return <Pill tone={cash.stage === 'to_release' ? 'info' : 'good'} label={t(CASH_STAGES[cash.stage])} />;
  return <Pill tone={TONES[status]} label={t(REQUEST_STATUSES[status])} />;
}
