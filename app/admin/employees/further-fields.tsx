import type { ComponentProps } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { GovernmentNumberFields } from '@/app/admin/common-fields';
import { CheckField, DateField, SelectField } from '@/components/form/picked-fields';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { optionsOf } from '@/components/ui/chips';
import { FoldingCard } from '@/components/ui/folding-card';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { PAY_METHODS } from '@/shared/api/employees';
import { wordUsualAccount } from '@/shared/banks';
import { codesOf } from '@/shared/collections';
import { GOVERNMENT_NUMBERS } from '@/shared/government-numbers';
import type { EmployeeValues, PartProps } from './main-fields';
import { useRecordAccess } from './use-record-access';

/** Folded away until it is wanted, or one of its `fields` is at fault. */
function Part({
  control,
  fields,
  ...card
}: PartProps & ComponentProps<typeof FoldingCard> & { fields: (keyof EmployeeValues)[] }) {
  const { errors } = useFormState({ control });
  return <FoldingCard {...card} reveal={fields.some((field) => errors[field])} />;
}

export function PayDetails({ control }: PartProps) {
  const withBank = useRecordAccess().changes('bankAccount');
  const usual = wordUsualAccount(useWatch({ control, name: 'payMethod' }) ?? 'cash');
  return (
    <Part
      control={control}
      title={withBank ? 'Bank and government numbers' : 'Government numbers'}
      subtitle={`SSS, PhilHealth, Pag-IBIG${withBank ? ', TIN and where pay goes' : ' and TIN'}`}
      fields={[...codesOf(GOVERNMENT_NUMBERS), 'payMethod', 'bankAccount']}
    >
      <GovernmentNumberFields control={control} />
      {withBank && (
        <Grid columnWidth={240}>
          <SelectField control={control} name="payMethod" label="Paid through" options={optionsOf(PAY_METHODS)} />
          <TextField
            control={control}
            name="bankAccount"
            label="Account number"
            keyboardType="number-pad"
            hint={`${usual ? `It is ${usual}. ` : ''}They are told whenever it changes.`}
          />
        </Grid>
      )}
    </Part>
  );
}

export function PersonalDetails({ control }: PartProps) {
  return (
    <Part
      control={control}
      title="Personal details"
      subtitle="What government forms ask for"
      fields={['middleName', 'suffix', 'birthDate', 'nationality', 'phone', 'address']}
    >
      <Grid columnWidth={240}>
        <TextField control={control} name="middleName" label="Middle name" autoCapitalize="words" />
        <TextField control={control} name="suffix" label="Suffix" hint="Such as Jr. or III." />
        <DateField control={control} name="birthDate" label="Birth date" />
        <TextField control={control} name="nationality" label="Nationality" />
        <TextField control={control} name="phone" label="Phone" keyboardType="phone-pad" />
      </Grid>
      <TextField control={control} name="address" label="Address" />
    </Part>
  );
}

export function PayRules({ control }: PartProps) {
  const { changes } = useRecordAccess();
  return (
    <Part
      control={control}
      title="Pay rules"
      subtitle="Exemptions, tax status and charting type"
      fields={['overtimeExempt', 'punchExempt', 'daysPerYear', 'taxStatus', 'chartingType']}
    >
      {changes('minimumWage') && (
        <Text color="muted">
          Pay at the minimum wage is tax-free by itself. To overrule that, use the timeline on their page.
        </Text>
      )}
      <CheckField
        control={control}
        name="overtimeExempt"
        label="Exempt from overtime"
        hint="For managers and field staff."
      />
      <CheckField
        control={control}
        name="punchExempt"
        label="Exempt from punching"
        hint="They are paid as fully present."
      />
      <Grid columnWidth={240}>
        {changes('daysPerYear') && (
          <NumberField
            control={control}
            name="daysPerYear"
            label="Paid days per year"
            hint="Turns a monthly rate into a daily one. If blank, it follows their rest days."
          />
        )}
        <TextField
          control={control}
          name="taxStatus"
          label="Tax status"
          hint="For your records. It doesn’t change the tax."
        />
        <TextField control={control} name="chartingType" label="Charting type" hint="For your records." />
      </Grid>
    </Part>
  );
}

export function Access({ control }: PartProps) {
  return (
    <Part control={control} title="Access" subtitle="Approving and devices" fields={['isApprover', 'deviceLimit']}>
      <CheckField
        control={control}
        name="isApprover"
        label="Approves requests"
        hint="A supervisor or a stand-in does so without this."
      />
      <NumberField control={control} name="deviceLimit" label="Device limit" />
    </Part>
  );
}
