import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, type TileColor } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { type IconName, IconTile } from './icon';
import { Row, Stack } from './layout';
import { Badge } from './pill';
import { Text } from './text';
import { Touchable } from './touchable';

interface CardProps {
  title?: string;
  subtitle?: string;
  /** Stands opposite the title. */
  action?: ReactNode;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, subtitle, action, onPress, style, children }: CardProps) {
  const styles = useStyles();
  const content = (
    <>
      {title && (
        <Row wrap justify="space-between">
          <Stack gap={2} style={styles.titles}>
            <Text variant="heading">{title}</Text>
            {subtitle && <Text variant="caption">{subtitle}</Text>}
          </Stack>
          {action}
        </Row>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

interface TileCardProps {
  icon: IconName;
  color?: TileColor;
  label: string;
  detail?: string;
  onPress?: () => unknown;
}

/** A way into a screen. Lay several out in a Grid. */
export function ActionCard({ icon, color, label, detail, badge, onPress }: TileCardProps & { badge?: number }) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row justify="space-between" align="flex-start">
        <IconTile name={icon} color={color} />
        <Badge count={badge} />
      </Row>
      <Stack gap={2}>
        <Text wholeWords variant="strong">
          {label}
        </Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </Stack>
    </Card>
  );
}

export function MetricCard({ icon, color, label, value, detail, onPress }: TileCardProps & { value: string | number }) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row gap={10}>
        <IconTile name={icon} color={color} size={34} />
        <Text wholeWords variant="label" color="muted" style={{ flex: 1 }}>
          {label}
        </Text>
      </Row>
      <Stack gap={2}>
        <Text wholeWords variant="figure">
          {value}
        </Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: colors.shadow,
    padding: 18,
    gap: 14,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  tile: { flexGrow: 1, padding: 16, gap: 12 },
}));
