import { useMemo } from 'react';
import { useApi } from '@/hooks/use-api';
import { officeApi } from '@/shared/api/offices';
import { shiftApi } from '@/shared/api/shifts';
import type { Choices } from './board-days';

const ALL = { limit: 500 };

/** The shifts by their start, and the caller's offices, as one query. */
export function useChoices() {
  const shifts = useApi(shiftApi.list, ALL);
  const offices = useApi(officeApi.list, ALL);
  const data = useMemo(
    (): Choices | undefined =>
      shifts.data &&
      offices.data && {
        shifts: [...shifts.data.rows].sort((a, b) => a.start.localeCompare(b.start)),
        offices: offices.data.rows,
      },
    [shifts.data, offices.data],
  );
  return {
    data,
    error: data ? null : (shifts.error ?? offices.error),
    isFetching: shifts.isFetching || offices.isFetching,
    refetch: () => Promise.all([shifts.refetch(), offices.refetch()]),
  };
}
