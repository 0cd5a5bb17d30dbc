import { useNavigation } from '@react-navigation/native';
import { GovernmentNumberFields } from '@/app/admin/common-fields';
import { SettingsScreen } from '@/components/form/settings-screen';
import { NumberField, TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { companyApi } from '@/shared/api/company';

export function CompanyScreen() {
  const { navigate } = useNavigation();
  return (
    <SettingsScreen api={companyApi} eyebrow="Company" title="Company settings" back={false}>
      {({ control }) => (
        <>
          <Card title="Details" subtitle="They head payslips and government forms.">
            <TextField control={control} name="name" label="Registered name" autoCapitalize="words" />
            <TextField control={control} name="address" label="Address" />
            <Grid columnWidth={240}>
              <TextField control={control} name="zipCode" label="ZIP code" keyboardType="number-pad" />
              <TextField control={control} name="phone" label="Phone" keyboardType="phone-pad" />
            </Grid>
          </Card>
          <Card title="Employer numbers">
            <GovernmentNumberFields control={control} />
            <TextField
              control={control}
              name="rdoCode"
              label="RDO code"
              autoCapitalize="characters"
              hint="Your BIR revenue district, such as 047."
            />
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
        </>
      )}
    </SettingsScreen>
  );
}
