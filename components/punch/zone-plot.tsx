import { View } from 'react-native';
import Svg, { Circle, Line, Text } from 'react-native-svg';
import { fonts, radius } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { bearing } from '@/shared/compass';
import { distanceM, type Fix, type Place } from '@/shared/geofence';

/** Where the phone was against an office's zone, to scale, with north at the top. Words beside it say the same. */
export function ZonePlot({
  fix,
  office,
  size = 112,
}: {
  fix: Fix;
  office: Place & { radiusM: number };
  size?: number;
}) {
  const colors = useColors();
  const [away, angle] = [distanceM(office, fix), bearing(office, fix)];
  const scale = 38 / Math.max(office.radiusM, away);
  const phone = { cx: Math.sin(angle) * away * scale, cy: -Math.cos(angle) * away * scale };
  return (
    <View aria-hidden style={{ borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.neutralSoft }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Text x={-45} y={-37} fontSize={9} fontFamily={fonts.medium} fill={colors.muted}>
          N↑
        </Text>
        <Circle r={office.radiusM * scale} fill={colors.tiles.green.fill} stroke={colors.primaryText} />
        <Line x2={phone.cx} y2={phone.cy} stroke={colors.muted} strokeDasharray="2 2" />
        <Circle r={2.5} fill={colors.primaryText} />
        <Circle {...phone} r={fix.accuracyM * scale} fill={colors.info} opacity={0.25} />
        <Circle {...phone} r={3.5} fill={colors.info} stroke={colors.card} />
      </Svg>
    </View>
  );
}
