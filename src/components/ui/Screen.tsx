import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/theme';

interface ScreenProps {
  /** False when a picture extends under the status bar. */
  hasTopInset?: boolean;
  children: ReactNode;
}

/** The background and the top and side insets. The tab bar, `ScreenFooter` or `ScreenBody` adds the bottom inset. */
export function Screen({ hasTopInset = true, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: hasTopInset ? top : 0, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
