import { useLinkTo } from '@/app/admin/shell/gates';
import { SettingsScreen } from '@/components/form/settings-screen';
import { NumberField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { companyApi } from '@/shared/api/company';
import { EmployerCards } from './employer-cards';
import { SisterCompanies } from './sister-companies';

export function CompanyScreen() {
  const linkTo = useLinkTo();
  const openCashRequests = linkTo('CashRequestSettings');
  const openRates = linkTo('Law', { kind: 'premiums' });
  return (
    <SettingsScreen api={companyApi} eyebrow="Company" title="Company settings" back={false}>
      {({ control }) => (
        <>
          <EmployerCards control={control} />
          {openRates && (
            <Card>
              <ListRow
                icon="library"
                color="violet"
                title="Pay rates"
                detail="Overtime, holiday and night premiums, and the legal tables"
                onPress={openRates}
              />
              {openCashRequests && (
                <ListRow
                  icon="receipt"
                  color="green"
                  title="Cash requests"
                  detail="Whether people can ask for cash advances and reimbursements"
                  onPress={openCashRequests}
                />
              )}
            </Card>
          )}
          <Card title="Privacy">
            <NumberField
              control={control}
              name="selfieRetentionDays"
              label="Days to keep selfies and locations"
              hint="After this a punch keeps only its time and result."
            />
          </Card>
          <SisterCompanies />
        </>
      )}
    </SettingsScreen>
  );
}
