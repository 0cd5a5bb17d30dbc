import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import { type Presence, PRESENCES } from '@/shared/api/attendance';
import { formatMinutes } from '@/shared/format';
import { t } from '@/shared/translate';

const TONES: Record<Presence, Tone> = {
  in: 'good',
  late: 'warning',
  not_in: 'danger',
  absent: 'danger',
  on_leave: 'info',
  on_business: 'info',
  expected: 'neutral',
  off: 'neutral',
  on_call: 'neutral',
  suspended: 'info',
  no_in: 'warning',
  no_out: 'warning',
};

export function PresencePill({ presence, lateMin }: { presence: Presence; lateMin?: number }) {
  return (
    <Pill
      tone={TONES[presence]}
      label={
        presence === 'late' && lateMin
          ? t('Late {{duration}}', { duration: formatMinutes(lateMin) })
          : t(PRESENCES[presence])
      }
    />
  );
}
