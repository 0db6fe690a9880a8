import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { getMaxFontScale } from '@/theme/typography';

import type { ControlVariant } from './controlColors';
import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { Text } from './Text';
import { useControlColors } from './useControlColors';

interface BadgeProps {
  label: string;
  icon?: IconName;
  variant?: Extract<
    ControlVariant,
    'secondary' | 'tonal' | 'warning' | 'dangerTonal' | 'onPicture' | 'onPictureStrong'
  >;
  style?: StyleProp<ViewStyle>;
}

/** A larger badge would cover the trainer. */
const MAX_ON_PICTURE_FONT_SCALE = 1.3;

export const Badge = memo(function Badge({ label, icon, variant = 'secondary', style }: BadgeProps): ReactElement {
  const { fillStyle, contentColor } = useControlColors(variant);
  const color = variant === 'secondary' ? 'textSecondary' : contentColor;
  const isOnPicture = variant === 'onPicture' || variant === 'onPictureStrong';
  const textProps = {
    variant: 'badge',
    color,
    maxFontSizeMultiplier: isOnPicture ? MAX_ON_PICTURE_FONT_SCALE : getMaxFontScale('badge'),
    children: label,
  } as const;
  const badgeStyle = [styles.badge, fillStyle, style];

  if (!icon) return <Text {...textProps} style={badgeStyle} />;
  return (
    <View style={[styles.row, badgeStyle]}>
      <Icon isScalable name={icon} size={13} color={color} />
      <Text {...textProps} style={styles.label} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
