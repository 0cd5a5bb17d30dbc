import { useNavigation } from '@react-navigation/native';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { FormScreen } from '@/components/form/form-screen';
import { ChipsField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { RecordForm } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Fact } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { approvalChainApi, chainSetApi } from '@/shared/api/approval-chains';
import { REQUEST_TYPES } from '@/shared/api/requests';
import { AudienceFields, type ChainFormProps, TiersCard } from './chain-fields';
import { ChainPreview } from './chain-preview';

function NewChains() {
  const { goBack } = useNavigation();
  const scope = useAccess().holdsForEveryone('leave') ? 'company' : 'employee';
  const form = useRouteForm(chainSetApi.set, { initial: { scope }, done: 'Saved', onDone: goBack });
  const { control } = form;
  return (
    <FormScreen form={form} eyebrow="Add" title="New approval chain">
      <Card>
        <AudienceFields control={control} />
        <ChipsField
          control={control}
          name="requestTypes"
          label="Request types"
          options={optionsOf(REQUEST_TYPES)}
          hint="A type that already has a chain gets these approvers instead."
        />
      </Card>
      <TiersCard control={control} />
      <ChainPreview control={control} />
    </FormScreen>
  );
}

export function ApprovalChainScreen({ route }: RecordScreenProps) {
  if (!route.params?.id) return <NewChains />;
  return (
    <RecordForm api={approvalChainApi} noun="approval chain" id={route.params.id}>
      {({ control, watch }, chain) => {
        // The two forms differ only in fields that these cards don't touch.
        const tiers = control as unknown as ChainFormProps['control'];
        return (
          <>
            <Card>
              <Fact label="Applies to" value={chain?.appliesTo} />
              <ChipsField
                control={control}
                name="requestType"
                label="Request type"
                options={optionsOf(REQUEST_TYPES)}
              />
            </Card>
            <TiersCard control={tiers} stored={chain} />
            <ChainPreview control={tiers} requestType={watch('requestType')} />
          </>
        );
      }}
    </RecordForm>
  );
}
