import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import { BENEFIT_STATUSES, type BenefitStatus, type ListedBenefit } from '@/shared/api/sss-benefits';
import { formatDay } from '@/shared/format';

const TONES: Record<BenefitStatus, Tone> = {
  cancelled: 'danger',
  unconfirmed: 'warning',
  overpaid: 'warning',
  waiting: 'neutral',
  owed: 'info',
  settled: 'good',
};

export const StatusPill = ({ status }: Pick<ListedBenefit, 'status'>) => (
  <Pill label={BENEFIT_STATUSES[status]} tone={TONES[status]} />
);

export const NoticePill = ({ notifyBy }: Pick<ListedBenefit, 'notifyBy'>) =>
  notifyBy && <Pill label={`Tell SSS by ${formatDay(notifyBy)}`} tone="warning" />;
