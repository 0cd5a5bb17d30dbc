import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { type BenefitComputation, CREDIT_SOURCES } from '@/shared/api/sss-benefits';
import { formatMonth } from '@/shared/format';
import { formatPeso } from '@/shared/money';

export function CreditsCard({ computation, onEdit }: { computation: BenefitComputation; onEdit?: () => void }) {
  const { months, creditMonths, creditLimit } = computation;
  return (
    <Card
      title="Salary credits"
      subtitle={`Of the twelve months before the event’s semester, the six highest count, each up to ${formatPeso(creditLimit)}.`}
      action={onEdit && <Button size="small" kind="secondary" label="Edit the months" onPress={onEdit} />}
    >
      {months.map(({ month, credit, source }) => (
        <ListRow
          key={month}
          title={formatMonth(month)}
          detail={CREDIT_SOURCES[source]}
          trailing={
            source !== 'missing' &&
            source !== 'hidden' && (
              <Row gap={8}>
                {creditMonths.includes(month) && <Pill label="Counts" tone="good" />}
                <Text variant="strong" figures>
                  {formatPeso(credit)}
                </Text>
              </Row>
            )
          }
        />
      ))}
    </Card>
  );
}
