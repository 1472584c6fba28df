import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from './theme';
import { RADIUS } from './tokens';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;
const TOGGLE_DURATION_MS = 180;

/** The drawing of a switch. Its parent `Touchable` has the role, the label and the state. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.switchTrack }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]} />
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
