import { useEffect, type ReactElement } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, type CircleProps } from 'react-native-svg';

import { useReducedMotion } from '@/theme/reducedMotion';

import { useIsPaused, useRunState } from './useRunState';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingArcProps extends CircleProps {
  r: number;
}

/** The remaining fraction of the phase. It moves on the UI thread between ticks, and each tick corrects it. */
export function RingArc(props: RingArcProps): ReactElement {
  const remainingMs = useRunState((state) => state.remainingMs);
  const durationMs = useRunState((state) => state.phase.durationMs);
  const isPaused = useIsPaused();
  const isReducedMotion = useReducedMotion();
  const fraction = useSharedValue(remainingMs / durationMs);
  const circumference = 2 * Math.PI * props.r;

  useEffect(() => {
    fraction.set(remainingMs / durationMs);
    if (!isPaused && !isReducedMotion) fraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear }));
  }, [fraction, remainingMs, durationMs, isPaused, isReducedMotion]);

  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));
  return (
    <AnimatedCircle {...props} strokeLinecap="round" strokeDasharray={circumference} animatedProps={animatedProps} />
  );
}
