import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';

import type { ColorRole } from './colorRole';
import type { ControlVariant } from './controlColors';
import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { Touchable, type TouchableProps } from './Touchable';
import { useControlColors } from './useControlColors';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ControlVariant;
  iconColor?: ColorRole;
  size?: number;
}

const ICON_SIZE_RATIO = 0.48;

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  iconColor,
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { fillStyle, contentColor } = useControlColors(variant, props.disabled);
  const sizeStyle = size === MIN_TOUCH_SIZE ? styles.defaultSize : { width: size, height: size };
  return (
    <Touchable
      aria-label={label}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      style={[styles.button, fillStyle, sizeStyle, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={iconColor ?? contentColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  defaultSize: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.45 },
});
