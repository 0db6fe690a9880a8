import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '@/theme/reducedMotion';

const DURATION_MS = 320;
const EASING = Easing.bezier(0.32, 0.72, 0, 1);

/** Returns a value that starts at `initialValue` and eases to each `targetValue`, or jumps under reduced motion. */
export function useEasedValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const lastTargetRef = useRef(initialValue);
  const isReducedMotion = useReducedMotion();
  useEffect(() => {
    if (targetValue === lastTargetRef.current) return;
    lastTargetRef.current = targetValue;
    const duration = isReducedMotion ? 0 : DURATION_MS;
    // A new animation stops the previous one, and so does unmounting the view that uses `value`.
    Animated.timing(value, { toValue: targetValue, duration, easing: EASING, useNativeDriver: true }).start();
  }, [value, targetValue, isReducedMotion]);
  return value;
}
