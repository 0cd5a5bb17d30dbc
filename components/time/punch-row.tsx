import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import type { Tone } from '@/constants/theme';
import { explainRejection, type Punch, PUNCH_SOURCES, PUNCH_STATUSES, PUNCH_TYPES } from '@/shared/api/punches';
import { formatInstant } from '@/shared/format';
import { REMOTE_PLACES } from '@/shared/remote-work';
import { t, translatable } from '@/shared/translate';

const TONES: Record<Punch['status'], Tone> = {
  accepted: 'good',
  rejected: 'danger',
  pending_sync: 'warning',
  voided: 'neutral',
};

const TILE_COLORS = { in: 'green', out: 'blue' } as const;

const READ_AS = translatable({ in: 'Read as a clock-in from the shift', out: 'Read as a clock-out from the shift' });

export function PunchRow({
  punch,
  stray,
  onPress,
}: {
  punch: Omit<Punch, 'distanceM'>;
  stray?: boolean;
  onPress?: () => void;
}) {
  const status =
    punch.status === 'rejected' && punch.rejectReason
      ? t(explainRejection(punch.rejectReason, punch.backlit).label)
      : t(PUNCH_STATUSES[punch.status]);
  const inferred = punch.typeInferred ? ` · ${t(READ_AS[punch.type])}` : '';
  const place =
    punch.remotePlace && punch.rejectReason !== 'outside_zone' ? ` · ${t(REMOTE_PLACES[punch.remotePlace])}` : '';
  return (
    <ListRow
      icon={`log-${punch.type}-outline`}
      color={punch.status === 'rejected' ? 'rose' : TILE_COLORS[punch.type]}
      title={t(PUNCH_TYPES[punch.type])}
      detail={`${formatInstant(punch.at)}\n${t(PUNCH_SOURCES[punch.source])}${place}${inferred}`}
      onPress={onPress}
      trailing={
        stray ? <Pill tone="warning" label={t('Fits no shift')} /> : <Pill tone={TONES[punch.status]} label={status} />
      }
    />
  );
}
