import type { ReactNode } from 'react';
import { radius, type Tone, toneColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function Banner({
  tone = 'info',
  title,
  message,
  children,
}: {
  tone?: Tone;
  title?: string;
  message?: string;
  children?: ReactNode;
}) {
  const { fill, ink } = toneColors(useColors(), tone);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      gap={10}
      style={{ backgroundColor: fill, borderRadius: radius.control, padding: 14 }}
    >
      <Icon name={ICONS[tone]} tint={ink} />
      <Stack grow gap={6}>
        {title && (
          <Text variant="strong" style={{ color: ink }}>
            {title}
          </Text>
        )}
        {message && <Text style={{ fontSize: 14, lineHeight: 20 }}>{message}</Text>}
        {children}
      </Stack>
    </Row>
  );
}
