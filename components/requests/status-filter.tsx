import { Chips, optionsOf } from '@/components/ui/chips';
import { useScreenParams } from '@/hooks/use-screen-params';
import { STATUS_FILTERS } from '@/shared/api/requests';

const OPTIONS = [{ value: undefined, label: 'All' }, ...optionsOf(STATUS_FILTERS)];

export function useStatusFilter() {
  const [params, setParams] = useScreenParams();
  const status = OPTIONS.find(({ value }) => value === params.status)?.value;
  return {
    status,
    chips: (
      <Chips label="Status" options={OPTIONS} chosen={status} onPress={(chosen) => setParams({ status: chosen })} />
    ),
  };
}
