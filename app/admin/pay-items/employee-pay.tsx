import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { EmployeeItems } from '@/app/admin/pay-catalogue/employee-items';
import { Register } from '@/app/admin/payroll/register';
import { EmployeeBenefits } from '@/app/admin/sss-benefits/employee-benefits';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { ListRow } from '@/components/ui/rows';
import { QueryView, type Readable } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import type { Page } from '@/shared/contract/records';
import { withEmployer } from '@/shared/employer-wording';
import { countOf } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { useOpenAdjustment } from './adjustments';
import { whenPaid } from './allowances';
import { instalmentOf } from './deductions';
import { StatePill, whereItStands } from './pay-state';

const LATEST_SHOWN = 20;

interface ItemsProps<Item> {
  title: string;
  noun: string;
  query: Readable<Page<Item> | Item[]>;
  rowOf: (item: Item) => ComponentProps<typeof ListRow>;
  onAdd: (() => void) | undefined;
}

function Items<Item>({ title, noun, query, rowOf, onAdd }: ItemsProps<Item>) {
  return (
    <Card title={title} action={onAdd && <IconButton icon="add" label={`Add ${noun}`} onPress={onAdd} />}>
      <QueryView query={query}>
        {(data) => {
          const { rows, total } = Array.isArray(data) ? { rows: data, total: data.length } : data;
          return (
            <>
              {rows.map((item, index) => (
                <ListRow key={index} {...rowOf(item)} />
              ))}
              {!total && <Text color="muted">None.</Text>}
              {total > rows.length && (
                <Text variant="caption">
                  The latest {rows.length} of {total}. Search {title} for the rest.
                </Text>
              )}
            </>
          );
        }}
      </QueryView>
    </Card>
  );
}

/** All that is paid to one person, or taken from them, beside their time. */
export function EmployeePay({ employeeId }: { employeeId: string }) {
  const { navigate } = useNavigation();
  const openAdjustment = useOpenAdjustment();
  const setsTheirPay = useAccess().holds('pay');
  const toAdd = (form: 'Allowance' | 'Adjustment' | 'DeductionForm' | 'OpeningBalance') =>
    setsTheirPay ? () => navigate(form, { employeeId }) : undefined;
  const latest = { employeeId, limit: LATEST_SHOWN };
  const earnings = useApi(earningApi.list, latest);
  const deductions = useApi(deductionApi.list, latest);
  const adjustments = useApi(adjustmentApi.list, latest);
  const employers = useEmployers();
  const openings = useApi(openingBalanceApi.list, { employeeId });
  return (
    <>
      <EmployeeBenefits employeeId={employeeId} />
      <Columns
        first={
          <>
            <EmployeeItems employeeId={employeeId} />
            <Items
              title="Allowances"
              noun="allowance"
              query={earnings}
              onAdd={toAdd('Allowance')}
              rowOf={(earning) => ({
                title: earning.name,
                detail: `${formatPeso(earning.amount)} · ${whenPaid(earning)}\n${whereItStands(earning.payState)}`,
                trailing: <StatePill payState={earning.payState} />,
                onPress: () => navigate('Allowance', { id: earning.id }),
              })}
            />
            <Items
              title="Adjustments"
              noun="adjustment"
              query={adjustments}
              onAdd={toAdd('Adjustment')}
              rowOf={(row) => ({
                title: row.reason,
                detail: `${formatPeso(row.amount)} · ${whereItStands(row.payState)}`,
                trailing: <StatePill payState={row.payState} taken={row.amount < 0} />,
                onPress: () => openAdjustment(row),
              })}
            />
          </>
        }
        second={
          <>
            <Items
              title="Deductions"
              noun="deduction"
              query={deductions}
              onAdd={toAdd('DeductionForm')}
              rowOf={(row) => ({
                title: row.name,
                detail: `${instalmentOf(row)}${row.principal ? ` · ${formatPeso(row.balance)} left` : ''}\n${whereItStands(row.payState)}`,
                trailing: <StatePill taken payState={row.payState} />,
                onPress: () => navigate('Deduction', { id: row.id }),
              })}
            />
            <Items
              title="Opening balances"
              noun="opening balances"
              query={openings}
              onAdd={toAdd('OpeningBalance')}
              rowOf={({ year, employerId, periods, previousEmployer }) => ({
                title: withEmployer(String(year), employers.nameOf(employerId)),
                detail: `${countOf(periods, 'payday')} before Tapat${previousEmployer ? ', and a previous employer' : ''}`,
                onPress: () =>
                  navigate('OpeningBalance', {
                    employeeId,
                    year: String(year),
                    ...(employers.several && { employerId }),
                  }),
              })}
            />
          </>
        }
      />
      <Text variant="heading">Payslips</Text>
      <Register
        filters={{ employeeId }}
        empty={{ icon: 'wallet', title: 'No payslips yet', message: 'They show here once a period is computed.' }}
      />
    </>
  );
}
