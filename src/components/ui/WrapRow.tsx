import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface WrapRowProps extends ViewProps {
  gap?: number;
}

/** A row of chips or badges that wraps. */
export function WrapRow({ gap = SPACING.sm, style, ...props }: WrapRowProps): ReactElement {
  return <View style={[styles.row, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
