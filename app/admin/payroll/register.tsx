import { useNavigation } from '@react-navigation/native';
import { PayslipPills } from '@/components/payslip/payslip-pills';
import { PagedTable, type PagedTableProps } from '@/components/records/paged-table';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { payslipApi } from '@/shared/api/payslips';
import { formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';

/** Payslips with their totals: a run's, a person's, or those on hold. */
export function Register({
  filters,
  empty,
}: Required<Pick<PagedTableProps<typeof payslipApi.list>, 'filters' | 'empty'>>) {
  const { navigate } = useNavigation();
  const { employeeId, payPeriodId } = filters;
  return (
    <PagedTable
      route={payslipApi.list}
      label="payslips"
      searchable={!employeeId}
      filters={filters}
      empty={empty}
      onOpen={({ id }) => navigate('AdminPayslip', { id })}
      columns={[
        {
          ...(employeeId ? { title: 'Period' } : { title: 'Employee', sort: 'employeeName' }),
          width: 2,
          cell: (payslip) => {
            const dates = `${formatRange(payslip)}${payslip.posted ? '' : ', draft'}`;
            return (
              <Stack gap={3} style={{ flexShrink: 1 }}>
                <Text variant="strong" style={{ fontSize: 14 }}>
                  {employeeId ? dates : payslip.employeeName}
                </Text>
                {!employeeId && !payPeriodId && <Text variant="caption">{dates}</Text>}
                <PayslipPills payslip={payslip} />
              </Stack>
            );
          },
        },
        { title: 'Gross', sort: 'gross', numeric: true, cell: (payslip) => formatPeso(payslip.gross) },
        { title: 'Contributions', numeric: true, cell: (payslip) => formatPeso(payslip.contributions) },
        { title: 'Tax', sort: 'tax', numeric: true, cell: (payslip) => formatPeso(payslip.tax) },
        { title: 'Deductions', numeric: true, cell: (payslip) => formatPeso(payslip.deductionsTotal) },
        { title: 'Net', sort: 'net', numeric: true, cell: (payslip) => formatPeso(payslip.net) },
      ]}
    />
  );
}
