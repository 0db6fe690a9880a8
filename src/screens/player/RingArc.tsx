import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useReducedMotion } from '@/theme/reducedMotion';

import { FadeIn } from './FadeIn';
import { useIsPaused, useRunState } from './useRunState';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingArcProps {
  diameter: number;
  strokeWidth: number;
  color: string;
}

/** The remaining fraction of the phase. It moves on the UI thread between ticks, and each tick corrects it. */
export function RingArc({ diameter, strokeWidth, color }: RingArcProps): ReactElement {
  const remainingMs = useRunState((state) => state.remainingMs);
  const durationMs = useRunState((state) => state.phase.durationMs);
  const isPaused = useIsPaused();
  const isReducedMotion = useReducedMotion();
  const fraction = useSharedValue(remainingMs / durationMs);
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;

  useEffect(() => {
    fraction.set(remainingMs / durationMs);
    if (!isPaused && !isReducedMotion) fraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear }));
  }, [fraction, remainingMs, durationMs, isPaused, isReducedMotion]);

  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));
  return (
    <FadeIn style={styles.arc}>
      <Svg aria-hidden width={diameter} height={diameter}>
        <AnimatedCircle
          cx={diameter / 2}
          cy={diameter / 2}
          r={radius}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  arc: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
