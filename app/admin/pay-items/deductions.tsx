import { useNavigation } from '@react-navigation/native';
import { RecordList } from '@/components/records/record-list';
import { type Deduction, DEDUCTION_KINDS, deductionApi } from '@/shared/api/deductions';
import { formatPeso } from '@/shared/money';
import { StateCell, useStateFilter } from './pay-state';
import type { PayItemListProps } from './screen-props';

export const instalmentOf = ({ monthlyAmount, perPeriod }: Deduction) =>
  monthlyAmount ? `${formatPeso(monthlyAmount)} a month` : `${formatPeso(perPeriod)} a cutoff`;

export function DeductionsScreen(_props: PayItemListProps) {
  const { navigate } = useNavigation();
  const byState = useStateFilter(
    { icon: 'remove-circle', title: 'No deductions yet', message: 'Add one, and see its schedule before you save.' },
    { taken: true },
  );
  return (
    <RecordList
      api={deductionApi}
      noun="deduction"
      eyebrow="Pay"
      title="Deductions"
      subtitle="Company loans, agency loans, union dues, and standing deductions such as HMO."
      onOpen={(id) => (id ? navigate('Deduction', { id }) : navigate('DeductionForm'))}
      {...byState}
      columns={[
        { title: 'Employee', width: 1.3, cell: (row) => row.employeeName },
        { title: 'Name', sort: 'name', width: 1.3, cell: (row) => row.name },
        { title: 'Kind', width: 1.2, cell: (row) => DEDUCTION_KINDS[row.kind] },
        { title: 'State', width: 1.4, cell: ({ payState }) => <StateCell taken payState={payState} /> },
        { title: 'Instalment', width: 1.3, numeric: true, cell: instalmentOf },
        {
          title: 'Balance',
          sort: 'balance',
          numeric: true,
          cell: (row) => (row.principal ? formatPeso(row.balance) : null),
        },
      ]}
    />
  );
}
