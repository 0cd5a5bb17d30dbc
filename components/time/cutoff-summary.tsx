import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { TimeRecord } from '@/shared/api/time-records';
import { formatMinutes } from '@/shared/format';
import { sumOf } from '@/shared/money';

const TOTALS = [
  ['Regular', 'regularMin'],
  ['Late', 'lateMin'],
  ['Overtime', 'otMin'],
] as const;

export function CutoffSummary({ days }: { days: TimeRecord[] }) {
  return (
    <Row wrap gap={8} align="stretch">
      {TOTALS.map(([label, field]) => (
        <Card key={field} style={{ flexGrow: 1, gap: 2, paddingVertical: 12, paddingHorizontal: 6 }}>
          <Text variant="strong" align="center">
            {formatMinutes(sumOf(days, (day) => day[field]))}
          </Text>
          <Text variant="caption" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
