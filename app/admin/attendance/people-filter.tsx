import { useState } from 'react';
import { View } from 'react-native';
import { SearchInput } from '@/components/ui/input';
import { Select } from '@/components/ui/option-list';
import { RecordPicker } from '@/components/ui/record-picker';
import { useApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { officeApi } from '@/shared/api/offices';
import { type PeopleFilter, rosterApi } from '@/shared/api/roster';

/** The search, office and department that narrow a grid, with their controls and the page. Another `scope` starts from the first page. */
export function usePeopleFilter(scope?: unknown) {
  const [typed, setTyped] = useState('');
  const [officeId, setOfficeId] = useState<string>();
  const [department, setDepartment] = useState<string>();
  const departments = useApi(rosterApi.departments, {}).data ?? [];
  const filter: PeopleFilter = { search: useDebounced(typed) || undefined, officeId, department };
  const selection = JSON.stringify([filter, scope]);
  const [page, setPage] = useState({ selection, offset: 0 });
  return {
    filter,
    narrowed: Object.values(filter).some(Boolean),
    offset: page.selection === selection ? page.offset : 0,
    moveTo: (offset: number) => setPage({ selection, offset }),
    controls: (
      <>
        <View style={{ flexGrow: 1, flexBasis: 220, maxWidth: 420 }}>
          <SearchInput label="Search people" value={typed} onChangeText={setTyped} />
        </View>
        <RecordPicker
          compact
          label="Office"
          placeholder="All offices"
          api={officeApi}
          ids={officeId ? [officeId] : []}
          onChange={([id]) => setOfficeId(id)}
        />
        <Select
          compact
          label="Department"
          value={department}
          onChange={setDepartment}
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
