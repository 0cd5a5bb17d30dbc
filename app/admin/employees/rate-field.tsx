import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import type { FieldProps } from '@/components/form/field';
import { MoneyField } from '@/components/form/typed-fields';
import { formatRate, type RateKind } from '@/shared/api/employees';
import { type Centavos, formatPeso } from '@/shared/money';

function rateInWords(amount: Centavos, kind: RateKind) {
  const rate = formatRate(amount, kind);
  return kind === 'hourly' ? `${rate}, which is ${formatPeso(amount * 8)} for 8 hours.` : `${rate}.`;
}

/** Says the amount back with its unit, so that a daily rate left in the field isn't saved as an hourly one. */
export function RateField<Values extends FieldValues>({
  kindName,
  ...field
}: Omit<FieldProps<Values>, 'hint'> & { kindName: FieldPath<Values> }) {
  const amount: unknown = useWatch({ control: field.control, name: field.name });
  const kind: RateKind = useWatch({ control: field.control, name: kindName });
  return <MoneyField {...field} hint={typeof amount === 'number' ? rateInWords(amount, kind) : undefined} />;
}
