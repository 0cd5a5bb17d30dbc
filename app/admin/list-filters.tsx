import { Select } from '@/components/ui/option-list';
import { RecordPicker } from '@/components/ui/record-picker';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { officeApi } from '@/shared/api/offices';
import { workforceApi } from '@/shared/api/workforce';

// Each keeps its choice in the screen's address.

export function OfficeFilter() {
  const [{ officeId }, setParams] = useScreenParams();
  return (
    <RecordPicker
      compact
      label="Office"
      placeholder="All offices"
      api={officeApi}
      ids={officeId ? [officeId] : []}
      onChange={([id]) => setParams({ officeId: id })}
    />
  );
}

export function DepartmentFilter() {
  const [{ department }, setParams] = useScreenParams();
  const departments = useApi(workforceApi.departments, {}).data ?? [];
  return (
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
  );
}
