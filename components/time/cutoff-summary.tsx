import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { OneLine } from '@/components/ui/one-line';
import type { TimeRecord } from '@/shared/api/time-records';
import { formatMinutes } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { t, translatable } from '@/shared/translate';
import { asItStands } from './day-times';

const TOTALS = [
  [translatable('Regular'), 'regularMin'],
  [translatable('Late'), 'lateMin'],
  [translatable('Paid overtime'), 'paidOtMin'],
] as const;

export function CutoffSummary({ days }: { days: TimeRecord[] }) {
  return (
    <Grid columnWidth={76} gap={8}>
      {TOTALS.map(([label, field]) => (
        <Card key={field} style={{ flexGrow: 1, gap: 2, paddingVertical: 12, paddingHorizontal: 6 }}>
          <OneLine variant="strong" align="center">
            {formatMinutes(sumOf(days, (day) => asItStands(day)[field]))}
          </OneLine>
          <OneLine variant="caption" align="center">
            {t(label)}
          </OneLine>
        </Card>
      ))}
    </Grid>
  );
}
