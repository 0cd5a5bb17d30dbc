import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Headline } from '@/components/payslip/headline';
import { LineSections } from '@/components/payslip/line-sections';
import { REQUEST_TILES } from '@/components/requests/look';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Amount, ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { type PayEstimate, payslipApi } from '@/shared/api/payslips';
import { formatDay, formatRange } from '@/shared/format';
import { formatPeso, totalOf } from '@/shared/money';
import { t } from '@/shared/translate';

/** A way into each cutoff that is not posted yet. */
export function PaySoFarCards() {
  const { navigate } = useNavigation();
  return useApi(payslipApi.soFar, {}).data?.map(({ atStake, gross, ...cutoff }) => (
    <Card key={cutoff.start} onPress={() => navigate('PaySoFar', { start: cutoff.start })}>
      <ListRow
        icon="hourglass"
        color="gold"
        title={t('Pay so far')}
        detail={formatRange(cutoff)}
        trailing={<Amount value={formatPeso(gross)} note={t('Gross estimate')} color="ink" />}
      />
      {atStake.length > 0 && (
        <Pill tone="warning" label={t('{{amount}} more needs an approval', { amount: formatPeso(totalOf(atStake)) })} />
      )}
    </Card>
  ));
}

function AtStake({ atStake }: Pick<PayEstimate, 'atStake'>) {
  const { navigate } = useNavigation();
  if (!atStake.length) return null;
  return (
    <Card
      title={t('{{amount}} not counted yet', { amount: formatPeso(totalOf(atStake)) })}
      subtitle={t('It is paid once a request is approved. A missing punch is valued at your shift’s time.')}
    >
      {atStake.map(({ type, date, amount, pendingRequestId: id, ...times }) => (
        <ListRow
          key={date}
          {...REQUEST_TILES[type]}
          title={`${type === 'ot' ? t('Overtime') : times.timeFrom ? t('No clock-in') : t('No clock-out')}, ${formatDay(date)}`}
          detail={`${formatPeso(amount)} · ${id ? t('Waiting for approval') : t('File a request')}`}
          onPress={() =>
            id ? navigate('Request', { id }) : navigate('FileRequest', { type, dateFrom: date, ...times })
          }
        />
      ))}
    </Card>
  );
}

export function PaySoFarScreen({ route }: StaticScreenProps<{ start?: string } | undefined>) {
  const { navigate } = useNavigation();
  const query = useApi(payslipApi.soFar, {});
  const estimate = query.data?.find(({ start }) => start === route.params?.start) ?? query.data?.[0];
  return (
    <Screen
      back
      eyebrow={t('Estimate')}
      title={t('Pay so far')}
      subtitle={
        estimate &&
        t('{{dates}} · payday {{date}}', { dates: formatRange(estimate), date: formatDay(estimate.payDate) })
      }
    >
      <QueryView query={query}>
        {() =>
          estimate ? (
            <>
              <Card>
                <Headline
                  label={t('Earned through {{date}}', { date: formatDay(estimate.through) })}
                  amount={estimate.gross}
                />
                <Text variant="caption">
                  {t(
                    'An estimate, before contributions, tax and deductions. It counts corrections to earlier cutoffs. It leaves out one-off pay, such as a bonus.',
                  )}
                </Text>
              </Card>
              {estimate.stillToTakeBack > 0 && (
                <Banner
                  message={t(
                    'An earlier cutoff paid too much. {{amount}} of that will come off your pay for the days to come.',
                    { amount: formatPeso(estimate.stillToTakeBack) },
                  )}
                />
              )}
              <AtStake atStake={estimate.atStake} />
              <LineSections
                lines={estimate.lines}
                evidence={estimate}
                onOpenDay={(date) => navigate('Day', { date })}
              />
            </>
          ) : (
            <EmptyState
              icon="hourglass"
              title={t('No time recorded yet')}
              message={t('This cutoff’s pay shows here after your first punch. One-off pay comes with your payslip.')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
