import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { HILL_PATHS, SKY_PALETTES, type SkyPhase } from './sky-palettes';
import { StretchedSvg } from './stretched-svg';
import { Sun } from './sun';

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
  const { gradient, hills, sunColor, sunY, sunScale } = SKY_PALETTES[phase];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: gradient[1] }]}>
      <StretchedSvg>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={gradient[2]} stopOpacity={0} />
            <Stop offset={0.08} stopColor={gradient[2]} stopOpacity={0.08} />
            <Stop offset={0.18} stopColor={gradient[2]} stopOpacity={0.28} />
            <Stop offset={0.44} stopColor={gradient[2]} />
            <Stop offset={0.7} stopColor={gradient[3]} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </StretchedSvg>
      <View style={[StyleSheet.absoluteFill, styles.sunClip]}>
        <Sun
          color={sunColor}
          radius={sunRadius * sunScale}
          x={sunX}
          y={sunY}
          isRising={isSunRising}
        />
      </View>
      <View style={styles.hills}>
        <StretchedSvg viewBox="0 0 390 120">
          {HILL_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={hills[index]} />
          ))}
        </StretchedSvg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // In a short landscape, the bottom of the sun would otherwise show below the hills.
  sunClip: { overflow: 'hidden' },
  // The hills extend past each edge, so that pixel rounding exposes none of the gradient.
  hills: { position: 'absolute', top: '58%', left: -1, right: -1, bottom: -2 },
});
