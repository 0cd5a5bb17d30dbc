import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { FormScreen } from '@/components/form/form-screen';
import { ChipsField, RecordField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { RecordForm } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { approvalChainApi, CHAIN_SCOPES, chainSetApi, type ChainTiers } from '@/shared/api/approval-chains';
import { employeeApi } from '@/shared/api/employees';
import { REQUEST_TYPES } from '@/shared/api/requests';

/** `children` is the field that chooses the request type or types. */
function ChainFields<Values extends FieldValues>({
  control,
  children,
}: {
  control: Control<Values>;
  children: ReactNode;
}) {
  const person = (name: keyof ChainTiers) => ({ control, api: employeeApi, name: name as FieldPath<Values> });
  return (
    <>
      <Card>
        <RecordField
          {...person('employeeId')}
          label="Applies to"
          placeholder={CHAIN_SCOPES.company}
          hint="Choose an employee to override the company’s chain for them."
        />
        {children}
      </Card>
      <Card title="Approvers" subtitle="Requests already filed keep the approvers they have.">
        <RecordField {...person('tier1ApproverId')} label="Tier 1" />
        <RecordField
          {...person('tier2ApproverId')}
          label="Tier 2 (optional)"
          placeholder="Nobody"
          hint="Without one, Tier 1’s approval is final."
        />
      </Card>
    </>
  );
}

function NewChains() {
  const { goBack } = useNavigation();
  const form = useRouteForm(chainSetApi.set, { done: 'Saved', onDone: goBack });
  return (
    <FormScreen form={form} eyebrow="Add" title="New approval chain">
      <ChainFields control={form.control}>
        <ChipsField
          control={form.control}
          name="requestTypes"
          label="Request types"
          options={optionsOf(REQUEST_TYPES)}
          hint="A type that already has a chain gets these approvers instead."
        />
      </ChainFields>
    </FormScreen>
  );
}

export function ApprovalChainScreen({ route }: RecordScreenProps) {
  if (!route.params?.id) return <NewChains />;
  return (
    <RecordForm api={approvalChainApi} noun="approval chain" id={route.params.id}>
      {({ control }) => (
        <ChainFields control={control}>
          <ChipsField control={control} name="requestType" label="Request type" options={optionsOf(REQUEST_TYPES)} />
        </ChainFields>
      )}
    </RecordForm>
  );
}
