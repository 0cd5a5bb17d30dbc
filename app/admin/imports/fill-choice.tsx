import { useState } from 'react';
import { DateChoice } from '@/components/form/date-choice';
import { Labelled } from '@/components/form/labelled';
import { Input } from '@/components/ui/input';
import { Select } from '@/components/ui/option-list';
import type { ImportPreview } from '@/shared/api/imports';
import type { ImportFile } from './use-import-file';

interface Props {
  file: ImportFile;
  field: NonNullable<ImportPreview['layout']>['fields'][number];
}

/** One value for all the rows that lack a field. */
export function FillChoice({
  file: { kind, choices, choose },
  field: { value: name, label, isDate, fillWith },
}: Props) {
  const { [name]: value = null, ...others } = choices.fills;
  const [typed, setTyped] = useState(value ?? '');
  const fill = (given: string | null) => choose({ fills: given?.trim() ? { ...others, [name]: given } : others });
  return (
    <Labelled label={label} hint={kind === 'employees' && isDate ? 'Only for new people.' : undefined}>
      {isDate ? (
        <DateChoice label={label} value={value} onChange={fill} />
      ) : fillWith?.length ? (
        <Select<string | null> label={label} options={fillWith} value={value} onChange={fill} />
      ) : (
        <Input aria-label={label} maxLength={60} value={typed} onChangeText={setTyped} onBlur={() => fill(typed)} />
      )}
    </Labelled>
  );
}
