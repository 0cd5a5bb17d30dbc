import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SpecialRunDialog } from '@/app/admin/payroll/special-run-dialog';
import { IfAllowed } from '@/components/access';
import { ChipsField, RecordField } from '@/components/form/picked-fields';
import { MoneyField, TextField } from '@/components/form/typed-fields';
import { PagedTable } from '@/components/records/paged-table';
import { RecordForm } from '@/components/records/record-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { Screen } from '@/components/ui/screen';
import { ADJUSTED_PAY, adjustmentApi } from '@/shared/api/adjustments';
import { employeeApi } from '@/shared/api/employees';
import { formatDate } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import { PayslipRow, StateBanner, StateCell, useStateFilter } from './pay-state';
import type { PayItemListProps, PayItemScreenProps } from './screen-props';

/** One that is waiting opens its form, and one that is paid opens its payslip. */
export function useOpenAdjustment() {
  const { navigate } = useNavigation();
  return ({ id, payslipId, uncovered }: { id: string; payslipId: string | null; uncovered: Centavos }) =>
    payslipId && !uncovered ? navigate('AdminPayslip', { id: payslipId }) : navigate('Adjustment', { id });
}

export function AdjustmentsScreen(_props: PayItemListProps) {
  const { navigate } = useNavigation();
  const open = useOpenAdjustment();
  const [paying, setPaying] = useState(false);
  const byState = useStateFilter({
    icon: 'create',
    title: 'No adjustments',
    message: 'One that you add goes on the next payslip, or in an off-cycle run.',
  });
  return (
    <Screen
      wide
      eyebrow="Pay"
      title="Adjustments"
      subtitle="Corrections to posted pay. Late punches, approvals and raises need none: payroll finds those itself."
      actions={
        <>
          <IfAllowed to="payroll">
            <Button size="small" kind="secondary" label="Pay off-cycle" onPress={() => setPaying(true)} />
          </IfAllowed>
          <IfAllowed to={adjustmentApi.create}>
            <Button size="small" icon="add" label="Add adjustment" onPress={() => navigate('Adjustment')} />
          </IfAllowed>
        </>
      }
    >
      <PagedTable
        route={adjustmentApi.list}
        label="adjustments"
        onOpen={open}
        {...byState}
        columns={[
          { title: 'Employee', width: 1.3, cell: (row) => row.employeeName },
          { title: 'Reason', width: 2.5, cell: (row) => row.reason },
          { title: 'Added', sort: 'addedOn', cell: (row) => formatDate(row.addedOn) },
          {
            title: 'State',
            width: 1.3,
            cell: ({ payState, amount }) => <StateCell payState={payState} taken={amount < 0} />,
          },
          {
            title: 'Amount',
            sort: 'amount',
            numeric: true,
            cell: ({ amount, uncovered }) => formatPeso(amount) + (uncovered ? `\n${formatPeso(uncovered)} left` : ''),
          },
        ]}
      />
      {paying && <SpecialRunDialog onClose={() => setPaying(false)} />}
    </Screen>
  );
}

export function AdjustmentScreen({ route: { params } }: PayItemScreenProps) {
  return (
    <RecordForm
      api={adjustmentApi}
      noun="adjustment"
      id={params?.id}
      initial={{ employeeId: params?.employeeId, part: 'basic' }}
    >
      {({ control }, stored) => (
        <Card>
          {stored && <StateBanner payState={stored.payState} taken={stored.amount < 0} />}
          {stored && stored.uncovered > 0 && (
            <Banner
              tone="warning"
              title={`Their pay left ${formatPeso(stored.uncovered)} of this uncovered`}
              message={`To write that off, add an adjustment of ${formatPeso(stored.uncovered)} that corrects the same pay.`}
            />
          )}
          {stored?.payState.lastPayslip && (
            <PayslipRow {...stored.payState.lastPayslip} amount={stored.amount + stored.uncovered} />
          )}
          <RecordField control={control} name="employeeId" label="Employee" api={employeeApi} />
          <ChipsField
            control={control}
            name="part"
            label="It corrects"
            options={optionsOf(ADJUSTED_PAY)}
            hint="Only basic pay counts toward the 13th month."
          />
          <MoneyField
            signed
            control={control}
            name="amount"
            label="Amount"
            hint="500 pays more, and -500 takes back an overpayment, never below zero pay."
          />
          <TextField control={control} name="reason" label="Reason" hint="The employee reads this on the payslip." />
        </Card>
      )}
    </RecordForm>
  );
}
