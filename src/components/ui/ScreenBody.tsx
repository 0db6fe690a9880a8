import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';

interface ScreenBodyProps extends ScrollViewProps {
  /** False when a tab bar or `ScreenFooter` lies below. */
  hasBottomInset?: boolean;
}

/** A screen's scrolling column, with the page padding and the gap between sections. */
export function ScreenBody({ hasBottomInset = true, contentContainerStyle, ...props }: ScreenBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = SPACING.xxl + (hasBottomInset ? bottom : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    gap: SPACING.xxl,
  },
});
