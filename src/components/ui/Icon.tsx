import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import { useTheme } from '@/theme/theme';

import { resolveColor, type ColorRole } from './colorRole';
import { ICON_GLYPHS, type IconName } from './iconGlyphs';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={ICON_GLYPHS[name]} size={size} color={resolveColor(color, colors)} />
  );
});
