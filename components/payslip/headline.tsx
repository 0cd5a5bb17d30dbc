import { Stack } from '@/components/ui/layout';
import { OneLine } from '@/components/ui/one-line';
import { Text } from '@/components/ui/text';
import { type Centavos, formatPeso } from '@/shared/money';

export function Headline({ label, amount }: { label: string; amount: Centavos }) {
  return (
    <Stack gap={2}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <OneLine variant="timer" color="primaryText" style={{ fontSize: 36 }}>
        {formatPeso(amount)}
      </OneLine>
    </Stack>
  );
}
