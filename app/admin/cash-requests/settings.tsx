import { useLinkTo } from '@/app/admin/shell/gates';
import { CheckField } from '@/components/form/picked-fields';
import { SettingsScreen } from '@/components/form/settings-screen';
import { MoneyField, NumberField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { cashRequestSettingsApi } from '@/shared/api/cash-requests';

export function CashRequestSettingsScreen() {
  const linkTo = useLinkTo();
  return (
    <SettingsScreen
      api={cashRequestSettingsApi}
      eyebrow="Cash requests"
      title="What people can ask for"
      subtitle="An approval moves no money. Payroll releases each request afterwards."
    >
      {({ control, watch }) => (
        <>
          <Card>
            <CheckField
              control={control}
              name="offersAdvances"
              label="Cash advances"
              hint="You hand the cash over, and their payslips then repay it."
            />
            {watch('offersAdvances') && (
              <>
                <MoneyField
                  control={control}
                  name="advanceLimit"
                  label="Limit for one person (optional)"
                  hint="It counts what they still owe on advances, and what they have asked for."
                />
                <NumberField control={control} name="mostInstalments" label="Most payslips to repay one" />
              </>
            )}
          </Card>
          <Card>
            <CheckField
              control={control}
              name="offersReimbursements"
              label="Reimbursements"
              hint="Business costs, paid back with wages or in cash. They are not pay, and are on no form."
            />
          </Card>
          <Card>
            <ListRow
              icon="git-merge"
              color="blue"
              title="Who approves them"
              detail="HR does, until you give these types an approval chain."
              onPress={linkTo('ApprovalChains')}
            />
          </Card>
        </>
      )}
    </SettingsScreen>
  );
}
