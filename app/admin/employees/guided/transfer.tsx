import type { StaticScreenProps } from '@react-navigation/native';
import { listCarried } from '@/app/admin/employees/timeline/events';
import { GuidedForm } from '@/components/form/guided-form';
import { CheckField, DateField, RecordField, SelectField } from '@/components/form/picked-fields';
import { useGuidedForm } from '@/components/form/use-guided-form';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { useEmployers } from '@/hooks/use-employers';
import { employmentApi, transferFields } from '@/shared/api/employments';
import { payGroupApi } from '@/shared/api/pay-groups';
import { addDays } from '@/shared/calendar';
import { across, calendarDate } from '@/shared/contract/fields';
import { formatDate } from '@/shared/format';
import { lastTermsOf, PayGroupFacts, termsStep } from './new-terms';
import { type FlowProps, WithEmployments } from './with-employments';

const TO_AN_EMPLOYER = {
  ...employmentApi.transfer,
  input: transferFields.check(
    across(['employerId'], ({ employerId }, refuse) => {
      if (!employerId) refuse('employerId', 'This is required.');
    }),
  ),
};

function Transfer({ employee, employments, onDone }: FlowProps) {
  const { nameOf, options } = useEmployers();
  const { employerId } = employments.at(-1)!;
  const present = nameOf(employerId) ?? 'their employer';
  // Anyone else names only the employer, whose payroll then chooses the pay group.
  const withPay = useAccess().holdsForEveryone('pay');
  const flow = useGuidedForm(withPay ? employmentApi.transfer : TO_AN_EMPLOYER, {
    initial: lastTermsOf({ employee, withPay }),
    done: 'Transferred',
    onDone,
  });
  const { values } = flow;
  const { control } = flow.form;
  const hiredOn = calendarDate.safeParse(values.hiredOn).data;
  return (
    <GuidedForm
      flow={flow}
      eyebrow={employee.name}
      title="Transfer"
      subtitle={`From ${present} to a sister company`}
      submitLabel="Transfer"
      steps={[
        {
          title: 'Where and when',
          fields: ['payGroupId', 'employerId', 'hiredOn'],
          content: (
            <>
              <Card>
                {withPay ? (
                  <RecordField
                    control={control}
                    name="payGroupId"
                    label="New pay group"
                    api={payGroupApi}
                    hint="It decides their new employer."
                  />
                ) : (
                  <SelectField
                    control={control}
                    name="employerId"
                    label="New employer"
                    options={options.filter(({ value }) => value !== employerId)}
                    hint="Payroll gives them a pay group there. Until then they get no payslip from it."
                  />
                )}
                <DateField
                  control={control}
                  name="hiredOn"
                  label="First day there"
                  hint={`Their employment with ${present} ends the day before, with its own final pay and 2316.`}
                />
              </Card>
              <Card title="What goes with them">
                <CheckField
                  control={control}
                  name="carriesService"
                  label="Years of service"
                  hint="They count toward leave, and separation or retirement pay."
                />
                <CheckField
                  control={control}
                  name="carriesLeave"
                  label="Leave credits"
                  hint="Otherwise the final pay converts them."
                />
                <CheckField
                  control={control}
                  name="carriesLoans"
                  label="Loans"
                  hint="Otherwise the final pay takes their balances."
                />
              </Card>
            </>
          ),
          summary: (
            <>
              <Fact label={`Last day with ${present}`} value={hiredOn && formatDate(addDays(hiredOn, -1))} />
              {withPay ? (
                <PayGroupFacts id={values.payGroupId} />
              ) : (
                <Fact label="Employer" value={nameOf(values.employerId)} />
              )}
              <Fact label="First day there" value={hiredOn && formatDate(hiredOn)} />
              <Fact label="They take along" value={listCarried(values) || 'nothing'} />
            </>
          ),
        },
        termsStep(control, values, { employee, withPay }),
      ]}
    />
  );
}

export function TransferScreen({ route }: StaticScreenProps<{ id: string }>) {
  return (
    <WithEmployments id={route.params.id} title="Transfer" gate={employmentApi.transfer}>
      {(props) => <Transfer {...props} />}
    </WithEmployments>
  );
}
