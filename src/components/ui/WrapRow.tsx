import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface WrapRowProps extends ViewProps {
  gap?: keyof typeof gapStyles;
}

/** A row of chips or badges that wraps. */
export function WrapRow({ gap = 'regular', style, ...props }: WrapRowProps): ReactElement {
  return <View style={[styles.row, gapStyles[gap], style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});

const gapStyles = StyleSheet.create({
  tight: { gap: SPACING.xs },
  compact: { gap: 6 },
  regular: { gap: SPACING.sm },
});
