import { type ReactNode, useState } from 'react';
import { DepartmentFilter, OfficeFilter } from '@/app/admin/list-filters';
import { ListSearch } from '@/components/records/list-search';
import { useListState } from '@/components/records/use-list-state';
import { IconButton } from '@/components/ui/button';
import { useScreenParams } from '@/hooks/use-screen-params';
import { useHasSeveralOffices } from '@/hooks/use-several-offices';
import { useIsDesktop } from '@/hooks/use-theme';
import type { PeopleFilter } from '@/shared/api/roster';

/** A phone folds the filters behind one button until one is set, so that the people start on its first screen. */
function FoldedFilters({ isFiltered, children }: { isFiltered: boolean; children: ReactNode }) {
  const desktop = useIsDesktop();
  const [unfolded, setUnfolded] = useState(false);
  if (desktop || unfolded || isFiltered) return children;
  return <IconButton icon="options-outline" label="Show filters" onPress={() => setUnfolded(true)} />;
}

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
    renderControls: (moreFilters?: ReactNode) => (
      <>
        <ListSearch {...searchBox} />
        <FoldedFilters isFiltered={Boolean(officeId ?? department)}>
          {(hasSeveralOffices || officeId !== undefined) && <OfficeFilter />}
          <DepartmentFilter />
          {moreFilters}
        </FoldedFilters>
      </>
    ),
  };
}

export const NOBODY_MATCHES = {
  icon: 'search',
  title: 'Nobody matches',
  message: 'Try another search, office or department.',
} as const;
