import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO } from '@/shared/logo';
import { Row, Stack } from './layout';
import { Text } from './text';

export function Logo({ size = 42, tagline }: { size?: number; tagline?: string }) {
  return (
    <Row gap={10} style={{ flexShrink: 1 }}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill={LOGO.green} />
        {LOGO.strokes.map(({ path, color, width }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <Stack gap={0} style={{ flexShrink: 1 }}>
        <Text variant="figure" color="primaryText">
          Tapat
        </Text>
        {tagline && (
          <Text variant="caption" numberOfLines={1}>
            {tagline}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
