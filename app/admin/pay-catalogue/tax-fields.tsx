import { type Control, useWatch } from 'react-hook-form';
import { Field } from '@/components/form/field';
import { CheckField, ChipsField, SelectField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Select } from '@/components/ui/option-list';
import { DE_MINIMIS_KINDS } from '@/shared/api/earnings';
import { TAX_KINDS, type TaxKind } from '@/shared/api/pay-items';
import type { ItemValues } from './amount-fields';

const TAXED_AS_REGULAR = 'Taxed with regular pay, for minimum-wage earners too.';
const TAXED = 'Taxed, for minimum-wage earners too.';

const TREATMENTS: Partial<Record<TaxKind, string>> = {
  de_minimis: 'Tax-free up to that benefit’s ceiling. What is above it counts as a bonus.',
  exempt: 'Tax-free with no ceiling. Few allowances are, so check with your accountant.',
  benefits: 'Tax-free within the yearly exclusion that it shares with the 13th month.',
  allowance: TAXED_AS_REGULAR,
  transport: `${TAXED_AS_REGULAR} Fares with a receipt are reimbursements.`,
  representation: TAXED_AS_REGULAR,
  housing: TAXED_AS_REGULAR,
  commission: TAXED,
  taxable: TAXED,
};

const EXEMPTION_QUESTIONS: Partial<Record<TaxKind, string>> = {
  cola: 'Does a wage order require it?',
  hazard: 'Has DOLE certified the posting as hazardous?',
};
const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function TaxFields({
  control,
  onTaxKind,
}: {
  control: Control<ItemValues>;
  onTaxKind: (kind: TaxKind) => void;
}) {
  const [basis, taxKind] = useWatch({ control, name: ['basis', 'taxKind'] });
  if (basis === 'piece') return null;
  const question = taxKind && EXEMPTION_QUESTIONS[taxKind];
  return (
    <Card title="Tax and contributions">
      <Field<ItemValues, TaxKind>
        control={control}
        name="taxKind"
        label="Taxed as"
        hint={taxKind ? TREATMENTS[taxKind] : undefined}
      >
        {({ value, onChange, invalid }) => (
          <Select<TaxKind | null>
            label="Taxed as"
            options={optionsOf(TAX_KINDS)}
            {...{ value, invalid }}
            onChange={(kind) => {
              onChange(kind);
              onTaxKind(kind!);
            }}
          />
        )}
      </Field>
      {taxKind === 'de_minimis' && (
        <SelectField
          control={control}
          name="deMinimis"
          label="De minimis benefit"
          options={optionsOf(DE_MINIMIS_KINDS)}
        />
      )}
      {question && (
        <ChipsField
          control={control}
          name="exemptAtMinimumWage"
          label={question}
          options={YES_OR_NO}
          hint="If so, it is tax-free on the days when someone earns the minimum wage. Otherwise everyone is taxed on it."
        />
      )}
      <CheckField control={control} name="contributes" label="Counts for SSS and Pag-IBIG" />
      <CheckField
        control={control}
        name="inThirteenthMonth"
        label="Counts for the 13th month"
        hint={
          taxKind === 'commission'
            ? 'A percentage of a person’s own sales does. A productivity bonus does not.'
            : undefined
        }
      />
      <TextField
        control={control}
        name="accountCode"
        label="Account code"
        hint="Optional. It gives the item its own row in the journal."
      />
    </Card>
  );
}
