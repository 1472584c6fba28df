import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SKY_PALETTES, type SkyPhase } from './sky-palettes';
import { StretchedSvg } from './stretched-svg';

/** Each star's x and y in percent, and its opacity. All are too faint to read as punctuation. */
const STARS = [
  [72, 38, 0.45],
  [28, 62, 0.3],
  [88, 84, 0.45],
  [58, 7, 0.3],
  [94, 12, 0.4],
  [81, 21, 0.2],
  [12, 9, 0.25],
  [37, 16, 0.2],
  [97, 47, 0.3],
  [3, 55, 0.25],
  [91, 63, 0.2],
  [66, 96, 0.35],
  [17, 97, 0.3],
  [46, 93, 0.2],
] as const;

interface UpperSkyProps {
  phase: SkyPhase;
  maxStarCount: number;
}

/** The background of the text: the two dark colours of the gradient, with stars at night. */
export const UpperSky = memo(function UpperSky({
  phase,
  maxStarCount,
}: UpperSkyProps): ReactElement {
  const gradientId = useId();
  const { gradient, sunColor } = SKY_PALETTES[phase];
  const stars = phase === 'night' ? STARS.slice(0, maxStarCount) : [];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <StretchedSvg>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={gradient[0]} />
            <Stop offset={1} stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </StretchedSvg>
      {stars.map(([x, y, opacity]) => (
        <View
          key={x}
          style={[styles.star, { left: `${x}%`, top: `${y}%`, opacity, backgroundColor: sunColor }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  star: { position: 'absolute', width: 2, height: 2, borderRadius: 1 },
});
