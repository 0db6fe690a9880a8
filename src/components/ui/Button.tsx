import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import type { ControlVariant } from './controlColors';
import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useControlColors } from './useControlColors';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ControlVariant;
  /** `large` is for a screen's main action, `small` for an action inside a row or heading. */
  size?: 'large' | 'medium' | 'small';
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fillStyle, contentColor } = useControlColors(variant, props.disabled);
  const isSmall = size === 'small';
  return (
    <Touchable style={[styles.button, styles[size], fillStyle, style]} {...props}>
      {icon && <Icon isScalable name={icon} size={isSmall ? 18 : 22} color={contentColor} />}
      <Text variant={isSmall ? 'label' : 'button'} color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  large: { minHeight: 56, paddingHorizontal: SPACING.xxl },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, gap: 6 },
  label: { flexShrink: 1 },
});
