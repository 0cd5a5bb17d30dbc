import type { StaticScreenProps } from '@react-navigation/native';
import { OpenItemList } from '@/app/admin/employees/open-items';
import { useRecordAccess } from '@/app/admin/employees/use-record-access';
import { NotInRoleScreen } from '@/components/access';
import { GuidedForm, type GuidedStep } from '@/components/form/guided-form';
import { DateField, SelectField } from '@/components/form/picked-fields';
import { MoneyField } from '@/components/form/typed-fields';
import { useGuidedForm } from '@/components/form/use-guided-form';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { separationApi, separationWithCause } from '@/shared/api/employees';
import { codesOf } from '@/shared/collections';
import { calendarDate } from '@/shared/contract/fields';
import { formatDate } from '@/shared/format';
import { LEAVING_CAUSES } from '@/shared/leaving-causes';
import { LeavingPayView } from './leaving-pay-view';
import { type FlowProps, WithEmployments } from './with-employments';

const CAUSE_OPTIONS = codesOf(LEAVING_CAUSES).map((value) => ({ value, label: LEAVING_CAUSES[value].label }));
const SEPARATE = { ...separationApi.set, input: separationWithCause };

function Separate({ employee, employments, employmentId, onDone }: FlowProps & { employmentId?: string }) {
  const { id } = employee;
  const employment = employments.find((each) => each.id === employmentId) ?? employments.at(-1)!;
  const flow = useGuidedForm(SEPARATE, {
    initial: {
      id,
      employmentId: employment.id,
      separatedOn: employment.separatedOn ?? undefined,
      leavingCause: employment.leavingCause ?? undefined,
      leavingPay: employment.leavingPay,
      exGratia: employment.exGratia,
    },
    done: 'Separation recorded',
    onDone,
  });
  const { values } = flow;
  const { control } = flow.form;
  const lastDay = calendarDate.safeParse(values.separatedOn).data;
  const underPlan = values.leavingCause === 'plan_retirement';
  const { sees, changes } = useRecordAccess();
  if (!changes('separatedOn') && !employment.leavingCause) return <NotInRoleScreen />;
  const lastDayFacts = (
    <>
      <Fact label="Last day" value={lastDay && formatDate(lastDay)} />
      <Fact label="Cause" value={LEAVING_CAUSES[values.leavingCause]?.label} />
    </>
  );
  const leavingPayStep: GuidedStep<typeof values> = {
    title: 'Leaving pay',
    fields: ['leavingPay', 'exGratia'],
    content: (
      <>
        <Card title="On their final payslip" subtitle="On top of their last wages, 13th month and unused leave.">
          <LeavingPayView values={values} />
        </Card>
        {changes('leavingPay') && (
          <Card>
            <Grid columnWidth={240}>
              <MoneyField
                control={control}
                name="leavingPay"
                label={underPlan ? 'The plan’s benefit' : 'Pay this amount instead'}
                hint={
                  underPlan
                    ? 'It is topped up to what the law gives.'
                    : 'For a contract or an agreement that sets another. If blank, the law decides.'
                }
              />
              <MoneyField control={control} name="exGratia" label="Ex gratia" hint="Given on top, and taxable." />
            </Grid>
          </Card>
        )}
      </>
    ),
    summary: <LeavingPayView brief values={values} />,
  };
  return (
    <GuidedForm
      flow={flow}
      eyebrow={employee.name}
      title={employment.separatedOn ? 'Correct the separation' : 'Separate'}
      submitLabel="Record separation"
      steps={[
        {
          title: 'Last day and cause',
          fields: ['separatedOn', 'leavingCause'],
          content: !changes('separatedOn') ? (
            <Card>{lastDayFacts}</Card>
          ) : (
            <Card>
              <DateField
                control={control}
                name="separatedOn"
                label="Last day"
                hint="The payslip of that period is their final pay, and is held until you release it. Afterwards they can still sign in to read payslips and tax forms."
              />
              <SelectField
                control={control}
                name="leavingCause"
                label="Cause"
                options={CAUSE_OPTIONS}
                hint="It decides their separation or retirement pay, and its tax."
              />
            </Card>
          ),
          summary: lastDayFacts,
        },
        ...(sees('leavingPay') ? [leavingPayStep] : []),
        {
          title: 'Still open',
          fields: [],
          content: lastDay && (
            <Card title="To settle" subtitle="Open one to settle it now, or go on and do it later.">
              <OpenItemList id={id} separatedOn={lastDay} />
            </Card>
          ),
          summary: lastDay && <OpenItemList brief id={id} separatedOn={lastDay} />,
        },
      ]}
    />
  );
}

export function SeparateScreen({ route }: StaticScreenProps<{ id: string; employmentId?: string }>) {
  const { id, employmentId } = route.params;
  return (
    <WithEmployments id={id} title="Separate" gate={separationApi.set}>
      {(props) => <Separate {...props} employmentId={employmentId} />}
    </WithEmployments>
  );
}
