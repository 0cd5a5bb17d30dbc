import { type Control, useWatch } from 'react-hook-form';
import { ChipsField, SelectField } from '@/components/form/picked-fields';
import { MoneyField, NumberField } from '@/components/form/typed-fields';
import type { RecordValues } from '@/components/records/record-form';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { BASES, type Basis, CONDITIONS, isEntered, isFlat, type payItemApi } from '@/shared/api/pay-items';

export type ItemValues = RecordValues<typeof payItemApi>;

const HOW_PAID: Record<Basis, string> = {
  cutoff: 'The same on every payslip, whether the pay group is weekly, semi-monthly or monthly.',
  month: 'Half on each semi-monthly payslip, and a fourth or a fifth on a weekly one.',
  month_end: 'Once, in the cutoff that holds the month’s last day. Conditions look at the whole month.',
  day: 'Any day with regular time worked, rest days too.',
  paid_day: 'Days worked, and also paid leave, paid suspensions and regular holidays.',
  hour: 'Regular time and paid overtime.',
  quantity: 'Such as trips or deliveries. You type or import the count for each cutoff.',
  amount: 'You type or import each person’s amount for each cutoff.',
  piece:
    'You enter each day’s pieces. A day that earns less is topped up to the minimum wage for its hours, or to the person’s own rate if that is higher.',
};

const SHARES = [
  { value: false, label: 'Whole' },
  { value: true, label: 'Pro rata to the time paid' },
];

/** An item that takes entries keeps its basis, and no other can become one. */
const basesAfter = (stored: Basis | undefined) =>
  optionsOf(BASES).filter(({ value }) => !stored || value === stored || (!isEntered(stored) && !isEntered(value)));

export function AmountFields({
  control,
  storedBasis,
}: {
  control: Control<ItemValues>;
  storedBasis: Basis | undefined;
}) {
  const [basis, prorated, conditions = []] = useWatch({ control, name: ['basis', 'prorated', 'conditions'] });
  const picksEither = conditions.includes('night_shift') && conditions.includes('overtime');
  return (
    <>
      <SelectField
        control={control}
        name="basis"
        label="Paid for"
        options={basesAfter(storedBasis)}
        hint={HOW_PAID[basis]}
      />
      {basis !== 'amount' && (
        <MoneyField control={control} name="amount" label={isEntered(basis) ? 'Amount for each' : 'Amount'} />
      )}
      {isFlat(basis) && (
        <ChipsField
          control={control}
          name="prorated"
          label="Paid"
          options={SHARES}
          hint={prorated ? 'Less for absence, lateness and days not employed.' : 'Even for a cutoff with no work.'}
        />
      )}
      {basis && !isEntered(basis) && (
        <>
          <ChipsField
            control={control}
            name="conditions"
            label="Only with"
            options={optionsOf(CONDITIONS)}
            hint={
              picksEither
                ? 'A day counts with either a night shift or overtime.'
                : 'Optional. Paid leave is no absence.'
            }
          />
          {conditions.some((condition) => condition !== 'no_absence') && (
            <Grid columnWidth={220}>
              {conditions.includes('little_lateness') && (
                <NumberField
                  control={control}
                  name="lateUnderMin"
                  label="Late under, in minutes"
                  hint="In all. With 1, any lateness loses it."
                />
              )}
              {conditions.includes('night_shift') && (
                <NumberField
                  control={control}
                  name="leastNightMin"
                  label="Least night work, in minutes"
                  hint="On that day."
                />
              )}
              {conditions.includes('overtime') && (
                <NumberField
                  control={control}
                  name="leastOvertimeMin"
                  label="Least overtime, in minutes"
                  hint="Approved and worked, on that day."
                />
              )}
            </Grid>
          )}
        </>
      )}
    </>
  );
}
