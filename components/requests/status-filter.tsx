import { Chips, wordedOptionsOf } from '@/components/ui/chips';
import { useScreenParams } from '@/hooks/use-screen-params';
import { STATUS_FILTERS } from '@/shared/api/requests';
import { t } from '@/shared/translate';

export function useStatusFilter() {
  const [params, setParams] = useScreenParams();
  const options = [{ value: undefined, label: t('All') }, ...wordedOptionsOf(STATUS_FILTERS)];
  const status = options.find(({ value }) => value === params.status)?.value;
  return {
    status,
    chips: (
      <Chips
        label={t('Status')}
        options={options}
        chosen={status}
        onPress={(chosen) => setParams({ status: chosen })}
      />
    ),
  };
}
