import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { DURATION_MS } from '@/theme/metrics';
import { useReducedMotion } from '@/theme/reducedMotion';

const EASING = Easing.bezier(0.32, 0.72, 0, 1);

/** Returns a value that starts at `initialValue` and eases to each `targetValue`, or jumps under reduced motion. */
export function useEasedValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isReducedMotion = useReducedMotion();
  useEffect(() => {
    const duration = isReducedMotion ? 0 : DURATION_MS.long;
    const animation = Animated.timing(value, { toValue: targetValue, duration, easing: EASING, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, isReducedMotion]);
  return value;
}
