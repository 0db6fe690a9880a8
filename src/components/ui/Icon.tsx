import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import { useTheme } from '@/theme/theme';
import { MAX_ICON_FONT_SCALE } from '@/theme/typography';

import { resolveColor, type ColorRole } from './colorRole';
import { ICON_GLYPHS, type IconName } from './iconGlyphs';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Grows with the system text size. For an icon beside text, not for one in a fixed-size control. */
  isScalable?: boolean;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
  isScalable = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={ICON_GLYPHS[name]}
      size={size}
      color={resolveColor(color, colors)}
      allowFontScaling={isScalable}
      maxFontSizeMultiplier={MAX_ICON_FONT_SCALE}
    />
  );
});
