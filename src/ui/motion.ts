import { createContext, use, useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

export const ReducedMotionContext = createContext(false);

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}

/** Eases `value` to `toValue` on the UI thread, which can animate opacity and transforms. */
export function animateValue(value: Animated.Value, toValue: number, durationMs: number): void {
  Animated.timing(value, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Returns a value that starts at `initialValue` and eases to each new `targetValue`. */
export function useTransitionValue(
  targetValue: number,
  durationMs: number,
  initialValue: number = targetValue,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const lastTargetRef = useRef(initialValue);

  useEffect(() => {
    if (lastTargetRef.current === targetValue) return;
    lastTargetRef.current = targetValue;
    animateValue(value, targetValue, durationMs);
  }, [value, targetValue, durationMs]);

  return value;
}
