import { useNavigation } from '@react-navigation/native';
import { RecordList } from '@/components/records/record-list';
import { Pill } from '@/components/ui/pill';
import { type Deduction, DEDUCTION_KINDS, DEDUCTION_STATUSES, deductionApi } from '@/shared/api/deductions';
import { formatPeso } from '@/shared/money';

const TONES = { active: 'info', paid: 'good', stopped: 'warning' } as const;

export const DeductionPill = ({ status }: Pick<Deduction, 'status'>) => (
  <Pill tone={TONES[status]} label={DEDUCTION_STATUSES[status]} />
);

export const instalmentOf = ({ monthlyAmount, perPeriod }: Deduction) =>
  monthlyAmount ? `${formatPeso(monthlyAmount)} a month` : `${formatPeso(perPeriod)} a cutoff`;

export function DeductionsScreen() {
  const { navigate } = useNavigation();
  return (
    <RecordList
      api={deductionApi}
      noun="deduction"
      eyebrow="Pay"
      title="Deductions"
      subtitle="Company loans, agency loans, union dues, and standing deductions such as HMO."
      onOpen={(id) => (id ? navigate('Deduction', { id }) : navigate('DeductionForm'))}
      empty={{
        icon: 'remove-circle',
        title: 'No deductions yet',
        message: 'Add one, and see its schedule before you save.',
      }}
      columns={[
        { title: 'Employee', width: 1.3, cell: (row) => row.employeeName },
        { title: 'Name', sort: 'name', width: 1.3, cell: (row) => row.name },
        { title: 'Kind', width: 1.2, cell: (row) => DEDUCTION_KINDS[row.kind] },
        { title: 'Status', width: 0.7, cell: ({ status }) => <DeductionPill status={status} /> },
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
