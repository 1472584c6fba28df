import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useReducedMotion, useTransitionValue } from './motion';
import { useColors } from './theme';
import { RADIUS } from './tokens';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;
const TOGGLE_DURATION_MS = 180;

/** The drawing of a switch. Its parent `Touchable` has the role, the label and the state. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const durationMs = useReducedMotion() ? 0 : TOGGLE_DURATION_MS;
  const translateX = useTransitionValue(isOn ? THUMB_OFFSET : 0, durationMs);

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.switchTrack }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.switchThumb, transform: [{ translateX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
});
