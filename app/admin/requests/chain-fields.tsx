import { type Control, useWatch } from 'react-hook-form';
import { ChipsField, RecordField, SelectField } from '@/components/form/picked-fields';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { reachIn } from '@/shared/access';
import { type approvalChainApi, CHAIN_SCOPES, type chainSetApi, SUPERIORS } from '@/shared/api/approval-chains';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { workforceApi } from '@/shared/api/workforce';
import type { Received, Sent } from '@/shared/contract/route';

type ChainValues = Sent<typeof chainSetApi.set>;
export interface ChainFormProps {
  control: Control<ChainValues>;
}

/** Offers only what the company has, and what the role holds whole. */
export function AudienceFields({ control }: ChainFormProps) {
  const scope = useWatch({ control, name: 'scope' });
  const reach = reachIn(useAccess().access, 'leave');
  const forEveryone = reach === 'everyone';
  const allDepartments = useApi(workforceApi.departments, {}, { enabled: forEveryone }).data ?? [];
  const allOffices = useApi(officeApi.list, { limit: 500 }).data?.rows ?? [];
  const departments = forEveryone ? allDepartments : reach.departments;
  const offices = allOffices.filter(({ id }) => forEveryone || reach.offices.includes(id));
  const isOffered = {
    company: forEveryone,
    office: offices.length > (forEveryone ? 1 : 0),
    department: departments.length > 0,
    employee: true,
  };
  return (
    <>
      <ChipsField
        control={control}
        name="scope"
        label="Applies to"
        options={optionsOf(CHAIN_SCOPES)
          .filter(({ value }) => isOffered[value])
          .reverse()}
      />
      {scope === 'employee' && <RecordField control={control} name="employeeId" label="Employee" api={employeeApi} />}
      {scope === 'department' && (
        <SelectField
          control={control}
          name="department"
          label="Department"
          options={departments.map((name) => ({ value: name, label: name }))}
        />
      )}
      {scope === 'office' && (
        <SelectField
          control={control}
          name="officeId"
          label="Office"
          options={offices.map(({ id, name }) => ({ value: id, label: name }))}
          hint="For those whose home office it is."
        />
      )}
    </>
  );
}

export function TiersCard({ control, stored }: ChainFormProps & { stored?: Received<typeof approvalChainApi.get> }) {
  const [first, second] = useWatch({ control, name: ['tier1Superior', 'tier2Superior'] });
  const choices = (named: string) => [{ value: null, label: named }, ...optionsOf(SUPERIORS)];
  return (
    <Card title="Approvers" subtitle="Requests already filed keep the approvers they have.">
      <ChipsField control={control} name="tier1Superior" label="First it goes to" options={choices('A named person')} />
      {!first && (
        <RecordField
          control={control}
          name="tier1ApproverId"
          label="Tier 1"
          api={employeeApi}
          stored={stored && { id: stored.tier1ApproverId, name: stored.tier1.name }}
        />
      )}
      <ChipsField
        control={control}
        name="tier2Superior"
        label="Then to"
        options={choices('A named person, or nobody')}
        hint="The next one up is their supervisor’s supervisor."
      />
      {!second && (
        <RecordField
          control={control}
          name="tier2ApproverId"
          label="Tier 2 (optional)"
          api={employeeApi}
          stored={stored && { id: stored.tier2ApproverId, name: stored.tier2?.name ?? null }}
          placeholder="Nobody"
          hint="Without one, Tier 1’s approval is final."
        />
      )}
    </Card>
  );
}
