import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { useRecordNames } from '@/components/ui/record-picker';
import { Fact } from '@/components/ui/rows';
import { type employeeApi, PAY_METHODS } from '@/shared/api/employees';
import { payGroupApi } from '@/shared/api/pay-groups';
import { codesOf } from '@/shared/collections';
import type { Received } from '@/shared/contract/route';
import { formatGovernmentNumber, GOVERNMENT_NUMBERS } from '@/shared/government-numbers';

export interface EmployeeProps {
  employee: Received<typeof employeeApi.get>;
}

const PAY_RULES = {
  minimumWageEarner: 'Minimum-wage earner',
  overtimeExempt: 'Exempt from overtime',
  punchExempt: 'Exempt from punching',
};

export function PayDetailsCard({ employee }: EmployeeProps) {
  const rules = codesOf(PAY_RULES).filter((rule) => employee[rule]);
  const { payMethod } = employee;
  const payGroup = useRecordNames(payGroupApi, [employee.payGroupId ?? []].flat());
  return (
    <Card title={payMethod ? 'Pay details' : 'Government numbers'}>
      {payMethod && (
        <>
          <Fact label="Pay group" value={payGroup} />
          <Fact label="Paid through" value={PAY_METHODS[payMethod]} />
          {payMethod !== 'cash' && <Fact label="Account number" value={employee.bankAccount} />}
        </>
      )}
      {codesOf(GOVERNMENT_NUMBERS).map((agency) => (
        <Fact
          key={agency}
          label={GOVERNMENT_NUMBERS[agency].label}
          value={formatGovernmentNumber(agency, employee[agency] ?? '')}
        />
      ))}
      {employee.taxStatus && <Fact label="Tax status" value={employee.taxStatus} />}
      {employee.chartingType && <Fact label="Charting type" value={employee.chartingType} />}
      {rules.length > 0 && (
        <Row wrap gap={6}>
          {rules.map((rule) => (
            <Pill key={rule} tone="info" label={PAY_RULES[rule]} />
          ))}
        </Row>
      )}
    </Card>
  );
}
