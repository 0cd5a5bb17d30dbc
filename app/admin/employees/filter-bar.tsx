import { useState } from 'react';
import type { z } from 'zod';
import { Button } from '@/components/ui/button';
import { type Option, optionsOf } from '@/components/ui/chips';
import { Select } from '@/components/ui/option-list';
import { RecordPicker } from '@/components/ui/record-picker';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { type employeeFilters, EMPLOYMENT_STATUSES, NEEDS } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { workforceApi } from '@/shared/api/workforce';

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
  const departments = useApi(workforceApi.departments, {}, { enabled: shown }).data ?? [];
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
      <RecordPicker
        compact
        api={officeApi}
        label="Office"
        placeholder="Any office"
        ids={[filters.officeId ?? []].flat()}
        onChange={([officeId]) => setParams({ officeId })}
      />
      <RecordPicker
        compact
        api={payGroupApi}
        label="Pay group"
        placeholder="Any pay group"
        ids={[filters.payGroupId ?? []].flat()}
        onChange={([payGroupId]) => setParams({ payGroupId })}
      />
      <Select
        compact
        label="Department"
        options={orAny(
          'Any department',
          departments.map((name) => ({ value: name, label: name })),
        )}
        value={filters.department}
        onChange={(department) => setParams({ department })}
      />
      <Select
        compact
        label="Status"
        options={orAny('Any status', optionsOf(EMPLOYMENT_STATUSES))}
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
