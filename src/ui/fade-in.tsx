import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion, useTransitionValue } from './motion';

interface FadeInProps {
  /** The distance below its final position at which the content starts. Reduced motion omits it. */
  startOffsetY?: number;
  durationMs?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fades its content in on mount. */
export function FadeIn({
  startOffsetY = 0,
  durationMs = 280,
  style,
  children,
}: FadeInProps): ReactElement {
  const offsetY = useReducedMotion() ? 0 : startOffsetY;
  const progress = useTransitionValue(1, durationMs, 0);
  const translateY = useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] }),
    [progress, offsetY],
  );

  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
