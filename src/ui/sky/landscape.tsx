import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { FadeIn } from '../fade-in';
import { HILL_PATHS, SKY_PALETTES, type SkyPhase } from './sky-palettes';

const GLOW_TO_SUN_RATIO = 6;
const SUNRISE_DURATION_MS = 2400;

interface LandscapeProps {
  phase: SkyPhase;
  sunRadius: number;
  sunX: `${number}%`;
  isSunRising: boolean;
}

/** The light colours of the gradient, the sun and the hills. It fills its parent. */
export const Landscape = memo(function Landscape({
  phase,
  sunRadius,
  sunX,
  isSunRising,
}: LandscapeProps): ReactElement {
  const gradientId = useId();
  const glowId = useId();
  const { gradient, hills, sunColor, sunY, sunScale } = SKY_PALETTES[phase];
  const radius = sunRadius * sunScale;
  const sunStyle: ViewStyle = {
    position: 'absolute',
    left: sunX,
    top: sunY,
    width: 2 * radius,
    height: 2 * radius,
    margin: -radius,
    borderRadius: radius,
    backgroundColor: sunColor,
  };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: gradient[1] }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={gradient[2]} stopOpacity={0} />
            <Stop offset={0.08} stopColor={gradient[2]} stopOpacity={0.08} />
            <Stop offset={0.18} stopColor={gradient[2]} stopOpacity={0.28} />
            <Stop offset={0.44} stopColor={gradient[2]} />
            <Stop offset={0.7} stopColor={gradient[3]} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={sunColor} stopOpacity={0.42} />
            <Stop offset={0.35} stopColor={sunColor} stopOpacity={0.15} />
            <Stop offset={0.7} stopColor={sunColor} stopOpacity={0.04} />
            <Stop offset={1} stopColor={sunColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <Ellipse
          cx={sunX}
          cy={sunY}
          rx={radius * GLOW_TO_SUN_RATIO}
          ry={sunY}
          fill={`url(#${glowId})`}
        />
      </Svg>
      {isSunRising ? (
        <FadeIn startOffsetY={radius / 2} durationMs={SUNRISE_DURATION_MS} style={sunStyle} />
      ) : (
        <View style={sunStyle} />
      )}
      <View style={styles.hills}>
        <Svg width="100%" height="100%" viewBox="0 0 390 120" preserveAspectRatio="none">
          {HILL_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={hills[index]} />
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The hills extend past each edge, so that pixel rounding exposes none of the gradient.
  hills: { position: 'absolute', top: '58%', left: -1, right: -1, bottom: -2 },
});
