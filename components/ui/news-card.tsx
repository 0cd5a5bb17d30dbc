import type { ComponentProps } from 'react';
import { t } from '@/shared/translate';
import { Card } from './card';
import { Pill } from './pill';
import { ListRow } from './rows';
import { Text } from './text';

type Props = Omit<ComponentProps<typeof ListRow>, 'trailing'> & {
  excerpt: string | null;
  /** For a text that may be shown nowhere else. */
  whole?: boolean;
  isNew: boolean;
};

/** A message or an announcement in its list. */
export function NewsCard({ excerpt, whole, isNew, onPress, ...row }: Props) {
  return (
    <Card onPress={onPress} style={{ gap: 10 }}>
      <ListRow {...row} trailing={isNew && <Pill tone="warning" label={t('New')} />} />
      {!!excerpt && (
        <Text color="muted" numberOfLines={whole ? undefined : 4}>
          {excerpt}
        </Text>
      )}
    </Card>
  );
}
