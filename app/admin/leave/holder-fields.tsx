import { type Control, useWatch } from 'react-hook-form';
import { ChipsField, RecordField } from '@/components/form/picked-fields';
import type { RecordValues } from '@/components/records/record-form';
import { FoldingCard } from '@/components/ui/folding-card';
import { Grid } from '@/components/ui/layout';
import { useApi } from '@/hooks/use-api';
import { employeeApi } from '@/shared/api/employees';
import type { leaveTypeApi } from '@/shared/api/leave';
import { payGroupApi } from '@/shared/api/pay-groups';
import { workforceApi } from '@/shared/api/workforce';

export function HolderFields({ control }: { control: Control<RecordValues<typeof leaveTypeApi>> }) {
  const chosen = useWatch({ control, name: ['departments', 'payGroupIds', 'employeeIds'] });
  const isLimited = chosen.some((list) => list?.length);
  const known = useApi(workforceApi.departments, {}).data ?? [];
  const departments = [...new Set([...known, ...(chosen[0] ?? [])])];
  return (
    <FoldingCard
      title="Who has it"
      subtitle={
        isLimited
          ? 'Anyone who fits one of these. Others neither see it nor earn it.'
          : 'Everyone, unless you choose some'
      }
      reveal={isLimited}
    >
      <Grid columnWidth={240}>
        <RecordField several control={control} name="employeeIds" label="People" api={employeeApi} />
        <RecordField several control={control} name="payGroupIds" label="Pay groups" api={payGroupApi} />
      </Grid>
      {departments.length > 0 && (
        <ChipsField
          control={control}
          name="departments"
          label="Departments"
          options={departments.map((name) => ({ value: name, label: name }))}
        />
      )}
    </FoldingCard>
  );
}
