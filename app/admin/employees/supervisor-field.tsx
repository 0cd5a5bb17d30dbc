import { type Control, type FieldPath, type FieldValues, useFormState } from 'react-hook-form';
import { RecordField } from '@/components/form/picked-fields';
import { employeeApi } from '@/shared/api/employees';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  placeholder: string;
  hint?: string;
}

export function SupervisorField<Values extends FieldValues & { supervisorId?: unknown }>(field: Props<Values>) {
  const opened: FieldValues = useFormState({ control: field.control }).defaultValues ?? {};
  return (
    <RecordField
      name={'supervisorId' as FieldPath<Values>}
      label="Reports to"
      api={employeeApi}
      stored={{ id: opened.supervisorId, name: opened.supervisorName }}
      {...field}
    />
  );
}
