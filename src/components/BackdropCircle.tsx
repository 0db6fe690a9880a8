import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PICTURE_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

interface BackdropCircleProps {
  diameter: number;
  /** The offsets from the container's edges. */
  style: StyleProp<ViewStyle>;
}

/** The lighter circle behind a trainer picture on a tint. */
export function BackdropCircle({ diameter, style }: BackdropCircleProps): ReactElement {
  return <View style={[styles.circle, { width: diameter, height: diameter }, style]} />;
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: PICTURE_COLORS.overlay },
});
