import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/theme';

interface TouchableCellProps {
  'aria-label'?: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const HAS_RIPPLE = Platform.OS === 'android';

/** The pressable area of a card or row. A keystroke renders a screenful of them, so it omits `Touchable`'s Paper layers. */
export function TouchableCell({ style, ...props }: TouchableCellProps): ReactElement {
  const { pressedOverlay } = useTheme().colors;
  return (
    <Pressable
      role="button"
      android_ripple={{ color: pressedOverlay, foreground: true }}
      style={({ pressed }) => [styles.clipped, style, pressed && !HAS_RIPPLE && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the ripple inside the corner radius in `style`.
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
