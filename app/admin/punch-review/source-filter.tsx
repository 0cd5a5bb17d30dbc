import { OptionFilter } from '@/app/admin/list-filters';
import { optionsOf } from '@/components/ui/chips';
import { useScreenParams } from '@/hooks/use-screen-params';
import { PUNCH_SOURCES } from '@/shared/api/punches';

const SOURCES = optionsOf(PUNCH_SOURCES);

export function useSourceFilter() {
  const [params] = useScreenParams();
  return {
    source: SOURCES.find(({ value }) => value === params.source)?.value,
    sourceFilter: <OptionFilter name="source" label="Source" placeholder="All sources" options={SOURCES} />,
  };
}
