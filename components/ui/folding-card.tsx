import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '@/constants/theme';
import { Card } from './card';
import { Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  title: string;
  subtitle: string;
  /** Unfolds it, as when a field inside is at fault. */
  reveal?: boolean;
  children: ReactNode;
}

/** A card for what is seldom needed. */
export function FoldingCard({ title, subtitle, reveal, children }: Props) {
  const [open, setOpen] = useState(false);
  if (reveal && !open) setOpen(true);
  return (
    <Card>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <Stack grow gap={2}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      <Stack gap={14} style={!open && styles.folded}>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.target,
    padding: 8,
    margin: -8,
    borderRadius: radius.control,
  },
  folded: { display: 'none' },
});
