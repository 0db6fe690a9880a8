import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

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
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    gap: SPACING.xxl,
  },
});
