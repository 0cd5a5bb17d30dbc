import { type Control, useWatch } from 'react-hook-form';
import { ChipsField, RecordField } from '@/components/form/picked-fields';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { workforceApi } from '@/shared/api/workforce';
import type { ItemValues } from './amount-fields';

interface Props {
  control: Control<ItemValues>;
}

function NamesField({ control, name, label }: Props & { name: 'departments' | 'positions'; label: string }) {
  const chosen = useWatch({ control, name }) ?? [];
  const known = useApi(workforceApi[name], {}).data ?? [];
  const options = [...new Set([...known, ...chosen])].map((each) => ({ value: each, label: each }));
  return options.length > 0 && <ChipsField {...{ control, name, label, options }} />;
}

export function AudienceFields({ control, isConfined }: Props & { isConfined: boolean }) {
  const everyone = useWatch({ control, name: 'everyone' });
  const reachesAll = useAccess().holdsForEveryone('pay');
  const hasSisters = useEmployers().several;
  const options = [
    { value: true, label: reachesAll ? 'Everyone' : 'Everyone in your pay groups' },
    { value: false, label: 'Chosen groups or people' },
  ];
  return (
    <Card title="Who gets it" subtitle="New hires and movers get it from their own dates">
      <ChipsField
        control={control}
        name="everyone"
        label="Given to"
        options={options}
        hint={
          everyone ? undefined : `Anyone ${reachesAll ? '' : 'in your pay groups '}who fits one of these gets it, once.`
        }
      />
      {!everyone && (
        <>
          <Grid columnWidth={190}>
            <RecordField several control={control} name="payGroupIds" label="Pay groups" api={payGroupApi} />
            <RecordField several control={control} name="officeIds" label="Home offices" api={officeApi} />
            <RecordField several control={control} name="employeeIds" label="People" api={employeeApi} />
          </Grid>
          <NamesField control={control} name="departments" label="Departments" />
          <NamesField control={control} name="positions" label="Positions" />
        </>
      )}
      {reachesAll && (isConfined || hasSisters) && (
        <RecordField
          several
          control={control}
          name="withinPayGroupIds"
          label="Only within these pay groups"
          placeholder="Any"
          api={payGroupApi}
          hint="Nobody gets it outside them, and their own payroll officer can change it."
        />
      )}
    </Card>
  );
}
