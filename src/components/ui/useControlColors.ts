import { useTheme } from '@/theme/theme';

import { resolveColor, type ColorRole } from './colorRole';
import { CONTROL_COLORS, type ControlColors, type ControlVariant } from './controlColors';

interface ResolvedControlColors {
  backgroundColor: string | undefined;
  contentColor: ColorRole;
}

export function useControlColors(variant: ControlVariant, isDisabled = false): ResolvedControlColors {
  const { colors } = useTheme();
  const { fill, content }: ControlColors = CONTROL_COLORS[variant];
  return {
    backgroundColor: fill ? resolveColor(isDisabled ? 'raised' : fill, colors) : undefined,
    contentColor: isDisabled ? 'textSecondary' : content,
  };
}
