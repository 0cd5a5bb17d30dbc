import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { Amount, Fact, ListRow } from '@/components/ui/rows';
import type { SinceLast } from '@/shared/api/payslips';
import { formatRange } from '@/shared/format';
import type { Centavos } from '@/shared/money';
import { formatChange, wordBeforeAndNow } from '@/shared/pay-wording/totals';
import { t } from '@/shared/translate';

export function SinceLastCard({ last, net }: { last: SinceLast; net: Centavos }) {
  if (!last.changes.length) return null;
  return (
    <Card
      title={t('What changed')}
      subtitle={t('Since {{dates}}, and what each change did to net pay', { dates: formatRange(last) })}
    >
      {last.changes.map((change, index) => (
        <ListRow
          key={index}
          title={change.label}
          detail={wordBeforeAndNow(change)}
          trailing={
            <Amount value={formatChange(change.netEffect)} color={change.netEffect > 0 ? 'primaryText' : 'ink'} />
          }
        />
      ))}
      <Divider />
      <Fact strong label={t('Change in net pay')} value={formatChange(net - last.net)} />
    </Card>
  );
}
