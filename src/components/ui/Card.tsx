import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

interface CardProps extends ViewProps {
  /** False for a card whose picture or rows reach its edges. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStyles(({ colors, cardShadow }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
