import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO } from '@/shared/logo';
import { Row, Stack } from './layout';
import { Text } from './text';

/** The header stays on screen, so its text grows little. */
const LARGEST_TEXT = 1.15;

export function Logo({ size = 42, tagline }: { size?: number; tagline?: string }) {
  return (
    <Row gap={10} style={{ flexShrink: 1 }}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={{ flexShrink: 0 }}>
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
        <Text variant="figure" color="primaryText" maxFontSizeMultiplier={LARGEST_TEXT}>
          Tapat
        </Text>
        {tagline && (
          <Text variant="caption" maxFontSizeMultiplier={LARGEST_TEXT}>
            {tagline}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
