import { employerApi } from '@/shared/api/employers';
import { useApi } from './use-api';

/** A company that is the only employer never sees the idea, so screens ask `several` first. */
export function useEmployers() {
  const query = useApi(employerApi.list, {});
  const employers = query.data ?? [];
  const several = employers.length > 1;
  const allOptions = employers.map(({ id, name, archived }) => ({
    value: id,
    label: name ?? 'Your company',
    detail: archived ? 'Archived' : undefined,
    archived,
  }));
  return {
    query,
    employers,
    several,
    /** Null while there is only one. */
    nameOf: (id: string | null | undefined) => (several && employers.find((each) => each.id === id)?.name) || null,
    /** Those that can take on people and pay groups. */
    options: allOptions.filter(({ archived }) => !archived),
    /** Archived ones too, for looking back. */
    allOptions,
  };
}
