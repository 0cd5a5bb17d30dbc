import { type FieldValues, useWatch } from 'react-hook-form';
import type { FieldProps } from '@/components/form/field';
import { ChipsField, RecordField } from '@/components/form/picked-fields';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import type { ReachKind } from '@/shared/access';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { workforceApi } from '@/shared/api/workforce';

interface Props<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  reach: ReachKind;
  /** The only employers or departments to offer. */
  among?: string[];
}

/** Chooses the employers, offices, departments or pay groups of a reach. */
export function WithinField<Values extends FieldValues>({ reach, among, ...field }: Props<Values>) {
  const within: string[] = useWatch(field) ?? [];
  const employers = useEmployers().allOptions.filter(({ value }) => !among || among.includes(value));
  const departments = useApi(workforceApi.departments, {}, { enabled: reach === 'departments' }).data ?? [];
  switch (reach) {
    case 'everyone':
      return null;
    case 'offices':
      return <RecordField {...field} several label="Offices" api={officeApi} />;
    case 'payGroups':
      return <RecordField {...field} several label="Pay groups" api={payGroupApi} />;
    case 'employers':
      return <ChipsField {...field} label="Employers" options={employers} />;
    case 'departments': {
      const options = [...new Set([...(among ?? departments), ...within])].map((name) => ({
        value: name,
        label: name,
      }));
      const hint = options.length ? undefined : 'Nobody has a department yet.';
      return <ChipsField {...field} label="Departments" options={options} hint={hint} />;
    }
  }
}
