import type { ReactElement, ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useEasedValue } from '@/components/ui/useEasedValue';
import { useReducedMotion } from '@/theme/reducedMotion';

/** Above 0, so that the first frame of a phase is already legible. */
const INITIAL_OPACITY = 0.35;

interface FadeInProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadeIn({ style, children }: FadeInProps): ReactElement {
  const opacity = useEasedValue(1, useReducedMotion() ? 1 : INITIAL_OPACITY);
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
