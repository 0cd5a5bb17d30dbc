import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { type Company, companyApi } from '@/shared/api/company';
import { codesOf } from '@/shared/collections';
import { hasCode } from '@/shared/contract/api-error';
import { GOVERNMENT_NUMBERS } from '@/shared/government-numbers';

const HEADING = { eyebrow: 'Company', title: 'Company settings', back: false };

function CompanyForm({ company, onReload }: { company: Company; onReload: () => unknown }) {
  const { navigate } = useNavigation();
  // The form stays open after a save, so the next one starts from the version that this one made.
  const [version, setVersion] = useState(company.version);
  const form = useApiForm(
    companyApi.update.input,
    async (values) => {
      setVersion((await call(companyApi.update, { ...values, version })).version);
      showDone('Saved');
    },
    company,
  );
  const { control } = form;
  return (
    <FormScreen
      {...HEADING}
      form={form}
      otherActions={
        hasCode(form.failure, 'edited_meanwhile') && (
          <Button kind="secondary" label="Load their version" onPress={onReload} />
        )
      }
    >
      <Card title="Details" subtitle="They head payslips and government forms.">
        <TextField control={control} name="name" label="Registered name" autoCapitalize="words" />
        <TextField control={control} name="address" label="Address" />
        <Grid columnWidth={240}>
          <TextField control={control} name="zipCode" label="ZIP code" keyboardType="number-pad" />
          <TextField control={control} name="phone" label="Phone" keyboardType="phone-pad" />
        </Grid>
      </Card>
      <Card title="Employer numbers">
        <Grid columnWidth={240}>
          {codesOf(GOVERNMENT_NUMBERS).map((agency) => (
            <TextField
              key={agency}
              control={control}
              name={agency}
              label={GOVERNMENT_NUMBERS[agency].label}
              keyboardType="number-pad"
            />
          ))}
          <TextField
            control={control}
            name="rdoCode"
            label="RDO code"
            autoCapitalize="characters"
            hint="Your BIR revenue district, such as 047."
          />
        </Grid>
      </Card>
      <Card>
        <ListRow
          icon="library"
          color="violet"
          title="Pay rates"
          detail="Overtime, holiday and night premiums, and the legal tables"
          onPress={() => navigate('Law', { kind: 'premiums' })}
        />
      </Card>
      <Card title="Privacy">
        <NumberField
          control={control}
          name="selfieRetentionDays"
          label="Days to keep selfies and locations"
          hint="After this a punch keeps only its time and result."
        />
      </Card>
    </FormScreen>
  );
}

export function CompanyScreen() {
  const query = useApi(companyApi.get, {}, { refetchOnMount: 'always' });
  const [reloads, setReloads] = useState(0);
  if (query.isFetchedAfterMount && query.data)
    return (
      <CompanyForm
        key={reloads}
        company={query.data}
        onReload={() => query.refetch().then(() => setReloads(reloads + 1))}
      />
    );
  return (
    <Screen {...HEADING}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
