import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  /** The background colour at that edge. */
  color: string;
}

/** Fades scrolled content into the background at one edge of the parent. */
export const EdgeFade = memo(function EdgeFade({ edge, color }: EdgeFadeProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.05} stopColor={color} stopOpacity={edge === 'top' ? 1 : 0} />
            <Stop offset={0.95} stopColor={color} stopOpacity={edge === 'top' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  // Each extends past its edge, so that pixel rounding exposes none of the content.
  top: { top: -1, height: 32 },
  // Taller than a row of the largest text, so that a faded row always shows that more follows.
  bottom: { bottom: -1, height: 76, maxHeight: '35%' },
});
