import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palettes } from '@/constants/theme';
import type { TurnSide } from '@/shared/api/face-check';

/** White in the dark theme too, because it is there to light a face. */
export const SCREEN_LIGHT = palettes.light.card;

const OVAL = 'M15 48a25 33 0 1 0 50 0a25 33 0 1 0 -50 0Z';
/** The preview is a mirror, so the person's left is the screen's. */
const ARROWS = { left: 'M1.5 48l7 -7v4h5v6h-5v4Z', right: 'M78.5 48l-7 -7v4h-5v6h5v4Z' };

export function FaceGuide({ lit, turn }: { lit: boolean; turn: TurnSide | undefined }) {
  const { scrim, accent } = palettes.light;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 80 100" preserveAspectRatio="none">
        <Path d={`M-1 -1H81V101H-1Z${OVAL}`} fillRule="evenodd" fill={lit ? SCREEN_LIGHT : scrim} />
        <Path d={OVAL} fill="none" stroke={turn || lit ? accent : SCREEN_LIGHT} strokeWidth={0.8} />
        {turn && <Path d={ARROWS[turn]} fill={accent} stroke={SCREEN_LIGHT} strokeWidth={0.5} strokeLinejoin="round" />}
      </Svg>
    </View>
  );
}
