import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chips, type Option } from '@/components/ui/chips';
import { MomentPicker } from '@/components/ui/moment-picker';
import { OptionList, Select } from '@/components/ui/option-list';
import { RecordPicker, type RecordPickerProps } from '@/components/ui/record-picker';
import { toggled } from '@/shared/collections';
import { Field, type FieldProps } from './field';
import { useSubmitOnEnter } from './submission';

type Choice = string | number | boolean | null;
type ChoiceProps<Values extends FieldValues> = FieldProps<Values> & { options: Option<Choice>[] };

/** One of many, chosen in a dialog. */
export function SelectField<Values extends FieldValues>({ options, ...field }: ChoiceProps<Values>) {
  return (
    <Field<Values, Choice> {...field}>
      {({ value, onChange, invalid }) => <Select label={field.label} {...{ options, value, onChange, invalid }} />}
    </Field>
  );
}

/** One of a few, all in view. Where the field holds a list, any number of them. */
export function ChipsField<Values extends FieldValues>({ options, ...field }: ChoiceProps<Values>) {
  return (
    <Field<Values, Choice | Choice[]> {...field}>
      {({ value, onChange }) => (
        <Chips<Choice>
          label={field.label}
          options={options}
          chosen={value}
          onPress={(choice) => onChange(Array.isArray(value) ? toggled(value, choice) : choice)}
        />
      )}
    </Field>
  );
}

export function CheckField<Values extends FieldValues>(field: FieldProps<Values>) {
  return (
    <Field<Values, boolean> labelInside {...field}>
      {({ value, onChange }) => (
        <OptionList
          several
          options={[{ value: true, label: field.label, detail: field.hint }]}
          chosen={[value]}
          onPress={() => onChange(!value)}
        />
      )}
    </Field>
  );
}

function MomentField<Values extends FieldValues>({ mode, ...field }: FieldProps<Values> & { mode: 'date' | 'time' }) {
  const submit = useSubmitOnEnter();
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    submit?.();
  }
  return (
    <Field<Values, string> {...field}>
      {(binding) => (
        <View {...(submit && { onKeyDown })}>
          <MomentPicker mode={mode} label={field.label} {...binding} />
        </View>
      )}
    </Field>
  );
}

export function DateField<Values extends FieldValues>(field: FieldProps<Values>) {
  return <MomentField mode="date" {...field} />;
}

export function TimeField<Values extends FieldValues>(field: FieldProps<Values>) {
  return <MomentField mode="time" {...field} />;
}

/** Holds a record's id, or with `several` a list of them. */
export function RecordField<Values extends FieldValues>({
  api,
  several,
  stored,
  placeholder,
  ...field
}: FieldProps<Values> & Pick<RecordPickerProps, 'api' | 'several' | 'stored' | 'placeholder'>) {
  return (
    <Field<Values, string | string[]> {...field}>
      {({ value, onChange, invalid }) => (
        <RecordPicker
          label={field.label}
          {...{ api, several, stored, placeholder, invalid }}
          ids={[value ?? []].flat()}
          onChange={(ids) => onChange(several ? ids : (ids[0] ?? null))}
        />
      )}
    </Field>
  );
}
