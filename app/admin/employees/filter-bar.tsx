import { useState } from 'react';
import type { z } from 'zod';
import { DepartmentFilter, OfficeFilter } from '@/app/admin/list-filters';
import { Button } from '@/components/ui/button';
import { type Option, optionsOf } from '@/components/ui/chips';
import { Select } from '@/components/ui/option-list';
import { RecordPicker } from '@/components/ui/record-picker';
import { useScreenParams } from '@/hooks/use-screen-params';
import { type employeeFilters, EMPLOYMENT_STATUSES, NEEDS } from '@/shared/api/employees';
import { payGroupApi } from '@/shared/api/pay-groups';

export type Filters = z.output<typeof employeeFilters>;

const orAny = (label: string, options: Option[]): Option<string | undefined>[] => [
  { value: undefined, label },
  ...options,
];

export function EmployeeFilterBar({ filters }: { filters: Filters }) {
  const [, setParams] = useScreenParams();
  const inUse = Object.entries(filters).filter(([, value]) => value !== undefined);
  const [opened, setOpened] = useState(false);
  const shown = opened || inUse.length > 0;
  if (!shown)
    return <Button kind="secondary" size="small" icon="filter" label="Filter" onPress={() => setOpened(true)} />;
  return (
    <>
      <Select
        compact
        label="Needs"
        options={orAny('Complete or not', optionsOf(NEEDS))}
        value={filters.needs}
        onChange={(needs) => setParams({ needs })}
      />
      <OfficeFilter />
      <RecordPicker
        compact
        api={payGroupApi}
        label="Pay group"
        placeholder="All pay groups"
        ids={[filters.payGroupId ?? []].flat()}
        onChange={([payGroupId]) => setParams({ payGroupId })}
      />
      <DepartmentFilter />
      <Select
        compact
        label="Status"
        options={orAny('All statuses', optionsOf(EMPLOYMENT_STATUSES))}
        value={filters.employmentStatus}
        onChange={(employmentStatus) => setParams({ employmentStatus })}
      />
      {inUse.length > 0 && (
        <Button
          kind="quiet"
          size="small"
          label="Clear filters"
          onPress={() => setParams(Object.fromEntries(inUse.map(([name]) => [name, undefined])))}
        />
      )}
    </>
  );
}
