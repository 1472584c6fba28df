import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { FadeIn } from '../fade-in';
import { StretchedSvg } from './stretched-svg';

const GLOW_TO_SUN_RATIO = 6;
const SUNRISE_DURATION_MS = 2400;

interface SunProps {
  color: string;
  radius: number;
  /** The position of its centre within the parent. */
  x: `${number}%`;
  y: `${number}%`;
  isRising: boolean;
}

/** The sun or the moon, with a glow that fades out at the top edge of its parent. */
export function Sun({ color, radius, x, y, isRising }: SunProps): ReactElement {
  const glowId = useId();
  const glowRadius = radius * GLOW_TO_SUN_RATIO;
  const glowY = parseFloat(y);
  const discStyle: ViewStyle = {
    position: 'absolute',
    left: x,
    top: y,
    width: 2 * radius,
    height: 2 * radius,
    margin: -radius,
    borderRadius: radius,
    backgroundColor: color,
  };

  return (
    <>
      <View style={[styles.glow, { left: x, width: 2 * glowRadius, marginLeft: -glowRadius }]}>
        <StretchedSvg>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={color} stopOpacity={0.42} />
              <Stop offset={0.35} stopColor={color} stopOpacity={0.15} />
              <Stop offset={0.7} stopColor={color} stopOpacity={0.04} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse cx={50} cy={glowY} rx={50} ry={glowY} fill={`url(#${glowId})`} />
        </StretchedSvg>
      </View>
      {isRising ? (
        <FadeIn startOffsetY={radius / 2} durationMs={SUNRISE_DURATION_MS} style={discStyle} />
      ) : (
        <View style={discStyle} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, bottom: 0 },
});
