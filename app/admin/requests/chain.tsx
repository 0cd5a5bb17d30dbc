import { useNavigation } from '@react-navigation/native';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { FormScreen } from '@/components/form/form-screen';
import { FreshRead } from '@/components/form/fresh-read';
import { ChipsField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { RecordForm } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { useRequestTypes } from '@/hooks/use-request-types';
import { approvalChainApi, chainSetApi } from '@/shared/api/approval-chains';
import { isScheduleRequest, requestApi, type RequestType } from '@/shared/api/requests';
import { AudienceFields, type ChainFormProps, TiersCard } from './chain-fields';
import { ChainPreview } from './chain-preview';

const NEW_CHAIN = { eyebrow: 'Add', title: 'New approval chain' };

const REPLACES = 'A type that already has a chain gets these approvers instead.';
const FOLLOWS_OVERTIME =
  'Changes of shift or rest day, and swaps, follow the overtime chain unless they have their own.';

function NewChains({ offered }: { offered: RequestType[] }) {
  const requestTypes = offered.filter((type) => !isScheduleRequest({ type }));
  const { options } = useRequestTypes();
  const { goBack } = useNavigation();
  const scope = useAccess().holdsForEveryone('leave') ? 'company' : 'employee';
  const form = useRouteForm(chainSetApi.set, { initial: { scope, requestTypes }, done: 'Saved', onDone: goBack });
  const { control } = form;
  return (
    <FormScreen form={form} {...NEW_CHAIN}>
      <Card>
        <AudienceFields control={control} />
        <ChipsField
          control={control}
          name="requestTypes"
          label="Request types"
          options={options}
          hint={offered.length > requestTypes.length ? `${REPLACES} ${FOLLOWS_OVERTIME}` : REPLACES}
        />
      </Card>
      <TiersCard control={control} />
      <ChainPreview control={control} />
    </FormScreen>
  );
}

export function ApprovalChainScreen({ route }: RecordScreenProps) {
  const { options } = useRequestTypes();
  if (!route.params?.id)
    return (
      <FreshRead route={requestApi.types} input={{}} heading={NEW_CHAIN}>
        {(types) => <NewChains offered={types} />}
      </FreshRead>
    );
  return (
    <RecordForm api={approvalChainApi} noun="approval chain" id={route.params.id}>
      {({ control, watch }, chain) => {
        // The two forms differ only in fields that these cards don't touch.
        const tiers = control as unknown as ChainFormProps['control'];
        return (
          <>
            <Card>
              <Fact label="Applies to" value={chain?.appliesTo} />
              <ChipsField control={control} name="requestType" label="Request type" options={options} />
            </Card>
            <TiersCard control={tiers} stored={chain} />
            <ChainPreview control={tiers} requestType={watch('requestType')} />
          </>
        );
      }}
    </RecordForm>
  );
}
