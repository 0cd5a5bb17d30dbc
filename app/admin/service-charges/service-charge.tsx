import type { StaticScreenProps } from '@react-navigation/native';
import { ChipsField, DateField, RecordField } from '@/components/form/picked-fields';
import { MoneyField } from '@/components/form/typed-fields';
import { RecordForm } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { Loading } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { officeApi } from '@/shared/api/offices';
import { serviceChargeApi, SHARED_BY } from '@/shared/api/service-charges';
import { Shares } from './shares';
import { TAKING_BACK } from './shelving';

type Props = StaticScreenProps<{ id?: string; officeId?: string; start?: string } | undefined>;

export function ServiceChargeScreen({ route: { params } }: Props) {
  const offices = useApi(officeApi.list, { limit: 1 });
  if (offices.isLoading) return <Loading />;
  const only = offices.data?.total === 1 ? offices.data.rows[0] : undefined;
  return (
    <RecordForm
      api={serviceChargeApi}
      noun="service charge"
      id={params?.id}
      initial={{ officeId: params?.officeId ?? only?.id, start: params?.start }}
      shelving={TAKING_BACK}
    >
      {({ control }) => (
        <>
          <Card>
            {!only && <RecordField control={control} name="officeId" label="Office" api={officeApi} />}
            <Grid columnWidth={220}>
              <DateField control={control} name="start" label="First day" />
              <DateField
                control={control}
                name="end"
                label="Last day"
                hint="Its payslip pays the shares, or the next if that is posted."
              />
            </Grid>
            <MoneyField control={control} name="amount" label="Amount collected" />
            <ChipsField
              control={control}
              name="sharedBy"
              label="Shared by"
              options={optionsOf(SHARED_BY)}
              hint="Paid overtime counts, and leave doesn’t."
            />
          </Card>
          <Shares control={control} serviceChargeId={params?.id} />
        </>
      )}
    </RecordForm>
  );
}
