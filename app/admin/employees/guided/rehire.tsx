import type { StaticScreenProps } from '@react-navigation/native';
import { useRecordAccess } from '@/app/admin/employees/use-record-access';
import { GuidedForm } from '@/components/form/guided-form';
import { DateField, RecordField } from '@/components/form/picked-fields';
import { useGuidedForm } from '@/components/form/use-guided-form';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/rows';
import { employmentApi } from '@/shared/api/employments';
import { payGroupApi } from '@/shared/api/pay-groups';
import { calendarDate } from '@/shared/contract/fields';
import { formatDate } from '@/shared/format';
import { lastTermsOf, PayGroupFacts, termsStep } from './new-terms';
import { type FlowProps, WithEmployments } from './with-employments';

function Rehire({ employee, onDone }: FlowProps) {
  const { payGroupId, separatedOn, archived } = employee;
  const withPay = useRecordAccess().changes('payGroupId');
  const flow = useGuidedForm(employmentApi.rehire, {
    initial: { ...lastTermsOf({ employee, withPay }), ...(withPay && { payGroupId }) },
    done: 'Rehired',
    onDone,
  });
  const { values } = flow;
  const { control } = flow.form;
  const hiredOn = calendarDate.safeParse(values.hiredOn).data;
  return (
    <GuidedForm
      flow={flow}
      eyebrow={employee.name}
      title="Rehire"
      subtitle={separatedOn ? `Last day: ${formatDate(separatedOn)}` : undefined}
      submitLabel="Rehire"
      steps={[
        {
          title: 'First day',
          fields: ['hiredOn', 'payGroupId'],
          content: (
            <Card>
              <DateField
                control={control}
                name="hiredOn"
                label="New hire date"
                hint="Service and leave start afresh. The earlier employment keeps its final pay and its forms."
              />
              {withPay && <RecordField control={control} name="payGroupId" label="Pay group" api={payGroupApi} />}
              {archived && (
                <Banner
                  tone="warning"
                  message="Their account is deactivated. Reactivate it on their page afterwards."
                />
              )}
            </Card>
          ),
          summary: (
            <>
              <Fact label="New hire date" value={hiredOn && formatDate(hiredOn)} />
              {withPay && <PayGroupFacts id={values.payGroupId ?? payGroupId} />}
            </>
          ),
        },
        termsStep(control, values, { employee, withPay }),
      ]}
    />
  );
}

export function RehireScreen({ route }: StaticScreenProps<{ id: string }>) {
  return (
    <WithEmployments id={route.params.id} title="Rehire" gate={employmentApi.rehire}>
      {(props) => <Rehire {...props} />}
    </WithEmployments>
  );
}
