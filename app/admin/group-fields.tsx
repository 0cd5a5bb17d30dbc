import { useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Labelled } from '@/components/form/labelled';
import { RecordField, SelectField } from '@/components/form/picked-fields';
import { Chips, optionsOf } from '@/components/ui/chips';
import { useApi } from '@/hooks/use-api';
import { useHasSeveralOffices } from '@/hooks/use-several-offices';
import { GROUP_KINDS, type GroupKind } from '@/shared/api/groups';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { workforceApi } from '@/shared/api/workforce';

/** Which kinds of group tell any people apart in this company. */
export function useGroupsInUse(): Record<GroupKind, boolean> {
  return {
    department: Boolean(useApi(workforceApi.departments, {}).data?.length),
    officeId: useHasSeveralOffices(),
    payGroupId: (useApi(payGroupApi.list, { limit: 1 }).data?.total ?? 0) > 1,
  };
}

/** Chooses one department, office or pay group. */
export function GroupFields<Values extends FieldValues>(props: { control: Control<Values>; firstKind?: GroupKind }) {
  const departments = useApi(workforceApi.departments, {}).data ?? [];
  const [chosen, choose] = useState(props.firstKind);
  const kinds = optionsOf(GROUP_KINDS).filter(({ value }) => value !== 'department' || departments.length > 0);
  const kind = chosen ?? kinds[0]!.value;
  const field = { control: props.control, name: kind as FieldPath<Values>, label: GROUP_KINDS[kind] };
  return (
    <>
      <Labelled label="For whom">
        <Chips label="For whom" options={kinds} chosen={kind} onPress={choose} />
      </Labelled>
      {kind === 'department' && (
        <SelectField {...field} options={departments.map((name) => ({ value: name, label: name }))} />
      )}
      {kind === 'officeId' && <RecordField {...field} api={officeApi} hint="Those whose home office it is." />}
      {kind === 'payGroupId' && <RecordField {...field} api={payGroupApi} />}
    </>
  );
}
