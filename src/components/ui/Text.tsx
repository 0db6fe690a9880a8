import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useLanguage } from '@/i18n/useTranslation';
import { useTheme } from '@/theme/theme';
import { getMaxFontScale, getTextStyle, type TextVariant } from '@/theme/typography';

import { resolveColor, type ColorRole } from './colorRole';

/** React Native's `Text` ignores `aria-live`: use `accessibilityLiveRegion`. */
interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
  isHeading?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, isHeading, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      lineBreakStrategyIOS="hangul-word"
      style={[getTextStyle(variant, language), { color: resolveColor(color, colors), textAlign: align }, style]}
      {...props}
    />
  );
}
