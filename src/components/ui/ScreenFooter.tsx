import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/theme';

/** Pins a screen's main action above the bottom inset. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  content: {
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.sm,
  },
}));
