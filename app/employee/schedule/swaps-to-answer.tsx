import { useNavigation } from '@react-navigation/native';
import { REQUEST_TILES } from '@/components/requests/look';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useLastSeen } from '@/lib/last-seen';
import { t } from '@/shared/translate';

export function SwapsToAnswer() {
  const { navigate } = useNavigation();
  const swaps = useLastSeen('schedule')?.swapsToAnswer;
  if (!swaps?.length) return null;
  return (
    <Card style={{ padding: 16 }}>
      {swaps.map(({ id, employeeName }) => (
        <ListRow
          key={id}
          {...REQUEST_TILES.shift_swap}
          title={t('{{employeeName}} asks to swap shifts with you', { employeeName })}
          detail={t('Open it to agree or decline.')}
          onPress={() => navigate('Request', { id })}
        />
      ))}
    </Card>
  );
}
