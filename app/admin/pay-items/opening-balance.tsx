import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { ForPerson } from '@/app/admin/employees/for-person';
import { IfAllowed, NotInRoleScreen } from '@/components/access';
import { FormScreen } from '@/components/form/form-screen';
import { FreshRead } from '@/components/form/fresh-read';
import { CheckField, SelectField } from '@/components/form/picked-fields';
import { MoneyField, NumberField, TextField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid, Row } from '@/components/ui/layout';
import { useRecordNames } from '@/components/ui/record-picker';
import { useAccess } from '@/hooks/use-access';
import { useAction, useApi } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { useEmployers } from '@/hooks/use-employers';
import { useToday } from '@/hooks/use-time-clock';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { employeeApi } from '@/shared/api/employees';
import { employmentApi } from '@/shared/api/employments';
import { type OpeningBalance, openingBalanceApi, openingBalanceFields } from '@/shared/api/opening-balances';
import { yearOf } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import type { Received, Sent } from '@/shared/contract/route';
import { EXEMPT_ITEMS, TAX_ITEMS, TAXABLE_ITEMS, type TaxItem } from '@/shared/tax-items';

type FormControl = Control<Sent<typeof openingBalanceApi.set>>;

const RARE_ITEMS: TaxItem[] = [
  'taxableCommission',
  'taxableTransport',
  'taxableRepresentation',
  'taxableHousing',
  'taxableCola',
  'taxableHazard',
  'minimumWageHazard',
];
const USUAL_ITEMS = [...codesOf(TAXABLE_ITEMS), ...codesOf(EXEMPT_ITEMS).reverse()].filter(
  (item) => !RARE_ITEMS.includes(item),
);

function ItemFields({ control, under }: { control: FormControl; under: '' | 'previousEmployer.' }) {
  const entered = useWatch({ control, name: `${under}items` });
  const [showsAll, setShowsAll] = useState(RARE_ITEMS.some((item) => entered?.[item]));
  return (
    <>
      <Grid columnWidth={280}>
        <MoneyField control={control} name={`${under}tax`} label="Tax withheld" />
        {[...USUAL_ITEMS, ...(showsAll ? RARE_ITEMS : [])].map((item) => (
          <MoneyField key={item} control={control} name={`${under}items.${item}`} label={TAX_ITEMS[item]} />
        ))}
      </Grid>
      {!showsAll && (
        <Row>
          <Button
            kind="secondary"
            size="small"
            label="Commission, hazard pay and more"
            onPress={() => setShowsAll(true)}
          />
        </Row>
      )}
    </>
  );
}

function PreviousEmployer({
  control,
  onSet,
}: {
  control: FormControl;
  onSet: (value: OpeningBalance['previousEmployer']) => void;
}) {
  const present = Boolean(useWatch({ control, name: 'previousEmployer' }));
  const toggle = () => onSet(present ? null : openingBalanceFields.shape.previousEmployer.parse({}));
  return (
    <Card
      title="Previous employer"
      subtitle="From the BIR 2316 of a joiner who worked elsewhere this year."
      action={
        <IfAllowed to={openingBalanceApi.set}>
          <Button size="small" kind="secondary" label={present ? 'Remove employer' : 'Add employer'} onPress={toggle} />
        </IfAllowed>
      }
    >
      {present && (
        <>
          <Grid columnWidth={280}>
            <TextField control={control} name="previousEmployer.name" label="Employer’s name" />
            <TextField
              control={control}
              name="previousEmployer.tin"
              label="Employer’s TIN"
              keyboardType="numbers-and-punctuation"
            />
            <TextField control={control} name="previousEmployer.address" label="Employer’s address" />
            <NumberField
              control={control}
              name="previousEmployer.months"
              label="Months there this year"
              hint="If empty, the months before the hire date."
            />
          </Grid>
          <ItemFields control={control} under="previousEmployer." />
        </>
      )}
    </Card>
  );
}

type Stored = Received<typeof openingBalanceApi.list>[number];

/** Those that a person has worked for, where the company has several. */
function useEmployersOf(id: string) {
  const { several, allOptions } = useEmployers();
  const employments = useApi(employmentApi.timeline, { id }, { enabled: several }).data?.employments ?? [];
  return allOptions.filter(({ value }) => several && employments.some(({ employerId }) => employerId === value));
}

function Editor({ employeeId, stored, all }: { employeeId: string; stored?: Stored; all: Stored[] }) {
  const { goBack } = useNavigation();
  const name = useRecordNames(employeeApi, [employeeId]);
  const today = useToday();
  const employers = useEmployersOf(employeeId).filter(({ value }) => !stored || value === stored.employerId);
  const form = useApiForm(
    openingBalanceApi.set.input,
    async (values) => {
      const isSame = ({ year, employerId }: Stored) =>
        year === values.year && (employers.length < 2 || employerId === values.employerId);
      if (employers.length > 1 && !values.employerId) throw invalid({ employerId: 'Choose the employer.' });
      if (!stored && all.some(isSame)) throw invalid({ year: 'This year already has opening balances. Edit those.' });
      await call(openingBalanceApi.set, values);
      showDone('Saved');
      goBack();
    },
    stored ?? { employeeId, employerId: undefined, year: yearOf(today) },
  );
  const remove = useAction(
    ({ year, employerId }: Stored) => call(openingBalanceApi.remove, { employeeId, year, employerId }),
    {
      confirm: {
        title: 'Delete these balances?',
        message: 'Later payslips will leave them out of tax and the 13th month.',
        action: 'Delete',
        destructive: true,
      },
      done: 'Deleted',
      onDone: goBack,
    },
  );
  const readOnly = !useAccess().mayCall(openingBalanceApi.set);
  const { control } = form;
  if (readOnly && !stored) return <NotInRoleScreen />;
  return (
    <FormScreen
      form={form}
      readOnly={readOnly}
      eyebrow={name}
      title={stored ? `Opening balances, ${stored.year}` : 'Opening balances'}
      subtitle="What was paid in the year outside Tapat. The next payslip takes it in."
      otherActions={
        stored && <Button kind="danger" label="Delete" busy={remove.busy} onPress={() => remove.run(stored)} />
      }
    >
      <Card title={`With ${employers.length === 1 ? employers[0]!.label : 'this company'}`}>
        <Grid columnWidth={280}>
          {employers.length > 1 && (
            <SelectField control={control} name="employerId" label="Employer" options={employers} />
          )}
          {!stored && <NumberField control={control} name="year" label="Year" />}
          <NumberField control={control} name="periods" label="Paydays so far" />
          <MoneyField
            control={control}
            name="basic"
            label="Basic pay earned"
            hint="The 13th month is a twelfth of it."
          />
          <MoneyField control={control} name="thirteenthMonth" label="13th month already paid" />
        </Grid>
        <CheckField
          control={control}
          name="averaged"
          label="Tax is on the cumulative average"
          hint="It then stays so for the year."
        />
      </Card>
      <Card title="By the items of BIR 2316" subtitle="Tax aside, these add up to gross pay.">
        <ItemFields control={control} under="" />
      </Card>
      <Card title="The month so far" subtitle="Only if their first payslip in Tapat is not the month’s first.">
        <Grid columnWidth={280}>
          <MoneyField control={control} name="month.pay" label="Pay counted for SSS" />
          <MoneyField control={control} name="month.sss" label="SSS taken" />
          <MoneyField control={control} name="month.philhealth" label="PhilHealth taken" />
          <MoneyField control={control} name="month.pagibig" label="Pag-IBIG taken" />
        </Grid>
      </Card>
      <PreviousEmployer
        control={control}
        onSet={(value) => form.setValue('previousEmployer', value, { shouldDirty: true })}
      />
    </FormScreen>
  );
}

export function OpeningBalanceScreen({
  route,
}: StaticScreenProps<{ employeeId: string; year?: string; employerId?: string }>) {
  const { employeeId, year, employerId } = route.params;
  return (
    <ForPerson id={employeeId} gate={openingBalanceApi.list}>
      <FreshRead
        route={openingBalanceApi.list}
        input={{ employeeId }}
        heading={{ back: true, eyebrow: 'Pay', title: 'Opening balances' }}
      >
        {(balances) => (
          <Editor
            employeeId={employeeId}
            stored={balances.find(
              (each) => String(each.year) === year && (!employerId || each.employerId === employerId),
            )}
            all={balances}
          />
        )}
      </FreshRead>
    </ForPerson>
  );
}
