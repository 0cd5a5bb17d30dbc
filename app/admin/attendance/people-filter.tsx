import { ListSearch } from '@/components/records/list-search';
import { useListState } from '@/components/records/use-list-state';
import { Select } from '@/components/ui/option-list';
import { RecordPicker } from '@/components/ui/record-picker';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { officeApi } from '@/shared/api/offices';
import type { PeopleFilter } from '@/shared/api/roster';
import { workforceApi } from '@/shared/api/workforce';

/** The search, office and department that narrow a grid, with their controls and the page. Another `scope` starts from the first page. */
export function usePeopleFilter(scope?: unknown) {
  const [{ officeId, department }, setParams] = useScreenParams();
  const { searchBox, search, offset, onMove } = useListState('people', [officeId, department, scope]);
  const departments = useApi(workforceApi.departments, {}).data ?? [];
  const filter: PeopleFilter = { search, officeId, department };
  return {
    filter,
    offset,
    onMove,
    narrowed: Object.values(filter).some(Boolean),
    controls: (
      <>
        <ListSearch {...searchBox} />
        <RecordPicker
          compact
          label="Office"
          placeholder="All offices"
          api={officeApi}
          ids={officeId ? [officeId] : []}
          onChange={([id]) => setParams({ officeId: id })}
        />
        <Select
          compact
          label="Department"
          value={department}
          onChange={(name) => setParams({ department: name })}
          options={[
            { value: undefined, label: 'All departments' },
            ...departments.map((name) => ({ value: name, label: name })),
          ]}
        />
      </>
    ),
  };
}

export const NOBODY_MATCHES = {
  icon: 'search',
  title: 'Nobody matches',
  message: 'Try another search, office or department.',
} as const;
