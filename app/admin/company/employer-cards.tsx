import type { Control, FieldPath } from 'react-hook-form';
import { GovernmentNumberFields } from '@/app/admin/common-fields';
import { TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import type { companyApi } from '@/shared/api/company';
import type { Sent } from '@/shared/contract/route';

type Details = Sent<typeof companyApi.update>;

export function EmployerCards<Values extends Details>({ control }: { control: Control<Values> }) {
  const field = (name: keyof Details) => ({ control, name: name as FieldPath<Values> });
  return (
    <>
      <Card title="Details" subtitle="They head payslips and government forms.">
        <TextField {...field('name')} label="Registered name" autoCapitalize="words" />
        <TextField {...field('address')} label="Address" />
        <Grid columnWidth={240}>
          <TextField {...field('zipCode')} label="ZIP code" keyboardType="number-pad" />
          <TextField {...field('phone')} label="Phone" keyboardType="phone-pad" />
        </Grid>
      </Card>
      <Card title="Employer numbers">
        <GovernmentNumberFields control={control} />
        <TextField
          {...field('rdoCode')}
          label="RDO code"
          autoCapitalize="characters"
          hint="Your BIR revenue district, such as 047."
        />
      </Card>
    </>
  );
}
