import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useLanguage } from '@/i18n/useTranslation';
import { getMaxFontScale, getTextStyle, type TextVariant } from '@/theme/typography';

import { useTextColorStyles, type ColorRole } from './colorRole';

/** React Native's `Text` ignores `aria-live`: use `accessibilityLiveRegion`. */
interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center';
  isHeading?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, isHeading, style, ...props }: TextProps): ReactElement {
  const colorStyles = useTextColorStyles();
  const language = useLanguage();
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      lineBreakStrategyIOS="hangul-word"
      style={[getTextStyle(variant, language), colorStyles[color], align && alignmentStyles[align], style]}
      {...props}
    />
  );
}

const alignmentStyles = StyleSheet.create({
  center: { textAlign: 'center' },
});
