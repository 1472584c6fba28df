import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../../ui/motion';
import { RADIUS, SKY_COLORS } from '../../ui/tokens';
import { RoundControl } from './round-control';
import type { LiveRecitation } from './use-recitation';

/** Each ring's scale and opacity in silence, and the scale that full volume adds. */
const RINGS = [
  { scale: 1.16, addedScale: 0.1, opacity: 0.22 },
  { scale: 1.32, addedScale: 0.2, opacity: 0.09 },
];

interface VolumeRingProps {
  ring: (typeof RINGS)[number];
  volume: Animated.Value;
}

/** Follows `volume` on the UI thread. With reduced motion only its opacity does. */
const VolumeRing = memo(function VolumeRing({ ring, volume }: VolumeRingProps): ReactElement {
  const { scale, opacity } = ring;
  const addedScale = useReducedMotion() ? 0 : ring.addedScale;
  const inputRange = [0, 1];
  const animatedStyle = {
    opacity: volume.interpolate({ inputRange, outputRange: [opacity, 1.5 * opacity] }),
    transform: [
      { scale: volume.interpolate({ inputRange, outputRange: [scale, scale + addedScale] }) },
    ],
  };

  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, animatedStyle]} />;
});

/** Renders nothing when the text cannot be recited. `RecitationNote` then says why. */
export function MicrophoneControl({
  recitation: { availability, listening },
}: {
  recitation: LiveRecitation;
}): ReactElement | null {
  if (availability === 'loading') return <View style={styles.placeholder} />;
  if (availability !== 'available') return null;

  const isListening = listening.state.status === 'listening';

  return (
    <RoundControl
      icon={isListening ? AudioLines : Mic}
      label={isListening ? 'Listening…' : 'Speak it aloud'}
      // A screen reader reads a changed label, so this one changes before the microphone opens.
      accessibilityLabel={listening.isActive ? 'Stop listening' : 'Speak it aloud'}
      isActive={listening.isActive}
      onPress={listening.isActive ? listening.stop : listening.start}
    >
      {isListening &&
        RINGS.map((ring) => <VolumeRing key={ring.scale} ring={ring} volume={listening.volume} />)}
    </RoundControl>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
  ring: { borderRadius: RADIUS.pill, backgroundColor: SKY_COLORS.accent },
});
