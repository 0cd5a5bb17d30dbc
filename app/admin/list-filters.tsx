import type { Option } from '@/components/ui/chips';
import { Select } from '@/components/ui/option-list';
import { RecordPicker, type RecordPickerProps } from '@/components/ui/record-picker';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { useScreenParams } from '@/hooks/use-screen-params';
import { officeApi } from '@/shared/api/offices';
import { workforceApi } from '@/shared/api/workforce';

interface FilterProps {
  /** The parameter of the screen's address that keeps the choice. */
  name: string;
  label: string;
  /** Stands for no choice. */
  placeholder: string;
}

export function OptionFilter({ name, label, placeholder, options }: FilterProps & { options: Option[] }) {
  const [params, setParams] = useScreenParams();
  return (
    <Select
      compact
      label={label}
      options={[{ value: undefined, label: placeholder }, ...options]}
      value={params[name]}
      onChange={(value) => setParams({ [name]: value })}
    />
  );
}

export function RecordFilter({ name, ...picker }: FilterProps & Pick<RecordPickerProps, 'api'>) {
  const [params, setParams] = useScreenParams();
  return (
    <RecordPicker
      compact
      {...picker}
      ids={[params[name] ?? []].flat()}
      onChange={([id]) => setParams({ [name]: id })}
    />
  );
}

export const OfficeFilter = () => (
  <RecordFilter name="officeId" label="Office" placeholder="All offices" api={officeApi} />
);

export function DepartmentFilter() {
  const departments = useApi(workforceApi.departments, {}).data ?? [];
  const options = departments.map((name) => ({ value: name, label: name }));
  return <OptionFilter name="department" label="Department" placeholder="All departments" options={options} />;
}

export function EmployerFilter() {
  const { several, allOptions } = useEmployers();
  return (
    several && <OptionFilter name="employerId" label="Employer" placeholder="All employers" options={allOptions} />
  );
}
