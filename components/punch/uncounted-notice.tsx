import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { Punch, TimeClock } from '@/shared/api/punches';
import { formatDay } from '@/shared/format';
import { placeOfPunch, type UncountedReason } from '@/shared/punch-state';
import { t } from '@/shared/translate';

const EXPLANATIONS: Record<UncountedReason, (timeClock: TimeClock) => string> = {
  no_shift: () => t('You have no shift. It is kept, and counts once HR gives you one that it fits.'),
  before_hire: ({ hiredOn }) =>
    t('Your first day is {{date}}. If you have started, ask HR to correct that date.', { date: formatDay(hiredOn!) }),
  after_last_day: ({ separatedOn }) =>
    t('Your last day was {{date}}. If you are still working, ask HR to correct that date.', {
      date: formatDay(separatedOn!),
    }),
  fits_no_shift: () =>
    t(
      'It is too far from your shift’s hours. File overtime if you came early or stayed on, or ask HR to roster the shift that you worked.',
    ),
  overtime_pending: () => t('Your overtime request is waiting for approval.'),
};

/** Why a punch that passed its checks will earn nothing. It shows nothing for one that counts. */
export function UncountedNotice({ timeClock, punch }: { timeClock: TimeClock; punch: Punch }) {
  const { navigate } = useNavigation();
  const { date, uncounted } = placeOfPunch(timeClock, punch);
  if (!uncounted) return null;
  return (
    <Banner
      tone="warning"
      title={punch.type === 'in' ? t('Your clock-in won’t count yet') : t('Your clock-out won’t count yet')}
      message={EXPLANATIONS[uncounted](timeClock)}
    >
      {uncounted === 'fits_no_shift' && (
        <Row>
          <Button kind="secondary" size="small" label={t('Open the day')} onPress={() => navigate('Day', { date })} />
        </Row>
      )}
    </Banner>
  );
}
