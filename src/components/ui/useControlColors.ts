import type { ViewStyle } from 'react-native';

import { useFillStyles, type ColorRole } from './colorRole';
import { CONTROL_COLORS, type ControlColors, type ControlVariant } from './controlColors';

interface ResolvedControlColors {
  fillStyle: Pick<ViewStyle, 'backgroundColor'> | null;
  contentColor: ColorRole;
}

export function useControlColors(variant: ControlVariant, isDisabled = false): ResolvedControlColors {
  const fillStyles = useFillStyles();
  const { fill, content }: ControlColors = CONTROL_COLORS[variant];
  return {
    fillStyle: fill && fillStyles[isDisabled ? 'raised' : fill],
    contentColor: isDisabled ? 'textSecondary' : content,
  };
}
