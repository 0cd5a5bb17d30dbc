import { DepartmentFilter, OfficeFilter } from '@/app/admin/list-filters';
import { ListSearch } from '@/components/records/list-search';
import { useListState } from '@/components/records/use-list-state';
import { useScreenParams } from '@/hooks/use-screen-params';
import { useHasSeveralOffices } from '@/hooks/use-several-offices';
import type { PeopleFilter } from '@/shared/api/roster';

/** The search, office and department that narrow a grid, with their controls and the page. Another `scope` starts from the first page. */
export function usePeopleFilter(scope?: unknown) {
  const [{ officeId, department }] = useScreenParams();
  const { searchBox, search, offset, onMove } = useListState('people', [officeId, department, scope]);
  const filter: PeopleFilter = { search, officeId, department };
  const hasSeveralOffices = useHasSeveralOffices();
  return {
    filter,
    offset,
    onMove,
    narrowed: Object.values(filter).some(Boolean),
    controls: (
      <>
        <ListSearch {...searchBox} />
        {(hasSeveralOffices || officeId !== undefined) && <OfficeFilter />}
        <DepartmentFilter />
      </>
    ),
  };
}

export const NOBODY_MATCHES = {
  icon: 'search',
  title: 'Nobody matches',
  message: 'Try another search, office or department.',
} as const;
