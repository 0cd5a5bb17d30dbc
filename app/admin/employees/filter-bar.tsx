import { useState } from 'react';
import type { z } from 'zod';
import { DepartmentFilter, EmployerFilter, OfficeFilter, OptionFilter, RecordFilter } from '@/app/admin/list-filters';
import { Button } from '@/components/ui/button';
import { optionsOf } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { useAccess } from '@/hooks/use-access';
import { useScreenParams } from '@/hooks/use-screen-params';
import { SEES_PAY } from '@/shared/access';
import {
  employeeApi,
  type employeeFilters,
  EMPLOYMENT_STATUSES,
  NEED_MET_WITH,
  NEEDS,
  PAY_METHODS,
} from '@/shared/api/employees';
import { payGroupApi } from '@/shared/api/pay-groups';

export type Filters = z.output<typeof employeeFilters>;

export function EmployeeFilterBar({ filters }: { filters: Filters }) {
  const [, setParams] = useScreenParams();
  const { holds } = useAccess();
  const needs = optionsOf(NEEDS).filter(({ value }) => holds(NEED_MET_WITH[value]));
  const inUse = Object.values(filters).some((value) => value !== undefined);
  const [shown, setShown] = useState(false);
  if (inUse && !shown) setShown(true);
  const clear = () => setParams(Object.fromEntries(Object.keys(filters).map((name) => [name, undefined])));
  return (
    <>
      <Button
        kind="secondary"
        size="small"
        icon={shown ? 'close' : 'filter'}
        label={inUse ? 'Clear filters' : shown ? 'Hide filters' : 'Filter'}
        onPress={inUse ? clear : () => setShown(!shown)}
      />
      {shown && (
        <Row wrap gap={8} style={{ width: '100%' }}>
          {needs.length > 0 && (
            <OptionFilter name="needs" label="Needs" placeholder="Complete or not" options={needs} />
          )}
          <EmployerFilter />
          <OfficeFilter />
          {holds(SEES_PAY) && (
            <RecordFilter name="payGroupId" label="Pay group" placeholder="All pay groups" api={payGroupApi} />
          )}
          {holds(SEES_PAY) && (
            <OptionFilter
              name="payMethod"
              label="Paid through"
              placeholder="All banks"
              options={optionsOf(PAY_METHODS)}
            />
          )}
          <DepartmentFilter />
          <RecordFilter name="supervisorId" label="Reports to" placeholder="All supervisors" api={employeeApi} />
          <OptionFilter
            name="employmentStatus"
            label="Status"
            placeholder="All statuses"
            options={optionsOf(EMPLOYMENT_STATUSES)}
          />
        </Row>
      )}
    </>
  );
}
