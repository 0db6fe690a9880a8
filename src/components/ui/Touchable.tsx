import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '@/theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress' | 'disabled'> {
  onPress: () => void;
  onLongPress?: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The base of every button and chip: Paper's ripple, clipped to the corner radius in `style`. Paper's own Button and Chip cut
 * their label to one line, so ours are built on this instead.
 */
export function Touchable({ children, role = 'button', ...props }: TouchableProps): ReactElement {
  const { pressedOverlay } = useTheme().colors;
  return (
    <TouchableRipple borderless role={role} rippleColor={pressedOverlay} underlayColor={pressedOverlay} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
